title: Colossal Cave Adventure
publisher: Crowther and Woods
updated: 2026-12-20
cover: cover.webp
