title: Cold Berth
publisher: Nightshift Assembly
releaseDate: 2025-02-27
updated: 2026-12-11
cover: cover.webp
sample: true
