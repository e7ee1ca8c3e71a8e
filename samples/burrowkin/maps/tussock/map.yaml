name: Tussock Island
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
floors:
  - { id: island, name: Island, image: tussock.webp }
categories:
  - { id: towns, name: Villages, icon: home, color: "#ffffff" }
  - { id: landmarks, name: Landmarks, icon: eye, color: "#ff9fb0" }
  - { id: moss, name: Moss kin, icon: leaf, color: "#7cc464" }
  - { id: ember, name: Ember kin, icon: fire, color: "#f58a4b" }
  - { id: brook, name: Brook kin, icon: water, color: "#5fb8e8" }
  - { id: stone, name: Stone kin, icon: diamond-stone, color: "#c9b9a4" }
  - { id: spark, name: Spark kin, icon: lightning-bolt, color: "#f7d34f" }
  - { id: dusk, name: Dusk kin, icon: star, color: "#b79cf0" }
  - { id: golden, name: Golden burrows, icon: crown, color: "#e8b020", extra: true }
labels:
  - { text: After five rosettes, x: 700, y: 860, arrowTo: [572, 832] }
routes:
  - name: The five fairs
    steps: [molehill, plumstead, tor-foot, warmstones, dabbling]
