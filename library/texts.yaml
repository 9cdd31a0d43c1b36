groups:
  Garten:
    - title: Zettel für die Nachbarin
      length: short
      band: 5
      interests: [Garten]
      drawing: tomato
      text: >-
        Liebe Frau Albers, ich bin bis Freitag weg. Bitte gießen Sie abends meine Tomaten. Die Kanne steht neben
        der Bank. Nehmen Sie sich gern eine Gurke mit. Vielen Dank!
      questions:
        - { prompt: 'Soll Frau Albers die Tomaten gießen?', answer: true }
        - { prompt: 'Soll sie morgens gießen?', answer: false }
        - { prompt: 'Steht die Kanne neben der Bank?', answer: true }
    - title: Der Dieb im Erdbeerbeet
      length: medium
      band: 4
      interests: [Garten, Tiere]
      drawing: strawberry
      text: >-
        Jeden Morgen fehlten in Ottos Beet ein paar Erdbeeren. Zuerst hatte er die Amseln im Verdacht und spannte
        ein Netz. Doch das half nichts. Also stand er am Sonntag früh auf und stellte sich ans Küchenfenster. Um
        sechs Uhr kam der Dieb: Es war sein eigener Dackel. Er kroch einfach unter dem Netz hindurch. Jetzt baut
        Otto ein Hochbeet.
      questions:
        - { prompt: 'Hatte Otto zuerst die Vögel im Verdacht?', answer: true }
        - { prompt: 'Hat das Netz geholfen?', answer: false }
        - { prompt: 'War der Hund des Nachbarn der Dieb?', answer: false }
        - { prompt: 'Baut Otto jetzt ein Hochbeet?', answer: true }
    - title: Rundbrief des Gartenvereins
      length: long
      band: 2
      interests: [Garten, Natur]
      drawing: seedling
      text: >-
        Liebe Gartenfreunde, die neue Saison beginnt mit einer Änderung. Weil die Hauptleitung im Winter geplatzt
        ist, können wir das Wasser erst Ende April anstellen, zwei Wochen später als üblich. Bis dahin dürfen Sie
        sich an den Regentonnen hinter dem Vereinshaus bedienen. Die Reparatur bezahlt die Versicherung, sodass
        der Jahresbeitrag gleich bleibt. Am ersten Samstag im Mai schneiden wir gemeinsam die Hecke am Parkplatz.
        Geräte sind vorhanden, Handschuhe bringt bitte jeder selbst mit. Anschließend findet unsere Pflanzenbörse
        statt. Dort wird ausschließlich getauscht, Geld brauchen Sie also keines. Übrigens ist die Parzelle am
        Bach frei geworden. Wer jemanden kennt, der einen Garten sucht, meldet sich bitte bei Frau Yildiz.
      questions:
        - { prompt: 'Wird das Wasser früher als sonst angestellt?', answer: false }
        - { prompt: 'Steigt der Jahresbeitrag?', answer: false }
        - { prompt: 'Soll jeder eigene Handschuhe mitbringen?', answer: true }
        - { prompt: 'Werden auf der Börse Pflanzen verkauft?', answer: false }
        - { prompt: 'Ist am Bach ein Garten zu haben?', answer: true }
  Kochen:
    - title: Rührei für zwei
      length: short
      band: 5
      interests: [Kochen]
      drawing: cooking
      text: >-
        Schlagen Sie vier Eier in eine Schüssel. Geben Sie etwas Milch und Salz dazu. Braten Sie alles langsam in
        Butter. Zum Schluss kommt Petersilie darüber. Dazu gibt es Schwarzbrot.
      questions:
        - { prompt: 'Braucht man sechs Eier?', answer: false }
        - { prompt: 'Kommt Milch in die Schüssel?', answer: true }
        - { prompt: 'Wird das Rührei in Öl gebraten?', answer: false }
    - title: Kartoffelsuppe nach Tante Leni
      length: medium
      band: 4
      interests: [Kochen]
      drawing: pot-of-food
      text: >-
        Schälen Sie ein Kilo Kartoffeln und drei Möhren. Schneiden Sie alles in Würfel. Braten Sie zuerst eine
        Zwiebel an und geben Sie dann das Gemüse dazu. Mit Brühe auffüllen und zwanzig Minuten kochen lassen.
        Tante Leni zerdrückt nur die Hälfte, damit noch Stücke bleiben. Sahne nimmt sie nie. Ihr Geheimnis ist
        ein Löffel Senf, den sie ganz am Ende einrührt.
      questions:
        - { prompt: 'Kommt die Zwiebel als Erstes in den Topf?', answer: true }
        - { prompt: 'Kocht die Suppe eine ganze Stunde?', answer: false }
        - { prompt: 'Verfeinert Tante Leni die Suppe mit Sahne?', answer: false }
        - { prompt: 'Gehört Senf in diese Suppe?', answer: true }
    - title: Der erste Sonntagsbraten
      length: long
      band: 3
      interests: [Kochen, Familie]
      drawing: cut-of-meat
      text: >-
        Vierzig Jahre lang hatte Werner das Kochen seiner Frau überlassen. Als Rentner besuchte er heimlich einen
        Kochkurs, während sie ihn beim Kegeln vermutete. Zu ihrem Geburtstag wollte er sie mit einem Rinderbraten
        überraschen. Er schickte sie mit ihrer Schwester ins Museum, würzte das Fleisch und schob es in den Ofen.
        Dann kümmerte er sich um Rotkohl und Klöße, die ihm tadellos gelangen. Erst nach zwei Stunden wunderte er
        sich, dass es gar nicht nach Braten roch. Er hatte nur das Licht im Backofen eingeschaltet. Seine Frau
        lachte Tränen und aß drei Klöße mit Rotkohl. Den Braten gab es am nächsten Tag, und seitdem gehört die
        Küche sonntags Werner.
      questions:
        - { prompt: 'Wusste Werners Frau von dem Kochkurs?', answer: false }
        - { prompt: 'War seine Frau mit ihrer Schwester unterwegs?', answer: true }
        - { prompt: 'Sind die Klöße gut geworden?', answer: true }
        - { prompt: 'Ist der Braten verbrannt?', answer: false }
        - { prompt: 'Kocht Werner inzwischen regelmäßig?', answer: true }
  Fußball:
    - title: Sieg im Regen
      length: short
      band: 5
      interests: [Fußball, Sport]
      drawing: soccer-ball
      text: >-
        Am Sonntag spielte Neudorf gegen Waldau. Es regnete stark. Zur Pause stand es null zu null. Kurz vor
        Schluss schoss Neudorf das einzige Tor. Die Fans waren nass und glücklich.
      questions:
        - { prompt: 'War das Spiel am Samstag?', answer: false }
        - { prompt: 'Fiel das Tor vor der Pause?', answer: false }
        - { prompt: 'Hat Neudorf gewonnen?', answer: true }
    - title: Der Torwart trifft
      length: medium
      band: 3
      interests: [Fußball, Sport]
      drawing: goal-net
      text: >-
        Im Pokalspiel lag der SV Lindental bis zur letzten Minute mit einem Tor zurück. Dann gab es noch eine
        Ecke. Torwart Jonas Behrens lief mit nach vorn und köpfte den Ball ins Netz. In der Verlängerung traf
        niemand mehr. Im Elfmeterschießen hielt Behrens zwei Bälle und brachte sein Team ins Finale. Das Endspiel
        findet im Juni auf dem eigenen Platz statt.
      questions:
        - { prompt: 'Traf der Torwart mit dem Kopf?', answer: true }
        - { prompt: 'Hat Lindental das Finale erreicht?', answer: true }
        - { prompt: 'Fiel in der Verlängerung ein Tor?', answer: false }
        - { prompt: 'Muss Lindental zum Endspiel in eine andere Stadt fahren?', answer: false }
    - title: Abschied vom Platzwart
      length: long
      band: 2
      interests: [Fußball, Beruf]
      drawing: stadium
      text: >-
        Nach dreiunddreißig Jahren hat Platzwart Heinz Kowalski zum letzten Mal die Linien gezogen. Eigentlich
        wollte er damals nur für einen Sommer aushelfen, nachdem eine Knieverletzung seine Zeit als Verteidiger
        beendet hatte. Seitdem hat er kein Heimspiel versäumt, außer am Tag, an dem seine Tochter heiratete.
        Ausgerechnet da gelang dem Verein der Aufstieg. Gefürchtet war Kowalski vor allem bei den Trainern, denn
        bei Nässe sperrte er den Rasen ohne jede Diskussion. Die Kinder dagegen mochten ihn, weil er ihre Bälle
        flickte. Zum Abschied schenkte ihm der Vorstand eine Dauerkarte auf Lebenszeit. Seine Arbeit übernimmt
        nun eine junge Gärtnerin aus dem Nachbarort. Ratschläge will er ihr nur geben, wenn sie danach fragt.
      questions:
        - { prompt: 'Spielte Kowalski früher im Tor?', answer: false }
        - { prompt: 'Hat er das Spiel um den Aufstieg miterlebt?', answer: false }
        - { prompt: 'War er bei den Kindern beliebt?', answer: true }
        - { prompt: 'Darf er künftig umsonst zuschauen?', answer: true }
        - { prompt: 'Kümmert sich jetzt eine Frau um den Platz?', answer: true }
  Reisen:
    - title: Postkarte aus den Bergen
      length: short
      band: 5
      interests: [Reisen, Natur]
      drawing: snow-capped-mountain
      text: >-
        Lieber Paul, viele Grüße aus Tirol! Unser Hotel liegt an einem See. Die Sonne scheint jeden Tag. Gestern
        sind wir mit der Seilbahn gefahren. Am Montag kommen wir zurück. Deine Inge
      questions:
        - { prompt: 'Liegt das Hotel am Wasser?', answer: true }
        - { prompt: 'Ist das Wetter schön?', answer: true }
        - { prompt: 'Kommt Inge am Freitag zurück?', answer: false }
    - title: Durchsage am Bahnhof
      length: medium
      band: 4
      interests: [Reisen]
      drawing: high-speed-train
      text: >-
        Sehr geehrte Fahrgäste, der Zug nach Hamburg hat heute etwa zwanzig Minuten Verspätung. Der Grund ist ein
        Baum auf der Strecke. Der Zug fährt von Gleis sieben statt von Gleis drei. Die erste Klasse befindet sich
        ganz hinten. Der Speisewagen bleibt leider geschlossen. Reisende nach Bremen steigen bitte in Hannover
        um. Ihr Anschlusszug wartet dort. Wir bitten um Entschuldigung.
      questions:
        - { prompt: 'Ist Schnee der Grund für die Verspätung?', answer: false }
        - { prompt: 'Kann man im Speisewagen essen?', answer: false }
        - { prompt: 'Fährt der Zug heute von Gleis sieben?', answer: true }
        - { prompt: 'Wartet der Zug nach Bremen?', answer: true }
    - title: Der falsche Koffer
      length: long
      band: 3
      interests: [Reisen]
      drawing: luggage
      text: >-
        Als Monika im Hotel in Lissabon ihren Koffer öffnete, fand sie darin drei Herrenhemden und eine
        Taucherbrille. Am Flughafen hatte sie offenbar das falsche Gepäck vom Band genommen. Zum Glück steckte im
        Seitenfach ein Zettel mit einer Telefonnummer. Es meldete sich ein Lehrer aus Graz, der den Irrtum noch
        gar nicht bemerkt hatte, weil er gleich zum Strand gegangen war. Sein Hotel lag eine Stunde entfernt. Die
        beiden verabredeten sich für den Abend auf halber Strecke in einem Fischlokal. Monika wollte zur
        Entschuldigung die Rechnung übernehmen, doch er war schneller. Inzwischen schreiben sie einander jedes
        Jahr zu Weihnachten. Und an Monikas Koffer hängt seitdem ein leuchtend gelbes Band.
      questions:
        - { prompt: 'Bemerkte Monika den Irrtum schon am Flughafen?', answer: false }
        - { prompt: 'Wohnten beide im selben Hotel?', answer: false }
        - { prompt: 'Erfuhr der Lehrer erst durch den Anruf davon?', answer: true }
        - { prompt: 'Hat Monika das Essen bezahlt?', answer: false }
        - { prompt: 'Haben die beiden heute noch Kontakt?', answer: true }
  Musik:
    - title: Der Chor sucht Stimmen
      length: short
      band: 4
      interests: [Musik]
      drawing: musical-notes
      text: >-
        Singen Sie gern? Unser Chor sucht neue Stimmen, vor allem Männer. Wir proben jeden Dienstag in der
        Schule. Noten müssen Sie nicht lesen können. Kommen Sie einfach vorbei!
      questions:
        - { prompt: 'Sucht der Chor vor allem Männer?', answer: true }
        - { prompt: 'Probt der Chor in der Kirche?', answer: false }
        - { prompt: 'Muss man Noten lesen können?', answer: false }
    - title: Das Akkordeon vom Dachboden
      length: medium
      band: 3
      interests: [Musik, Familie]
      drawing: accordion
      text: >-
        Beim Aufräumen fand Karin auf dem Dachboden das Akkordeon ihres Vaters. Zwei Tasten klemmten, sonst war
        es in Ordnung. Ein Händler bot ihr dreihundert Euro dafür. Doch Karin ließ es lieber reparieren und
        suchte sich eine Lehrerin. Nun übt sie jeden Abend im Keller, um niemanden zu stören. Ihr erstes Stück
        ist ein Walzer. Den hat ihr Vater früher auf jeder Hochzeit gespielt.
      questions:
        - { prompt: 'Gehörte das Akkordeon ihrem Vater?', answer: true }
        - { prompt: 'Nimmt Karin Unterricht?', answer: true }
        - { prompt: 'Hat Karin das Instrument verkauft?', answer: false }
        - { prompt: 'Übt sie im Wohnzimmer?', answer: false }
    - title: Konzert im Dunkeln
      length: long
      band: 2
      interests: [Musik, Kultur]
      drawing: violin
      text: >-
        Ein ungewöhnliches Konzert erlebten am Freitag die Besucher der Stadthalle. Kurz nach der Pause fiel
        wegen eines Gewitters im ganzen Viertel der Strom aus. Das Orchester musste abbrechen, weil niemand mehr
        die Noten erkennen konnte. Während der Hausmeister nach Lampen suchte, stand die jüngste Geigerin auf und
        spielte auswendig ein altes Abendlied. Nach und nach setzten die übrigen Musiker ein, und schließlich
        sang das Publikum leise mit. Als das Licht nach einer Viertelstunde wieder anging, verzichtete die
        Dirigentin auf den Rest der Sinfonie. Schöner könne der Abend nicht mehr werden, sagte sie. Das
        vollständige Programm wird im Oktober nachgeholt. Die Eintrittskarten behalten dafür ihre Gültigkeit.
      questions:
        - { prompt: 'Fiel der Strom schon vor der Pause aus?', answer: false }
        - { prompt: 'War ein Unwetter schuld?', answer: true }
        - { prompt: 'Stimmte die Dirigentin das Abendlied an?', answer: false }
        - { prompt: 'Wurde die Sinfonie an diesem Abend zu Ende gespielt?', answer: false }
        - { prompt: 'Gelten die Karten auch im Oktober?', answer: true }
  Handwerk:
    - title: Ein Regal für die Küche
      length: short
      band: 5
      interests: [Handwerk, Haushalt]
      drawing: hammer
      text: >-
        Bernd baut ein Regal für die Küche. Er sägt vier Bretter zu. Dann streicht er sie weiß. Leider fehlen ihm
        noch Schrauben. Morgen fährt er zum Baumarkt.
      questions:
        - { prompt: 'Ist das Regal für die Küche?', answer: true }
        - { prompt: 'Streicht Bernd die Bretter blau?', answer: false }
        - { prompt: 'Muss er noch Schrauben kaufen?', answer: true }
    - title: Nachricht vom Maler
      length: medium
      band: 3
      interests: [Handwerk, Beruf]
      drawing: paintbrush
      text: >-
        Guten Tag, Herr Petrovic, hier ist Malermeister Lang. Wir kommen schon am Mittwoch, also einen Tag früher
        als geplant. Wir fangen um acht Uhr im Flur an. Bitte nehmen Sie vorher die Bilder von den Wänden. Die
        Schränke können stehen bleiben, die rücken wir selbst. Die gelbe Farbe ist heute angekommen. Wenn alles
        klappt, sind wir am Freitag fertig.
      questions:
        - { prompt: 'Kommt der Maler später als geplant?', answer: false }
        - { prompt: 'Beginnt die Arbeit im Flur?', answer: true }
        - { prompt: 'Soll Herr Petrovic die Bilder abhängen?', answer: true }
        - { prompt: 'Muss er die Schränke wegrücken?', answer: false }
    - title: Das Geheimfach
      length: long
      band: 2
      interests: [Handwerk]
      drawing: carpentry-saw
      text: >-
        Tischlerin Anja Roth sollte einen alten Schreibtisch aus Nussbaum aufarbeiten, den ein Kunde auf dem
        Flohmarkt erstanden hatte. Beim Ausmessen fiel ihr auf, dass die linke Schublade eine Handbreit kürzer
        war als die rechte. Sie tastete die Rückwand ab, bis eine Leiste nachgab. Dahinter lag kein Schmuck, wie
        sie gehofft hatte, sondern ein vergilbter Zettel. Darauf hatte sich vor über hundert Jahren ein Lehrling
        beschwert: Er habe den ganzen Tisch allein gebaut, doch das Lob bekomme wieder nur der Meister. Der Kunde
        war von dem Fund begeistert. Er ließ den Zettel rahmen und hängte ihn über den Schreibtisch. In das leere
        Fach legte die Tischlerin mit seiner Erlaubnis einen eigenen Gruß.
      questions:
        - { prompt: 'Hatte der Kunde den Schreibtisch geerbt?', answer: false }
        - { prompt: 'Stammte der Zettel vom Meister?', answer: false }
        - { prompt: 'Waren die Schubladen verschieden lang?', answer: true }
        - { prompt: 'Hängt der Zettel heute an der Wand?', answer: true }
        - { prompt: 'Ist das Fach leer geblieben?', answer: false }
  Tiere:
    - title: Kater vermisst
      length: short
      band: 5
      interests: [Tiere]
      drawing: black-cat
      text: >-
        Wer hat unseren Kater Moritz gesehen? Er ist schwarz und trägt ein rotes Halsband. Seit Montag ist er
        weg. Moritz ist sehr scheu. Bitte schauen Sie in Ihre Garage!
      questions:
        - { prompt: 'Ist der Kater grau?', answer: false }
        - { prompt: 'Trägt Moritz ein Halsband?', answer: true }
        - { prompt: 'Fehlt er seit Montag?', answer: true }
    - title: Ein Hund aus dem Tierheim
      length: medium
      band: 4
      interests: [Tiere]
      drawing: dog
      text: >-
        Eigentlich wollte Frau Demir einen kleinen, jungen Hund. Doch im Tierheim legte ihr ein großer, alter
        Mischling den Kopf aufs Knie. Damit war die Sache entschieden. Bruno ist zehn Jahre alt und hört
        schlecht. Er geht gern am Fluss spazieren, aber ins Wasser traut er sich nicht. Nachts soll er in seinem
        Korb schlafen. Morgens liegt er trotzdem immer auf dem Sofa.
      questions:
        - { prompt: 'Hat Frau Demir einen jungen Hund genommen?', answer: false }
        - { prompt: 'Schwimmt Bruno gern?', answer: false }
        - { prompt: 'Hört Bruno schlecht?', answer: true }
        - { prompt: 'Liegt er morgens auf dem Sofa?', answer: true }
    - title: Der Papagei am Telefon
      length: long
      band: 3
      interests: [Tiere]
      drawing: parrot
      text: >-
        Während ihre Schwester zur Kur war, nahm Gisela deren Papagei in Pflege. Am ersten Tag saß der Vogel
        stumm auf seiner Stange und rührte nicht einmal die Nüsse an. Am zweiten Tag klingelte ständig das
        Telefon, doch nie war jemand dran. Gisela ärgerte sich und bestellte schließlich einen Techniker. Der
        prüfte die Leitung, fand keinen Fehler und zog zuletzt den Stecker aus der Wand. Da klingelte es wieder,
        und zwar eindeutig aus dem Käfig. Der Techniker lachte so sehr, dass er kein Geld verlangte. Nach drei
        Wochen holte die Schwester ihren Vogel ab. Seitdem wundert sie sich, warum er nach jedem Klingeln mit
        Giselas Stimme schimpft.
      questions:
        - { prompt: 'Gehört der Papagei Giselas Schwester?', answer: true }
        - { prompt: 'Fraß der Vogel gleich am ersten Tag die Nüsse?', answer: false }
        - { prompt: 'War die Leitung defekt?', answer: false }
        - { prompt: 'War der Besuch des Technikers kostenlos?', answer: true }
        - { prompt: 'Ahmt der Papagei inzwischen Gisela nach?', answer: true }
  Auto:
    - title: Anruf aus der Werkstatt
      length: short
      band: 4
      interests: [Auto]
      drawing: automobile
      text: >-
        Guten Tag, Frau Berger, Ihr Auto ist fertig. Wir haben das Öl gewechselt. Die Bremsen sind noch gut. Sie
        können den Wagen heute bis sechs Uhr abholen.
      questions:
        - { prompt: 'Wurde das Öl gewechselt?', answer: true }
        - { prompt: 'Kann Frau Berger das Auto heute holen?', answer: true }
        - { prompt: 'Sind die Bremsen kaputt?', answer: false }
    - title: Kombi zu verkaufen
      length: medium
      band: 3
      interests: [Auto, Einkaufen]
      drawing: sport-utility-vehicle
      text: >-
        Ich verkaufe meinen blauen Kombi, weil ich in die Stadt ziehe und dort mit der Bahn fahre. Der Wagen ist
        neun Jahre alt und stand immer in der Garage. Er hatte nie einen Unfall. Nur an der Beifahrertür ist ein
        kleiner Kratzer. Die Winterreifen gebe ich kostenlos dazu. Eine Probefahrt ist am Wochenende möglich.
        Über den Preis können wir reden.
      questions:
        - { prompt: 'Wird der Wagen wegen eines Umzugs verkauft?', answer: true }
        - { prompt: 'Hat das Auto einen Kratzer?', answer: true }
        - { prompt: 'Kosten die Winterreifen extra?', answer: false }
        - { prompt: 'Steht der Preis schon endgültig fest?', answer: false }
    - title: Mit dem Oldtimer über den Pass
      length: long
      band: 2
      interests: [Auto, Reisen]
      drawing: motorway
      text: >-
        Sechs Winter lang hatte Rudi an seinem alten Cabrio geschraubt. Im Juli brach er endlich mit seiner Frau
        Elke nach Italien auf. Die Autobahn mieden sie, denn Rudi wollte unbedingt über den Pass. Drei Kurven vor
        der Passhöhe leuchtete plötzlich eine rote Lampe auf: Der Keilriemen war gerissen. Rudi hatte Zündkerzen,
        Öl und zwei Werkzeugkästen eingepackt, aber an einen Riemen hatte er nicht gedacht. Das Handy fand kein
        Netz. Während er sich schimpfend über den Motor beugte, holte Elke ein Päckchen aus dem Handschuhfach. Sie
        hatte das Ersatzteil auf Rat eines Nachbarn besorgt. Eine halbe Stunde später lief der Motor wieder. Zum
        Dank überließ Rudi ihr zum ersten Mal das Steuer.
      questions:
        - { prompt: 'Hat Rudi jahrelang an dem Wagen gearbeitet?', answer: true }
        - { prompt: 'Geschah die Panne auf der Autobahn?', answer: false }
        - { prompt: 'Musste ein Pannendienst kommen?', answer: false }
        - { prompt: 'Hatte Elke das passende Teil dabei?', answer: true }
        - { prompt: 'War Elke das Cabrio schon oft gefahren?', answer: false }
  Beruf:
    - title: Die neue Kollegin
      length: short
      band: 5
      interests: [Beruf]
      drawing: briefcase
      text: >-
        Heute ist Sabines erster Tag im Büro. Sie kommt mit dem Bus. Ihr Schreibtisch steht am Fenster. Der Chef
        bringt ihr Blumen. Mittags isst sie mit den Kollegen.
      questions:
        - { prompt: 'Kommt Sabine mit dem Auto?', answer: false }
        - { prompt: 'Steht ihr Schreibtisch am Fenster?', answer: true }
        - { prompt: 'Isst sie mittags allein?', answer: false }
    - title: Nachts in der Backstube
      length: medium
      band: 4
      interests: [Beruf, Kochen]
      drawing: pretzel
      text: >-
        Mein Wecker klingelt um zwei Uhr. Zur Arbeit habe ich es nicht weit, denn ich wohne über der Bäckerei.
        Zuerst backe ich das Brot, danach die Brötchen. Um Kuchen und Torten kümmert sich meine Tochter. Um sechs
        öffnet der Laden. Mittags lege ich mich für drei Stunden hin. Nur montags haben wir geschlossen. Dann bin
        ich trotzdem um zwei Uhr wach.
      questions:
        - { prompt: 'Wohnt der Bäcker im Haus der Bäckerei?', answer: true }
        - { prompt: 'Backt er die Brötchen vor dem Brot?', answer: false }
        - { prompt: 'Arbeitet seine Tochter mit?', answer: true }
        - { prompt: 'Schläft er montags lange?', answer: false }
    - title: Vom Schalter ans Steuer
      length: long
      band: 2
      interests: [Beruf, Auto]
      drawing: tram
      text: >-
        Fünfundzwanzig Jahre lang beriet Martina Seidel Kunden in einer Bank. Als ihre Filiale geschlossen wurde,
        bot man ihr eine Stelle in der Zentrale an. Sie lehnte ab, denn dort hätte sie nur noch am Bildschirm
        gesessen. Stattdessen bewarb sie sich bei den Verkehrsbetrieben und wurde mit zweiundfünfzig Jahren
        Straßenbahnfahrerin. Die schriftliche Prüfung bestand sie auf Anhieb, für die praktische brauchte sie
        einen zweiten Anlauf. Heute verdient sie zwar weniger als früher, geht aber lieber zur Arbeit. Am besten
        gefällt ihr die Frühschicht, wenn die Stadt langsam erwacht. Manchmal steigen ehemalige Kunden ein und
        fragen sie nach den Zinsen. Dann zeigt sie lächelnd auf das Schild, das Gespräche während der Fahrt
        verbietet.
      questions:
        - { prompt: 'Hätte Frau Seidel bei der Bank bleiben können?', answer: true }
        - { prompt: 'Bestand sie beide Prüfungen beim ersten Versuch?', answer: false }
        - { prompt: 'Ist ihr Gehalt heute höher?', answer: false }
        - { prompt: 'Fährt sie am liebsten morgens?', answer: true }
        - { prompt: 'Trifft sie gelegentlich frühere Kunden?', answer: true }
  Familie:
    - title: Das Baby ist da
      length: short
      band: 5
      interests: [Familie]
      drawing: baby-bottle
      text: >-
        Liebe Mama, du bist Oma! Unsere Tochter ist heute Nacht geboren. Sie heißt Marie und hat dunkle Haare.
        Allen geht es gut. Besuch uns doch am Sonntag! Dein Stefan
      questions:
        - { prompt: 'Ist das Baby ein Junge?', answer: false }
        - { prompt: 'Kam das Kind in der Nacht zur Welt?', answer: true }
        - { prompt: 'Ist die Oma für Sonntag eingeladen?', answer: true }
    - title: Ein Wochenende bei Opa
      length: medium
      band: 4
      interests: [Familie]
      drawing: teddy-bear
      text: >-
        Lena und Tim waren am Wochenende bei ihrem Opa. Eigentlich wollten sie in den Zoo, aber es regnete. Also
        holte Opa die alten Fotoalben aus dem Schrank. Auf einem Bild hatte er lange Haare und ein Motorrad. Tim
        erkannte ihn sofort, Lena wollte es nicht glauben. Abends gab es Pfannkuchen. Als die Eltern kamen,
        schlief Opa im Sessel. Die Kinder waren noch wach.
      questions:
        - { prompt: 'Waren die Kinder im Zoo?', answer: false }
        - { prompt: 'Hatte Opa früher ein Motorrad?', answer: true }
        - { prompt: 'Erkannte Tim seinen Opa auf dem Foto?', answer: true }
        - { prompt: 'Schliefen die Kinder, als die Eltern kamen?', answer: false }
    - title: Brief an den Bruder
      length: long
      band: 3
      interests: [Familie, Feste]
      drawing: envelope
      text: >-
        Lieber Klaus, im September sind unsere Eltern sechzig Jahre verheiratet. Mutter behauptet zwar, sie wolle
        keine Feier, aber sie hat sich schon ein neues Kleid gekauft. Deshalb habe ich den Saal im Gasthof
        reserviert, in dem die beiden sich kennengelernt haben. Wir treffen uns mittags, weil Vater abends
        schnell müde wird. Tante Ruth reist sogar aus Kanada an und übernachtet bei mir. Das soll eine
        Überraschung bleiben, also verrate bitte nichts! Um das Essen und die Blumen kümmere ich mich. Könntest
        du dafür die Rede halten? Du weißt ja, wie ungern ich vor Leuten spreche. Als Geschenk basteln die Enkel
        ein Album. Schick ihnen bitte bis August ein paar alte Fotos. Deine Schwester Birgit
      questions:
        - { prompt: 'Haben sich die Eltern in dem Gasthof kennengelernt?', answer: true }
        - { prompt: 'Beginnt die Feier am Abend?', answer: false }
        - { prompt: 'Wissen die Eltern vom Besuch aus Kanada?', answer: false }
        - { prompt: 'Soll Klaus die Rede übernehmen?', answer: true }
        - { prompt: 'Bekommen die Eltern eine Reise geschenkt?', answer: false }
  Sport:
    - title: Früh im Schwimmbad
      length: short
      band: 5
      interests: [Sport, Gesundheit]
      drawing: woman-swimming-light-skin-tone
      text: >-
        Helga geht jeden Mittwoch schwimmen. Sie ist schon um sieben Uhr im Bad. Dann ist das Becken noch leer.
        Sie schwimmt zwanzig Bahnen. Danach trinkt sie mit ihrer Freundin Tee.
      questions:
        - { prompt: 'Schwimmt Helga mittwochs?', answer: true }
        - { prompt: 'Ist das Becken dann voll?', answer: false }
        - { prompt: 'Trinkt sie danach Kaffee?', answer: false }
    - title: Radtour am Fluss
      length: medium
      band: 4
      interests: [Sport, Natur]
      drawing: bicycle
      text: >-
        Unser Verein lädt am Samstag zur Radtour ein. Wir starten um zehn Uhr am Rathaus. Die Strecke ist vierzig
        Kilometer lang und ganz flach. Auch Gäste sind willkommen. Mittags machen wir ein Picknick an der alten
        Mühle. Bitte bringen Sie Ihr Essen selbst mit. Wer müde ist, kann mit dem Zug zurückfahren. Bei Regen
        verschieben wir die Tour um eine Woche.
      questions:
        - { prompt: 'Beginnt die Tour am Rathaus?', answer: true }
        - { prompt: 'Führt die Strecke über steile Berge?', answer: false }
        - { prompt: 'Dürfen nur Mitglieder mitfahren?', answer: false }
        - { prompt: 'Wird die Tour bei Regen verschoben?', answer: true }
    - title: Der letzte Läufer
      length: long
      band: 3
      interests: [Sport]
      drawing: running-shoe
      text: >-
        Beim Stadtlauf am Sonntag bekam nicht die Siegerin den größten Applaus, sondern der Mann auf dem letzten
        Platz. Erwin Maas ist einundachtzig Jahre alt und hat erst mit siebzig zu laufen begonnen. Anlass war
        damals eine Wette mit seinem Schwiegersohn. Für die zehn Kilometer brauchte er diesmal fast zwei Stunden,
        denn die Hitze machte ihm zu schaffen. Die Helfer wollten das Ziel schon abbauen, als er um die Ecke bog.
        Daraufhin liefen ihm etliche Teilnehmer entgegen und begleiteten ihn auf den letzten Metern. Weil in
        seiner Altersklasse sonst niemand gestartet war, erhielt er sogar einen Pokal. Für das nächste Jahr hat
        er sich bereits angemeldet, allerdings für die halbe Strecke.
      questions:
        - { prompt: 'Läuft Erwin Maas schon seit seiner Jugend?', answer: false }
        - { prompt: 'War es am Tag des Laufs heiß?', answer: true }
        - { prompt: 'Lief er die letzten Meter allein?', answer: false }
        - { prompt: 'Hat er seine Altersklasse gewonnen?', answer: true }
        - { prompt: 'Will er nächstes Jahr eine kürzere Strecke laufen?', answer: true }
  Natur:
    - title: Morgens im Wald
      length: short
      band: 5
      interests: [Natur, Tiere]
      drawing: deciduous-tree
      text: >-
        Heute war ich früh im Wald. Es war kalt und still. Am Bach standen zwei Rehe. Ich blieb ganz ruhig
        stehen. Leider hatte ich meine Kamera nicht dabei.
      questions:
        - { prompt: 'War es warm im Wald?', answer: false }
        - { prompt: 'Gibt es ein Foto von den Rehen?', answer: false }
        - { prompt: 'Standen die Rehe am Bach?', answer: true }
    - title: Das Wetter am Wochenende
      length: medium
      band: 4
      interests: [Natur]
      drawing: sun-behind-rain-cloud
      text: >-
        Der Samstag beginnt mit dichtem Nebel. Gegen Mittag kommt die Sonne heraus, und es wird bis zu achtzehn
        Grad warm. In der Nacht ziehen von Westen Wolken auf. Am Sonntag regnet es fast den ganzen Tag. Dazu weht
        ein kräftiger Wind. In den Bergen fällt der erste Schnee. Wer wandern möchte, sollte also den Samstag
        nutzen. Ab Montag bleibt es wieder trocken.
      questions:
        - { prompt: 'Ist es am Samstagmorgen neblig?', answer: true }
        - { prompt: 'Ist der Sonntag der schönere Tag?', answer: false }
        - { prompt: 'Schneit es in den Bergen?', answer: true }
        - { prompt: 'Regnet es am Montag weiter?', answer: false }
    - title: Der Biber ist zurück
      length: long
      band: 2
      interests: [Natur, Tiere]
      drawing: beaver
      text: >-
        Zum ersten Mal seit über hundert Jahren leben wieder Biber am Erlenbach. Entdeckt hat sie kein Förster,
        sondern eine Schülerin, der beim Spaziergang angenagte Weiden aufgefallen waren. Eine Kamera lieferte
        schließlich den Beweis: Es handelt sich um ein Paar mit drei Jungen. Hinter ihrem Damm ist bereits ein
        Teich entstanden, in dem sich Frösche und Libellen angesiedelt haben. Weniger erfreut war zunächst ein
        Landwirt, dessen Wiese nun teilweise unter Wasser steht. Die Gemeinde hat ihm inzwischen ein anderes
        Grundstück zum Tausch angeboten, und er hat zugestimmt. Ab Mai gibt es einmal im Monat eine Führung in
        der Abenddämmerung. Die Teilnahme ist kostenlos, Hunde müssen jedoch zu Hause bleiben.
      questions:
        - { prompt: 'Hat ein Förster die Biber entdeckt?', answer: false }
        - { prompt: 'Haben die Biber Nachwuchs?', answer: true }
        - { prompt: 'Hat sich die Gemeinde mit dem Landwirt geeinigt?', answer: true }
        - { prompt: 'Finden die Führungen jede Woche statt?', answer: false }
        - { prompt: 'Darf man einen Hund mitbringen?', answer: false }
  Einkaufen:
    - title: Bitte noch einkaufen
      length: short
      band: 5
      interests: [Einkaufen, Haushalt]
      drawing: shopping-cart
      text: >-
        Hallo Peter, bitte kauf noch Brot, Butter und sechs Eier. Milch haben wir genug. Das Geld liegt auf dem
        Tisch. Ich bin um fünf Uhr zu Hause. Danke! Anna
      questions:
        - { prompt: 'Soll Peter Butter kaufen?', answer: true }
        - { prompt: 'Soll er Milch mitbringen?', answer: false }
        - { prompt: 'Liegt das Geld auf dem Tisch?', answer: true }
    - title: Auf dem Wochenmarkt
      length: medium
      band: 4
      interests: [Einkaufen, Kochen]
      drawing: basket
      text: >-
        Jeden Freitag geht Herr Nowak auf den Markt. Heute möchte er Spargel kaufen, aber der ist schon
        ausverkauft. Also nimmt er einen Blumenkohl. Am Käsestand probiert er drei Sorten und wählt den Bergkäse.
        Beim Bezahlen fehlen ihm zwei Euro. Die Verkäuferin kennt ihn seit Jahren und winkt ab. Er darf den Rest
        nächste Woche bringen.
      questions:
        - { prompt: 'Bekommt Herr Nowak heute Spargel?', answer: false }
        - { prompt: 'Entscheidet er sich für Bergkäse?', answer: true }
        - { prompt: 'Reicht sein Geld?', answer: false }
        - { prompt: 'Kennt ihn die Verkäuferin schon lange?', answer: true }
    - title: Ein Laden für das Dorf
      length: long
      band: 2
      interests: [Einkaufen, Landleben]
      drawing: convenience-store
      text: >-
        Vier Jahre lang mussten die Einwohner von Oberried für jeden Liter Milch in die Kreisstadt fahren. Weil
        keine Handelskette Interesse zeigte, gründeten sie schließlich selbst einen Laden. Zweihundert Familien
        gaben Geld, und die Gemeinde stellte das frühere Feuerwehrhaus mietfrei zur Verfügung. Seit März bekommt
        man dort Brot, Gemüse und Fleisch aus der Umgebung. Manches ist etwas teurer als im Supermarkt, dafür
        spart man die Fahrt. Wer schlecht zu Fuß ist, kann telefonisch bestellen und wird donnerstags beliefert.
        Den größten Gewinn bringt überraschend die Kaffee-Ecke, die ursprünglich gar nicht geplant war. Dort ist
        vormittags kaum ein Stuhl frei. Im Sommer soll deshalb eine Terrasse hinzukommen.
      questions:
        - { prompt: 'Gehört der Laden zu einer großen Kette?', answer: false }
        - { prompt: 'Ist alles billiger als im Supermarkt?', answer: false }
        - { prompt: 'War in dem Gebäude früher die Feuerwehr?', answer: true }
        - { prompt: 'Kann man sich Waren bringen lassen?', answer: true }
        - { prompt: 'Ist die Kaffee-Ecke gut besucht?', answer: true }
  Haushalt:
    - title: Waschtag
      length: short
      band: 5
      interests: [Haushalt]
      drawing: socks
      text: >-
        Heute wäscht Ali die Wäsche. Die Sonne scheint. Darum hängt er alles im Garten auf. Am Abend sind die
        Hemden trocken. Nur eine Socke fehlt. Sie liegt noch im Korb.
      questions:
        - { prompt: 'Hängt die Wäsche im Keller?', answer: false }
        - { prompt: 'Fehlt ein Hemd?', answer: false }
        - { prompt: 'Liegt die Socke im Korb?', answer: true }
    - title: Aushang im Treppenhaus
      length: medium
      band: 3
      interests: [Haushalt, Handwerk]
      drawing: droplet
      text: >-
        Liebe Mieter, am Donnerstag wird im Keller ein Rohr ausgetauscht. Deshalb gibt es von neun bis zwölf Uhr
        kein Wasser. Bitte füllen Sie vorher einen Eimer und lassen Sie die Waschmaschine aus. Strom und Heizung
        funktionieren wie immer. Die Handwerker müssen nicht in Ihre Wohnung. Räumen Sie aber bitte bis
        Mittwochabend die Fahrräder aus dem Kellergang. Ihre Hausverwaltung
      questions:
        - { prompt: 'Wird das Wasser am Vormittag abgestellt?', answer: true }
        - { prompt: 'Fällt auch die Heizung aus?', answer: false }
        - { prompt: 'Kommen die Handwerker in die Wohnungen?', answer: false }
        - { prompt: 'Sollen die Fahrräder weggeräumt werden?', answer: true }
    - title: Frühjahrsputz mit Folgen
      length: long
      band: 3
      interests: [Haushalt, Familie]
      drawing: broom
      text: >-
        An einem Samstag im März beschlossen Ute und Harald, die ganze Wohnung gründlich zu putzen. Sie übernahm
        die Fenster, er die Küche. Gegen Mittag rückte Harald zum ersten Mal seit Jahren den Kühlschrank von der
        Wand. Zwischen Staub und Krümeln glänzte etwas: sein Ehering, den er seit dem vorletzten Sommer
        vermisste. Er war überzeugt gewesen, ihn beim Baden in der Ostsee verloren zu haben. Aus Verlegenheit
        hatte er sich damals heimlich einen neuen anfertigen lassen. Nun stand er mit zwei Ringen da, als Ute
        hereinkam. Sie lachte nur, denn sie hatte die Rechnung des Juweliers längst in seiner Jacke gefunden. Das
        Bad blieb an diesem Tag ungeputzt. Die beiden gingen lieber essen.
      questions:
        - { prompt: 'War Harald für die Küche zuständig?', answer: true }
        - { prompt: 'Hatte Harald sich einen Ersatz besorgt?', answer: true }
        - { prompt: 'Lag der Ring unter dem Herd?', answer: false }
        - { prompt: 'Wusste Ute schon von dem zweiten Ring?', answer: true }
        - { prompt: 'Wurde die ganze Wohnung fertig geputzt?', answer: false }
  Gesundheit:
    - title: Termin beim Zahnarzt
      length: short
      band: 5
      interests: [Gesundheit]
      drawing: tooth
      text: >-
        Guten Tag, Herr Wolf. Ihr Termin beim Zahnarzt ist am Dienstag um zehn Uhr. Bitte bringen Sie Ihre Karte
        mit. Die Praxis ist im dritten Stock. Es gibt einen Aufzug.
      questions:
        - { prompt: 'Ist der Termin am Dienstag?', answer: true }
        - { prompt: 'Gibt es einen Aufzug?', answer: true }
        - { prompt: 'Ist die Praxis im Erdgeschoss?', answer: false }
    - title: Jeden Tag ein Stück weiter
      length: medium
      band: 4
      interests: [Gesundheit, Sport]
      drawing: crutch
      text: >-
        Im Januar bekam Renate ein neues Knie. Am Anfang schaffte sie nur den Weg bis zum Briefkasten. Zweimal in
        der Woche kam ein Therapeut zu ihr nach Hause. Die Übungen mochte sie nicht, aber sie machte sie jeden
        Morgen. Heute geht sie schon bis zum Bäcker. Einen Stock braucht sie nur noch auf Treppen. Im Herbst
        möchte sie wieder tanzen.
      questions:
        - { prompt: 'Wurde Renate an der Hüfte operiert?', answer: false }
        - { prompt: 'Machten ihr die Übungen Spaß?', answer: false }
        - { prompt: 'Kam der Therapeut in ihre Wohnung?', answer: true }
        - { prompt: 'Nimmt sie auf Treppen noch einen Stock?', answer: true }
    - title: Das neue Hörgerät
      length: long
      band: 3
      interests: [Gesundheit, Familie]
      drawing: ear-with-hearing-aid-light-skin-tone
      text: >-
        Lange behauptete Günter, mit seinen Ohren sei alles in Ordnung, die anderen würden bloß undeutlich
        sprechen. Weder seine Frau noch sein Hausarzt konnten ihn umstimmen. Erst als seine Enkelin ihm ein
        Geheimnis zuflüsterte und er kein Wort verstand, ließ er sich untersuchen. Zwei Wochen später trug er auf
        beiden Seiten ein Hörgerät. Die ersten Tage waren anstrengend. Das Geschirr klapperte, die Zeitung
        raschelte, und der Kühlschrank brummte. Am liebsten hätte Günter die Geräte zurückgebracht. Dann aber
        hörte er auf dem Balkon eine Amsel singen, zum ersten Mal seit Jahren. Inzwischen nimmt er die Geräte nur noch
        zum Schlafen und Duschen heraus. Das Geheimnis kennt er jetzt auch, doch er verrät es niemandem.
      questions:
        - { prompt: 'Hat der Hausarzt Günter überzeugt?', answer: false }
        - { prompt: 'Trägt Günter zwei Hörgeräte?', answer: true }
        - { prompt: 'Fühlte er sich damit sofort wohl?', answer: false }
        - { prompt: 'Hat er die Geräte zurückgegeben?', answer: false }
        - { prompt: 'Hat er das Geheimnis inzwischen erfahren?', answer: true }
  Mode:
    - title: Der neue Mantel
      length: short
      band: 5
      interests: [Mode, Einkaufen]
      drawing: coat
      text: >-
        Eva sucht einen Mantel für den Winter. Der rote ist zu eng. Der grüne passt gut und ist sogar billiger.
        Eva kauft ihn sofort. Einen Schal hat sie schon.
      questions:
        - { prompt: 'Passt der rote Mantel?', answer: false }
        - { prompt: 'Kauft Eva den grünen Mantel?', answer: true }
        - { prompt: 'Braucht sie noch einen Schal?', answer: false }
    - title: Der Anzug für die Hochzeit
      length: medium
      band: 4
      interests: [Mode, Feste]
      drawing: necktie
      text: >-
        Zur Hochzeit seiner Nichte wollte Dieter den alten grauen Anzug tragen. Die Jacke passte noch, aber die
        Hose ging nicht mehr zu. Ein neuer Anzug war ihm zu teuer. Also brachte er die Hose zur Schneiderin. Nach
        drei Tagen saß sie perfekt. Von dem gesparten Geld kaufte er sich eine Fliege aus Seide. Sogar der
        Bräutigam lobte ihn dafür.
      questions:
        - { prompt: 'Heiratete Dieters Nichte?', answer: true }
        - { prompt: 'War die Jacke zu eng?', answer: false }
        - { prompt: 'Wurde die Hose geändert?', answer: true }
        - { prompt: 'Kaufte Dieter sich neue Schuhe?', answer: false }
    - title: Die Hutmacherin
      length: long
      band: 2
      interests: [Mode, Beruf, Handarbeit]
      drawing: womans-hat
      text: >-
        In einer Seitengasse der Altstadt führt Clara Winter das letzte Hutgeschäft der Stadt. Gegründet wurde es
        von ihrer Urgroßmutter, deren Holzformen sie bis heute benutzt. Für einen Filzhut braucht sie etwa drei
        Tage, wobei das Trocknen die meiste Zeit beansprucht. Vor zehn Jahren stand der Laden kurz vor dem Aus.
        Dann bestellte das Theater vierzig Hüte für eine Operette, und plötzlich sprach man wieder von ihr.
        Mittlerweile kommen mehr Männer als Frauen, darunter auffallend viele junge. Einen Versand lehnt Frau
        Winter ab, denn sie möchte jeden Kopf selbst ausmessen. Dass jemandem kein Hut steht, hält sie für ein
        Gerücht. Man habe dann nur den richtigen noch nicht gefunden.
      questions:
        - { prompt: 'Hat Clara Winter das Geschäft selbst gegründet?', answer: false }
        - { prompt: 'Arbeitet sie noch mit den alten Formen?', answer: true }
        - { prompt: 'Half ein Auftrag des Theaters dem Laden?', answer: true }
        - { prompt: 'Sind die meisten Kunden heute Frauen?', answer: false }
        - { prompt: 'Verschickt sie ihre Hüte mit der Post?', answer: false }
  Technik:
    - title: Der Fernseher bleibt dunkel
      length: short
      band: 5
      interests: [Technik, Haushalt]
      drawing: television
      text: >-
        Kurt will die Nachrichten sehen. Aber der Fernseher bleibt dunkel. Der Stecker ist drin. Seine Frau holt
        neue Batterien für die Fernbedienung. Jetzt geht alles wieder.
      questions:
        - { prompt: 'Will Kurt die Nachrichten sehen?', answer: true }
        - { prompt: 'Lag es am Stecker?', answer: false }
        - { prompt: 'Läuft der Fernseher am Ende?', answer: true }
    - title: Ein Anruf mit Bild
      length: medium
      band: 4
      interests: [Technik, Familie]
      drawing: mobile-phone
      text: >-
        Hannas Sohn lebt in Australien. Zu Weihnachten hat er ihr ein Tablet geschickt. Zuerst lag es wochenlang
        in der Schublade. Dann zeigte ihr ein Nachbar, wie man damit anruft. Beim ersten Versuch sah der Sohn nur
        die Zimmerdecke. Inzwischen klappt es gut. Jeden Sonntag sprechen sie miteinander. Hanna sitzt dann beim
        Frühstück, und ihr Sohn isst schon zu Abend.
      questions:
        - { prompt: 'Hat Hanna das Tablet selbst gekauft?', answer: false }
        - { prompt: 'Hat sie es sofort benutzt?', answer: false }
        - { prompt: 'Half ihr ein Nachbar?', answer: true }
        - { prompt: 'Ist es bei Hanna Morgen, wenn sie telefonieren?', answer: true }
    - title: Reparieren statt wegwerfen
      length: long
      band: 2
      interests: [Technik, Handwerk]
      drawing: radio
      text: >-
        Einmal im Monat verwandelt sich die Stadtbücherei in eine Werkstatt. Dann sitzen dort acht Freiwillige
        mit Lötkolben und Messgeräten und nehmen sich kaputte Elektrogeräte vor. Die Hilfe kostet nichts,
        lediglich Ersatzteile müssen bezahlt werden. Einfach abgeben kann man sein Gerät allerdings nicht: Die
        Besitzer sollen zuschauen und möglichst selbst mit anpacken. Am häufigsten werden Kaffeemaschinen
        gebracht, die oft nur verkalkt sind. Ungefähr zwei von drei Geräten funktionieren hinterher wieder.
        Besonders stolz ist der frühere Elektriker Josef Brandl auf ein Röhrenradio, das dreißig Jahre
        geschwiegen hatte. Das passende Teil fand er in seinem eigenen Keller. Als die ersten Töne erklangen,
        forderte ihn die Besitzerin zwischen den Bücherregalen zum Tanz auf.
      questions:
        - { prompt: 'Findet das Treffen in der Bücherei statt?', answer: true }
        - { prompt: 'Sind auch die Ersatzteile kostenlos?', answer: false }
        - { prompt: 'Werden vor allem Radios gebracht?', answer: false }
        - { prompt: 'Gelingt die Reparatur in den meisten Fällen?', answer: true }
        - { prompt: 'Hatte Herr Brandl das fehlende Teil zu Hause?', answer: true }
  Spiele:
    - title: Karten am Freitag
      length: short
      band: 5
      interests: [Spiele]
      drawing: joker
      text: >-
        Jeden Freitag spielen drei Freunde Karten. Heute treffen sie sich bei Uwe. Es gibt Brezeln und Bier.
        Meistens gewinnt Frank. Aber heute hat Uwe Glück und gewinnt jedes Spiel.
      questions:
        - { prompt: 'Treffen sich die Freunde bei Uwe?', answer: true }
        - { prompt: 'Gibt es Pizza?', answer: false }
        - { prompt: 'Gewinnt Frank heute?', answer: false }
    - title: Das letzte Puzzleteil
      length: medium
      band: 4
      interests: [Spiele, Familie]
      drawing: puzzle-piece
      text: >-
        Den ganzen Winter saß Marianne an einem Puzzle mit tausend Teilen. Es zeigt einen Hafen. Die Schiffe
        waren schnell fertig, aber der Himmel dauerte Wochen. Am Ende fehlte ein einziges Teil. Marianne suchte
        unter dem Teppich und sogar im Staubsauger. Da zog ihr Mann es grinsend aus der Hemdtasche. Er wollte
        auch einmal ein Puzzle beenden.
      questions:
        - { prompt: 'Zeigt das Puzzle einen Hafen?', answer: true }
        - { prompt: 'Dauerte der Himmel länger als die Schiffe?', answer: true }
        - { prompt: 'Steckte das Teil im Staubsauger?', answer: false }
        - { prompt: 'Hatte die Enkelin das Teil versteckt?', answer: false }
    - title: Schach im Park
      length: long
      band: 3
      interests: [Spiele]
      drawing: chess-pawn
      text: >-
        Seit er in Rente ist, spielt Viktor jeden Nachmittag im Stadtpark Schach. Dort galt er jahrelang als
        unschlagbar. Eines Tages blieb ein Mädchen mit Schulranzen stehen und bat um eine Partie. Viktor bot
        großzügig an, ohne seine Dame zu spielen, doch das Mädchen lehnte ab. Nach zwanzig Zügen war er matt.
        Erst danach erfuhr er, dass die elfjährige Mira schon Landesmeisterin war. Zwei Tage ließ er sich nicht
        im Park blicken. Am dritten kam er mit einem Lehrbuch unter dem Arm zurück. Seitdem treten die beiden
        jeden Donnerstag gegeneinander an. Gewonnen hat Viktor bisher nie, aber letzte Woche schaffte er ein
        Unentschieden. Zur Feier spendierte er allen Zuschauern ein Eis.
      questions:
        - { prompt: 'Spielte Viktor die erste Partie ohne Dame?', answer: false }
        - { prompt: 'Wusste er vorher von Miras Titel?', answer: false }
        - { prompt: 'Blieb er nach der Niederlage kurz dem Park fern?', answer: true }
        - { prompt: 'Spielen die beiden einmal in der Woche?', answer: true }
        - { prompt: 'Hat Viktor das Mädchen inzwischen besiegt?', answer: false }
  Feste:
    - title: Einladung zum Geburtstag
      length: short
      band: 5
      interests: [Feste, Familie]
      drawing: birthday-cake
      text: >-
        Liebe Freunde, ich werde siebzig! Das feiern wir am Samstag in meinem Garten. Um drei Uhr gibt es Kuchen.
        Am Abend grillen wir. Bitte bringt keine Geschenke mit. Eure Rosi
      questions:
        - { prompt: 'Wird Rosi achtzig?', answer: false }
        - { prompt: 'Wünscht sich Rosi Geschenke?', answer: false }
        - { prompt: 'Wird im Garten gefeiert?', answer: true }
    - title: Der Baum ist zu groß
      length: medium
      band: 4
      interests: [Feste, Familie]
      drawing: christmas-tree
      text: >-
        In diesem Jahr durfte Vater den Weihnachtsbaum allein aussuchen. Stolz kam er mit einer drei Meter hohen
        Tanne zurück. Leider passte sie nicht ins Wohnzimmer. Absägen wollte er nichts. Also stellten wir den
        Baum auf die Terrasse und schmückten ihn mit Äpfeln. Die Geschenke packten wir draußen aus, in Mantel und
        Mütze. Allen gefiel es so gut, dass wir es wieder so machen.
      questions:
        - { prompt: 'Hat der Vater den Baum ausgesucht?', answer: true }
        - { prompt: 'Hingen Äpfel am Baum?', answer: true }
        - { prompt: 'Wurde die Spitze abgesägt?', answer: false }
        - { prompt: 'Will die Familie wieder draußen feiern?', answer: true }
    - title: Das Fest in der Lindenstraße
      length: long
      band: 3
      interests: [Feste]
      drawing: party-popper
      text: >-
        Früher grüßte man sich in der Lindenstraße höchstens im Vorbeigehen. Das änderte sich, als die Straße
        wegen einer Baustelle einen Sommer lang für Autos gesperrt war. Eine Familie stellte ihren Tisch auf die
        Fahrbahn, und bald kamen weitere dazu. Daraus ist ein Fest geworden, das nun zum zehnten Mal stattfindet.
        Jeder Haushalt steuert etwas zu essen bei, nur die Getränke werden verkauft. Mit den Einnahmen wird
        diesmal eine Schaukel für den Spielplatz angeschafft. Am Nachmittag treten die geraden gegen die
        ungeraden Hausnummern im Tauziehen an. Abends spielt eine Band, in der auch der Briefträger mitwirkt. Um
        elf Uhr ist Schluss. Aufgeräumt wird erst am nächsten Morgen, nach einem gemeinsamen Frühstück.
      questions:
        - { prompt: 'Entstand das Fest durch eine Baustelle?', answer: true }
        - { prompt: 'Findet es zum ersten Mal statt?', answer: false }
        - { prompt: 'Muss man für die Getränke bezahlen?', answer: true }
        - { prompt: 'Geht das Geld an das Tierheim?', answer: false }
        - { prompt: 'Wird noch in der Nacht aufgeräumt?', answer: false }
  Meer:
    - title: Grüße von der Insel
      length: short
      band: 5
      interests: [Meer, Reisen]
      drawing: beach-with-umbrella
      text: >-
        Liebe Ute, wir sind an der Nordsee. Das Wasser ist zu kalt zum Baden. Wir sammeln Muscheln und essen
        jeden Tag Fisch. Morgen besuchen wir den Leuchtturm. Dein Jan
      questions:
        - { prompt: 'Ist Jan an der Nordsee?', answer: true }
        - { prompt: 'Badet er jeden Tag?', answer: false }
        - { prompt: 'War er schon beim Leuchtturm?', answer: false }
    - title: Mit dem Kutter hinaus
      length: medium
      band: 3
      interests: [Meer, Beruf]
      drawing: fish
      text: >-
        Fischer Hinnerk fährt schon vor Sonnenaufgang hinaus. Früher half ihm sein Bruder, heute ist seine Nichte
        mit an Bord. An diesem Morgen ist die See ruhig. In den Netzen zappeln viele Schollen, aber kein einziger
        Hering. Gegen zehn Uhr sind die beiden zurück im Hafen. Sie verkaufen den Fang direkt vom Boot. Den
        größten Fisch behält Hinnerk für sich.
      questions:
        - { prompt: 'Fährt Hinnerk allein hinaus?', answer: false }
        - { prompt: 'Ist das Meer an diesem Morgen ruhig?', answer: true }
        - { prompt: 'Fangen sie Heringe?', answer: false }
        - { prompt: 'Wird der Fisch im Hafen verkauft?', answer: true }
    - title: Post aus dem Meer
      length: long
      band: 3
      interests: [Meer, Reisen]
      drawing: water-wave
      text: >-
        Nach einer stürmischen Nacht ging Frauke am Strand entlang, um Bernstein zu suchen. Stattdessen entdeckte
        sie zwischen Tang und Treibholz eine grüne Flasche. Der Brief darin war trocken geblieben, doch sie
        konnte ihn nicht lesen, denn er war auf Dänisch geschrieben. Die Wirtin ihrer Pension übersetzte ihn. Ein
        neunjähriger Junge hatte die Flasche vor zweiundzwanzig Jahren von einer Fähre geworfen. Er schrieb, dass
        er einmal Kapitän werden wolle. Frauke schickte eine Karte an die angegebene Adresse, wo noch immer seine
        Eltern wohnten. Nach einem Monat kam die Antwort. Kapitän sei er nicht geworden, weil er leicht seekrank
        werde. Dafür baue er jetzt Segelboote. Im Sommer will Frauke seine Werft besuchen.
      questions:
        - { prompt: 'War Frauke auf der Suche nach Muscheln?', answer: false }
        - { prompt: 'Brauchte sie Hilfe, um den Brief zu verstehen?', answer: true }
        - { prompt: 'Wurde die Flasche von einem Schiff geworfen?', answer: true }
        - { prompt: 'Ist der Junge Kapitän geworden?', answer: false }
        - { prompt: 'Plant Frauke einen Besuch bei ihm?', answer: true }
  Landleben:
    - title: Schild am Hofladen
      length: short
      band: 4
      interests: [Landleben, Einkaufen]
      drawing: chicken
      text: >-
        Frische Eier und Kartoffeln vom Hof! Honig gibt es erst wieder im Juni. Der Laden ist jeden Tag offen,
        auch sonntags. Bitte legen Sie das Geld in die Dose.
      questions:
        - { prompt: 'Kann man hier Kartoffeln kaufen?', answer: true }
        - { prompt: 'Gibt es zurzeit Honig?', answer: false }
        - { prompt: 'Ist der Laden am Sonntag offen?', answer: true }
    - title: Das Heu muss in die Scheune
      length: medium
      band: 3
      interests: [Landleben, Natur]
      drawing: tractor
      text: >-
        Seit drei Tagen liegt das Heu auf der Wiese. Für den Abend ist ein Gewitter angesagt. Ausgerechnet jetzt
        springt der Traktor nicht an. Bäuerin Maria ruft ihren Nachbarn an. Der kommt sofort mit seinem Traktor
        und bringt beide Söhne mit. Als die ersten Tropfen fallen, steht der letzte Wagen schon in der Scheune.
        Zum Dank gibt es für alle Bratkartoffeln.
      questions:
        - { prompt: 'Funktioniert Marias Traktor?', answer: false }
        - { prompt: 'Kommt der Nachbar allein?', answer: false }
        - { prompt: 'Bleibt das Heu trocken?', answer: true }
        - { prompt: 'Bekommen die Helfer etwas zu essen?', answer: true }
    - title: Ausflug einer Ziegenherde
      length: long
      band: 2
      interests: [Landleben, Tiere]
      drawing: goat
      text: >-
        Vierzehn Ziegen haben am Dienstagmorgen in Kleinbach für Aufregung gesorgt. Der Zaun ihrer Weide war
        unbeschädigt, doch ein Wanderer hatte das Gatter offen gelassen. Zunächst zog die Herde zum Pfarrgarten,
        wo sie den Salat verschmähte und sämtliche Rosen abfraß. Anschließend blockierte sie die Hauptstraße,
        sodass der Schulbus eine halbe Stunde warten musste. Zwei Polizisten versuchten vergeblich, die Tiere
        zurückzutreiben. Erfolg hatte erst die achtzigjährige Mutter des Bauern. Sie klapperte mit einem
        Futtereimer und ging voraus, worauf ihr alle Ziegen brav folgten. Verletzt wurde niemand. Der Pfarrer
        verzichtet auf Schadenersatz, hat aber einen Laib Ziegenkäse gern angenommen. Das Gatter bekommt nun eine
        Feder, damit es von selbst zufällt.
      questions:
        - { prompt: 'Hatte der Zaun ein Loch?', answer: false }
        - { prompt: 'Fraßen die Ziegen die Rosen?', answer: true }
        - { prompt: 'Wurde der Schulbus aufgehalten?', answer: true }
        - { prompt: 'Brachte die Polizei die Herde zurück?', answer: false }
        - { prompt: 'Verlangt der Pfarrer Geld?', answer: false }
  Kultur:
    - title: Karten fürs Theater
      length: short
      band: 5
      interests: [Kultur]
      drawing: performing-arts
      text: >-
        Hallo Gerd, ich habe zwei Karten fürs Theater. Es gibt eine Komödie. Wir sitzen in der ersten Reihe. Ich
        hole dich um sieben Uhr ab. Bis heute Abend! Doris
      questions:
        - { prompt: 'Ist es ein trauriges Stück?', answer: false }
        - { prompt: 'Sitzen die beiden ganz vorn?', answer: true }
        - { prompt: 'Holt Doris Gerd ab?', answer: true }
    - title: Neues aus dem Museum
      length: medium
      band: 3
      interests: [Kultur]
      drawing: framed-picture
      text: >-
        Das Stadtmuseum zeigt ab Sonntag Bilder der Malerin Luise Harms. Sie lebte am Hafen und malte fast nur
        Schiffe. Zu ihren Lebzeiten verkaufte sie kein einziges Bild. Ihr Enkel fand die Gemälde in einem
        Schuppen. Am ersten Tag ist der Eintritt frei. Um elf Uhr führt der Enkel selbst durch die Räume. Die
        Ausstellung endet im Mai.
      questions:
        - { prompt: 'Malte Luise Harms vor allem Blumen?', answer: false }
        - { prompt: 'Verdiente sie mit ihren Bildern viel Geld?', answer: false }
        - { prompt: 'Lagen die Gemälde in einem Schuppen?', answer: true }
        - { prompt: 'Führt der Enkel durch die Ausstellung?', answer: true }
    - title: Die Souffleuse springt ein
      length: long
      band: 1
      interests: [Kultur, Beruf]
      drawing: admission-tickets
      text: >-
        Achtzehn Jahre lang hatte Edith Kranz den Schauspielern aus ihrem Kasten zugeflüstert, ohne je selbst im
        Rampenlicht zu stehen. Dann verlor die Darstellerin der Gräfin zwei Stunden vor der ausverkauften
        Premiere ihre Stimme. Der Intendant erwog bereits, die Vorstellung abzusagen, als der Beleuchter
        einwandte, Edith könne doch sämtliche Rollen auswendig. Widerstrebend ließ sie sich in das viel zu lange
        Kostüm stecken. Den ersten Akt überstand sie mit zitternden Knien, im zweiten fand sie Gefallen an der
        Sache. Als ihr Partner ins Stocken geriet, half sie ihm hinter dem Fächer unauffällig weiter. Die Kritik
        war begeistert, und man bot ihr eine Rolle im nächsten Stück an. Edith bedankte sich höflich und kehrte
        in ihren Kasten zurück.
      questions:
        - { prompt: 'Kam der Vorschlag vom Intendanten?', answer: false }
        - { prompt: 'Passte ihr das Kostüm genau?', answer: false }
        - { prompt: 'Waren alle Karten für den Abend verkauft?', answer: true }
        - { prompt: 'Half Edith auf der Bühne einem Kollegen?', answer: true }
        - { prompt: 'Nahm sie die neue Rolle an?', answer: false }
  Handarbeit:
    - title: Ein Schal für den Enkel
      length: short
      band: 5
      interests: [Handarbeit, Familie]
      drawing: yarn
      text: >-
        Oma Lotte strickt einen Schal. Er ist für ihren Enkel. Die Wolle ist blau und weich. Lotte strickt immer
        abends beim Radiohören. Zu Weihnachten soll der Schal fertig sein.
      questions:
        - { prompt: 'Ist der Schal für den Enkel?', answer: true }
        - { prompt: 'Ist die Wolle blau?', answer: true }
        - { prompt: 'Strickt Lotte morgens?', answer: false }
    - title: Eine Tasche aus der alten Jeans
      length: medium
      band: 3
      interests: [Handarbeit, Mode]
      drawing: sewing-needle
      text: >-
        Aus einer alten Jeans wird schnell eine Tasche. Schneiden Sie zuerst beide Hosenbeine ab. Drehen Sie das
        Oberteil auf links und nähen Sie es unten zu. Nehmen Sie dafür eine starke Nadel. Aus einem Hosenbein
        entstehen zwei lange Träger. Ein Futter brauchen Sie nicht. Zum Schluss nähen Sie einen großen Knopf als
        Verschluss an. Nach einer Stunde ist alles fertig.
      questions:
        - { prompt: 'Werden die Träger aus einem Hosenbein gemacht?', answer: true }
        - { prompt: 'Bekommt die Tasche ein Futter?', answer: false }
        - { prompt: 'Wird sie mit einem Reißverschluss geschlossen?', answer: false }
        - { prompt: 'Reicht eine Stunde für die Arbeit?', answer: true }
    - title: Die Decke der Erinnerungen
      length: long
      band: 2
      interests: [Handarbeit, Familie]
      drawing: thread
      text: >-
        Als ihre Tochter zum Studium nach Wien ziehen wollte, begann Christa heimlich mit einer Flickendecke.
        Neuen Stoff kaufte sie dafür nicht. Sie zerschnitt, was sich über die Jahre auf dem Speicher angesammelt
        hatte: das Kleid vom ersten Schultag, die Gardine aus dem Kinderzimmer und ein kariertes Hemd des
        Großvaters. Die hundertzwanzig Quadrate nähte sie mit der Maschine zusammen, nur den Namen stickte sie
        von Hand. Weil ein Stück fehlte, opferte ihr Mann seine Lieblingskrawatte. Zum Umzug wurde die Decke
        nicht mehr fertig, deshalb ging sie im November mit der Post auf die Reise. Noch am Abend der Ankunft
        rief die Tochter an. Sie hatte jeden Stoff wiedererkannt, bis auf die Gardine.
      questions:
        - { prompt: 'Hat Christa den Stoff neu gekauft?', answer: false }
        - { prompt: 'Ist der Name von Hand gestickt?', answer: true }
        - { prompt: 'Hat auch ihr Mann etwas beigesteuert?', answer: true }
        - { prompt: 'Bekam die Tochter die Decke schon beim Umzug?', answer: false }
        - { prompt: 'Erkannte die Tochter die Gardine wieder?', answer: false }
