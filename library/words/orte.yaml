category: Orte
groups:
  Wohnorte und Bauten:
    - word: Haus
      article: das
      split: Haus
      stress: 1
      ipa: haʊ̯s
      band: 5
      interests: [Familie, Haushalt]
      example: Unser Haus steht am Ortsrand.
      drawing: house
      alternatives: [Wohnhaus]
      visible: [Dach, Tür, Fenster, Wand, Schornstein, Treppe]
      lookalikes: [Hütte, Scheune, Schuppen, Schule, Post, Hotel, Hundehütte, Vogelhaus]
      close: [Burg, Kirche]
    - word: Hochhaus
      article: das
      split: Hoch-haus
      stress: 1
      ipa: ˈhoːxˌhaʊ̯s
      band: 2
      interests: [Beruf]
      example: Sie wohnt im Hochhaus im neunten Stock.
      drawing: office-building
      alternatives: [Bürogebäude, Wohnblock]
      broader: [Haus]
      lookalikes: [Hotel, Krankenhaus, Fabrik, Schule]
      close: [Hütte]
    - word: Hütte
      article: die
      split: Hüt-te
      stress: 1
      ipa: ˈhʏtə
      band: 3
      interests: [Reisen, Landleben]
      example: Die Hütte hat ein Dach aus Stroh.
      drawing: hut
      alternatives: [Strohhütte]
      visible: [Dach, Tür]
      lookalikes: [Schuppen, Scheune, Hundehütte]
      close: [Burg]
    - word: Stadt
      article: die
      split: Stadt
      stress: 1
      ipa: ʃtat
      band: 5
      interests: [Reisen, Einkaufen]
      example: Am Samstag fahren wir in die Stadt.
      drawing: cityscape
      alternatives: [Großstadt, Hochhäuser]
      visible: [Hochhaus, Himmel]
      lookalikes: [Dorf]
    - word: Dorf
      article: das
      split: Dorf
      stress: 1
      ipa: dɔʁf
      band: 3
      interests: [Landleben]
      example: In unserem Dorf kennt jeder jeden.
      drawing: houses
      alternatives: [Häuser, Siedlung]
      visible: [Haus]
      close: [Burg]
    - word: Garten
      article: der
      split: Gar-ten
      stress: 1
      ipa: ˈɡaʁtn̩
      band: 4
      interests: [Garten, Natur]
      example: Bei schönem Wetter frühstücken wir im Garten.
      lookalikes: [Park, Wiese]
    - word: Park
      article: der
      split: Park
      stress: 1
      ipa: paʁk
      band: 4
      interests: [Natur]
      example: Nach dem Essen gehen wir durch den Park.
    - word: Garage
      article: die
      split: Ga-ra-ge
      stress: 2
      ipa: ɡaˈʁaːʒə
      band: 3
      interests: [Auto, Handwerk]
      example: Das Auto steht in der Garage.
    - word: Aufzug
      article: der
      split: Auf-zug
      stress: 1
      ipa: ˈaʊ̯ft͡suːk
      band: 3
      interests: [Technik]
      example: Wir nehmen den Aufzug in den dritten Stock.
      alternatives: [Fahrstuhl, Lift]
      close: [Rolltreppe]
  Auf dem Land:
    - word: Bauernhof
      article: der
      split: Bau-ern-hof
      stress: 1
      ipa: ˈbaʊ̯ɐnˌhoːf
      band: 2
      interests: [Landleben, Tiere]
      example: Ich bin auf einem Bauernhof groß geworden.
      lookalikes: [Scheune]
    - word: Scheune
      article: die
      split: Scheu-ne
      stress: 1
      ipa: ˈʃɔɪ̯nə
      band: 2
      interests: [Landleben]
      example: In der Scheune lagert das Stroh.
      boss: barn
      alternatives: [Stadel, Scheuer]
      visible: [Dach, Holz, Bretter, Tür, Wand]
      lookalikes: [Schuppen]
      close: [Windmühle]
    - word: Windmühle
      article: die
      split: Wind-müh-le
      stress: 1
      ipa: ˈvɪntˌmyːlə
      band: 1
      interests: [Landleben, Reisen]
      example: Die alte Windmühle mahlt noch Korn.
      boss: windmill
      alternatives: [Mühle]
      visible: [Dach, Turm, Fenster]
      lookalikes: [Windrad]
      close: [Leuchtturm]
    - word: Brunnen
      article: der
      split: Brun-nen
      stress: 1
      ipa: ˈbʁʊnən
      band: 2
      interests: [Landleben, Garten]
      example: Früher holten wir das Wasser aus dem Brunnen.
      boss: well
      alternatives: [Ziehbrunnen]
      visible: [Eimer, Dach]
      close: [Windmühle]
  Öffentliche Gebäude:
    - word: Schule
      article: die
      split: Schu-le
      stress: 1
      ipa: ˈʃuːlə
      band: 5
      interests: [Familie, Beruf]
      example: Die Schule beginnt um acht.
      scene: school 50 36 76; girl-medium-light-skin-tone 16 84 32; backpack 50 85 30; boy-medium-skin-tone 84 84 32
      visible: [Uhr, Dach, Fenster, Tür, Treppe, Mädchen, Junge, Rucksack]
      lookalikes: [Post, Hotel, Bahnhof, Kirche]
      close: [Krankenhaus, Fabrik]
    - word: Krankenhaus
      article: das
      split: Kran-ken-haus
      stress: 1
      ipa: ˈkʁaŋkn̩ˌhaʊ̯s
      band: 4
      interests: [Gesundheit]
      example: Nach zwei Wochen durfte ich das Krankenhaus verlassen.
      drawing: hospital
      alternatives: [Klinik, Spital]
      broader: [Haus]
      visible: [Kreuz]
      lookalikes: [Hotel, Apotheke]
      close: [Post, Fabrik]
    - word: Post
      article: die
      split: Post
      stress: 1
      ipa: pɔst
      band: 4
      interests: [Einkaufen]
      example: Ich bringe das Paket zur Post.
      scene: post-office 50 36 80; envelope 50 86 40
      alternatives: [Postamt]
      visible: [Horn, Dach, Fenster, Tür, Briefumschlag]
      lookalikes: [Brief, Briefkasten, Paket]
      close: [Fabrik]
    - word: Hotel
      article: das
      split: Ho-tel
      stress: 2
      ipa: hoˈtɛl
      band: 4
      interests: [Reisen]
      example: Unser Hotel liegt direkt am See.
      scene: hotel 50 38 78; luggage 16 82 36; bed 72 78 50
      visible: [Fenster, Tür, Koffer, Bett]
      close: [Fabrik, Burg]
    - word: Fabrik
      article: die
      split: Fa-brik
      stress: 2
      ipa: faˈbʁiːk
      band: 3
      interests: [Beruf, Technik]
      example: Er hat lange in einer Fabrik gearbeitet.
      drawing: factory
      alternatives: [Werk]
      visible: [Schornstein, Fenster, Dach]
      lookalikes: [Haus]
    - word: Baustelle
      article: die
      split: Bau-stel-le
      stress: 1
      ipa: ˈbaʊ̯ʃtɛlə
      band: 2
      interests: [Handwerk, Beruf]
      example: Auf der Baustelle wird schon früh gearbeitet.
      scene: building-construction 54 40 78; construction 24 78 40; brick 76 84 26
      visible: [Kran, Absperrung, Ziegel, Haken]
      lookalikes: [Mauer]
    - word: Kirche
      article: die
      split: Kir-che
      stress: 1
      ipa: ˈkɪʁçə
      band: 4
      interests: [Kultur, Feste]
      example: Sonntags läuten die Glocken der Kirche.
      drawing: church
      boss: church
      alternatives: [Kapelle]
      visible: [Kirchturm, Kreuz, Fenster, Tür, Dach]
      lookalikes: [Tempel]
      close: [Moschee, Burg]
    - word: Moschee
      article: die
      split: Mo-schee
      stress: 2
      ipa: mɔˈʃeː
      band: 1
      interests: [Kultur, Reisen]
      example: Freitags geht er in die Moschee.
      drawing: mosque
      visible: [Turm, Mond, Stern, Tür]
      lookalikes: [Tempel, Burg]
  Einkaufen und Ausgehen:
    - word: Supermarkt
      article: der
      split: Su-per-markt
      stress: 1
      ipa: ˈzuːpɐˌmaʁkt
      band: 3
      interests: [Einkaufen]
      example: Der Supermarkt hat bis acht geöffnet.
      lookalikes: [Markt, Einkaufswagen, Kasse]
    - word: Markt
      article: der
      split: Markt
      stress: 1
      ipa: maʁkt
      band: 3
      interests: [Einkaufen, Kochen]
      example: Gemüse kaufe ich auf dem Markt.
      alternatives: [Wochenmarkt]
    - word: Bäckerei
      article: die
      split: Bä-cke-rei
      stress: 3
      ipa: bɛkəˈʁaɪ̯
      band: 3
      interests: [Einkaufen]
      example: In der Bäckerei duftet es nach Brot.
    - word: Apotheke
      article: die
      split: A-po-the-ke
      stress: 3
      ipa: apoˈteːkə
      band: 3
      interests: [Gesundheit, Einkaufen]
      example: Die Salbe bekommen Sie in der Apotheke.
    - word: Restaurant
      article: das
      split: Res-tau-rant
      stress: 3
      ipa: ʁɛstoˈʁɑ̃ː
      band: 4
      interests: [Kochen, Reisen]
      example: Wir haben im Restaurant einen Tisch bestellt.
      alternatives: [Gaststätte, Lokal]
    - word: Einkaufswagen
      article: der
      split: Ein-kaufs-wa-gen
      stress: 1
      ipa: ˈaɪ̯nkaʊ̯fsˌvaːɡn̩
      band: 2
      interests: [Einkaufen]
      example: Für den Einkaufswagen brauche ich einen Euro.
      drawing: shopping-cart
      boss: shoppingcart
      visible: [Rad]
      lookalikes: [Korb, Körbe]
      close: [Kinderwagen, Kasse]
    - word: Kasse
      article: die
      split: Kas-se
      stress: 1
      ipa: ˈkasə
      band: 3
      interests: [Einkaufen]
      example: An der Kasse ist eine lange Schlange.
      boss: cashregister01
      alternatives: [Ladenkasse, Registrierkasse]
      visible: [Tastatur]
      lookalikes: [bezahlen, Kassenbon]
      close: [Geldautomat]
    - word: Geldautomat
      article: der
      split: Geld-au-to-mat
      stress: 1
      ipa: ˈɡɛltʔaʊ̯toˌmaːt
      band: 2
      interests: [Einkaufen, Technik]
      example: Der Geldautomat gibt meine Karte nicht zurück.
      boss: atm
      alternatives: [Bankautomat, Bankomat, Automat]
      visible: [Tastatur]
      lookalikes: [Bank, Geld, Spielautomat, Computer]
      close: [Parkuhr]
    - word: Rolltreppe
      article: die
      split: Roll-trep-pe
      stress: 1
      ipa: ˈʁɔlˌtʁɛpə
      band: 2
      interests: [Einkaufen, Technik]
      example: Die Rolltreppe führt zur Schuhabteilung.
      boss: escalator
      broader: [Treppe]
      visible: [Geländer]
      lookalikes: [Laufband]
  Ausflugsziele:
    - word: Stadion
      article: das
      split: Sta-dion
      stress: 1
      ipa: ˈʃtaːdi̯ɔn
      band: 3
      interests: [Fußball, Sport]
      example: Das Stadion ist heute ausverkauft.
      drawing: stadium
      alternatives: [Fußballstadion, Arena]
      visible: [Gras, Fahne]
      lookalikes: [Theater]
      close: [Zirkus]
    - word: Zirkus
      article: der
      split: Zir-kus
      stress: 1
      ipa: ˈt͡sɪʁkʊs
      band: 2
      interests: [Kultur, Familie]
      example: Mit den Enkeln gehen wir in den Zirkus.
      drawing: circus-tent
      alternatives: [Zirkuszelt]
      visible: [Zelt, Fahne]
      lookalikes: [Karussell]
    - word: Kino
      article: das
      split: Ki-no
      stress: 1
      ipa: ˈkiːno
      band: 3
      interests: [Kultur]
      example: Im Kino läuft ein neuer Krimi.
      close: [Theater]
    - word: Theater
      article: das
      split: The-a-ter
      stress: 2
      ipa: teˈaːtɐ
      band: 3
      interests: [Kultur]
      example: Wir haben Karten für das Theater.
    - word: Museum
      article: das
      split: Mu-se-um
      stress: 2
      ipa: muˈzeːʊm
      band: 3
      interests: [Kultur, Reisen]
      example: Montags ist das Museum geschlossen.
      lookalikes: [Tempel]
    - word: Zoo
      article: der
      split: Zoo
      stress: 1
      ipa: t͡soː
      band: 2
      interests: [Tiere, Familie]
      example: Im Zoo werden gerade die Robben gefüttert.
      alternatives: [Tierpark]
    - word: Schwimmbad
      article: das
      split: Schwimm-bad
      stress: 1
      ipa: ˈʃvɪmˌbaːt
      band: 3
      interests: [Sport, Gesundheit]
      example: Das Schwimmbad öffnet um sieben.
    - word: Strand
      article: der
      split: Strand
      stress: 1
      ipa: ʃtʁant
      band: 3
      interests: [Meer, Reisen]
      example: Am Strand suchen wir Muscheln.
      drawing: beach-with-umbrella
      visible: [Sand, Meer, Sonnenschirm, Wasser]
      lookalikes: [Insel, Regenschirm, Urlaub]
  Sehenswürdigkeiten:
    - word: Burg
      article: die
      split: Burg
      stress: 1
      ipa: bʊʁk
      band: 3
      interests: [Reisen, Kultur]
      example: Von der Burg sieht man weit ins Tal.
      drawing: castle
      alternatives: [Schloss]
      visible: [Turm, Fahne, Mauer, Dach, Fenster, Tür]
      lookalikes: [Schloss, Sandburg, Tor]
      close: [Tempel]
    - word: Turm
      article: der
      split: Turm
      stress: 1
      ipa: tʊʁm
      band: 3
      interests: [Reisen, Kultur]
      example: Auf den Turm führen zweihundert Stufen.
    - word: Kirchturm
      article: der
      split: Kirch-turm
      stress: 1
      ipa: ˈkɪʁçˌtʊʁm
      band: 2
      interests: [Kultur, Landleben]
      example: Den Kirchturm sieht man schon von Weitem.
      boss: belltower01
      alternatives: [Glockenturm, Turm]
      broader: [Turm]
      visible: [Dach]
      close: [Eiffelturm]
    - word: Leuchtturm
      article: der
      split: Leucht-turm
      stress: 1
      ipa: ˈlɔɪ̯çtˌtʊʁm
      band: 2
      interests: [Meer, Reisen]
      example: Der Leuchtturm weist den Schiffen den Weg.
      drawing: lighthouse
      boss: lighthouse
      broader: [Turm]
      visible: [Felsen, Tür, Fenster]
      close: [Eiffelturm]
    - word: Eiffelturm
      article: der
      split: Eif-fel-turm
      stress: 1
      ipa: ˈaɪ̯fl̩ˌtʊʁm
      band: 1
      interests: [Reisen, Kultur]
      example: In Paris waren wir auf dem Eiffelturm.
      boss: eiffeltower
      broader: [Turm]
      lookalikes: [Strommast]
      close: [Freiheitsstatue]
    - word: Tempel
      article: der
      split: Tem-pel
      stress: 1
      ipa: ˈtɛmpl̩
      band: 2
      interests: [Kultur, Reisen]
      example: Der Tempel ist über zweitausend Jahre alt.
      drawing: classical-building
      visible: [Treppe, Dach]
    - word: Statue
      article: die
      split: Sta-tu-e
      stress: 1
      ipa: ˈʃtaːtuə
      band: 2
      interests: [Kultur]
      example: Vor dem Rathaus steht eine Statue.
      alternatives: [Denkmal, Skulptur]
      visible: [Helm, Himmel, Mann, Frau]
      lookalikes: [Buddha]
      close: [Springbrunnen]
    - word: Freiheitsstatue
      article: die
      split: Frei-heits-sta-tu-e
      stress: 1
      ipa: ˈfʁaɪ̯haɪ̯t͡sˌʃtaːtuə
      band: 1
      interests: [Reisen, Kultur]
      example: Vom Schiff aus sahen wir die Freiheitsstatue.
      drawing: statue-of-liberty
      broader: [Statue]
      visible: [Krone, Feuer]
      close: [Leuchtturm]
    - word: Springbrunnen
      article: der
      split: Spring-brun-nen
      stress: 1
      ipa: ˈʃpʁɪŋˌbʁʊnən
      band: 1
      interests: [Garten, Kultur]
      example: Im Park plätschert ein Springbrunnen.
      drawing: fountain
      boss: parkfountain
      alternatives: [Brunnen, Fontäne]
      broader: [Brunnen]
      visible: [Wasser]
