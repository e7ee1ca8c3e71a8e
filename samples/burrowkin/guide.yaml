title: Burrowkin
publisher: Tadpole Soft
releaseDate: 2026-04-23
updated: 2026-12-29
cover: cover.webp
sample: true
