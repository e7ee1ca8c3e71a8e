import { savePicture } from "../lib/files";
import { svg } from "../lib/svg";
import { burrowkin } from "./burrowkin";
import { cafeMinuit } from "./cafeMinuit";
import { clockmakersWidow } from "./clockmakersWidow";
import { coldBerth } from "./coldBerth";
import { colossalCave } from "./colossalCave";
import { galewright } from "./galewright";
import { switchbackRally } from "./switchbackRally";

/** By game folder. Each fills 600 by 800 and keeps its foot quiet for the progress bar. */
const COVERS: Record<string, () => string> = {
  galewright,
  burrowkin,
  "cafe-minuit": cafeMinuit,
  "clockmakers-widow": clockmakersWidow,
  "cold-berth": coldBerth,
  "colossal-cave": colossalCave,
  "switchback-rally-9": () => switchbackRally("9", "#bfe6f5", "#ff4f3a", "#14284a"),
  "switchback-rally-10": () => switchbackRally("10", "#e8402f", "#ffd21f", "#ffffff"),
};

export async function drawCovers(): Promise<void> {
  for (const [game, cover] of Object.entries(COVERS)) {
    await savePicture(`${game}/cover.webp`, svg(600, 800, cover()), 88);
  }
}
