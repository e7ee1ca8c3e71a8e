name: Isle of Orrow
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
floors:
  - { id: surface, name: Surface, image: orrow.webp }
regions:
  - { name: Tern Coast, bounds: { left: 110, top: 590, right: 350, bottom: 870 } }
  - { name: Barley Downs, bounds: { left: 330, top: 580, right: 600, bottom: 890 } }
  - { name: Hushwood, bounds: { left: 100, top: 180, right: 400, bottom: 540 } }
  - { name: Sallow Fen, bounds: { left: 580, top: 570, right: 870, bottom: 840 } }
  - { name: Ochre Steps, bounds: { left: 660, top: 230, right: 940, bottom: 580 } }
  - { name: Rime Fells, bounds: { left: 350, top: 50, right: 760, bottom: 340 } }
  - { name: Mirror Vale, bounds: { left: 370, top: 340, right: 660, bottom: 590 } }
categories:
  - { id: towns, name: Towns, icon: home, color: "#ffd166" }
  - { id: mills, name: Wind prisons, icon: castle, color: "#ff6b6b", collectible: false }
  - { id: roosts, name: Roosts, icon: flag, color: "#5ee0f0" }
  - { id: landmarks, name: Landmarks, icon: eye, color: "#f4ead0" }
  - { id: kites, name: Lost kites, icon: feather, color: "#ff8fc7" }
  - { id: gear, name: Weapons and gear, icon: sword, color: "#c9a2ff" }
  - { id: chimes, name: Wind chimes, icon: bell, color: "#f7e06e" }
  - { id: caches, name: Caches, icon: treasure-chest, color: "#f5a65b" }
  - { id: updrafts, name: Updrafts, icon: lightning-bolt, color: "#a8dcff" }
  - { id: camps, name: Enemy camps, icon: skull, color: "#f08a7a" }
  - { id: plants, name: Plants, icon: flower, color: "#9be37a" }
  - { id: ore, name: Ore and resin, icon: pickaxe, color: "#c4c9d6" }
  - { id: fishing, name: Fishing spots, icon: fish, color: "#6fb7ff" }
  - { id: nests, name: Nests, icon: egg, color: "#cfe8d0" }
  - { id: echoes, name: Echo stones, icon: puzzle, color: "#8ff0c8", extra: true }
  - { id: tithes, name: Buried tithes, icon: crown, color: "#e8c04a", extra: true }
labels:
  - { text: Start here, x: 275, y: 835, arrowTo: [248, 772] }
  - { text: Only by air, x: 590, y: 425, arrowTo: [522, 474] }
  - { text: Longest glide, x: 335, y: 135, arrowTo: [424, 200] }
  - { text: Needs the Albatross sail, x: 110, y: 680, arrowTo: [86, 550] }
  - { text: After the story, x: 790, y: 880, arrowTo: [872, 852] }
routes:
  - id: four-winds
    name: The four winds
    steps:
      - { marker: skerry-quay, text: Collect the Patched sail from Maud. }
      - { marker: tern-light, text: Make your first flight. }
      - { marker: toll-arch, text: Make Sergeant Pell yield. }
      - { marker: pollard-bridge, text: Take the Miller's key from the toll box. }
      - { marker: south-mill, text: Defeat the Reaper and free the South Wind. }
      - { marker: aldermast, text: Meet the Kite Warden. }
      - { marker: west-mill, text: Defeat the Moth Abbess and free the West Wind. }
      - { marker: sunken-chapel, text: Land Old Gullet and open the sluices. }
      - { marker: east-mill, text: Defeat the Kiln Twins and free the East Wind. }
      - { marker: north-mill, text: Defeat Marshal Hoar and free the North Wind. }
      - { marker: stillhouse, text: Fly in from Swan Roost. }
  - id: kite-round
    name: All lost kites in one round
    steps: [kite-1, kite-2, kite-3, kite-4, kite-5, kite-6, kite-10, kite-11, kite-12, kite-13, kite-15, kite-14, kite-8, kite-9, kite-7, kite-16]
  - id: long-glide
    name: Feet Never Touched
    steps:
      - { marker: shepherds-cairn, text: Launch south-west with a full Breath bar. }
      - { marker: charcoal-camp, text: Circle in the smoke until the climb stops. }
      - { marker: roost-wren, text: Pass over the mast and eat an egg. }
      - { marker: roost-lark, text: Ride the thermal to its top. }
      - { marker: roost-gannet, text: Follow the ridge for its lift. }
      - { marker: tern-light, text: Land on the gallery. }
