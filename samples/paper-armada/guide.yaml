title: Paper Armada
publisher: Tadpole Soft
updated: 2026-09-02
sample: true
summary: Which ships to fold to win the demo’s one battle.
