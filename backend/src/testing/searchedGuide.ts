import type { GuideFiles } from "./guideFolder";

/** Three pages of story and an appendix, with iron of every kind. The regent is the ending. */
export const SEARCHED_GUIDE = {
  "guide.yaml": "title: Forge\nreferencePages: [4-appendix.md]",
  "pages/1-gate.md": `# The Gate
- [ ] Mine the [sky iron](marker:iron-1) for ||the traitor||.
- [ ] Rest.`,
  "pages/2-mill.md": "# The Mill\nThe miller speaks of a regent. See [the mill](marker:mill).",
  "pages/3-throne.md": `# The Regent
- [ ] Strike the regent at [his throne](marker:throne). {.missable}

More [sky iron](marker:iron-3) lies here, above [the mill](marker:mill).`,
  "pages/4-appendix.md": "# Appendix\nRanks: regent, reeve.",
  "maps/isle/map.yaml": `name: Isle
bounds: { left: 0, top: 0, right: 10, bottom: 10 }
categories: [{ name: Places }, { name: Ore, collectible: true }, { name: Hoards, extra: true }]`,
  "maps/isle/markers.csv": `id,title,category,x,y,item
mill,Mill,Places,1,1,
throne,Regent's throne,Places,9,9,
mine,Old sky iron mine,Places,5,1,
iron-1,Sky iron,Ore,2,2,Sky iron
iron-2,Sky iron,Ore,4,4,Sky iron
iron-3,Sky Iron,Ore,6,6,Sky iron
iron-4,Sky iron,Hoards,8,2,`,
  "items.csv": "name,category\nSky iron,Materials",
  "creatures.csv": "name,types\nSky iron beetle,Bug",
  "achievements.csv": `name,platform,requirement,secret
Smith,pc,Forge sky iron.,
Smith,ps,Forge sky iron.,no
Usurper,pc,Take the crown.,yes`,
} satisfies GuideFiles;
