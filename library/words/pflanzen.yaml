category: Pflanzen
groups:
  Blumen:
    - word: Blume
      article: die
      split: Blu-me
      stress: 1
      ipa: ˈbluːmə
      band: 5
      interests: [Garten, Natur]
      example: Diese Blume blüht bis in den Herbst.
      drawing: blossom
      alternatives: [Blüte, Margerite]
      broader: [Pflanze]
      visible: [Blüte]
      close: [Baum, Pilz, Kaktus]
    - word: Rose
      article: die
      split: Ro-se
      stress: 1
      ipa: ˈʁoːzə
      band: 4
      interests: [Garten, Feste, Natur]
      example: Die rote Rose duftet herrlich.
      drawing: rose
      boss: rose
      broader: [Blume]
      visible: [Blüte, Blatt]
      close: [Tulpe, Sonnenblume, Narzisse]
    - word: Tulpe
      article: die
      split: Tul-pe
      stress: 1
      ipa: ˈtʊlpə
      band: 3
      interests: [Garten, Natur]
      example: Im Vorgarten blüht die erste Tulpe.
      drawing: tulip
      boss: tulip02
      broader: [Blume]
      visible: [Blüte, Blatt]
      close: [Rose, Narzisse, Hyazinthe]
    - word: Sonnenblume
      article: die
      split: Son-nen-blu-me
      stress: 1
      ipa: ˈzɔnənˌbluːmə
      band: 3
      interests: [Garten, Landleben, Natur]
      example: Die Sonnenblume ist höher als der Zaun.
      drawing: sunflower
      broader: [Blume]
      visible: [Blüte, Blatt]
      lookalikes: [Löwenzahn]
      close: [Rose, Tulpe]
    - word: Narzisse
      article: die
      split: Nar-zis-se
      stress: 2
      ipa: naʁˈtsɪsə
      band: 1
      interests: [Garten, Natur]
      example: Die gelbe Narzisse kündigt Ostern an.
      alternatives: [Osterglocke]
      broader: [Blume]
      visible: [Blüte]
      close: [Tulpe, Rose]
    - word: Hyazinthe
      article: die
      split: Hy-a-zin-the
      stress: 3
      ipa: hyaˈtsɪntə
      band: 1
      interests: [Garten]
      example: Die Hyazinthe duftet im ganzen Zimmer.
      drawing: hyacinth
      broader: [Blume]
      visible: [Blüte, Blatt]
      close: [Tulpe, Rose]
    - word: Orchidee
      article: die
      split: Or-chi-dee
      stress: 3
      ipa: ɔʁçiˈdeː
      band: 2
      interests: [Garten, Haushalt]
      example: Meine Orchidee hat neue Knospen.
      broader: [Blume]
      visible: [Blüte]
      close: [Rose, Tulpe]
    - word: Seerose
      article: die
      split: See-ro-se
      stress: 1
      ipa: ˈzeːˌʁoːzə
      band: 1
      interests: [Garten, Natur]
      example: Auf dem Teich schwimmt eine Seerose.
      drawing: lotus
      alternatives: [Lotus, Lotusblüte, Lotosblume]
      broader: [Blume]
      visible: [Blüte, Blatt]
      lookalikes: [Rose]
      close: [Tulpe, Sonnenblume]
    - word: Löwenzahn
      article: der
      split: Lö-wen-zahn
      stress: 1
      ipa: ˈløːvn̩ˌtsaːn
      band: 2
      interests: [Garten, Natur, Landleben]
      example: Im Rasen wächst überall Löwenzahn.
      boss: dandelion
      alternatives: [Butterblume]
      broader: [Blume]
      visible: [Blüte]
      close: [Tulpe, Kleeblatt]
    - word: Blumenstrauß
      article: der
      split: Blu-men-strauß
      stress: 1
      ipa: ˈbluːmənˌʃtʁaʊ̯s
      band: 3
      interests: [Feste, Garten, Familie]
      example: Zum Hochzeitstag bringt er einen Blumenstrauß mit.
      drawing: bouquet
      alternatives: [Strauß, Blumen]
      broader: [Blume]
      visible: [Blüte, Rose, Tulpe, Blatt, Holz, Schleife]
      close: [Kaktus, Geschenk]
  Bäume und Sträucher:
    - word: Baum
      article: der
      split: Baum
      stress: 1
      ipa: baʊ̯m
      band: 5
      interests: [Garten, Natur]
      example: Diesen Baum hat mein Vater gepflanzt.
      drawing: deciduous-tree
      boss: tree
      alternatives: [Laubbaum]
      broader: [Pflanze]
      visible: [Ast, Blatt, Laub, Holz]
      close: [Blume, Kaktus, Pilz]
    - word: Tanne
      article: die
      split: Tan-ne
      stress: 1
      ipa: ˈtanə
      band: 3
      interests: [Natur, Garten, Feste]
      example: Hinter dem Haus steht eine hohe Tanne.
      drawing: evergreen-tree
      alternatives: [Tannenbaum, Fichte, Nadelbaum]
      broader: [Baum]
      visible: [Ast]
      lookalikes: [Weihnachtsbaum]
      close: [Palme, Kaktus]
    - word: Palme
      article: die
      split: Pal-me
      stress: 1
      ipa: ˈpalmə
      band: 2
      interests: [Reisen, Meer]
      example: Wir liegen im Schatten einer Palme.
      drawing: palm-tree
      alternatives: [Kokospalme]
      broader: [Baum]
      visible: [Blatt]
      close: [Tanne, Kaktus]
    - word: Bonsai
      article: der
      split: Bon-sai
      stress: 1
      ipa: ˈbɔnzaɪ̯
      band: 1
      interests: [Garten]
      example: Der Bonsai wird regelmäßig geschnitten.
      alternatives: [Bonsaibaum, Bäumchen, Baum]
      broader: [Baum]
      visible: [Schale, Ast, Blatt]
      close: [Kaktus, Palme]
    - word: Bambus
      article: der
      split: Bam-bus
      stress: 1
      ipa: ˈbambʊs
      band: 1
      interests: [Garten, Reisen]
      example: Der Bambus schützt die Terrasse vor Blicken.
      alternatives: [Bambusrohr]
      broader: [Pflanze]
      close: [Palme, Kaktus]
    - word: Hecke
      article: die
      split: He-cke
      stress: 1
      ipa: ˈhɛkə
      band: 3
      interests: [Garten]
      example: Im Herbst schneiden wir die Hecke.
      broader: [Pflanze]
      close: [Zaun, Gras]
  Pflanzen in Garten und Feld:
    - word: Pflanze
      article: die
      split: Pflan-ze
      stress: 1
      ipa: ˈpflantsə
      band: 4
      interests: [Garten, Haushalt, Natur]
      example: Die Pflanze am Fenster braucht Wasser.
      drawing: potted-plant
      boss: aloe01
      alternatives: [Topfpflanze, Zimmerpflanze, Grünpflanze]
      visible: [Topf, Blatt]
      lookalikes: [Gemüse]
      close: [Pilz, Stein]
    - word: Kaktus
      article: der
      split: Kak-tus
      stress: 1
      ipa: ˈkaktʊs
      band: 2
      interests: [Garten, Reisen]
      example: Einen Kaktus muss man selten gießen.
      drawing: cactus
      boss: cactus
      broader: [Pflanze]
      visible: [Topf]
      close: [Palme, Blume]
    - word: Keimling
      article: der
      split: Keim-ling
      stress: 1
      ipa: ˈkaɪ̯mlɪŋ
      band: 1
      interests: [Garten, Natur]
      example: Aus dem Samen ist ein Keimling gewachsen.
      drawing: seedling
      alternatives: [Pflänzchen, Setzling, Sprössling, Spross, Pflanze]
      broader: [Pflanze]
      visible: [Blatt]
      lookalikes: [Kleeblatt]
      close: [Baum, Blume]
    - word: Gras
      article: das
      split: Gras
      stress: 1
      ipa: ɡʁaːs
      band: 4
      interests: [Garten, Natur, Fußball]
      example: Das Gras ist noch nass vom Tau.
      alternatives: [Rasen]
      broader: [Pflanze]
      lookalikes: [Wiese]
      close: [Hecke, Blume]
    - word: Kleeblatt
      article: das
      split: Klee-blatt
      stress: 1
      ipa: ˈkleːˌblat
      band: 2
      interests: [Garten, Natur]
      example: Ein Kleeblatt mit vier Blättern bringt Glück.
      drawing: four-leaf-clover
      boss: clover
      alternatives: [Klee, Glücksklee]
      broader: [Pflanze, Blatt]
      close: [Blume, Pilz]
    - word: Getreide
      article: das
      split: Ge-trei-de
      stress: 2
      ipa: ɡəˈtʁaɪ̯də
      band: 2
      interests: [Landleben, Natur]
      example: Im August wird das Getreide geerntet.
      drawing: sheaf-of-rice
      alternatives: [Korn, Körner, Weizen, Ähre, Ähren]
      broader: [Pflanze]
      lookalikes: [Gras]
      close: [Kleeblatt, Kartoffeln]
  Teile von Pflanzen:
    - word: Blatt
      article: das
      split: Blatt
      stress: 1
      ipa: blat
      band: 4
      interests: [Garten, Natur]
      example: Ein buntes Blatt segelt vom Baum.
      drawing: maple-leaf
      alternatives: [Ahornblatt, Herbstblatt]
      lookalikes: [Laub, Papier, Noten]
      close: [Blüte, Kastanie]
    - word: Laub
      article: das
      split: Laub
      stress: 1
      ipa: laʊ̯p
      band: 3
      interests: [Garten, Natur]
      example: Das Laub raschelt unter den Füßen.
      drawing: fallen-leaf
      alternatives: [Blätter, Herbstlaub]
      lookalikes: [Herbst]
      close: [Kastanie, Pilz]
    - word: Blüte
      article: die
      split: Blü-te
      stress: 1
      ipa: ˈblyːtə
      band: 3
      interests: [Garten, Natur]
      example: Die Biene fliegt von Blüte zu Blüte.
      drawing: cherry-blossom
      alternatives: [Kirschblüte, Blume]
      lookalikes: [Pflanze]
      close: [Blatt, Kastanie]
    - word: Ast
      article: der
      split: Ast
      stress: 1
      ipa: ast
      band: 3
      interests: [Garten, Natur]
      example: Der Sturm hat einen dicken Ast abgebrochen.
      alternatives: [Äste, Zweig]
      visible: [Blatt, Laub, Holz]
      lookalikes: [Pflanze, Wald]
      close: [Eichel, Tannenzapfen]
    - word: Wurzel
      article: die
      split: Wur-zel
      stress: 1
      ipa: ˈvʊʁtsl̩
      band: 3
      interests: [Garten, Natur]
      example: Unkraut zieht man mit der Wurzel heraus.
      close: [Ast, Blatt]
    - word: Baumstumpf
      article: der
      split: Baum-stumpf
      stress: 1
      ipa: ˈbaʊ̯mˌʃtʊmpf
      band: 1
      interests: [Natur, Garten]
      example: Wir rasten auf einem Baumstumpf.
      boss: treestump
      alternatives: [Stumpf, Stubben]
      visible: [Holz, Wurzel]
      lookalikes: [Baum]
      close: [Tannenzapfen, Felsen]
  Funde im Wald:
    - word: Pilz
      article: der
      split: Pilz
      stress: 1
      ipa: pɪlts
      band: 3
      interests: [Natur, Kochen]
      example: Kann man diesen Pilz essen?
      drawing: brown-mushroom
      alternatives: [Steinpilz, Champignon]
      close: [Kastanie, Blume]
    - word: Fliegenpilz
      article: der
      split: Flie-gen-pilz
      stress: 1
      ipa: ˈfliːɡn̩ˌpɪlts
      band: 1
      interests: [Natur]
      example: Der Fliegenpilz ist schön, aber giftig.
      drawing: mushroom
      alternatives: [Pilz]
      broader: [Pilz]
      close: [Kastanie, Kleeblatt]
    - word: Kastanie
      article: die
      split: Kas-ta-nie
      stress: 2
      ipa: kasˈtaːni̯ə
      band: 2
      interests: [Natur, Garten]
      example: In meiner Manteltasche steckt eine Kastanie.
      drawing: chestnut
      alternatives: [Marone, Esskastanie]
      close: [Eichel, Tannenzapfen, Pilz]
      lookalikes: [Baum]
    - word: Eichel
      article: die
      split: Ei-chel
      stress: 1
      ipa: ˈaɪ̯çl̩
      band: 1
      interests: [Natur]
      example: Aus einer Eichel wird ein mächtiger Baum.
      boss: acorn
      close: [Tannenzapfen, Kastanie]
    - word: Tannenzapfen
      article: die
      plural: true
      split: Tan-nen-zap-fen
      stress: 1
      ipa: ˈtanənˌtsapfn̩
      band: 1
      interests: [Natur, Feste]
      example: Für den Adventskranz sammeln wir Tannenzapfen.
      alternatives: [Zapfen, Kiefernzapfen]
      lookalikes: [Tanne]
      close: [Eichel, Kastanie]
