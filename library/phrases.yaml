groups:
  Essen und Trinken:
    - text: Ich habe Durst.
      situation: Sie möchten etwas trinken.
      band: 5
      scene: man-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; cup-with-straw 72 23 34
      shows: [Mann, Becher, Getränk]
      lookalikes: ['Ein Glas Milch, bitte.', Das schmeckt gut., 'Einen Kaffee, bitte.', Ich nehme einen Tee., 'Ein Bier, bitte.', Mir ist heiß., Das Baby hat Hunger., Zum Wohl!]
      alternatives: [Ich bin durstig.]
    - text: Ich habe Hunger.
      situation: Ihr Magen knurrt.
      band: 5
      interests: [Kochen]
      scene: woman-medium-skin-tone 23 76 54; thought-balloon 71 27 64; fork-and-knife-with-plate 72 23 36
      shows: [Frau, Teller, Messer, Gabel, Besteck]
      lookalikes: [Guten Appetit!, 'Noch etwas Brot, bitte.', 'Das Salz, bitte.', Das schmeckt gut., 'Vorsicht, heiß!', Das Essen ist fertig., 'Ein Stück Torte, bitte.', Ich möchte ein Eis., 'Ein Kilo Äpfel, bitte.', 'Zwei Brezeln, bitte.', Das Baby hat Hunger., Die Tomaten sind reif., Die Katze will Futter.]
      alternatives: [Ich bin hungrig.]
    - text: Guten Appetit!
      situation: Alle sitzen am Tisch, das Essen beginnt.
      band: 5
      interests: [Kochen, Familie]
      drawing: spaghetti
      shows: [Spaghetti, Teller, Gabel]
      lookalikes: ['Noch etwas Brot, bitte.', 'Das Salz, bitte.', Das schmeckt gut., 'Vorsicht, heiß!', Das Essen ist fertig., 'Ein Stück Torte, bitte.', Ich möchte ein Eis., 'Ein Kilo Äpfel, bitte.', 'Zwei Brezeln, bitte.', Das Baby hat Hunger., Die Tomaten sind reif., Die Katze will Futter.]
    - text: Ein Glas Milch, bitte.
      situation: Man fragt, was Sie zum Frühstück trinken.
      band: 4
      drawing: glass-of-milk
      shows: [Milch, Glas]
      lookalikes: [Das Baby hat Hunger., Zum Wohl!]
    - text: Noch etwas Brot, bitte.
      situation: Sie möchten eine zweite Scheibe.
      band: 4
      interests: [Kochen]
      drawing: bread
      shows: [Brot]
      lookalikes: [Das schmeckt gut., 'Vorsicht, heiß!', Das Essen ist fertig., Das Baby hat Hunger.]
    - text: Das Salz, bitte.
      situation: Die Suppe schmeckt fade.
      band: 4
      interests: [Kochen]
      drawing: salt
      shows: [Salzstreuer, Salz]
      lookalikes: [Das schmeckt gut., 'Vorsicht, heiß!', Das Essen ist fertig., Das Baby hat Hunger.]
    - text: Das schmeckt gut.
      situation: Sie loben das Essen.
      band: 5
      interests: [Kochen]
      scene: pot-of-food 36 56 66; thumbs-up-medium-light-skin-tone 80 40 38
      shows: [Suppe, Daumen, Hand, Topf]
      lookalikes: ['Vorsicht, heiß!', Das Essen ist fertig., 'Ein Stück Torte, bitte.', Ich möchte ein Eis., 'Ein Kilo Äpfel, bitte.', 'Zwei Brezeln, bitte.', Das Baby hat Hunger., Zum Wohl!, Die Tomaten sind reif., Die Katze will Futter.]
      alternatives: [Das ist lecker.]
    - text: Ich bin satt.
      situation: Man bietet Ihnen noch eine Portion an.
      band: 5
      interests: [Kochen]
      scene: fork-and-knife-with-plate 36 60 68; raised-hand-medium-skin-tone 80 32 40
      shows: [Teller, Hand, Messer, Gabel, Besteck]
      vague: true
    - text: Vorsicht, heiß!
      situation: Der Topf kommt gerade vom Herd.
      band: 4
      interests: [Kochen]
      scene: fire 50 76 44; pot-of-food 50 40 66
      shows: [Feuer, Suppe, Topf]
      lookalikes: [Das Essen ist fertig., 'Einen Kaffee, bitte.', Ich nehme einen Tee., 'Ein Stück Torte, bitte.', Ich möchte ein Eis., Mir ist heiß., Guten Morgen!, 'Ein Kilo Äpfel, bitte.', 'Zwei Brezeln, bitte.', Das Baby hat Hunger., Die Tomaten sind reif., Die Katze will Futter., Der Hahn kräht., Die Sonne scheint., Wir gehen an den Strand.]
      alternatives: ['Achtung, heiß!']
    - text: Das Essen ist fertig.
      situation: Sie rufen alle an den Tisch.
      band: 5
      interests: [Kochen, Familie]
      scene: man-cook-medium-skin-tone 34 38 66; shallow-pan-of-food 74 74 48
      shows: [Koch, Mann, Pfanne, Kochlöffel]
      lookalikes: ['Ein Stück Torte, bitte.', Ich möchte ein Eis., 'Ein Kilo Äpfel, bitte.', 'Zwei Brezeln, bitte.', Das Baby hat Hunger., Die Tomaten sind reif., Die Katze will Futter.]
  Im Café:
    - text: Einen Kaffee, bitte.
      situation: Die Bedienung fragt nach Ihrem Wunsch.
      band: 5
      drawing: hot-beverage
      shows: [Kaffee, Tasse]
      lookalikes: [Ich nehme einen Tee., Mir ist heiß., Das Baby hat Hunger., Zum Wohl!]
    - text: Ich nehme einen Tee.
      situation: Sie bestellen etwas Warmes aus der Kanne.
      band: 4
      scene: teapot 36 44 66; teacup-without-handle 78 72 38
      shows: [Teekanne, Tee]
      lookalikes: [Mir ist heiß., Das Baby hat Hunger., Zum Wohl!]
    - text: Ein Stück Torte, bitte.
      situation: Sie wählen an der Kuchentheke.
      band: 4
      interests: [Kochen, Feste]
      drawing: shortcake
      shows: [Kuchen, Torte, Erdbeere]
      lookalikes: [Das Baby hat Hunger., Alles Gute zum Geburtstag!]
      alternatives: ['Ein Stück Kuchen, bitte.']
    - text: Ein Bier, bitte.
      situation: Sie bestellen im Biergarten.
      band: 4
      interests: [Feste]
      drawing: beer-mug
      shows: [Bier, Bierkrug, Glas]
      lookalikes: [Das Baby hat Hunger., Frohes neues Jahr!, Zum Wohl!]
    - text: Ich möchte ein Eis.
      situation: Es ist warm, und Sie stehen vor der Eisdiele.
      band: 4
      drawing: soft-ice-cream
      shows: [Eis]
      lookalikes: [Das Baby hat Hunger.]
    - text: Zahlen, bitte!
      situation: Sie möchten das Lokal verlassen.
      band: 5
      interests: [Einkaufen]
      scene: receipt 32 46 64; euro-banknote 72 68 50
      shows: [Kassenbon, Geldschein, Geld]
      lookalikes: ['Was kostet das?', 'Mit Karte, bitte.']
      alternatives: ['Die Rechnung, bitte.']
    - text: Ist hier noch frei?
      situation: Sie suchen einen Sitzplatz.
      band: 4
      interests: [Reisen]
      scene: chair 38 52 84; red-question-mark 86 24 38
      shows: [Stuhl]
      lookalikes: [Ich brauche meinen Rollstuhl.]
    - text: Stimmt so.
      situation: Sie geben Trinkgeld.
      band: 3
      scene: palm-up-hand-medium-light-skin-tone 50 62 86; coin 60 50 28
      shows: [Hand, Münze, Geld]
      vague: true
  Was ich brauche:
    - text: Ich muss zur Toilette.
      situation: Es ist dringend, und Sie brauchen Begleitung.
      band: 5
      drawing: toilet
      shows: [Toilette]
      alternatives: [Ich muss aufs Klo.]
    - text: Ich bin müde.
      situation: Sie möchten sich hinlegen.
      band: 5
      interests: [Gesundheit]
      scene: person-in-bed-medium-light-skin-tone 50 54 90; zzz 40 26 34
      shows: [Bett]
      lookalikes: [Gute Nacht!]
    - text: Mir ist kalt.
      situation: Sie frieren.
      band: 5
      scene: woman-frowning-light-skin-tone 38 58 72; snowflake 80 22 36
      shows: [Frau, Schneeflocke]
      lookalikes: [Ich habe Kopfschmerzen., Ich habe Fieber., Mir ist schwindlig., Ich brauche meine Tabletten., Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, 'Wo ist mein Mantel?', Ich bin traurig., Ich bin wütend., Es schneit., Ich stricke einen Schal.]
      alternatives: [Ich friere.]
    - text: Mir ist heiß.
      situation: Sie schwitzen.
      band: 4
      scene: man-frowning-medium-light-skin-tone 38 60 72; sun 80 20 38; sweat-droplets 80 58 26
      shows: [Mann, Sonne, Tropfen]
      lookalikes: [Ich habe Kopfschmerzen., Ich habe Fieber., Mir ist schwindlig., Ich brauche meine Tabletten., Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, Guten Morgen!, Ich bin traurig., Ich bin wütend., Der Hahn kräht., Die Sonne scheint., Wir gehen an den Strand.]
      alternatives: [Mir ist warm.]
    - text: Wo ist meine Brille?
      situation: Sie können die Schrift nicht erkennen.
      band: 5
      scene: glasses 42 62 78; red-question-mark 86 24 38
      shows: [Brille]
    - text: Ich möchte duschen.
      situation: Sie wollen sich frisch machen.
      band: 4
      interests: [Haushalt]
      drawing: shower
      shows: [Dusche]
      lookalikes: [Ich möchte Zähne putzen., Ich möchte mich rasieren.]
    - text: Bitte das Fenster öffnen.
      situation: Die Luft im Zimmer ist stickig.
      band: 4
      interests: [Haushalt]
      drawing: window
      shows: [Fenster]
      alternatives: [Bitte das Fenster aufmachen.]
    - text: Licht an, bitte.
      situation: Im Zimmer ist es zu dunkel.
      band: 4
      interests: [Haushalt]
      drawing: light-bulb
      shows: [Glühbirne]
      alternatives: [Bitte das Licht anmachen.]
    - text: Tür zu, bitte.
      situation: Es zieht vom Flur herein.
      band: 4
      interests: [Haushalt]
      drawing: door
      shows: [Tür]
      lookalikes: [Ich möchte nach Hause., 'Wo ist mein Schlüssel?', Der Hund muss raus.]
      alternatives: [Bitte die Tür schließen.]
    - text: Ich möchte nach Hause.
      situation: Der Besuch wird Ihnen zu lang.
      band: 5
      interests: [Familie]
      scene: house 30 46 58; man-walking-medium-skin-tone 78 56 72
      shows: [Haus, gehen, Mann, Dach, Tür, Fenster]
      lookalikes: [Ich gehe einkaufen., Ich gehe zur Arbeit., 'Wo ist mein Schlüssel?', Der Hund muss raus., 'Gehen wir spazieren?']
      alternatives: [Ich will nach Hause.]
    - text: Ich brauche meinen Rollstuhl.
      situation: Der Weg ist zu Fuß zu weit.
      band: 3
      interests: [Gesundheit]
      drawing: manual-wheelchair
      shows: [Rollstuhl]
    - text: Ich möchte mir die Zähne putzen.
      key: Ich möchte Zähne putzen.
      situation: Sie machen sich im Bad für die Nacht fertig.
      band: 4
      interests: [Gesundheit]
      scene: toothbrush 42 50 80; tooth 78 26 36
      shows: [Zahnbürste, Zahn]
      lookalikes: [Ich möchte mich rasieren., Mein Zahn tut weh., Ich muss zum Arzt.]
      alternatives: [Ich möchte Zähne putzen.]
    - text: Ich möchte mich rasieren.
      situation: Ihr Bart kratzt.
      band: 3
      drawing: razor
      shows: [Rasierer]
    - text: Hilfe!
      situation: Sie sind gestürzt und rufen laut.
      band: 5
      interests: [Gesundheit]
      scene: woman-frowning-medium-light-skin-tone 34 62 70; sos-button 78 26 42
      shows: [Frau]
      vague: true
    - text: Bitte helfen Sie mir.
      situation: Sie schaffen etwas nicht allein.
      band: 5
      scene: rightwards-hand-light-skin-tone 28 54 52; leftwards-hand-medium-dark-skin-tone 72 46 52
      shows: [Hand]
      vague: true
  Gesundheit und Schmerzen:
    - text: Ich habe Kopfschmerzen.
      situation: Hinter Ihrer Stirn pocht es.
      band: 5
      interests: [Gesundheit]
      scene: man-frowning-medium-light-skin-tone 46 56 84; collision 66 22 34
      shows: [Mann]
      lookalikes: [Ich habe Fieber., Mir ist schwindlig., Ich brauche meine Tabletten., Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, Ich bin traurig., Ich bin wütend.]
      alternatives: [Ich habe Kopfweh., Mein Kopf tut weh.]
    - text: Mein Zahn tut weh.
      situation: Beim Kauen sticht es.
      band: 4
      interests: [Gesundheit]
      scene: tooth 46 54 80; collision 72 26 38
      shows: [Zahn]
      lookalikes: [Ich brauche meine Tabletten., Ich muss zum Arzt., Ich brauche ein Pflaster.]
      alternatives: [Ich habe Zahnschmerzen.]
    - text: Mein Knie tut weh.
      situation: Jede Treppenstufe fällt Ihnen schwer.
      band: 4
      interests: [Gesundheit]
      scene: leg-medium-skin-tone 52 52 88; collision 30 26 34
      shows: [Bein, Knie, Fuß]
      lookalikes: [Mein Fuß tut weh., Ich brauche meine Tabletten., Ich muss zum Arzt., Ich brauche ein Pflaster., Die Schuhe drücken.]
      alternatives: [Mein Bein tut weh.]
    - text: Mein Arm tut weh.
      situation: Sie können die Tasche nicht heben.
      band: 4
      interests: [Gesundheit]
      scene: flexed-biceps-light-skin-tone 50 50 88; collision 30 76 34
      shows: [Arm]
      lookalikes: [Ich brauche meine Tabletten., Ich muss zum Arzt., Ich brauche ein Pflaster.]
    - text: Mein Fuß tut weh.
      situation: Sie können kaum auftreten.
      band: 4
      interests: [Gesundheit]
      scene: foot-medium-dark-skin-tone 50 50 88; collision 62 64 34
      shows: [Fuß]
      lookalikes: [Ich brauche meine Tabletten., Ich muss zum Arzt., Ich brauche ein Pflaster., Die Schuhe drücken.]
    - text: Ich habe Fieber.
      situation: Ihre Stirn ist heiß.
      band: 4
      interests: [Gesundheit]
      scene: woman-frowning-medium-skin-tone 36 56 70; thermometer 80 48 56
      shows: [Frau, Thermometer]
      lookalikes: [Mir ist schwindlig., Ich brauche meine Tabletten., Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, Ich bin traurig., Ich bin wütend.]
    - text: Mir ist schwindlig.
      situation: Beim Aufstehen dreht sich alles.
      band: 4
      interests: [Gesundheit]
      scene: man-frowning-light-skin-tone 50 62 72; dizzy 50 22 44
      shows: [Mann]
      lookalikes: [Ich brauche meine Tabletten., Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, Ich bin traurig., Ich bin wütend.]
      alternatives: [Mir ist schwindelig.]
    - text: Ich brauche meine Tabletten.
      situation: Es ist Zeit für Ihre Medizin.
      band: 5
      interests: [Gesundheit]
      scene: pill 28 50 48; pill 72 50 48
      shows: [Tablette]
      lookalikes: [Ich muss zum Arzt., Rufen Sie einen Krankenwagen!, Ich brauche ein Pflaster., Ich möchte einen Termin., Ich bin traurig., Ich bin wütend.]
    - text: Ich muss zum Arzt.
      situation: Sie haben einen Termin in der Praxis.
      band: 5
      interests: [Gesundheit]
      drawing: man-health-worker-medium-skin-tone
      shows: [Arzt, Mann]
      lookalikes: [Rufen Sie einen Krankenwagen!, Ich brauche ein Pflaster., Ich möchte einen Termin., Ich bin traurig., Ich bin wütend.]
    - text: Rufen Sie einen Krankenwagen!
      situation: Es ist ein Notfall.
      band: 4
      interests: [Gesundheit]
      drawing: ambulance
      shows: [Krankenwagen, Auto]
      lookalikes: [Ich möchte einen Termin., Ich bin traurig., Ich bin wütend.]
    - text: Ich brauche ein Pflaster.
      situation: Sie haben sich geschnitten.
      band: 3
      interests: [Gesundheit]
      drawing: adhesive-bandage
      shows: [Pflaster]
    - text: Wo ist mein Hörgerät?
      situation: Sie verstehen die anderen schlecht.
      band: 3
      interests: [Gesundheit]
      scene: ear-with-hearing-aid-light-skin-tone 40 54 80; red-question-mark 86 24 38
      shows: [Hörgerät, Ohr]
    - text: Mir geht es besser.
      situation: Jemand fragt, wie Sie sich heute fühlen.
      band: 5
      interests: [Gesundheit]
      scene: old-woman-medium-light-skin-tone 36 48 66; thumbs-up-medium-light-skin-tone 80 66 38
      shows: [Oma, Daumen, Hand, Frau]
      vague: true
    - text: Gute Besserung!
      situation: Sie besuchen einen kranken Freund.
      band: 4
      interests: [Gesundheit]
      scene: person-in-bed-medium-skin-tone 46 58 84; bouquet 74 28 46
      shows: [Bett, Blumenstrauß, Blume, Tulpe]
      vague: true
  Grüßen und danken:
    - text: Hallo!
      situation: Sie treffen eine Bekannte.
      band: 5
      drawing: woman-raising-hand-medium-skin-tone
      shows: [Frau]
      vague: true
    - text: Guten Morgen!
      situation: Sie kommen zum Frühstück.
      band: 5
      scene: sunrise-over-mountains 50 42 80; alarm-clock 76 76 44
      shows: [Sonnenaufgang, Sonne, Berg, Wecker]
      lookalikes: ['Wie spät ist es?', Der Hahn kräht., Die Sonne scheint., Wir gehen an den Strand.]
    - text: Guten Tag!
      situation: Sie begrüßen jemanden mit Handschlag.
      band: 5
      interests: [Beruf]
      drawing: handshake-medium-light-skin-tone
      shows: [begrüßen, Hand]
      vague: true
    - text: Gute Nacht!
      situation: Sie gehen schlafen.
      band: 5
      interests: [Familie]
      scene: bed 50 54 88; crescent-moon 66 26 42
      shows: [Bett, Mond, Kissen]
      alternatives: [Schlaf gut!]
    - text: Tschüss!
      situation: Sie verabschieden sich von einem Freund.
      band: 5
      drawing: waving-hand-medium-light-skin-tone
      shows: [winken, Hand]
      vague: true
      alternatives: [Tschüs!]
    - text: Auf Wiedersehen!
      situation: Sie verlassen die Praxis.
      band: 5
      scene: door 30 50 80; waving-hand-medium-dark-skin-tone 76 46 46
      shows: [Tür, winken, Hand]
      vague: true
    - text: Vielen Dank!
      situation: Jemand hat Ihnen geholfen.
      band: 5
      drawing: bouquet
      shows: [Blumenstrauß, Blume, Tulpe]
      vague: true
      alternatives: [Danke!, Danke schön!]
    - text: Wie geht es dir?
      situation: Sie fragen eine Freundin nach ihrem Befinden.
      band: 5
      interests: [Familie]
      scene: woman-light-skin-tone 24 64 46; woman-medium-dark-skin-tone 76 64 46; red-question-mark 50 22 36
      shows: [Frau]
      vague: true
      alternatives: ['Wie geht''s?']
    - text: Ja, gern.
      situation: Sie nehmen ein Angebot an.
      band: 5
      drawing: thumbs-up-medium-skin-tone
      shows: [Daumen, Hand]
      vague: true
      alternatives: ['Ja, gerne.', 'Ja, bitte.']
    - text: Nein, danke.
      situation: Sie lehnen höflich ab.
      band: 5
      drawing: woman-gesturing-no-medium-light-skin-tone
      shows: [Frau]
      vague: true
    - text: Entschuldigung!
      situation: Sie haben jemanden angestoßen.
      band: 5
      drawing: man-bowing-medium-light-skin-tone
      shows: [Mann]
      vague: true
      alternatives: [Verzeihung!]
  Zeit zum Sprechen:
    - text: Einen Moment, bitte.
      situation: Sie suchen noch nach einem Wort.
      band: 5
      scene: index-pointing-up-medium-light-skin-tone 34 52 70; hourglass-not-done 76 52 48
      shows: [Finger, Hand, Sanduhr]
      vague: true
      alternatives: ['Moment, bitte.']
    - text: Bitte langsam sprechen.
      situation: Ihr Gegenüber redet zu schnell.
      band: 5
      scene: speech-balloon 36 32 60; snail 68 70 54
      shows: [Schnecke]
      vague: true
      alternatives: ['Langsam, bitte.']
    - text: Noch einmal, bitte.
      situation: Sie möchten den Satz wieder hören.
      band: 5
      scene: ear-medium-light-skin-tone 34 52 66; counterclockwise-arrows-button 78 50 38
      shows: [Ohr]
      vague: true
      alternatives: ['Noch mal, bitte.']
    - text: Ich verstehe das nicht.
      situation: Eine Erklärung war zu kompliziert.
      band: 5
      scene: man-shrugging-medium-skin-tone 44 58 80; red-question-mark 86 24 38
      shows: [Mann]
      vague: true
    - text: Bitte schreiben Sie es auf.
      situation: Lesen fällt Ihnen leichter als Zuhören.
      band: 4
      scene: spiral-notepad 40 54 74; writing-hand-medium-light-skin-tone 68 50 56
      shows: [Notizblock, schreiben, Hand, Stift]
      lookalikes: ['Ist Post da?', Ich lese gern.]
    - text: Ich habe eine Aphasie.
      situation: Sie erklären, warum Ihnen das Sprechen schwerfällt.
      band: 4
      interests: [Gesundheit]
      scene: woman-medium-light-skin-tone 30 70 56; speech-balloon 68 30 56
      shows: [Frau]
      vague: true
      alternatives: [Ich habe Aphasie.]
    - text: Ich hatte einen Schlaganfall.
      situation: Eine neue Ärztin fragt nach Ihrer Vorgeschichte.
      band: 4
      interests: [Gesundheit]
      drawing: brain
      shows: [Gehirn]
      vague: true
    - text: Lassen Sie mir Zeit.
      situation: Jemand beendet ständig Ihre Sätze.
      band: 4
      drawing: hourglass-not-done
      shows: [Sanduhr]
      vague: true
    - text: Mir fehlt das Wort.
      situation: Sie wissen genau, was Sie meinen, können es aber nicht sagen.
      band: 4
      scene: old-man-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; red-question-mark 72 23 32
      shows: [Opa, Mann]
      vague: true
    - text: Das meine ich nicht.
      situation: Man hat Sie falsch verstanden.
      band: 4
      drawing: man-gesturing-no-medium-dark-skin-tone
      shows: [Mann]
      vague: true
    - text: Ja, genau!
      situation: Ihr Gegenüber hat richtig geraten.
      band: 5
      scene: man-medium-light-skin-tone 32 58 62; check-mark-button 80 34 38
      shows: [Mann]
      vague: true
    - text: Ich brauche eine Pause.
      situation: Das Gespräch strengt Sie an.
      band: 5
      drawing: couch-and-lamp
      shows: [Sofa, Lampe, Stehlampe]
      vague: true
  Am Telefon:
    - text: Das Telefon klingelt.
      situation: Sie hören einen Anruf und sagen Bescheid.
      band: 4
      interests: [Technik]
      scene: telephone 44 60 76; bell 80 20 32 turn=20
      shows: [Telefon, Glocke]
      lookalikes: [Ich möchte einen Termin., 'Wo ist mein Handy?', Der Akku ist leer.]
    - text: Wer ist da?
      situation: Sie erkennen die Stimme am Hörer nicht.
      band: 4
      scene: telephone-receiver 40 56 72; red-question-mark 86 24 38
      shows: [Hörer, Telefon]
      vague: true
    - text: Ich rufe zurück.
      situation: Der Anruf kommt ungelegen.
      band: 4
      interests: [Beruf]
      scene: telephone-receiver 36 56 66; mantelpiece-clock 76 30 42
      shows: [Hörer, Telefon, Uhr]
      vague: true
    - text: Ich möchte einen Termin.
      situation: Sie rufen in der Praxis an.
      band: 4
      interests: [Gesundheit, Beruf]
      scene: spiral-calendar 60 44 70; telephone-receiver 24 72 44
      shows: [Kalender, Hörer, Telefon]
      lookalikes: ['Wo ist mein Handy?', Der Akku ist leer.]
    - text: Wo ist mein Handy?
      situation: Sie wollen unterwegs erreichbar sein.
      band: 5
      interests: [Technik]
      scene: mobile-phone 38 52 82; red-question-mark 86 24 38
      shows: [Handy]
      lookalikes: [Der Akku ist leer.]
    - text: Der Akku ist leer.
      situation: Ihr Gerät geht gleich aus.
      band: 4
      interests: [Technik]
      scene: low-battery 36 50 80; electric-plug 76 60 42
      shows: [Batterie, Stecker]
  Einkaufen:
    - text: Was kostet das?
      situation: An der Ware fehlt der Preis.
      band: 5
      interests: [Einkaufen]
      scene: label 38 58 68; red-question-mark 86 24 38; euro-banknote 74 80 38
      shows: [Preisschild, Geldschein, Geld]
      lookalikes: ['Mit Karte, bitte.']
      alternatives: ['Wie viel kostet das?']
    - text: Mit Karte, bitte.
      situation: Sie stehen an der Kasse und haben kein Bargeld.
      band: 4
      interests: [Einkaufen]
      drawing: credit-card
      shows: [Kreditkarte]
    - text: Ich gehe einkaufen.
      situation: Der Kühlschrank ist leer.
      band: 5
      interests: [Einkaufen, Haushalt]
      scene: shopping-cart 34 64 56; woman-walking-medium-skin-tone 66 50 84
      shows: [Einkaufswagen, gehen, Frau]
      lookalikes: ['Eine Tüte, bitte.', Ich gehe zur Arbeit., 'Gehen wir spazieren?', 'Zahlen, bitte!', 'Ein Kilo Äpfel, bitte.']
    - text: Ein Kilo Äpfel, bitte.
      situation: Sie sind am Obststand an der Reihe.
      band: 4
      interests: [Einkaufen, Kochen]
      scene: red-apple 50 32 44; red-apple 28 68 44; red-apple 72 68 44
      shows: [Apfel]
      lookalikes: [Das Baby hat Hunger.]
    - text: Zwei Brezeln, bitte.
      situation: Sie bestellen beim Bäcker.
      band: 3
      interests: [Einkaufen]
      scene: pretzel 30 34 54; pretzel 70 68 54
      shows: [Brezel]
      lookalikes: [Das Baby hat Hunger.]
    - text: Eine Tüte, bitte.
      situation: Sie können nicht alles in der Hand tragen.
      band: 4
      interests: [Einkaufen]
      drawing: shopping-bags
      shows: [Tüte]
    - text: Ich schaue nur.
      situation: Eine Verkäuferin bietet Ihnen Hilfe an.
      band: 4
      interests: [Einkaufen, Mode]
      scene: eyes 30 30 48; dress 68 60 68
      shows: [Auge, Kleid]
      vague: true
    - text: Die Schuhe drücken.
      situation: Bei der Anprobe ist es an den Zehen zu eng.
      band: 3
      interests: [Mode, Einkaufen]
      scene: mans-shoe 52 50 86; collision 20 62 30
      shows: [Schuh]
    - text: Das Kleid gefällt mir.
      situation: Sie sehen im Schaufenster etwas Schönes.
      band: 3
      interests: [Mode, Einkaufen]
      scene: dress 40 52 84; red-heart 82 24 30
      shows: [Kleid, Herz]
      lookalikes: [Ich liebe dich., Die Rosen blühen., 'Wollen wir tanzen?']
    - text: Wo ist mein Mantel?
      situation: Sie möchten sich zum Ausgehen anziehen.
      band: 4
      interests: [Mode]
      scene: coat 40 54 82; red-question-mark 86 24 38
      shows: [Mantel]
      lookalikes: [Es schneit., Ich stricke einen Schal.]
      alternatives: ['Wo ist meine Jacke?']
  Familie und Gefühle:
    - text: Ich liebe dich.
      situation: Sie sagen Ihrem Schatz, was Sie fühlen.
      band: 5
      interests: [Familie]
      scene: woman-and-man-holding-hands-medium-light-skin-tone 50 62 72; red-heart 50 15 28
      shows: [Paar, Mann, Frau, Herz]
      lookalikes: [Die Rosen blühen., 'Wollen wir tanzen?']
      alternatives: [Ich hab dich lieb.]
    - text: Du fehlst mir.
      situation: Ihr Mann ist seit Tagen verreist.
      band: 4
      interests: [Familie]
      scene: old-woman-light-skin-tone 23 76 54; thought-balloon 71 27 64; old-man-light-skin-tone 72 23 32
      shows: [Oma, Opa, Frau, Mann]
      vague: true
      alternatives: [Ich vermisse dich.]
    - text: Das ist meine Enkelin.
      situation: Sie stellen das Kind Ihrer Tochter vor.
      band: 4
      interests: [Familie]
      scene: old-man-medium-skin-tone 30 42 56; girl-medium-skin-tone 76 62 44
      shows: [Opa, Mädchen, Kind, Mann]
    - text: Das Baby hat Hunger.
      situation: Ihr Enkelkind weint und sucht die Flasche.
      band: 4
      interests: [Familie]
      scene: baby-medium-light-skin-tone 36 50 64; baby-bottle 78 62 44
      shows: [Baby, Flasche, Kind, Milch]
      lookalikes: [Zum Wohl!, Die Tomaten sind reif., Die Katze will Futter.]
    - text: Schön, dass du da bist.
      situation: Ihr Sohn kommt zu Besuch.
      band: 4
      interests: [Familie]
      scene: door 70 50 84; man-raising-hand-medium-light-skin-tone 34 66 60
      shows: [Tür, Mann]
      vague: true
    - text: Ich bin traurig.
      situation: Ihnen ist zum Weinen zumute.
      band: 4
      scene: woman-frowning-medium-light-skin-tone 50 52 90; droplet 36 62 14
      shows: [Frau, Tropfen]
      lookalikes: [Ich bin wütend.]
    - text: Ich bin wütend.
      situation: Etwas ärgert Sie sehr.
      band: 4
      scene: man-pouting-medium-skin-tone 44 56 84; anger-symbol 82 20 30
      shows: [Mann]
      alternatives: [Ich ärgere mich.]
    - text: Ich freue mich.
      situation: Sie bekommen eine gute Nachricht.
      band: 5
      drawing: raising-hands-medium-skin-tone
      shows: [Hand]
      vague: true
    - text: Ich habe Angst.
      situation: Vor der Untersuchung ist Ihnen mulmig.
      band: 4
      interests: [Gesundheit]
      scene: woman-frowning-medium-dark-skin-tone 38 58 72; syringe 80 30 38
      shows: [Frau, Spritze]
      vague: true
    - text: Das tut mir leid.
      situation: Eine Freundin erzählt von ihrem Kummer.
      band: 4
      drawing: wilted-flower
      shows: [Blume, Rose]
      vague: true
    - text: Lass mich bitte allein.
      situation: Sie brauchen Ruhe.
      band: 3
      scene: woman-pouting-light-skin-tone 34 58 66; raised-hand-light-skin-tone 80 48 38
      shows: [Frau, Hand]
      vague: true
  Feiern:
    - text: Alles Gute zum Geburtstag!
      situation: Ihre Schwester wird heute sechzig.
      band: 5
      interests: [Feste, Familie]
      drawing: birthday-cake
      shows: [Torte, Kerze]
      lookalikes: [Frohes neues Jahr!, Zum Wohl!, Das ist für dich., 'Wollen wir tanzen?']
      alternatives: [Herzlichen Glückwunsch!]
    - text: Frohe Weihnachten!
      situation: Es ist Heiligabend.
      band: 4
      interests: [Feste]
      drawing: christmas-tree
      shows: [Weihnachtsbaum, Tanne, Baum, Stern]
      lookalikes: [Das ist für dich.]
      alternatives: [Fröhliche Weihnachten!]
    - text: Frohe Ostern!
      situation: Die Kinder suchen Eier im Garten.
      band: 3
      interests: [Feste]
      scene: rabbit 74 40 54; egg 20 40 20; egg 36 40 20; basket 28 56 48; egg 46 84 24; egg 66 86 24 turn=20
      shows: [Hase, Ei, Korb]
    - text: Frohes neues Jahr!
      situation: Es ist Mitternacht an Silvester.
      band: 3
      interests: [Feste]
      scene: fireworks 42 42 78; bottle-with-popping-cork 76 70 54
      shows: [Feuerwerk, Sekt, Flasche]
      lookalikes: [Zum Wohl!, Das ist für dich., 'Wollen wir tanzen?']
      alternatives: [Prosit Neujahr!]
    - text: Zum Wohl!
      situation: Sie stoßen mit Ihren Gästen an.
      band: 4
      interests: [Feste]
      drawing: clinking-glasses
      shows: [anstoßen, Sekt, Glas]
      lookalikes: [Das ist für dich., 'Wollen wir tanzen?']
      alternatives: [Prost!]
    - text: Das ist für dich.
      situation: Sie überreichen ein Geschenk.
      band: 4
      interests: [Feste, Familie]
      scene: palm-up-hand-medium-light-skin-tone 48 72 84; wrapped-gift 58 42 52
      shows: [Hand, Geschenk]
      lookalikes: [Die Blumen brauchen Wasser., Die Rosen blühen., 'Wollen wir tanzen?', Du bist dran., 'Spielen wir Schach?']
  Unterwegs:
    - text: Wann kommt der Bus?
      situation: Sie warten an der Haltestelle.
      band: 4
      interests: [Reisen]
      scene: bus 42 58 76; red-question-mark 86 24 38
      shows: [Bus]
      lookalikes: ['Wo ist der Bahnhof?', Gute Reise!, Das Schiff legt ab.]
    - text: Ein Taxi, bitte.
      situation: Sie möchten gefahren werden.
      band: 4
      interests: [Reisen, Auto]
      drawing: taxi
      shows: [Taxi, Auto]
      lookalikes: [Ich muss tanken., Das Auto ist kaputt.]
    - text: Wo ist der Bahnhof?
      situation: Sie müssen in einer fremden Stadt zum Zug.
      band: 4
      interests: [Reisen]
      scene: station 40 58 72; red-question-mark 86 24 38
      shows: [Bahnhof, Zug]
      lookalikes: [Gute Reise!, Das Schiff legt ab.]
    - text: Gute Reise!
      situation: Ihre Nachbarn fliegen in den Urlaub.
      band: 4
      interests: [Reisen]
      scene: luggage 32 64 60; airplane 72 28 50
      shows: [Koffer, Flugzeug]
      lookalikes: [Das Schiff legt ab.]
      alternatives: [Guten Flug!]
    - text: Ich muss tanken.
      situation: Die Anzeige steht auf Reserve.
      band: 4
      interests: [Auto]
      scene: fuel-pump 22 48 48; automobile 66 52 64
      shows: [Tankstelle, Auto]
      lookalikes: [Das Auto ist kaputt.]
    - text: Das Auto ist kaputt.
      situation: Sie rufen in der Werkstatt an.
      band: 4
      interests: [Auto]
      scene: automobile 46 56 84; wrench 78 24 40
      shows: [Auto, Schraubenschlüssel]
      lookalikes: [Gib mir den Hammer., Die Säge ist stumpf.]
    - text: Ich gehe zur Arbeit.
      situation: Sie verlassen morgens das Haus.
      band: 4
      interests: [Beruf]
      scene: office-building 26 44 60; man-walking-light-skin-tone 72 52 84; briefcase 76 70 28
      shows: [Hochhaus, gehen, Mann, Aktentasche]
      lookalikes: ['Gehen wir spazieren?']
    - text: Endlich Feierabend!
      situation: Die Arbeit ist für heute getan.
      band: 4
      interests: [Beruf]
      scene: briefcase 32 66 54; sunset 70 34 54
      shows: [Aktentasche, Stadt, Sonne]
      vague: true
    - text: Wie spät ist es?
      situation: Sie möchten die Uhrzeit wissen.
      band: 5
      scene: watch 38 54 80; red-question-mark 86 24 38
      shows: [Armbanduhr]
      alternatives: ['Wie viel Uhr ist es?']
  Haus und Garten:
    - text: Wo ist mein Schlüssel?
      situation: Sie stehen vor der verschlossenen Wohnung.
      band: 5
      interests: [Haushalt]
      scene: key 40 58 68; red-question-mark 86 24 38
      shows: [Schlüssel]
      lookalikes: [Der Hund muss raus.]
    - text: Ist Post da?
      situation: Sie warten auf einen Brief.
      band: 4
      interests: [Haushalt]
      scene: envelope 42 62 72; red-question-mark 86 24 38
      shows: [Briefumschlag, Brief]
      lookalikes: [Ich lese gern.]
    - text: Der Müll muss raus.
      situation: Der Eimer ist voll.
      band: 4
      interests: [Haushalt]
      scene: rolled-up-newspaper 42 28 40; canned-food 64 30 26 turn=25; wastebasket 50 64 66
      shows: [Zeitung, Dose, Papierkorb, Korb, Mülleimer]
    - text: Die Wäsche ist fertig.
      situation: Die Maschine hat aufgehört zu schleudern.
      band: 4
      interests: [Haushalt]
      scene: t-shirt 38 36 44 turn=-20; jeans 64 34 44 turn=25; basket 50 64 74
      shows: [T-Shirt, Wäsche, Hose, Jeans, Korb]
    - text: Die Blumen brauchen Wasser.
      situation: Die Erde im Beet ist trocken.
      band: 4
      interests: [Garten]
      scene: wilted-flower 42 58 76; droplet 80 22 26; droplet 84 52 20
      shows: [Blume, Rose, Tropfen]
      lookalikes: [Die Rosen blühen., Es regnet.]
    - text: Die Tomaten sind reif.
      situation: Es ist Zeit für die Ernte.
      band: 3
      interests: [Garten, Kochen]
      scene: tomato 30 40 52; tomato 70 64 52
      shows: [Tomaten]
    - text: Die Rosen blühen.
      situation: Sie zeigen dem Besuch Ihr Beet.
      band: 3
      interests: [Garten]
      scene: rose 30 52 66; rose 70 52 66
      shows: [Rose, Blume]
      lookalikes: ['Wollen wir tanzen?']
    - text: Gib mir den Hammer.
      situation: Sie wollen einen Nagel einschlagen.
      band: 3
      interests: [Handwerk]
      drawing: hammer
      shows: [Hammer]
      lookalikes: [Die Säge ist stumpf.]
    - text: Die Säge ist stumpf.
      situation: Sie kommen kaum durch das Holz.
      band: 2
      interests: [Handwerk]
      scene: wood 42 62 66; carpentry-saw 58 42 72
      shows: [Holz, Säge, Baumstumpf]
    - text: Der Hund muss raus.
      situation: Ihr Vierbeiner wartet schon an der Tür.
      band: 4
      interests: [Tiere]
      scene: door 30 48 84; dog 70 68 54
      shows: [Tür, Hund]
    - text: Die Katze will Futter.
      situation: Es miaut vor dem leeren Napf.
      band: 4
      interests: [Tiere]
      scene: cat 23 76 54; thought-balloon 71 27 64; fish 72 23 32
      shows: [Katze, Fisch]
    - text: Die Kühe müssen in den Stall.
      situation: Auf dem Hof ist es Zeit zum Melken.
      band: 2
      interests: [Landleben, Tiere]
      scene: cow 34 32 60; cow 66 68 60
      shows: [Kuh]
    - text: Der Hahn kräht.
      situation: Auf dem Hof beginnt der Tag.
      band: 3
      interests: [Landleben, Tiere]
      scene: rooster 58 56 78; musical-notes 16 22 28
      shows: [Hahn, Vogel, Noten]
      lookalikes: [Die Sonne scheint., Wir gehen an den Strand., Mach das Radio an., Ich spiele Gitarre., 'Wollen wir tanzen?']
  Freizeit und Wetter:
    - text: Es regnet.
      situation: Sie schauen hinaus und holen den Schirm.
      band: 5
      interests: [Natur]
      scene: cloud-with-rain 50 26 52; umbrella 50 72 54
      shows: [Regen, regnen, Regenschirm, Wolke, Tropfen]
    - text: Die Sonne scheint.
      situation: Sie freuen sich über das Wetter.
      band: 5
      interests: [Natur, Garten]
      drawing: sun
      shows: [Sonne]
      lookalikes: [Wir gehen an den Strand.]
    - text: Es schneit.
      situation: Draußen wird alles weiß.
      band: 4
      interests: [Natur]
      scene: cloud-with-snow 50 30 60; snowman-without-snow 50 76 44
      shows: [Schnee, schneien, Schneemann, Wolke, Schneeflocke, Hut]
      lookalikes: [Ich stricke einen Schal.]
    - text: Gehen wir spazieren?
      situation: Sie möchten zu zweit an die frische Luft.
      band: 4
      interests: [Natur, Sport]
      scene: deciduous-tree 26 42 66; woman-walking-light-skin-tone 58 60 70; man-walking-light-skin-tone 82 60 70
      shows: [Baum, gehen, Frau, Mann]
    - text: Tor!
      situation: Ihre Mannschaft trifft.
      band: 4
      interests: [Fußball, Sport]
      scene: goal-net 50 50 94; soccer-ball 50 62 28
      shows: [Tor (Fußball), Fußball, Ball]
      lookalikes: [Wir haben gewonnen!]
    - text: Wir haben gewonnen!
      situation: Ihr Verein holt den Pokal.
      band: 4
      interests: [Fußball, Sport]
      scene: trophy 40 48 78; soccer-ball 80 76 32
      shows: [Pokal, Fußball, Ball]
    - text: Wie steht es?
      situation: Sie kommen mitten im Spiel dazu.
      band: 3
      interests: [Fußball]
      scene: soccer-ball 38 58 64; red-question-mark 86 24 38
      shows: [Fußball, Ball]
      vague: true
    - text: Ich gehe schwimmen.
      situation: Sie packen die Badesachen ein.
      band: 4
      interests: [Sport, Meer]
      drawing: man-swimming-medium-light-skin-tone
      shows: [schwimmen, Mann, Wasser]
      lookalikes: [Wir gehen an den Strand., Das Schiff legt ab.]
    - text: Ich fahre gern Rad.
      situation: Sie erzählen von Ihren Touren.
      band: 4
      interests: [Sport]
      drawing: woman-biking-medium-skin-tone
      shows: [radeln, Fahrrad, Frau, Rad, Fahrradhelm]
    - text: Wir gehen an den Strand.
      situation: Es ist der erste Urlaubstag an der See.
      band: 4
      interests: [Meer, Reisen]
      drawing: beach-with-umbrella
      shows: [Strand, Sonnenschirm, Sand, Meer]
      lookalikes: [Das Schiff legt ab.]
    - text: Das Schiff legt ab.
      situation: Sie stehen am Hafen und winken.
      band: 2
      interests: [Meer, Reisen]
      drawing: passenger-ship
      shows: [Schiff]
    - text: Ich möchte fernsehen.
      situation: Gleich beginnt Ihre Sendung.
      band: 5
      interests: [Technik]
      drawing: television
      shows: [Fernseher]
    - text: Mach das Radio an.
      situation: Sie möchten Musik hören.
      band: 4
      interests: [Musik, Technik]
      drawing: radio
      shows: [Radio]
      lookalikes: [Ich spiele Gitarre., 'Wollen wir tanzen?']
    - text: Ich spiele Gitarre.
      situation: Jemand fragt nach Ihrem Instrument.
      band: 3
      interests: [Musik]
      scene: man-standing-medium-skin-tone 44 50 96; guitar 52 52 54 turn=15
      shows: [Mann, Gitarre]
      lookalikes: ['Wollen wir tanzen?']
    - text: Wollen wir tanzen?
      situation: Die Kapelle spielt einen Walzer.
      band: 3
      interests: [Musik, Feste]
      scene: man-dancing-medium-light-skin-tone 28 54 72; woman-dancing-medium-light-skin-tone 70 54 72
      shows: [tanzen, Mann, Frau]
    - text: Du bist dran.
      situation: Sie reichen den Würfel weiter.
      band: 4
      interests: [Spiele]
      scene: palm-up-hand-medium-skin-tone 48 66 86; game-die 60 46 38
      shows: [Hand, Würfel]
      lookalikes: ['Spielen wir Schach?']
    - text: Spielen wir Schach?
      situation: Sie haben Lust auf eine Partie.
      band: 3
      interests: [Spiele]
      scene: chess-pawn 40 54 80; red-question-mark 86 24 38
      shows: [Schachfigur]
    - text: Ich lese gern.
      situation: Sie erzählen, womit Sie Ihre Abende verbringen.
      band: 4
      interests: [Kultur]
      scene: woman-medium-light-skin-tone 50 34 58; open-book 50 74 58
      shows: [Frau, Buch]
    - text: Gehen wir ins Theater?
      situation: Sie schlagen etwas für den Abend vor.
      band: 3
      interests: [Kultur]
      scene: performing-arts 44 42 76; admission-tickets 74 80 42
      shows: [Masken, Eintrittskarte]
    - text: Ich stricke einen Schal.
      situation: Jemand fragt, was aus der Wolle wird.
      band: 3
      interests: [Handarbeit]
      scene: scarf 62 48 72; yarn 24 72 42
      shows: [Schal, Wolle]
      lookalikes: [Ich brauche Nadel und Faden.]
    - text: Ich brauche Nadel und Faden.
      situation: Am Hemd fehlt ein Knopf.
      band: 3
      interests: [Handarbeit]
      scene: thread 30 54 56; sewing-needle 70 48 58
      shows: [Garn, Nadel]
