title: Galewright
publisher: Harrow & Finch
releaseDate: 2026-10-15
updated: 2027-01-05
cover: cover.webp
sample: true
roadmap: achievements/roadmap.md
referencePages: [basics/README.md, collectibles/README.md, achievements/roadmap.md]
tags:
  - { id: optional, name: Optional }
  - { id: second-run, name: Second run, off: true }
