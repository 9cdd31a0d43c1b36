groups:
  Beim Einkaufen:
    - family: wagen-inhalt
      text: Im Einkaufswagen liegt ein Brot.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 50 52 92; bread 44 38 40
      needs: [Einkaufswagen, Brot]
      shows: [Einkaufswagen, Brot]
    - family: wagen-inhalt
      text: Im Einkaufswagen liegen zwei Äpfel.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 50 52 92; red-apple 32 42 26; red-apple 57 42 26
      needs: [Einkaufswagen, Apfel]
      shows: [Einkaufswagen, Apfel]
    - family: wagen-inhalt
      text: Der Einkaufswagen ist leer.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 50 52 92
      needs: [Einkaufswagen]
      shows: [Einkaufswagen]
    - family: wagen-schieben
      text: Der Einkaufswagen wird von einer Frau geschoben.
      level: 5
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 34 64 56; woman-walking-medium-light-skin-tone 66 50 84
      needs: [Einkaufswagen, Frau]
      shows: [Einkaufswagen, gehen, Frau]
    - family: wagen-schieben
      text: Den Einkaufswagen schiebt ein Mann.
      level: 5
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 34 64 56; man-walking-medium-light-skin-tone 66 50 84
      needs: [Einkaufswagen, Mann]
      shows: [Einkaufswagen, gehen, Mann]
    - family: wagen-schieben
      text: Der Mann lässt den Einkaufswagen stehen und geht weg.
      level: 5
      band: 4
      interests: [Einkaufen]
      scene: shopping-cart 27 68 50; man-walking-medium-light-skin-tone 80 50 84 flip
      needs: [Einkaufswagen, Mann]
      shows: [Einkaufswagen, gehen, Mann]
    - family: korb-obst
      text: Der Apfel liegt im Korb, die Birne daneben.
      level: 5
      band: 4
      interests: [Einkaufen, Garten]
      scene: red-apple 36 42 36; basket 36 62 66; pear 84 74 32
      needs: [Apfel, Korb, Birne]
      shows: [Apfel, Korb, Birne]
    - family: korb-obst
      text: Die Birne liegt im Korb, der Apfel daneben.
      level: 5
      band: 4
      interests: [Einkaufen, Garten]
      scene: pear 36 38 40; basket 36 62 66; red-apple 84 76 30
      needs: [Birne, Korb, Apfel]
      shows: [Birne, Korb, Apfel]
    - family: korb-obst
      text: Sowohl der Apfel als auch die Birne sind im Korb.
      level: 5
      band: 4
      interests: [Einkaufen, Garten]
      scene: red-apple 38 42 34; pear 62 38 38; basket 50 62 72
      needs: [Apfel, Birne, Korb]
      shows: [Apfel, Birne, Korb]
    - family: korb-obst
      text: Weder der Apfel noch die Birne liegt im Korb.
      level: 5
      band: 4
      interests: [Einkaufen, Garten]
      scene: basket 50 38 66; red-apple 20 82 30; pear 80 80 34
      needs: [Korb, Apfel, Birne]
      shows: [Korb, Apfel, Birne]
    - text: Die Frau geht mit vollen Tüten nach Hause.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: house 22 42 42; woman-walking-medium-skin-tone 70 50 88; shopping-bags 72 70 36
      needs: [Haus, Frau, Tüte]
      shows: [Haus, gehen, Frau, Tüte, Dach, Tür, Fenster]
    - text: Der Mann bezahlt mit der Karte.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: man-tipping-hand-medium-skin-tone 40 56 78; credit-card 76 44 38
      needs: [Mann, Kreditkarte]
      shows: [Mann, Kreditkarte]
    - text: Neben dem Geldbeutel liegen drei Münzen.
      level: 4
      band: 4
      interests: [Einkaufen]
      scene: purse 32 50 62; coin 82 22 26; coin 82 50 26; coin 82 78 26
      needs: [Geldbeutel, Münze]
      shows: [Geldbeutel, Münze, Geld]
