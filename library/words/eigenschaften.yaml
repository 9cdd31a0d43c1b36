category: Eigenschaften
groups:
  Farben:
    - word: rot
      class: adjective
      split: rot
      stress: 1
      ipa: ʁoːt
      band: 4
      interests: [Garten, Mode]
      example: Die Tomaten sind schon rot.
      close: [blau, grün]
    - word: blau
      class: adjective
      split: blau
      stress: 1
      ipa: blaʊ̯
      band: 4
      interests: [Meer, Mode]
      example: Der Himmel ist heute strahlend blau.
      close: [grün, gelb]
    - word: grün
      class: adjective
      split: grün
      stress: 1
      ipa: ɡʁyːn
      band: 4
      interests: [Natur, Garten]
      example: Im Mai wird der Wald wieder grün.
      close: [gelb]
    - word: gelb
      class: adjective
      split: gelb
      stress: 1
      ipa: ɡɛlp
      band: 3
      interests: [Natur, Landleben]
      example: Der Raps blüht leuchtend gelb.
    - word: schwarz
      class: adjective
      split: schwarz
      stress: 1
      ipa: ʃvaʁt͡s
      band: 4
      interests: [Mode]
      example: Ich trinke meinen Kaffee schwarz.
      close: [weiß]
    - word: weiß
      class: adjective
      split: weiß
      stress: 1
      ipa: vaɪ̯s
      band: 4
      interests: [Mode]
      example: Wir streichen die Küche weiß.
  Maß und Tempo:
    - word: groß
      class: adjective
      split: groß
      stress: 1
      ipa: ɡʁoːs
      band: 5
      interests: [Mode, Einkaufen]
      example: Die Jacke ist mir zu groß.
      close: [klein]
    - word: klein
      class: adjective
      split: klein
      stress: 1
      ipa: klaɪ̯n
      band: 5
      example: Unsere Wohnung ist klein, aber gemütlich.
    - word: schwer
      class: adjective
      split: schwer
      stress: 1
      ipa: ʃveːɐ̯
      band: 5
      interests: [Reisen]
      example: Der Koffer ist ziemlich schwer.
      close: [leicht]
    - word: leicht
      class: adjective
      split: leicht
      stress: 1
      ipa: laɪ̯çt
      band: 5
      example: Diese Aufgabe war leicht.
    - word: schnell
      class: adjective
      split: schnell
      stress: 1
      ipa: ʃnɛl
      band: 5
      interests: [Auto, Sport]
      example: Der neue Stürmer ist sehr schnell.
      close: [langsam]
    - word: langsam
      class: adjective
      split: lang-sam
      stress: 1
      ipa: ˈlaŋzaːm
      band: 5
      interests: [Auto]
      example: Bitte fahr in der Kurve langsam.
    - word: voll
      class: adjective
      split: voll
      stress: 1
      ipa: fɔl
      band: 5
      example: Der Bus ist morgens immer voll.
      close: [leer]
    - word: leer
      class: adjective
      split: leer
      stress: 1
      ipa: leːɐ̯
      band: 4
      interests: [Auto]
      example: Der Tank ist fast leer.
  Zustand:
    - word: heiß
      class: adjective
      split: heiß
      stress: 1
      ipa: haɪ̯s
      band: 4
      interests: [Kochen]
      example: Vorsicht, die Suppe ist heiß!
      close: [kalt]
    - word: kalt
      class: adjective
      split: kalt
      stress: 1
      ipa: kalt
      band: 4
      interests: [Meer]
      example: Das Wasser ist mir noch zu kalt.
    - word: alt
      class: adjective
      split: alt
      stress: 1
      ipa: alt
      band: 5
      example: Dieser Baum ist hundert Jahre alt.
      close: [neu]
    - word: neu
      class: adjective
      split: neu
      stress: 1
      ipa: nɔɪ̯
      band: 5
      interests: [Einkaufen]
      example: Ist die Brille neu?
    - word: laut
      class: adjective
      split: laut
      stress: 1
      ipa: laʊ̯t
      band: 4
      interests: [Musik]
      example: Die Musik ist mir zu laut.
      close: [leise]
    - word: leise
      class: adjective
      split: lei-se
      stress: 1
      ipa: ˈlaɪ̯zə
      band: 4
      interests: [Musik]
      example: Stell das Radio bitte leise.
    - word: sauber
      class: adjective
      split: sau-ber
      stress: 1
      ipa: ˈzaʊ̯bɐ
      band: 4
      interests: [Haushalt]
      example: Die Fenster sind wieder sauber.
      close: [schmutzig]
    - word: schmutzig
      class: adjective
      split: schmut-zig
      stress: 1
      ipa: ˈʃmʊt͡sɪç
      band: 3
      interests: [Haushalt, Garten]
      example: Nach der Gartenarbeit sind die Schuhe schmutzig.
      alternatives: [dreckig]
  Befinden:
    - word: müde
      class: adjective
      split: mü-de
      stress: 1
      ipa: ˈmyːdə
      band: 4
      interests: [Gesundheit]
      example: Nach dem Üben bin ich müde.
    - word: krank
      class: adjective
      split: krank
      stress: 1
      ipa: kʁaŋk
      band: 4
      interests: [Gesundheit]
      example: Mein Nachbar ist seit Montag krank.
      close: [gesund]
    - word: gesund
      class: adjective
      split: ge-sund
      stress: 2
      ipa: ɡəˈzʊnt
      band: 4
      interests: [Gesundheit]
      example: Hauptsache, alle sind gesund.
    - word: glücklich
      class: adjective
      split: glück-lich
      stress: 1
      ipa: ˈɡlʏklɪç
      band: 4
      interests: [Familie]
      example: Der Besuch hat mich glücklich gemacht.
      alternatives: [froh]
      close: [traurig]
    - word: traurig
      class: adjective
      split: trau-rig
      stress: 1
      ipa: ˈtʁaʊ̯ʁɪç
      band: 4
      example: Der Abschied macht mich traurig.
    - word: hungrig
      class: adjective
      split: hung-rig
      stress: 1
      ipa: ˈhʊŋʁɪç
      band: 3
      interests: [Kochen]
      example: Nach der Wanderung sind wir hungrig.
