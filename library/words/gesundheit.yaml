category: Gesundheit
groups:
  Behandlung:
    - word: Pflaster
      article: das
      split: Pflas-ter
      stress: 1
      ipa: ˈp͡flastɐ
      band: 3
      interests: [Gesundheit]
      example: Auf den Kratzer kommt ein Pflaster.
      drawing: adhesive-bandage
      alternatives: [Heftpflaster]
      lookalikes: [Verband]
      close: [Spritze, Tablette]
    - word: Verband
      article: der
      split: Ver-band
      stress: 2
      ipa: fɛɐ̯ˈbant
      band: 3
      interests: [Gesundheit]
      example: Der Verband sitzt zu fest.
    - word: Tablette
      article: die
      split: Ta-blet-te
      stress: 2
      ipa: taˈblɛtə
      band: 4
      interests: [Gesundheit]
      example: Ich nehme die Tablette nach dem Frühstück.
      drawing: pill
      alternatives: [Kapsel, Pille, Tabletten, Medikament]
      broader: [Medikament]
      close: [Spritze]
    - word: Medikament
      article: das
      split: Me-di-ka-ment
      stress: 4
      ipa: medikaˈmɛnt
      band: 3
      interests: [Gesundheit]
      example: Dieses Medikament vertrage ich gut.
      alternatives: [Medizin, Arznei]
    - word: Spritze
      article: die
      split: Sprit-ze
      stress: 1
      ipa: ˈʃpʁɪt͡sə
      band: 3
      interests: [Gesundheit]
      example: Die Spritze hat kaum wehgetan.
      drawing: syringe
      visible: [Nadel]
      lookalikes: [Medikament]
      close: [Stethoskop]
    - word: Thermometer
      article: das
      split: Ther-mo-me-ter
      stress: 3
      ipa: tɛʁmoˈmeːtɐ
      band: 2
      interests: [Gesundheit]
      example: Das Thermometer zeigt achtunddreißig Grad.
      drawing: thermometer
      alternatives: [Fieberthermometer]
      lookalikes: [Fieber]
      close: [Stethoskop, Pflaster]
    - word: Stethoskop
      article: das
      split: Ste-tho-skop
      stress: 3
      ipa: ʃtetoˈskoːp
      band: 1
      interests: [Gesundheit]
      example: Das Stethoskop fühlt sich kalt an.
      drawing: stethoscope
    - word: Röntgenbild
      article: das
      split: Rönt-gen-bild
      stress: 1
      ipa: ˈʁœntɡn̩ˌbɪlt
      band: 1
      interests: [Gesundheit]
      example: Auf dem Röntgenbild ist kein Bruch zu sehen.
      drawing: x-ray
      alternatives: [Röntgenaufnahme]
      visible: [Knochen]
      close: [Stethoskop]
    - word: Maske
      article: die
      split: Mas-ke
      stress: 1
      ipa: ˈmaskə
      band: 3
      interests: [Gesundheit]
      example: Im Wartezimmer trage ich eine Maske.
      alternatives: [Mundschutz]
      lookalikes: [Masken]
    - word: Rezept
      article: das
      split: Re-zept
      stress: 2
      ipa: ʁeˈt͡sɛpt
      band: 3
      interests: [Gesundheit, Kochen]
      example: Das Rezept liegt in der Praxis bereit.
    - word: Therapie
      article: die
      split: The-ra-pie
      stress: 3
      ipa: teʁaˈpiː
      band: 3
      interests: [Gesundheit]
      example: Dienstags und donnerstags habe ich Therapie.
    - word: Termin
      article: der
      split: Ter-min
      stress: 2
      ipa: tɛʁˈmiːn
      band: 4
      interests: [Gesundheit, Beruf]
      example: Können wir den Termin verschieben?
  Hilfsmittel:
    - word: Rollstuhl
      article: der
      split: Roll-stuhl
      stress: 1
      ipa: ˈʁɔlʃtuːl
      band: 3
      interests: [Gesundheit]
      example: Der Rollstuhl passt in den Kofferraum.
      drawing: manual-wheelchair
      boss: wheelchair
      visible: [Rad, Reifen]
      lookalikes: [Stuhl]
      close: [Krücke, Prothese]
    - word: Rollator
      article: der
      split: Rol-la-tor
      stress: 2
      ipa: ʁɔˈlaːtoːɐ̯
      band: 2
      interests: [Gesundheit]
      example: Mit dem Rollator schaffe ich es bis zum Bäcker.
      alternatives: [Gehwagen]
      close: [Rollstuhl]
    - word: Krücke
      article: die
      split: Krü-cke
      stress: 1
      ipa: ˈkʁʏkə
      band: 2
      interests: [Gesundheit]
      example: Nach der Operation brauchte er eine Krücke.
      drawing: crutch
      alternatives: [Gehhilfe, Gehstütze]
      lookalikes: [Blindenstock]
      close: [Prothese]
    - word: Blindenstock
      article: der
      split: Blin-den-stock
      stress: 1
      ipa: ˈblɪndn̩ˌʃtɔk
      band: 1
      interests: [Gesundheit]
      example: Mit dem Blindenstock ertastet sie den Bordstein.
      drawing: white-cane
      alternatives: [Stock, Langstock]
      lookalikes: [Skistöcke]
      close: [Rollstuhl]
    - word: Prothese
      article: die
      split: Pro-the-se
      stress: 2
      ipa: pʁoˈteːzə
      band: 1
      interests: [Gesundheit]
      example: Mit der Prothese kann er wieder wandern.
      drawing: mechanical-leg
      alternatives: [Beinprothese]
      lookalikes: [Bein, Roboter]
    - word: Hörgerät
      article: das
      split: Hör-ge-rät
      stress: 1
      ipa: ˈhøːɐ̯ɡəˌʁɛːt
      band: 2
      interests: [Gesundheit, Technik]
      example: Mein Hörgerät braucht eine neue Batterie.
      drawing: ear-with-hearing-aid-light-skin-tone
      visible: [Ohr]
      lookalikes: [hören]
      close: [Brille]
    - word: Brille
      article: die
      split: Bril-le
      stress: 1
      ipa: ˈbʁɪlə
      band: 4
      interests: [Gesundheit, Mode]
      example: Ohne Brille kann ich nicht lesen.
      drawing: glasses
      boss: glasses01a
      alternatives: [Lesebrille]
      lookalikes: [Schutzbrille, Skibrille, Taucherbrille]
  Beschwerden:
    - word: Schmerzen
      article: die
      plural: true
      split: Schmer-zen
      stress: 1
      ipa: ˈʃmɛʁt͡sn̩
      band: 4
      interests: [Gesundheit]
      example: Die Schmerzen haben nachgelassen.
      alternatives: [Schmerz]
    - word: Fieber
      article: das
      split: Fie-ber
      stress: 1
      ipa: ˈfiːbɐ
      band: 3
      interests: [Gesundheit]
      example: Mit Fieber bleibt man besser im Bett.
      close: [Schnupfen]
    - word: Schnupfen
      article: der
      split: Schnup-fen
      stress: 1
      ipa: ˈʃnʊp͡fn̩
      band: 2
      interests: [Gesundheit]
      example: Gegen Schnupfen hilft ein Dampfbad.
      lookalikes: [Erkältung]
    - word: Erkältung
      article: die
      split: Er-käl-tung
      stress: 2
      ipa: ɛɐ̯ˈkɛltʊŋ
      band: 3
      interests: [Gesundheit]
      example: Die Erkältung hält sich hartnäckig.
    - word: Schwindel
      article: der
      split: Schwin-del
      stress: 1
      ipa: ˈʃvɪndl̩
      band: 2
      interests: [Gesundheit]
      example: Bei Schwindel setze ich mich sofort hin.
    - word: Wunde
      article: die
      split: Wun-de
      stress: 1
      ipa: ˈvʊndə
      band: 3
      interests: [Gesundheit]
      example: Die Wunde heilt gut.
  Körperpflege:
    - word: Zahnbürste
      article: die
      split: Zahn-bürs-te
      stress: 1
      ipa: ˈt͡saːnˌbʏʁstə
      band: 4
      interests: [Gesundheit, Reisen]
      example: Hast du deine Zahnbürste eingepackt?
      drawing: toothbrush
      boss: toothbrush03b
      lookalikes: [Zahnpasta, Zahn]
      close: [Kamm, Rasierer, Seife]
    - word: Zahnpasta
      article: die
      split: Zahn-pas-ta
      stress: 1
      ipa: ˈt͡saːnˌpasta
      band: 3
      interests: [Gesundheit, Einkaufen]
      example: Die Zahnpasta ist fast leer.
      alternatives: [Zahncreme]
    - word: Seife
      article: die
      split: Sei-fe
      stress: 1
      ipa: ˈzaɪ̯fə
      band: 4
      interests: [Haushalt, Gesundheit]
      example: Die Seife duftet nach Lavendel.
      drawing: soap
      boss: soap03a
      alternatives: [Seifenstück]
      lookalikes: [Seifenspender, Seifenblasen, Schwamm]
      close: [Rasierer]
    - word: Kamm
      article: der
      split: Kamm
      stress: 1
      ipa: kam
      band: 3
      interests: [Mode]
      example: Er hat immer einen Kamm in der Tasche.
      drawing: comb
      boss: comb02a
      lookalikes: [Hahn, frisieren]
      close: [Rasierer]
    - word: Rasierer
      article: der
      split: Ra-sie-rer
      stress: 2
      ipa: ʁaˈziːʁɐ
      band: 2
      interests: [Mode]
      example: Der Rasierer braucht eine neue Klinge.
      drawing: razor
      boss: razor01
      alternatives: [Nassrasierer, Rasierapparat]
      lookalikes: [Schäler, Eiskratzer]
    - word: Nagelknipser
      article: der
      split: Na-gel-knip-ser
      stress: 1
      ipa: ˈnaːɡl̩ˌknɪpsɐ
      band: 1
      interests: [Gesundheit]
      example: Der Nagelknipser liegt im Badschrank.
      boss: nailclipper03b
      alternatives: [Knipser, Nagelzwicker]
      close: [Rasierer, Kamm]
    - word: Wattestäbchen
      article: das
      split: Wat-te-stäb-chen
      stress: 1
      ipa: ˈvatəˌʃtɛːpçən
      band: 1
      interests: [Gesundheit]
      example: Mit dem Wattestäbchen tupfe ich die Salbe auf.
      boss: qtip
      alternatives: [Ohrenstäbchen]
      lookalikes: [Stäbchen]
      close: [Zahnbürste]
    - word: Creme
      article: die
      split: Creme
      stress: 1
      ipa: kʁeːm
      band: 3
      interests: [Gesundheit, Mode]
      example: Diese Creme zieht schnell ein.
  Kosmetik:
    - word: Lippenstift
      article: der
      split: Lip-pen-stift
      stress: 1
      ipa: ˈlɪpn̩ˌʃtɪft
      band: 2
      interests: [Mode]
      example: Zum Fest trägt sie roten Lippenstift.
      drawing: lipstick
      boss: lipstick02a
      lookalikes: [Stift, Klebestift, Wachsmalstift]
      close: [Nagellack, Wimperntusche]
    - word: Nagellack
      article: der
      split: Na-gel-lack
      stress: 1
      ipa: ˈnaːɡl̩ˌlak
      band: 2
      interests: [Mode]
      example: Der Nagellack muss noch trocknen.
      drawing: nail-polish-medium-light-skin-tone
      boss: nailpolish03b
      visible: [Hand, Pinsel, Flasche, Nagel]
      close: [Puder]
    - word: Parfüm
      article: das
      split: Par-füm
      stress: 2
      ipa: paʁˈfyːm
      band: 3
      interests: [Mode]
      example: Dieses Parfüm habe ich zum Geburtstag bekommen.
      alternatives: [Parfum, Flakon]
      visible: [Flasche, Rose]
      close: [Lippenstift, Puder]
    - word: Puder
      article: der
      split: Pu-der
      stress: 1
      ipa: ˈpuːdɐ
      band: 1
      interests: [Mode]
      example: Etwas Puder, und die Nase glänzt nicht mehr.
      boss: compactpowder
      alternatives: [Puderdose]
      visible: [Spiegel, Dose]
    - word: Wimperntusche
      article: die
      split: Wim-pern-tu-sche
      stress: 1
      ipa: ˈvɪmpɐnˌtʊʃə
      band: 1
      interests: [Mode]
      example: Meine Wimperntusche ist wasserfest.
      boss: mascarabrush
      alternatives: [Mascara]
      lookalikes: [Pinsel]
      close: [Puder]
    - word: Lockenstab
      article: der
      split: Lo-cken-stab
      stress: 1
      ipa: ˈlɔkn̩ˌʃtaːp
      band: 1
      interests: [Mode]
      example: Vorsicht, der Lockenstab ist noch heiß.
      boss: curlingiron01a
      visible: [Kabel]
      lookalikes: [Locken]
      close: [Kamm]
