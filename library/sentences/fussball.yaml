groups:
  Auf dem Fußballplatz:
    - family: ball-tor
      text: Im Tor liegt ein einzelner Ball.
      level: 4
      band: 5
      interests: [Fußball, Sport]
      scene: goal-net 50 50 94; soccer-ball 50 62 28
      needs: [Tor (Fußball), Ball]
      shows: [Tor (Fußball), Fußball, Ball]
    - family: ball-tor
      text: Der Ball fliegt über das Tor.
      level: 4
      band: 5
      interests: [Fußball, Sport]
      scene: goal-net 50 66 76; soccer-ball 56 15 26
      needs: [Tor (Fußball), Ball]
      shows: [Tor (Fußball), Fußball, Ball]
    - family: ball-tor
      text: Der Ball liegt neben dem Tor.
      level: 4
      band: 5
      interests: [Fußball, Sport]
      scene: goal-net 36 52 70; soccer-ball 86 68 24
      needs: [Tor (Fußball), Ball]
      shows: [Tor (Fußball), Fußball, Ball]
    - family: ball-tor
      text: Im Tor liegen drei Bälle.
      level: 4
      band: 5
      interests: [Fußball, Sport]
      scene: goal-net 50 50 94; soccer-ball 26 66 22; soccer-ball 50 66 22; soccer-ball 74 66 22
      needs: [Tor (Fußball), Ball]
      shows: [Tor (Fußball), Fußball, Ball]
    - family: ball-wer
      text: Der Ball wird von einer Frau aufs Tor geschossen.
      level: 5
      band: 4
      interests: [Fußball, Sport]
      scene: goal-net 22 50 44; woman-running-medium-light-skin-tone 76 50 60; soccer-ball 48 70 18
      needs: [Tor (Fußball), Frau, Ball]
      shows: [Tor (Fußball), laufen, Frau, Fußball, Ball]
    - family: ball-wer
      text: Der Ball wird von einem Mann aufs Tor geschossen.
      level: 5
      band: 4
      interests: [Fußball, Sport]
      scene: goal-net 22 50 44; man-running-medium-light-skin-tone 76 50 60; soccer-ball 48 70 18
      needs: [Tor (Fußball), Mann, Ball]
      shows: [Tor (Fußball), laufen, Mann, Fußball, Ball]
    - family: ball-wer
      text: Das Tor wird von einem Hund bewacht.
      level: 5
      band: 4
      interests: [Fußball, Sport]
      scene: goal-net 50 42 86; dog 50 52 42; soccer-ball 50 87 20
      needs: [Tor (Fußball), Hund]
      shows: [Tor (Fußball), Hund, Fußball, Ball]
    - family: ball-koerper
      text: Der Spieler köpft den Ball.
      level: 4
      band: 4
      interests: [Fußball, Sport]
      scene: man-running-medium-dark-skin-tone 54 60 76; soccer-ball 38 15 24
      needs: [Ball, Mann]
      shows: [laufen, Mann, Fußball, Ball]
    - family: ball-koerper
      text: Der Spieler hat den Ball am Fuß.
      level: 4
      band: 4
      interests: [Fußball, Sport]
      scene: man-running-medium-dark-skin-tone 58 52 80; soccer-ball 22 80 24
      needs: [Ball, laufen]
      shows: [laufen, Mann, Fußball, Ball]
    - family: ball-koerper
      text: Der Spieler lässt den Ball hinter sich liegen.
      level: 4
      band: 4
      interests: [Fußball, Sport]
      scene: man-running-medium-dark-skin-tone 34 52 76; soccer-ball 86 80 24
      needs: [Ball, Mann]
      shows: [laufen, Mann, Fußball, Ball]
    - text: Der Fußball trifft das Fenster.
      level: 4
      band: 4
      interests: [Fußball]
      scene: window 50 48 88; collision 52 46 50; soccer-ball 60 56 30
      needs: [Fenster, Fußball]
      shows: [Fenster, Fußball, Ball]
    - text: Neben dem Pokal liegt ein Fußball.
      level: 4
      band: 4
      interests: [Fußball]
      scene: trophy 34 48 68; soccer-ball 79 66 36
      needs: [Pokal, Fußball]
      shows: [Pokal, Fußball, Ball]
    - text: Um den Ball kämpfen zwei Spielerinnen.
      level: 5
      band: 4
      interests: [Fußball]
      scene: woman-running-light-skin-tone 24 48 56 flip; woman-running-dark-skin-tone 76 48 56; soccer-ball 50 72 20
      needs: [Ball, Frau]
      shows: [laufen, Frau, Fußball, Ball]
    - text: Der Fußball, den der Junge sucht, ist im Baum gelandet.
      level: 5
      band: 4
      interests: [Fußball]
      scene: deciduous-tree 62 46 86; soccer-ball 62 32 24; boy-medium-light-skin-tone 20 78 38; red-question-mark 14 48 20
      needs: [Baum, Fußball, Junge]
      shows: [Baum, Fußball, Ball, Junge, Kind]
