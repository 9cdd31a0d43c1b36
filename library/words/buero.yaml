category: Büro
groups:
  Stifte:
    - word: Stift
      article: der
      split: Stift
      stress: 1
      ipa: ʃtɪft
      band: 5
      interests: [Beruf]
      example: Haben Sie einen Stift für mich?
      lookalikes: [Stifte, schreiben]
    - word: Stifte
      article: die
      plural: true
      split: Stif-te
      stress: 1
      ipa: ˈʃtɪftə
      band: 3
      interests: [Beruf, Handarbeit]
      example: Die bunten Stifte liegen auf dem Tisch.
      alternatives: [Filzstifte, Malstifte, Stift, Filzstift, Marker]
      broader: [Stift]
      visible: [Papier]
      lookalikes: [Bleistift, Kugelschreiber, Füller, Filzstift, Textmarker, Wachsmalstift, malen]
      close: [Malkasten, Kreide]
    - word: Bleistift
      article: der
      split: Blei-stift
      stress: 1
      ipa: ˈblaɪ̯ʃtɪft
      band: 4
      interests: [Beruf, Handarbeit, Handwerk]
      example: Das Rätsel löse ich lieber mit Bleistift.
      drawing: pencil
      boss: pencil01
      alternatives: [Stift]
      broader: [Stift]
      visible: [Radiergummi]
      lookalikes: [schreiben, Wachsmalstift]
      close: [Füller, Lineal, Spitzer]
    - word: Kugelschreiber
      article: der
      split: Ku-gel-schrei-ber
      stress: 1
      ipa: ˈkuːɡl̩ˌʃʁaɪ̯bɐ
      band: 4
      interests: [Beruf]
      example: Der Kugelschreiber schreibt nicht mehr.
      drawing: pen
      boss: pen04b
      alternatives: [Kuli, Stift]
      broader: [Stift]
      lookalikes: [Füller, schreiben]
      close: [Bleistift, Textmarker]
    - word: Füller
      article: der
      split: Fül-ler
      stress: 1
      ipa: ˈfʏlɐ
      band: 2
      interests: [Beruf]
      example: Glückwünsche schreibe ich mit dem Füller.
      drawing: fountain-pen
      boss: fountainpen
      alternatives: [Füllfederhalter, Füllhalter, Federhalter]
      broader: [Stift]
      lookalikes: [schreiben, Feder]
      close: [Pinsel]
    - word: Filzstift
      article: der
      split: Filz-stift
      stress: 1
      ipa: ˈfɪlt͡sˌʃtɪft
      band: 2
      interests: [Beruf, Handarbeit]
      example: Ich beschrifte die Gläser mit Filzstift.
      boss: marker01a
      alternatives: [Stift, Marker, Filzschreiber]
      broader: [Stift]
      lookalikes: [Textmarker, Wachsmalstift, Klebestift, schreiben, malen]
      close: [Bleistift, Pinsel]
    - word: Textmarker
      article: der
      split: Text-mar-ker
      stress: 1
      ipa: ˈtɛkstˌmaʁkɐ
      band: 2
      interests: [Beruf]
      example: Wichtige Stellen streiche ich mit dem Textmarker an.
      boss: highlighter02b
      alternatives: [Marker, Leuchtstift, Filzstift, Stift]
      broader: [Stift]
      close: [Bleistift, Radiergummi]
    - word: Wachsmalstift
      article: der
      split: Wachs-mal-stift
      stress: 1
      ipa: ˈvaksmaːlˌʃtɪft
      band: 1
      interests: [Handarbeit, Familie]
      example: Mit dem Wachsmalstift malt meine Enkelin ein Herz.
      drawing: crayon
      alternatives: [Wachsmaler, Wachsstift, Wachsmalkreide, Buntstift, Malstift, Stift]
      broader: [Stift]
      lookalikes: [Kreide, malen, Lippenstift, Textmarker]
      close: [Pinsel, Füller]
  Auf dem Schreibtisch:
    - word: Schere
      article: die
      split: Sche-re
      stress: 1
      ipa: ˈʃeːʁə
      band: 4
      interests: [Handarbeit, Haushalt, Beruf]
      example: Diese Schere nehme ich nur für Stoff.
      drawing: scissors
      boss: scissors01
      broader: [Werkzeug]
      lookalikes: [schneiden, Friseur, frisieren]
      close: [Messer, Nadel, Lineal]
    - word: Lineal
      article: das
      split: Li-ne-al
      stress: 3
      ipa: lineˈaːl
      band: 3
      interests: [Beruf, Handarbeit, Handwerk]
      example: Mit dem Lineal wird der Strich gerade.
      drawing: straight-ruler
      boss: ruler04
      lookalikes: [Geodreieck, Winkelmesser]
      close: [Radiergummi]
    - word: Geodreieck
      article: das
      split: Ge-o-drei-eck
      stress: 1
      ipa: ˈɡeːoˌdʁaɪ̯ʔɛk
      band: 1
      interests: [Beruf, Handwerk]
      example: Den rechten Winkel prüfe ich mit dem Geodreieck.
      drawing: triangular-ruler
      boss: triangleruler01
      alternatives: [Dreieck, Zeichendreieck, Winkel]
      lookalikes: [Winkelmesser, Triangel]
      close: [Bleistift, Schere]
    - word: Winkelmesser
      article: der
      split: Win-kel-mes-ser
      stress: 1
      ipa: ˈvɪŋkl̩ˌmɛsɐ
      band: 1
      interests: [Handwerk, Beruf]
      example: Der Winkelmesser zeigt genau dreißig Grad.
      boss: protractor
      lookalikes: [Messer]
      close: [Spitzer, Kompass]
    - word: Radiergummi
      article: der
      split: Ra-dier-gum-mi
      stress: 2
      ipa: ʁaˈdiːɐ̯ˌɡʊmi
      band: 2
      interests: [Beruf]
      example: Mit dem Radiergummi verschwindet der Fehler.
      drawing: eraser
      boss: eraser
      alternatives: [Radierer]
      lookalikes: [Seife]
      close: [Spitzer]
    - word: Spitzer
      article: der
      split: Spit-zer
      stress: 1
      ipa: ˈʃpɪt͡sɐ
      band: 2
      interests: [Beruf]
      example: Der Bleistift ist stumpf, wo ist der Spitzer?
      boss: pencilsharpener02a
      alternatives: [Anspitzer, Bleistiftspitzer]
      close: [Tacker]
    - word: Tacker
      article: der
      split: Ta-cker
      stress: 1
      ipa: ˈtakɐ
      band: 2
      interests: [Beruf]
      example: Im Tacker sind keine Klammern mehr.
      boss: stapler03a
      alternatives: [Hefter, Heftgerät]
      close: [Büroklammer, Schere]
    - word: Büroklammer
      article: die
      split: Bü-ro-klam-mer
      stress: 2
      ipa: byˈʁoːˌklamɐ
      band: 2
      interests: [Beruf]
      example: Eine Büroklammer hält die Belege zusammen.
      drawing: paperclip
      boss: paperclip03
      alternatives: [Klammer]
      visible: [Draht]
      lookalikes: [Sicherheitsnadel]
      close: [Reißzwecke]
    - word: Reißzwecke
      article: die
      split: Reiß-zwe-cke
      stress: 1
      ipa: ˈʁaɪ̯sˌt͡svɛkə
      band: 1
      interests: [Beruf]
      example: Ich hefte den Plan mit einer Reißzwecke an.
      drawing: pushpin
      alternatives: [Pinnnadel, Pinnwandnadel, Reißnagel, Heftzwecke, Pin]
      lookalikes: [Stecknadel, Nadel]
      close: [Schraube]
    - word: Klebestift
      article: der
      split: Kle-be-stift
      stress: 1
      ipa: ˈkleːbəˌʃtɪft
      band: 2
      interests: [Handarbeit, Beruf]
      example: Die Fotos klebe ich mit dem Klebestift ein.
      boss: gluestick
      alternatives: [Kleber, Klebstoff]
      lookalikes: [Stift, Lippenstift]
      close: [Schere, Tacker]
    - word: Kreide
      article: die
      split: Krei-de
      stress: 1
      ipa: ˈkʁaɪ̯də
      band: 2
      interests: [Beruf, Spiele]
      example: Das Tagesgericht steht mit Kreide an der Tafel.
      alternatives: [Malkreide, Straßenkreide, Tafelkreide]
      visible: [Schüssel, Schale, Eimer]
      close: [Bleistift]
    - word: Lupe
      article: die
      split: Lu-pe
      stress: 1
      ipa: ˈluːpə
      band: 2
      interests: [Handarbeit, Natur]
      example: Das Kleingedruckte lese ich mit der Lupe.
      drawing: magnifying-glass-tilted-left
      alternatives: [Vergrößerungsglas]
      lookalikes: [Detektiv, Spiegel]
      close: [Brille, Mikroskop, Fernglas]
  Papier und Ablage:
    - word: Papier
      article: das
      split: Pa-pier
      stress: 2
      ipa: paˈpiːɐ̯
      band: 5
      interests: [Beruf, Handarbeit]
      example: Im Drucker fehlt Papier.
      drawing: page-facing-up
      boss: linedpaper
      alternatives: [Blatt, Blatt Papier, Zettel, Seite]
      lookalikes: [Blatt, Pappe, Notizblock, Notizbuch, Kassenbon, Zeitung, Buch, schreiben, Brief, Pinnwand, Diagramm, Landkarte]
      close: [Ordner, Bleistift]
    - word: Pappe
      article: die
      split: Pap-pe
      stress: 1
      ipa: ˈpapə
      band: 2
      interests: [Handarbeit]
      example: Die Schablone schneide ich aus Pappe aus.
      alternatives: [Wellpappe, Karton]
      lookalikes: [Paket]
      close: [Bretter, Klebeband]
    - word: Notizbuch
      article: das
      split: No-tiz-buch
      stress: 2
      ipa: noˈtiːt͡sˌbuːx
      band: 3
      interests: [Beruf]
      example: Neue Wörter schreibe ich in mein Notizbuch.
      drawing: notebook
      boss: notebook03a
      alternatives: [Heft, Ringbuch, Notizblock, Block]
      broader: [Buch]
      lookalikes: [Notizblock, Ordner, schreiben]
      close: [Zeitung, Klemmbrett]
    - word: Notizblock
      article: der
      split: No-tiz-block
      stress: 2
      ipa: noˈtiːt͡sˌblɔk
      band: 3
      interests: [Beruf, Einkaufen]
      example: Neben dem Telefon liegt ein Notizblock.
      drawing: spiral-notepad
      alternatives: [Block, Schreibblock]
      lookalikes: [Klemmbrett, Kalender, schreiben]
      close: [Ordner, Briefumschlag]
    - word: Kalender
      article: der
      split: Ka-len-der
      stress: 2
      ipa: kaˈlɛndɐ
      band: 4
      interests: [Beruf, Haushalt]
      example: Der Termin steht schon im Kalender.
      drawing: spiral-calendar
      visible: [Papier]
      lookalikes: [Notizbuch]
      close: [Zeitung, Wecker]
    - word: Ordner
      article: der
      split: Ord-ner
      stress: 1
      ipa: ˈɔʁdnɐ
      band: 3
      interests: [Beruf]
      example: Die Rechnungen hefte ich im Ordner ab.
      drawing: file-folder
      boss: binder03b
      alternatives: [Mappe, Aktenordner, Ringbuch, Akte]
      lookalikes: [Buch, Karteikasten]
      close: [Klemmbrett]
    - word: Klemmbrett
      article: das
      split: Klemm-brett
      stress: 1
      ipa: ˈklɛmˌbʁɛt
      band: 1
      interests: [Beruf]
      example: Der Fragebogen steckt auf einem Klemmbrett.
      drawing: clipboard
      alternatives: [Schreibbrett]
      visible: [Papier]
      lookalikes: [Pinnwand]
      close: [Kalender]
    - word: Karteikasten
      article: der
      split: Kar-tei-kas-ten
      stress: 2
      ipa: kaʁˈtaɪ̯ˌkastn̩
      band: 1
      interests: [Beruf]
      example: Meine Rezepte sammle ich in einem Karteikasten.
      drawing: card-file-box
      alternatives: [Kartei, Karteikarten]
      lookalikes: [Aktenschrank, Schublade, Karten]
      close: [Papierkorb]
    - word: Diagramm
      article: das
      split: Di-a-gramm
      stress: 3
      ipa: diaˈɡʁam
      band: 1
      interests: [Beruf]
      example: Das Diagramm zeigt den Umsatz der letzten Jahre.
      drawing: bar-chart
      alternatives: [Balkendiagramm, Säulendiagramm, Grafik, Statistik]
      close: [Kalender]
  Büroeinrichtung:
    - word: Schreibtisch
      article: der
      split: Schreib-tisch
      stress: 1
      ipa: ˈʃʁaɪ̯pˌtɪʃ
      band: 4
      interests: [Beruf]
      example: Auf meinem Schreibtisch stapelt sich die Post.
      boss: desk02
      alternatives: [Tisch]
      broader: [Tisch]
      visible: [Regal, Schrank, Schublade]
      lookalikes: [Kommode]
      close: [Bürostuhl]
    - word: Bürostuhl
      article: der
      split: Bü-ro-stuhl
      stress: 2
      ipa: byˈʁoːˌʃtuːl
      band: 2
      interests: [Beruf]
      example: Der Bürostuhl lässt sich in der Höhe verstellen.
      boss: officechair03
      alternatives: [Schreibtischstuhl, Drehstuhl, Chefsessel, Stuhl]
      broader: [Stuhl]
      lookalikes: [sitzen]
      close: [Hocker, Sofa]
    - word: Aktenschrank
      article: der
      split: Ak-ten-schrank
      stress: 1
      ipa: ˈaktn̩ˌʃʁaŋk
      band: 2
      interests: [Beruf]
      example: Die Verträge liegen im Aktenschrank.
      drawing: file-cabinet
      boss: filingcabinet
      alternatives: [Schrank, Büroschrank, Schubladen]
      broader: [Schrank]
      visible: [Schublade]
      lookalikes: [Nachttisch, Tresor]
      close: [Regal, Bürostuhl]
    - word: Papierkorb
      article: der
      split: Pa-pier-korb
      stress: 2
      ipa: paˈpiːɐ̯ˌkɔʁp
      band: 3
      interests: [Beruf, Haushalt]
      example: Die Werbung wandert gleich in den Papierkorb.
      drawing: wastebasket
      alternatives: [Mülleimer, Abfalleimer]
      lookalikes: [Korb, Körbe]
      close: [Karton]
    - word: Pinnwand
      article: die
      split: Pinn-wand
      stress: 1
      ipa: ˈpɪnvant
      band: 2
      interests: [Beruf, Haushalt]
      example: Die Postkarte hängt an der Pinnwand.
      boss: corkboard
      alternatives: [Korktafel, Korkwand]
      lookalikes: [Bild, Wand]
      close: [Leinwand, Kalender]
    - word: Rednerpult
      article: das
      split: Red-ner-pult
      stress: 1
      ipa: ˈʁeːdnɐˌpʊlt
      band: 1
      interests: [Beruf, Kultur]
      example: Die Bürgermeisterin tritt ans Rednerpult.
      boss: lectern01
      alternatives: [Pult, Stehpult]
      visible: [Mikrofon]
      lookalikes: [Notenständer, Tisch]
      close: [Leinwand]
    - word: Schreibmaschine
      article: die
      split: Schreib-ma-schi-ne
      stress: 1
      ipa: ˈʃʁaɪ̯pmaˌʃiːnə
      band: 2
      interests: [Beruf, Technik]
      example: Früher habe ich alles auf der Schreibmaschine getippt.
      visible: [Tastatur]
      lookalikes: [schreiben, Kasse, tippen]
      close: [Drucker, Telefon]
    - word: Drucker
      article: der
      split: Dru-cker
      stress: 1
      ipa: ˈdʁʊkɐ
      band: 3
      interests: [Technik, Beruf]
      example: Der Drucker braucht neue Tinte.
      drawing: printer
      visible: [Papier]
      lookalikes: [Kopierer, Faxgerät]
      close: [Computer, Laptop]
    - word: Kopierer
      article: der
      split: Ko-pie-rer
      stress: 2
      ipa: koˈpiːʁɐ
      band: 2
      interests: [Beruf, Technik]
      example: Am Kopierer gibt es einen Papierstau.
      boss: photocopier
      alternatives: [Kopiergerät, Fotokopierer, Drucker]
      lookalikes: [Faxgerät]
      close: [Computer, Schreibmaschine]
    - word: Faxgerät
      article: das
      split: Fax-ge-rät
      stress: 1
      ipa: ˈfaksɡəˌʁɛːt
      band: 1
      interests: [Beruf, Technik]
      example: In der Praxis steht noch ein Faxgerät.
      drawing: fax-machine
      alternatives: [Fax]
      visible: [Telefon, Hörer, Papier]
      close: [Computer]
  Post:
    - word: Brief
      article: der
      split: Brief
      stress: 1
      ipa: bʁiːf
      band: 4
      interests: [Familie, Beruf]
      example: Heute kam ein Brief von meiner Schwester.
      scene: page-facing-up 50 36 62; envelope 50 66 68
      alternatives: [Post]
      visible: [Papier]
      lookalikes: [Briefumschlag, schreiben, lesen, Post, Briefträger]
      close: [Paket, Zeitung]
    - word: Briefumschlag
      article: der
      split: Brief-um-schlag
      stress: 1
      ipa: ˈbʁiːfʔʊmˌʃlaːk
      band: 3
      interests: [Beruf]
      example: Auf dem Briefumschlag fehlt die Marke.
      drawing: envelope
      boss: envelope03a
      alternatives: [Umschlag, Kuvert, Brief]
      lookalikes: [Papier, Post]
      close: [Paket]
    - word: Briefkasten
      article: der
      split: Brief-kas-ten
      stress: 1
      ipa: ˈbʁiːfˌkastn̩
      band: 3
      interests: [Haushalt]
      example: Der Briefkasten wird um fünf geleert.
      drawing: postbox
      alternatives: [Postkasten]
      visible: [Brief, Briefumschlag]
      lookalikes: [Post]
      close: [Paket, Telefonzelle]
    - word: Paket
      article: das
      split: Pa-ket
      stress: 2
      ipa: paˈkeːt
      band: 4
      interests: [Einkaufen, Beruf]
      example: Der Nachbar hat mein Paket angenommen.
      drawing: package
      alternatives: [Päckchen, Karton]
      visible: [Klebeband]
      lookalikes: [Geschenk, Post]
      close: [Tüte, Koffer]
  Geld und Einkauf:
    - word: Geld
      article: das
      split: Geld
      stress: 1
      ipa: ɡɛlt
      band: 5
      interests: [Einkaufen, Beruf]
      example: Ich hebe am Automaten Geld ab.
      scene: euro-banknote 44 42 80; coin 72 72 34; coin 46 78 28
      alternatives: [Bargeld, Euro]
      lookalikes: [Geldbeutel, Geldautomat, Kasse, Kreditkarte, bezahlen]
      close: [Kassenbon]
    - word: Geldschein
      article: der
      split: Geld-schein
      stress: 1
      ipa: ˈɡɛltˌʃaɪ̯n
      band: 3
      interests: [Einkaufen]
      example: Können Sie diesen Geldschein wechseln?
      drawing: euro-banknote
      alternatives: [Geldscheine, Schein, Scheine, Geld, Banknote]
      broader: [Geld]
      lookalikes: [bezahlen, Geldautomat, Geldbeutel]
      close: [Münze, Kreditkarte]
    - word: Münze
      article: die
      split: Mün-ze
      stress: 1
      ipa: ˈmʏnt͡sə
      band: 3
      interests: [Einkaufen]
      example: Für den Einkaufswagen brauche ich eine Münze.
      drawing: coin
      alternatives: [Geldstück, Goldmünze, Geld, Taler]
      broader: [Geld]
      lookalikes: [Medaille, bezahlen, Geldbeutel]
      close: [Kreditkarte]
    - word: Kreditkarte
      article: die
      split: Kre-dit-kar-te
      stress: 2
      ipa: kʁeˈdiːtˌkaʁtə
      band: 3
      interests: [Einkaufen, Reisen]
      example: Das Hotel bezahle ich mit der Kreditkarte.
      drawing: credit-card
      alternatives: [Karte, Bankkarte, EC-Karte, Scheckkarte]
      lookalikes: [Karten, bezahlen, Fahrkarte, Ausweis]
      close: [Kassenbon]
    - word: Kassenbon
      article: der
      split: Kas-sen-bon
      stress: 1
      ipa: ˈkasn̩ˌbɔŋ
      band: 3
      interests: [Einkaufen]
      example: Für den Umtausch brauchen Sie den Kassenbon.
      drawing: receipt
      alternatives: [Bon, Kassenzettel, Quittung, Beleg, Rechnung]
      lookalikes: [Kasse, Fahrkarte]
      close: [Geldschein]
    - word: Preisschild
      article: das
      split: Preis-schild
      stress: 1
      ipa: ˈpʁaɪ̯sˌʃɪlt
      band: 2
      interests: [Einkaufen, Mode]
      example: An der Jacke hängt noch das Preisschild.
      drawing: label
      alternatives: [Etikett, Anhänger, Schild]
      lookalikes: [Anhänger, Lesezeichen]
      close: [Kassenbon, Münze]
    - word: Waage
      article: die
      split: Waa-ge
      stress: 1
      ipa: ˈvaːɡə
      band: 3
      interests: [Einkaufen, Kochen]
      example: Die Marktfrau legt die Äpfel auf die Waage.
      drawing: balance-scale
      alternatives: [Balkenwaage]
      visible: [Schale]
      close: [Kasse, Lineal]
  Schilder:
    - word: Pfeil
      article: der
      split: Pfeil
      stress: 1
      ipa: p͡faɪ̯l
      band: 3
      interests: [Reisen, Auto]
      example: Der Pfeil zeigt zum Ausgang.
      drawing: right-arrow
      boss: onewaysign
      alternatives: [Richtungspfeil]
      lookalikes: [Verkehrsschild]
      close: [Kreuz, Rauchverbot]
    - word: Rauchverbot
      article: das
      split: Rauch-ver-bot
      stress: 1
      ipa: ˈʁaʊ̯xfɛɐ̯ˌboːt
      band: 2
      interests: [Gesundheit, Reisen]
      example: Im ganzen Gebäude gilt Rauchverbot.
      drawing: no-smoking
      boss: nosmokingsign
      alternatives: [Rauchen verboten, Rauchverbotsschild, Verbotsschild]
      lookalikes: [Verkehrsschild]
