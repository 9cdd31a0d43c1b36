groups:
  Im Garten:
    - family: leiter-lehnt
      text: Die Leiter lehnt am Baum.
      level: 4
      band: 4
      interests: [Garten, Handwerk]
      scene: deciduous-tree 56 48 90; ladder 36 70 54 turn=16
      needs: [Baum, Leiter]
      shows: [Baum, Leiter]
    - family: leiter-lehnt
      text: Die Leiter lehnt am Haus.
      level: 4
      band: 4
      interests: [Garten, Handwerk]
      scene: house 60 56 80; ladder 19 68 56 turn=14
      needs: [Haus, Leiter]
      shows: [Haus, Leiter, Dach, Tür, Fenster]
    - family: leiter-lehnt
      text: Am Baum lehnt eine Schaufel.
      level: 4
      band: 4
      interests: [Garten, Handwerk]
      scene: deciduous-tree 58 48 90; shovel 36 74 44 turn=-20
      needs: [Baum, Schaufel]
      shows: [Baum, Schaufel]
    - family: tulpen-zahl
      text: Hier blüht nur eine Tulpe.
      level: 4
      band: 5
      interests: [Garten]
      scene: ground 50 82 100; tulip 50 54 56
      needs: [Tulpe]
      shows: [Tulpe, Blume]
    - family: tulpen-zahl
      text: Im Beet stehen genau zwei Tulpen.
      key: Es sind genau zwei Tulpen.
      level: 4
      band: 5
      interests: [Garten]
      scene: ground 50 82 100; tulip 28 56 52; tulip 72 56 52
      needs: [Tulpe]
      shows: [Tulpe, Blume]
    - family: tulpen-zahl
      text: Im Beet wachsen vier Tulpen.
      level: 4
      band: 5
      interests: [Garten]
      scene: ground 50 72 100; tulip 14 56 32; tulip 38 56 32; tulip 62 56 32; tulip 86 56 32
      needs: [Tulpe]
      shows: [Tulpe, Blume]
    - family: blumen-hoehe
      text: Die Sonnenblume ist höher als die Tulpe.
      level: 5
      band: 3
      interests: [Garten, Natur]
      scene: ground 50 94 100; sunflower 36 51 86; tulip 82 75 38
      needs: [Sonnenblume, Tulpe]
      shows: [Sonnenblume, Blume, Tulpe]
    - family: blumen-hoehe
      text: Die Tulpe überragt die Sonnenblume.
      level: 5
      band: 3
      interests: [Garten, Natur]
      scene: ground 50 94 100; sunflower 20 75 38; tulip 66 51 86
      needs: [Sonnenblume, Tulpe]
      shows: [Sonnenblume, Blume, Tulpe]
    - family: blumen-hoehe
      text: Tulpe und Sonnenblume sind gleich hoch.
      level: 5
      band: 3
      interests: [Garten, Natur]
      scene: ground 50 82 100; sunflower 26 54 56; tulip 74 54 56
      needs: [Sonnenblume, Tulpe]
      shows: [Sonnenblume, Blume, Tulpe]
    - family: blumen-besuch
      text: Eine Biene fliegt zur Sonnenblume.
      level: 4
      band: 4
      interests: [Garten, Natur]
      scene: sunflower 34 60 76; honeybee 78 24 40
      needs: [Sonnenblume, Biene]
      shows: [Sonnenblume, Blume, Biene]
    - family: blumen-besuch
      text: Ein Schmetterling fliegt zur Sonnenblume.
      level: 4
      band: 4
      interests: [Garten, Natur]
      scene: sunflower 34 60 76; butterfly 78 24 40 turn=-50
      needs: [Sonnenblume, Schmetterling]
      shows: [Sonnenblume, Blume, Schmetterling]
    - family: blumen-besuch
      text: Die Biene besucht eine Tulpe.
      level: 4
      band: 4
      interests: [Garten, Natur]
      scene: tulip 34 60 76; honeybee 76 24 40
      needs: [Tulpe, Biene]
      shows: [Tulpe, Blume, Biene]
    - family: blumen-besuch
      text: Über der Tulpe flattert ein Schmetterling.
      level: 4
      band: 4
      interests: [Garten, Natur]
      scene: tulip 42 67 64; butterfly 60 20 40 turn=-20
      needs: [Tulpe, Schmetterling]
      shows: [Tulpe, Blume, Schmetterling]
    - text: Die Schnecke kriecht zum Salat.
      level: 4
      band: 4
      interests: [Garten]
      scene: leafy-green 28 52 56; snail 74 64 46
      needs: [Salat, Schnecke]
      shows: [Salat, Schnecke]
    - text: Die Schaufel steckt im Eimer.
      level: 4
      band: 4
      interests: [Garten]
      scene: shovel 54 36 66 turn=-30; bucket 50 70 56
      needs: [Schaufel, Eimer]
      shows: [Schaufel, Eimer]
    - text: Es regnet auf die junge Pflanze.
      level: 4
      band: 4
      interests: [Garten]
      scene: cloud-with-rain 50 28 58; seedling 50 76 44
      needs: [Pflanze, Regen]
      shows: [Regen, regnen, Keimling, Pflanze, Wolke, Tropfen]
    - text: Von den drei Blumen ist eine verwelkt.
      level: 5
      band: 4
      interests: [Garten]
      scene: rose 18 52 46; wilted-flower 52 52 46; rose 84 52 46
      needs: [Blume]
      shows: [Rose, Blume]
