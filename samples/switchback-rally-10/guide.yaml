title: Switchback Rally 10
publisher: Loose Gravel
releaseDate: 2026-06-05
updated: 2026-11-18
cover: cover.webp
sample: true
pages: guide.md
