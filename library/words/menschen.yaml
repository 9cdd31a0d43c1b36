category: Menschen
groups:
  Personen:
    - word: Mensch
      article: der
      split: Mensch
      stress: 1
      ipa: mɛnʃ
      band: 5
      example: Jeder Mensch braucht gute Freunde.
      alternatives: [Person]
    - word: Mann
      article: der
      split: Mann
      stress: 1
      ipa: man
      band: 5
      interests: [Familie]
      example: Der Mann wartet vor der Tür.
      drawing: man-medium-light-skin-tone
      alternatives: [Herr]
      broader: [Mensch]
      visible: [Kopf, Bart, Hals, Schulter, Arm, Bein, Bauch, Rücken, Hemd, T-Shirt, Hose, Schuh]
      lookalikes: [Kind, Junge]
      close: [Frau, Mädchen]
    - word: Frau
      article: die
      split: Frau
      stress: 1
      ipa: fʁaʊ̯
      band: 5
      interests: [Familie]
      example: Meine Frau kommt um fünf nach Hause.
      drawing: woman-light-skin-tone
      alternatives: [Dame]
      broader: [Mensch]
      visible: [Kopf, Hals, Schulter, Arm, Bein, Bauch, Rücken, Bluse, T-Shirt, Hose, Schuh]
      lookalikes: [Mädchen, Kind]
      close: [Opa]
    - word: Kind
      article: das
      split: Kind
      stress: 1
      ipa: kɪnt
      band: 5
      interests: [Familie]
      example: Das Kind spielt im Sandkasten.
      drawing: child-medium-skin-tone
      alternatives: [Junge]
      broader: [Mensch]
      visible: [Kopf, Arm, Bein]
      close: [Oma, Opa]
    - word: Baby
      article: das
      split: Ba-by
      stress: 1
      ipa: ˈbeːbi
      band: 4
      interests: [Familie]
      example: Das Baby schläft endlich durch.
      drawing: baby-medium-light-skin-tone
      alternatives: [Säugling]
      broader: [Kind]
      lookalikes: [Glatze, Junge]
      close: [Oma, Opa]
    - word: Junge
      article: der
      split: Jun-ge
      stress: 1
      ipa: ˈjʊŋə
      band: 5
      interests: [Familie]
      example: Der Junge von nebenan mäht unseren Rasen.
      drawing: boy-light-skin-tone
      alternatives: [Bub, Kind]
      broader: [Kind]
      lookalikes: [Sohn, Bruder, Enkel]
      close: [Mädchen]
    - word: Mädchen
      article: das
      split: Mäd-chen
      stress: 1
      ipa: ˈmɛːtçən
      band: 5
      interests: [Familie]
      example: Das Mädchen geht schon zur Schule.
      drawing: girl-medium-skin-tone
      alternatives: [Kind]
      broader: [Kind]
      visible: [Zopf]
      lookalikes: [Tochter, Schwester]
      close: [Opa]
    - word: Freund
      article: der
      split: Freund
      stress: 1
      ipa: fʁɔɪ̯nt
      band: 5
      interests: [Familie, Feste]
      example: Mein bester Freund ruft jeden Sonntag an.
      broader: [Mann]
    - word: Freundin
      article: die
      split: Freun-din
      stress: 1
      ipa: ˈfʁɔɪ̯ndɪn
      band: 4
      interests: [Familie, Feste]
      example: Mit meiner Freundin gehe ich gern ins Café.
      broader: [Frau]
      lookalikes: [Freund]
    - word: Nachbar
      article: der
      split: Nach-bar
      stress: 1
      ipa: ˈnaxˌbaːɐ̯
      band: 4
      interests: [Garten]
      example: Unser Nachbar nimmt das Paket an.
      broader: [Mann]
  Familie:
    - word: Familie
      article: die
      split: Fa-mi-lie
      stress: 2
      ipa: faˈmiːli̯ə
      band: 5
      interests: [Familie, Feste]
      example: Am Sonntag kommt die ganze Familie.
      scene: man-medium-light-skin-tone 27 32 46; woman-light-skin-tone 73 32 46; girl-medium-light-skin-tone 32 76 36; boy-light-skin-tone 68 76 36
      visible: [Mann, Frau, Junge, Mädchen, Mama, Papa, Paar]
      lookalikes: [Zwillinge, Hochzeit, Oma, Opa, Baby]
    - word: Oma
      article: die
      split: O-ma
      stress: 1
      ipa: ˈoːma
      band: 4
      interests: [Familie]
      example: Oma backt den besten Käsekuchen.
      drawing: old-woman-light-skin-tone
      alternatives: [Großmutter, Omi, alte Frau]
      broader: [Frau]
      close: [Opa, Mädchen]
    - word: Opa
      article: der
      split: O-pa
      stress: 1
      ipa: ˈoːpa
      band: 4
      interests: [Familie]
      example: Opa erzählt gern von früher.
      drawing: old-man-medium-light-skin-tone
      alternatives: [Großvater, Opi, alter Mann]
      broader: [Mann]
      visible: [Glatze]
      close: [Junge]
    - word: Mama
      article: die
      split: Ma-ma
      stress: 1
      ipa: ˈmama
      band: 5
      interests: [Familie]
      example: Die Mama gibt dem Baby die Flasche.
      drawing: woman-feeding-baby-medium-light-skin-tone
      alternatives: [Mutter, Mutti]
      broader: [Frau]
      visible: [Baby, Flasche, Milch]
      lookalikes: [Mutter, Papa]
      close: [Opa]
    - word: Papa
      article: der
      split: Pa-pa
      stress: 1
      ipa: ˈpapa
      band: 5
      interests: [Familie]
      example: Heute bringt Papa die Kleine ins Bett.
      drawing: man-feeding-baby-light-skin-tone
      alternatives: [Vater, Vati]
      broader: [Mann]
      visible: [Baby, Flasche, Milch]
      lookalikes: [Vater]
      close: [Oma]
    - word: Mutter
      article: die
      split: Mut-ter
      stress: 1
      ipa: ˈmʊtɐ
      band: 5
      interests: [Familie]
      example: Meine Mutter wird bald neunzig.
      alternatives: [Mama]
      broader: [Frau]
    - word: Vater
      article: der
      split: Va-ter
      stress: 1
      ipa: ˈfaːtɐ
      band: 5
      interests: [Familie]
      example: Von meinem Vater habe ich das Angeln gelernt.
      alternatives: [Papa]
      broader: [Mann]
    - word: Sohn
      article: der
      split: Sohn
      stress: 1
      ipa: zoːn
      band: 5
      interests: [Familie]
      example: Unser Sohn wohnt jetzt in Leipzig.
      broader: [Kind, Mann]
      close: [Tochter]
    - word: Tochter
      article: die
      split: Toch-ter
      stress: 1
      ipa: ˈtɔxtɐ
      band: 5
      interests: [Familie]
      example: Meine Tochter fährt mich zur Therapie.
      broader: [Kind, Frau]
    - word: Bruder
      article: der
      split: Bru-der
      stress: 1
      ipa: ˈbʁuːdɐ
      band: 5
      interests: [Familie]
      example: Mein Bruder ist zwei Jahre älter als ich.
      broader: [Mann]
      close: [Schwester]
    - word: Schwester
      article: die
      split: Schwes-ter
      stress: 1
      ipa: ˈʃvɛstɐ
      band: 5
      interests: [Familie]
      example: Ich telefoniere oft mit meiner Schwester.
      broader: [Frau]
    - word: Enkel
      article: der
      split: En-kel
      stress: 1
      ipa: ˈɛŋkl̩
      band: 3
      interests: [Familie]
      example: In den Ferien besucht uns unser Enkel.
      alternatives: [Enkelkind, Enkelsohn]
      broader: [Kind]
    - word: Tante
      article: die
      split: Tan-te
      stress: 1
      ipa: ˈtantə
      band: 4
      interests: [Familie]
      example: Meine Tante hat einen großen Garten.
      broader: [Frau]
      close: [Onkel]
    - word: Onkel
      article: der
      split: On-kel
      stress: 1
      ipa: ˈɔŋkl̩
      band: 4
      interests: [Familie]
      example: Onkel Karl hält eine kurze Rede.
      broader: [Mann]
    - word: Zwillinge
      article: die
      plural: true
      split: Zwil-lin-ge
      stress: 1
      ipa: ˈt͡svɪlɪŋə
      band: 2
      interests: [Familie]
      example: Die Zwillinge sehen sich sehr ähnlich.
      scene: girl-medium-light-skin-tone 26 50 48; girl-medium-light-skin-tone 74 50 48
      alternatives: [Schwestern]
      visible: [Mädchen]
      lookalikes: [Paar]
  Paar und Hochzeit:
    - word: Paar
      article: das
      split: Paar
      stress: 1
      ipa: paːɐ̯
      band: 4
      interests: [Familie]
      example: Die beiden sind seit vierzig Jahren ein Paar.
      drawing: woman-and-man-holding-hands-medium-light-skin-tone
      alternatives: [Ehepaar, Pärchen, Liebespaar]
      visible: [Mann, Frau]
      lookalikes: [Freund, Freundin, Braut, Bräutigam, Mama, Papa, Kirschen, Skier, Würstchen, Stäbchen]
    - word: Braut
      article: die
      split: Braut
      stress: 1
      ipa: bʁaʊ̯t
      band: 3
      interests: [Feste, Familie]
      example: Die Braut trägt einen langen Schleier.
      drawing: woman-with-veil-medium-light-skin-tone
      broader: [Frau]
      visible: [Kleid, Blumenstrauß, Rose]
      lookalikes: [Prinzessin]
      close: [Bräutigam]
    - word: Bräutigam
      article: der
      split: Bräu-ti-gam
      stress: 1
      ipa: ˈbʁɔɪ̯tɪɡam
      band: 2
      interests: [Feste, Familie]
      example: Der Bräutigam ist ein wenig nervös.
      drawing: man-in-tuxedo-medium-skin-tone
      broader: [Mann]
      visible: [Anzug, Schleife, Hemd]
      lookalikes: [Fliege, Krawatte]
    - word: Hochzeit
      article: die
      split: Hoch-zeit
      stress: 1
      ipa: ˈhɔxˌt͡saɪ̯t
      band: 4
      interests: [Feste, Familie]
      example: Zur Hochzeit kamen achtzig Gäste.
      scene: man-in-tuxedo-medium-light-skin-tone 27 62 52; woman-with-veil-light-skin-tone 73 62 52; ring 50 18 26
      alternatives: [Brautpaar, Heirat, Trauung]
      visible: [Braut, Bräutigam, Ring, Paar]
  Berufe im Dienst am Menschen:
    - word: Arzt
      article: der
      split: Arzt
      stress: 1
      ipa: aːɐ̯t͡st
      band: 5
      interests: [Gesundheit, Beruf]
      example: Morgen habe ich einen Termin beim Arzt.
      drawing: man-health-worker-medium-light-skin-tone
      alternatives: [Doktor]
      broader: [Mann]
      visible: [Stethoskop, Kittel]
      lookalikes: [Ärztin, Forscherin, Zahnarzt]
      close: [Polizist, Lehrer]
    - word: Ärztin
      article: die
      split: Ärz-tin
      stress: 1
      ipa: ˈɛːɐ̯t͡stɪn
      band: 4
      interests: [Gesundheit, Beruf]
      example: Die Ärztin misst meinen Blutdruck.
      drawing: woman-health-worker-medium-dark-skin-tone
      alternatives: [Doktorin, Arzt]
      broader: [Frau]
      visible: [Stethoskop, Kittel]
      lookalikes: [Forscherin, Krankenschwester]
      close: [Lehrerin, Polizistin]
    - word: Zahnarzt
      article: der
      split: Zahn-arzt
      stress: 1
      ipa: ˈt͡saːnʔaɐ̯t͡st
      band: 3
      interests: [Gesundheit, Beruf]
      example: Zweimal im Jahr gehe ich zum Zahnarzt.
      broader: [Arzt]
      lookalikes: [Zahn]
    - word: Krankenschwester
      article: die
      split: Kran-ken-schwes-ter
      stress: 1
      ipa: ˈkʁaŋkn̩ˌʃvɛstɐ
      band: 3
      interests: [Gesundheit, Beruf]
      example: Die Krankenschwester wechselt den Verband.
      alternatives: [Krankenpflegerin, Pflegerin]
      broader: [Frau]
    - word: Lehrer
      article: der
      split: Leh-rer
      stress: 1
      ipa: ˈleːʁɐ
      band: 4
      interests: [Beruf]
      example: Der Lehrer erklärt die Aufgabe noch einmal.
      drawing: man-teacher-medium-skin-tone
      broader: [Mann]
      visible: [Brille, Buch]
      lookalikes: [Lehrerin, Schule, Studentin]
      close: [Richter]
    - word: Lehrerin
      article: die
      split: Leh-re-rin
      stress: 1
      ipa: ˈleːʁəʁɪn
      band: 3
      interests: [Beruf]
      example: Sie war dreißig Jahre lang Lehrerin.
      drawing: woman-teacher-light-skin-tone
      alternatives: [Lehrer]
      broader: [Frau]
      visible: [Brille, Buch]
      lookalikes: [Schule, Studentin]
      close: [Köchin]
    - word: Polizist
      article: der
      split: Po-li-zist
      stress: 3
      ipa: poliˈt͡sɪst
      band: 4
      interests: [Beruf]
      example: Ein Polizist regelt den Verkehr.
      drawing: man-police-officer-medium-light-skin-tone
      alternatives: [Polizeibeamter, Polizei]
      broader: [Mann]
      visible: [Mütze, Hut, Kappe, Krawatte, Hemd]
      lookalikes: [Polizistin, Pilot, Detektiv]
      close: [Feuerwehrmann]
    - word: Polizistin
      article: die
      split: Po-li-zis-tin
      stress: 3
      ipa: poliˈt͡sɪstɪn
      band: 2
      interests: [Beruf]
      example: Die Polizistin fragt nach dem Führerschein.
      drawing: woman-police-officer-medium-skin-tone
      alternatives: [Polizist, Polizei]
      broader: [Frau]
      visible: [Mütze, Hut, Kappe, Krawatte, Hemd]
      lookalikes: [Pilot]
    - word: Feuerwehrmann
      article: der
      split: Feu-er-wehr-mann
      stress: 1
      ipa: ˈfɔɪ̯ɐveːɐ̯ˌman
      band: 2
      interests: [Beruf]
      example: Der Feuerwehrmann rollt den Schlauch aus.
      drawing: man-firefighter-light-skin-tone
      alternatives: [Feuerwehr]
      broader: [Mann]
      visible: [Helm, Jacke]
      lookalikes: [Bauarbeiter]
      close: [Arzt]
    - word: Richter
      article: der
      split: Rich-ter
      stress: 1
      ipa: ˈʁɪçtɐ
      band: 3
      interests: [Beruf]
      example: Der Richter verkündet das Urteil.
      drawing: man-judge-light-skin-tone
      broader: [Mann]
      visible: [Hammer, Hemd]
      close: [Polizist]
    - word: Pilot
      article: der
      split: Pi-lot
      stress: 2
      ipa: piˈloːt
      band: 3
      interests: [Beruf, Reisen]
      example: Der Pilot begrüßt die Fluggäste.
      drawing: man-pilot-medium-skin-tone
      alternatives: [Flugkapitän, Kapitän]
      broader: [Mann]
      visible: [Mütze, Hut, Kappe, Krawatte, Anzug, Hemd]
      close: [Astronaut]
    - word: Briefträger
      article: der
      split: Brief-trä-ger
      stress: 1
      ipa: ˈbʁiːfˌtʁɛːɡɐ
      band: 2
      interests: [Beruf]
      example: Der Briefträger kommt meist gegen elf.
      alternatives: [Postbote]
      broader: [Mann]
    - word: Friseur
      article: der
      split: Fri-seur
      stress: 2
      ipa: fʁiˈzøːɐ̯
      band: 3
      interests: [Beruf, Mode]
      example: Am Freitag gehe ich zum Friseur.
      alternatives: [Frisör]
      broader: [Mann]
      lookalikes: [frisieren]
  Berufe in Handwerk und Landwirtschaft:
    - word: Koch
      article: der
      split: Koch
      stress: 1
      ipa: kɔx
      band: 3
      interests: [Kochen, Beruf]
      example: Der Koch schmeckt die Soße ab.
      drawing: man-cook-medium-light-skin-tone
      broader: [Mann]
      visible: [Kochlöffel, Löffel, Mütze, Hut]
      lookalikes: [Köchin, Bäcker, kochen]
      close: [Bauer, Maler]
    - word: Köchin
      article: die
      split: Kö-chin
      stress: 1
      ipa: ˈkœçɪn
      band: 2
      interests: [Kochen, Beruf]
      example: Meine Schwester ist eine gute Köchin.
      drawing: woman-cook-medium-skin-tone
      alternatives: [Koch]
      broader: [Frau]
      visible: [Kochlöffel, Löffel, Mütze, Hut]
      lookalikes: [Bäcker, kochen]
      close: [Bäuerin]
    - word: Bäcker
      article: der
      split: Bä-cker
      stress: 1
      ipa: ˈbɛkɐ
      band: 3
      interests: [Beruf, Kochen, Einkaufen]
      example: Der Bäcker steht um drei Uhr auf.
      scene: man-cook-light-skin-tone 50 36 66; bread 22 80 34; pretzel 54 82 30; croissant 83 82 28
      broader: [Mann]
      visible: [Brot, Brezel, Croissant, Kochlöffel, Löffel, Mütze, Hut, Toast]
      lookalikes: [Bäckerei, kochen]
      close: [Bauer]
    - word: Bauer
      article: der
      split: Bau-er
      stress: 1
      ipa: ˈbaʊ̯ɐ
      band: 3
      interests: [Landleben, Beruf]
      example: Der Bauer bringt das Heu ein.
      drawing: man-farmer-light-skin-tone
      alternatives: [Landwirt]
      broader: [Mann]
      visible: [Mistgabel, Hut, Hemd]
      lookalikes: [Bäuerin, Gärtner, Bauernhof]
      close: [Bauarbeiter]
    - word: Bäuerin
      article: die
      split: Bäu-e-rin
      stress: 1
      ipa: ˈbɔɪ̯əʁɪn
      band: 1
      interests: [Landleben, Beruf]
      example: Die Bäuerin verkauft frische Eier.
      drawing: woman-farmer-medium-light-skin-tone
      alternatives: [Landwirtin, Bauer]
      broader: [Frau]
      visible: [Mistgabel, Hut, Hemd]
      lookalikes: [Gärtner, Bauernhof]
    - word: Gärtner
      article: der
      split: Gärt-ner
      stress: 1
      ipa: ˈɡɛʁtnɐ
      band: 2
      interests: [Garten, Beruf]
      example: Der Gärtner schneidet die Obstbäume zurück.
      broader: [Mann]
    - word: Mechaniker
      article: der
      split: Me-cha-ni-ker
      stress: 2
      ipa: meˈçaːnikɐ
      band: 2
      interests: [Auto, Beruf, Handwerk]
      example: Der Mechaniker prüft die Bremsen.
      drawing: man-mechanic-medium-skin-tone
      alternatives: [Automechaniker, Handwerker, Monteur, Klempner]
      broader: [Mann]
      visible: [Schraubenschlüssel, Kappe, Mütze]
      lookalikes: [Schweißer, Bauarbeiter]
      close: [Koch, Maler]
    - word: Bauarbeiter
      article: der
      split: Bau-ar-bei-ter
      stress: 1
      ipa: ˈbaʊ̯ʔaʁˌbaɪ̯tɐ
      band: 2
      interests: [Handwerk, Beruf]
      example: Der Bauarbeiter trägt einen gelben Helm.
      drawing: man-construction-worker-medium-light-skin-tone
      alternatives: [Arbeiter]
      broader: [Mann]
      visible: [Helm, Warnweste]
      lookalikes: [Schweißer, Baustelle]
      close: [Maler]
    - word: Schweißer
      article: der
      split: Schwei-ßer
      stress: 1
      ipa: ˈʃvaɪ̯sɐ
      band: 1
      interests: [Handwerk, Beruf]
      example: Der Schweißer verbindet zwei Rohre.
      drawing: man-factory-worker-medium-light-skin-tone
      broader: [Mann]
      visible: [Helm, Gasflamme, Feuer, Handschuhe]
      close: [Bäcker]
    - word: Elektriker
      article: der
      split: E-lek-tri-ker
      stress: 2
      ipa: eˈlɛktʁɪkɐ
      band: 2
      interests: [Handwerk, Beruf, Technik]
      example: Der Elektriker verlegt ein neues Kabel.
      broader: [Mann]
  Berufe in Kunst und Forschung:
    - word: Maler
      article: der
      split: Ma-ler
      stress: 1
      ipa: ˈmaːlɐ
      band: 2
      interests: [Kultur, Beruf]
      example: Der Maler mischt seine Farben.
      drawing: man-artist-medium-light-skin-tone
      alternatives: [Künstler, Kunstmaler]
      broader: [Mann]
      visible: [Pinsel, Palette, Mütze, Hut, Schal]
      lookalikes: [malen]
      close: [Sängerin]
    - word: Sängerin
      article: die
      split: Sän-ge-rin
      stress: 1
      ipa: ˈzɛŋɡəʁɪn
      band: 2
      interests: [Musik, Kultur, Beruf]
      example: Die Sängerin gibt eine Zugabe.
      drawing: woman-singer-medium-dark-skin-tone
      alternatives: [Sänger]
      broader: [Frau]
      visible: [Mikrofon]
      lookalikes: [singen]
      close: [Lehrerin]
    - word: Forscherin
      article: die
      split: For-sche-rin
      stress: 1
      ipa: ˈfɔʁʃəʁɪn
      band: 1
      interests: [Beruf, Technik]
      example: Die Forscherin arbeitet im Labor.
      drawing: woman-scientist-medium-skin-tone
      alternatives: [Wissenschaftlerin, Chemikerin, Laborantin]
      broader: [Frau]
      visible: [Kittel, Schutzbrille, Flasche]
      lookalikes: [Reagenzglas, Studentin]
      close: [Köchin]
    - word: Studentin
      article: die
      split: Stu-den-tin
      stress: 2
      ipa: ʃtuˈdɛntɪn
      band: 2
      interests: [Beruf]
      example: Die Studentin hat ihre letzte Prüfung bestanden.
      drawing: woman-student-medium-dark-skin-tone
      alternatives: [Absolventin]
      broader: [Frau]
      visible: [Hut]
      lookalikes: [Richter]
    - word: Astronaut
      article: der
      split: As-tro-naut
      stress: 3
      ipa: ˌastʁoˈnaʊ̯t
      band: 1
      interests: [Technik, Beruf]
      example: Der Astronaut bleibt ein halbes Jahr im All.
      drawing: man-astronaut-light-skin-tone
      alternatives: [Raumfahrer, Kosmonaut]
      broader: [Mann]
      visible: [Helm]
      close: [Feuerwehrmann]
    - word: Detektiv
      article: der
      split: De-tek-tiv
      stress: 3
      ipa: detɛkˈtiːf
      band: 2
      interests: [Kultur, Beruf]
      example: Am Ende löst der Detektiv den Fall.
      drawing: man-detective-light-skin-tone
      broader: [Mann]
      visible: [Lupe, Hut, Mantel]
      close: [Maler]
  Auf dem Fußballplatz:
    - word: Fußballer
      article: der
      split: Fuß-bal-ler
      stress: 1
      ipa: ˈfuːsˌbalɐ
      band: 2
      interests: [Fußball, Sport]
      example: Als junger Mann war er ein guter Fußballer.
      scene: man-running-medium-skin-tone 60 48 90; soccer-ball 20 82 24
      alternatives: [Fußballspieler, Spieler]
      broader: [Mann]
      visible: [Fußball, Trikot]
      lookalikes: [Elfmeter, Torwart, Mannschaft, Schiedsrichter, schießen, köpfen, laufen, werfen, Fußballschuh]
    - word: Torwart
      article: der
      split: Tor-wart
      stress: 1
      ipa: ˈtoːɐ̯ˌvaʁt
      band: 2
      interests: [Fußball, Sport]
      example: Der Torwart hält den Elfmeter.
      scene: goal-net 50 46 98; man-standing-medium-light-skin-tone 50 58 66; soccer-ball 24 86 18
      alternatives: [Torhüter, Tormann, Keeper]
      broader: [Mann]
      visible: [Tor, Fußball, Trikot]
      lookalikes: [Elfmeter, Mannschaft, schießen, köpfen, stehen, werfen]
      close: [Schiedsrichter]
    - word: Schiedsrichter
      article: der
      split: Schieds-rich-ter
      stress: 1
      ipa: ˈʃiːt͡sˌʁɪçtɐ
      band: 2
      interests: [Fußball, Sport]
      example: Der Schiedsrichter zeigt die Rote Karte.
      scene: man-raising-hand-medium-light-skin-tone 56 60 76; red-square 30 18 24; soccer-ball 14 86 22
      alternatives: [Schiri]
      broader: [Mann]
      visible: [Fußball, Trikot]
      lookalikes: [Richter, winken, zeigen, Karten]
    - word: Mannschaft
      article: die
      split: Mann-schaft
      stress: 1
      ipa: ˈmanʃaft
      band: 3
      interests: [Fußball, Sport]
      example: Unsere Mannschaft spielt am Samstag auswärts.
      scene: man-standing-light-skin-tone 14 40 60; man-standing-medium-dark-skin-tone 32 40 60; man-standing-medium-light-skin-tone 50 40 60; man-standing-medium-skin-tone 68 40 60; man-standing-light-skin-tone 86 40 60; soccer-ball 50 82 24
      alternatives: [Team, Fußballmannschaft, Elf]
      visible: [Mann, Fußball, Trikot]
      lookalikes: [stehen, schießen, köpfen, Familie, Zwillinge]
    - word: Trainer
      article: der
      split: Trai-ner
      stress: 1
      ipa: ˈtʁɛːnɐ
      band: 3
      interests: [Fußball, Sport]
      example: Der Trainer wechselt zur Halbzeit aus.
      broader: [Mann]
    - word: Fan
      article: der
      split: Fan
      stress: 1
      ipa: fɛn
      band: 3
      interests: [Fußball, Musik]
      example: Ich bin seit meiner Kindheit Fan dieses Vereins.
      broader: [Mensch]
  Märchen und Feste:
    - word: König
      article: der
      split: Kö-nig
      stress: 1
      ipa: ˈkøːnɪç
      band: 4
      interests: [Kultur]
      example: Der König winkt vom Balkon.
      drawing: prince-medium-light-skin-tone
      alternatives: [Prinz]
      broader: [Mann]
      visible: [Krone]
      lookalikes: [Prinzessin]
      close: [Zauberer, Clown]
    - word: Prinzessin
      article: die
      split: Prin-zes-sin
      stress: 2
      ipa: pʁɪnˈt͡sɛsɪn
      band: 3
      interests: [Kultur]
      example: Im Märchen küsst die Prinzessin einen Frosch.
      drawing: princess-medium-light-skin-tone
      alternatives: [Königin]
      broader: [Frau]
      visible: [Krone]
      lookalikes: [Fee, Meerjungfrau]
      close: [Clown]
    - word: Clown
      article: der
      split: Clown
      stress: 1
      ipa: klaʊ̯n
      band: 2
      interests: [Feste, Kultur]
      example: Der Clown bringt alle zum Lachen.
      drawing: clown-face
      broader: [Mann]
      lookalikes: [Zirkus, lachen]
      close: [Zauberer]
    - word: Weihnachtsmann
      article: der
      split: Weih-nachts-mann
      stress: 1
      ipa: ˈvaɪ̯naxt͡sˌman
      band: 2
      interests: [Feste, Familie]
      example: Dieses Jahr spielt Opa den Weihnachtsmann.
      drawing: santa-claus-light-skin-tone
      alternatives: [Nikolaus]
      broader: [Mann]
      visible: [Mütze, Bart]
      lookalikes: [Opa, Zauberer, Weihnachten]
      close: [Engel, Clown]
    - word: Engel
      article: der
      split: En-gel
      stress: 1
      ipa: ˈɛŋl̩
      band: 3
      interests: [Feste]
      example: Auf der Spitze des Baumes sitzt ein Engel.
      drawing: baby-angel-light-skin-tone
      alternatives: [Engelchen]
      visible: [Kind]
      lookalikes: [Baby, Junge, Fee]
    - word: Zauberer
      article: der
      split: Zau-be-rer
      stress: 1
      ipa: ˈt͡saʊ̯bəʁɐ
      band: 2
      interests: [Kultur]
      example: Der Zauberer verrät seine Tricks nicht.
      drawing: man-mage-light-skin-tone
      alternatives: [Magier]
      broader: [Mann]
      visible: [Hut, Bart, Mantel]
      lookalikes: [Opa, Zauberstab]
      close: [Fee]
    - word: Fee
      article: die
      split: Fee
      stress: 1
      ipa: feː
      band: 2
      interests: [Kultur]
      example: Die gute Fee erfüllt drei Wünsche.
      drawing: woman-fairy-medium-light-skin-tone
      alternatives: [Elfe]
      broader: [Frau]
      visible: [Kleid, Zauberstab]
      lookalikes: [fliegen, tanzen]
      close: [Meerjungfrau]
    - word: Meerjungfrau
      article: die
      split: Meer-jung-frau
      stress: 1
      ipa: ˈmeːɐ̯jʊŋˌfʁaʊ̯
      band: 1
      interests: [Meer, Kultur]
      example: In Kopenhagen sitzt die kleine Meerjungfrau am Hafen.
      drawing: mermaid-medium-light-skin-tone
      alternatives: [Nixe]
      broader: [Frau]
      visible: [Bikini]
      lookalikes: [Fisch, schwimmen]
