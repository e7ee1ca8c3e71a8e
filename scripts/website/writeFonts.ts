import { mkdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { contentHash } from "./exportedScripts";

const require = createRequire(import.meta.url);
const subsetFont = require("subset-font") as (
  font: Buffer,
  text: string,
  options: { targetFormat: "woff2" },
) => Promise<Buffer>;

/** Phones have these built in: see app.config.ts. */
const FACES = [
  ["Manrope", "400", "manrope/400Regular/Manrope_400Regular"],
  ["Manrope", "600", "manrope/600SemiBold/Manrope_600SemiBold"],
  ["Manrope", "700", "manrope/700Bold/Manrope_700Bold"],
  ["Space Grotesk", "700", "space-grotesk/700Bold/SpaceGrotesk_700Bold"],
] as const;
/** Western Europe's letters, and punctuation. Every other letter is in a second file. */
const LATIN = [
  [0x20, 0xff],
  [0x2000, 0x206f],
];
const OTHERS = [
  [0x100, 0x1fff],
  [0x2070, 0x2e7f],
];

interface Fonts {
  css: string;
  latin: { family: string; weight: string; url: string }[];
}

/** Cuts the interface's fonts in two, so that a first visit fetches a third of their size. */
export async function writeFonts(folder: string): Promise<Fonts> {
  await mkdir(join(folder, "assets/fonts"), { recursive: true });
  const fonts: Fonts = { css: "", latin: [] };
  for (const [family, weight, path] of FACES) {
    const whole = await readFile(require.resolve(`@expo-google-fonts/${path}.ttf`));
    for (const ranges of [LATIN, OTHERS]) {
      const letters = ranges.flatMap(([from = 0, to = 0]) =>
        Array.from({ length: to - from + 1 }, (_, at) => String.fromCodePoint(from + at)),
      );
      const file = await subsetFont(whole, letters.join(""), { targetFormat: "woff2" });
      const url = `/assets/fonts/${weight}.${contentHash(file)}.woff2`;
      await writeFile(join(folder, url), file);
      const range = ranges.map((ends) => `U+${ends.map((end) => end.toString(16)).join("-")}`);
      fonts.css += `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url(${url});unicode-range:${range.join()}}`;
      if (ranges === LATIN) fonts.latin.push({ family, weight, url });
    }
  }
  return fonts;
}
