groups:
  Familie und Freunde:
    - family: wer-schenkt
      text: Der Frau überreicht der Mann ein Geschenk.
      level: 5
      band: 4
      interests: [Familie, Feste]
      scene: man-tipping-hand-medium-light-skin-tone 27 58 54; wrapped-gift 47 48 24; woman-medium-light-skin-tone 80 60 42
      needs: [Mann, Geschenk, Frau]
      shows: [Mann, Geschenk, Frau]
      lookalikes: [Die Frau bekommt vom Mann einen Blumenstrauß.]
    - family: wer-schenkt
      text: Dem Mann überreicht die Frau ein Geschenk.
      level: 5
      band: 4
      interests: [Familie, Feste]
      scene: woman-tipping-hand-medium-light-skin-tone 27 58 54; wrapped-gift 47 48 24; man-medium-light-skin-tone 80 60 42
      needs: [Frau, Geschenk, Mann]
      shows: [Frau, Geschenk, Mann]
      lookalikes: [Der Mann wird von der Frau mit Blumen überrascht.]
    - family: wer-schenkt
      text: Die Frau bekommt vom Mann einen Blumenstrauß.
      level: 5
      band: 4
      interests: [Familie, Feste]
      scene: man-tipping-hand-medium-light-skin-tone 27 58 54; bouquet 49 44 30; woman-medium-light-skin-tone 80 60 42
      needs: [Mann, Blumenstrauß, Frau]
      shows: [Mann, Blumenstrauß, Blume, Tulpe, Frau]
    - family: wer-schenkt
      text: Der Mann wird von der Frau mit Blumen überrascht.
      level: 5
      band: 4
      interests: [Familie, Feste]
      scene: woman-tipping-hand-medium-light-skin-tone 27 58 54; bouquet 49 44 30; man-medium-light-skin-tone 80 60 42
      needs: [Frau, Blume, Mann]
      shows: [Frau, Blumenstrauß, Blume, Tulpe, Mann]
    - family: wer-denkt-an-wen
      text: Oma denkt an ihren Enkel.
      level: 4
      band: 4
      interests: [Familie]
      scene: old-woman-light-skin-tone 23 76 54; thought-balloon 71 27 64; boy-light-skin-tone 72 23 32
      needs: [Oma, Junge]
      shows: [Oma, Junge, Kind, Frau]
    - family: wer-denkt-an-wen
      text: Der Junge denkt an seine Oma.
      level: 4
      band: 4
      interests: [Familie]
      scene: boy-light-skin-tone 23 76 54; thought-balloon 71 27 64; old-woman-light-skin-tone 72 23 32
      needs: [Junge, Oma]
      shows: [Junge, Kind, Oma, Frau]
    - family: wer-denkt-an-wen
      text: Opa denkt an das Baby.
      level: 4
      band: 4
      interests: [Familie]
      scene: old-man-light-skin-tone 23 76 54; thought-balloon 71 27 64; baby-light-skin-tone 72 23 32
      needs: [Opa, Baby]
      shows: [Opa, Baby, Mann, Kind]
    - family: wer-denkt-an-wen
      text: Oma denkt an Opa.
      level: 4
      band: 4
      interests: [Familie]
      scene: old-woman-light-skin-tone 23 76 54; thought-balloon 71 27 64; old-man-light-skin-tone 72 23 32
      needs: [Oma, Opa]
      shows: [Oma, Opa, Frau, Mann]
    - family: familie-mitte
      text: Zwischen Oma und Opa ist die Enkelin zu sehen.
      level: 5
      band: 4
      interests: [Familie]
      scene: old-woman-medium-skin-tone 18 50 38; old-man-medium-skin-tone 82 50 38; girl-medium-skin-tone 50 54 32
      needs: [Oma, Opa, Mädchen]
      shows: [Oma, Opa, Mädchen, Kind, Frau, Mann]
    - family: familie-mitte
      text: Opa hat sich zwischen Oma und die Enkelin gestellt.
      level: 5
      band: 4
      interests: [Familie]
      scene: old-woman-medium-skin-tone 18 50 38; girl-medium-skin-tone 84 54 32; old-man-medium-skin-tone 52 50 38
      needs: [Oma, Opa, Mädchen]
      shows: [Oma, Mädchen, Kind, Opa, Frau, Mann]
    - family: familie-mitte
      text: Die Oma wird von Opa und Enkelin in die Mitte genommen.
      level: 5
      band: 4
      interests: [Familie]
      scene: old-man-medium-skin-tone 18 50 38; girl-medium-skin-tone 84 54 32; old-woman-medium-skin-tone 52 50 38
      needs: [Opa, Oma, Mädchen]
      shows: [Opa, Mädchen, Kind, Oma, Mann, Frau]
    - text: Der Vater gibt dem Baby die Flasche.
      level: 4
      band: 5
      interests: [Familie]
      scene: man-feeding-baby-medium-skin-tone 50 50 94
      needs: [Baby]
      shows: [Papa, Baby, Mann, Flasche]
    - text: Das Paar steht vor seinem Haus.
      level: 4
      band: 5
      interests: [Familie]
      scene: house-with-garden 62 38 72; woman-and-man-holding-hands-medium-light-skin-tone 32 68 60
      needs: [Haus, Paar]
      shows: [Haus, Paar, Mann, Frau, Baum, Dach, Tür, Fenster]
    - text: Das Mädchen hat einen Teddy bekommen.
      level: 4
      band: 5
      interests: [Familie]
      scene: girl-medium-dark-skin-tone 32 42 58; teddy-bear 74 66 48
      needs: [Mädchen, Teddy]
      shows: [Mädchen, Kind, Teddy]
