/** Redraws the samples' pictures: `npx tsx scripts/sampleArt/main.ts [job...]`. */
import { drawCreatures, drawTussock } from "./burrowkin/draw";
import { drawCovers } from "./covers/draw";
import { drawCloseUps } from "./galewright/closeUps";
import { drawOrrow } from "./galewright/orrow";
import { drawScenes } from "./galewright/scenes";
import { drawIcons } from "./icons/draw";
import { drawInteriors } from "./interiors/draw";

/** In order: close-ups are cut from the maps drawn before them. */
const JOBS: Record<string, () => Promise<void> | void> = {
  covers: drawCovers,
  icons: drawIcons,
  scenes: drawScenes,
  interiors: drawInteriors,
  orrow: drawOrrow,
  closeUps: drawCloseUps,
  creatures: drawCreatures,
  tussock: drawTussock,
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(JOBS)) {
  const job = JOBS[name];
  if (!job) throw new Error(`No job "${name}". Choose from: ${Object.keys(JOBS).join(", ")}.`);
  await job();
  console.log(`Drew ${name}`);
}
