// Draws frontend/assets/: a compass needle over an open book. Run it with `npx tsx`.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { PALETTES } from "../frontend/src/theme/palettes";
import { ROOT } from "./run";

const { cyan, violet, page } = PALETTES.dark;

function emblem(ink: string, paper: string): string {
  return `
    <path fill="${ink}" d="M512 700C420 636 300 620 170 640V720C300 704 424 724 512 800C600 724 724 704 854 720V640C724 620 604 636 512 700Z"/>
    <circle cx="512" cy="400" r="212" fill="${ink}"/>
    <path fill="${paper}" d="M628 284L560 448L396 516L464 352Z"/>
    <circle cx="512" cy="400" r="26" fill="${ink}"/>`;
}

function picture(body: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <linearGradient id="glow" gradientUnits="userSpaceOnUse" x1="100" y1="100" x2="924" y2="924">
      <stop stop-color="${cyan}"/><stop offset="1" stop-color="${violet}"/>
    </linearGradient>${body}</svg>`);
}

const folder = join(ROOT, "frontend", "assets");
mkdirSync(folder, { recursive: true });

const icon = `<rect width="1024" height="1024" fill="url(#glow)"/>${emblem(page, "url(#glow)")}`;
await sharp(picture(icon)).removeAlpha().toFile(join(folder, "icon.png"));

// Android crops its icon and splash to a circle, so the mark keeps to the middle.
const mark = `<g transform="translate(174 184) scale(0.66)">${emblem("url(#glow)", page)}</g>`;
await sharp(picture(mark)).toFile(join(folder, "mark.png"));
