import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import opentype from "opentype.js";
import { fill, short, stroke } from "./svg";

function load(file: string): opentype.Font {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}.ttf`);
  return opentype.parse(new Uint8Array(readFileSync(path)).buffer);
}

const FACES = {
  display: load("space-grotesk/700Bold/SpaceGrotesk_700Bold"),
  heavy: load("manrope/800ExtraBold/Manrope_800ExtraBold"),
  plain: load("manrope/600SemiBold/Manrope_600SemiBold"),
  italic: load("atkinson-hyperlegible/700Bold_Italic/AtkinsonHyperlegible_700Bold_Italic"),
};

export interface Style {
  size: number;
  color: string;
  face?: keyof typeof FACES;
  /** Between letters, as a share of the size. */
  spacing?: number;
  halo?: string;
  /** As a share of the size. */
  haloWidth?: number;
  align?: "left" | "centre";
}

/** The library's own `toPathData` writes NaN for some positions, which cuts a word short. */
function pathData(step: opentype.PathCommand): string {
  if (step.type === "Z") return "Z";
  const first = "x1" in step ? [step.x1, step.y1] : [];
  const second = "x2" in step ? [step.x2, step.y2] : [];
  return step.type + [...first, ...second, step.x, step.y].map(short).join(" ");
}

/** Text as outlines, so that no picture depends on the fonts of the computer that draws it. */
export function text(words: string, x: number, y: number, style: Style): string {
  const { size, color, face = "display", spacing = 0, halo, haloWidth = 0.22, align } = style;
  const options = { letterSpacing: spacing };
  const width = FACES[face].getAdvanceWidth(words, size, options) - spacing * size;
  const left = align === "left" ? x : x - width / 2;
  const d = FACES[face].getPath(words, left, y, size, options).commands.map(pathData).join("");
  return (halo ? stroke(d, halo, size * haloWidth) : "") + fill(d, color);
}
