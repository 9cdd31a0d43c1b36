groups:
  In der Küche:
    - family: messer-schneidet
      text: Mit dem Messer wird eine Zwiebel geschnitten.
      level: 5
      band: 4
      interests: [Kochen]
      scene: onion 44 64 58; kitchen-knife 54 36 66 flip turn=20
      needs: [Zwiebel, Messer]
      shows: [Zwiebel, Messer]
    - family: messer-schneidet
      text: Mit dem Messer wird Brot geschnitten.
      level: 5
      band: 4
      interests: [Kochen]
      scene: bread 44 64 62; kitchen-knife 54 36 66 flip turn=20
      needs: [Brot, Messer]
      shows: [Brot, Messer]
    - family: messer-schneidet
      text: Die Tomate wird mit dem Messer zerteilt.
      level: 5
      band: 4
      interests: [Kochen]
      scene: tomato 44 64 58; kitchen-knife 54 36 66 flip turn=20
      needs: [Tomaten, Messer]
      shows: [Tomaten, Messer]
    - family: teller-essen
      text: Auf dem Teller liegt ein Fisch.
      level: 4
      band: 5
      interests: [Kochen]
      scene: fork-and-knife-with-plate 50 50 100; fish 50 50 44
      needs: [Teller, Fisch]
      shows: [Teller, Fisch, Messer, Gabel, Besteck]
    - family: teller-essen
      text: Auf dem Teller liegen zwei Kartoffeln.
      level: 4
      band: 5
      interests: [Kochen]
      scene: fork-and-knife-with-plate 50 50 100; potato 41 44 26; potato 59 58 26
      needs: [Teller, Kartoffeln]
      shows: [Teller, Kartoffeln, Messer, Gabel, Besteck]
    - family: teller-essen
      text: Der Teller ist noch leer.
      level: 4
      band: 5
      interests: [Kochen]
      scene: fork-and-knife-with-plate 50 50 100
      needs: [Teller]
      shows: [Teller, Messer, Gabel, Besteck]
    - family: koch-zutat
      text: Der Koch bereitet einen Fisch zu.
      level: 4
      band: 4
      interests: [Kochen, Beruf]
      scene: man-cook-light-skin-tone 34 38 66; fish 74 76 46
      needs: [Koch, Fisch]
      shows: [Koch, Mann, Fisch, Kochlöffel]
    - family: koch-zutat
      text: Die Köchin bereitet einen Fisch zu.
      level: 4
      band: 4
      interests: [Kochen, Beruf]
      scene: woman-cook-light-skin-tone 34 38 66; fish 74 76 46
      needs: [Köchin, Fisch]
      shows: [Köchin, Frau, Fisch, Kochlöffel]
    - family: koch-zutat
      text: Der Koch serviert Spaghetti.
      level: 4
      band: 4
      interests: [Kochen, Beruf]
      scene: man-cook-light-skin-tone 34 38 66; spaghetti 74 74 48
      needs: [Koch, Spaghetti]
      shows: [Koch, Mann, Spaghetti, Kochlöffel, Teller, Gabel]
    - family: koch-zutat
      text: Bei der Köchin gibt es Spaghetti.
      level: 4
      band: 4
      interests: [Kochen, Beruf]
      scene: woman-cook-light-skin-tone 34 38 66; spaghetti 74 74 48
      needs: [Köchin, Spaghetti]
      shows: [Köchin, Frau, Spaghetti, Kochlöffel, Teller, Gabel]
    - family: mehr-gemuese
      text: Es gibt mehr Tomaten als Zwiebeln.
      level: 5
      band: 3
      interests: [Kochen, Garten, Einkaufen]
      scene: tomato 18 32 32; tomato 50 32 32; tomato 82 32 32; onion 50 70 34
      needs: [Tomaten, Zwiebel]
      shows: [Tomaten, Zwiebel]
    - family: mehr-gemuese
      text: Es sind weniger Tomaten als Zwiebeln da.
      level: 5
      band: 3
      interests: [Kochen, Garten, Einkaufen]
      scene: tomato 50 32 32; onion 18 70 34; onion 50 70 34; onion 82 70 34
      needs: [Tomaten, Zwiebel]
      shows: [Tomaten, Zwiebel]
    - family: mehr-gemuese
      text: Wir haben genauso viele Tomaten wie Zwiebeln.
      level: 5
      band: 3
      interests: [Kochen, Garten, Einkaufen]
      scene: tomato 32 32 32; tomato 68 32 32; onion 32 70 34; onion 68 70 34
      needs: [Tomaten, Zwiebel]
      shows: [Tomaten, Zwiebel]
    - text: Die Suppe steht auf dem Tisch.
      level: 4
      band: 5
      interests: [Kochen]
      scene: table 50 62 90; pot-of-food 50 25 48
      needs: [Tisch, Suppe]
      shows: [Tisch, Suppe, Topf]
    - text: Zum Kaffee gibt es ein Stück Torte.
      level: 4
      band: 5
      interests: [Kochen]
      scene: hot-beverage 27 50 50; shortcake 75 54 46
      needs: [Kaffee, Torte]
      shows: [Kaffee, Kuchen, Torte, Tasse, Erdbeere]
    - text: In der Pfanne brät ein Ei.
      level: 4
      band: 5
      interests: [Kochen]
      scene: cooking 50 50 92
      needs: [Pfanne, Ei]
      shows: [Spiegelei, Pfanne, Ei]
    - text: Für den Teig werden Eier, Butter und Milch gebraucht.
      level: 5
      band: 5
      interests: [Kochen]
      scene: egg 16 30 30; egg 40 30 30; glass-of-milk 76 40 52; butter 38 74 54
      needs: [Ei, Milch, Butter]
      shows: [Ei, Milch, Butter, Glas]
