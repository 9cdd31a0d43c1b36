groups:
  In der Werkstatt:
    - family: holz-womit
      text: Das Holz wird mit der Säge zerteilt.
      level: 5
      band: 4
      interests: [Handwerk]
      scene: wood 42 62 66; carpentry-saw 58 42 72
      needs: [Holz, Säge]
      shows: [Holz, Säge, Baumstumpf]
    - family: holz-womit
      text: Das Holz wird mit der Axt gespalten.
      level: 5
      band: 4
      interests: [Handwerk]
      scene: wood 38 68 58; axe 58 40 60 turn=-15
      needs: [Holz, Axt]
      shows: [Holz, Axt, Baumstumpf]
    - family: holz-womit
      text: Das Holz wird mit dem Pinsel gestrichen.
      level: 5
      band: 4
      interests: [Handwerk]
      scene: wood 38 62 66; paintbrush 68 38 58
      needs: [Holz, Pinsel]
      shows: [Holz, Pinsel, Baumstumpf]
    - family: hammer-ort
      text: Der Hammer liegt auf dem Werkzeugkasten.
      level: 4
      band: 4
      interests: [Handwerk]
      scene: toolbox 50 64 68; hammer 50 28 46 turn=-45
      needs: [Werkzeugkasten, Hammer]
      shows: [Werkzeugkasten, Hammer]
    - family: hammer-ort
      text: Der Hammer liegt neben dem Werkzeugkasten.
      level: 4
      band: 4
      interests: [Handwerk]
      scene: toolbox 32 54 60; hammer 81 62 38
      needs: [Werkzeugkasten, Hammer]
      shows: [Werkzeugkasten, Hammer]
    - family: hammer-ort
      text: Auf dem Werkzeugkasten liegt eine Säge.
      level: 4
      band: 4
      interests: [Handwerk]
      scene: toolbox 50 64 68; carpentry-saw 50 26 52 turn=35
      needs: [Werkzeugkasten, Säge]
      shows: [Werkzeugkasten, Säge]
    - family: reparatur-was
      text: Der Handwerker repariert einen Stuhl.
      level: 4
      band: 4
      interests: [Handwerk, Beruf]
      scene: man-mechanic-light-skin-tone 30 40 58; chair 76 62 62
      needs: [Stuhl, Mechaniker]
      shows: [Mechaniker, Mann, Stuhl, Schraubenschlüssel, Kappe]
    - family: reparatur-was
      text: Der Handwerker repariert die Toilette.
      level: 4
      band: 4
      interests: [Handwerk, Beruf]
      scene: man-mechanic-light-skin-tone 30 40 58; toilet 76 64 52
      needs: [Toilette, Mechaniker]
      shows: [Mechaniker, Mann, Toilette, Schraubenschlüssel, Kappe]
    - family: reparatur-was
      text: Die Handwerkerin repariert einen Stuhl.
      level: 4
      band: 4
      interests: [Handwerk, Beruf]
      scene: woman-mechanic-light-skin-tone 30 40 58; chair 76 62 62
      needs: [Stuhl, Mechaniker]
      shows: [Mechaniker, Frau, Stuhl, Schraubenschlüssel, Kappe]
    - family: reparatur-was
      text: Die Handwerkerin kümmert sich um die Toilette.
      level: 4
      band: 4
      interests: [Handwerk, Beruf]
      scene: woman-mechanic-light-skin-tone 30 40 58; toilet 76 64 52
      needs: [Toilette, Mechaniker]
      shows: [Mechaniker, Frau, Toilette, Schraubenschlüssel, Kappe]
    - text: Der Bauarbeiter mauert eine Wand.
      level: 4
      band: 3
      interests: [Handwerk]
      scene: man-construction-worker-medium-skin-tone 50 32 58; brick 20 76 36; brick 50 76 36; brick 80 76 36
      needs: [Bauarbeiter]
      shows: [Bauarbeiter, Mann, Mauer, Helm, Wand, Ziegel]
    - text: Der Mann steht auf der Leiter.
      level: 4
      band: 3
      interests: [Handwerk]
      scene: ladder 50 62 74; man-standing-light-skin-tone 50 35 66
      needs: [Leiter, Mann]
      shows: [Leiter, Mann]
    - text: Der Schraubenzieher ist länger als der Hammer.
      level: 5
      band: 3
      interests: [Handwerk]
      scene: screwdriver 50 34 72 turn=-45; hammer 50 72 36 turn=-45
      needs: [Schraubenzieher, Hammer]
      shows: [Schraubenzieher, Hammer]
