category: Musik
groups:
  Saiteninstrumente:
    - word: Gitarre
      article: die
      split: Gi-tar-re
      stress: 2
      ipa: ɡiˈtaʁə
      band: 4
      interests: [Musik]
      example: Am Lagerfeuer spielt jemand Gitarre.
      drawing: guitar
      alternatives: [E-Gitarre, Klampfe]
      broader: [Instrument]
      lookalikes: [Banjo, Mandoline, Gitarrenkoffer]
      close: [Geige, Harfe]
    - word: Geige
      article: die
      split: Gei-ge
      stress: 1
      ipa: ˈɡaɪ̯ɡə
      band: 3
      interests: [Musik, Kultur]
      example: Vor dem Konzert stimmt sie ihre Geige.
      drawing: violin
      alternatives: [Violine]
      broader: [Instrument]
      lookalikes: [Cello]
      close: [Harfe, Flöte]
    - word: Cello
      article: das
      split: Cel-lo
      stress: 1
      ipa: ˈt͡ʃɛlo
      band: 2
      interests: [Musik, Kultur]
      example: Das Cello hat einen warmen Klang.
      alternatives: [Violoncello]
      broader: [Instrument]
      visible: [Mann, Hand, Hose, Schuh, Hemd, Bein]
      close: [Gitarre, Harfe]
    - word: Harfe
      article: die
      split: Har-fe
      stress: 1
      ipa: ˈhaʁfə
      band: 2
      interests: [Musik, Kultur]
      example: Bei der Trauung erklingt eine Harfe.
      drawing: harp
      broader: [Instrument]
      close: [Klavier]
    - word: Banjo
      article: das
      split: Ban-jo
      stress: 1
      ipa: ˈbɛnd͡ʒo
      band: 1
      interests: [Musik]
      example: Zur Jazzband gehört auch ein Banjo.
      drawing: banjo
      boss: banjo
      broader: [Instrument]
      lookalikes: [Mandoline]
      close: [Geige, Harfe]
    - word: Mandoline
      article: die
      split: Man-do-li-ne
      stress: 3
      ipa: mandoˈliːnə
      band: 1
      interests: [Musik]
      example: Mein Großvater spielte Mandoline.
      broader: [Instrument]
      close: [Geige, Harfe]
  Blasinstrumente:
    - word: Flöte
      article: die
      split: Flö-te
      stress: 1
      ipa: ˈfløːtə
      band: 3
      interests: [Musik]
      example: Als Kind habe ich Flöte gelernt.
      drawing: flute
      boss: recorder04
      alternatives: [Blockflöte, Querflöte]
      broader: [Instrument]
      lookalikes: [Klarinette]
      close: [Trompete, Mundharmonika]
    - word: Trompete
      article: die
      split: Trom-pe-te
      stress: 2
      ipa: tʁɔmˈpeːtə
      band: 3
      interests: [Musik, Feste]
      example: Er bläst im Musikverein die Trompete.
      drawing: trumpet
      broader: [Instrument]
      lookalikes: [Posaune, Tuba, Horn]
      close: [Saxofon]
    - word: Posaune
      article: die
      split: Po-sau-ne
      stress: 2
      ipa: poˈzaʊ̯nə
      band: 2
      interests: [Musik]
      example: Für die Posaune braucht man lange Arme.
      drawing: trombone
      broader: [Instrument]
      lookalikes: [Tuba, Horn]
      close: [Saxofon, Flöte]
    - word: Tuba
      article: die
      split: Tu-ba
      stress: 1
      ipa: ˈtuːba
      band: 1
      interests: [Musik, Feste]
      example: Die Tuba spielt die tiefsten Töne.
      alternatives: [Tenorhorn, Bariton]
      broader: [Instrument]
      visible: [Gras, Wiese]
      lookalikes: [Horn]
      close: [Saxofon, Klarinette]
    - word: Horn
      article: das
      split: Horn
      stress: 1
      ipa: hɔʁn
      band: 2
      interests: [Musik, Landleben]
      example: Der Jäger stößt ins Horn.
      drawing: postal-horn
      alternatives: [Posthorn, Jagdhorn, Waldhorn]
      broader: [Instrument]
      lookalikes: [Post, Geweih, Stier, Ziege, Kuh, Büffel]
      close: [Flöte, Saxofon]
    - word: Saxofon
      article: das
      split: Sa-xo-fon
      stress: 3
      ipa: zaksoˈfoːn
      band: 2
      interests: [Musik]
      example: Jetzt kommt das Solo auf dem Saxofon.
      drawing: saxophone
      boss: saxophone
      alternatives: [Saxophon]
      broader: [Instrument]
      close: [Klarinette, Flöte]
    - word: Klarinette
      article: die
      split: Kla-ri-net-te
      stress: 3
      ipa: klaʁiˈnɛtə
      band: 2
      interests: [Musik]
      example: Die Klarinette beginnt ganz leise.
      broader: [Instrument]
      visible: [Hand, Finger, Noten, Frau, Papier]
      close: [Trompete]
    - word: Mundharmonika
      article: die
      split: Mund-har-mo-ni-ka
      stress: 1
      ipa: ˈmʊnthaʁˌmoːnika
      band: 1
      interests: [Musik]
      example: Die Mundharmonika passt in jede Jackentasche.
      boss: harmonica
      broader: [Instrument]
      close: [Akkordeon]
    - word: Dudelsack
      article: der
      split: Du-del-sack
      stress: 1
      ipa: ˈduːdl̩ˌzak
      band: 1
      interests: [Musik, Reisen]
      example: In Schottland haben wir einen Dudelsack gehört.
      broader: [Instrument]
      close: [Akkordeon, Trompete]
  Tasten und Schlagwerk:
    - word: Klavier
      article: das
      split: Kla-vier
      stress: 2
      ipa: klaˈviːɐ̯
      band: 4
      interests: [Musik, Kultur]
      example: Sie übt jeden Tag eine Stunde Klavier.
      drawing: musical-keyboard
      boss: grandpiano
      alternatives: [Piano, Flügel, Tasten, Klaviertasten]
      broader: [Instrument]
      lookalikes: [Keyboard, Orgel, Akkordeon]
      close: [Gitarre, Geige]
    - word: Keyboard
      article: das
      split: Key-board
      stress: 1
      ipa: ˈkiːˌbɔːɐ̯t
      band: 2
      interests: [Musik, Technik]
      example: Auf dem Keyboard spiele ich mit Kopfhörern.
      boss: keyboard
      alternatives: [E-Piano]
      broader: [Instrument]
      lookalikes: [Orgel]
      close: [Xylofon, Schlagzeug]
    - word: Orgel
      article: die
      split: Or-gel
      stress: 1
      ipa: ˈɔʁɡl̩
      band: 2
      interests: [Musik, Kultur]
      example: In der Kirche setzt die Orgel ein.
      alternatives: [Kirchenorgel]
      broader: [Instrument]
      visible: [Kirche]
      close: [Harfe, Akkordeon]
    - word: Akkordeon
      article: das
      split: Ak-kor-de-on
      stress: 2
      ipa: aˈkɔʁdeɔn
      band: 2
      interests: [Musik, Feste]
      example: Zum Seemannslied gehört ein Akkordeon.
      drawing: accordion
      boss: accordion01
      alternatives: [Ziehharmonika, Schifferklavier, Handharmonika, Quetschkommode]
      broader: [Instrument]
      close: [Gitarre]
    - word: Trommel
      article: die
      split: Trom-mel
      stress: 1
      ipa: ˈtʁɔml̩
      band: 3
      interests: [Musik, Fußball, Feste]
      example: Im Fanblock schlägt einer die Trommel.
      drawing: drum
      broader: [Instrument]
      visible: [Trommelstöcke]
      lookalikes: [Tamburin]
      close: [Rasseln, Trompete]
    - word: Schlagzeug
      article: das
      split: Schlag-zeug
      stress: 1
      ipa: ˈʃlaːkˌt͡sɔɪ̯k
      band: 2
      interests: [Musik]
      example: Der Nachbarsjunge übt Schlagzeug.
      boss: drumset
      broader: [Instrument]
      visible: [Trommel]
      lookalikes: [Trommelstöcke, Tamburin]
      close: [Gitarre, Xylofon]
    - word: Tamburin
      article: das
      split: Tam-bu-rin
      stress: 3
      ipa: tambuˈʁiːn
      band: 1
      interests: [Musik]
      example: Die Tänzerin schlägt das Tamburin.
      boss: tambourine03
      alternatives: [Schellentrommel, Trommel]
      broader: [Instrument]
      close: [Triangel, Rasseln]
    - word: Triangel
      article: die
      split: Tri-an-gel
      stress: 1
      ipa: ˈtʁiːʔaŋl̩
      band: 1
      interests: [Musik]
      example: Ganz am Schluss erklingt die Triangel.
      boss: triangle
      broader: [Instrument]
      close: [Xylofon, Glocke]
    - word: Xylofon
      article: das
      split: Xy-lo-fon
      stress: 3
      ipa: ksyloˈfoːn
      band: 1
      interests: [Musik]
      example: Das Xylofon hat Klangstäbe aus Holz.
      boss: xylophone
      alternatives: [Xylophon]
      broader: [Instrument]
      close: [Trommel]
    - word: Rasseln
      article: die
      plural: true
      split: Ras-seln
      stress: 1
      ipa: ˈʁasl̩n
      band: 1
      interests: [Musik]
      example: Die Rasseln geben den Takt vor.
      drawing: maracas
      alternatives: [Rassel, Maracas, Rumbarasseln]
      broader: [Instrument]
      close: [Glocke]
    - word: Glocke
      article: die
      split: Glo-cke
      stress: 1
      ipa: ˈɡlɔkə
      band: 3
      interests: [Musik, Feste, Kultur]
      example: Um zwölf Uhr läutet die Glocke.
      drawing: bell
      alternatives: [Kirchenglocke]
      broader: [Instrument]
      visible: [Mauer, Stein]
      lookalikes: [Kirchturm, Kirche]
      close: [Trommel]
  Musik machen:
    - word: Instrument
      article: das
      split: In-stru-ment
      stress: 3
      ipa: ɪnstʁuˈmɛnt
      band: 3
      interests: [Musik]
      example: Spielen Sie ein Instrument?
      alternatives: [Musikinstrument]
    - word: Musik
      article: die
      split: Mu-sik
      stress: 2
      ipa: muˈziːk
      band: 5
      interests: [Musik, Kultur, Feste]
      example: Beim Kochen höre ich gern Musik.
      lookalikes: [Noten, Lied, Instrument, Notenschlüssel, Radio, singen, hören]
    - word: Lied
      article: das
      split: Lied
      stress: 1
      ipa: liːt
      band: 4
      interests: [Musik, Feste]
      example: Dieses Lied kenne ich auswendig.
      lookalikes: [Noten, singen]
    - word: Chor
      article: der
      split: Chor
      stress: 1
      ipa: koːɐ̯
      band: 3
      interests: [Musik, Kultur]
      example: Donnerstags probt unser Chor.
      lookalikes: [singen, Sängerin]
    - word: Konzert
      article: das
      split: Kon-zert
      stress: 2
      ipa: kɔnˈt͡sɛʁt
      band: 3
      interests: [Musik, Kultur]
      example: Das Konzert beginnt um acht.
      lookalikes: [Musik, Chor]
      close: [Theater]
    - word: Noten
      article: die
      plural: true
      split: No-ten
      stress: 1
      ipa: ˈnoːtn̩
      band: 3
      interests: [Musik]
      example: Ich singe lieber nach Noten.
      drawing: musical-notes
      boss: musicsheet
      alternatives: [Notenblatt, Musiknoten]
      visible: [Papier, Blatt]
      lookalikes: [Notenschlüssel, singen, hören]
      close: [Notenständer, Buch]
    - word: Notenschlüssel
      article: der
      split: No-ten-schlüs-sel
      stress: 1
      ipa: ˈnoːtn̩ˌʃlʏsl̩
      band: 1
      interests: [Musik]
      example: Am Anfang der Zeile steht der Notenschlüssel.
      drawing: musical-score
      alternatives: [Violinschlüssel]
      lookalikes: [Schlüssel]
      close: [Mikrofon]
    - word: Notenständer
      article: der
      split: No-ten-stän-der
      stress: 1
      ipa: ˈnoːtn̩ˌʃtɛndɐ
      band: 1
      interests: [Musik]
      example: Ich stelle den Notenständer etwas höher.
      boss: musicstand
      alternatives: [Notenpult]
      close: [Gitarrenkoffer]
    - word: Trommelstöcke
      article: die
      plural: true
      split: Trom-mel-stö-cke
      stress: 1
      ipa: ˈtʁɔml̩ˌʃtœkə
      band: 1
      interests: [Musik]
      example: Er wirbelt die Trommelstöcke durch die Luft.
      boss: drumstick
      alternatives: [Schlagzeugstöcke, Trommelschlägel, Stöcke]
      lookalikes: [Stäbchen, Zahnstocher]
      close: [Triangel]
    - word: Gitarrenkoffer
      article: der
      split: Gi-tar-ren-kof-fer
      stress: 2
      ipa: ɡiˈtaʁənˌkɔfɐ
      band: 1
      interests: [Musik]
      example: Der Straßenmusiker klappt seinen Gitarrenkoffer auf.
      boss: guitarcase
      alternatives: [Gitarrenkasten]
      broader: [Koffer]
      lookalikes: [Geige, Cello]
      close: [Trommel]
    - word: Mikrofon
      article: das
      split: Mi-kro-fon
      stress: 3
      ipa: mikʁoˈfoːn
      band: 3
      interests: [Musik, Technik]
      example: Sprechen Sie bitte ins Mikrofon.
      drawing: microphone
      boss: microphone01
      alternatives: [Mikro, Mikrophon]
      lookalikes: [singen, Sängerin]
      close: [Kopfhörer, Lautsprecher]
  Musik hören:
    - word: Radio
      article: das
      split: Ra-di-o
      stress: 1
      ipa: ˈʁaːdio
      band: 4
      interests: [Musik, Technik, Fußball]
      example: Samstags höre ich die Bundesliga im Radio.
      drawing: radio
      alternatives: [Kofferradio, Radiogerät]
      visible: [Antenne, Lautsprecher]
      lookalikes: [hören]
      close: [Kopfhörer]
    - word: Kopfhörer
      article: der
      split: Kopf-hö-rer
      stress: 1
      ipa: ˈkɔp͡fˌhøːʁɐ
      band: 3
      interests: [Musik, Technik]
      example: Im Zug setze ich den Kopfhörer auf.
      drawing: headphone
      lookalikes: [hören]
      close: [Lautsprecher, Hörgerät]
    - word: Lautsprecher
      article: der
      split: Laut-spre-cher
      stress: 1
      ipa: ˈlaʊ̯tˌʃpʁɛçɐ
      band: 3
      interests: [Musik, Technik]
      example: Aus dem Lautsprecher kommt eine Durchsage.
      drawing: speaker-high-volume
      boss: speaker04
      alternatives: [Box, Lautsprecherbox]
      lookalikes: [laut]
      close: [CD]
    - word: CD
      article: die
      split: C-D
      stress: 2
      ipa: t͡seːˈdeː
      band: 3
      interests: [Musik, Technik]
      example: Leg doch die CD mit den Schlagern ein.
      drawing: optical-disk
      boss: cd
      alternatives: [DVD]
      close: [Schallplatte, Radio]
    - word: Schallplatte
      article: die
      split: Schall-plat-te
      stress: 1
      ipa: ˈʃalˌplatə
      band: 2
      interests: [Musik]
      example: Diese Schallplatte habe ich seit meiner Jugend.
      boss: record
      alternatives: [Platte, Langspielplatte, LP]
      close: [Radio]
