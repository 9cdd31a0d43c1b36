category: Körper
groups:
  Kopf und Gesicht:
    - word: Kopf
      article: der
      split: Kopf
      stress: 1
      ipa: kɔp͡f
      band: 5
      interests: [Gesundheit]
      example: Mir tut heute der Kopf weh.
      visible: [Gesicht, Haare, Ohr]
      lookalikes: [Schädel, Gehirn]
    - word: Gesicht
      article: das
      split: Ge-sicht
      stress: 2
      ipa: ɡəˈzɪçt
      band: 5
      interests: [Gesundheit]
      example: Ich wasche mir das Gesicht mit kaltem Wasser.
      visible: [Auge, Nase, Mund]
    - word: Auge
      article: das
      split: Au-ge
      stress: 1
      ipa: ˈaʊ̯ɡə
      band: 5
      interests: [Gesundheit]
      example: Mein linkes Auge tränt.
      drawing: eye
      close: [Ohr, Nase, Mund]
    - word: Ohr
      article: das
      split: Ohr
      stress: 1
      ipa: oːɐ̯
      band: 4
      interests: [Gesundheit]
      example: Auf dem rechten Ohr höre ich besser.
      drawing: ear-medium-light-skin-tone
      close: [Nase, Mund]
    - word: Nase
      article: die
      split: Na-se
      stress: 1
      ipa: ˈnaːzə
      band: 4
      interests: [Gesundheit]
      example: Bei Kälte läuft mir die Nase.
      drawing: nose-medium-light-skin-tone
      close: [Mund]
    - word: Mund
      article: der
      split: Mund
      stress: 1
      ipa: mʊnt
      band: 5
      interests: [Gesundheit]
      example: Bitte öffnen Sie den Mund.
      drawing: mouth
      alternatives: [Lippen]
      visible: [Zahn]
      lookalikes: [küssen, Lippenstift]
    - word: Zunge
      article: die
      split: Zun-ge
      stress: 1
      ipa: ˈt͡sʊŋə
      band: 3
      interests: [Gesundheit]
      example: Ich habe mir auf die Zunge gebissen.
      drawing: tongue
      visible: [Mund]
      close: [Nase, Ohr]
    - word: Zahn
      article: der
      split: Zahn
      stress: 1
      ipa: t͡saːn
      band: 4
      interests: [Gesundheit]
      example: Der Zahn braucht eine neue Füllung.
      drawing: tooth
      alternatives: [Backenzahn]
      close: [Ohr, Nase]
  Haare:
    - word: Haare
      article: die
      plural: true
      split: Haa-re
      stress: 1
      ipa: ˈhaːʁə
      band: 5
      interests: [Mode]
      example: Meine Haare werden langsam grau.
      alternatives: [Haar]
    - word: Bart
      article: der
      split: Bart
      stress: 1
      ipa: baːʁt
      band: 3
      interests: [Mode]
      example: Der Bart steht dir gut.
      drawing: man-light-skin-tone-beard
      alternatives: [Vollbart]
      visible: [Mann]
    - word: Glatze
      article: die
      split: Glat-ze
      stress: 1
      ipa: ˈɡlat͡sə
      band: 2
      example: Mit Glatze braucht man im Sommer einen Hut.
      drawing: man-medium-light-skin-tone-bald
      alternatives: [Kahlkopf, Glatzkopf]
      visible: [Mann]
      close: [Locken]
    - word: Locken
      article: die
      plural: true
      split: Lo-cken
      stress: 1
      ipa: ˈlɔkn̩
      band: 2
      interests: [Mode]
      example: Die Locken hat sie von ihrer Mutter.
      drawing: woman-medium-skin-tone-curly-hair
      broader: [Haare]
      visible: [Frau]
      lookalikes: [Clown, Zopf]
      close: [Zopf]
    - word: Zopf
      article: der
      split: Zopf
      stress: 1
      ipa: t͡sɔp͡f
      band: 2
      interests: [Mode]
      example: Sie flicht ihrer Enkelin einen Zopf.
      broader: [Haare]
      visible: [Frau]
      lookalikes: [laufen, knien, einkaufen, klettern, radeln, turnen]
  Arme und Beine:
    - word: Arm
      article: der
      split: Arm
      stress: 1
      ipa: aʁm
      band: 5
      interests: [Gesundheit]
      example: Den Arm kann ich schon höher heben.
      drawing: flexed-biceps-medium-light-skin-tone
      alternatives: [Oberarm, Muskel, Bizeps]
      visible: [Hand, Ellenbogen, Faust, Schulter, Vorhang]
      close: [Bein, Fuß]
    - word: Ellenbogen
      article: der
      split: El-len-bo-gen
      stress: 1
      ipa: ˈɛlənˌboːɡn̩
      band: 2
      interests: [Gesundheit]
      example: Ich habe mir den Ellenbogen gestoßen.
      alternatives: [Ellbogen]
      visible: [Arm]
      lookalikes: [Knie]
      close: [Fuß]
    - word: Hand
      article: die
      split: Hand
      stress: 1
      ipa: hant
      band: 5
      interests: [Gesundheit]
      example: Er gibt mir zur Begrüßung die Hand.
      drawing: hand-with-fingers-splayed-medium-light-skin-tone
      visible: [Finger, Daumen]
      lookalikes: [Handschuhe]
      close: [Fuß, Bein]
    - word: Finger
      article: der
      split: Fin-ger
      stress: 1
      ipa: ˈfɪŋɐ
      band: 4
      interests: [Gesundheit]
      example: Ich habe mir in den Finger geschnitten.
      drawing: index-pointing-up-medium-skin-tone
      alternatives: [Zeigefinger]
      visible: [Hand]
      lookalikes: [zeigen]
      close: [Fuß]
    - word: Daumen
      article: der
      split: Dau-men
      stress: 1
      ipa: ˈdaʊ̯mən
      band: 3
      interests: [Gesundheit]
      example: Ich drücke dir die Daumen.
      drawing: thumbs-up-light-skin-tone
      broader: [Finger]
      visible: [Faust]
      close: [Fuß]
    - word: Faust
      article: die
      split: Faust
      stress: 1
      ipa: faʊ̯st
      band: 2
      example: Er schlägt mit der Faust auf den Tisch.
      drawing: raised-fist-medium-skin-tone
      broader: [Hand]
      close: [Fuß]
    - word: Fingerabdruck
      article: der
      split: Fin-ger-ab-druck
      stress: 1
      ipa: ˈfɪŋɐˌʔapdʁʊk
      band: 1
      interests: [Technik]
      example: Mein Handy erkennt meinen Fingerabdruck.
      drawing: fingerprint
      lookalikes: [Finger, Daumen, Hand]
    - word: Bein
      article: das
      split: Bein
      stress: 1
      ipa: baɪ̯n
      band: 4
      interests: [Gesundheit, Fußball, Sport]
      example: Das rechte Bein ist noch etwas schwach.
      drawing: leg-medium-light-skin-tone
      visible: [Knie, Fuß]
    - word: Knie
      article: das
      split: Knie
      stress: 1
      ipa: kniː
      band: 4
      interests: [Gesundheit, Fußball, Sport]
      example: Beim Treppensteigen spüre ich mein Knie.
      visible: [Bein]
      lookalikes: [Hand, Finger, Daumen, Arm]
    - word: Fuß
      article: der
      split: Fuß
      stress: 1
      ipa: fuːs
      band: 5
      interests: [Gesundheit, Fußball]
      example: Er schießt am liebsten mit dem linken Fuß.
      drawing: foot-medium-light-skin-tone
      visible: [Zeh]
    - word: Zeh
      article: der
      split: Zeh
      stress: 1
      ipa: t͡seː
      band: 2
      interests: [Gesundheit]
      example: Der Schuh drückt am großen Zeh.
      alternatives: [Zehe]
  Rumpf:
    - word: Hals
      article: der
      split: Hals
      stress: 1
      ipa: hals
      band: 4
      interests: [Gesundheit]
      example: Mein Hals kratzt seit gestern.
    - word: Schulter
      article: die
      split: Schul-ter
      stress: 1
      ipa: ˈʃʊltɐ
      band: 3
      interests: [Gesundheit]
      example: Die Übung lockert die Schulter.
    - word: Rücken
      article: der
      split: Rü-cken
      stress: 1
      ipa: ˈʁʏkn̩
      band: 4
      interests: [Gesundheit]
      example: Schwimmen ist gut für den Rücken.
      close: [Bauch]
    - word: Bauch
      article: der
      split: Bauch
      stress: 1
      ipa: baʊ̯x
      band: 4
      interests: [Gesundheit]
      example: Vor Hunger knurrt mir der Bauch.
    - word: Haut
      article: die
      split: Haut
      stress: 1
      ipa: haʊ̯t
      band: 4
      interests: [Gesundheit]
      example: Im Winter ist meine Haut trocken.
      lookalikes: [Hand, Arm, Bein, Gesicht]
  Im Körper:
    - word: Herz
      article: das
      split: Herz
      stress: 1
      ipa: hɛʁt͡s
      band: 5
      interests: [Gesundheit, Familie]
      example: Mein Herz schlägt ganz ruhig.
      drawing: red-heart
      close: [Lunge, Gehirn]
    - word: Lunge
      article: die
      split: Lun-ge
      stress: 1
      ipa: ˈlʊŋə
      band: 3
      interests: [Gesundheit]
      example: Die Ärztin hört die Lunge ab.
      drawing: lungs
      alternatives: [Lungenflügel]
      lookalikes: [Röntgenbild]
      close: [Gehirn]
    - word: Gehirn
      article: das
      split: Ge-hirn
      stress: 2
      ipa: ɡəˈhɪʁn
      band: 3
      interests: [Gesundheit]
      example: Das Gehirn lernt ein Leben lang.
      drawing: brain
      alternatives: [Hirn]
    - word: Blut
      article: das
      split: Blut
      stress: 1
      ipa: bluːt
      band: 4
      interests: [Gesundheit]
      example: Morgen früh wird mir Blut abgenommen.
      drawing: drop-of-blood
      alternatives: [Blutstropfen, Tropfen]
      lookalikes: [Tropfen, rot]
      close: [Lunge]
    - word: Schädel
      article: der
      split: Schä-del
      stress: 1
      ipa: ˈʃɛːdl̩
      band: 2
      interests: [Gesundheit]
      example: Der Schädel schützt das Gehirn.
      drawing: skull
      alternatives: [Totenkopf, Totenschädel]
      visible: [Zahn, Knochen]
      lookalikes: [Röntgenbild, Gesicht]
      close: [Lunge]
