category: Freizeit
groups:
  Gesellschaftsspiele:
    - word: Spiel
      article: das
      split: Spiel
      stress: 1
      ipa: ʃpiːl
      band: 5
      interests: [Spiele, Fußball, Familie]
      example: Wer hat das Spiel gewonnen?
      lookalikes: [spielen, Spielzeug, Fußball, Würfel, Karten, Spielkarte, Schachfigur, Kicker, Fußballer, Mannschaft, Joystick, Kegel, Billardtisch]
    - word: Würfel
      article: der
      split: Wür-fel
      stress: 1
      ipa: ˈvʏʁfl̩
      band: 3
      interests: [Spiele, Familie]
      example: Der Würfel zeigt eine Sechs.
      drawing: game-die
      alternatives: [Spielwürfel]
      lookalikes: [Domino, Eiswürfel]
      close: [Karten, Schachfigur, Puzzle]
    - word: Karten
      article: die
      plural: true
      split: Kar-ten
      stress: 1
      ipa: ˈkaʁtn̩
      band: 4
      interests: [Spiele, Familie]
      example: Du bist dran, misch die Karten.
      alternatives: [Spielkarten, Kartenspiel]
      lookalikes: [Spielkarte, Landkarte, Weltkarte, Eintrittskarte, Fahrkarte]
      close: [Domino]
    - word: Spielkarte
      article: die
      split: Spiel-kar-te
      stress: 1
      ipa: ˈʃpiːlˌkaʁtə
      band: 2
      interests: [Spiele]
      example: Unter dem Tisch liegt noch eine Spielkarte.
      drawing: joker
      boss: aceofdiamond
      alternatives: [Karte, Joker, Ass]
      visible: [Clown]
      close: [Würfel, Schachfigur]
    - word: Schachfigur
      article: die
      split: Schach-fi-gur
      stress: 1
      ipa: ˈʃaxfiˌɡuːɐ̯
      band: 2
      interests: [Spiele]
      example: Er überlegt lange und zieht dann eine Schachfigur.
      drawing: chess-pawn
      boss: chessknight03a
      alternatives: [Schach, Bauer, Springer, Pferd, Spielfigur]
      lookalikes: [Pferd, Bauer, Statue]
      close: [Domino, Puzzle]
    - word: Domino
      article: das
      split: Do-mi-no
      stress: 1
      ipa: ˈdoːmino
      band: 2
      interests: [Spiele, Familie]
      example: Nach dem Kaffee spielen wir Domino.
      alternatives: [Dominosteine, Dominospiel]
      broader: [Spiel]
      close: [Puzzle]
    - word: Puzzle
      article: das
      split: Puz-zle
      stress: 1
      ipa: ˈpazl̩
      band: 3
      interests: [Spiele, Familie]
      example: Dem Puzzle fehlt nur noch ein Teil.
      drawing: puzzle-piece
      alternatives: [Puzzleteil, Puzzlestück]
      broader: [Spiel]
      close: [Spielkarte]
    - word: Kegel
      article: der
      split: Ke-gel
      stress: 1
      ipa: ˈkeːɡl̩
      band: 2
      interests: [Spiele, Sport]
      example: Nur ein Kegel ist stehen geblieben.
      drawing: bowling
      boss: bowlingpin
      alternatives: [Kegeln, Bowling, Pin]
      visible: [Bowlingkugel]
      close: [Zielscheibe, Billardkugel]
    - word: Bowlingkugel
      article: die
      split: Bow-ling-ku-gel
      stress: 1
      ipa: ˈboːlɪŋˌkuːɡl̩
      band: 1
      interests: [Spiele, Sport]
      example: Die Bowlingkugel hat drei Löcher.
      boss: bowlingball
      alternatives: [Kugel, Kegelkugel]
      lookalikes: [Murmel]
      close: [Billardkugel]
    - word: Billardkugel
      article: die
      split: Bil-lard-ku-gel
      stress: 1
      ipa: ˈbɪljaʁtˌkuːɡl̩
      band: 1
      interests: [Spiele, Sport]
      example: Die schwarze Billardkugel kommt zuletzt.
      drawing: pool-8-ball
      boss: 8ball
      alternatives: [Kugel, Billard]
      lookalikes: [Murmel]
      close: [Würfel, Golfball]
    - word: Billardtisch
      article: der
      split: Bil-lard-tisch
      stress: 1
      ipa: ˈbɪljaʁtˌtɪʃ
      band: 1
      interests: [Spiele, Sport]
      example: In der Kneipe steht ein Billardtisch.
      boss: pooltable
      alternatives: [Billard]
      lookalikes: [Tisch]
      close: [Zielscheibe]
    - word: Spielautomat
      article: der
      split: Spiel-au-to-mat
      stress: 1
      ipa: ˈʃpiːlʔaʊ̯toˌmaːt
      band: 1
      interests: [Spiele]
      example: Der Spielautomat blinkt und klingelt.
      drawing: slot-machine
      alternatives: [Automat, einarmiger Bandit, Glücksspielautomat]
      lookalikes: [Spiel]
      close: [Würfel]
    - word: Joystick
      article: der
      split: Joy-stick
      stress: 1
      ipa: ˈd͡ʒɔɪ̯stɪk
      band: 1
      interests: [Spiele, Technik]
      example: Mit dem Joystick steuert er das Flugzeug.
      drawing: joystick
      alternatives: [Steuerknüppel]
      visible: [Knopf]
      lookalikes: [Schalthebel]
      close: [Computermaus, Tastatur]
  Spielzeug:
    - word: Spielzeug
      article: das
      split: Spiel-zeug
      stress: 1
      ipa: ˈʃpiːlˌt͡sɔɪ̯k
      band: 3
      interests: [Familie, Spiele]
      example: Das Spielzeug kommt abends in die Kiste.
      lookalikes: [spielen, Würfel, Puzzle, Domino, Schaukel]
    - word: Teddy
      article: der
      split: Ted-dy
      stress: 1
      ipa: ˈtɛdi
      band: 3
      interests: [Familie, Spiele]
      example: Den Teddy habe ich seit meiner Kindheit.
      drawing: teddy-bear
      alternatives: [Teddybär, Bär, Stofftier, Kuscheltier]
      broader: [Spielzeug]
      visible: [Schleife]
      lookalikes: [Bär, Tier]
      close: [Matrjoschka, Jo-Jo]
    - word: Matrjoschka
      article: die
      split: Ma-trjosch-ka
      stress: 2
      ipa: maˈtʁjɔʃka
      band: 1
      interests: [Kultur, Reisen, Spiele]
      example: In der Matrjoschka stecken fünf kleinere Puppen.
      drawing: nesting-dolls
      alternatives: [Matroschka, Babuschka, Puppe, Holzpuppe]
      broader: [Spielzeug]
      visible: [Kopftuch]
      close: [Räuchermännchen]
    - word: Jo-Jo
      article: das
      split: Jo=Jo
      stress: 1
      ipa: ˈjoːjo
      band: 1
      interests: [Spiele]
      example: Das Jo-Jo saust auf und ab.
      drawing: yo-yo
      alternatives: [Jojo, Yo-Yo]
      broader: [Spielzeug]
      visible: [Schnur]
      close: [Bumerang, Würfel]
    - word: Murmel
      article: die
      split: Mur-mel
      stress: 1
      ipa: ˈmʊʁml̩
      band: 2
      interests: [Spiele]
      example: Die Murmel rollt unter den Schrank.
      boss: marble
      alternatives: [Glasmurmel, Glaskugel, Klicker, Schusser]
      broader: [Spielzeug]
      close: [Würfel]
    - word: Drachen
      article: der
      split: Dra-chen
      stress: 1
      ipa: ˈdʁaxn̩
      band: 2
      interests: [Spiele, Familie, Meer]
      example: Im Herbst lassen wir einen Drachen steigen.
      drawing: kite
      boss: kite
      alternatives: [Drache, Flugdrachen]
      broader: [Spielzeug]
      visible: [Schnur, Schleife]
      lookalikes: [Dinosaurier]
      close: [Luftballon, Papierflieger]
    - word: Frisbee
      article: das
      split: Fris-bee
      stress: 1
      ipa: ˈfʁɪsbi
      band: 1
      interests: [Spiele, Sport]
      example: Der Hund fängt das Frisbee im Flug.
      drawing: flying-disc
      boss: frisbee
      alternatives: [Frisbeescheibe, Wurfscheibe]
      broader: [Spielzeug]
      lookalikes: [Teller, werfen]
      close: [Bumerang]
    - word: Bumerang
      article: der
      split: Bu-me-rang
      stress: 1
      ipa: ˈbuːməˌʁaŋ
      band: 1
      interests: [Spiele, Reisen]
      example: Der Bumerang kommt tatsächlich zurück.
      drawing: boomerang
      broader: [Spielzeug]
      lookalikes: [werfen]
      close: [Drachen]
    - word: Papierflieger
      article: der
      split: Pa-pier-flie-ger
      stress: 2
      ipa: paˈpiːɐ̯ˌfliːɡɐ
      band: 1
      interests: [Spiele, Handarbeit]
      example: Aus dem Zettel falte ich einen Papierflieger.
      boss: paperairplane
      alternatives: [Papierflugzeug, Flieger]
      broader: [Spielzeug]
      visible: [Papier]
      lookalikes: [Flugzeug, fliegen]
      close: [Windrad]
    - word: Windrad
      article: das
      split: Wind-rad
      stress: 1
      ipa: ˈvɪntˌʁaːt
      band: 2
      interests: [Spiele, Garten]
      example: Im Blumenkasten dreht sich ein buntes Windrad.
      alternatives: [Windrädchen, Windmühle]
      broader: [Spielzeug]
      visible: [Hand, Finger]
      lookalikes: [Windmühle, Wind, Blume, Rad]
      close: [Drachen]
    - word: Seifenblasen
      article: die
      plural: true
      split: Sei-fen-bla-sen
      stress: 1
      ipa: ˈzaɪ̯fn̩ˌblaːzn̩
      band: 2
      interests: [Spiele, Familie]
      example: Die Seifenblasen schillern in der Sonne.
      drawing: bubbles
      alternatives: [Seifenblase, Blasen]
      broader: [Spielzeug]
      lookalikes: [Seife, Murmel, Tropfen]
      close: [Luftballon]
    - word: Wasserpistole
      article: die
      split: Was-ser-pis-to-le
      stress: 1
      ipa: ˈvasɐpɪsˌtoːlə
      band: 1
      interests: [Spiele, Familie]
      example: Mein Enkel spritzt mich mit der Wasserpistole nass.
      drawing: water-pistol
      alternatives: [Spritzpistole]
      broader: [Spielzeug]
      lookalikes: [schießen]
      close: [Jo-Jo, Frisbee]
    - word: Dreirad
      article: das
      split: Drei-rad
      stress: 1
      ipa: ˈdʁaɪ̯ˌʁaːt
      band: 2
      interests: [Familie, Spiele]
      example: Die Kleine fährt schon Dreirad.
      boss: tricycle
      broader: [Spielzeug]
      visible: [Rad, Reifen, Sattel]
      lookalikes: [Fahrrad]
      close: [Roller, Kinderwagen]
  Spielplatz und Jahrmarkt:
    - word: Schaukel
      article: die
      split: Schau-kel
      stress: 1
      ipa: ˈʃaʊ̯kl̩
      band: 3
      interests: [Familie, Garten, Spiele]
      example: Am Apfelbaum hängt eine Schaukel.
      boss: swing
      visible: [Kette, Seil]
      close: [Rutsche, Karussell]
    - word: Rutsche
      article: die
      split: Rut-sche
      stress: 1
      ipa: ˈʁʊt͡ʃə
      band: 2
      interests: [Familie, Spiele]
      example: Unten an der Rutsche fange ich das Kind auf.
      drawing: playground-slide
      alternatives: [Rutschbahn]
      visible: [Leiter]
      close: [Riesenrad, Trampolin]
    - word: Sandburg
      article: die
      split: Sand-burg
      stress: 1
      ipa: ˈzantˌbʊʁk
      band: 2
      interests: [Meer, Familie]
      example: Die Flut holt sich unsere Sandburg.
      boss: sandcastle
      alternatives: [Burg]
      visible: [Sand, Treppe, Turm, Mauer]
      lookalikes: [Burg, Strand]
      close: [Schneemann]
    - word: Planschbecken
      article: das
      split: Plansch-be-cken
      stress: 1
      ipa: ˈplanʃˌbɛkn̩
      band: 1
      interests: [Garten, Familie]
      example: Bei der Hitze füllen wir das Planschbecken.
      boss: kiddiepool
      alternatives: [Schwimmbecken, Pool]
      lookalikes: [Schüssel, Schale]
      close: [Trampolin, Rutsche]
    - word: Karussell
      article: das
      split: Ka-rus-sell
      stress: 3
      ipa: kaʁʊˈsɛl
      band: 2
      interests: [Feste, Familie]
      example: Das Karussell dreht sich zur Musik.
      drawing: carousel-horse
      alternatives: [Karussellpferd, Kinderkarussell, Pferdekarussell]
      visible: [Pferd, Sattel, Zaun, Lichterkette]
      lookalikes: [Zirkus]
      close: [Riesenrad, Achterbahn]
    - word: Riesenrad
      article: das
      split: Rie-sen-rad
      stress: 1
      ipa: ˈʁiːzn̩ˌʁaːt
      band: 2
      interests: [Feste, Reisen]
      example: Vom Riesenrad sieht man die ganze Stadt.
      drawing: ferris-wheel
      visible: [Gondel]
      lookalikes: [Rad]
      close: [Achterbahn]
    - word: Achterbahn
      article: die
      split: Ach-ter-bahn
      stress: 1
      ipa: ˈaxtɐˌbaːn
      band: 2
      interests: [Feste]
      example: In der Achterbahn wird mir schwindlig.
      drawing: roller-coaster
      boss: rollercoaster
      visible: [Schienen]
      lookalikes: [Zug]
      close: [Autoscooter]
    - word: Autoscooter
      article: der
      split: Au-to-scoo-ter
      stress: 1
      ipa: ˈaʊ̯toˌskuːtɐ
      band: 1
      interests: [Feste, Auto]
      example: Auf der Kirmes fahren wir Autoscooter.
      boss: bumpercar
      alternatives: [Autoskooter, Boxauto, Scooter]
      visible: [Lenkrad]
      lookalikes: [Auto]
      close: [Karussell]
  Feste:
    - word: Geburtstag
      article: der
      split: Ge-burts-tag
      stress: 2
      ipa: ɡəˈbuːɐ̯t͡sˌtaːk
      band: 5
      interests: [Feste, Familie]
      example: Im Mai habe ich Geburtstag.
      lookalikes: [Torte, Geschenk, Luftballon, Konfetti]
    - word: Geschenk
      article: das
      split: Ge-schenk
      stress: 2
      ipa: ɡəˈʃɛŋk
      band: 4
      interests: [Feste, Familie, Einkaufen]
      example: Das Geschenk ist für dich.
      drawing: wrapped-gift
      boss: gift01
      alternatives: [Päckchen, Paket]
      visible: [Schleife]
      lookalikes: [schenken]
      close: [Blumenstrauß, Luftballon]
    - word: Luftballon
      article: der
      split: Luft-bal-lon
      stress: 1
      ipa: ˈlʊftbaˌlɔŋ
      band: 3
      interests: [Feste, Familie, Spiele]
      example: An der Haustür hängt ein roter Luftballon.
      drawing: balloon
      alternatives: [Ballon]
      visible: [Schnur]
      lookalikes: [Heißluftballon, Spielzeug]
      close: [Lampion, Konfetti]
    - word: Konfetti
      article: das
      split: Kon-fet-ti
      stress: 2
      ipa: kɔnˈfɛti
      band: 2
      interests: [Feste]
      example: Nach dem Karneval liegt überall Konfetti.
      drawing: party-popper
      alternatives: [Konfettikanone, Luftschlangen]
      lookalikes: [Feuerwerk, Girlande]
      close: [Geschenk]
    - word: Feuerwerk
      article: das
      split: Feu-er-werk
      stress: 1
      ipa: ˈfɔɪ̯ɐˌvɛʁk
      band: 3
      interests: [Feste]
      example: Um Mitternacht beginnt das Feuerwerk.
      drawing: fireworks
      visible: [Nacht, Himmel, Stern]
      lookalikes: [Wunderkerze, Böller, Rakete, Feuer]
      close: [Lampion, Kerze]
    - word: Wunderkerze
      article: die
      split: Wun-der-ker-ze
      stress: 1
      ipa: ˈvʊndɐˌkɛʁt͡sə
      band: 2
      interests: [Feste]
      example: Zu Silvester bekommt jeder eine Wunderkerze.
      drawing: sparkler
      alternatives: [Sternwerfer, Sternspritzer]
      visible: [Hand, Finger, Feuer, Stern, Nacht]
      close: [Lampion, Lichterkette]
    - word: Böller
      article: der
      split: Böl-ler
      stress: 1
      ipa: ˈbœlɐ
      band: 1
      interests: [Feste]
      example: Bei jedem Böller zuckt der Hund zusammen.
      drawing: firecracker
      alternatives: [Knaller, Kracher, Knallkörper, Dynamit]
      visible: [Feuer]
      lookalikes: [Wunderkerze, Kerze, Rakete]
      close: [Konfetti]
    - word: Lampion
      article: der
      split: Lam-pion
      stress: 1
      ipa: ˈlampi̯ɔŋ
      band: 1
      interests: [Feste, Garten]
      example: Beim Gartenfest hängt in jedem Baum ein Lampion.
      drawing: red-paper-lantern
      alternatives: [Laterne, Papierlaterne]
      lookalikes: [Lampe]
      close: [Discokugel]
    - word: Girlande
      article: die
      split: Gir-lan-de
      stress: 2
      ipa: ɡɪʁˈlandə
      band: 2
      interests: [Feste]
      example: Wir schmücken den Saal mit einer Girlande.
      boss: garland
      alternatives: [Lametta]
      lookalikes: [Lichterkette, Kette]
      close: [Luftballon, Kranz]
    - word: Discokugel
      article: die
      split: Dis-co-ku-gel
      stress: 1
      ipa: ˈdɪskoˌkuːɡl̩
      band: 1
      interests: [Feste, Musik]
      example: Über der Tanzfläche glitzert die Discokugel.
      drawing: mirror-ball
      boss: discoball
      alternatives: [Diskokugel, Spiegelkugel]
      lookalikes: [Spiegel]
      close: [Luftballon]
  Weihnachten:
    - word: Weihnachten
      article: das
      split: Weih-nach-ten
      stress: 1
      ipa: ˈvaɪ̯ˌnaxtn̩
      band: 4
      interests: [Feste, Familie]
      example: Zu Weihnachten kommt die ganze Familie.
      lookalikes: [Weihnachtsbaum, Weihnachtsmann, Geschenk, Kranz, Schneekugel, Räuchermännchen, Lichterkette]
    - word: Weihnachtsbaum
      article: der
      split: Weih-nachts-baum
      stress: 1
      ipa: ˈvaɪ̯naxt͡sˌbaʊ̯m
      band: 3
      interests: [Feste, Familie]
      example: Am Heiligabend schmücken wir den Weihnachtsbaum.
      drawing: christmas-tree
      boss: christmastree
      alternatives: [Christbaum, Tannenbaum]
      broader: [Baum, Tanne]
      visible: [Stern, Lichterkette, Girlande]
      close: [Kranz, Geschenk]
    - word: Kranz
      article: der
      split: Kranz
      stress: 1
      ipa: kʁant͡s
      band: 2
      interests: [Feste, Handarbeit]
      example: Im Advent hängt ein Kranz an unserer Tür.
      boss: christmaswreath
      alternatives: [Weihnachtskranz, Türkranz, Adventskranz]
      close: [Blumenstrauß]
    - word: Lichterkette
      article: die
      split: Lich-ter-ket-te
      stress: 1
      ipa: ˈlɪçtɐˌkɛtə
      band: 2
      interests: [Feste]
      example: Die Lichterkette hat sich verheddert.
      boss: christmaslights
      visible: [Kabel, Lampe]
      lookalikes: [Kette]
      close: [Kerze, Kranz]
    - word: Räuchermännchen
      article: das
      split: Räu-cher-männ-chen
      stress: 1
      ipa: ˈʁɔɪ̯çɐˌmɛnçən
      band: 1
      interests: [Feste, Kultur]
      example: Das Räuchermännchen stammt aus dem Erzgebirge.
      alternatives: [Räuchermann]
      visible: [Laterne, Hut, Bart, Mantel]
      lookalikes: [Statue, Mann, Spielzeug]
      close: [Schneekugel]
    - word: Schneekugel
      article: die
      split: Schnee-ku-gel
      stress: 1
      ipa: ˈʃneːˌkuːɡl̩
      band: 1
      interests: [Feste]
      example: Schüttle die Schneekugel, dann schneit es.
      boss: snowglobe
      alternatives: [Schüttelkugel]
      visible: [Lutscher, Mütze]
      lookalikes: [Gartenzwerg, Schnee, Weihnachtsmann]
      close: [Kranz]
  Handarbeit und Malen:
    - word: Wolle
      article: die
      split: Wol-le
      stress: 1
      ipa: ˈvɔlə
      band: 3
      interests: [Handarbeit, Landleben]
      example: Für den Schal brauche ich noch mehr Wolle.
      drawing: yarn
      alternatives: [Wollknäuel, Knäuel, Garn]
      lookalikes: [Garn, stricken, Schaf]
      close: [Nadel, Schere]
    - word: Garn
      article: das
      split: Garn
      stress: 1
      ipa: ɡaʁn
      band: 2
      interests: [Handarbeit, Mode]
      example: Das Garn passt genau zum Stoff.
      drawing: thread
      alternatives: [Faden, Nähgarn, Garnrolle, Zwirn, Spule]
      lookalikes: [nähen]
      close: [Schere, Sicherheitsnadel]
    - word: Nadel
      article: die
      split: Na-del
      stress: 1
      ipa: ˈnaːdl̩
      band: 3
      interests: [Handarbeit, Mode]
      example: Ich fädle den Faden in die Nadel ein.
      drawing: sewing-needle
      alternatives: [Nähnadel, Stopfnadel, Nadel und Faden]
      visible: [Garn, Schnur]
      lookalikes: [nähen, Nagel, Spritze]
      close: [Knopf]
    - word: Stecknadel
      article: die
      split: Steck-na-del
      stress: 1
      ipa: ˈʃtɛknaːdl̩
      band: 2
      interests: [Handarbeit]
      example: Eine Stecknadel hält den Saum fest.
      drawing: round-pushpin
      alternatives: [Nadel, Pinnnadel]
      broader: [Nadel]
      lookalikes: [Lutscher]
      close: [Schere, Büroklammer]
    - word: Sicherheitsnadel
      article: die
      split: Si-cher-heits-na-del
      stress: 1
      ipa: ˈzɪçɐhaɪ̯t͡sˌnaːdl̩
      band: 2
      interests: [Handarbeit, Mode]
      example: Zur Not hilft eine Sicherheitsnadel.
      drawing: safety-pin
      broader: [Nadel]
      close: [Schere, Reißverschluss]
    - word: Knoten
      article: der
      split: Kno-ten
      stress: 1
      ipa: ˈknoːtn̩
      band: 3
      interests: [Handarbeit, Meer]
      example: Der Knoten geht nicht mehr auf.
      drawing: knot
      alternatives: [Seemannsknoten]
      close: [Kette, Schere]
    - word: Nähzeug
      article: das
      split: Näh-zeug
      stress: 1
      ipa: ˈnɛːˌt͡sɔɪ̯k
      band: 2
      interests: [Handarbeit, Haushalt]
      example: Auf Reisen habe ich Nähzeug dabei.
      scene: thread 28 30 48; sewing-needle 74 30 44; scissors 50 74 48
      alternatives: [Nähsachen]
      visible: [Garn, Nadel, Schere]
      lookalikes: [nähen, Stecknadel, Sicherheitsnadel, Schnur, Werkzeug, Wolle]
      close: [Malkasten]
    - word: Strickzeug
      article: das
      split: Strick-zeug
      stress: 1
      ipa: ˈʃtʁɪkˌt͡sɔɪ̯k
      band: 2
      interests: [Handarbeit]
      example: Abends hole ich mein Strickzeug hervor.
      alternatives: [Strickarbeit]
      visible: [Wolle, Nadel, Garn]
      lookalikes: [stricken, Schal]
      close: [Schere]
    - word: Nähmaschine
      article: die
      split: Näh-ma-schi-ne
      stress: 1
      ipa: ˈnɛːmaˌʃiːnə
      band: 2
      interests: [Handarbeit, Mode, Technik]
      example: Mit der Nähmaschine kürze ich die Hose.
      lookalikes: [nähen]
      close: [Bügeleisen]
    - word: Stoff
      article: der
      split: Stoff
      stress: 1
      ipa: ʃtɔf
      band: 3
      interests: [Handarbeit, Mode]
      example: Aus diesem Stoff nähe ich eine Schürze.
      lookalikes: [Tischdecke, Vorhang, Decke]
      close: [Wolle]
    - word: Palette
      article: die
      split: Pa-let-te
      stress: 2
      ipa: paˈlɛtə
      band: 1
      interests: [Kultur, Handarbeit]
      example: Die Malerin mischt die Farben auf der Palette.
      drawing: artist-palette
      alternatives: [Farbpalette, Malerpalette, Farben]
      lookalikes: [Malkasten, malen, Maler]
      close: [Bleistift]
    - word: Malkasten
      article: der
      split: Mal-kas-ten
      stress: 1
      ipa: ˈmaːlˌkastn̩
      band: 2
      interests: [Handarbeit, Kultur]
      example: In meinem Malkasten ist das Blau fast leer.
      boss: watercolorpaintset
      alternatives: [Farbkasten, Tuschkasten, Wasserfarben]
      lookalikes: [malen]
      close: [Pinsel]
  Lesen und Kultur:
    - word: Buch
      article: das
      split: Buch
      stress: 1
      ipa: buːx
      band: 5
      interests: [Kultur]
      example: Dieses Buch habe ich zweimal gelesen.
      drawing: open-book
      visible: [Gras, Wiese, Blume]
      lookalikes: [lesen]
      close: [Zeitung, Brief]
    - word: Zeitung
      article: die
      split: Zei-tung
      stress: 1
      ipa: ˈt͡saɪ̯tʊŋ
      band: 5
      interests: [Kultur, Beruf]
      example: Beim Frühstück lese ich die Zeitung.
      drawing: newspaper
      alternatives: [Tageszeitung]
      lookalikes: [lesen]
      close: [Radio]
    - word: Lesezeichen
      article: das
      split: Le-se-zei-chen
      stress: 1
      ipa: ˈleːzəˌt͡saɪ̯çn̩
      band: 2
      interests: [Kultur]
      example: Das Lesezeichen steckt im dritten Kapitel.
      visible: [Schnur]
      close: [Buch, Brille]
    - word: Masken
      article: die
      plural: true
      split: Mas-ken
      stress: 1
      ipa: ˈmaskn̩
      band: 2
      interests: [Kultur, Feste]
      example: Die Schauspieler tragen bunte Masken.
      drawing: performing-arts
      alternatives: [Theatermasken, Maske, Theater]
      visible: [Gesicht]
      lookalikes: [lachen, weinen, traurig, glücklich, Clown, Maske, Theater]
      close: [Zauberstab, Ballettschuhe]
    - word: Film
      article: der
      split: Film
      stress: 1
      ipa: fɪlm
      band: 4
      interests: [Kultur]
      example: Der Film ist noch in der alten Kamera.
      drawing: film-frames
      alternatives: [Filmstreifen, Negativ]
      lookalikes: [Filmklappe, Kino]
      close: [Buch, CD]
    - word: Filmklappe
      article: die
      split: Film-klap-pe
      stress: 1
      ipa: ˈfɪlmˌklapə
      band: 1
      interests: [Kultur]
      example: Die Filmklappe fällt, und die Szene beginnt.
      drawing: clapper-board
      alternatives: [Klappe, Regieklappe]
      close: [Filmkamera, Mikrofon]
    - word: Eintrittskarte
      article: die
      split: Ein-tritts-kar-te
      stress: 1
      ipa: ˈaɪ̯ntʁɪt͡sˌkaʁtə
      band: 3
      interests: [Kultur, Fußball, Musik]
      example: Am Eingang zeige ich meine Eintrittskarte.
      drawing: admission-tickets
      alternatives: [Ticket, Karte, Kinokarte]
      visible: [Stern]
      lookalikes: [Fahrkarte, Preisschild]
      close: [Geldschein, Spielkarte]
    - word: Ballettschuhe
      article: die
      plural: true
      split: Bal-lett-schu-he
      stress: 2
      ipa: baˈlɛtˌʃuːə
      band: 1
      interests: [Kultur, Mode]
      example: Die Tänzerin bindet ihre Ballettschuhe.
      drawing: ballet-shoes
      alternatives: [Spitzenschuhe, Ballerinas]
      broader: [Schuh]
      visible: [Schleife]
      lookalikes: [tanzen]
      close: [Schlittschuh, Stöckelschuh]
    - word: Zauberstab
      article: der
      split: Zau-ber-stab
      stress: 1
      ipa: ˈt͡saʊ̯bɐˌʃtaːp
      band: 1
      interests: [Kultur, Spiele]
      example: Ein Schwung mit dem Zauberstab, und die Münze ist weg.
      drawing: magic-wand
      visible: [Stern]
      lookalikes: [Zauberer, Wunderkerze]
      close: [Zylinder]
    - word: Kreuz
      article: das
      split: Kreuz
      stress: 1
      ipa: kʁɔɪ̯t͡s
      band: 3
      interests: [Kultur]
      example: Über dem Altar hängt ein Kreuz.
      drawing: latin-cross
      boss: cross01
      alternatives: [Holzkreuz]
      lookalikes: [Kirchturm, Krankenwagen]
      close: [Glocke, Kerze]
    - word: Buddha
      article: der
      split: Bud-dha
      stress: 1
      ipa: ˈbʊda
      band: 1
      interests: [Kultur, Reisen]
      example: Im Tempel sitzt ein goldener Buddha.
      boss: buddhastatue
      alternatives: [Buddhafigur, Buddhastatue]
      broader: [Statue]
      visible: [Münze, Geld, Bauch, Glatze]
      lookalikes: [lachen]
      close: [Kreuz, Gartenzwerg]
  Unterwegs:
    - word: Zelt
      article: das
      split: Zelt
      stress: 1
      ipa: t͡sɛlt
      band: 3
      interests: [Reisen, Natur]
      example: Wir schlagen das Zelt am See auf.
      drawing: tent
      boss: tent
      lookalikes: [Zirkus]
      close: [Hütte, Rucksack]
    - word: Kompass
      article: der
      split: Kom-pass
      stress: 1
      ipa: ˈkɔmpas
      band: 2
      interests: [Reisen, Natur, Meer]
      example: Der Kompass zeigt nach Norden.
      drawing: compass
      boss: magneticcompass
      lookalikes: [Tacho]
      close: [Landkarte, Fernglas]
    - word: Landkarte
      article: die
      split: Land-kar-te
      stress: 1
      ipa: ˈlantˌkaʁtə
      band: 3
      interests: [Reisen, Auto, Natur]
      example: Ich suche den Ort auf der Landkarte.
      alternatives: [Karte, Wanderkarte]
      visible: [Hand, Finger]
      lookalikes: [Weltkarte, Globus, zeigen]
      close: [Fernglas]
    - word: Weltkarte
      article: die
      split: Welt-kar-te
      stress: 1
      ipa: ˈvɛltˌkaʁtə
      band: 2
      interests: [Reisen]
      example: Auf der Weltkarte markieren wir unsere Reisen.
      drawing: world-map
      boss: worldmap
      alternatives: [Landkarte, Karte]
      lookalikes: [Globus, Erde, Meer]
      close: [Kompass]
    - word: Globus
      article: der
      split: Glo-bus
      stress: 1
      ipa: ˈɡloːbʊs
      band: 2
      interests: [Reisen]
      example: Er dreht den Globus und sucht Neuseeland.
      alternatives: [Weltkugel, Erdkugel]
      lookalikes: [Erde, Planet]
      close: [Kompass]
    - word: Kühlbox
      article: die
      split: Kühl-box
      stress: 1
      ipa: ˈkyːlˌbɔks
      band: 2
      interests: [Reisen, Meer]
      example: Die Getränke bleiben in der Kühlbox kalt.
      alternatives: [Kühltasche]
      lookalikes: [Gefriertruhe, Kühlschrank]
      close: [Korb, Thermoskanne]
