import type { GuideFiles } from "./guideFolder";

/** The least that players can comment on, pin notes to and add markers to. */
export const COMMUNITY_GUIDE: GuideFiles = {
  "guide.yaml": "title: Cinder Vale\n",
  "pages/gate.md": "# Ashen Gate\n\nRing the bell.\n",
  "maps/vale/map.yaml": [
    "name: The Vale",
    "bounds: { left: 0, top: 0, right: 100, bottom: 100 }",
    "categories: [{ name: Chests }, { name: Secrets, extra: true }]",
  ].join("\n"),
  "maps/vale/markers.csv": "title,category,x,y\nOld chest,Chests,10,10\nLever,Secrets,90,90\n",
};
