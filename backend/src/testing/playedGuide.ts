import type { GuideFiles } from "./guideFolder";

/**
 * Four pages to play along with. A guest has 13 things to do: 5 steps, 3 kites, 2 gestures, 1 item
 * and 2 creatures. Two echoes are extras, and one step is for a second run.
 */
export const PLAYED_GUIDE = {
  "guide.yaml": "title: Gale",
  "maps/isle/map.yaml": `name: Isle
bounds: { left: 0, top: 0, right: 10, bottom: 10 }
regions: [{ name: Coast, bounds: { left: 0, top: 0, right: 5, bottom: 10 } }]
categories: [{ name: Towns }, { name: Kites }, { name: Echoes, extra: true }]`,
  "maps/isle/markers.csv": `id,title,category,x,y,item,missable
quay,Quay,Towns,1,1,,
kite-1,Red kite,Kites,2,2,Red sail,
kite-2,Blue kite,Kites,3,3,,3-sluice.md
kite-3,Green kite,Kites,8,8,,
echo-1,Cliff echo,Echoes,4,4,,
echo-2,Cave echo,Echoes,9,9,,yes`,
  "pages/1-quay.md": `# The Quay
- [ ] Buy rope in [the Quay](marker:quay).
- [ ] Give the ledger back in [the Quay](marker:quay). {.missable}
- [ ] Climb to the [red kite](marker:kite-1).
- [ ] Take the tin ring. {.second-run}

A [blue kite](marker:kite-2) flies overhead.`,
  "pages/2-cliff.md": "# The Cliff\n- [ ] Listen to the [echo](marker:echo-1).\n- [ ] Jump.",
  "pages/3-sluice.md": "---\npointOfNoReturn: true\n---\n# The Sluice\n- [ ] Turn the crank.",
  "pages/4-end.md": "# The End\nWell done.",
  "checklists/gestures.csv": "text\nBow\nWave",
  "checklists/rare.csv": "marker\nkite-3\necho-2",
  "items.csv": "name\nRed sail\nTwine",
  "creatures.csv": "name\nGull\nTern",
  "achievements.csv": "name,tracks\nHigh Flyer,Kites\nManners,gestures\nRarity,checklist:rare",
} satisfies GuideFiles;
