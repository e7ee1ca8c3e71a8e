name: The Halcyon Drift
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
floors:
  - { id: crew, name: Crew deck, image: crew.webp }
  - { id: works, name: Works deck, image: works.webp }
categories:
  - { id: goals, name: Objectives, icon: flag, color: "#ffd166" }
  - { id: heat, name: Heaters, icon: fire, color: "#ff8a5c" }
  - { id: tools, name: Tools, icon: cog, color: "#7fe3a8" }
  - { id: ladders, name: Ladders, icon: stairs, color: "#5ee0f0" }
  - { id: logs, name: Crew logs, icon: script-text, color: "#c9a2ff" }
  - { id: hides, name: Hiding places, icon: eye, color: "#ff8fc7", extra: true }
labels:
  - { text: Open to space, x: 860, y: 330, floor: works, arrowTo: [700, 440] }
routes:
  - name: Shortest escape
    steps: [berth, torch, ladder-down, fuse, reactor, core, ladder-up, helm]
