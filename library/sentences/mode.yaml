groups:
  Kleidung:
    - family: wer-traegt-hut
      text: Den Hut trägt die Frau, nicht der Mann.
      level: 5
      band: 4
      interests: [Mode]
      scene: man-medium-light-skin-tone 25 60 50; woman-medium-light-skin-tone 75 60 50; top-hat 75 27 36
      needs: [Mann, Frau, Hut]
      shows: [Mann, Frau, Zylinder, Hut]
    - family: wer-traegt-hut
      text: Den Hut trägt der Mann, nicht die Frau.
      level: 5
      band: 4
      interests: [Mode]
      scene: man-medium-light-skin-tone 25 60 50; woman-medium-light-skin-tone 75 60 50; top-hat 25 27 36
      needs: [Mann, Frau, Hut]
      shows: [Mann, Frau, Zylinder, Hut]
    - family: wer-traegt-hut
      text: Sowohl der Mann als auch die Frau tragen einen Hut.
      level: 5
      band: 4
      interests: [Mode]
      scene: man-medium-light-skin-tone 25 60 50; woman-medium-light-skin-tone 75 60 50; top-hat 25 27 36; top-hat 75 27 36
      needs: [Mann, Frau, Hut]
      shows: [Mann, Frau, Zylinder, Hut]
    - family: wer-traegt-hut
      text: Weder der Mann noch die Frau trägt einen Hut.
      level: 5
      band: 4
      interests: [Mode]
      scene: man-medium-light-skin-tone 25 60 50; woman-medium-light-skin-tone 75 60 50
      needs: [Mann, Frau]
      shows: [Mann, Frau]
    - family: opa-traegt
      text: Opa hat seine Sonnenbrille auf.
      level: 4
      band: 4
      interests: [Mode, Familie]
      scene: old-man-light-skin-tone 50 50 88; sunglasses 50 52 62
      needs: [Opa, Sonnenbrille]
      shows: [Opa, Sonnenbrille, Mann, Brille]
    - family: opa-traegt
      text: Opa trägt heute eine Kappe.
      level: 4
      band: 4
      interests: [Mode, Familie]
      scene: old-man-light-skin-tone 50 60 76; billed-cap 46 26 66
      needs: [Opa, Kappe]
      shows: [Opa, Kappe, Mann]
    - family: opa-traegt
      text: Opa hat sich eine Krawatte umgebunden.
      level: 4
      band: 4
      interests: [Mode, Familie]
      scene: necktie 50 78 44; old-man-light-skin-tone 50 32 60
      needs: [Krawatte, Opa]
      shows: [Krawatte, Opa, Hemd, Mann]
    - family: zum-kleid
      text: Zum Kleid gehört ein Hut.
      level: 4
      band: 3
      interests: [Mode, Einkaufen]
      scene: dress 50 64 68; womans-hat 50 18 38
      needs: [Kleid, Hut]
      shows: [Kleid, Hut]
    - family: zum-kleid
      text: Neben dem Kleid stehen rote Schuhe.
      level: 4
      band: 3
      interests: [Mode, Einkaufen]
      scene: dress 34 48 80; high-heeled-shoe 76 62 30; high-heeled-shoe 80 82 30
      needs: [Kleid, Schuh]
      shows: [Kleid, Stöckelschuh, Schuh]
    - family: zum-kleid
      text: Zum Kleid gibt es eine Handtasche.
      level: 4
      band: 3
      interests: [Mode, Einkaufen]
      scene: dress 34 48 80; handbag 78 68 40
      needs: [Kleid, Handtasche]
      shows: [Kleid, Handtasche, Tasche]
    - text: Die Frau lässt sich die Haare schneiden.
      level: 4
      band: 4
      interests: [Mode]
      scene: woman-getting-haircut-medium-skin-tone 50 50 94
      needs: [Frau, frisieren]
      shows: [frisieren, Frau, Schere, Haare]
    - text: Der Mantel hängt an der Tür.
      level: 4
      band: 4
      interests: [Mode]
      scene: door 50 50 98; coat 50 44 54
      needs: [Tür, Mantel]
      shows: [Tür, Mantel]
    - text: Der Stiefel ist größer als der Turnschuh.
      level: 5
      band: 4
      interests: [Mode]
      scene: womans-boot 32 50 70; running-shoe 80 70 36
      needs: [Stiefel, Turnschuh]
      shows: [Stiefel, Turnschuh, Schuh]
