import { savePicture } from "../lib/files";
import { svg } from "../lib/svg";
import { galewright } from "./galewright";

/** By game folder. Each fills 600 by 800 and keeps its foot quiet for the progress bar. */
const COVERS: Record<string, () => string> = {
  galewright,
};

export async function drawCovers(): Promise<void> {
  for (const [game, cover] of Object.entries(COVERS)) {
    await savePicture(`${game}/cover.webp`, svg(600, 800, cover()), 88);
  }
}
