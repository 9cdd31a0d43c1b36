groups:
  Sport treiben:
    - family: wettlauf
      text: Die Frau läuft dem Mann voraus.
      level: 5
      band: 4
      interests: [Sport]
      scene: woman-running-medium-light-skin-tone 26 50 58; man-running-medium-light-skin-tone 74 50 58
      needs: [Frau, Mann]
      shows: [laufen, Frau, Mann]
    - family: wettlauf
      text: Der Frau läuft der Mann voraus.
      level: 5
      band: 4
      interests: [Sport]
      scene: man-running-medium-light-skin-tone 26 50 58; woman-running-medium-light-skin-tone 74 50 58
      needs: [Mann, Frau]
      shows: [laufen, Mann, Frau]
    - family: wettlauf
      text: Die Frau und der Mann laufen aufeinander zu.
      level: 5
      band: 4
      interests: [Sport]
      scene: woman-running-medium-light-skin-tone 24 50 56 flip; man-running-medium-light-skin-tone 76 50 56
      needs: [laufen, Frau, Mann]
      shows: [laufen, Frau, Mann]
    - family: frau-sport
      text: Die Frau fährt Rad.
      level: 4
      band: 5
      interests: [Sport]
      scene: woman-biking-medium-light-skin-tone 50 50 94
      needs: [Frau, Fahrrad]
      shows: [radeln, Fahrrad, Frau, Rad, Fahrradhelm]
    - family: frau-sport
      text: Die Frau schwimmt.
      level: 4
      band: 5
      interests: [Sport]
      scene: woman-swimming-medium-light-skin-tone 50 50 94
      needs: [Frau, schwimmen]
      shows: [schwimmen, Frau, Wasser]
      lookalikes: [Dem Schwimmer wird ein Rettungsring zugeworfen.]
    - family: frau-sport
      text: Die Frau rudert über den See.
      level: 4
      band: 5
      interests: [Sport]
      scene: woman-rowing-boat-medium-light-skin-tone 50 50 94
      needs: [Frau, Boot]
      shows: [Boot, rudern, Frau, Wasser]
    - family: frau-sport
      text: Die Frau stemmt ein Gewicht.
      level: 4
      band: 5
      interests: [Sport]
      scene: woman-lifting-weights-medium-light-skin-tone 50 50 94
      needs: [Frau]
      shows: [Frau]
    - family: hund-radfahrer
      text: Den Radfahrer verfolgt ein Hund.
      level: 5
      band: 3
      interests: [Sport, Tiere]
      scene: man-biking-light-skin-tone 32 48 62; poodle 81 62 36
      needs: [Hund, Fahrrad]
      shows: [Fahrrad, radeln, Mann, Pudel, Hund, Rad, Fahrradhelm]
    - family: hund-radfahrer
      text: Der Hund läuft vor dem Radfahrer her.
      level: 5
      band: 3
      interests: [Sport, Tiere]
      scene: poodle 19 62 36; man-biking-light-skin-tone 68 48 62
      needs: [Hund, Fahrrad]
      shows: [Pudel, Hund, Fahrrad, radeln, Mann, Rad, Fahrradhelm]
    - family: hund-radfahrer
      text: Dem Radfahrer kommt ein Hund entgegen.
      level: 5
      band: 3
      interests: [Sport, Tiere]
      scene: poodle 19 62 36 flip; man-biking-light-skin-tone 68 48 62
      needs: [Hund, Fahrrad]
      shows: [Pudel, Hund, Fahrrad, radeln, Mann, Rad, Fahrradhelm]
    - text: Der Mann klettert an einer Felswand.
      level: 4
      band: 4
      interests: [Sport]
      scene: man-climbing-medium-skin-tone 50 50 94
      needs: [Mann, klettern]
      shows: [klettern, Mann, Felsen, Seil]
    - text: Der Mann spielt bei Sonnenschein Golf.
      key: Der Mann spielt bei Sonne Golf.
      level: 4
      band: 4
      interests: [Sport]
      scene: man-golfing-medium-dark-skin-tone 42 54 88; sun 82 18 32
      needs: [Mann, Sonne, golfen]
      shows: [golfen, Mann, Sonne]
    - text: Die Läuferin hat eine Medaille gewonnen.
      level: 4
      band: 4
      interests: [Sport]
      scene: woman-running-medium-dark-skin-tone 34 52 82; 1st-place-medal 78 42 44
      needs: [Medaille, Frau]
      shows: [laufen, Frau, Medaille]
