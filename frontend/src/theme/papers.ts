import { PALETTES } from "./palettes";

const { dark, light } = PALETTES;

const darkPaper = {
  scheme: "dark" as "dark" | "light",
  ground: dark.page,
  /** Behind code, callouts and the strips above the scrubber. */
  tint: dark.tile,
  rule: dark.border,
  ink: dark.text,
  muted: dark.muted,
  link: dark.cyanText,
  /** The scrubber's thumb and the part of its track that is behind it. */
  accent: dark.cyanBright,
  tip: dark.limeText,
  warning: dark.error,
  /** What can be missed, and the ground under it. */
  missable: "#ffb866",
  missableTint: "#2b2118",
  found: dark.success,
  /** Around an empty tick box and a button. */
  outline: "#8a8a96",
  /** A ticked box, and the tick on it. */
  ticked: dark.cyan,
  onTicked: dark.onFill,
  match: "#4d5c00",
  currentMatch: dark.lime,
  onCurrentMatch: dark.onFill,
};

export type Paper = typeof darkPaper;

const whitePaper: Paper = {
  ...darkPaper,
  scheme: "light",
  ground: "#ffffff",
  tint: "#f1f1f4",
  rule: "#d9d9e0",
  ink: "#17171c",
  muted: "#5a5a66",
  link: light.cyanText,
  accent: "#008a97",
  tip: light.limeText,
  warning: light.error,
  missable: "#8a4500",
  missableTint: "#fff0dc",
  found: light.success,
  outline: "#74747f",
  ticked: light.cyanText,
  onTicked: "#ffffff",
  match: "#eeffa8",
  currentMatch: "#ffb84d",
};

const sepiaPaper: Paper = {
  ...whitePaper,
  ground: "#f2e6c9",
  tint: "#e9dab5",
  rule: "#d3c096",
  ink: "#3b2c1a",
  muted: "#66553b",
  link: "#005f68",
  accent: "#007f8b",
  tip: "#4b5a00",
  warning: "#a3241d",
  missable: "#7d3c00",
  missableTint: "#f2d3a0",
  found: "#145f30",
  outline: "#7d6b4e",
  ticked: "#005f68",
  match: "#e2e87c",
};

/** The reader's papers, which are independent of the app's theme. */
export const PAPERS = { default: darkPaper, light: whitePaper, sepia: sepiaPaper };

/** Around a picture at full screen, whatever the theme. */
export const VIEWER = { ground: "#000000", ink: dark.text, button: dark.card };
