groups:
  Unterwegs:
    - family: koffer-wer
      text: Die Frau reist mit nur einem Koffer.
      level: 4
      band: 4
      interests: [Reisen]
      scene: woman-walking-light-skin-tone 36 50 90; luggage 68 72 44
      needs: [Frau, Koffer]
      shows: [gehen, Frau, Koffer]
    - family: koffer-wer
      text: Der Mann reist mit einem Koffer.
      level: 4
      band: 4
      interests: [Reisen]
      scene: man-walking-light-skin-tone 36 50 90; luggage 68 72 44
      needs: [Mann, Koffer]
      shows: [gehen, Mann, Koffer]
    - family: koffer-wer
      text: Die Frau hat drei Koffer dabei.
      level: 4
      band: 4
      interests: [Reisen]
      scene: woman-walking-light-skin-tone 18 50 84; luggage 46 74 36; luggage 67 74 36; luggage 88 74 36
      needs: [Frau, Koffer]
      shows: [gehen, Frau, Koffer]
    - family: flug-ueber
      text: Das Flugzeug fliegt über die Berge.
      level: 4
      band: 4
      interests: [Reisen]
      scene: snow-capped-mountain 30 72 56; snow-capped-mountain 72 74 52; airplane 50 24 40 turn=10
      needs: [Berg, Flugzeug]
      shows: [Berg, Flugzeug]
    - family: flug-ueber
      text: Das Flugzeug fliegt über eine Insel.
      level: 4
      band: 4
      interests: [Reisen]
      scene: desert-island 50 70 58; airplane 50 21 38 turn=10
      needs: [Insel, Flugzeug]
      shows: [Insel, Flugzeug, Palme, Meer]
    - family: flug-ueber
      text: Ein Hubschrauber kreist über den Bergen.
      level: 4
      band: 4
      interests: [Reisen]
      scene: snow-capped-mountain 30 72 56; snow-capped-mountain 72 74 52; helicopter 50 22 46
      needs: [Berg, Hubschrauber]
      shows: [Berg, Hubschrauber]
    - family: flug-ueber
      text: Über der Insel schwebt ein Hubschrauber.
      level: 4
      band: 4
      interests: [Reisen]
      scene: desert-island 50 70 58; helicopter 50 20 44
      needs: [Insel, Hubschrauber]
      shows: [Insel, Hubschrauber, Palme, Meer]
    - family: bus-eilen
      text: Der Mann versucht, den Bus noch einzuholen.
      level: 5
      band: 3
      interests: [Reisen]
      scene: bus 32 50 62; man-running-medium-skin-tone 81 56 46
      needs: [Bus, Mann]
      shows: [Bus, laufen, Mann]
    - family: bus-eilen
      text: Dem Bus läuft eine Frau hinterher.
      level: 5
      band: 3
      interests: [Reisen]
      scene: bus 32 50 62; woman-running-medium-skin-tone 81 56 46
      needs: [Bus, Frau]
      shows: [Bus, laufen, Frau]
    - family: bus-eilen
      text: Vor dem Bus läuft ein Mann her.
      level: 5
      band: 3
      interests: [Reisen]
      scene: man-running-medium-skin-tone 19 56 46; bus 68 50 62
      needs: [Mann, Bus]
      shows: [laufen, Mann, Bus]
    - text: Das Zelt steht unter einer Palme.
      level: 4
      band: 4
      interests: [Reisen]
      scene: palm-tree 60 46 88; tent 38 70 56
      needs: [Palme, Zelt]
      shows: [Palme, Baum, Zelt]
    - text: Das Taxi hält vor dem Hotel.
      level: 4
      band: 4
      interests: [Reisen]
      scene: hotel 50 40 76; taxi 50 72 54
      needs: [Hotel, Taxi]
      shows: [Hotel, Taxi, Auto, Haus]
    - text: Der Rucksack steht neben den Wanderschuhen.
      level: 4
      band: 4
      interests: [Reisen]
      scene: backpack 30 48 62; hiking-boot 76 54 36; hiking-boot 78 74 36
      needs: [Rucksack, Wanderschuh]
      shows: [Rucksack, Wanderschuh, Schuh, Stiefel]
    - text: Der Koffer wird von einem Kamel getragen.
      level: 5
      band: 4
      interests: [Reisen]
      scene: camel 50 62 74; luggage 60 27 38 turn=55
      needs: [Kamel, Koffer]
      shows: [Kamel, Koffer]
