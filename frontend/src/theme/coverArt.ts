import type { TextStyle } from "react-native";
import { FAMILIES } from "./typography";

export interface Scene {
  sky: string;
  horizon: string;
  sun: string;
  ground: string;
}

/** Generated covers are pictures, so they look the same in both themes. */
export const SCENES: Scene[] = [
  { sky: "#2a2260", horizon: "#e0764f", sun: "#ffe1a8", ground: "#1d1020" },
  { sky: "#06324a", horizon: "#35b8ac", sun: "#e6fff9", ground: "#06161f" },
  { sky: "#1c1040", horizon: "#9a48c8", sun: "#f5dcff", ground: "#120a22" },
  { sky: "#12301e", horizon: "#a3c452", sun: "#fbffd6", ground: "#0b1a10" },
  { sky: "#40101e", horizon: "#e8553f", sun: "#ffd9b0", ground: "#1c080d" },
  { sky: "#101c4a", horizon: "#6fa0e8", sun: "#f0f6ff", ground: "#090f26" },
  { sky: "#3c2410", horizon: "#eeb04a", sun: "#fff6d8", ground: "#1c1008" },
  { sky: "#2c1648", horizon: "#f07fa8", sun: "#fff0e6", ground: "#190c22" },
];

export const COVER_LETTERING: TextStyle = {
  fontFamily: FAMILIES.heading,
  fontWeight: "700",
  color: "#ffffff",
};
