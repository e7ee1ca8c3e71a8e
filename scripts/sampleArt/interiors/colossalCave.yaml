- file: colossal-cave/maps/cave/surface.webp
  title: Surface and entrance
  grassTo: 750
  style: cave
  rooms:
    Cliff: [330, 150, 130, 80, cavern, rubble]
    Ledge: [130, 150, 90, 60, cavern, rubble]
    North forest: [560, 190, 210, 130, cavern, trees]
    Hill: [400, 360, 130, 100, cavern, trees]
    End of road: [650, 370, 130, 100, cavern, trees]
    Well house: [850, 370, 120, 90, box, water]
    Valley: [680, 540, 130, 100, cavern, trees]
    West forest: [440, 560, 200, 120, cavern, trees]
    Slit: [780, 680, 80, 50, cavern, water]
    Grate: [860, 820, 80, 70, box, pit]
    Cobble crawl: [700, 840, 100, 46, cavern, rubble]
    Debris room: [550, 820, 110, 80, cavern, rubble]
    Sloping canyon: [410, 850, 90, 40, cavern]
    Bird chamber: [270, 820, 110, 90, cavern]
    Top of pit: [120, 840, 90, 70, cavern, pit]
  passages:
    - Well house > End of road > North forest > Cliff > Hill > End of road > Valley > West forest
    - Valley > Slit > Grate > Cobble crawl > Debris room > Sloping canyon > Bird chamber > Top of pit
- file: colossal-cave/maps/cave/upper.webp
  figure: colossal-cave/pages/upper.webp
  title: Upper cave
  style: cave
  rooms:
    Hall of Mists: [790, 600, 190, 100, cavern, rubble]
    Nugget room: [820, 770, 100, 66, cavern]
    East bank: [620, 600, 76, 66, cavern]
    West bank: [500, 600, 76, 66, cavern]
    West end of Mists: [370, 610, 96, 66, cavern, rubble]
    Maze, all alike: [440, 790, 160, 110, cavern, rubble]
    Pirate's dead end: [620, 880, 80, 54, cavern]
    Long hall: [210, 480, 200, 44, cavern]
    Maze, all different: [130, 620, 130, 96, cavern, rubble]
    Vending machine: [130, 760, 70, 50, cavern]
    Ogre: [250, 900, 100, 66, cavern]
    Storeroom: [260, 790, 66, 46, cavern, crates]
    Hall of the Mountain King: [720, 350, 190, 120, cavern, rubble]
    South chamber: [690, 490, 76, 46, cavern]
    West chamber: [510, 330, 86, 62, cavern]
    Crossover: [370, 330, 62, 52, cavern]
    Dragon's canyon: [490, 465, 110, 48, cavern]
    Low passage: [730, 210, 56, 66, cavern, pit]
    Y2: [740, 90, 130, 76, cavern, rubble]
  passages:
    - Nugget room > Hall of Mists > East bank > West bank > West end of Mists > Maze, all alike > Pirate's dead end
    - West end of Mists > Long hall > Maze, all different > Vending machine > Ogre > Storeroom
    - Hall of Mists > Hall of the Mountain King > Low passage > Y2
    - South chamber > Hall of the Mountain King > West chamber > Crossover > Long hall
    - Hall of the Mountain King > Dragon's canyon
- file: colossal-cave/maps/cave/deep.webp
  figure: colossal-cave/pages/deep.webp
  title: Deep cave
  style: cave
  rooms:
    Dirty passage: [910, 560, 80, 46, cavern]
    Dusty rocks: [800, 600, 80, 60, cavern, rubble]
    Complex junction: [740, 730, 86, 66, cavern]
    Shell room: [690, 610, 76, 60, cavern]
    Cul-de-sac: [740, 500, 60, 44, cavern]
    Anteroom: [860, 790, 76, 52, cavern]
    Witt's End: [920, 900, 76, 60, cavern, rubble]
    Bedquilt: [590, 760, 120, 66, cavern, rubble]
    Swiss cheese room: [460, 840, 100, 70, cavern, rubble]
    Soft room: [600, 900, 80, 52, cavern]
    Twopit room: [290, 850, 150, 70, cavern, pit]
    Slab room: [110, 790, 96, 70, cavern, rubble]
    Mirror canyon: [90, 520, 60, 130, cavern]
    Reservoir: [110, 310, 140, 110, cavern, water]
    Cliff top: [130, 130, 90, 60, cavern, rubble]
    Giant room: [240, 650, 120, 100, cavern]
    Waterfall cavern: [260, 470, 110, 80, cavern, water]
    Low room: [400, 560, 100, 66, cavern]
    Oriental room: [440, 700, 86, 60, cavern]
    Misty cavern: [560, 590, 80, 70, cavern, pit]
    Alcove: [520, 470, 56, 44, cavern]
    Plover room: [630, 440, 70, 54, cavern]
    Dark room: [720, 370, 66, 50, cavern]
    Troll bridge: [400, 310, 110, 74, cavern, pit]
    Fork: [590, 220, 66, 50, cavern]
    Volcano view: [720, 90, 130, 76, cavern, lava]
    Boulders: [860, 170, 86, 58, cavern, rubble]
    Barren room: [850, 290, 96, 64, cavern]
  passages:
    - Dirty passage > Dusty rocks > Complex junction > Bedquilt > Swiss cheese room > Twopit room > Slab room > Mirror canyon > Reservoir > Cliff top
    - Cul-de-sac > Shell room > Complex junction > Anteroom > Witt's End
    - Soft room > Swiss cheese room > Oriental room > Misty cavern > Alcove > Plover room > Dark room
    - Twopit room > Giant room > Waterfall cavern > Low room > Oriental room
    - Low room > Troll bridge > Fork > Volcano view > Boulders
    - Fork > Barren room
