import atkinson400 from "@expo-google-fonts/atkinson-hyperlegible/400Regular/AtkinsonHyperlegible_400Regular.ttf";
import atkinsonItalic from "@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic/AtkinsonHyperlegible_400Regular_Italic.ttf";
import atkinson700 from "@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf";
import manrope400 from "@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf";
import manrope700 from "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf";
import spaceGrotesk700 from "@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf";
import openDyslexic700 from "open-dyslexic/ttf/OpenDyslexic3-Bold.ttf";
import openDyslexic400 from "open-dyslexic/ttf/OpenDyslexic3-Regular.ttf";

export interface Typeface {
  /** CSS font families. */
  body: string;
  headings: string;
  lineHeight: number;
  files: { family: string; weight: string; style: string; asset: number }[];
}

function file(family: string, weight: string, asset: number, style = "normal"): Typeface["files"] {
  return [{ family, weight, style, asset }];
}

const sans = (family: string): string => `"${family}", system-ui, sans-serif`;
const SERIF = `Charter, Georgia, "Noto Serif", serif`;

/** The faces a page can be set in. Those chosen for legibility set its headings too. */
export const TYPEFACES = {
  manrope: {
    body: sans("Manrope"),
    headings: sans("Space Grotesk"),
    lineHeight: 1.6,
    files: [
      ...file("Manrope", "400", manrope400),
      ...file("Manrope", "700", manrope700),
      ...file("Space Grotesk", "700", spaceGrotesk700),
    ],
  },
  serif: { body: SERIF, headings: SERIF, lineHeight: 1.55, files: [] },
  atkinson: {
    body: sans("Atkinson Hyperlegible"),
    headings: sans("Atkinson Hyperlegible"),
    lineHeight: 1.55,
    files: [
      ...file("Atkinson Hyperlegible", "400", atkinson400),
      ...file("Atkinson Hyperlegible", "400", atkinsonItalic, "italic"),
      ...file("Atkinson Hyperlegible", "700", atkinson700),
    ],
  },
  openDyslexic: {
    body: sans("OpenDyslexic"),
    headings: sans("OpenDyslexic"),
    lineHeight: 1.7,
    files: [
      ...file("OpenDyslexic", "400", openDyslexic400),
      ...file("OpenDyslexic", "700", openDyslexic700),
    ],
  },
} satisfies Record<string, Typeface>;
