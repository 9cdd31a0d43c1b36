category: Natur
groups:
  Wetter:
    - word: Wetter
      article: das
      split: Wet-ter
      stress: 1
      ipa: ˈvɛtɐ
      band: 5
      interests: [Natur, Garten, Reisen]
      example: Wie wird das Wetter morgen?
      lookalikes: [Sonne, Wolke, Regenbogen, Blitz, Schneeflocke]
    - word: Regen
      article: der
      split: Re-gen
      stress: 1
      ipa: ˈʁeːɡn̩
      band: 4
      interests: [Natur, Garten]
      example: Der Regen tut dem Garten gut.
      drawing: cloud-with-rain
      alternatives: [Regenwolke]
      broader: [Wetter]
      visible: [Wolke, Tropfen, Wasser]
      lookalikes: [Schnee, Pfütze]
      close: [Sonne, Regenbogen]
    - word: Schnee
      article: der
      split: Schnee
      stress: 1
      ipa: ʃneː
      band: 4
      interests: [Natur, Sport]
      example: Über Nacht ist viel Schnee gefallen.
      drawing: cloud-with-snow
      alternatives: [Schneefall, Schneewolke]
      broader: [Wetter]
      visible: [Wolke, Schneeflocke]
      lookalikes: [Winter]
      close: [Sonne, Blitz]
    - word: Gewitter
      article: das
      split: Ge-wit-ter
      stress: 2
      ipa: ɡəˈvɪtɐ
      band: 3
      interests: [Natur]
      example: Am Abend zieht ein Gewitter auf.
      drawing: cloud-with-lightning-and-rain
      alternatives: [Unwetter]
      broader: [Wetter]
      visible: [Wolke, Blitz, Regen, Tropfen]
      close: [Sonne, Regenbogen]
    - word: Wind
      article: der
      split: Wind
      stress: 1
      ipa: vɪnt
      band: 4
      interests: [Meer, Natur]
      example: An der Küste weht ein frischer Wind.
      broader: [Wetter]
      close: [Regen, Schnee]
    - word: Wirbelsturm
      article: der
      split: Wir-bel-sturm
      stress: 1
      ipa: ˈvɪʁbl̩ˌʃtʊʁm
      band: 1
      interests: [Natur]
      example: Der Wirbelsturm hat viele Dächer abgedeckt.
      drawing: tornado
      alternatives: [Tornado, Windhose, Sturm]
      broader: [Wind]
      close: [Blitz, Regen]
  Am Himmel:
    - word: Himmel
      article: der
      split: Him-mel
      stress: 1
      ipa: ˈhɪml̩
      band: 4
      interests: [Natur]
      example: Heute ist der Himmel strahlend blau.
      lookalikes: [Wolke, Sonne, Mond, Stern, Regenbogen, Regen, Gewitter, Schnee]
    - word: Sonne
      article: die
      split: Son-ne
      stress: 1
      ipa: ˈzɔnə
      band: 5
      interests: [Natur, Reisen, Garten, Meer]
      example: Endlich scheint wieder die Sonne.
      drawing: sun
      lookalikes: [Sommer]
      close: [Mond, Wolke, Regen]
    - word: Mond
      article: der
      split: Mond
      stress: 1
      ipa: moːnt
      band: 4
      interests: [Natur]
      example: Der Mond steht hell über dem Wald.
      drawing: crescent-moon
      boss: moon
      alternatives: [Vollmond, Halbmond, Mondsichel]
      lookalikes: [Planet, Nacht]
      close: [Sonne, Stern]
    - word: Stern
      article: der
      split: Stern
      stress: 1
      ipa: ʃtɛʁn
      band: 4
      interests: [Natur, Feste]
      example: Dort leuchtet schon der erste Stern.
      drawing: star
      lookalikes: [Nacht]
      close: [Mond, Wolke]
    - word: Wolke
      article: die
      split: Wol-ke
      stress: 1
      ipa: ˈvɔlkə
      band: 3
      interests: [Natur]
      example: Eine Wolke schiebt sich vor die Sonne.
      drawing: cloud
      boss: cloud
      close: [Sonne, Mond, Regenbogen]
    - word: Blitz
      article: der
      split: Blitz
      stress: 1
      ipa: blɪts
      band: 3
      interests: [Natur]
      example: Der Blitz hat in die Eiche eingeschlagen.
      drawing: high-voltage
      close: [Regenbogen, Wolke]
    - word: Regenbogen
      article: der
      split: Re-gen-bo-gen
      stress: 1
      ipa: ˈʁeːɡn̩ˌboːɡn̩
      band: 2
      interests: [Natur]
      example: Nach dem Schauer sehen wir einen Regenbogen.
      drawing: rainbow
      close: [Sonne, Wolke]
    - word: Sternschnuppe
      article: die
      split: Stern-schnup-pe
      stress: 1
      ipa: ˈʃtɛʁnˌʃnʊpə
      band: 1
      interests: [Natur]
      example: Bei einer Sternschnuppe darf man sich etwas wünschen.
      drawing: shooting-star
      alternatives: [Komet]
      visible: [Stern, Himmel, Nacht]
      close: [Mond, Planet]
    - word: Sonnenaufgang
      article: der
      split: Son-nen-auf-gang
      stress: 1
      ipa: ˈzɔnənˌʔaʊ̯fɡaŋ
      band: 2
      interests: [Natur, Reisen]
      example: Für den Sonnenaufgang stehen wir früh auf.
      drawing: sunrise-over-mountains
      alternatives: [Sonnenuntergang]
      visible: [Sonne, Berg, Himmel, Felsen]
      lookalikes: [Wüste]
      close: [Regenbogen, Mond]
    - word: Erde
      article: die
      split: Er-de
      stress: 1
      ipa: ˈeːɐ̯də
      band: 4
      interests: [Natur, Reisen]
      example: Die Erde dreht sich um die Sonne.
      drawing: globe-showing-europe-africa
      alternatives: [Erdkugel, Weltkugel, Welt, Globus]
      broader: [Planet]
      visible: [Meer]
      lookalikes: [Weltkarte, Landkarte]
      close: [Mond, Sonne]
    - word: Planet
      article: der
      split: Pla-net
      stress: 2
      ipa: plaˈneːt
      band: 2
      interests: [Natur, Technik]
      example: Der Saturn ist ein Planet mit Ringen.
      drawing: ringed-planet
      alternatives: [Saturn]
      lookalikes: [Globus, Ring]
      close: [Sonne, Sternschnuppe]
  Landschaft:
    - word: Berg
      article: der
      split: Berg
      stress: 1
      ipa: bɛʁk
      band: 4
      interests: [Reisen, Natur, Sport]
      example: Auf diesen Berg sind wir früher oft gestiegen.
      drawing: snow-capped-mountain
      alternatives: [Berge, Gebirge, Gipfel]
      visible: [Schnee, Felsen, Tanne, Baum, Wald]
      close: [Insel, Welle]
    - word: Vulkan
      article: der
      split: Vul-kan
      stress: 2
      ipa: vʊlˈkaːn
      band: 1
      interests: [Reisen, Natur]
      example: Auf Sizilien ist der Vulkan ausgebrochen.
      drawing: volcano
      alternatives: [Vulkanausbruch]
      broader: [Berg]
      visible: [Feuer, Wolke]
      close: [Insel, Wüste]
    - word: Insel
      article: die
      split: In-sel
      stress: 1
      ipa: ˈɪnzl̩
      band: 3
      interests: [Reisen, Meer, Natur]
      example: Auf dieser Insel fahren keine Autos.
      drawing: desert-island
      visible: [Palme, Meer, Sand, Wasser, Baum]
      close: [Berg, Vulkan]
    - word: Wüste
      article: die
      split: Wüs-te
      stress: 1
      ipa: ˈvyːstə
      band: 2
      interests: [Reisen, Natur]
      example: In der Wüste wird es nachts sehr kalt.
      drawing: desert
      visible: [Kaktus, Sonne, Sand, Himmel, Berg, Pflanze]
      close: [Insel, Wald]
    - word: Wald
      article: der
      split: Wald
      stress: 1
      ipa: valt
      band: 4
      interests: [Natur, Landleben]
      example: Sonntags gehen wir im Wald spazieren.
      lookalikes: [Baum, Tanne]
      close: [Wiese, Meer]
    - word: Wiese
      article: die
      split: Wie-se
      stress: 1
      ipa: ˈviːzə
      band: 3
      interests: [Natur, Landleben, Garten]
      example: Auf der Wiese blüht der Klee.
      close: [Wald, See]
    - word: Felsen
      article: der
      split: Fel-sen
      stress: 1
      ipa: ˈfɛlzn̩
      band: 2
      interests: [Natur, Reisen]
      example: Die Burg steht auf einem Felsen.
      alternatives: [Fels, Felsbrocken, Stein]
      broader: [Stein]
      visible: [Baum, Wald]
      close: [Baumstumpf, Pfütze]
  Gewässer:
    - word: Meer
      article: das
      split: Meer
      stress: 1
      ipa: meːɐ̯
      band: 4
      interests: [Meer, Reisen, Natur]
      example: Im Sommer fahren wir ans Meer.
      visible: [Wasser]
      lookalikes: [See]
      close: [Fluss, Berg]
    - word: See
      article: der
      split: See
      stress: 1
      ipa: zeː
      band: 4
      interests: [Natur, Reisen]
      example: Der See ist warm genug zum Baden.
      visible: [Wasser]
      close: [Fluss, Wald]
    - word: Fluss
      article: der
      split: Fluss
      stress: 1
      ipa: flʊs
      band: 4
      interests: [Natur, Reisen]
      example: Der Radweg führt am Fluss entlang.
      visible: [Wasser]
      lookalikes: [Wasserfall]
      close: [See, Meer]
    - word: Welle
      article: die
      split: Wel-le
      stress: 1
      ipa: ˈvɛlə
      band: 3
      interests: [Meer, Natur]
      example: Eine hohe Welle rollt an den Strand.
      drawing: water-wave
      alternatives: [Woge]
      visible: [Wasser, Meer]
      close: [Berg, Wolke]
    - word: Wasserfall
      article: der
      split: Was-ser-fall
      stress: 1
      ipa: ˈvasɐˌfal
      band: 2
      interests: [Natur, Reisen]
      example: Den Wasserfall hört man schon von Weitem.
      boss: waterfall
      visible: [Wasser, Felsen, Stein, Blatt, Pflanze]
      close: [Pfütze, Welle]
    - word: Pfütze
      article: die
      split: Pfüt-ze
      stress: 1
      ipa: ˈpfʏtsə
      band: 2
      interests: [Natur]
      example: Vor der Haustür steht eine große Pfütze.
      alternatives: [Wasserpfütze, Lache]
      visible: [Wasser, Kirche, Kirchturm, Turm, Straße, Himmel]
      close: [Wasserfall, Wolke]
    - word: Tropfen
      article: der
      split: Trop-fen
      stress: 1
      ipa: ˈtʁɔpfn̩
      band: 3
      interests: [Natur]
      example: Am Wasserhahn hängt ein Tropfen.
      drawing: droplet
      alternatives: [Wassertropfen, Regentropfen]
      visible: [Wasser]
      lookalikes: [Blut]
      close: [Schneeflocke, Feuer]
  Stoffe der Natur:
    - word: Stein
      article: der
      split: Stein
      stress: 1
      ipa: ʃtaɪ̯n
      band: 4
      interests: [Natur, Garten, Handwerk]
      example: Beim Umgraben stoße ich auf einen Stein.
      drawing: rock
      alternatives: [Fels, Felsen]
      lookalikes: [Berg, Ziegel, Mauer]
      close: [Holz, Muschel]
    - word: Holz
      article: das
      split: Holz
      stress: 1
      ipa: hɔlts
      band: 4
      interests: [Handwerk, Natur, Landleben]
      example: Für den Winter haben wir genug Holz gehackt.
      drawing: wood
      alternatives: [Brennholz, Holzstapel, Holzklotz, Baumstamm, Baumstumpf]
      lookalikes: [Bretter]
      close: [Stein, Ziegel]
    - word: Feuer
      article: das
      split: Feu-er
      stress: 1
      ipa: ˈfɔɪ̯ɐ
      band: 4
      interests: [Natur]
      example: Wir sitzen abends noch lange am Feuer.
      drawing: fire
      boss: campfire
      alternatives: [Flamme, Lagerfeuer]
      visible: [Holz]
      lookalikes: [Kamin, Kerze]
      close: [Blitz, Tropfen]
    - word: Sand
      article: der
      split: Sand
      stress: 1
      ipa: zant
      band: 3
      interests: [Meer, Natur]
      example: Der Sand ist heiß unter den Füßen.
      lookalikes: [Sandburg]
      close: [Stein, Gras]
    - word: Bernstein
      article: der
      split: Bern-stein
      stress: 1
      ipa: ˈbɛʁnˌʃtaɪ̯n
      band: 1
      interests: [Meer, Mode]
      example: Nach dem Sturm suchen wir am Strand Bernstein.
      broader: [Stein]
      lookalikes: [Bonbon, Murmel]
      close: [Muschel, Perlen]
  Zeiten im Jahr und am Tag:
    - word: Frühling
      article: der
      split: Früh-ling
      stress: 1
      ipa: ˈfʁyːlɪŋ
      band: 4
      interests: [Garten, Natur]
      example: Im Frühling säe ich Radieschen.
      alternatives: [Frühjahr]
      close: [Sommer, Herbst, Winter]
    - word: Sommer
      article: der
      split: Som-mer
      stress: 1
      ipa: ˈzɔmɐ
      band: 4
      interests: [Natur, Reisen, Garten]
      example: Im Sommer essen wir auf dem Balkon.
      close: [Frühling, Herbst, Winter]
    - word: Herbst
      article: der
      split: Herbst
      stress: 1
      ipa: hɛʁpst
      band: 4
      interests: [Natur, Garten]
      example: Im Herbst färben sich die Blätter.
      close: [Sommer, Winter]
    - word: Winter
      article: der
      split: Win-ter
      stress: 1
      ipa: ˈvɪntɐ
      band: 4
      interests: [Natur]
      example: Dieser Winter war lang und kalt.
      lookalikes: [Schneemann, Schneeflocke]
      close: [Sommer, Herbst]
    - word: Nacht
      article: die
      split: Nacht
      stress: 1
      ipa: naxt
      band: 5
      interests: [Natur]
      example: In der Nacht habe ich gut geschlafen.
    - word: Schneeflocke
      article: die
      split: Schnee-flo-cke
      stress: 1
      ipa: ˈʃneːˌflɔkə
      band: 2
      interests: [Natur]
      example: Eine Schneeflocke schmilzt auf meiner Hand.
      drawing: snowflake
      alternatives: [Eiskristall, Schneekristall, Flocke]
      lookalikes: [Stern]
      close: [Tropfen, Wolke]
    - word: Schneemann
      article: der
      split: Schnee-mann
      stress: 1
      ipa: ˈʃneːˌman
      band: 2
      interests: [Familie, Natur]
      example: Mit den Enkeln bauen wir einen Schneemann.
      drawing: snowman-without-snow
      boss: snowman
      visible: [Schnee, Besen, Möhren, Hut, Zylinder, Ast, Knopf]
      lookalikes: [Mann, Schneekugel]
      close: [Schlitten, Weihnachtsmann]
