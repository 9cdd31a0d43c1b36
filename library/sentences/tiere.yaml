groups:
  Haustiere und Zoo:
    - family: katze-tisch
      text: Die Katze steht auf dem Tisch.
      level: 4
      band: 5
      interests: [Tiere, Haushalt]
      scene: table 50 62 90; cat 50 24 44
      needs: [Tisch, Katze]
      shows: [Tisch, Katze]
    - family: katze-tisch
      text: Die Katze steht unter dem Tisch.
      level: 4
      band: 5
      interests: [Tiere, Haushalt]
      scene: table 50 62 90; cat 50 76 44
      needs: [Tisch, Katze]
      shows: [Tisch, Katze]
    - family: katze-tisch
      text: Der Hund ist auf den Tisch geklettert.
      level: 4
      band: 5
      interests: [Tiere, Haushalt]
      scene: table 50 62 90; dog 50 24 44
      needs: [Tisch, Hund]
      shows: [Tisch, Hund]
    - family: katze-tisch
      text: Der Hund wartet unter dem Tisch.
      level: 4
      band: 5
      interests: [Tiere, Haushalt]
      scene: table 50 62 90; dog 50 76 44
      needs: [Tisch, Hund]
      shows: [Tisch, Hund]
    - family: hund-katze-folgen
      text: Die Katze wird vom Hund verfolgt.
      level: 5
      band: 4
      interests: [Tiere]
      scene: cat 25 54 46; poodle 74 52 50
      needs: [Katze, Hund]
      shows: [Katze, Pudel, Hund]
    - family: hund-katze-folgen
      text: Der Hund wird von der Katze verfolgt.
      level: 5
      band: 4
      interests: [Tiere]
      scene: poodle 25 52 50; cat 75 54 46
      needs: [Hund, Katze]
      shows: [Pudel, Hund, Katze]
    - family: hund-katze-folgen
      text: Hund und Katze stehen einander gegenüber.
      level: 5
      band: 4
      interests: [Tiere]
      scene: poodle 25 52 50 flip; cat 75 54 46
      needs: [Hund, Katze]
      shows: [Pudel, Hund, Katze]
    - family: tier-traum
      text: Der Hund träumt von einem Knochen.
      level: 4
      band: 3
      interests: [Tiere]
      scene: dog 23 76 54; thought-balloon 71 27 64; bone 72 23 30
      needs: [Hund, Knochen]
      shows: [Hund, Knochen]
    - family: tier-traum
      text: Die Katze träumt von einem Fisch.
      level: 4
      band: 3
      interests: [Tiere]
      scene: cat 23 76 54; thought-balloon 71 27 64; fish 72 23 32
      needs: [Katze, Fisch]
      shows: [Katze, Fisch]
    - family: tier-traum
      text: Der Hund denkt an die Katze.
      level: 4
      band: 3
      interests: [Tiere]
      scene: dog 23 76 54; thought-balloon 71 27 64; cat 72 23 32
      needs: [Hund, Katze]
      shows: [Hund, Katze]
    - family: tier-traum
      text: Die Katze denkt an den Hund.
      level: 4
      band: 3
      interests: [Tiere]
      scene: cat 23 76 54; thought-balloon 71 27 64; dog 72 23 32
      needs: [Katze, Hund]
      shows: [Katze, Hund]
    - family: elefant-traegt
      text: Der Affe wird vom Elefanten getragen.
      level: 5
      band: 3
      interests: [Tiere, Reisen]
      scene: elephant 50 64 72; monkey 62 25 38
      needs: [Elefant, Affe]
      shows: [Elefant, Affe]
    - family: elefant-traegt
      text: Dem Elefanten läuft ein Affe hinterher.
      level: 5
      band: 3
      interests: [Tiere, Reisen]
      scene: elephant 34 52 68; monkey 83 68 34
      needs: [Elefant, Affe]
      shows: [Elefant, Affe]
    - family: elefant-traegt
      text: Auf dem Rücken des Elefanten sitzt ein Papagei.
      level: 5
      band: 3
      interests: [Tiere, Reisen]
      scene: elephant 50 64 72; parrot 62 25 38
      needs: [Elefant, Papagei]
      shows: [Elefant, Papagei, Vogel]
    - text: Die Maus hat den Käse entdeckt.
      level: 4
      band: 4
      interests: [Tiere]
      scene: cheese-wedge 26 56 46; mouse 74 54 48
      needs: [Käse, Maus]
      shows: [Käse, Maus]
    - text: Zwei Katzen haben das Sofa erobert.
      level: 4
      band: 4
      interests: [Tiere]
      scene: couch-and-lamp 50 46 100; cat 28 54 36 flip; black-cat 62 54 36
      needs: [Sofa, Katze]
      shows: [Sofa, Katze, Lampe, Stehlampe]
    - text: Der Hase sitzt vor einer Möhre.
      level: 4
      band: 4
      interests: [Tiere]
      scene: carrot 22 66 40; rabbit 68 52 60
      needs: [Möhren, Hase]
      shows: [Möhren, Hase]
    - text: Die Katze, die aus dem Korb schaut, ist schwarz.
      level: 5
      band: 4
      interests: [Tiere]
      scene: black-cat 54 38 62; basket 50 66 68
      needs: [Katze, Korb]
      shows: [Katze, Korb]
