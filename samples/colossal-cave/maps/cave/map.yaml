name: The cave
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
floors:
  - { id: surface, name: Surface and entrance, image: surface.webp }
  - { id: upper, name: Upper cave, image: upper.webp }
  - { id: deep, name: Deep cave, image: deep.webp }
categories:
  - { id: treasures, name: Treasures, icon: diamond-stone, color: "#ffd166" }
  - { id: tools, name: Tools, icon: key, color: "#7fe3a8" }
  - { id: creatures, name: Creatures, icon: paw, color: "#ff8a7a" }
  - { id: magic, name: Magic words, icon: star, color: "#c9a2ff", collectible: false }
  - { id: puzzles, name: Puzzles, icon: puzzle, color: "#5ee0f0", collectible: false }
labels:
  - { text: Down to the Hall of Mists, x: 170, y: 710, floor: surface, arrowTo: [122, 810] }
  - { text: Down to the deep cave, x: 500, y: 190, floor: upper, arrowTo: [700, 208] }
  - { text: Up to Y2, x: 900, y: 440, floor: deep, arrowTo: [910, 535] }
routes:
  - name: All twenty treasures
    steps:
      - jade-necklace
      - diamonds
      - gold-nugget
      - jewelry
      - coins
      - silver-bars
      - persian-rug
      - ebony-statuette
      - golden-eggs
      - trident
      - golden-chain
      - spices
      - pearl
      - ming-vase
      - emerald
      - platinum-pyramid
      - ruby
      - amber
      - star-sapphire
      - pirates-chest
      - well-house
