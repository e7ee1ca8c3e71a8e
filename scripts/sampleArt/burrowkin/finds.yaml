- name: Sprigget burrow
  category: moss
  item: sprigget
  count: 9
  habitat: meadow
  biomes: [Clover Meadows]
  hints:
    - Look for a weed that flinches.
    - Offer a clover bun at dawn.
- name: Nubbin hill
  category: stone
  item: nubbin
  count: 14
  habitat: roadside
  hints:
    - Stamp twice and wait.
    - Fresh earth means that it is at home.
- name: Hootlet hollow
  category: dusk
  item: hootlet
  count: 12
  habitat: woods
  biomes: [Plum Wood]
  hints:
    - Among the roots, never the branches.
    - Comes out after dusk for a plum tart.
- name: Flickit glade
  category: spark
  item: flickit
  count: 10
  habitat: woods
  biomes: [Plum Wood, Thunder Tor]
  hints:
    - Put out your lantern and it will find you.
    - A small light going round and round.
- name: Prickett nest
  category: spark
  item: prickett
  count: 10
  habitat: cliffs
  biomes: [Thunder Tor]
  hints:
    - Your hair stands up as you get close.
    - In a drift of dry leaves under the rock.
- name: Kindlekit den
  category: ember
  item: kindlekit
  count: 10
  habitat: cliffs
  biomes: [the Hearth]
  hints:
    - A thread of smoke gives it away.
    - Basks outside at noon.
- name: Dribbet pool
  category: brook
  item: dribbet
  count: 10
  habitat: shore
  biomes: [Puddle Flats]
  hints:
    - Surfaces when it rains.
    - Float a cress roll on the water.
- name: Puddlop trail
  category: brook
  item: puddlop
  count: 9
  habitat: river
  hints:
    - Follow the silver line; it will not have gone far.
    - Under the bank, on the shady side.
- name: Golden burrow
  category: golden
  count: 12
  habitat: meadow
  hints:
    - Holds a rare golden kin on the first morning of each season.
    - Opens only after a rainbow.
