title: The Clockmaker's Widow
publisher: Harrow & Finch
releaseDate: 2022-09-09
updated: 2026-06-17
cover: cover.webp
sample: true
summary: Hints for every room, with a nudge before each answer.
