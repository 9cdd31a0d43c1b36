category: Verkehr
groups:
  Autos:
    - word: Fahrzeug
      article: das
      split: Fahr-zeug
      stress: 1
      ipa: ˈfaːɐ̯t͡sɔɪ̯k
      band: 3
      interests: [Auto]
      example: Das Fahrzeug muss im Mai zum TÜV.
    - word: Auto
      article: das
      split: Au-to
      stress: 1
      ipa: ˈaʊ̯to
      band: 5
      interests: [Auto, Reisen]
      example: Wir fahren mit dem Auto an die Ostsee.
      drawing: automobile
      boss: car
      alternatives: [Wagen, Pkw]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Felge, Scheinwerfer, Rücklicht, Außenspiegel, Windschutzscheibe, Scheibenwischer, Tür, Fenster]
      close: [Bus, Motorrad, Traktor]
    - word: Cabrio
      article: das
      split: Ca-bri-o
      stress: 1
      ipa: ˈkaːbʁio
      band: 1
      interests: [Auto]
      example: Im Cabrio weht uns der Wind um die Ohren.
      boss: convertible
      alternatives: [Cabriolet, Auto]
      broader: [Auto]
      visible: [Lenkrad]
      lookalikes: [Rennwagen]
      close: [Geländewagen]
    - word: Geländewagen
      article: der
      split: Ge-län-de-wa-gen
      stress: 2
      ipa: ɡəˈlɛndəˌvaːɡn̩
      band: 1
      interests: [Auto]
      example: Der Geländewagen kommt auch durch Schlamm.
      drawing: sport-utility-vehicle
      boss: jeep
      alternatives: [Jeep, SUV, Auto]
      broader: [Auto]
      lookalikes: [Kleinbus]
      close: [Rennwagen, Taxi]
    - word: Rennwagen
      article: der
      split: Renn-wa-gen
      stress: 1
      ipa: ˈʁɛnˌvaːɡn̩
      band: 1
      interests: [Auto, Sport]
      example: Der Rennwagen fährt an die Box.
      drawing: racing-car
      alternatives: [Rennauto]
      broader: [Auto]
      close: [Taxi]
    - word: Taxi
      article: das
      split: Ta-xi
      stress: 1
      ipa: ˈtaksi
      band: 4
      interests: [Auto, Reisen]
      example: Bitte rufen Sie mir ein Taxi.
      drawing: taxi
      broader: [Auto]
      close: [Polizeiauto, Bus]
    - word: Polizeiauto
      article: das
      split: Po-li-zei-au-to
      stress: 3
      ipa: ˌpoliˈt͡saɪ̯ˌʔaʊ̯to
      band: 2
      interests: [Auto, Beruf]
      example: Vor dem Haus hält ein Polizeiauto.
      drawing: police-car
      alternatives: [Streifenwagen, Polizeiwagen, Polizei]
      broader: [Auto]
      lookalikes: [Polizist, Polizistin]
      close: [Krankenwagen, Feuerwehrauto]
    - word: Krankenwagen
      article: der
      split: Kran-ken-wa-gen
      stress: 1
      ipa: ˈkʁaŋkn̩ˌvaːɡn̩
      band: 3
      interests: [Gesundheit, Auto]
      example: Der Krankenwagen war in zehn Minuten da.
      drawing: ambulance
      alternatives: [Rettungswagen]
      broader: [Auto]
      lookalikes: [Kleinbus, Lieferwagen]
      close: [Feuerwehrauto]
    - word: Feuerwehrauto
      article: das
      split: Feu-er-wehr-au-to
      stress: 1
      ipa: ˈfɔɪ̯ɐveːɐ̯ˌʔaʊ̯to
      band: 2
      interests: [Auto, Beruf]
      example: Das Feuerwehrauto rückt mit Blaulicht aus.
      drawing: fire-engine
      boss: toyfiretruck
      alternatives: [Feuerwehr, Feuerwehrwagen, Löschfahrzeug]
      broader: [Lastwagen]
      visible: [Leiter]
      lookalikes: [Feuerwehrmann]
  Nutzfahrzeuge:
    - word: Bus
      article: der
      split: Bus
      stress: 1
      ipa: bʊs
      band: 4
      interests: [Reisen, Auto]
      example: Der Bus kommt alle zwanzig Minuten.
      drawing: bus
      boss: bus
      alternatives: [Omnibus, Reisebus, Linienbus, Autobus]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Felge, Scheinwerfer, Rücklicht, Außenspiegel, Windschutzscheibe, Scheibenwischer, Tür, Fenster]
      close: [Straßenbahn, Lastwagen]
    - word: Kleinbus
      article: der
      split: Klein-bus
      stress: 1
      ipa: ˈklaɪ̯nˌbʊs
      band: 1
      interests: [Auto, Reisen]
      example: Ein Kleinbus holt uns am Hotel ab.
      drawing: minibus
      alternatives: [Bus, Van, Transporter]
      broader: [Bus, Auto]
      lookalikes: [Lieferwagen]
      close: [Traktor]
    - word: Lastwagen
      article: der
      split: Last-wa-gen
      stress: 1
      ipa: ˈlastˌvaːɡn̩
      band: 3
      interests: [Auto, Beruf]
      example: Der Lastwagen liefert Kies.
      drawing: articulated-lorry
      boss: boxtruck
      alternatives: [Lkw, Laster, Lastkraftwagen]
      broader: [Auto]
      visible: [Anhänger]
      lookalikes: [Lieferwagen]
      close: [Traktor]
    - word: Lieferwagen
      article: der
      split: Lie-fer-wa-gen
      stress: 1
      ipa: ˈliːfɐˌvaːɡn̩
      band: 2
      interests: [Auto, Beruf]
      example: Der Lieferwagen parkt in zweiter Reihe.
      alternatives: [Transporter, Kastenwagen]
      broader: [Auto]
      lookalikes: [Bus]
      close: [Müllwagen]
    - word: Müllwagen
      article: der
      split: Müll-wa-gen
      stress: 1
      ipa: ˈmʏlˌvaːɡn̩
      band: 2
      interests: [Auto, Haushalt]
      example: Donnerstags kommt der Müllwagen.
      alternatives: [Müllauto, Müllabfuhr]
      broader: [Lastwagen]
      lookalikes: [Tankwagen]
    - word: Tankwagen
      article: der
      split: Tank-wa-gen
      stress: 1
      ipa: ˈtaŋkˌvaːɡn̩
      band: 1
      interests: [Auto]
      example: Der Tankwagen bringt das Heizöl.
      boss: toytanktruck
      alternatives: [Tanklaster, Tanklastwagen]
      broader: [Lastwagen]
      lookalikes: [Betonmischer]
      close: [Traktor]
    - word: Traktor
      article: der
      split: Trak-tor
      stress: 1
      ipa: ˈtʁaktoːɐ̯
      band: 2
      interests: [Landleben, Auto]
      example: Der Traktor zieht einen Pflug.
      drawing: tractor
      alternatives: [Trecker, Schlepper]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Felge, Scheinwerfer, Rücklicht, Außenspiegel, Windschutzscheibe, Scheibenwischer, Tür, Fenster, Wiese, Gras, Lenkrad]
      close: [Gabelstapler]
    - word: Gabelstapler
      article: der
      split: Ga-bel-stap-ler
      stress: 1
      ipa: ˈɡaːbl̩ˌʃtaːplɐ
      band: 1
      interests: [Beruf, Technik]
      example: Der Gabelstapler hebt die Palette ins Regal.
      boss: forklift
      alternatives: [Stapler]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Lenkrad]
    - word: Anhänger
      article: der
      split: An-hän-ger
      stress: 1
      ipa: ˈanˌhɛŋɐ
      band: 2
      interests: [Auto, Garten]
      example: Den Grünschnitt laden wir auf den Anhänger.
      boss: boxtrailer
      alternatives: [Hänger]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Tür]
      close: [Kutsche]
    - word: Kutsche
      article: die
      split: Kut-sche
      stress: 1
      ipa: ˈkʊt͡ʃə
      band: 2
      interests: [Landleben, Feste]
      example: Das Brautpaar fährt in einer Kutsche vor.
      alternatives: [Pferdekutsche]
      broader: [Fahrzeug]
      visible: [Rad, Straße]
      close: [Traktor]
  Am Auto:
    - word: Rad
      article: das
      split: Rad
      stress: 1
      ipa: ʁaːt
      band: 3
      interests: [Auto, Landleben]
      example: Das hintere Rad eiert.
      drawing: wheel
      boss: wagonwheel
      alternatives: [Wagenrad, Autorad, Reifen]
      visible: [Reifen, Felge]
      lookalikes: [Lenkrad, Zahnrad, Riesenrad]
    - word: Reifen
      article: der
      split: Rei-fen
      stress: 1
      ipa: ˈʁaɪ̯fn̩
      band: 3
      interests: [Auto]
      example: Der Reifen hat zu wenig Luft.
      drawing: tyre
      boss: tire
      alternatives: [Autoreifen]
      lookalikes: [Felge, Hula-Hoop-Reifen, Ring]
      close: [Lenkrad]
    - word: Felge
      article: die
      split: Fel-ge
      stress: 1
      ipa: ˈfɛlɡə
      band: 1
      interests: [Auto]
      example: Die Felge hat einen Kratzer vom Bordstein.
      boss: hubcap
      alternatives: [Radkappe, Alufelge]
      close: [Lenkrad]
    - word: Lenkrad
      article: das
      split: Lenk-rad
      stress: 1
      ipa: ˈlɛŋkˌʁaːt
      band: 2
      interests: [Auto]
      example: Beide Hände gehören ans Lenkrad.
      boss: steeringwheel
      alternatives: [Steuer, Lenker]
      close: [Schalthebel, Tacho]
    - word: Schalthebel
      article: der
      split: Schalt-he-bel
      stress: 1
      ipa: ˈʃaltˌheːbl̩
      band: 1
      interests: [Auto]
      example: Der Schalthebel steht auf Parken.
      boss: gearshift
      alternatives: [Schaltknüppel, Gangschaltung, Schaltung]
    - word: Tacho
      article: der
      split: Ta-cho
      stress: 1
      ipa: ˈtaxo
      band: 1
      interests: [Auto]
      example: Der Tacho zeigt genau fünfzig.
      alternatives: [Tachometer]
      lookalikes: [Uhr, Stoppuhr, Kompass]
    - word: Außenspiegel
      article: der
      split: Au-ßen-spie-gel
      stress: 1
      ipa: ˈaʊ̯sn̩ˌʃpiːɡl̩
      band: 1
      interests: [Auto]
      example: Vor dem Abbiegen schaue ich in den Außenspiegel.
      boss: carsidemirror01
      alternatives: [Seitenspiegel, Rückspiegel, Spiegel]
      broader: [Spiegel]
      close: [Scheibenwischer]
    - word: Scheinwerfer
      article: der
      split: Schein-wer-fer
      stress: 1
      ipa: ˈʃaɪ̯nˌvɛʁfɐ
      band: 2
      interests: [Auto]
      example: Der linke Scheinwerfer ist kaputt.
      boss: headlight
      lookalikes: [Rücklicht, Lampe]
      close: [Außenspiegel]
    - word: Rücklicht
      article: das
      split: Rück-licht
      stress: 1
      ipa: ˈʁʏklɪçt
      band: 1
      interests: [Auto]
      example: Am Rücklicht muss die Birne gewechselt werden.
      boss: taillight
      alternatives: [Rückleuchte, Bremslicht]
      lookalikes: [Lampe]
      close: [Außenspiegel]
    - word: Windschutzscheibe
      article: die
      split: Wind-schutz-schei-be
      stress: 1
      ipa: ˈvɪntʃʊt͡sˌʃaɪ̯bə
      band: 1
      interests: [Auto]
      example: Die Windschutzscheibe ist heute früh vereist.
      alternatives: [Frontscheibe]
      visible: [Scheibenwischer]
      lookalikes: [Fenster, Glas, Rad, Reifen, Außenspiegel, Scheinwerfer]
    - word: Scheibenwischer
      article: der
      split: Schei-ben-wi-scher
      stress: 1
      ipa: ˈʃaɪ̯bn̩ˌvɪʃɐ
      band: 1
      interests: [Auto]
      example: Der Scheibenwischer quietscht.
      boss: windshieldwiper02
      alternatives: [Wischer]
      close: [Eiskratzer]
    - word: Motor
      article: der
      split: Mo-tor
      stress: 1
      ipa: ˈmoːtoːɐ̯
      band: 3
      interests: [Auto, Technik]
      example: Der Motor springt sofort an.
  Zubehör für unterwegs:
    - word: Eiskratzer
      article: der
      split: Eis-krat-zer
      stress: 1
      ipa: ˈaɪ̯sˌkʁat͡sɐ
      band: 1
      interests: [Auto]
      example: Ab November liegt der Eiskratzer griffbereit.
      boss: icescraper
      alternatives: [Eisschaber, Kratzer]
      lookalikes: [Teigschaber]
    - word: Kanister
      article: der
      split: Ka-nis-ter
      stress: 2
      ipa: kaˈnɪstɐ
      band: 1
      interests: [Auto]
      example: Im Kanister sind noch fünf Liter Benzin.
      boss: gastank
      alternatives: [Benzinkanister]
      close: [Starthilfekabel]
    - word: Starthilfekabel
      article: das
      split: Start-hil-fe-ka-bel
      stress: 1
      ipa: ˈʃtaʁthɪlfəˌkaːbl̩
      band: 1
      interests: [Auto]
      example: Der Nachbar hilft mit einem Starthilfekabel aus.
      boss: jumpercables
      alternatives: [Überbrückungskabel]
      broader: [Kabel]
      lookalikes: [Zange, Ladekabel]
    - word: Fahrradhelm
      article: der
      split: Fahr-rad-helm
      stress: 1
      ipa: ˈfaːɐ̯ʁaːtˌhɛlm
      band: 2
      interests: [Sport]
      example: Ohne Fahrradhelm fahre ich nicht los.
      alternatives: [Helm]
      broader: [Helm]
      close: [Fahrradschloss]
    - word: Fahrradschloss
      article: das
      split: Fahr-rad-schloss
      stress: 1
      ipa: ˈfaːɐ̯ʁaːtˌʃlɔs
      band: 1
      interests: [Sport]
      example: Wo ist der Schlüssel für das Fahrradschloss?
      boss: bikelock
      alternatives: [Schloss, Kabelschloss]
      broader: [Schloss]
      visible: [Schlüssel]
      lookalikes: [Kabel]
      close: [Luftpumpe]
    - word: Luftpumpe
      article: die
      split: Luft-pum-pe
      stress: 1
      ipa: ˈlʊftˌpʊmpə
      band: 2
      interests: [Sport]
      example: Leihst du mir deine Luftpumpe?
      boss: bikepump01
      alternatives: [Pumpe, Fahrradpumpe]
      broader: [Pumpe]
      visible: [Schlauch]
  Zweiräder und kleine Wagen:
    - word: Fahrrad
      article: das
      split: Fahr-rad
      stress: 1
      ipa: ˈfaːɐ̯ˌʁaːt
      band: 4
      interests: [Sport, Natur]
      example: Zum Bäcker nehme ich das Fahrrad.
      drawing: bicycle
      boss: bicycle
      alternatives: [Rad]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Sattel, Kette]
      lookalikes: [Heimtrainer, Dreirad]
      close: [Motorrad, Roller]
    - word: Motorrad
      article: das
      split: Mo-tor-rad
      stress: 1
      ipa: ˈmoːtoːɐ̯ˌʁaːt
      band: 3
      interests: [Auto, Reisen]
      example: Mit dem Motorrad sind wir über die Alpen gefahren.
      drawing: motorcycle
      boss: motorcycle
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Motor, Sattel, Scheinwerfer, Außenspiegel]
      lookalikes: [Motorroller]
      close: [Roller]
    - word: Motorroller
      article: der
      split: Mo-tor-rol-ler
      stress: 1
      ipa: ˈmoːtoːɐ̯ˌʁɔlɐ
      band: 1
      interests: [Auto]
      example: In der Stadt ist ein Motorroller praktisch.
      drawing: motor-scooter
      alternatives: [Roller, Vespa, Moped]
      broader: [Fahrzeug]
      visible: [Rad, Reifen, Sattel, Scheinwerfer, Außenspiegel]
      lookalikes: [Roller]
      close: [Fahrrad]
    - word: Roller
      article: der
      split: Rol-ler
      stress: 1
      ipa: ˈʁɔlɐ
      band: 2
      interests: [Familie, Sport]
      example: Mein Enkel fährt mit dem Roller zur Schule.
      drawing: kick-scooter
      alternatives: [Tretroller, Scooter]
      broader: [Fahrzeug]
      visible: [Rad]
    - word: Kinderwagen
      article: der
      split: Kin-der-wa-gen
      stress: 1
      ipa: ˈkɪndɐˌvaːɡn̩
      band: 2
      interests: [Familie]
      example: Im Kinderwagen schläft die Kleine am besten.
      boss: stroller
      alternatives: [Buggy]
      visible: [Rad, Reifen]
      close: [Rollstuhl]
  Bahnen:
    - word: Zug
      article: der
      split: Zug
      stress: 1
      ipa: t͡suːk
      band: 4
      interests: [Reisen, Technik]
      example: Der Zug nach Hamburg hat Verspätung.
      drawing: high-speed-train
      alternatives: [Bahn, Schnellzug, ICE, Eisenbahn]
      broader: [Fahrzeug]
      visible: [Fenster]
      lookalikes: [Lokomotive, U-Bahn, Straßenbahn, Bahnhof, Schienen]
      close: [Bus, Flugzeug]
    - word: Lokomotive
      article: die
      split: Lo-ko-mo-ti-ve
      stress: 4
      ipa: lokomoˈtiːvə
      band: 1
      interests: [Technik, Reisen]
      example: Die alte Lokomotive fährt noch mit Dampf.
      drawing: locomotive
      alternatives: [Lok, Dampflok, Eisenbahn]
      broader: [Fahrzeug]
      visible: [Rad, Schornstein, Schienen]
      close: [Straßenbahn]
    - word: Straßenbahn
      article: die
      split: Stra-ßen-bahn
      stress: 1
      ipa: ˈʃtʁaːsn̩ˌbaːn
      band: 3
      interests: [Reisen]
      example: Die Straßenbahn hält direkt am Markt.
      drawing: tram-car
      alternatives: [Tram, Trambahn]
      broader: [Fahrzeug]
      visible: [Rad, Fenster, Tür, Schienen]
      lookalikes: [U-Bahn, Seilbahn]
    - word: U-Bahn
      article: die
      split: U=Bahn
      stress: 1
      ipa: ˈuːˌbaːn
      band: 3
      interests: [Reisen]
      example: Mit der U-Bahn sind es nur drei Stationen.
      drawing: metro
      alternatives: [Untergrundbahn, Metro, Bahn]
      broader: [Zug]
      visible: [Schienen, Bahnhof, Scheinwerfer, Tür]
      close: [Bus]
    - word: Seilbahn
      article: die
      split: Seil-bahn
      stress: 1
      ipa: ˈzaɪ̯lˌbaːn
      band: 1
      interests: [Reisen, Natur]
      example: Die Seilbahn bringt uns auf den Gipfel.
      drawing: aerial-tramway
      alternatives: [Gondel]
      visible: [Seil, Fenster]
      lookalikes: [Gondel]
      close: [Lokomotive]
    - word: Schienen
      article: die
      plural: true
      split: Schie-nen
      stress: 1
      ipa: ˈʃiːnən
      band: 2
      interests: [Reisen, Technik]
      example: Die Schienen führen am Fluss entlang.
      drawing: railway-track
      alternatives: [Gleis, Gleise]
      visible: [Baum, Wiese, Berg, Himmel, Tanne]
      close: [Autobahn]
  In der Luft:
    - word: Flugzeug
      article: das
      split: Flug-zeug
      stress: 1
      ipa: ˈfluːkt͡sɔɪ̯k
      band: 4
      interests: [Reisen, Technik]
      example: Das Flugzeug landet pünktlich.
      drawing: airplane
      boss: cessna
      alternatives: [Flieger]
      broader: [Fahrzeug]
      lookalikes: [Papierflieger, fliegen]
      close: [Hubschrauber, Rakete]
    - word: Hubschrauber
      article: der
      split: Hub-schrau-ber
      stress: 1
      ipa: ˈhuːpˌʃʁaʊ̯bɐ
      band: 2
      interests: [Technik]
      example: Über dem Tal kreist ein Hubschrauber.
      drawing: helicopter
      alternatives: [Helikopter]
      broader: [Fahrzeug]
      lookalikes: [fliegen]
      close: [Heißluftballon]
    - word: Rakete
      article: die
      split: Ra-ke-te
      stress: 2
      ipa: ʁaˈkeːtə
      band: 2
      interests: [Technik]
      example: Die Rakete bringt einen Satelliten ins All.
      drawing: rocket
      visible: [Feuer]
      lookalikes: [fliegen, starten, Feuerwerk]
    - word: Heißluftballon
      article: der
      split: Heiß-luft-bal-lon
      stress: 1
      ipa: ˈhaɪ̯slʊftbaˌlɔŋ
      band: 1
      interests: [Reisen]
      example: Am Abend schwebt ein Heißluftballon über das Dorf.
      alternatives: [Ballon]
      visible: [Korb]
      lookalikes: [Körbe, Luftballon, Fallschirm, fliegen]
  Auf dem Wasser:
    - word: Schiff
      article: das
      split: Schiff
      stress: 1
      ipa: ʃɪf
      band: 4
      interests: [Meer, Reisen]
      example: Das Schiff legt um neun Uhr ab.
      drawing: passenger-ship
      boss: cruiseship
      alternatives: [Kreuzfahrtschiff, Dampfer]
      broader: [Fahrzeug]
      visible: [Wasser, Meer, Bullauge, Schornstein]
      lookalikes: [Boot]
      close: [Flugzeug, Zug]
    - word: Boot
      article: das
      split: Boot
      stress: 1
      ipa: boːt
      band: 4
      interests: [Meer, Natur]
      example: Wir mieten ein Boot für eine Stunde.
      alternatives: [Ruderboot, Kahn]
      broader: [Fahrzeug]
      visible: [Wasser, See]
      lookalikes: [Kajak]
    - word: Fähre
      article: die
      split: Fäh-re
      stress: 1
      ipa: ˈfɛːʁə
      band: 2
      interests: [Meer, Reisen]
      example: Die Fähre bringt uns auf die Insel.
      alternatives: [Schiff, Autofähre]
      broader: [Schiff]
      visible: [See, Berg, Himmel]
      lookalikes: [Jacht]
      close: [Segelboot]
    - word: Jacht
      article: die
      split: Jacht
      stress: 1
      ipa: jaxt
      band: 1
      interests: [Meer]
      example: Im Hafen liegt eine weiße Jacht.
      alternatives: [Yacht, Motorjacht, Schiff, Boot]
      broader: [Schiff, Boot]
      visible: [Himmel]
      lookalikes: [Motorboot, Segelboot]
      close: [Gondel]
    - word: Segelboot
      article: das
      split: Se-gel-boot
      stress: 1
      ipa: ˈzeːɡl̩boːt
      band: 2
      interests: [Meer, Sport]
      example: Das Segelboot liegt gut im Wind.
      drawing: sailboat
      boss: sailboat
      alternatives: [Segelschiff, Boot]
      broader: [Boot, Schiff]
      lookalikes: [Segelschiff]
      close: [Motorboot, Kanu]
    - word: Segelschiff
      article: das
      split: Se-gel-schiff
      stress: 1
      ipa: ˈzeːɡl̩ˌʃɪf
      band: 1
      interests: [Meer]
      example: Das Segelschiff hat drei Masten.
      alternatives: [Windjammer, Großsegler, Segelboot, Schiff]
      broader: [Schiff]
      visible: [Himmel]
      lookalikes: [Jacht]
      close: [Fähre]
    - word: Motorboot
      article: das
      split: Mo-tor-boot
      stress: 1
      ipa: ˈmoːtoːɐ̯ˌboːt
      band: 1
      interests: [Meer]
      example: Ein Motorboot rast über den See.
      drawing: speedboat
      alternatives: [Boot, Schnellboot]
      broader: [Boot, Schiff]
      visible: [Motor]
      close: [Kanu]
    - word: Kanu
      article: das
      split: Ka-nu
      stress: 1
      ipa: ˈkaːnu
      band: 1
      interests: [Sport, Natur]
      example: Mit dem Kanu paddeln wir flussabwärts.
      drawing: canoe
      alternatives: [Boot, Paddelboot, Kajak]
      broader: [Boot]
      visible: [Paddel, Holz]
      lookalikes: [Kajak, Gondel, rudern]
    - word: Gondel
      article: die
      split: Gon-del
      stress: 1
      ipa: ˈɡɔndl̩
      band: 1
      interests: [Reisen]
      example: In Venedig sind wir mit der Gondel gefahren.
      broader: [Boot]
      visible: [Mann, Paddel, Fluss]
      lookalikes: [rudern, Heißluftballon]
    - word: Anker
      article: der
      split: An-ker
      stress: 1
      ipa: ˈaŋkɐ
      band: 2
      interests: [Meer]
      example: In der Bucht werfen wir den Anker.
      drawing: anchor
      boss: anchor
      visible: [Kette]
      lookalikes: [Haken]
      close: [Rettungsring]
    - word: Rettungsring
      article: der
      split: Ret-tungs-ring
      stress: 1
      ipa: ˈʁɛtʊŋsˌʁɪŋ
      band: 1
      interests: [Meer]
      example: An der Reling hängt ein Rettungsring.
      drawing: ring-buoy
      boss: lifesaver
      visible: [Seil]
      lookalikes: [Ring, Reifen]
      close: [Bullauge]
    - word: Bullauge
      article: das
      split: Bull-au-ge
      stress: 1
      ipa: ˈbʊlˌʔaʊ̯ɡə
      band: 1
      interests: [Meer]
      example: Durch das Bullauge sehe ich die Küste.
      broader: [Fenster]
      visible: [Meer, Wasser, Wolke, Himmel]
  Straße:
    - word: Straße
      article: die
      split: Stra-ße
      stress: 1
      ipa: ˈʃtʁaːsə
      band: 5
      interests: [Auto]
      example: Unsere Straße wird neu geteert.
      boss: road02
      alternatives: [Landstraße, Fahrbahn]
      close: [Schienen]
    - word: Autobahn
      article: die
      split: Au-to-bahn
      stress: 1
      ipa: ˈaʊ̯toˌbaːn
      band: 3
      interests: [Auto, Reisen]
      example: Auf der Autobahn ist Stau.
      drawing: motorway
      alternatives: [Straße]
      broader: [Straße]
      visible: [Verkehrsschild, Wiese, Himmel, Baum]
    - word: Brücke
      article: die
      split: Brü-cke
      stress: 1
      ipa: ˈbʁʏkə
      band: 3
      interests: [Reisen, Auto]
      example: Die Brücke führt über den Rhein.
      drawing: bridge-at-night
      boss: bridge
      alternatives: [Hängebrücke]
      visible: [Nacht, Stern, Wasser, Himmel, Fluss]
      lookalikes: [Straße]
      close: [Schienen]
    - word: Ampel
      article: die
      split: Am-pel
      stress: 1
      ipa: ˈampl̩
      band: 3
      interests: [Auto]
      example: Die Ampel springt auf Grün.
      drawing: vertical-traffic-light
      alternatives: [Verkehrsampel]
      close: [Verkehrsschild, Schranke]
    - word: Verkehrsschild
      article: das
      split: Ver-kehrs-schild
      stress: 2
      ipa: fɛɐ̯ˈkeːɐ̯sˌʃɪlt
      band: 2
      interests: [Auto]
      example: Dieses Verkehrsschild verbietet die Einfahrt.
      drawing: no-entry
      boss: donotentersign
      alternatives: [Schild, Verkehrszeichen, Einfahrt verboten]
      lookalikes: [Rauchverbot]
      close: [Schranke]
    - word: Schranke
      article: die
      split: Schran-ke
      stress: 1
      ipa: ˈʃʁaŋkə
      band: 2
      interests: [Auto]
      example: Die Schranke am Parkhaus öffnet sich.
      boss: parkinggate
      alternatives: [Schlagbaum]
      lookalikes: [Absperrung]
    - word: Absperrung
      article: die
      split: Ab-sper-rung
      stress: 1
      ipa: ˈapˌʃpɛʁʊŋ
      band: 1
      interests: [Auto, Handwerk]
      example: Hinter der Absperrung wird gebaut.
      drawing: construction
      alternatives: [Sperre, Straßensperre, Baustelle]
      lookalikes: [Zaun, Verkehrsschild]
      close: [Ampel]
    - word: Parkplatz
      article: der
      split: Park-platz
      stress: 1
      ipa: ˈpaʁkplat͡s
      band: 3
      interests: [Auto, Einkaufen]
      example: Vor der Praxis ist ein Parkplatz frei.
      scene: p-button 22 24 36; automobile 56 64 76
      alternatives: [parken]
      visible: [Auto, Verkehrsschild]
      close: [Tankstelle]
    - word: Parkuhr
      article: die
      split: Park-uhr
      stress: 1
      ipa: ˈpaʁkˌʔuːɐ̯
      band: 1
      interests: [Auto]
      example: Die Parkuhr nimmt nur Münzen.
      boss: parkingmeter
      lookalikes: [Uhr]
      close: [Ampel]
    - word: Tankstelle
      article: die
      split: Tank-stel-le
      stress: 1
      ipa: ˈtaŋkˌʃtɛlə
      band: 3
      interests: [Auto, Reisen]
      example: An der nächsten Tankstelle machen wir Pause.
      drawing: fuel-pump
      alternatives: [Zapfsäule, Tanksäule]
      visible: [Schlauch]
      close: [Bushaltestelle]
    - word: Bushaltestelle
      article: die
      split: Bus-hal-te-stel-le
      stress: 1
      ipa: ˈbʊsˌhaltəʃtɛlə
      band: 2
      interests: [Reisen]
      example: Wir treffen uns an der Bushaltestelle.
      drawing: bus-stop
      boss: busshelter
      alternatives: [Haltestelle, Wartehäuschen]
      visible: [Verkehrsschild, Bus]
      close: [Telefonzelle]
    - word: Straßenlaterne
      article: die
      split: Stra-ßen-la-ter-ne
      stress: 1
      ipa: ˈʃtʁaːsn̩laˌtɛʁnə
      band: 1
      example: Die Straßenlaterne geht in der Dämmerung an.
      boss: lamppost01
      alternatives: [Laterne, Straßenlampe]
      broader: [Laterne, Lampe]
      lookalikes: [Stehlampe]
      close: [Ampel]
    - word: Telefonzelle
      article: die
      split: Te-le-fon-zel-le
      stress: 3
      ipa: teleˈfoːnˌt͡sɛlə
      band: 1
      interests: [Reisen]
      example: In der alten Telefonzelle stehen jetzt Bücher.
      boss: phonebooth
      visible: [Telefon, Tür, Fenster]
    - word: Gully
      article: der
      split: Gul-ly
      stress: 1
      ipa: ˈɡʊli
      band: 1
      example: Der Gully ist mit Laub verstopft.
      boss: manholecover
      alternatives: [Gullydeckel, Kanaldeckel, Abfluss]
  Auf Reisen:
    - word: Urlaub
      article: der
      split: Ur-laub
      stress: 1
      ipa: ˈuːɐ̯ˌlaʊ̯p
      band: 4
      interests: [Reisen, Meer]
      example: Im Juni fahren wir in den Urlaub.
      alternatives: [Ferien]
    - word: Bahnhof
      article: der
      split: Bahn-hof
      stress: 1
      ipa: ˈbaːnhoːf
      band: 4
      interests: [Reisen]
      example: Ich hole dich vom Bahnhof ab.
      close: [Flughafen]
    - word: Flughafen
      article: der
      split: Flug-ha-fen
      stress: 1
      ipa: ˈfluːkˌhaːfn̩
      band: 3
      interests: [Reisen]
      example: Wir müssen um sechs am Flughafen sein.
      lookalikes: [Flugzeug, landen, starten]
    - word: Fahrkarte
      article: die
      split: Fahr-kar-te
      stress: 1
      ipa: ˈfaːɐ̯ˌkaʁtə
      band: 3
      interests: [Reisen]
      example: Die Fahrkarte gilt den ganzen Tag.
      alternatives: [Fahrschein, Ticket]
      lookalikes: [Eintrittskarte]
    - word: Ausweis
      article: der
      split: Aus-weis
      stress: 1
      ipa: ˈaʊ̯svaɪ̯s
      band: 3
      interests: [Reisen]
      example: Mein Ausweis läuft im Herbst ab.
      drawing: identification-card
      alternatives: [Personalausweis]
      lookalikes: [Führerschein, Kreditkarte, Karten]
      close: [Koffer]
    - word: Führerschein
      article: der
      split: Füh-rer-schein
      stress: 1
      ipa: ˈfyːʁɐˌʃaɪ̯n
      band: 3
      interests: [Auto]
      example: Den Führerschein habe ich mit achtzehn gemacht.
