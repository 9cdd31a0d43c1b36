groups:
  Gesund werden:
    - family: pflaster-wo
      text: Das Pflaster klebt auf dem Fuß.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: foot-medium-light-skin-tone 50 50 92; adhesive-bandage 46 66 30
      needs: [Fuß, Pflaster]
      shows: [Fuß, Pflaster]
    - family: pflaster-wo
      text: Das Pflaster klebt auf der Hand.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: raised-back-of-hand-medium-light-skin-tone 50 50 92; adhesive-bandage 48 66 30
      needs: [Hand, Pflaster]
      shows: [Hand, Pflaster]
    - family: pflaster-wo
      text: Auf dem Knie klebt ein Pflaster.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: leg-medium-light-skin-tone 50 50 92; adhesive-bandage 32 28 28
      needs: [Knie, Pflaster]
      shows: [Bein, Knie, Pflaster, Fuß]
    - family: pflaster-wo
      text: Der Mann hat ein Pflaster auf der Stirn.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: man-medium-light-skin-tone-bald 50 50 92; adhesive-bandage 50 28 30 turn=30
      needs: [Mann, Pflaster]
      shows: [Glatze, Mann, Pflaster]
    - family: tabletten-zahl
      text: In der Hand liegt nur eine Tablette.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: palm-up-hand-light-skin-tone 50 60 94; pill 60 56 22
      needs: [Hand, Tablette]
      shows: [Hand, Tablette]
    - family: tabletten-zahl
      text: In der Hand liegen zwei Tabletten.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: palm-up-hand-light-skin-tone 50 60 94; pill 48 58 22; pill 70 56 22
      needs: [Hand, Tablette]
      shows: [Hand, Tablette]
    - family: tabletten-zahl
      text: Die Tablette ist auf den Boden gefallen.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: palm-up-hand-light-skin-tone 46 30 84; ground 50 94 100; pill 74 83 22
      needs: [Tablette]
      shows: [Hand, Tablette]
    - family: rollstuhl-schieben
      text: Der Mann im Rollstuhl wird von einer Frau geschoben.
      level: 5
      band: 3
      interests: [Gesundheit, Familie]
      scene: woman-walking-light-skin-tone 72 50 80; man-in-manual-wheelchair-light-skin-tone 38 58 66
      needs: [Frau, Rollstuhl, Mann]
      shows: [gehen, Frau, Rollstuhl, Mann]
    - family: rollstuhl-schieben
      text: Die Frau im Rollstuhl wird von einem Mann geschoben.
      level: 5
      band: 3
      interests: [Gesundheit, Familie]
      scene: man-walking-light-skin-tone 72 50 80; woman-in-manual-wheelchair-light-skin-tone 38 58 66
      needs: [Mann, Rollstuhl, Frau]
      shows: [gehen, Mann, Rollstuhl, Frau]
    - family: rollstuhl-schieben
      text: Der Mann, der im Rollstuhl sitzt, fährt ohne Hilfe.
      level: 5
      band: 3
      interests: [Gesundheit, Familie]
      scene: man-in-manual-wheelchair-light-skin-tone 50 52 80
      needs: [Rollstuhl, Mann]
      shows: [Rollstuhl, Mann]
    - text: Der Krankenwagen steht vor dem Krankenhaus.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: hospital 50 38 72; ambulance 50 72 56
      needs: [Krankenhaus, Krankenwagen]
      shows: [Krankenhaus, Krankenwagen, Haus, Auto]
    - text: Der Arzt zeigt ein Röntgenbild.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: man-health-worker-medium-dark-skin-tone 30 56 58; x-ray 76 44 46
      needs: [Arzt, Röntgenbild]
      shows: [Arzt, Mann, Röntgenbild, Bild, Knochen]
    - text: Die Frau macht Yoga.
      level: 4
      band: 4
      interests: [Gesundheit]
      scene: woman-in-lotus-position-medium-skin-tone 50 50 94
      needs: [Frau, meditieren]
      shows: [meditieren, Frau]
    - text: Dem Mann wird der Kopf massiert.
      level: 5
      band: 4
      interests: [Gesundheit]
      scene: man-getting-massage-medium-light-skin-tone 50 50 94
      needs: [Mann]
      shows: [Mann, Kopf, Hand]
