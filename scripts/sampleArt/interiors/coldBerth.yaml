- file: cold-berth/maps/halcyon/crew.webp
  figure: cold-berth/pages/crew.webp
  title: Crew deck
  style: ship
  hull: &ship M440 60H560L640 260L790 340V720L690 800V930H570L550 890H450L430 930H310V800L210 720V340L360 260Z
  rooms:
    Bridge: [500, 170, 130, 110, round, machines]
    Mess: [500, 330, 170, 100, box, table]
    Galley: [320, 450, 140, 110, box, table]
    Garden: [680, 450, 140, 110, box, plants]
    Hub: [500, 520, 100, 100, round, stairs]
    Sick bay: [320, 620, 140, 100, box, beds]
    Captain's cabin: [680, 620, 140, 100, box, beds]
    Berth hall: [500, 770, 230, 110, box, beds]
  passages:
    - Bridge > Mess > Hub > Berth hall
    - Hub > Sick bay > Galley > Hub > Garden > Captain's cabin > Hub
- file: cold-berth/maps/halcyon/works.webp
  figure: cold-berth/pages/works.webp
  title: Works deck
  style: ship
  hull: *ship
  rooms:
    Computer room: [500, 260, 160, 130, box, machines]
    Stores: [320, 450, 140, 120, box, crates]
    Holed bay: [680, 460, 150, 150, box, pit]
    Hub: [500, 520, 100, 100, round, stairs]
    Pump room: [320, 630, 150, 110, box, machines]
    Reactor: [500, 760, 170, 170, round, pillars]
  passages:
    - Computer room > Hub > Reactor > Pump room > Stores > Hub > Holed bay
