category: Tiere
groups:
  Haustiere:
    - word: Tier
      article: das
      split: Tier
      stress: 1
      ipa: tiːɐ̯
      band: 5
      interests: [Tiere, Natur]
      example: Welches Tier magst du am liebsten?
    - word: Hund
      article: der
      split: Hund
      stress: 1
      ipa: hʊnt
      band: 5
      interests: [Tiere, Familie]
      example: Ich gehe jeden Morgen mit dem Hund raus.
      drawing: dog
      boss: dalmatian
      alternatives: [Welpe, Dalmatiner]
      broader: [Tier]
      visible: [Halsband]
      lookalikes: [Wolf]
      close: [Katze, Hase, Pferd]
    - word: Pudel
      article: der
      split: Pu-del
      stress: 1
      ipa: ˈpuːdl̩
      band: 1
      interests: [Tiere]
      example: Der Pudel ist frisch geschoren.
      drawing: poodle
      alternatives: [Hund]
      broader: [Hund]
      close: [Katze, Hase]
    - word: Katze
      article: die
      split: Kat-ze
      stress: 1
      ipa: ˈkatsə
      band: 5
      interests: [Tiere, Familie, Landleben]
      example: Die Katze schläft auf der Fensterbank.
      drawing: cat
      boss: cat
      alternatives: [Kater, Kätzchen]
      broader: [Tier]
      visible: [Halsband]
      lookalikes: [Luchs]
      close: [Hund, Maus, Hase]
    - word: Hase
      article: der
      split: Ha-se
      stress: 1
      ipa: ˈhaːzə
      band: 3
      interests: [Tiere, Natur, Landleben]
      example: Ein Hase hoppelt über das Feld.
      drawing: rabbit
      boss: jackrabbit
      alternatives: [Kaninchen, Karnickel]
      broader: [Tier]
      close: [Katze, Hamster, Eichhörnchen]
    - word: Hamster
      article: der
      split: Hams-ter
      stress: 1
      ipa: ˈhamstɐ
      band: 2
      interests: [Tiere, Familie]
      example: Der Hamster wird erst abends munter.
      alternatives: [Goldhamster]
      broader: [Tier]
      visible: [Körbe]
      lookalikes: [Maus, Ratte]
      close: [Hase, Katze]
  Tiere auf dem Hof:
    - word: Kuh
      article: die
      split: Kuh
      stress: 1
      ipa: kuː
      band: 4
      interests: [Landleben, Tiere]
      example: Die Kuh wird zweimal am Tag gemolken.
      drawing: cow
      boss: cow
      alternatives: [Rind, Milchkuh]
      broader: [Tier]
      lookalikes: [Stier, Büffel]
      close: [Pferd, Schwein, Ziege]
    - word: Stier
      article: der
      split: Stier
      stress: 1
      ipa: ʃtiːɐ̯
      band: 2
      interests: [Landleben, Tiere]
      example: Der Stier steht allein auf der Weide.
      drawing: ox
      boss: bull
      alternatives: [Bulle, Ochse, Rind]
      broader: [Tier]
      lookalikes: [Büffel]
      close: [Pferd, Schwein]
    - word: Pferd
      article: das
      split: Pferd
      stress: 1
      ipa: pfeːɐ̯t
      band: 4
      interests: [Tiere, Landleben, Sport]
      example: Das Pferd galoppiert über die Koppel.
      drawing: horse
      boss: horse
      alternatives: [Pony]
      broader: [Tier]
      lookalikes: [Esel]
      close: [Kuh, Ziege, Zebra]
    - word: Esel
      article: der
      split: E-sel
      stress: 1
      ipa: ˈeːzl̩
      band: 3
      interests: [Landleben, Tiere]
      example: Der Esel will keinen Schritt weitergehen.
      drawing: donkey
      broader: [Tier]
      visible: [Wiese, Berg, Gras]
      close: [Kuh, Ziege, Schaf]
    - word: Schwein
      article: das
      split: Schwein
      stress: 1
      ipa: ʃvaɪ̯n
      band: 4
      interests: [Landleben, Tiere]
      example: Das Schwein wälzt sich im Schlamm.
      drawing: pig
      boss: pig
      alternatives: [Sau, Ferkel]
      broader: [Tier]
      close: [Kuh, Schaf]
    - word: Schaf
      article: das
      split: Schaf
      stress: 1
      ipa: ʃaːf
      band: 3
      interests: [Landleben, Tiere, Handarbeit]
      example: Im Frühjahr wird das Schaf geschoren.
      drawing: ewe
      boss: sheep
      alternatives: [Lamm]
      broader: [Tier]
      visible: [Wolle]
      close: [Ziege, Schwein, Kuh]
    - word: Ziege
      article: die
      split: Zie-ge
      stress: 1
      ipa: ˈtsiːɡə
      band: 3
      interests: [Landleben, Tiere]
      example: Die Ziege frisst mir aus der Hand.
      drawing: goat
      alternatives: [Ziegenbock, Geiß]
      broader: [Tier]
      lookalikes: [Gazelle]
      close: [Schaf, Kuh, Esel]
  Geflügel:
    - word: Huhn
      article: das
      split: Huhn
      stress: 1
      ipa: huːn
      band: 4
      interests: [Landleben, Tiere]
      example: Unser Huhn legt fast jeden Tag ein Ei.
      boss: hen
      alternatives: [Henne]
      broader: [Vogel]
      lookalikes: [Hahn, Küken, Fasan, Truthahn]
      close: [Ente, Gans]
    - word: Hahn
      article: der
      split: Hahn
      stress: 1
      ipa: haːn
      band: 3
      interests: [Landleben, Tiere]
      example: Der Hahn kräht schon um fünf.
      drawing: rooster
      boss: rooster
      alternatives: [Gockel]
      broader: [Vogel]
      visible: [Feder]
      lookalikes: [Wasserhahn, Fasan, Truthahn]
      close: [Ente, Gans]
    - word: Küken
      article: das
      split: Kü-ken
      stress: 1
      ipa: ˈkyːkn̩
      band: 2
      interests: [Landleben, Tiere]
      example: Das Küken ist gestern geschlüpft.
      drawing: front-facing-baby-chick
      broader: [Vogel]
      lookalikes: [Ente]
      close: [Gans, Hase]
    - word: Ente
      article: die
      split: En-te
      stress: 1
      ipa: ˈɛntə
      band: 3
      interests: [Tiere, Landleben, Natur]
      example: Auf dem Dorfteich schwimmt eine Ente.
      drawing: duck
      boss: duck01
      alternatives: [Stockente, Erpel]
      broader: [Vogel]
      lookalikes: [Gans]
      close: [Huhn, Hahn, Schwan]
    - word: Gans
      article: die
      split: Gans
      stress: 1
      ipa: ɡans
      band: 3
      interests: [Landleben, Tiere]
      example: Die Gans schnattert laut am Tor.
      drawing: goose
      boss: canadiangoose
      alternatives: [Wildgans]
      broader: [Vogel]
      lookalikes: [Schwan, Möwe]
      close: [Huhn, Hahn]
    - word: Truthahn
      article: der
      split: Trut-hahn
      stress: 1
      ipa: ˈtʁuːtˌhaːn
      band: 1
      interests: [Landleben, Tiere]
      example: Der Truthahn stolziert über den Hof.
      drawing: turkey
      alternatives: [Pute, Puter]
      broader: [Vogel]
      visible: [Wiese, Gras, Feder]
      lookalikes: [Pfau]
      close: [Gans, Ente]
  Heimische Vögel:
    - word: Vogel
      article: der
      split: Vo-gel
      stress: 1
      ipa: ˈfoːɡl̩
      band: 5
      interests: [Tiere, Garten, Natur]
      example: Vor dem Fenster singt ein Vogel.
      drawing: bird
      boss: americangoldfinch
      broader: [Tier]
      visible: [Feder]
      close: [Schmetterling, Fisch, Eichhörnchen]
    - word: Taube
      article: die
      split: Tau-be
      stress: 1
      ipa: ˈtaʊ̯bə
      band: 3
      interests: [Tiere]
      example: Auf dem Dach gurrt eine Taube.
      drawing: dove
      boss: pigeon
      alternatives: [Friedenstaube]
      broader: [Vogel]
      visible: [Ast, Blatt]
      lookalikes: [Möwe]
      close: [Ente, Eule, Papagei]
    - word: Krähe
      article: die
      split: Krä-he
      stress: 1
      ipa: ˈkʁɛːə
      band: 2
      interests: [Tiere, Natur, Landleben]
      example: Die Krähe sucht auf dem Acker nach Futter.
      alternatives: [Rabe]
      broader: [Vogel]
      visible: [Gras, Wiese]
      close: [Möwe, Eule]
    - word: Möwe
      article: die
      split: Mö-we
      stress: 1
      ipa: ˈmøːvə
      band: 2
      interests: [Meer, Tiere]
      example: Eine Möwe folgt unserem Schiff.
      boss: seagull
      broader: [Vogel]
      close: [Krähe, Schwan]
    - word: Eule
      article: die
      split: Eu-le
      stress: 1
      ipa: ˈɔɪ̯lə
      band: 2
      interests: [Tiere, Natur]
      example: Nachts hört man im Wald eine Eule rufen.
      drawing: owl
      boss: barnowl
      alternatives: [Uhu, Kauz, Schleiereule]
      broader: [Vogel]
      close: [Adler, Taube]
    - word: Adler
      article: der
      split: Ad-ler
      stress: 1
      ipa: ˈaːdlɐ
      band: 2
      interests: [Tiere, Natur]
      example: Hoch über dem Tal kreist ein Adler.
      drawing: eagle
      boss: eagle
      alternatives: [Seeadler]
      broader: [Vogel]
      visible: [Feder]
      close: [Eule, Papagei]
    - word: Schwan
      article: der
      split: Schwan
      stress: 1
      ipa: ʃvaːn
      band: 2
      interests: [Tiere, Natur]
      example: Ein Schwan gleitet über den See.
      drawing: swan
      broader: [Vogel]
      visible: [Wasser, See]
      close: [Ente, Flamingo]
    - word: Reiher
      article: der
      split: Rei-her
      stress: 1
      ipa: ˈʁaɪ̯ɐ
      band: 1
      interests: [Natur, Tiere]
      example: Der Reiher steht reglos am Ufer.
      alternatives: [Fischreiher, Silberreiher]
      broader: [Vogel]
      close: [Ente, Möwe]
    - word: Fasan
      article: der
      split: Fa-san
      stress: 2
      ipa: faˈzaːn
      band: 1
      interests: [Natur, Landleben, Tiere]
      example: Aus dem Gebüsch fliegt ein Fasan auf.
      broader: [Vogel]
      visible: [Wasser, Feder]
      close: [Ente, Taube]
  Vögel aus aller Welt:
    - word: Papagei
      article: der
      split: Pa-pa-gei
      stress: 3
      ipa: papaˈɡaɪ̯
      band: 2
      interests: [Tiere]
      example: Der Papagei kann seinen Namen sagen.
      drawing: parrot
      boss: parrot01
      broader: [Vogel]
      close: [Eule, Flamingo, Pfau]
    - word: Pinguin
      article: der
      split: Pin-gu-in
      stress: 1
      ipa: ˈpɪŋɡuiːn
      band: 2
      interests: [Tiere, Meer]
      example: Der Pinguin watschelt zum Wasser.
      drawing: penguin
      boss: penguin
      broader: [Vogel]
      close: [Seehund, Ente]
    - word: Flamingo
      article: der
      split: Fla-min-go
      stress: 2
      ipa: flaˈmɪŋɡo
      band: 1
      interests: [Tiere]
      example: Der Flamingo schläft auf einem Bein.
      drawing: flamingo
      boss: flamingo
      broader: [Vogel]
      close: [Schwan, Pfau]
    - word: Pfau
      article: der
      split: Pfau
      stress: 1
      ipa: pfaʊ̯
      band: 1
      interests: [Tiere]
      example: Im Schlosspark schlägt ein Pfau sein Rad.
      drawing: peacock
      boss: peacock
      broader: [Vogel]
      visible: [Feder]
      close: [Papagei, Flamingo]
    - word: Strauß
      article: der
      split: Strauß
      stress: 1
      ipa: ʃtʁaʊ̯s
      band: 1
      interests: [Tiere]
      example: Der Strauß kann nicht fliegen, aber schnell laufen.
      alternatives: [Vogel Strauß]
      broader: [Vogel]
      visible: [Feder]
      lookalikes: [Blumenstrauß]
      close: [Flamingo, Pfau]
    - word: Kolibri
      article: der
      split: Ko-li-bri
      stress: 1
      ipa: ˈkoːlibʁi
      band: 1
      interests: [Tiere]
      example: Der Kolibri steht schwirrend in der Luft.
      broader: [Vogel]
      close: [Papagei, Pfau]
  Tiere in Wald und Feld:
    - word: Fuchs
      article: der
      split: Fuchs
      stress: 1
      ipa: fʊks
      band: 3
      interests: [Natur, Tiere]
      example: In der Dämmerung schleicht ein Fuchs ums Haus.
      alternatives: [Rotfuchs]
      broader: [Tier]
      close: [Wolf, Dachs, Hase]
    - word: Wolf
      article: der
      split: Wolf
      stress: 1
      ipa: vɔlf
      band: 3
      interests: [Natur, Tiere]
      example: Der Wolf lebt wieder in unseren Wäldern.
      boss: greywolf
      broader: [Tier]
      close: [Fuchs, Bär]
    - word: Bär
      article: der
      split: Bär
      stress: 1
      ipa: bɛːɐ̯
      band: 3
      interests: [Tiere, Natur]
      example: Der Bär hält Winterschlaf in seiner Höhle.
      boss: blackbear
      alternatives: [Braunbär, Schwarzbär]
      broader: [Tier]
      lookalikes: [Teddy]
      close: [Wolf, Löwe]
    - word: Luchs
      article: der
      split: Luchs
      stress: 1
      ipa: lʊks
      band: 1
      interests: [Natur, Tiere]
      example: Einen Luchs bekommt man selten zu sehen.
      boss: lynx01
      broader: [Tier]
      lookalikes: [Leopard]
      close: [Fuchs, Wolf]
    - word: Hirsch
      article: der
      split: Hirsch
      stress: 1
      ipa: hɪʁʃ
      band: 2
      interests: [Natur, Tiere]
      example: Auf der Lichtung röhrt ein Hirsch.
      drawing: deer
      alternatives: [Reh, Rehbock]
      broader: [Tier]
      visible: [Geweih]
      lookalikes: [Elch, Rentier, Gazelle]
      close: [Hase, Dachs, Pferd]
    - word: Elch
      article: der
      split: Elch
      stress: 1
      ipa: ɛlç
      band: 1
      interests: [Reisen, Tiere, Natur]
      example: In Schweden haben wir einen Elch gesehen.
      broader: [Tier]
      visible: [Geweih]
      lookalikes: [Rentier]
      close: [Bär, Büffel]
    - word: Rentier
      article: das
      split: Ren-tier
      stress: 1
      ipa: ˈʁɛnˌtiːɐ̯
      band: 1
      interests: [Tiere, Feste]
      example: Das Rentier scharrt im Schnee nach Moos.
      alternatives: [Ren]
      broader: [Tier]
      visible: [Geweih, Schnee]
      close: [Eisbär, Wolf]
    - word: Wildschwein
      article: das
      split: Wild-schwein
      stress: 1
      ipa: ˈvɪltˌʃvaɪ̯n
      band: 2
      interests: [Natur, Tiere]
      example: Ein Wildschwein hat die Wiese umgewühlt.
      broader: [Schwein]
      lookalikes: [Warzenschwein]
      close: [Hirsch, Fuchs]
    - word: Dachs
      article: der
      split: Dachs
      stress: 1
      ipa: daks
      band: 1
      interests: [Natur, Tiere]
      example: Der Dachs verlässt seinen Bau erst nachts.
      drawing: badger
      broader: [Tier]
      lookalikes: [Stinktier]
      close: [Igel, Fuchs]
    - word: Igel
      article: der
      split: I-gel
      stress: 1
      ipa: ˈiːɡl̩
      band: 3
      interests: [Garten, Natur, Tiere]
      example: Unter dem Laub überwintert ein Igel.
      drawing: hedgehog
      broader: [Tier]
      close: [Eichhörnchen, Maus, Hase]
    - word: Eichhörnchen
      article: das
      split: Eich-hörn-chen
      stress: 1
      ipa: ˈaɪ̯çˌhœʁnçən
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Das Eichhörnchen vergräbt eine Nuss.
      drawing: chipmunk
      boss: squirrel
      alternatives: [Streifenhörnchen]
      broader: [Tier]
      visible: [Nuss, Eichel]
      close: [Igel, Hase]
    - word: Maus
      article: die
      split: Maus
      stress: 1
      ipa: maʊ̯s
      band: 4
      interests: [Tiere, Landleben]
      example: Im Keller raschelt eine Maus.
      drawing: mouse
      boss: mouse
      broader: [Tier]
      lookalikes: [Ratte, Computermaus]
      close: [Igel, Katze, Eichhörnchen]
    - word: Ratte
      article: die
      split: Rat-te
      stress: 1
      ipa: ˈʁatə
      band: 3
      interests: [Tiere]
      example: Hinter den Mülltonnen huscht eine Ratte davon.
      broader: [Tier]
      close: [Igel, Katze]
    - word: Fledermaus
      article: die
      split: Fle-der-maus
      stress: 1
      ipa: ˈfleːdɐˌmaʊ̯s
      band: 2
      interests: [Natur, Tiere]
      example: Am Abend jagt die Fledermaus nach Mücken.
      drawing: bat
      boss: bat
      broader: [Tier]
      lookalikes: [Maus, Vogel]
      close: [Igel, Eichhörnchen]
    - word: Biber
      article: der
      split: Bi-ber
      stress: 1
      ipa: ˈbiːbɐ
      band: 1
      interests: [Natur, Tiere]
      example: Der Biber hat am Bach einen Damm gebaut.
      drawing: beaver
      boss: beaver
      broader: [Tier]
      lookalikes: [Otter]
      close: [Dachs, Igel]
    - word: Otter
      article: der
      split: Ot-ter
      stress: 1
      ipa: ˈɔtɐ
      band: 1
      interests: [Natur, Tiere]
      example: Der Otter taucht nach Fischen.
      drawing: otter
      alternatives: [Fischotter, Seeotter]
      broader: [Tier]
      lookalikes: [Seehund]
      close: [Dachs, Eichhörnchen]
  Tiere der Savanne:
    - word: Löwe
      article: der
      split: Lö-we
      stress: 1
      ipa: ˈløːvə
      band: 3
      interests: [Tiere]
      example: Der Löwe döst im Schatten.
      boss: lion
      broader: [Tier]
      close: [Tiger, Leopard, Elefant]
    - word: Elefant
      article: der
      split: E-le-fant
      stress: 3
      ipa: eleˈfant
      band: 3
      interests: [Tiere, Reisen]
      example: Der Elefant spritzt mit dem Rüssel Wasser.
      drawing: elephant
      boss: africanelephant
      broader: [Tier]
      lookalikes: [Mammut]
      close: [Nashorn, Giraffe, Nilpferd]
    - word: Giraffe
      article: die
      split: Gi-raf-fe
      stress: 2
      ipa: ɡiˈʁafə
      band: 2
      interests: [Tiere]
      example: Die Giraffe erreicht die höchsten Blätter.
      drawing: giraffe
      boss: giraffe
      broader: [Tier]
      close: [Zebra, Elefant]
    - word: Zebra
      article: das
      split: Ze-bra
      stress: 1
      ipa: ˈtseːbʁa
      band: 2
      interests: [Tiere]
      example: Jedes Zebra hat sein eigenes Muster.
      drawing: zebra
      boss: zebra
      broader: [Tier]
      close: [Giraffe, Pferd]
    - word: Nashorn
      article: das
      split: Nas-horn
      stress: 1
      ipa: ˈnaːsˌhɔʁn
      band: 1
      interests: [Tiere]
      example: Das Nashorn steht unter strengem Schutz.
      drawing: rhinoceros
      boss: rhinoceros02
      alternatives: [Rhinozeros]
      broader: [Tier]
      lookalikes: [Nilpferd, Horn]
      close: [Elefant, Büffel]
    - word: Nilpferd
      article: das
      split: Nil-pferd
      stress: 1
      ipa: ˈniːlˌpfeːɐ̯t
      band: 1
      interests: [Tiere]
      example: Das Nilpferd liegt den ganzen Tag im Fluss.
      drawing: hippopotamus
      boss: hippopotamus
      alternatives: [Flusspferd]
      broader: [Tier]
      lookalikes: [Pferd]
      close: [Elefant, Krokodil]
    - word: Leopard
      article: der
      split: Le-o-pard
      stress: 3
      ipa: leoˈpaʁt
      band: 1
      interests: [Tiere]
      example: Der Leopard ruht auf einem Ast.
      drawing: leopard
      alternatives: [Gepard, Jaguar]
      broader: [Tier]
      visible: [Baum, Ast]
      lookalikes: [Tiger, Katze]
      close: [Löwe, Zebra]
    - word: Gazelle
      article: die
      split: Ga-zel-le
      stress: 2
      ipa: ɡaˈtsɛlə
      band: 1
      interests: [Tiere]
      example: Die Gazelle flieht in weiten Sprüngen.
      alternatives: [Antilope]
      broader: [Tier]
      visible: [Gras, Wiese, Geweih]
      close: [Zebra, Giraffe]
    - word: Warzenschwein
      article: das
      split: War-zen-schwein
      stress: 1
      ipa: ˈvaʁtsn̩ˌʃvaɪ̯n
      band: 1
      interests: [Tiere]
      example: Das Warzenschwein kniet sich zum Fressen hin.
      alternatives: [Wildschwein]
      broader: [Schwein]
      visible: [Gras, Wiese]
      close: [Gazelle, Zebra]
  Tiere aus aller Welt:
    - word: Affe
      article: der
      split: Af-fe
      stress: 1
      ipa: ˈafə
      band: 3
      interests: [Tiere]
      example: Der Affe klettert flink am Seil hoch.
      drawing: monkey
      boss: chimpanzee
      alternatives: [Schimpanse, Äffchen]
      broader: [Tier]
      close: [Elefant, Känguru, Bär]
    - word: Gorilla
      article: der
      split: Go-ril-la
      stress: 2
      ipa: ɡoˈʁɪla
      band: 1
      interests: [Tiere]
      example: Der Gorilla trommelt sich auf die Brust.
      drawing: gorilla
      boss: gorilla
      alternatives: [Affe]
      broader: [Affe]
      lookalikes: [Orang-Utan]
      close: [Elefant, Bär]
    - word: Orang-Utan
      article: der
      split: O-rang=U-tan
      stress: 1
      ipa: ˈoːʁaŋˌʔuːtan
      band: 1
      interests: [Tiere]
      example: Der Orang-Utan lebt hoch oben im Regenwald.
      drawing: orangutan
      alternatives: [Affe]
      broader: [Affe]
      close: [Tiger, Panda]
    - word: Tiger
      article: der
      split: Ti-ger
      stress: 1
      ipa: ˈtiːɡɐ
      band: 3
      interests: [Tiere]
      example: Der Tiger schleicht durch das hohe Gras.
      drawing: tiger
      boss: tiger02
      broader: [Tier]
      lookalikes: [Katze]
      close: [Löwe, Elefant, Zebra]
    - word: Kamel
      article: das
      split: Ka-mel
      stress: 2
      ipa: kaˈmeːl
      band: 2
      interests: [Reisen, Tiere]
      example: In Ägypten bin ich auf einem Kamel geritten.
      drawing: two-hump-camel
      boss: dromedary
      alternatives: [Dromedar, Trampeltier]
      broader: [Tier]
      lookalikes: [Lama]
      close: [Giraffe, Pferd]
    - word: Lama
      article: das
      split: La-ma
      stress: 1
      ipa: ˈlaːma
      band: 1
      interests: [Tiere]
      example: Wenn sich das Lama ärgert, spuckt es.
      drawing: llama
      alternatives: [Alpaka]
      broader: [Tier]
      close: [Ziege, Esel]
    - word: Känguru
      article: das
      split: Kän-gu-ru
      stress: 1
      ipa: ˈkɛŋɡuʁu
      band: 1
      interests: [Tiere, Reisen]
      example: Das Känguru trägt sein Junges im Beutel.
      drawing: kangaroo
      boss: kangaroo
      broader: [Tier]
      close: [Koala, Affe]
    - word: Koala
      article: der
      split: Ko-a-la
      stress: 2
      ipa: koˈaːla
      band: 1
      interests: [Tiere]
      example: Der Koala verschläft fast den ganzen Tag.
      alternatives: [Koalabär]
      broader: [Tier]
      visible: [Ast, Baum]
      lookalikes: [Bär, Faultier]
      close: [Känguru, Panda]
    - word: Panda
      article: der
      split: Pan-da
      stress: 1
      ipa: ˈpanda
      band: 1
      interests: [Tiere]
      example: Der Panda frisst am liebsten Bambus.
      boss: panda
      alternatives: [Pandabär]
      broader: [Bär]
      close: [Koala, Eisbär]
    - word: Eisbär
      article: der
      split: Eis-bär
      stress: 1
      ipa: ˈaɪ̯sˌbɛːɐ̯
      band: 2
      interests: [Tiere]
      example: Der Eisbär ist ein guter Schwimmer.
      boss: polarbear
      alternatives: [Polarbär, Bär]
      broader: [Bär]
      close: [Pinguin, Seehund]
    - word: Faultier
      article: das
      split: Faul-tier
      stress: 1
      ipa: ˈfaʊ̯lˌtiːɐ̯
      band: 1
      interests: [Tiere]
      example: Das Faultier hängt kopfüber im Baum.
      drawing: sloth
      broader: [Tier]
      visible: [Baum, Ast, Blatt]
      lookalikes: [Affe]
      close: [Känguru, Panda]
    - word: Stinktier
      article: das
      split: Stink-tier
      stress: 1
      ipa: ˈʃtɪŋkˌtiːɐ̯
      band: 1
      interests: [Tiere]
      example: Dem Stinktier kommt man besser nicht zu nahe.
      drawing: skunk
      boss: skunk
      alternatives: [Skunk]
      broader: [Tier]
      close: [Igel, Biber]
    - word: Büffel
      article: der
      split: Büf-fel
      stress: 1
      ipa: ˈbʏfl̩
      band: 1
      interests: [Tiere]
      example: Der Büffel grast in der Prärie.
      drawing: bison
      alternatives: [Bison, Wisent]
      broader: [Tier]
      close: [Nashorn, Kamel]
    - word: Mammut
      article: das
      split: Mam-mut
      stress: 1
      ipa: ˈmamʊt
      band: 1
      interests: [Tiere, Kultur]
      example: Das Mammut lebte in der Eiszeit.
      drawing: mammoth
      broader: [Tier]
      close: [Dinosaurier, Nashorn]
    - word: Dinosaurier
      article: der
      split: Di-no-sau-rier
      stress: 3
      ipa: dinoˈzaʊ̯ʁi̯ɐ
      band: 1
      interests: [Tiere, Kultur]
      example: Im Museum steht ein riesiger Dinosaurier.
      drawing: sauropod
      alternatives: [Dino, Saurier]
      broader: [Tier]
      close: [Mammut, Krokodil]
  Kriechtiere und Lurche:
    - word: Frosch
      article: der
      split: Frosch
      stress: 1
      ipa: fʁɔʃ
      band: 3
      interests: [Garten, Natur, Tiere]
      example: Am Gartenteich quakt ein Frosch.
      broader: [Tier]
      visible: [Blatt]
      lookalikes: [Kröte]
      close: [Eidechse, Schnecke]
    - word: Kröte
      article: die
      split: Krö-te
      stress: 1
      ipa: ˈkʁøːtə
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Die Kröte wandert im Frühjahr zum Teich.
      boss: toad
      alternatives: [Erdkröte, Frosch]
      broader: [Tier]
      lookalikes: [Schildkröte]
      close: [Eidechse, Schlange]
    - word: Schlange
      article: die
      split: Schlan-ge
      stress: 1
      ipa: ˈʃlaŋə
      band: 3
      interests: [Tiere, Natur]
      example: Die Schlange sonnt sich auf einem Stein.
      drawing: snake
      boss: cobra
      alternatives: [Kobra]
      broader: [Tier]
      lookalikes: [Regenwurm]
      close: [Eidechse, Krokodil]
    - word: Schildkröte
      article: die
      split: Schild-krö-te
      stress: 1
      ipa: ˈʃɪltˌkʁøːtə
      band: 2
      interests: [Tiere, Meer]
      example: Unsere Schildkröte ist schon vierzig Jahre alt.
      drawing: turtle
      boss: seaturtle
      alternatives: [Meeresschildkröte]
      broader: [Tier]
      close: [Krokodil, Eidechse]
    - word: Eidechse
      article: die
      split: Ei-dech-se
      stress: 1
      ipa: ˈaɪ̯ˌdɛksə
      band: 1
      interests: [Natur, Garten, Tiere]
      example: Die Eidechse verschwindet in einer Mauerritze.
      drawing: lizard
      alternatives: [Echse, Gecko]
      broader: [Tier]
      lookalikes: [Leguan, Chamäleon, Krokodil]
      close: [Schlange, Frosch]
    - word: Krokodil
      article: das
      split: Kro-ko-dil
      stress: 3
      ipa: kʁokoˈdiːl
      band: 2
      interests: [Tiere]
      example: Das Krokodil lauert im flachen Wasser.
      drawing: crocodile
      boss: alligator
      alternatives: [Alligator]
      broader: [Tier]
      close: [Schlange, Schildkröte]
    - word: Chamäleon
      article: das
      split: Cha-mä-le-on
      stress: 2
      ipa: kaˈmɛːleɔn
      band: 1
      interests: [Tiere]
      example: Das Chamäleon wechselt seine Farbe.
      boss: chameleon
      broader: [Tier]
      visible: [Ast]
      lookalikes: [Leguan]
      close: [Schlange, Frosch]
    - word: Leguan
      article: der
      split: Le-gu-an
      stress: 1
      ipa: ˈleːɡuaːn
      band: 1
      interests: [Tiere]
      example: Der Leguan liegt unter der Wärmelampe.
      alternatives: [Echse]
      broader: [Tier]
      lookalikes: [Dinosaurier]
      close: [Schildkröte, Schlange]
  Tiere im Meer:
    - word: Fisch
      article: der
      split: Fisch
      stress: 1
      ipa: fɪʃ
      band: 5
      interests: [Meer, Tiere, Kochen]
      example: Im klaren Wasser schwimmt ein Fisch.
      drawing: fish
      boss: clownfish
      alternatives: [Clownfisch]
      broader: [Tier]
      lookalikes: [Wal, Delfin]
      close: [Krebs, Qualle, Krake]
    - word: Hai
      article: der
      split: Hai
      stress: 1
      ipa: haɪ̯
      band: 2
      interests: [Meer, Tiere]
      example: Der Hai hat mehrere Reihen Zähne.
      drawing: shark
      boss: greatwhiteshark
      alternatives: [Haifisch]
      broader: [Fisch]
      lookalikes: [Delfin, Wal, Schwertfisch]
      close: [Krake, Seehund]
    - word: Schwertfisch
      article: der
      split: Schwert-fisch
      stress: 1
      ipa: ˈʃveːɐ̯tˌfɪʃ
      band: 1
      interests: [Meer, Tiere]
      example: Der Schwertfisch ist ein schneller Jäger.
      boss: swordfish
      broader: [Fisch]
      close: [Krake, Seehund]
    - word: Wal
      article: der
      split: Wal
      stress: 1
      ipa: vaːl
      band: 2
      interests: [Meer, Tiere]
      example: Neben dem Boot taucht ein Wal auf.
      drawing: whale
      boss: killerwhale
      alternatives: [Orca, Blauwal, Schwertwal, Walfisch]
      broader: [Tier]
      lookalikes: [Delfin]
      close: [Seehund, Krake]
    - word: Delfin
      article: der
      split: Del-fin
      stress: 2
      ipa: dɛlˈfiːn
      band: 2
      interests: [Meer, Tiere]
      example: Ein Delfin springt aus den Wellen.
      drawing: dolphin
      boss: dolphin01
      alternatives: [Delphin]
      broader: [Tier]
      close: [Seehund, Pinguin]
    - word: Seehund
      article: der
      split: See-hund
      stress: 1
      ipa: ˈzeːˌhʊnt
      band: 2
      interests: [Meer, Tiere]
      example: Auf der Sandbank liegt ein Seehund.
      drawing: seal
      boss: seal
      alternatives: [Robbe]
      broader: [Tier]
      lookalikes: [Hund]
      close: [Pinguin, Delfin]
    - word: Krake
      article: der
      split: Kra-ke
      stress: 1
      ipa: ˈkʁaːkə
      band: 1
      interests: [Meer, Tiere]
      example: Der Krake hat acht Arme.
      drawing: octopus
      alternatives: [Tintenfisch, Oktopus]
      broader: [Tier]
      lookalikes: [Qualle]
      close: [Krebs, Fisch]
    - word: Qualle
      article: die
      split: Qual-le
      stress: 1
      ipa: ˈkvalə
      band: 1
      interests: [Meer, Tiere]
      example: Die Flut hat eine Qualle an den Strand gespült.
      drawing: jellyfish
      broader: [Tier]
      close: [Krebs, Muschel]
    - word: Krebs
      article: der
      split: Krebs
      stress: 1
      ipa: kʁeːps
      band: 2
      interests: [Meer, Tiere]
      example: Ein Krebs läuft seitwärts durch das Watt.
      drawing: crab
      boss: crab01
      alternatives: [Krabbe]
      broader: [Tier]
      close: [Muschel, Qualle]
    - word: Hummer
      article: der
      split: Hum-mer
      stress: 1
      ipa: ˈhʊmɐ
      band: 1
      interests: [Meer, Kochen]
      example: Der Hummer hat zwei kräftige Scheren.
      drawing: lobster
      broader: [Krebs]
      visible: [Teller, Zitrone]
      lookalikes: [Garnele, Skorpion]
      close: [Muschel, Krake]
    - word: Garnele
      article: die
      split: Gar-ne-le
      stress: 2
      ipa: ɡaʁˈneːlə
      band: 1
      interests: [Meer, Kochen]
      example: Die Garnele wird beim Braten rosa.
      drawing: shrimp
      alternatives: [Krabbe, Shrimp]
      broader: [Krebs]
      close: [Muschel, Fisch]
    - word: Muschel
      article: die
      split: Mu-schel
      stress: 1
      ipa: ˈmʊʃl̩
      band: 2
      interests: [Meer, Reisen]
      example: Diese Muschel habe ich an der Ostsee gefunden.
      drawing: spiral-shell
      boss: mussel
      alternatives: [Miesmuschel]
      broader: [Tier]
      lookalikes: [Schnecke]
      close: [Krebs, Koralle]
    - word: Koralle
      article: die
      split: Ko-ral-le
      stress: 2
      ipa: koˈʁalə
      band: 1
      interests: [Meer, Reisen]
      example: Beim Tauchen sehen wir eine rote Koralle.
      drawing: coral
      alternatives: [Korallen, Korallenriff]
      broader: [Tier]
      lookalikes: [Pflanze]
      close: [Muschel, Qualle]
  Insekten:
    - word: Insekt
      article: das
      split: In-sekt
      stress: 2
      ipa: ɪnˈzɛkt
      band: 2
      interests: [Natur, Tiere]
      example: Mich hat ein Insekt gestochen.
      broader: [Tier]
      lookalikes: [Spinne, Skorpion]
    - word: Biene
      article: die
      split: Bie-ne
      stress: 1
      ipa: ˈbiːnə
      band: 3
      interests: [Garten, Natur, Tiere]
      example: Die Biene sammelt Nektar im Lavendel.
      drawing: honeybee
      boss: honeybee
      alternatives: [Honigbiene, Wespe, Hummel]
      broader: [Insekt]
      lookalikes: [Fliege]
      close: [Schmetterling, Ameise, Marienkäfer]
    - word: Fliege
      article: die
      split: Flie-ge
      stress: 1
      ipa: ˈfliːɡə
      band: 3
      interests: [Tiere]
      example: Eine Fliege summt an der Scheibe.
      drawing: fly
      alternatives: [Stubenfliege]
      broader: [Insekt]
      lookalikes: [Mücke, Käfer, Schleife]
      close: [Ameise, Schmetterling]
    - word: Mücke
      article: die
      split: Mü-cke
      stress: 1
      ipa: ˈmʏkə
      band: 3
      interests: [Natur, Tiere]
      example: Eine Mücke hat mich die halbe Nacht wach gehalten.
      drawing: mosquito
      alternatives: [Stechmücke, Moskito, Schnake]
      broader: [Insekt]
      lookalikes: [Libelle]
      close: [Biene, Ameise]
    - word: Ameise
      article: die
      split: A-mei-se
      stress: 1
      ipa: ˈaːˌmaɪ̯zə
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Die Ameise schleppt einen großen Krümel.
      drawing: ant
      boss: ant
      broader: [Insekt]
      close: [Biene, Marienkäfer, Spinne]
    - word: Schmetterling
      article: der
      split: Schmet-ter-ling
      stress: 1
      ipa: ˈʃmɛtɐlɪŋ
      band: 3
      interests: [Garten, Natur, Tiere]
      example: Auf dem Flieder sitzt ein Schmetterling.
      drawing: butterfly
      boss: butterfly
      alternatives: [Falter]
      broader: [Insekt]
      close: [Biene, Libelle, Marienkäfer]
    - word: Käfer
      article: der
      split: Kä-fer
      stress: 1
      ipa: ˈkɛːfɐ
      band: 2
      interests: [Natur, Garten, Tiere]
      example: Der Käfer glänzt grün in der Sonne.
      drawing: beetle
      broader: [Insekt]
      close: [Ameise, Raupe]
    - word: Marienkäfer
      article: der
      split: Ma-ri-en-kä-fer
      stress: 2
      ipa: maˈʁiːənˌkɛːfɐ
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Der Marienkäfer frisst die Blattläuse.
      drawing: lady-beetle
      boss: ladybug03
      alternatives: [Käfer, Glückskäfer]
      broader: [Käfer]
      close: [Biene, Schmetterling]
    - word: Libelle
      article: die
      split: Li-bel-le
      stress: 2
      ipa: liˈbɛlə
      band: 1
      interests: [Natur, Garten, Tiere]
      example: Über dem Teich schwebt eine Libelle.
      boss: dragonfly01
      broader: [Insekt]
      close: [Schmetterling, Biene]
    - word: Heuschrecke
      article: die
      split: Heu-schre-cke
      stress: 1
      ipa: ˈhɔɪ̯ˌʃʁɛkə
      band: 1
      interests: [Natur, Tiere]
      example: Die Heuschrecke springt aus dem Gras.
      drawing: cricket
      alternatives: [Grille, Grashüpfer, Heuhüpfer]
      broader: [Insekt]
      close: [Käfer, Ameise]
    - word: Raupe
      article: die
      split: Rau-pe
      stress: 1
      ipa: ˈʁaʊ̯pə
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Eine Raupe hat den Kohl angefressen.
      drawing: bug
      broader: [Insekt]
      lookalikes: [Regenwurm, Planierraupe]
      close: [Schnecke, Käfer]
  Kleine Tiere:
    - word: Spinne
      article: die
      split: Spin-ne
      stress: 1
      ipa: ˈʃpɪnə
      band: 3
      interests: [Tiere, Garten]
      example: In der Ecke sitzt eine Spinne.
      drawing: spider
      boss: daddylonglegs
      alternatives: [Weberknecht]
      broader: [Tier]
      lookalikes: [Spinnennetz]
      close: [Ameise, Fliege]
    - word: Schnecke
      article: die
      split: Schne-cke
      stress: 1
      ipa: ˈʃnɛkə
      band: 3
      interests: [Garten, Natur, Tiere]
      example: Nach dem Regen kriecht eine Schnecke über den Weg.
      drawing: snail
      alternatives: [Weinbergschnecke]
      broader: [Tier]
      visible: [Blatt]
      close: [Regenwurm, Raupe]
    - word: Nacktschnecke
      article: die
      split: Nackt-schne-cke
      stress: 1
      ipa: ˈnaktˌʃnɛkə
      band: 1
      interests: [Garten]
      example: Im Salat sitzt schon wieder eine Nacktschnecke.
      alternatives: [Schnecke]
      broader: [Schnecke]
      lookalikes: [Regenwurm, Raupe]
      close: [Ameise, Spinne]
    - word: Regenwurm
      article: der
      split: Re-gen-wurm
      stress: 1
      ipa: ˈʁeːɡn̩ˌvʊʁm
      band: 2
      interests: [Garten, Natur]
      example: Der Regenwurm lockert den Boden.
      drawing: worm
      alternatives: [Wurm]
      broader: [Tier]
      visible: [Erde]
      close: [Schnecke, Ameise]
    - word: Skorpion
      article: der
      split: Skor-pion
      stress: 2
      ipa: skɔʁˈpi̯oːn
      band: 1
      interests: [Tiere]
      example: Der Skorpion hat einen giftigen Stachel.
      drawing: scorpion
      broader: [Tier]
      lookalikes: [Krebs]
      close: [Spinne, Käfer]
  Spuren von Tieren:
    - word: Nest
      article: das
      split: Nest
      stress: 1
      ipa: nɛst
      band: 2
      interests: [Garten, Natur, Tiere]
      example: Die Amsel baut ihr Nest in der Hecke.
      drawing: nest-with-eggs
      boss: birdnest
      alternatives: [Vogelnest]
      visible: [Ei, Blatt, Ast]
      lookalikes: [Körbe, Vogelhaus]
      close: [Vogelhaus, Spinnennetz, Feder]
    - word: Feder
      article: die
      split: Fe-der
      stress: 1
      ipa: ˈfeːdɐ
      band: 2
      interests: [Natur, Tiere]
      example: Am Ufer liegt eine braune Feder.
      drawing: feather
      alternatives: [Vogelfeder]
      lookalikes: [Füller]
      close: [Nest, Blatt]
    - word: Spinnennetz
      article: das
      split: Spin-nen-netz
      stress: 1
      ipa: ˈʃpɪnənˌnɛts
      band: 1
      interests: [Natur, Garten]
      example: Im Spinnennetz glitzert der Tau.
      drawing: spider-web
      alternatives: [Netz, Spinnwebe]
      close: [Nest, Wabe]
    - word: Wabe
      article: die
      split: Wa-be
      stress: 1
      ipa: ˈvaːbə
      band: 1
      interests: [Landleben, Natur]
      example: Der Imker zieht eine volle Wabe heraus.
      boss: honeycomb
      alternatives: [Honigwabe, Bienenwabe]
      visible: [Honig]
      close: [Nest, Spinnennetz]
    - word: Geweih
      article: das
      split: Ge-weih
      stress: 2
      ipa: ɡəˈvaɪ̯
      band: 1
      interests: [Natur, Tiere]
      example: In der Jagdhütte hängt ein Geweih.
      boss: antlers
      alternatives: [Hirschgeweih]
      lookalikes: [Horn, Knochen]
      close: [Feder, Nest]
    - word: Knochen
      article: der
      split: Kno-chen
      stress: 1
      ipa: ˈknɔxn̩
      band: 3
      interests: [Tiere, Gesundheit]
      example: Der Hund vergräbt seinen Knochen.
      drawing: bone
      visible: [Gras, Laub]
      lookalikes: [Schädel, Röntgenbild]
      close: [Zahn, Feder]
  Tierhaltung:
    - word: Halsband
      article: das
      split: Hals-band
      stress: 1
      ipa: ˈhalsˌbant
      band: 2
      interests: [Tiere]
      example: Am Halsband hängt die Hundemarke.
      alternatives: [Hundehalsband]
      lookalikes: [Gürtel, Hundeleine]
      close: [Hundehütte, Sattel]
    - word: Hundeleine
      article: die
      split: Hun-de-lei-ne
      stress: 1
      ipa: ˈhʊndəˌlaɪ̯nə
      band: 2
      interests: [Tiere]
      example: Die Hundeleine hängt neben der Haustür.
      alternatives: [Leine]
      lookalikes: [Schnur]
      close: [Hundehütte, Sattel]
    - word: Hundehütte
      article: die
      split: Hun-de-hüt-te
      stress: 1
      ipa: ˈhʊndəˌhʏtə
      band: 1
      interests: [Tiere, Garten]
      example: Die Hundehütte hat ein neues Dach.
      boss: doghouse
      alternatives: [Hütte]
      visible: [Knochen, Dach]
      lookalikes: [Haus]
      close: [Vogelhaus, Hundeleine]
    - word: Vogelhaus
      article: das
      split: Vo-gel-haus
      stress: 1
      ipa: ˈfoːɡl̩ˌhaʊ̯s
      band: 2
      interests: [Garten, Tiere, Handwerk]
      example: Das Vogelhaus habe ich selbst gebaut.
      boss: birdhouse
      alternatives: [Vogelhäuschen, Nistkasten]
      visible: [Holz, Dach]
      lookalikes: [Haus, Hütte]
      close: [Hundehütte, Nest]
    - word: Aquarium
      article: das
      split: A-qua-ri-um
      stress: 2
      ipa: aˈkvaːʁiʊm
      band: 2
      interests: [Tiere]
      example: Samstags reinige ich das Aquarium.
      boss: aquarium
      visible: [Pflanze, Stein, Wasser, Glas]
      lookalikes: [Fisch]
      close: [Vogelhaus, Hundehütte]
    - word: Sattel
      article: der
      split: Sat-tel
      stress: 1
      ipa: ˈzatl̩
      band: 2
      interests: [Tiere, Sport, Landleben]
      example: Die Reiterin legt dem Pferd den Sattel auf.
      alternatives: [Reitsattel]
      visible: [Zaun]
      close: [Halsband, Hundeleine]
