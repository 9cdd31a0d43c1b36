groups:
  Musik machen:
    - family: instrument-stuhl
      text: Die Geige liegt auf dem Stuhl.
      level: 4
      band: 4
      interests: [Musik]
      scene: chair 50 52 94; violin 52 44 50
      needs: [Stuhl, Geige]
      shows: [Stuhl, Geige]
    - family: instrument-stuhl
      text: Die Trompete liegt auf dem Stuhl.
      level: 4
      band: 4
      interests: [Musik]
      scene: chair 50 52 94; trumpet 52 48 50 turn=20
      needs: [Stuhl, Trompete]
      shows: [Stuhl, Trompete]
    - family: instrument-stuhl
      text: Die Geige steht neben dem Stuhl.
      level: 4
      band: 4
      interests: [Musik]
      scene: chair 30 50 84; violin 78 68 48 turn=-35
      needs: [Stuhl, Geige]
      shows: [Stuhl, Geige]
    - family: instrument-stuhl
      text: Auf dem Stuhl steht eine Trommel.
      level: 4
      band: 4
      interests: [Musik]
      scene: chair 50 52 94; drum 50 44 42
      needs: [Stuhl, Trommel]
      shows: [Stuhl, Trommel]
    - family: wer-spielt
      text: Der Mann spielt Gitarre.
      level: 4
      band: 4
      interests: [Musik]
      scene: man-standing-medium-skin-tone 44 50 96; guitar 52 52 54 turn=15; musical-notes 82 18 26
      needs: [Mann, Gitarre]
      shows: [Mann, Gitarre, Noten]
    - family: wer-spielt
      text: Die Frau spielt Gitarre.
      level: 4
      band: 4
      interests: [Musik]
      scene: woman-standing-medium-skin-tone 44 50 96; guitar 52 52 54 turn=15; musical-notes 82 18 26
      needs: [Frau, Gitarre]
      shows: [Frau, Gitarre, Noten]
    - family: wer-spielt
      text: Der Mann schlägt die Trommel.
      level: 4
      band: 4
      interests: [Musik]
      scene: man-standing-medium-skin-tone 44 50 96; drum 44 60 40; musical-notes 82 18 26
      needs: [Mann, Trommel]
      shows: [Mann, Trommel, Noten]
    - family: wer-spielt
      text: Die Frau spielt Akkordeon.
      level: 4
      band: 4
      interests: [Musik]
      scene: woman-standing-medium-skin-tone 44 50 96; accordion 44 52 40; musical-notes 82 18 26
      needs: [Frau, Akkordeon]
      shows: [Frau, Akkordeon, Noten]
    - family: wer-singt
      text: Der Frau, die zuhört, singt der Mann etwas vor.
      level: 5
      band: 3
      interests: [Musik, Familie]
      scene: man-medium-dark-skin-tone 24 68 48; woman-medium-dark-skin-tone 78 68 44; microphone 42 82 26; musical-notes 26 24 32
      needs: [Mann, Frau, Noten]
      shows: [Mann, Frau, Mikrofon, Noten]
    - family: wer-singt
      text: Dem Mann, der zuhört, singt die Frau etwas vor.
      level: 5
      band: 3
      interests: [Musik, Familie]
      scene: woman-medium-dark-skin-tone 24 68 48; man-medium-dark-skin-tone 78 68 44; microphone 42 82 26; musical-notes 26 24 32
      needs: [Frau, Mann, Noten]
      shows: [Frau, Mann, Mikrofon, Noten]
    - family: wer-singt
      text: Sowohl der Mann als auch die Frau singen.
      level: 5
      band: 3
      interests: [Musik, Familie]
      scene: man-medium-dark-skin-tone 22 66 44; woman-medium-dark-skin-tone 70 66 44; microphone 38 84 24; microphone 86 84 24; musical-notes 24 24 30; musical-notes 72 24 30
      needs: [Mann, Frau, Noten]
      shows: [Mann, Frau, Mikrofon, Noten]
    - text: Aus dem Radio kommt Musik.
      level: 4
      band: 4
      interests: [Musik]
      scene: radio 42 60 74; musical-notes 80 20 36
      needs: [Radio, Noten]
      shows: [Radio, Noten]
    - text: Das Paar tanzt zur Musik.
      level: 4
      band: 4
      interests: [Musik]
      scene: man-dancing-medium-light-skin-tone 28 60 68; woman-dancing-medium-light-skin-tone 70 60 68; musical-notes 50 14 24
      needs: [tanzen, Noten]
      shows: [tanzen, Mann, Frau, Noten]
    - text: Opa hört mit Kopfhörern Musik.
      level: 4
      band: 4
      interests: [Musik]
      scene: headphone 46 50 92; old-man-medium-skin-tone 46 60 58; musical-notes 88 12 22
      needs: [Kopfhörer, Opa, Noten]
      shows: [Kopfhörer, Opa, Noten, Mann]
    - text: Das Saxofon ist größer als die Flöte.
      level: 5
      band: 4
      interests: [Musik]
      scene: saxophone 36 50 78; flute 82 68 34
      needs: [Saxofon, Flöte]
      shows: [Saxofon, Flöte]
