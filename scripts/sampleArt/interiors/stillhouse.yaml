- file: galewright/maps/stillhouse/undercroft.webp
  figure: galewright/pages/images/plan-undercroft.webp
  title: Undercroft
  style: stone
  hull: &tower M250 70H750L950 280V730L770 950H230L50 730V280Z
  rooms:
    Cistern: [500, 500, 360, 360, round, water]
    Water gate: [500, 850, 150, 110, box, water]
    Guardroom: [750, 770, 160, 120, box, table]
    Valve room: [835, 500, 150, 170, box, machines]
    Larder: [260, 780, 130, 100, box, crates]
    Bellows room: [165, 500, 150, 170, box, machines]
    Cells: [270, 225, 170, 120, box, beds]
    Lower stair: [740, 220, 120, 120, round, stairs]
  passages:
    - Valve room > Guardroom > Water gate > Larder > Bellows room > Cells > Cistern > Lower stair
- file: galewright/maps/stillhouse/archive.webp
  figure: galewright/pages/images/plan-archive.webp
  title: Archive
  style: stone
  hull: *tower
  rooms:
    Hall of Jars: [500, 490, 400, 400, round, jars]
    Lower stair: [740, 220, 120, 120, round, stairs]
    Map room: [270, 225, 170, 120, box, table]
    Nursery: [160, 570, 140, 150, box, beds]
    Study: [500, 835, 230, 120, box, table]
    Upper stair: [820, 600, 120, 120, round, stairs]
  passages:
    - Lower stair > Hall of Jars > Map room
    - Nursery > Hall of Jars > Study
    - Hall of Jars > Upper stair
- file: galewright/maps/stillhouse/lantern.webp
  figure: galewright/pages/images/plan-lantern.webp
  title: Lantern
  style: stone
  hull: M290 100H600L920 480V700L660 920H240L120 620V270Z
  rooms:
    The Lantern: [440, 410, 520, 520, round, pillars]
    Upper stair: [820, 600, 120, 120, round, stairs]
    Gallery: [440, 820, 300, 90, box]
  passages:
    - Upper stair > The Lantern > Gallery
