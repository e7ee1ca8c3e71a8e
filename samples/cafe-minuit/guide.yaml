title: Café Minuit
publisher: Éditions Hibou
releaseDate: 2024-11-08
updated: 2026-10-30
cover: cover.webp
sample: true
summary: What each customer needs, from the hints they drop.
otherNames: [Midnight Café]
