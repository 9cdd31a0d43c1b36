category: Getränke
groups:
  Ohne Alkohol:
    - word: Getränk
      article: das
      split: Ge-tränk
      stress: 2
      ipa: ɡəˈtʁɛŋk
      band: 3
      interests: [Einkaufen, Feste]
      example: Welches Getränk darf ich Ihnen bringen?
      lookalikes: [Flasche, Becher]
    - word: Wasser
      article: das
      split: Was-ser
      stress: 1
      ipa: ˈvasɐ
      band: 5
      interests: [Gesundheit, Natur, Sport]
      example: Ich hätte gern ein Glas Wasser.
      broader: [Getränk]
      lookalikes: [Eiswürfel]
      close: [Saft, Milch]
    - word: Kaffee
      article: der
      split: Kaf-fee
      stress: 1
      ipa: ˈkafe
      band: 5
      interests: [Haushalt, Familie, Kochen]
      example: Morgens brauche ich erst einmal einen Kaffee.
      drawing: hot-beverage
      alternatives: [Kaffeetasse, Tasse Kaffee]
      broader: [Getränk]
      visible: [Tasse, Teller, Geschirr, Becher]
      lookalikes: [Tee, Kakao]
      close: [Milch, Saft, Bier]
    - word: Tee
      article: der
      split: Tee
      stress: 1
      ipa: teː
      band: 5
      interests: [Gesundheit, Haushalt, Kochen]
      example: Der Tee muss fünf Minuten ziehen.
      drawing: teacup-without-handle
      alternatives: [Kräutertee, Tasse Tee]
      broader: [Getränk]
      visible: [Tasse, Glas, Becher, Sieb]
      lookalikes: [Teebeutel, Teekanne]
      close: [Milch, Saft]
    - word: Teebeutel
      article: der
      split: Tee-beu-tel
      stress: 1
      ipa: ˈteːˌbɔɪ̯tl̩
      band: 2
      interests: [Haushalt, Kochen]
      example: Ich hänge den Teebeutel in die Tasse.
      broader: [Getränk]
      lookalikes: [Beutel]
      close: [Kaffeekanne, Tasse]
    - word: Milch
      article: die
      split: Milch
      stress: 1
      ipa: mɪlç
      band: 5
      interests: [Einkaufen, Landleben, Kochen]
      example: Wir haben keine Milch mehr im Kühlschrank.
      drawing: glass-of-milk
      alternatives: [Glas Milch]
      broader: [Getränk]
      visible: [Glas, Becher]
      close: [Saft, Kaffee, Tee]
    - word: Saft
      article: der
      split: Saft
      stress: 1
      ipa: zaft
      band: 4
      interests: [Einkaufen, Familie]
      example: Aus unseren Äpfeln pressen wir Saft.
      drawing: beverage-box
      alternatives: [Trinkpäckchen, Fruchtsaft, Orangensaft, Apfelsaft]
      broader: [Getränk]
      visible: [Obst]
      lookalikes: [Limonade]
      close: [Milch, Tee]
    - word: Kakao
      article: der
      split: Ka-kao
      stress: 2
      ipa: kaˈkaʊ̯
      band: 3
      interests: [Familie]
      example: Nach dem Spaziergang wärmt uns ein Kakao.
      broader: [Getränk]
      lookalikes: [Schokolade]
      close: [Milch, Tee]
    - word: Limonade
      article: die
      split: Li-mo-na-de
      stress: 3
      ipa: limoˈnaːdə
      band: 2
      interests: [Einkaufen, Feste]
      example: Die Limonade ist mir zu süß.
      alternatives: [Limo, Brause]
      broader: [Getränk]
      lookalikes: [Cocktail]
      close: [Wasser, Milch]
  Mit Alkohol:
    - word: Bier
      article: das
      split: Bier
      stress: 1
      ipa: biːɐ̯
      band: 5
      interests: [Fußball, Feste, Einkaufen]
      example: Nach dem Spiel trinken wir ein Bier.
      drawing: beer-mug
      boss: pintofbeer
      alternatives: [Bierglas, Bierkrug]
      broader: [Getränk]
      visible: [Glas, Bierkrug, Krug]
      close: [Wein, Sekt, Saft]
    - word: Wein
      article: der
      split: Wein
      stress: 1
      ipa: vaɪ̯n
      band: 4
      interests: [Feste, Kochen, Einkaufen]
      example: Zum Essen trinken wir ein Glas Wein.
      drawing: wine-glass
      boss: bottleofwhitewine
      alternatives: [Rotwein, Weißwein, Weinglas, Weinflasche]
      broader: [Getränk]
      visible: [Glas, Flasche]
      lookalikes: [Sekt, Saft]
      close: [Bier, Cocktail]
    - word: Sekt
      article: der
      split: Sekt
      stress: 1
      ipa: zɛkt
      band: 3
      interests: [Feste]
      example: Um Mitternacht stoßen wir mit Sekt an.
      drawing: bottle-with-popping-cork
      alternatives: [Champagner, Sektflasche]
      broader: [Getränk]
      visible: [Flasche, Korken]
      close: [Bier, Cocktail]
    - word: Cocktail
      article: der
      split: Cock-tail
      stress: 1
      ipa: ˈkɔkteːl
      band: 2
      interests: [Feste, Reisen]
      example: An der Hotelbar bestelle ich einen Cocktail.
      drawing: tropical-drink
      broader: [Getränk]
      visible: [Glas, Orange, Saft]
      lookalikes: [Whisky]
      close: [Bier, Sekt]
    - word: Whisky
      article: der
      split: Whis-ky
      stress: 1
      ipa: ˈvɪski
      band: 2
      interests: [Feste]
      example: Dieser Whisky kommt aus Schottland.
      drawing: tumbler-glass
      alternatives: [Whiskey, Schnaps]
      broader: [Getränk]
      visible: [Glas]
      lookalikes: [Tee, Saft]
      close: [Bier, Wein]
