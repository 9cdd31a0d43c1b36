groups:
  Bei der Arbeit:
    - family: wer-denkt-urlaub
      text: Der Polizist träumt vom Urlaub.
      level: 4
      band: 3
      interests: [Beruf, Reisen]
      scene: man-police-officer-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; desert-island 72 23 32
      needs: [Polizist, Insel]
      shows: [Polizist, Mann, Insel, Palme, Meer]
    - family: wer-denkt-urlaub
      text: Die Ärztin träumt vom Urlaub.
      level: 4
      band: 3
      interests: [Beruf, Reisen]
      scene: woman-health-worker-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; desert-island 72 23 32
      needs: [Ärztin, Insel]
      shows: [Ärztin, Frau, Insel, Palme, Meer]
    - family: wer-denkt-urlaub
      text: Der Polizist denkt an seinen Kaffee.
      level: 4
      band: 3
      interests: [Beruf, Reisen]
      scene: man-police-officer-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; hot-beverage 72 23 32
      needs: [Polizist, Kaffee]
      shows: [Polizist, Mann, Kaffee, Tasse]
    - family: wer-denkt-urlaub
      text: Die Ärztin hätte gern einen Kaffee.
      level: 4
      band: 3
      interests: [Beruf, Reisen]
      scene: woman-health-worker-medium-light-skin-tone 23 76 54; thought-balloon 71 27 64; hot-beverage 72 23 32
      needs: [Ärztin, Kaffee]
      shows: [Ärztin, Frau, Kaffee, Tasse]
    - family: wer-spricht
      text: Dem Koch erzählt der Polizist etwas.
      level: 5
      band: 3
      interests: [Beruf]
      scene: man-cook-medium-skin-tone 25 70 50; man-police-officer-light-skin-tone 75 70 50; speech-balloon 62 24 40 flip
      needs: [Koch, Polizist]
      shows: [Koch, Mann, Polizist, Kochlöffel]
    - family: wer-spricht
      text: Dem Polizisten erzählt der Koch etwas.
      level: 5
      band: 3
      interests: [Beruf]
      scene: man-cook-medium-skin-tone 25 70 50; man-police-officer-light-skin-tone 75 70 50; speech-balloon 38 24 40
      needs: [Koch, Polizist]
      shows: [Koch, Mann, Polizist, Kochlöffel]
    - family: wer-spricht
      text: Der Koch und der Polizist schweigen.
      level: 5
      band: 3
      interests: [Beruf]
      scene: man-cook-medium-skin-tone 25 60 50; man-police-officer-light-skin-tone 75 60 50
      needs: [Koch, Polizist]
      shows: [Koch, Mann, Polizist, Kochlöffel]
    - family: feuer-wer
      text: Ein Feuerwehrmann steht allein am brennenden Haus.
      level: 4
      band: 4
      interests: [Beruf]
      scene: house 28 60 54; fire 28 30 38; man-firefighter-medium-light-skin-tone 77 64 46
      needs: [Haus, Feuerwehrmann, Feuer]
      shows: [Haus, Feuer, Feuerwehrmann, Mann, Dach, Tür, Fenster, Helm]
    - family: feuer-wer
      text: Ein Feuerwehrmann kommt zum brennenden Auto.
      level: 4
      band: 4
      interests: [Beruf]
      scene: fire 28 42 38; automobile 28 60 54; man-firefighter-medium-light-skin-tone 77 64 46
      needs: [Auto, Feuerwehrmann, Feuer]
      shows: [Feuer, Auto, Feuerwehrmann, Mann, Helm]
    - family: feuer-wer
      text: Zwei Feuerwehrleute stehen vor dem brennenden Haus.
      level: 4
      band: 4
      interests: [Beruf]
      scene: house 50 48 54; fire 50 19 36; man-firefighter-medium-light-skin-tone 20 78 40; woman-firefighter-medium-dark-skin-tone 80 78 40
      needs: [Haus, Feuer]
      shows: [Haus, Feuer, Feuerwehrmann, Mann, Frau, Dach, Tür, Fenster, Helm]
    - text: Die Lehrerin steht vor der Tafel.
      level: 4
      band: 4
      interests: [Beruf]
      scene: woman-teacher-medium-skin-tone 50 50 94
      needs: [Lehrerin]
      shows: [Lehrerin, Frau, Brille, Buch]
    - text: Der Mann trinkt am Laptop Kaffee.
      level: 4
      band: 4
      interests: [Beruf]
      scene: man-technologist-medium-dark-skin-tone 40 48 78; hot-beverage 82 72 34
      needs: [Laptop, Mann, Kaffee]
      shows: [Laptop, Mann, Kaffee, Tasse]
    - text: Das Flugzeug wird von einer Pilotin gesteuert.
      level: 5
      band: 4
      interests: [Beruf]
      scene: woman-pilot-medium-light-skin-tone 32 64 62; airplane 74 28 50
      needs: [Flugzeug, Pilot]
      shows: [Pilot, Frau, Flugzeug]
