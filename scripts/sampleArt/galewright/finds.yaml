- name: Sea thrift
  category: plants
  item: sea-thrift
  count: 40
  habitat: shore
  biomes: [the Tern Hills, the Barley Downs, Hushwood]
  hints:
    - Pink cushions in the cracks above the tide line.
    - Growing through a coil of old rope.
    - Three clumps on the seaward side of a boulder.
- name: Flax
  category: plants
  item: flax
  count: 48
  habitat: meadow
  biomes: [the Tern Hills, the Barley Downs, the Mirror Vale]
  hints:
    - Blue flowers that close by afternoon, so come early.
    - A strip left standing along a fallen fence.
    - Gone to seed around a rusted plough.
- name: Hushcap
  category: plants
  item: hushcap
  count: 48
  habitat: woods
  biomes: [Hushwood, the Mirror Vale]
  hints:
    - On the shaded side of a split beech.
    - A ring of five under the bracken; they glow after dusk.
    - Inside a hollow log. Crouch to reach it.
- name: Bog cotton
  category: plants
  item: bog-cotton
  count: 38
  habitat: shore
  biomes: [Sallow Fen]
  hints:
    - White tufts on a tussock that sinks if you linger.
    - Behind a stack of cut peat.
    - Growing in the ribs of a rotted punt.
- name: Cinder sage
  category: plants
  item: cinder-sage
  count: 34
  habitat: meadow
  biomes: [the Ochre Steps]
  hints:
    - A grey bush in the shade of an overhang.
    - Rooted in a heap of broken pots.
    - Follow the bees; it is the only thing in flower here.
- name: Rime lily
  category: plants
  item: rime-lily
  count: 24
  habitat: peaks
  biomes: [the Rime Fells]
  hints:
    - Under a crust of snow. One Gust uncovers it.
    - On a ledge that is easiest to reach from above.
    - In the lee of a cairn.
- name: Copper seam
  category: ore
  item: copper
  count: 44
  habitat: cliffs
  biomes: [the Tern Hills, Hushwood, the Ochre Steps, the Barley Downs, the Mirror Vale]
  hints:
    - A green stain at head height.
    - Behind loose scree; strike the scree first.
    - At the back of an abandoned trial dig.
- name: Sky iron
  category: ore
  item: sky-iron
  count: 38
  habitat: cliffs
  biomes: [the Rime Fells]
  hints:
    - A black lump in a shallow crater.
    - Your vane swings towards it as you pass.
    - Halfway down the face. Glide in and grab the ledge.
- name: Singing glass
  category: ore
  item: singing-glass
  count: 30
  habitat: cliffs
  biomes: [the Ochre Steps]
  hints:
    - It hums when you Gust near it.
    - A fused streak where lightning struck.
    - Glints from the terrace below at noon.
- name: Amber resin
  category: ore
  item: amber-resin
  count: 34
  habitat: woods
  biomes: [the Rime Fells, Hushwood]
  hints:
    - Weeping from a storm-split trunk.
    - High on the trunk; knock it down with a Gust.
    - Among the roots of a toppled tree.
- name: Herring shoal
  category: fishing
  item: silver-herring
  count: 44
  habitat: shallows
  biomes: [the Tern Hills, Hushwood, the Barley Downs, the Rime Fells, the Ochre Steps]
  hints:
    - Terns dive here at dawn.
    - Cast past the weed and reel in slowly.
    - Best on the rising tide.
- name: Eel hole
  category: fishing
  item: glass-eel
  count: 28
  habitat: shallows
  biomes: [Sallow Fen]
  hints:
    - Bites only after dark.
    - Look for a line of bubbles by the stakes.
    - Let the bait lie on the bottom.
- name: Trout pool
  category: fishing
  item: mirror-trout
  count: 32
  habitat: river
  hints:
    - In the slack water behind a rock.
    - Crouch, or your shadow scatters them.
    - They rise under the overhanging branch at dusk.
- name: Courier's satchel
  category: caches
  item: crowns
  count: 52
  habitat: roadside
  hints:
    - Under a milestone with a chalk cross.
    - Still strapped to an overturned handcart.
    - Pushed into a gap in the wall.
    - Hanging from a signpost, out of reach without a Gust.
- name: Wreck chest
  category: caches
  item: sailcloth
  count: 50
  habitat: shore
  hints:
    - Half buried; only the hasp shows.
    - Under an upturned dinghy.
    - Tangled in net. Cut the floats first.
    - Wedged between two rocks, and dry only at low water.
- name: Poacher's box
  category: caches
  item: kite-twine
  count: 44
  habitat: woods
  hints:
    - On a platform up a notched trunk.
    - Under a heap of leaves, with a snare in front.
    - Behind a hide of woven branches.
- name: Thermal
  category: updrafts
  count: 52
  habitat: meadow
  hints:
    - Rises from mid-morning until dusk. Look for circling buzzards.
    - Thistledown marks the column.
    - Narrow, so bank hard to stay in it.
    - Weak, but enough for one more field.
- name: Ridge lift
  category: updrafts
  count: 58
  habitat: cliffs
  hints:
    - Fly along the face, not at it.
    - Strong enough to clear the top with a patched sail.
    - Starts a sail's length out from the rock.
    - Gusty. Keep a third of your Breath in hand.
- name: Bailiff post
  category: camps
  count: 40
  habitat: roadside
  hints:
    - Two bailiffs and a bell. Cut the bell rope first.
    - A shield bearer guards the strongbox; get behind him.
    - Empty at night but for one sleeping sentry.
    - A crossbow covers the road from a cart.
- name: Dust hound den
  category: camps
  item: hound-pelt
  count: 30
  habitat: meadow
  biomes: [the Ochre Steps, the Barley Downs, the Tern Hills]
  hints:
    - Three hounds, asleep through the heat of the day.
    - The pack circles, so keep a rock at your back.
    - One old hound with twice the usual health.
- name: Lull moth roost
  category: camps
  item: moth-silk
  count: 32
  habitat: woods
  biomes: [Hushwood, Sallow Fen, the Mirror Vale]
  hints:
    - Their dust drains Breath. Gust them from range.
    - They cling to the bark by day and can be picked off.
    - Two swarms; the second drops when the first dies.
- name: Wind chime
  category: chimes
  count: 64
  habitat: meadow
  hints:
    - Hung from a lone thorn tree. Gust it to ring it.
    - On a shepherd's crook stuck in the ground.
    - Down a dry well; Gust straight in.
    - Its clapper is tied. Cut the string, then Gust.
    - Strung between two standing stones.
- name: Gull nest
  category: nests
  item: gull-egg
  count: 36
  habitat: shore
  biomes: [the Tern Hills, Hushwood, the Rime Fells, the Ochre Steps]
  hints:
    - Wait for the parent to leave.
    - On top of a stack; land on it from above.
    - Two eggs in a nest of blue twine.
- name: Echo stone
  category: echoes
  count: 36
  habitat: cliffs
  hints:
    - Gust into the hole and repeat the three notes it gives back.
    - Answers only at night.
    - Its mouth is plugged with clay. Strike it first.
- name: Buried tithe
  category: tithes
  item: crowns
  count: 44
  habitat: meadow
  hints:
    - Dig where the grass grows in a square.
    - Two paces from a boundary stone, on the mossy side.
    - Under the hearth of a roofless cottage.
