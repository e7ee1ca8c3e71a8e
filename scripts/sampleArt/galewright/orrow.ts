import { readPlaces, savePicture, saveTable } from "../lib/files";
import { points } from "../lib/geometry";
import { worldPicture } from "../terrain/picture";
import type { WorldPlan } from "../terrain/plan";
import { scatter } from "../terrain/scatter";
import { raiseWorld } from "../terrain/world";
import { readFinds } from "../terrain/finds";

const FOLDER = "galewright/maps/orrow";

const plan = (): WorldPlan => ({
  seed: 11,
  pixels: 4096,
  land: [
    [500, 470, 235],
    [290, 350, 160],
    [480, 220, 150],
    [660, 210, 105],
    [750, 430, 150],
    [720, 690, 135],
    [440, 700, 140],
    [240, 710, 100],
    [150, 820, 42],
    [170, 250, 62],
    [880, 360, 45],
    [560, 850, 38],
    [85, 540, 26],
    [60, 610, 12],
    [120, 590, 9],
    [880, 850, 30],
    [930, 790, 15],
    [820, 905, 14],
    [865, 130, 28],
  ],
  water: [
    [505, 490, 58],
    [550, 455, 36],
    [170, 560, 36],
    [235, 555, 34],
    [320, 845, 52],
    [262, 812, 40],
    [620, 830, 34],
    [880, 585, 52],
    [330, 130, 36],
    [785, 235, 30],
  ],
  ridges: [
    { line: points("385,215 470,170 560,215 670,170"), width: 68, height: 1.05 },
    { line: points("560,215 600,310"), width: 42, height: 0.7 },
    { line: points("745,340 800,420 740,510"), width: 75, height: 0.52 },
    { line: points("180,250 250,280"), width: 40, height: 0.36 },
    { line: points("190,750 270,660 350,600"), width: 32, height: 0.34 },
  ],
  rivers: [
    { name: "Rimewater", line: points("490,235 470,300 500,360 490,410 500,470") },
    { name: "Alder", line: points("510,520 520,590 480,660 500,730 460,800 450,900") },
    { name: "Hush", line: points("400,255 345,320 320,400 270,460 235,550") },
    { name: "Sallow", line: points("630,290 665,390 650,500 690,600 740,690 790,760 850,810") },
  ],
  biomes: [
    { name: "the Tern Hills", at: [210, 720], ground: "#8fb06a", woods: 0.3, leaves: "#4b8446" },
    {
      name: "the Barley Downs",
      at: [460, 690],
      ground: "#b3b765",
      woods: 0.22,
      leaves: "#5c8d40",
      form: "farms",
    },
    { name: "Hushwood", at: [260, 350], ground: "#6a9757", woods: 0.92, leaves: "#2f6f45" },
    {
      name: "Sallow Fen",
      at: [730, 720],
      ground: "#77905e",
      woods: 0.4,
      leaves: "#5f7f45",
      form: "marsh",
    },
    {
      name: "the Ochre Steps",
      at: [790, 420],
      ground: "#d3955a",
      woods: 0,
      leaves: "#7f8a43",
      form: "mesas",
    },
    {
      name: "the Rime Fells",
      at: [540, 190],
      ground: "#8fa58f",
      woods: 0.62,
      leaves: "#2b5d52",
      form: "pines",
    },
    { name: "the Mirror Vale", at: [510, 470], ground: "#92b566", woods: 0.42, leaves: "#b8802f" },
  ],
  places: ["places", "kites", "gear"].flatMap((table) => readPlaces(`${FOLDER}/${table}.csv`)),
  roads: [
    "tern-light skerry-quay toll-arch thresh pollard-bridge stilts eel-market",
    "thresh south-mill",
    "thresh aldermast rookery west-mill",
    "aldermast charter-oak coldharbour north-mill",
    "stilts salt-gate kilnmouth east-mill",
    "kilnmouth hermits-stair charter-oak",
    "rookery charcoal-camp",
    "pollard-bridge barleycove",
  ],
  captions: [
    { words: "Tern Coast", at: [232, 690] },
    { words: "Barley Downs", at: [455, 645] },
    { words: "Hushwood", at: [265, 335] },
    { words: "Sallow Fen", at: [735, 655] },
    { words: "Ochre Steps", at: [775, 385] },
    { words: "Rime Fells", at: [530, 130] },
    { words: "The Mirror", at: [512, 522], water: true },
    { words: "The Idle Sea", at: [640, 945], water: true },
    { words: "Herring Sound", at: [110, 470], water: true },
    { words: "Potter's Bight", at: [910, 590], water: true },
  ],
  compass: [85, 100],
});

export async function drawOrrow(): Promise<void> {
  const world = raiseWorld(plan());
  saveTable(`${FOLDER}/finds.csv`, scatter(world, readFinds("galewright")));
  await savePicture(`${FOLDER}/orrow.webp`, worldPicture(world), 76);
}
