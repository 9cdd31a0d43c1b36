groups:
  Nähen und Stricken:
    - family: wolle-zahl
      text: Im Korb liegt nur ein Knäuel Wolle.
      level: 4
      band: 3
      interests: [Handarbeit]
      scene: yarn 50 40 38; basket 50 62 76
      needs: [Wolle, Korb]
      shows: [Wolle, Korb]
    - family: wolle-zahl
      text: Im Korb liegen zwei Knäuel Wolle.
      level: 4
      band: 3
      interests: [Handarbeit]
      scene: yarn 35 40 34; yarn 65 40 34; basket 50 62 76
      needs: [Wolle, Korb]
      shows: [Wolle, Korb]
    - family: wolle-zahl
      text: Die Wolle ist aus dem Korb gerollt.
      level: 4
      band: 3
      interests: [Handarbeit]
      scene: basket 32 52 62; yarn 81 70 34
      needs: [Korb, Wolle]
      shows: [Korb, Wolle]
    - family: naehen-was
      text: Die Hose wird mit Nadel und Faden geflickt.
      level: 5
      band: 3
      interests: [Handarbeit, Mode]
      scene: jeans 38 52 86; sewing-needle 70 50 54
      needs: [Hose, Nadel]
      shows: [Hose, Jeans, Wäsche, Nadel]
    - family: naehen-was
      text: Mit Nadel und Faden wird ein Kleid genäht.
      level: 5
      band: 3
      interests: [Handarbeit, Mode]
      scene: dress 38 52 86; sewing-needle 72 50 54
      needs: [Kleid, Nadel]
      shows: [Kleid, Nadel]
    - family: naehen-was
      text: Die Socken werden gestopft.
      level: 5
      band: 3
      interests: [Handarbeit, Mode]
      scene: socks 38 54 72; sewing-needle 72 46 54
      needs: [Socken]
      shows: [Socken, Nadel]
    - family: schere-mitte
      text: Die Schere liegt zwischen Wolle und Nadel.
      level: 5
      band: 3
      interests: [Handarbeit]
      scene: yarn 17 52 32; scissors 51 52 38; sewing-needle 85 52 32
      needs: [Wolle, Schere, Nadel]
      shows: [Wolle, Schere, Nadel]
    - family: schere-mitte
      text: Zwischen Schere und Nadel liegt die Wolle.
      level: 5
      band: 3
      interests: [Handarbeit]
      scene: scissors 17 52 36; yarn 51 52 32; sewing-needle 85 52 32
      needs: [Schere, Wolle, Nadel]
      shows: [Schere, Wolle, Nadel]
    - family: schere-mitte
      text: Die Nadel liegt zwischen Wolle und Schere.
      level: 5
      band: 3
      interests: [Handarbeit]
      scene: yarn 17 52 32; sewing-needle 51 52 32; scissors 83 52 36
      needs: [Wolle, Nadel, Schere]
      shows: [Wolle, Nadel, Schere]
    - text: Die Katze spielt mit der Wolle.
      level: 4
      band: 4
      interests: [Handarbeit]
      scene: yarn 22 70 38; cat 66 52 64
      needs: [Wolle, Katze]
      shows: [Wolle, Katze]
    - text: Oma strickt einen roten Schal.
      level: 4
      band: 4
      interests: [Handarbeit]
      scene: old-woman-medium-light-skin-tone 34 30 54; scarf 72 66 54; yarn 26 78 34
      needs: [Oma, Schal]
      shows: [Oma, Schal, Wolle, Frau]
    - text: Schere und Garn liegen auf dem Tisch.
      level: 4
      band: 4
      interests: [Handarbeit]
      scene: table 50 62 90; scissors 30 28 36 turn=80; thread 70 27 36
      needs: [Tisch, Schere, Garn]
      shows: [Tisch, Schere, Garn]
