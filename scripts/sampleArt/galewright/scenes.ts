import { savePicture } from "../lib/files";
import { svg } from "../lib/svg";
import { landscape, type Scene } from "../scenery/landscape";

const DAWN = ["#35508f", "#c9779a", "#ffd6a0"];
const NOON = ["#2f7fc1", "#79bfdc", "#f1f2d4"];
const HARVEST = ["#4f9bb4", "#e2b565", "#ffeab0"];
const GLOOM = ["#0e2b35", "#2c6b62", "#a9d6a0"];
const MIST = ["#3d4670", "#7f8fa0", "#e6dcb6"];
const EMBER = ["#6b2450", "#e0613c", "#ffcf7d"];
const FROST = ["#27477f", "#7fa6d6", "#f2f4ff"];
const NIGHT = ["#0b1030", "#2b3572", "#8f7fbd"];

type Figure = Scene["figures"][number];
const on = (layer: number, name: Figure["name"], x: number, scale: number): Figure => ({
  name,
  layer,
  x,
  scale,
});

const SCENES: Record<string, Omit<Scene, "seed">> = {
  "skerry-quay": {
    sky: DAWN,
    sun: [0.24, 0.46],
    ground: "#1d2142",
    layers: ["hills", "water", "flats", "hills"],
    figures: [on(2, "town", 0.64, 1.7)],
  },
  "tern-light": {
    sky: DAWN,
    sun: [0.3, 0.5],
    ground: "#1b2440",
    layers: ["water", "water", "mesas"],
    figures: [on(2, "lighthouse", 0.8, 2.5)],
    glider: [0.45, 0.3, 1.1],
  },
  "toll-arch": {
    sky: NOON,
    sun: [0.85, 0.2],
    ground: "#1f4038",
    layers: ["hills", "hills", "flats", "hills"],
    growth: "tree",
    figures: [on(2, "arch", 0.45, 1.9)],
  },
  thresh: {
    sky: HARVEST,
    sun: [0.75, 0.36],
    ground: "#5a3515",
    layers: ["hills", "hills", "hills", "flats"],
    growth: "barley",
    figures: [on(2, "town", 0.36, 1.4), on(1, "mill", 0.84, 0.6)],
  },
  "old-thresher": {
    sky: EMBER,
    sun: [0.28, 0.45],
    ground: "#3a1420",
    layers: ["hills", "hills", "hills", "flats"],
    growth: "barley",
    figures: [on(2, "mill", 0.64, 2.2)],
  },
  "nine-sisters": {
    sky: NIGHT,
    night: true,
    sun: [0.56, 0.4],
    ground: "#0b0d24",
    layers: ["hills", "hills", "flats", "flats"],
    figures: [on(2, "stones", 0.48, 2.5)],
  },
  hushwood: {
    sky: GLOOM,
    sun: [0.7, 0.26],
    ground: "#07201f",
    layers: ["hills", "hills", "hills", "hills", "hills"],
    growth: "tree",
    figures: [on(3, "town", 0.4, 1.1)],
  },
  "hollow-mill": {
    sky: GLOOM,
    night: true,
    sun: [0.3, 0.22],
    ground: "#061719",
    layers: ["hills", "hills", "hills", "flats"],
    growth: "tree",
    figures: [on(2, "tree", 0.6, 3.2), on(2, "mill", 0.6, 1.9)],
  },
  stilts: {
    sky: MIST,
    sun: [0.2, 0.4],
    ground: "#18241f",
    layers: ["flats", "water", "water", "flats"],
    growth: "reed",
    figures: [on(2, "stilts", 0.6, 1.9)],
  },
  "sunken-chapel": {
    sky: NIGHT,
    night: true,
    sun: [0.72, 0.25],
    ground: "#0a1420",
    layers: ["hills", "water", "water", "flats"],
    growth: "reed",
    figures: [on(2, "chapel", 0.36, 2.3)],
  },
  kilnmouth: {
    sky: EMBER,
    sun: [0.78, 0.3],
    ground: "#43141c",
    layers: ["mesas", "mesas", "flats", "mesas"],
    figures: [on(2, "kilns", 0.38, 1.7)],
  },
  "furnace-mill": {
    sky: HARVEST,
    sun: [0.5, 0.18],
    ground: "#6a2414",
    layers: ["mesas", "mesas", "mesas", "mesas"],
    figures: [on(2, "mill", 0.72, 1.6)],
    glider: [0.3, 0.32, 0.9],
  },
  "frozen-fleet": {
    sky: FROST,
    sun: [0.16, 0.2],
    ground: "#1b2c52",
    layers: ["peaks", "peaks", "hills", "hills"],
    figures: [on(2, "barge", 0.62, 1.9), on(1, "barge", 0.24, 0.8)],
  },
  "white-mill": {
    sky: FROST,
    sun: [0.8, 0.2],
    ground: "#14244a",
    layers: ["peaks", "peaks", "hills", "hills"],
    growth: "pine",
    figures: [on(2, "mill", 0.4, 1.8)],
  },
  aldermast: {
    sky: HARVEST,
    sun: [0.62, 0.38],
    ground: "#4a2418",
    layers: ["peaks", "water", "flats", "hills"],
    growth: "tree",
    figures: [on(1, "tower", 0.78, 0.8), on(2, "town", 0.3, 1.6)],
  },
  stillhouse: {
    sky: NIGHT,
    night: true,
    sun: [0.8, 0.2],
    ground: "#0c0e2a",
    layers: ["peaks", "water", "water", "hills"],
    figures: [on(2, "tower", 0.56, 1.9)],
    glider: [0.27, 0.3, 0.9],
  },
  "open-sea": {
    sky: NOON,
    sun: [0.7, 0.24],
    ground: "#17384e",
    layers: ["hills", "water", "water", "water"],
    figures: [],
    glider: [0.5, 0.36, 1.9],
  },
};

export async function drawScenes(): Promise<void> {
  for (const [seed, [name, scene]] of Object.entries(SCENES).entries()) {
    const picture = svg(960, 480, landscape({ ...scene, seed: seed + 3 }, 960, 480));
    await savePicture(`galewright/pages/images/${name}.webp`, picture);
  }
}
