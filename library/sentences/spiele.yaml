groups:
  Spielen:
    - family: wuerfel-zahl
      text: Auf dem Tisch liegt nur ein Würfel.
      level: 4
      band: 4
      interests: [Spiele]
      scene: table 50 62 90; game-die 50 30 28
      needs: [Tisch, Würfel]
      shows: [Tisch, Würfel]
    - family: wuerfel-zahl
      text: Auf dem Tisch liegen drei Würfel.
      level: 4
      band: 4
      interests: [Spiele]
      scene: table 50 62 90; game-die 21 31 27; game-die 50 31 27; game-die 79 31 27
      needs: [Tisch, Würfel]
      shows: [Tisch, Würfel]
    - family: wuerfel-zahl
      text: Zwei Würfel sind unter den Tisch gerollt.
      level: 4
      band: 4
      interests: [Spiele]
      scene: table 50 62 90; game-die 36 84 26; game-die 64 84 26
      needs: [Tisch, Würfel]
      shows: [Tisch, Würfel]
    - family: wer-spielt-was
      text: Oma und Opa spielen Schach.
      level: 4
      band: 4
      interests: [Spiele, Familie]
      scene: old-woman-light-skin-tone 22 32 44; old-man-light-skin-tone 78 32 44; table 50 82 80; chess-pawn 42 52 30; chess-pawn 60 52 30
      needs: [Oma, Opa, Schachfigur]
      shows: [Oma, Opa, Tisch, Schachfigur, Frau, Mann]
    - family: wer-spielt-was
      text: Oma und Opa würfeln.
      level: 4
      band: 4
      interests: [Spiele, Familie]
      scene: old-woman-light-skin-tone 22 32 44; old-man-light-skin-tone 78 32 44; table 50 82 80; game-die 39 56 21; game-die 61 56 21
      needs: [Oma, Opa, Würfel]
      shows: [Oma, Opa, Tisch, Würfel, Frau, Mann]
    - family: wer-spielt-was
      text: Die Kinder spielen Schach.
      level: 4
      band: 4
      interests: [Spiele, Familie]
      scene: girl-light-skin-tone 22 32 44; boy-light-skin-tone 78 32 44; table 50 82 80; chess-pawn 42 52 30; chess-pawn 60 52 30
      needs: [Kind, Schachfigur]
      shows: [Mädchen, Kind, Junge, Tisch, Schachfigur]
    - family: wer-spielt-was
      text: Die Kinder legen ein Puzzle.
      level: 4
      band: 4
      interests: [Spiele, Familie]
      scene: girl-light-skin-tone 22 32 44; boy-light-skin-tone 78 32 44; table 50 82 80; puzzle-piece 39 55 24; puzzle-piece 62 55 24
      needs: [Kind, Puzzle]
      shows: [Mädchen, Kind, Junge, Tisch, Puzzle]
    - family: drachen-wo
      text: Der Drachen fliegt höher als der Luftballon.
      level: 5
      band: 3
      interests: [Spiele, Natur]
      scene: kite 30 26 50; balloon 76 74 44
      needs: [Drachen, Luftballon]
      shows: [Drachen, Luftballon]
    - family: drachen-wo
      text: Der Luftballon ist höher gestiegen als der Drachen.
      level: 5
      band: 3
      interests: [Spiele, Natur]
      scene: kite 30 72 50; balloon 76 24 44
      needs: [Drachen, Luftballon]
      shows: [Drachen, Luftballon]
    - family: drachen-wo
      text: Drachen und Luftballon schweben auf gleicher Höhe.
      level: 5
      band: 3
      interests: [Spiele, Natur]
      scene: kite 28 50 50; balloon 78 50 46
      needs: [Drachen, Luftballon]
      shows: [Drachen, Luftballon]
    - text: Der Mann jongliert mit Bällen.
      level: 4
      band: 3
      interests: [Spiele]
      scene: man-juggling-medium-light-skin-tone 50 50 94
      needs: [Ball, Mann]
      shows: [jonglieren, Ball, Mann, Hut]
    - text: Der Pfeil steckt mitten in der Zielscheibe.
      level: 4
      band: 3
      interests: [Spiele]
      scene: bullseye 50 50 92
      needs: [Zielscheibe, Pfeil]
      shows: [Zielscheibe, Pfeil]
    - text: Der Teddy sitzt auf dem Schlitten.
      level: 4
      band: 3
      interests: [Spiele]
      scene: sled 50 62 86; teddy-bear 52 38 50
      needs: [Schlitten, Teddy]
      shows: [Schlitten, Teddy]
