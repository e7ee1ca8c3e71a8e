title: Switchback Rally 9
publisher: Loose Gravel
releaseDate: 2021-03-12
updated: 2025-08-04
cover: cover.webp
sample: true
pages: guide.md
