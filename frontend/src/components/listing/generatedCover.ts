import { hashText } from "@ggr/domain/hash";
import { type Scene, SCENES } from "../../theme/coverArt";

const RIDGES = [
  { top: 66, opacity: 0.3 },
  { top: 82, opacity: 0.45 },
  { top: 98, opacity: 0.6 },
  { top: 116, opacity: 0.8 },
];

/** A landscape that is always the same for one game, as an SVG address. */
export function drawLandscape(gameId: string): { url: string; scene: Scene } {
  let state = hashText(gameId);
  const between = (least: number, most: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return least + Math.floor((state / 2 ** 32) * (most - least + 1));
  };
  const scene = SCENES[between(0, SCENES.length - 1)]!;
  const stars = Array.from(
    { length: 9 },
    () => `<circle cx="${between(3, 97)}" cy="${between(3, 40)}" r=".${between(3, 7)}"/>`,
  );
  const sun = `cx="${between(28, 72)}" cy="${between(34, 50)}"`;
  const radius = between(13, 19);
  const ridges = RIDGES.map(({ top, opacity }) => {
    let points = "";
    for (let x = -between(0, 12), peak = 1; x < 125; x += between(10, 22), peak = -peak) {
      points += `${x},${top + peak * between(1, 9)} `;
    }
    return `<polygon points="${points}125,140 -12,140" opacity="${opacity}"/>`;
  });
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="700" viewBox="0 0 100 140">` +
    `<linearGradient id="sky" x2="0" y2=".7"><stop stop-color="${scene.sky}"/>` +
    `<stop offset="1" stop-color="${scene.horizon}"/></linearGradient>` +
    `<rect width="100" height="140" fill="url(#sky)"/><g fill="${scene.sun}">${stars.join("")}` +
    `<circle ${sun} r="${radius + 7}" opacity=".14"/><circle ${sun} r="${radius}"/></g>` +
    `<g fill="${scene.ground}">${ridges.join("")}</g></svg>`;
  return { url: `data:image/svg+xml;base64,${btoa(svg)}`, scene };
}

const SMALLEST_TEXT = 12;
const MOST_LINES = 3;
const WIDE_LETTER = /[\u2e80-\u{10ffff}]/u;

/** In ems, a little more than the heading face needs. */
function widthOf(text: string): number {
  return [...text].reduce((sum, letter) => sum + (WIDE_LETTER.test(letter) ? 1.05 : 0.66), 0);
}

function wrap(words: string[], ems: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(joined) <= ems) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}

/** The title without its subtitle, as large as fits `width`; its initials when it cannot fit. */
export function letterCover(title: string, width: number): { lines: string[]; fontSize: number } {
  const words = (title.split(/:\s|：|\s[-–—]\s/)[0] ?? "").toUpperCase().match(/\S+/g) ?? [];
  for (let fontSize = Math.floor(width / 5); fontSize >= SMALLEST_TEXT; fontSize--) {
    const lines = wrap(words, width / fontSize);
    const fits = lines.every((line) => widthOf(line) * fontSize <= width);
    if (fits && lines.length <= MOST_LINES) return { lines, fontSize };
  }
  const initials = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []).slice(0, 2);
  return { lines: [initials.join("")], fontSize: Math.floor(width / 2.4) };
}
