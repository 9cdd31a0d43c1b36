category: Tätigkeiten
groups:
  Sich bewegen:
    - word: gehen
      class: verb
      split: ge-hen
      stress: 1
      ipa: ˈɡeːən
      band: 5
      interests: [Gesundheit]
      example: Wir gehen jeden Tag ein Stück weiter.
      drawing: man-walking-medium-light-skin-tone
      alternatives: [laufen, spazieren]
      visible: [Mann]
      lookalikes: [laufen, wandern, stehen, einkaufen]
      close: [knien, tanzen]
    - word: laufen
      class: verb
      split: lau-fen
      stress: 1
      ipa: ˈlaʊ̯fn̩
      band: 5
      interests: [Sport, Fußball]
      example: Die Spieler laufen sich warm.
      drawing: woman-running-medium-skin-tone
      alternatives: [rennen, joggen]
      visible: [Frau]
      lookalikes: [wandern, schießen, werfen, einkaufen]
      close: [schwimmen, knien]
    - word: stehen
      class: verb
      split: ste-hen
      stress: 1
      ipa: ˈʃteːən
      band: 5
      interests: [Gesundheit]
      example: Ich kann schon wieder ohne Hilfe stehen.
      drawing: man-standing-light-skin-tone
      visible: [Mann]
      lookalikes: [Paar, heben, golfen, angeln, fegen, jonglieren, fechten, ringen, surfen, köpfen, einkaufen, tanzen, wandern, duschen, Ski fahren]
      close: [knien, schlafen]
    - word: sitzen
      class: verb
      split: sit-zen
      stress: 1
      ipa: ˈzɪt͡sn̩
      band: 5
      example: Wir sitzen gern auf dem Balkon.
      lookalikes: [meditieren, rudern, reiten, radeln, fernsehen]
    - word: knien
      class: verb
      split: kni-en
      stress: 1
      ipa: ˈkniːən
      band: 2
      interests: [Garten]
      example: Beim Jäten muss ich lange knien.
      drawing: woman-kneeling-medium-light-skin-tone
      alternatives: [hinknien]
      visible: [Frau]
      lookalikes: [beten]
      close: [meditieren]
    - word: tanzen
      class: verb
      split: tan-zen
      stress: 1
      ipa: ˈtant͡sn̩
      band: 4
      interests: [Musik, Feste]
      example: Auf der Hochzeit tanzen wir Walzer.
      drawing: woman-dancing-medium-light-skin-tone
      visible: [Frau, Kleid, Stöckelschuh, Blume]
      close: [klettern]
    - word: wandern
      class: verb
      split: wan-dern
      stress: 1
      ipa: ˈvandɐn
      band: 3
      interests: [Natur, Reisen, Sport]
      example: Im Herbst wandern wir im Harz.
      scene: mountain 64 42 70; backpack 42 52 22; man-walking-light-skin-tone 30 62 70
      visible: [Mann, Rucksack, Berg, Felsen]
      lookalikes: [klettern, Wanderschuh]
      close: [radeln, schwimmen]
    - word: klettern
      class: verb
      split: klet-tern
      stress: 1
      ipa: ˈklɛtɐn
      band: 2
      interests: [Sport, Natur]
      example: Sie klettern an einer steilen Felswand.
      drawing: woman-climbing-light-skin-tone
      alternatives: [bergsteigen]
      visible: [Frau, Seil, Helm, Felsen, Berg]
      close: [turnen]
    - word: fliegen
      class: verb
      split: flie-gen
      stress: 1
      ipa: ˈfliːɡn̩
      band: 4
      interests: [Reisen, Tiere]
      example: Im Herbst fliegen die Zugvögel nach Süden.
      scene: cloud 24 76 40; cloud 80 20 30; dove 52 48 66
      visible: [Taube, Wolke, Himmel]
      lookalikes: [landen, starten, Fliege]
      close: [schwimmen]
    - word: aufstehen
      class: verb
      split: auf-ste-hen
      stress: 1
      ipa: ˈaʊ̯fˌʃteːən
      band: 4
      example: Morgen müssen wir früh aufstehen.
      lookalikes: [stehen]
  Sport treiben:
    - word: schwimmen
      class: verb
      split: schwim-men
      stress: 1
      ipa: ˈʃvɪmən
      band: 4
      interests: [Sport, Meer, Gesundheit]
      example: Freitags gehen wir schwimmen.
      drawing: man-swimming-medium-light-skin-tone
      alternatives: [kraulen]
      visible: [Mann, Wasser, Welle]
      lookalikes: [baden, Schwimmbad, Taucherbrille]
      close: [rudern, surfen]
    - word: rudern
      class: verb
      split: ru-dern
      stress: 1
      ipa: ˈʁuːdɐn
      band: 2
      interests: [Sport, Meer]
      example: Wir rudern ans andere Ufer.
      drawing: man-rowing-boat-medium-light-skin-tone
      alternatives: [paddeln]
      visible: [Mann, Boot, Paddel]
      close: [surfen]
    - word: surfen
      class: verb
      split: sur-fen
      stress: 1
      ipa: ˈsøːɐ̯fn̩
      band: 2
      interests: [Meer, Sport]
      example: Bei hohen Wellen surfen sie am liebsten.
      drawing: woman-surfing-medium-skin-tone
      alternatives: [wellenreiten]
      visible: [Frau, Welle, Wasser, Meer]
      lookalikes: [Snowboard]
      close: [Ski fahren]
    - word: reiten
      class: verb
      split: rei-ten
      stress: 1
      ipa: ˈʁaɪ̯tn̩
      band: 3
      interests: [Tiere, Sport, Landleben]
      example: Meine Enkelin lernt reiten.
      drawing: horse-racing-light-skin-tone
      visible: [Pferd, Mann, Sattel, Helm, Stiefel]
      close: [radeln]
    - word: radeln
      class: verb
      split: ra-deln
      stress: 1
      ipa: ˈʁaːdl̩n
      band: 2
      interests: [Sport, Natur]
      example: Am Sonntag radeln wir an der Elbe entlang.
      drawing: woman-biking-medium-light-skin-tone
      alternatives: [Rad fahren, Fahrrad fahren, radfahren]
      visible: [Frau, Fahrrad, Fahrradhelm]
      close: [rudern, laufen]
    - word: Ski fahren
      class: verb
      split: Ski fah-ren
      stress: 1
      ipa: ˈʃiː ˌfaːʁən
      band: 2
      interests: [Sport, Reisen]
      example: Im Februar wollen wir Ski fahren.
      drawing: skier
      alternatives: [skifahren]
      visible: [Mann, Skier, Skistöcke, Skibrille, Schnee, Helm, Jacke]
      close: [reiten]
    - word: turnen
      class: verb
      split: tur-nen
      stress: 1
      ipa: ˈtʊʁnən
      band: 2
      interests: [Sport, Gesundheit]
      example: Die Mädchen turnen im Verein.
      drawing: woman-cartwheeling-medium-light-skin-tone
      alternatives: [Rad schlagen]
      visible: [Frau, Shorts]
      lookalikes: [tanzen]
      close: [fechten]
    - word: fechten
      class: verb
      split: fech-ten
      stress: 1
      ipa: ˈfɛçtn̩
      band: 1
      interests: [Sport]
      example: Sie fechten mit dem Degen.
      drawing: person-fencing
      visible: [Mann, Helm]
      close: [ringen]
    - word: ringen
      class: verb
      split: rin-gen
      stress: 1
      ipa: ˈʁɪŋən
      band: 1
      interests: [Sport]
      example: Die beiden ringen um den Titel.
      drawing: men-wrestling-medium-light-skin-tone
      alternatives: [kämpfen]
      visible: [Mann]
      lookalikes: [umarmen, begrüßen, tanzen]
    - word: heben
      class: verb
      split: he-ben
      stress: 1
      ipa: ˈheːbn̩
      band: 3
      interests: [Sport]
      example: Schwere Kisten soll ich nicht heben.
      drawing: man-lifting-weights-medium-dark-skin-tone
      alternatives: [stemmen, Gewichte heben, hochheben]
      visible: [Mann]
      close: [werfen]
    - word: golfen
      class: verb
      split: gol-fen
      stress: 1
      ipa: ˈɡɔlfn̩
      band: 1
      interests: [Sport]
      example: Seit der Rente geht er oft golfen.
      drawing: man-golfing-light-skin-tone
      alternatives: [Golf spielen]
      visible: [Mann, Kappe, Mütze]
      lookalikes: [Golfball, Golf, spielen]
      close: [fechten]
    - word: meditieren
      class: verb
      split: me-di-tie-ren
      stress: 3
      ipa: mediˈtiːʁən
      band: 1
      interests: [Gesundheit]
      example: Morgens meditieren wir zehn Minuten.
      drawing: woman-in-lotus-position-medium-skin-tone
      alternatives: [Yoga machen, entspannen]
      visible: [Frau]
      lookalikes: [beten, schlafen, denken, turnen]
  Spielen und gewinnen:
    - word: spielen
      class: verb
      split: spie-len
      stress: 1
      ipa: ˈʃpiːlən
      band: 5
      interests: [Spiele, Fußball, Musik]
      example: Mittwochs spielen wir Skat.
      lookalikes: [schießen, werfen, köpfen, jonglieren]
    - word: werfen
      class: verb
      split: wer-fen
      stress: 1
      ipa: ˈvɛʁfn̩
      band: 3
      interests: [Sport]
      example: Du musst den Ball höher werfen.
      drawing: man-playing-handball-medium-light-skin-tone
      alternatives: [Handball spielen]
      visible: [Mann, Ball, Shorts]
      lookalikes: [Fußball, jonglieren, köpfen, schießen]
      close: [klettern]
    - word: schießen
      class: verb
      split: schie-ßen
      stress: 1
      ipa: ˈʃiːsn̩
      band: 3
      interests: [Fußball, Sport]
      example: Wer soll den Elfmeter schießen?
      scene: goal-net 19 46 38; man-running-medium-light-skin-tone 72 52 64; soccer-ball 42 70 16
      alternatives: [kicken, Fußball spielen]
      visible: [Mann, Fußball, Tor]
      lookalikes: [köpfen, Elfmeter]
      close: [golfen]
    - word: köpfen
      class: verb
      split: köp-fen
      stress: 1
      ipa: ˈkœp͡fn̩
      band: 1
      interests: [Fußball]
      example: Nach der Ecke kann er frei aufs Tor köpfen.
      scene: man-medium-skin-tone 42 68 60; collision 58 40 22; soccer-ball 70 24 36
      alternatives: [köpfeln]
      visible: [Mann, Fußball]
      lookalikes: [jonglieren]
      close: [heben]
    - word: jonglieren
      class: verb
      split: jon-glie-ren
      stress: 2
      ipa: ʒɔŋˈɡliːʁən
      band: 1
      interests: [Spiele, Kultur]
      example: Er kann mit drei Bällen jonglieren.
      drawing: man-juggling-medium-skin-tone
      visible: [Mann, Ball, Hut, Handschuhe]
      lookalikes: [Clown, Zauberer]
      close: [turnen]
    - word: gewinnen
      class: verb
      split: ge-win-nen
      stress: 2
      ipa: ɡəˈvɪnən
      band: 4
      interests: [Fußball, Sport, Spiele]
      example: Heute wollen wir unbedingt gewinnen.
      scene: man-medium-skin-tone 30 40 54; trophy 74 54 50; 1st-place-medal 30 80 30
      alternatives: [siegen]
      visible: [Mann, Pokal, Medaille]
      lookalikes: [jubeln, Sieger]
    - word: jubeln
      class: verb
      split: ju-beln
      stress: 1
      ipa: ˈjuːbl̩n
      band: 2
      interests: [Fußball, Feste]
      example: Die Zuschauer jubeln nach dem Tor.
      lookalikes: [klatschen]
    - word: angeln
      class: verb
      split: an-geln
      stress: 1
      ipa: ˈaŋl̩n
      band: 2
      interests: [Natur, Meer]
      example: Am Wochenende angeln wir am See.
      scene: man-standing-medium-light-skin-tone 18 52 76; fishing-pole 58 40 66
      alternatives: [fischen]
      visible: [Mann, Angel, Fisch, Haken]
      close: [rudern]
  Mit den Händen:
    - word: klatschen
      class: verb
      split: klat-schen
      stress: 1
      ipa: ˈklat͡ʃn̩
      band: 3
      interests: [Musik, Kultur, Fußball]
      example: Nach dem Lied klatschen alle Beifall.
      drawing: clapping-hands-medium-skin-tone
      alternatives: [applaudieren]
      visible: [Hand]
      lookalikes: [beten, winken, waschen, begrüßen]
      close: [zeigen]
    - word: winken
      class: verb
      split: win-ken
      stress: 1
      ipa: ˈvɪŋkn̩
      band: 3
      interests: [Familie, Reisen]
      example: Die Kinder winken zum Abschied.
      drawing: waving-hand-medium-light-skin-tone
      visible: [Hand]
      lookalikes: [begrüßen, waschen]
      close: [zeigen, beten]
    - word: zeigen
      class: verb
      split: zei-gen
      stress: 1
      ipa: ˈt͡saɪ̯ɡn̩
      band: 5
      example: Können Sie mir den Weg zeigen?
      drawing: backhand-index-pointing-right-medium-skin-tone
      alternatives: [deuten]
      visible: [Hand]
      close: [schreiben]
    - word: beten
      class: verb
      split: be-ten
      stress: 1
      ipa: ˈbeːtn̩
      band: 3
      interests: [Kultur]
      example: Vor dem Essen beten wir gemeinsam.
      drawing: folded-hands-light-skin-tone
      visible: [Hand]
      lookalikes: [waschen]
      close: [schreiben]
    - word: begrüßen
      class: verb
      split: be-grü-ßen
      stress: 2
      ipa: bəˈɡʁyːsn̩
      band: 3
      interests: [Beruf, Feste]
      example: Wir begrüßen die Gäste an der Tür.
      drawing: handshake-medium-light-skin-tone
      alternatives: [Hände schütteln, grüßen]
      visible: [Hand]
      lookalikes: [umarmen, küssen]
      close: [zeigen]
    - word: aufschließen
      class: verb
      split: auf-schlie-ßen
      stress: 1
      ipa: ˈaʊ̯fˌʃliːsn̩
      band: 2
      interests: [Haushalt]
      example: Kannst du bitte den Keller aufschließen?
      scene: unlocked 36 46 66; key 72 70 44
      alternatives: [öffnen, aufsperren, aufmachen]
      visible: [Schloss, Schlüssel]
      lookalikes: [Schlüsselbund]
  Miteinander:
    - word: sprechen
      class: verb
      split: spre-chen
      stress: 1
      ipa: ˈʃpʁɛçn̩
      band: 5
      interests: [Familie, Gesundheit]
      example: Bitte sprechen Sie etwas langsamer.
      scene: man-medium-light-skin-tone 32 64 60; speech-balloon 74 28 46
      alternatives: [reden, sagen]
      visible: [Mann]
      lookalikes: [telefonieren, singen, denken, fragen]
      close: [lesen, schreiben]
    - word: fragen
      class: verb
      split: fra-gen
      stress: 1
      ipa: ˈfʁaːɡn̩
      band: 5
      example: Darf ich Sie etwas fragen?
    - word: helfen
      class: verb
      split: hel-fen
      stress: 1
      ipa: ˈhɛlfn̩
      band: 5
      interests: [Familie]
      example: Können Sie mir kurz helfen?
    - word: telefonieren
      class: verb
      split: te-le-fo-nie-ren
      stress: 4
      ipa: telefoˈniːʁən
      band: 3
      interests: [Familie, Technik, Beruf]
      example: Wir telefonieren jeden Abend.
      scene: man-medium-skin-tone 54 50 78; telephone-receiver 26 62 44
      alternatives: [anrufen]
      visible: [Mann, Telefon, Hörer]
      lookalikes: [hören, Handy]
      close: [fotografieren]
    - word: küssen
      class: verb
      split: küs-sen
      stress: 1
      ipa: ˈkʏsn̩
      band: 3
      interests: [Familie]
      example: Die beiden küssen sich zum Abschied.
      drawing: kiss-woman-man-medium-light-skin-tone
      visible: [Paar, Herz]
      lookalikes: [umarmen, schlafen]
      close: [tanzen]
    - word: umarmen
      class: verb
      split: um-ar-men
      stress: 2
      ipa: ʊmˈʔaʁmən
      band: 2
      interests: [Familie]
      example: Lass dich umarmen!
      drawing: people-hugging
      alternatives: [drücken]
      visible: [Mensch, Arm]
      lookalikes: [Paar, Mann, Frau]
      close: [winken]
    - word: schenken
      class: verb
      split: schen-ken
      stress: 1
      ipa: ˈʃɛŋkn̩
      band: 3
      interests: [Feste, Familie]
      example: Was schenken wir Opa zum Geburtstag?
      scene: woman-medium-light-skin-tone 18 50 36; wrapped-gift 50 60 32; old-man-light-skin-tone 82 50 36
      alternatives: [geben, beschenken]
      visible: [Geschenk, Frau, Opa]
      lookalikes: [Paar, Paket, Geburtstag, Weihnachten]
      close: [bezahlen]
    - word: anstoßen
      class: verb
      split: an-sto-ßen
      stress: 1
      ipa: ˈanˌʃtoːsn̩
      band: 2
      interests: [Feste]
      example: Lasst uns auf das neue Jahr anstoßen!
      drawing: clinking-glasses
      alternatives: [zuprosten, prosten, feiern]
      visible: [Sekt, Glas]
      lookalikes: [trinken, Wein]
      close: [tanzen]
    - word: stillen
      class: verb
      split: stil-len
      stress: 1
      ipa: ˈʃtɪlən
      band: 1
      interests: [Familie]
      example: Sie möchte ihr Baby in Ruhe stillen.
      drawing: breast-feeding-medium-skin-tone
      visible: [Mama]
      lookalikes: [füttern, trinken, essen, umarmen, Papa, schlafen]
      close: [baden]
    - word: lachen
      class: verb
      split: la-chen
      stress: 1
      ipa: ˈlaxn̩
      band: 4
      interests: [Familie, Feste]
      example: Über diesen Witz muss ich immer lachen.
      close: [weinen]
    - word: weinen
      class: verb
      split: wei-nen
      stress: 1
      ipa: ˈvaɪ̯nən
      band: 4
      interests: [Familie]
      example: Bei dem Film musste ich weinen.
    - word: warten
      class: verb
      split: war-ten
      stress: 1
      ipa: ˈvaʁtn̩
      band: 5
      interests: [Reisen]
      example: Wir warten auf den Bus.
      lookalikes: [stehen]
  Essen und Kochen:
    - word: essen
      class: verb
      split: es-sen
      stress: 1
      ipa: ˈɛsn̩
      band: 5
      interests: [Kochen]
      example: Um zwölf essen wir zu Mittag.
      scene: man-medium-light-skin-tone 50 32 60; spaghetti 50 76 44; fork-and-knife 86 76 28
      visible: [Mann, Spaghetti, Teller, Gabel, Messer, Besteck]
      lookalikes: [kochen, füttern, Mittagessen, Abendessen]
      close: [trinken]
    - word: trinken
      class: verb
      split: trin-ken
      stress: 1
      ipa: ˈtʁɪŋkn̩
      band: 5
      interests: [Kochen, Gesundheit]
      example: Bei Hitze soll man viel trinken.
      scene: man-medium-light-skin-tone 38 46 72; cup-with-straw 60 78 42 flip
      visible: [Mann, Becher]
      lookalikes: [Getränk, Glas, Wasser, Saft, Limonade]
      close: [lesen]
    - word: kochen
      class: verb
      split: ko-chen
      stress: 1
      ipa: ˈkɔxn̩
      band: 4
      interests: [Kochen, Haushalt]
      example: Heute kochen wir einen Eintopf.
      scene: woman-medium-light-skin-tone 50 28 54; pot-of-food 50 74 50; spoon 76 56 28
      visible: [Frau, Topf, Löffel, Suppe]
      lookalikes: [braten, backen, Kochlöffel, Herd]
      close: [schneiden, fegen]
    - word: braten
      class: verb
      split: bra-ten
      stress: 1
      ipa: ˈbʁaːtn̩
      band: 3
      interests: [Kochen]
      example: Wir braten uns ein Spiegelei.
      scene: cooking 50 42 76; fire 42 84 28
      visible: [Pfanne, Spiegelei, Feuer]
      lookalikes: [brennen, backen, Gasflamme]
      close: [schneiden]
    - word: backen
      class: verb
      split: ba-cken
      stress: 1
      ipa: ˈbakn̩
      band: 3
      interests: [Kochen, Feste]
      example: Im Advent backen wir Plätzchen.
      scene: woman-cook-medium-light-skin-tone 50 30 58; pie 50 78 46
      visible: [Köchin, Kuchen, Apfelkuchen]
      lookalikes: [Bäcker, Koch, essen]
      close: [schneiden]
    - word: schneiden
      class: verb
      split: schnei-den
      stress: 1
      ipa: ˈʃnaɪ̯dn̩
      band: 4
      interests: [Kochen]
      example: Kannst du die Gurke in Scheiben schneiden?
      scene: cucumber 44 66 62; kitchen-knife 58 36 62
      visible: [Messer, Gurke]
      lookalikes: [sägen, frisieren, Schere]
      close: [gießen]
  Haus und Garten:
    - word: einkaufen
      class: verb
      split: ein-kau-fen
      stress: 1
      ipa: ˈaɪ̯nˌkaʊ̯fn̩
      band: 4
      interests: [Einkaufen, Haushalt]
      example: Samstags gehen wir einkaufen.
      scene: woman-walking-medium-light-skin-tone 28 48 86 flip; baguette-bread 66 48 28; leafy-green 78 50 24; shopping-cart 68 68 50 flip
      alternatives: [kaufen]
      visible: [Frau, Einkaufswagen, Baguette, Salat]
      lookalikes: [bezahlen, Supermarkt]
      close: [kochen]
    - word: bezahlen
      class: verb
      split: be-zah-len
      stress: 2
      ipa: bəˈt͡saːlən
      band: 4
      interests: [Einkaufen]
      example: Kann ich mit Karte bezahlen?
      scene: euro-banknote 56 34 56; palm-up-hand-medium-light-skin-tone 46 68 62
      alternatives: [zahlen]
      visible: [Geldschein, Geld, Hand]
      lookalikes: [Münze]
      close: [schreiben]
    - word: fegen
      class: verb
      split: fe-gen
      stress: 1
      ipa: ˈfeːɡn̩
      band: 2
      interests: [Haushalt, Garten]
      example: Im Herbst müssen wir täglich den Hof fegen.
      scene: woman-standing-medium-light-skin-tone 36 50 92; broom 60 68 54 flip; fallen-leaf 88 88 18
      alternatives: [kehren]
      visible: [Frau, Besen, Laub]
      lookalikes: [putzen, Handfeger]
      close: [gießen]
    - word: putzen
      class: verb
      split: put-zen
      stress: 1
      ipa: ˈpʊt͡sn̩
      band: 4
      interests: [Haushalt]
      example: Vor Ostern putzen wir die Fenster.
      lookalikes: [waschen]
    - word: bügeln
      class: verb
      split: bü-geln
      stress: 1
      ipa: ˈbyːɡl̩n
      band: 2
      interests: [Haushalt]
      example: Ich muss noch drei Hemden bügeln.
      lookalikes: [Bügeleisen, Bügelbrett]
    - word: gießen
      class: verb
      split: gie-ßen
      stress: 1
      ipa: ˈɡiːsn̩
      band: 3
      interests: [Garten, Haushalt]
      example: Abends gießen wir die Blumen.
      scene: potted-plant 32 72 56; bucket 76 20 40 turn=-75; droplet 52 28 13; droplet 42 34 13; droplet 51 43 13
      alternatives: [wässern, Blumen gießen]
      visible: [Pflanze, Wasser, Topf, Eimer, Tropfen]
      lookalikes: [Gießkanne]
      close: [füttern]
    - word: füttern
      class: verb
      split: füt-tern
      stress: 1
      ipa: ˈfʏtɐn
      band: 3
      interests: [Tiere, Landleben]
      example: Die Kinder füttern das Kaninchen.
      scene: palm-down-hand-medium-light-skin-tone 28 20 42; carrot 30 46 30; rabbit 64 68 56
      visible: [Hand, Möhren, Hase]
      close: [reiten]
  Werken:
    - word: arbeiten
      class: verb
      split: ar-bei-ten
      stress: 1
      ipa: ˈaʁbaɪ̯tn̩
      band: 5
      interests: [Beruf]
      example: Wir arbeiten gern zusammen.
      lookalikes: [sägen, hämmern, tippen, nähen, fegen]
    - word: sägen
      class: verb
      split: sä-gen
      stress: 1
      ipa: ˈzɛːɡn̩
      band: 2
      interests: [Handwerk, Garten]
      example: Wir sägen das Holz für den Kamin.
      scene: wood 48 68 62; carpentry-saw 54 36 64
      visible: [Säge, Holz, Baumstumpf]
      close: [hämmern]
    - word: hämmern
      class: verb
      split: häm-mern
      stress: 1
      ipa: ˈhɛmɐn
      band: 1
      interests: [Handwerk]
      example: Die Dachdecker hämmern seit dem Morgen.
      scene: wood 42 76 50; hammer 58 34 60; collision 34 52 22
      alternatives: [klopfen, schlagen, nageln]
      visible: [Hammer, Holz, Baumstumpf]
      close: [nähen]
    - word: nähen
      class: verb
      split: nä-hen
      stress: 1
      ipa: ˈnɛːən
      band: 2
      interests: [Handarbeit, Mode]
      example: Die Vorhänge will ich selbst nähen.
      scene: t-shirt 44 56 78; sewing-needle 68 36 50; thread 84 82 26
      alternatives: [flicken]
      visible: [Nadel, Garn, T-Shirt]
      lookalikes: [stricken, Nähmaschine, Nähzeug, Stoff]
      close: [malen]
    - word: stricken
      class: verb
      split: stri-cken
      stress: 1
      ipa: ˈʃtʁɪkn̩
      band: 2
      interests: [Handarbeit]
      example: Für den Winter stricken wir Socken.
      lookalikes: [Strickzeug, Wolle]
    - word: malen
      class: verb
      split: ma-len
      stress: 1
      ipa: ˈmaːlən
      band: 3
      interests: [Kultur, Handarbeit]
      example: Am liebsten malen wir Landschaften.
      scene: framed-picture 42 44 72; paintbrush 72 62 46; artist-palette 22 82 32
      alternatives: [zeichnen]
      visible: [Bild, Pinsel, Palette]
      lookalikes: [Malkasten, Leinwand]
      close: [schreiben, fotografieren]
    - word: fotografieren
      class: verb
      split: fo-to-gra-fie-ren
      stress: 4
      ipa: fotoɡʁaˈfiːʁən
      band: 2
      interests: [Reisen, Technik, Kultur]
      example: Im Urlaub fotografieren wir viel.
      scene: woman-light-skin-tone 50 42 76; camera-with-flash 50 62 54
      alternatives: [knipsen]
      visible: [Frau, Kamera]
      lookalikes: [Filmkamera]
  Mit Kopf und Sinnen:
    - word: lesen
      class: verb
      split: le-sen
      stress: 1
      ipa: ˈleːzn̩
      band: 5
      interests: [Kultur]
      example: Nach dem Frühstück lesen wir die Zeitung.
      scene: old-man-medium-light-skin-tone 50 34 62; open-book 50 74 54
      visible: [Opa, Buch]
      lookalikes: [Lehrer, Lehrerin, Zeitung]
      close: [schreiben]
    - word: schreiben
      class: verb
      split: schrei-ben
      stress: 1
      ipa: ˈʃʁaɪ̯bn̩
      band: 5
      interests: [Beruf, Kultur]
      example: Ich möchte eine Karte schreiben.
      drawing: writing-hand-medium-light-skin-tone
      visible: [Hand, Kugelschreiber, Stift]
      lookalikes: [tippen, Füller, Bleistift]
    - word: tippen
      class: verb
      split: tip-pen
      stress: 1
      ipa: ˈtɪpn̩
      band: 2
      interests: [Beruf, Technik]
      example: Mit zwei Fingern kann ich ganz gut tippen.
      scene: keyboard 50 40 86; raised-back-of-hand-medium-light-skin-tone 32 72 40 flip; raised-back-of-hand-medium-light-skin-tone 68 72 40
      alternatives: [schreiben]
      visible: [Tastatur, Hand]
      lookalikes: [Computer, Laptop, Schreibmaschine]
      close: [telefonieren]
    - word: rechnen
      class: verb
      split: rech-nen
      stress: 1
      ipa: ˈʁɛçnən
      band: 3
      interests: [Beruf, Einkaufen]
      example: Kleine Beträge kann ich im Kopf rechnen.
      scene: digit-two 18 50 60; plus 50 50 24; digit-three 82 50 60
      alternatives: [addieren]
      lookalikes: [denken, fragen]
      close: [lesen]
    - word: denken
      class: verb
      split: den-ken
      stress: 1
      ipa: ˈdɛŋkn̩
      band: 5
      example: Ich muss oft an dich denken.
      scene: woman-medium-skin-tone 32 66 60; thought-balloon 72 28 50
      alternatives: [nachdenken, überlegen, träumen]
      visible: [Frau]
      lookalikes: [Wolke, lesen]
      close: [singen]
    - word: hören
      class: verb
      split: hö-ren
      stress: 1
      ipa: ˈhøːʁən
      band: 5
      interests: [Musik]
      example: Beim Kochen hören wir Radio.
      scene: ear-medium-light-skin-tone 32 52 62; musical-notes 78 42 38
      alternatives: [zuhören, Musik hören, lauschen]
      visible: [Ohr, Noten]
      lookalikes: [singen, Musik, Lied, Kopfhörer]
      close: [riechen]
    - word: sehen
      class: verb
      split: se-hen
      stress: 1
      ipa: ˈzeːən
      band: 5
      example: Von hier kann man die Berge sehen.
      lookalikes: [Auge, fernsehen, lesen]
    - word: riechen
      class: verb
      split: rie-chen
      stress: 1
      ipa: ˈʁiːçn̩
      band: 3
      interests: [Garten, Kochen]
      example: Die Rosen riechen herrlich.
      scene: nose-medium-light-skin-tone 38 30 50; rose 58 70 56
      alternatives: [schnuppern, duften]
      visible: [Nase, Rose]
      close: [essen]
    - word: singen
      class: verb
      split: sin-gen
      stress: 1
      ipa: ˈzɪŋən
      band: 4
      interests: [Musik, Feste]
      example: Im Chor singen wir vierstimmig.
      scene: woman-medium-skin-tone 38 50 66; microphone 62 76 36 flip; musical-notes 82 28 32
      visible: [Frau, Mikrofon, Noten]
      lookalikes: [Musik, Lied, Konzert, Chor]
      close: [tanzen]
    - word: fernsehen
      class: verb
      split: fern-se-hen
      stress: 1
      ipa: ˈfɛʁnˌzeːən
      band: 3
      interests: [Technik]
      example: Heute Abend wollen wir fernsehen.
      scene: television 70 40 54; couch-and-lamp 30 72 54; man-medium-light-skin-tone 36 64 24
      alternatives: [Fernsehen schauen, Fernsehen gucken]
      visible: [Fernseher, Sofa, Mann, Stehlampe]
      close: [lesen]
  Pflegen und ruhen:
    - word: schlafen
      class: verb
      split: schla-fen
      stress: 1
      ipa: ˈʃlaːfn̩
      band: 5
      interests: [Gesundheit]
      example: Bei offenem Fenster schlafen wir besser.
      scene: person-in-bed-medium-light-skin-tone 50 56 86; zzz 42 20 30
      alternatives: [liegen]
      visible: [Bett, Mann, Frau, Kissen, Matratze]
      close: [baden]
    - word: baden
      class: verb
      split: ba-den
      stress: 1
      ipa: ˈbaːdn̩
      band: 3
      interests: [Gesundheit]
      example: Nach der Gartenarbeit möchte ich heiß baden.
      drawing: person-taking-bath-medium-light-skin-tone
      visible: [Badewanne, Dusche, Mann, Frau, Kind, Wasser, Seifenblasen]
      lookalikes: [duschen, waschen]
    - word: duschen
      class: verb
      split: du-schen
      stress: 1
      ipa: ˈduːʃn̩
      band: 3
      interests: [Gesundheit]
      example: Vor dem Frühstück gehe ich duschen.
      scene: man-medium-light-skin-tone 60 70 54; shower 36 28 54
      visible: [Dusche, Mann, Wasser]
      lookalikes: [waschen]
      close: [frisieren]
    - word: waschen
      class: verb
      split: wa-schen
      stress: 1
      ipa: ˈvaʃn̩
      band: 4
      interests: [Gesundheit, Haushalt]
      example: Vor dem Essen waschen wir uns die Hände.
      scene: open-hands-medium-light-skin-tone 50 62 70; soap 50 30 38; bubbles 82 20 30
      alternatives: [Hände waschen, einseifen]
      visible: [Hand, Seife, Seifenblasen]
      close: [frisieren]
    - word: frisieren
      class: verb
      split: fri-sie-ren
      stress: 2
      ipa: fʁiˈziːʁən
      band: 1
      interests: [Mode]
      example: Vor dem Fest lässt sie sich frisieren.
      drawing: woman-getting-haircut-light-skin-tone
      alternatives: [Haare schneiden, schneiden]
      visible: [Frau, Schere]
      close: [massieren]
    - word: massieren
      class: verb
      split: mas-sie-ren
      stress: 2
      ipa: maˈsiːʁən
      band: 2
      interests: [Gesundheit]
      example: Kannst du mir den Nacken massieren?
      drawing: woman-getting-massage-medium-light-skin-tone
      visible: [Frau]
      lookalikes: [waschen, schlafen, meditieren, duschen, frisieren]
      close: [impfen]
    - word: impfen
      class: verb
      split: imp-fen
      stress: 1
      ipa: ˈɪmp͡fn̩
      band: 2
      interests: [Gesundheit]
      example: Im Herbst lasse ich mich gegen Grippe impfen.
      scene: flexed-biceps-medium-light-skin-tone 42 60 72; syringe 78 34 44 turn=180
      alternatives: [spritzen]
      visible: [Arm, Spritze]
  Unterwegs:
    - word: fahren
      class: verb
      split: fah-ren
      stress: 1
      ipa: ˈfaːʁən
      band: 5
      interests: [Auto, Reisen]
      example: Morgen fahren wir zu den Kindern.
      lookalikes: [radeln, Ski fahren, Auto]
    - word: tanken
      class: verb
      split: tan-ken
      stress: 1
      ipa: ˈtaŋkn̩
      band: 3
      interests: [Auto, Reisen]
      example: Vor der Grenze müssen wir noch tanken.
      scene: fuel-pump 22 50 44; automobile 68 58 58
      visible: [Auto, Tankstelle]
      close: [landen]
    - word: landen
      class: verb
      split: lan-den
      stress: 1
      ipa: ˈlandn̩
      band: 3
      interests: [Reisen]
      example: Wir landen in zwanzig Minuten.
      drawing: airplane-arrival
      visible: [Flugzeug, Straße]
      lookalikes: [starten]
    - word: starten
      class: verb
      split: star-ten
      stress: 1
      ipa: ˈʃtaʁtn̩
      band: 3
      interests: [Reisen]
      example: Bei Nebel kann das Flugzeug nicht starten.
      drawing: airplane-departure
      alternatives: [abheben, abfliegen]
      visible: [Flugzeug, Straße]
      close: [tanken]
  Was geschieht:
    - word: regnen
      class: verb
      split: reg-nen
      stress: 1
      ipa: ˈʁeːɡnən
      band: 3
      interests: [Natur, Garten]
      example: Morgen soll es den ganzen Tag regnen.
      drawing: cloud-with-rain
      visible: [Regen, Wolke, Tropfen, Wasser]
      lookalikes: [Gewitter, Wetter, gießen, duschen, Regenschirm]
      close: [schneien]
    - word: schneien
      class: verb
      split: schnei-en
      stress: 1
      ipa: ˈʃnaɪ̯ən
      band: 2
      interests: [Natur]
      example: In der Nacht hat es angefangen zu schneien.
      drawing: cloud-with-snow
      visible: [Schnee, Schneeflocke, Wolke]
      lookalikes: [Wetter, Winter, Regen]
    - word: brennen
      class: verb
      split: bren-nen
      stress: 1
      ipa: ˈbʁɛnən
      band: 3
      example: Trockenes Holz kann leicht brennen.
      scene: house 50 64 68; fire 36 30 42; fire 66 32 38
      visible: [Feuer, Haus]
      lookalikes: [löschen]
      close: [regnen]
    - word: löschen
      class: verb
      split: lö-schen
      stress: 1
      ipa: ˈlœʃn̩
      band: 2
      interests: [Beruf]
      example: Die Feuerwehr konnte den Brand schnell löschen.
      scene: fire-extinguisher 74 54 62; sweat-droplets 40 42 26 flip; fire 20 68 40
      visible: [Feuer, Feuerlöscher, Wasser, Tropfen]
      lookalikes: [Feuerwehrmann, gießen]
    - word: schlüpfen
      class: verb
      split: schlüp-fen
      stress: 1
      ipa: ˈʃlʏp͡fn̩
      band: 1
      interests: [Tiere, Landleben]
      example: Nach drei Wochen schlüpfen die Küken.
      drawing: hatching-chick
      alternatives: [ausschlüpfen]
      visible: [Küken, Ei]
      close: [füttern]
