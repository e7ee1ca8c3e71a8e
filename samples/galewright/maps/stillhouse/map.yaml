name: The Stillhouse
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
floors:
  - { id: undercroft, name: Undercroft, image: undercroft.webp }
  - { id: archive, name: Archive, image: archive.webp }
  - { id: lantern, name: Lantern, image: lantern.webp }
categories:
  - { id: ways, name: Doors and stairs, icon: stairs, color: "#5ee0f0" }
  - { id: works, name: Mechanisms, icon: cog, color: "#ffd166", collectible: false }
  - { id: letters, name: Letters, icon: script-text, color: "#ff8fc7" }
  - { id: fights, name: Fights, icon: skull, color: "#ff6b6b", collectible: false }
  - { id: supplies, name: Supplies, icon: flask, color: "#9be37a", collectible: false }
labels:
  - { text: Freeze once full, x: 500, y: 230, floor: undercroft, arrowTo: [500, 420] }
  - { text: Needs the seal, x: 850, y: 790, floor: archive, arrowTo: [815, 650] }
routes:
  - name: To the top
    steps: [water-gate, guardroom, inlet-valve, bellows, cells, lower-stair, hall-of-jars, seal-cabinet, upper-stair, lantern, gallery]
