groups:
  Zu Hause:
    - family: schluessel-ort
      text: Der Schlüssel liegt auf dem Tisch.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: table 50 62 90; key 50 33 36 turn=45
      needs: [Tisch, Schlüssel]
      shows: [Tisch, Schlüssel]
    - family: schluessel-ort
      text: Der Schlüssel ist unter den Tisch gefallen.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: table 50 62 90; key 50 86 36 turn=45
      needs: [Tisch, Schlüssel]
      shows: [Tisch, Schlüssel]
    - family: schluessel-ort
      text: Der Schlüssel liegt auf dem Stuhl.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: chair 50 50 96; key 50 54 32 turn=45
      needs: [Stuhl, Schlüssel]
      shows: [Stuhl, Schlüssel]
    - family: stuhl-zahl
      text: Neben dem Tisch steht nur ein Stuhl.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: chair 24 52 54 flip; table 64 56 60
      needs: [Stuhl, Tisch]
      shows: [Stuhl, Tisch]
    - family: stuhl-zahl
      text: Am Tisch stehen zwei Stühle.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: chair 15 54 44 flip; chair 85 54 44; table 50 57 50
      needs: [Stuhl, Tisch]
      shows: [Stuhl, Tisch]
    - family: stuhl-zahl
      text: Der Stuhl steht auf dem Tisch.
      level: 4
      band: 5
      interests: [Haushalt]
      scene: table 50 72 66; chair 50 33 54
      needs: [Tisch, Stuhl]
      shows: [Tisch, Stuhl]
    - family: putzen-womit
      text: Das Fenster wird mit einem Schwamm geputzt.
      level: 5
      band: 4
      interests: [Haushalt]
      scene: window 46 48 86; sponge 62 58 40; bubbles 36 34 30
      needs: [Fenster, Schwamm]
      shows: [Fenster, Schwamm, Seifenblasen]
    - family: putzen-womit
      text: Die Badewanne wird mit einem Schwamm geputzt.
      level: 5
      band: 4
      interests: [Haushalt]
      scene: bathtub 50 48 92; sponge 54 68 34; bubbles 30 66 22
      needs: [Badewanne, Schwamm]
      shows: [Badewanne, Schwamm, Seifenblasen]
    - family: putzen-womit
      text: Die Tür wird mit einem Schwamm abgewischt.
      level: 5
      band: 4
      interests: [Haushalt]
      scene: door 46 50 94; sponge 58 58 38; bubbles 42 32 26
      needs: [Tür, Schwamm]
      shows: [Tür, Schwamm, Seifenblasen]
    - text: Der Besen lehnt an der Tür.
      level: 4
      band: 4
      interests: [Haushalt]
      scene: door 64 50 90; broom 30 62 66 turn=-25
      needs: [Tür, Besen]
      shows: [Tür, Besen]
    - text: Die Zeitung steckt im Papierkorb.
      level: 4
      band: 4
      interests: [Haushalt]
      scene: rolled-up-newspaper 52 30 54 turn=-20; wastebasket 50 66 62
      needs: [Zeitung, Papierkorb]
      shows: [Zeitung, Papierkorb, Korb, Mülleimer]
    - text: Der Mann fegt das Laub zusammen.
      level: 4
      band: 4
      interests: [Haushalt]
      scene: man-standing-medium-light-skin-tone 76 48 88; broom 48 64 56; fallen-leaf 16 80 30
      needs: [Mann, Laub]
      shows: [Mann, Besen, Laub]
    - text: Die Wäsche liegt im Korb.
      level: 4
      band: 4
      interests: [Haushalt]
      scene: t-shirt 38 36 44 turn=-20; jeans 64 34 44 turn=25; basket 50 64 74
      needs: [Wäsche, Korb]
      shows: [T-Shirt, Wäsche, Hose, Jeans, Korb]
