category: Sport
groups:
  Fußball:
    - word: Fußball
      article: der
      split: Fuß-ball
      stress: 1
      ipa: ˈfuːsˌbal
      band: 5
      interests: [Fußball, Sport]
      example: Der Fußball landet in Nachbars Garten.
      drawing: soccer-ball
      boss: soccerball
      alternatives: [Ball]
      broader: [Ball]
      lookalikes: [schießen, köpfen, Fußballer, Mannschaft, Schiedsrichter, Torwart, spielen, Stadion]
      close: [Basketball, Golfball]
    - word: Tor
      key: Tor (Fußball)
      article: das
      split: Tor
      stress: 1
      ipa: toːɐ̯
      band: 4
      interests: [Fußball, Sport]
      example: Der Ball fliegt knapp am Tor vorbei.
      drawing: goal-net
      alternatives: [Fußballtor]
      lookalikes: [Stadion, Torwart, schießen]
      close: [Basketballkorb, Fahne]
    - word: Eckfahne
      article: die
      split: Eck-fah-ne
      stress: 1
      ipa: ˈɛkˌfaːnə
      band: 1
      interests: [Fußball]
      example: Er legt sich den Ball an der Eckfahne zurecht.
      scene: green-square 50 50 100; triangular-flag 60 42 60; soccer-ball 28 74 26
      alternatives: [Ecke, Eckball, Fahne]
      broader: [Fahne]
      visible: [Fußball, Gras, Wiese]
      lookalikes: [Golf]
      close: [Tor (Fußball)]
    - word: Elfmeter
      article: der
      split: Elf-me-ter
      stress: 2
      ipa: ɛlfˈmeːtɐ
      band: 2
      interests: [Fußball]
      example: In der letzten Minute gibt es einen Elfmeter.
      alternatives: [Strafstoß, Elfer]
      lookalikes: [Torwart, Fußballer, Fußball, Tor (Fußball)]
    - word: Verein
      article: der
      split: Ver-ein
      stress: 2
      ipa: fɛɐ̯ˈʔaɪ̯n
      band: 4
      interests: [Fußball, Sport, Musik]
      example: Seit vierzig Jahren bin ich im selben Verein.
      lookalikes: [Mannschaft]
    - word: Kicker
      article: der
      split: Ki-cker
      stress: 1
      ipa: ˈkɪkɐ
      band: 2
      interests: [Fußball, Spiele]
      example: Im Vereinsheim steht ein Kicker.
      boss: foosballtable
      alternatives: [Tischfußball, Tischkicker, Kickertisch]
      lookalikes: [Fußball, Fußballer, Tisch, Mannschaft]
      close: [Billardtisch, Tischtennisplatte]
  Wettkampf:
    - word: Pokal
      article: der
      split: Po-kal
      stress: 2
      ipa: poˈkaːl
      band: 3
      interests: [Fußball, Sport]
      example: Der Kapitän hebt den Pokal in die Höhe.
      drawing: trophy
      boss: trophy01
      alternatives: [Trophäe]
      lookalikes: [gewinnen]
      close: [Medaille, Krone]
    - word: Medaille
      article: die
      split: Me-dail-le
      stress: 2
      ipa: meˈdaljə
      band: 2
      interests: [Sport, Fußball]
      example: Jeder im Team bekommt eine Medaille.
      drawing: sports-medal
      alternatives: [Goldmedaille, Orden]
      visible: [Stern]
      lookalikes: [gewinnen]
      close: [Fahne]
    - word: Sieger
      article: der
      split: Sie-ger
      stress: 1
      ipa: ˈziːɡɐ
      band: 3
      interests: [Sport, Fußball]
      example: Der Sieger strahlt über das ganze Gesicht.
      scene: man-raising-hand-medium-skin-tone 40 54 78; trophy 78 70 44; 1st-place-medal 42 84 24
      alternatives: [Gewinner, Meister]
      visible: [Pokal, Medaille, Mann, Hand, Arm, Kopf, Gesicht]
      lookalikes: [winken, gewinnen, jubeln, Schiedsrichter, Fußballer, glücklich, Fan]
      close: [Torwart]
    - word: Fahne
      article: die
      split: Fah-ne
      stress: 1
      ipa: ˈfaːnə
      band: 3
      interests: [Fußball, Feste, Meer]
      example: Vor dem Stadion weht eine Fahne.
      drawing: triangular-flag
      boss: flag
      alternatives: [Flagge, Wimpel, Fähnchen]
      close: [Drachen, Megafon]
    - word: Megafon
      article: das
      split: Me-ga-fon
      stress: 3
      ipa: meːɡaˈfoːn
      band: 1
      interests: [Fußball, Sport]
      example: Mit dem Megafon feuert er die Fans an.
      drawing: loudspeaker
      boss: megaphone
      alternatives: [Megaphon, Flüstertüte, Sprachrohr]
      lookalikes: [Lautsprecher]
      close: [Mikrofon, Trompete]
    - word: Zielscheibe
      article: die
      split: Ziel-schei-be
      stress: 1
      ipa: ˈt͡siːlˌʃaɪ̯bə
      band: 2
      interests: [Sport, Spiele]
      example: Der Pfeil trifft die Mitte der Zielscheibe.
      drawing: bullseye
      alternatives: [Dartscheibe, Schießscheibe, Scheibe, Dart]
      visible: [Pfeil, Baum, Wald]
      lookalikes: [schießen]
      close: [Tor (Fußball), Frisbee]
    - word: Bogen
      article: der
      split: Bo-gen
      stress: 1
      ipa: ˈboːɡn̩
      band: 2
      interests: [Sport]
      example: Sie spannt den Bogen und zielt.
      drawing: bow-and-arrow
      alternatives: [Pfeil und Bogen, Flitzebogen]
      visible: [Pfeil]
      lookalikes: [Geige, Cello, Zielscheibe, schießen]
      close: [Bumerang, Angel]
  Ballsport:
    - word: Ball
      article: der
      split: Ball
      stress: 1
      ipa: bal
      band: 5
      interests: [Fußball, Sport, Spiele]
      example: Wirf mir den Ball zu!
      drawing: volleyball
      alternatives: [Volleyball]
      visible: [Sand, Strand]
      lookalikes: [Billardkugel, Bowlingkugel, Murmel, Spielzeug, werfen, spielen, schießen, köpfen, jonglieren, Fußballer, Mannschaft, Schiedsrichter, Torwart, golfen]
      close: [Frisbee]
    - word: Basketball
      article: der
      split: Bas-ket-ball
      stress: 1
      ipa: ˈbaːskətˌbal
      band: 2
      interests: [Sport]
      example: Der Basketball springt vom Ring zurück.
      drawing: basketball
      boss: basketball01
      alternatives: [Ball]
      broader: [Ball]
      lookalikes: [Basketballkorb, Bowlingkugel, werfen]
      close: [Golfball]
    - word: Basketballkorb
      article: der
      split: Bas-ket-ball-korb
      stress: 1
      ipa: ˈbaːskətbalˌkɔʁp
      band: 1
      interests: [Sport]
      example: Über der Garage hängt ein Basketballkorb.
      boss: basketballhoop01
      alternatives: [Korb]
      close: [Tischtennisplatte]
    - word: Baseball
      article: der
      split: Base-ball
      stress: 1
      ipa: ˈbɛɪ̯sbɔːl
      band: 1
      interests: [Sport]
      example: Ein Baseball hat rote Nähte.
      drawing: baseball
      alternatives: [Ball]
      broader: [Ball]
      lookalikes: [Golfball]
      close: [Fußball, Basketball]
    - word: Golfball
      article: der
      split: Golf-ball
      stress: 1
      ipa: ˈɡɔlfˌbal
      band: 1
      interests: [Sport]
      example: Der Golfball rollt knapp am Loch vorbei.
      boss: golfball
      alternatives: [Ball]
      broader: [Ball]
      lookalikes: [Golf, Tischtennisschläger, golfen]
      close: [Federball]
    - word: Golf
      article: das
      split: Golf
      stress: 1
      ipa: ɡɔlf
      band: 2
      interests: [Sport]
      example: Im Ruhestand hat sie mit Golf angefangen.
      drawing: flag-in-hole
      alternatives: [Golfplatz, Golfloch]
      visible: [Fahne, Gras, Wiese]
      lookalikes: [golfen, Auto]
      close: [Tennisschläger, Tor (Fußball)]
    - word: Federball
      article: der
      split: Fe-der-ball
      stress: 1
      ipa: ˈfeːdɐˌbal
      band: 2
      interests: [Sport, Spiele]
      example: Der Wind trägt den Federball davon.
      alternatives: [Badmintonball]
      lookalikes: [Ball, Feder]
      close: [Frisbee]
    - word: Federballschläger
      article: der
      split: Fe-der-ball-schlä-ger
      stress: 1
      ipa: ˈfeːdɐbalˌʃlɛːɡɐ
      band: 1
      interests: [Sport, Spiele]
      example: Ich packe auch einen Federballschläger ein.
      drawing: badminton
      boss: badmintonracket
      alternatives: [Badmintonschläger, Schläger, Federball, Badminton]
      visible: [Federball]
      lookalikes: [Tennisschläger, Kescher]
      close: [Eishockeyschläger, Tischtennisschläger]
    - word: Tennisschläger
      article: der
      split: Ten-nis-schlä-ger
      stress: 1
      ipa: ˈtɛnɪsˌʃlɛːɡɐ
      band: 2
      interests: [Sport]
      example: Mein Tennisschläger ist frisch bespannt.
      drawing: tennis
      boss: tennisracket
      alternatives: [Schläger, Tennis]
      visible: [Ball]
      lookalikes: [Kescher]
      close: [Eishockeyschläger]
    - word: Tischtennisschläger
      article: der
      split: Tisch-ten-nis-schlä-ger
      stress: 1
      ipa: ˈtɪʃtɛnɪsˌʃlɛːɡɐ
      band: 1
      interests: [Sport, Spiele]
      example: Der Tischtennisschläger hat einen roten Belag.
      drawing: ping-pong
      alternatives: [Schläger, Tischtennis, Kelle]
      visible: [Ball]
      lookalikes: [Kelle, Tennisschläger]
      close: [Eishockeyschläger]
    - word: Tischtennisplatte
      article: die
      split: Tisch-ten-nis-plat-te
      stress: 1
      ipa: ˈtɪʃtɛnɪsˌplatə
      band: 1
      interests: [Sport, Spiele]
      example: Im Park steht eine Tischtennisplatte.
      boss: pingpongtable
      alternatives: [Tischtennistisch, Tischtennis]
      lookalikes: [Tisch]
      close: [Billardtisch]
  Wintersport:
    - word: Skier
      article: die
      plural: true
      split: Ski-er
      stress: 1
      ipa: ˈʃiːɐ
      band: 3
      interests: [Sport, Reisen]
      example: Vor dem Urlaub lasse ich die Skier wachsen.
      boss: downhillski
      alternatives: [Ski, Schi, Schier]
      lookalikes: [Ski fahren]
      close: [Snowboard, Schlitten, Skistöcke]
    - word: Skistöcke
      article: die
      plural: true
      split: Ski-stö-cke
      stress: 1
      ipa: ˈʃiːˌʃtœkə
      band: 1
      interests: [Sport]
      example: Mit den Handschuhen halte ich die Skistöcke fest.
      boss: skipole
      alternatives: [Stöcke, Skistecken]
      lookalikes: [Krücke, Ski fahren]
      close: [Eishockeyschläger, Paddel]
    - word: Skibrille
      article: die
      split: Ski-bril-le
      stress: 1
      ipa: ˈʃiːˌbʁɪlə
      band: 1
      interests: [Sport]
      example: Bei Schneefall setze ich die Skibrille auf.
      boss: skigoggles01
      alternatives: [Schneebrille, Brille]
      broader: [Brille]
      lookalikes: [Sonnenbrille, Taucherbrille, Ski fahren]
      close: [Helm, Skistöcke]
    - word: Snowboard
      article: das
      split: Snow-board
      stress: 1
      ipa: ˈsnoːˌbɔːɐ̯t
      band: 1
      interests: [Sport]
      example: Mein Sohn fährt lieber Snowboard.
      boss: snowboard
      lookalikes: [surfen, Ski fahren]
      close: [Skateboard, Schlitten]
    - word: Schlitten
      article: der
      split: Schlit-ten
      stress: 1
      ipa: ˈʃlɪtn̩
      band: 3
      interests: [Sport, Familie]
      example: Wir ziehen den Schlitten den Hang hinauf.
      drawing: sled
      alternatives: [Rodel]
      visible: [Holz]
      close: [Schlittschuh]
    - word: Schlittschuh
      article: der
      split: Schlitt-schuh
      stress: 1
      ipa: ˈʃlɪtˌʃuː
      band: 2
      interests: [Sport]
      example: Der linke Schlittschuh drückt.
      drawing: ice-skate
      alternatives: [Schlittschuhe]
      broader: [Schuh]
      lookalikes: [Stiefel, Rollschuh]
      close: [Skier]
    - word: Eishockeyschläger
      article: der
      split: Eis-ho-ckey-schlä-ger
      stress: 1
      ipa: ˈaɪ̯shɔkiˌʃlɛːɡɐ
      band: 1
      interests: [Sport]
      example: Mit dem Eishockeyschläger schießt er den Puck ins Tor.
      drawing: ice-hockey
      boss: hockeystick
      alternatives: [Hockeyschläger, Schläger, Eishockey]
      close: [Schlittschuh]
  Bewegung und Training:
    - word: Skateboard
      article: das
      split: Skate-board
      stress: 1
      ipa: ˈskeːtˌbɔːɐ̯t
      band: 2
      interests: [Sport]
      example: Sie rollt mit dem Skateboard zur Schule.
      drawing: skateboard
      boss: skateboard
      alternatives: [Rollbrett]
      visible: [Rad]
      close: [Rollschuh, Roller]
    - word: Rollschuh
      article: der
      split: Roll-schuh
      stress: 1
      ipa: ˈʁɔlˌʃuː
      band: 2
      interests: [Sport, Spiele]
      example: An meinem Rollschuh fehlt eine Rolle.
      drawing: roller-skate
      boss: rollerblade
      alternatives: [Rollschuhe, Inliner, Inlineskate]
      broader: [Schuh]
      visible: [Rad]
      lookalikes: [Stiefel, Turnschuh]
      close: [Roller]
    - word: Heimtrainer
      article: der
      split: Heim-trai-ner
      stress: 1
      ipa: ˈhaɪ̯mˌtʁɛːnɐ
      band: 2
      interests: [Sport, Gesundheit]
      example: Jeden Morgen sitze ich zehn Minuten auf dem Heimtrainer.
      boss: exercisebike
      alternatives: [Hometrainer, Ergometer, Trimmrad]
      visible: [Sattel, Rad]
      lookalikes: [Fahrrad, radeln, Trainer, Laufband]
      close: [Laufband]
    - word: Laufband
      article: das
      split: Lauf-band
      stress: 1
      ipa: ˈlaʊ̯fˌbant
      band: 2
      interests: [Sport, Gesundheit]
      example: In der Reha übe ich auf dem Laufband.
      boss: treadmill
      lookalikes: [laufen]
      close: [Trampolin]
    - word: Trampolin
      article: das
      split: Tram-po-lin
      stress: 1
      ipa: ˈtʁampoliːn
      band: 2
      interests: [Sport, Garten]
      example: Die Kinder hüpfen auf dem Trampolin.
      boss: trampoline
      close: [Springseil, Schaukel]
    - word: Springseil
      article: das
      split: Spring-seil
      stress: 1
      ipa: ˈʃpʁɪŋˌzaɪ̯l
      band: 2
      interests: [Sport, Spiele]
      example: Boxer trainieren oft mit dem Springseil.
      boss: skippingrope
      alternatives: [Sprungseil, Hüpfseil, Seil]
      lookalikes: [Schnur, Spielzeug]
      close: [Hula-Hoop-Reifen]
    - word: Hula-Hoop-Reifen
      article: der
      split: Hu-la=Hoop=Rei-fen
      stress: 3
      ipa: huːlaˈhʊpˌʁaɪ̯fn̩
      band: 1
      interests: [Sport, Spiele]
      example: Sie lässt den Hula-Hoop-Reifen um die Hüfte kreisen.
      boss: hulahoop
      alternatives: [Reifen, Hula-Hoop, Gymnastikreifen]
      lookalikes: [Reifen, Ring, Spielzeug]
      close: [Frisbee]
    - word: Boxsack
      article: der
      split: Box-sack
      stress: 1
      ipa: ˈbɔksˌzak
      band: 1
      interests: [Sport]
      example: Am Boxsack werde ich meinen Ärger los.
      boss: punchingbag
      alternatives: [Sandsack]
      visible: [Kette]
      lookalikes: [Beutel]
      close: [Boxhandschuh, Trampolin]
    - word: Boxhandschuh
      article: der
      split: Box-hand-schuh
      stress: 1
      ipa: ˈbɔkshantˌʃuː
      band: 1
      interests: [Sport]
      example: Der Trainer schnürt ihm den Boxhandschuh zu.
      drawing: boxing-glove
      alternatives: [Boxhandschuhe]
      lookalikes: [Handschuhe, Faust, Schuh]
      close: [Schlittschuh]
    - word: Fallschirm
      article: der
      split: Fall-schirm
      stress: 1
      ipa: ˈfalˌʃɪʁm
      band: 2
      interests: [Sport]
      example: Der Fallschirm öffnet sich rechtzeitig.
      drawing: parachute
      alternatives: [Fallschirmspringer, Gleitschirm]
      lookalikes: [fliegen]
      close: [Drachen]
  Wassersport:
    - word: Kajak
      article: das
      split: Ka-jak
      stress: 1
      ipa: ˈkaːjak
      band: 1
      interests: [Sport, Meer, Natur]
      example: Mit dem Kajak fahren wir den Fluss hinunter.
      alternatives: [Kanu, Paddelboot, Boot]
      broader: [Boot]
      visible: [Mann, Paddel, Wasser, Meer, See]
      lookalikes: [Kanu, rudern]
      close: [Segelboot]
    - word: Paddel
      article: das
      split: Pad-del
      stress: 1
      ipa: ˈpadl̩
      band: 2
      interests: [Sport, Meer]
      example: Er taucht das Paddel ruhig ins Wasser.
      boss: canoepaddle02
      alternatives: [Ruder]
      visible: [Holz]
      lookalikes: [rudern, Kochlöffel]
      close: [Angel, Anker]
    - word: Taucherbrille
      article: die
      split: Tau-cher-bril-le
      stress: 1
      ipa: ˈtaʊ̯xɐˌbʁɪlə
      band: 2
      interests: [Meer, Sport, Reisen]
      example: Durch die Taucherbrille sehe ich bunte Fische.
      drawing: diving-mask
      alternatives: [Tauchmaske, Tauchermaske, Schnorchel]
      broader: [Brille]
      lookalikes: [Maske]
      close: [Rettungsring, Badeanzug]
    - word: Angel
      article: die
      split: An-gel
      stress: 1
      ipa: ˈaŋl̩
      band: 3
      interests: [Natur, Meer, Sport]
      example: Im Morgengrauen wirft er die Angel aus.
      drawing: fishing-pole
      boss: fishingrod
      alternatives: [Angelrute]
      visible: [Fisch, Haken, Schnur]
      lookalikes: [angeln]
      close: [Kescher]
    - word: Kescher
      article: der
      split: Ke-scher
      stress: 1
      ipa: ˈkɛʃɐ
      band: 1
      interests: [Natur, Meer]
      example: Ich hole die Forelle mit dem Kescher aus dem Wasser.
      drawing: net-with-handle
      boss: poolnet
      alternatives: [Netz, Fangnetz, Schmetterlingsnetz]
      lookalikes: [Sieb]
      close: [Paddel]
