const dark = {
  page: "#0e0e13",
  surface: "#19191f",
  tile: "#1f1f26",
  card: "#25252c",
  border: "#2e2e38",
  /** Around a button, where a border would be lost on a card. */
  outline: "#50505e",
  text: "#e8e8f0",
  muted: "#a0a0ac",
  cyan: "#8ff5ff",
  cyanBright: "#00eefc",
  violet: "#d674ff",
  lime: "#cafd00",
  cyanText: "#8ff5ff",
  violetText: "#d674ff",
  limeText: "#cafd00",
  error: "#ff716c",
  success: "#4ade80",
  /** For what can be missed: its text, and the ground and edge of its card. */
  warning: "#ffb866",
  warningTile: "#221b16",
  warningBorder: "#6b4f2c",
  onFill: "#0e0e13",
  /** Behind the current row of a list. */
  selected: "#25353b",
  /** Over the blur of the header and the tab bar. */
  chrome: "rgba(14,14,19,0.86)",
  glow: "rgba(143,245,255,0.07)",
  scrim: "rgba(0,0,0,0.6)",
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  page: "#f5ecd7",
  surface: "#fbf4e2",
  tile: "#eddfbf",
  card: "#fff8e8",
  border: "#d8c9a6",
  outline: "#b3a17a",
  text: "#1a1412",
  muted: "#6b5e4a",
  cyan: "#1bc5d4",
  cyanBright: "#00a8b8",
  violet: "#a34fc4",
  lime: "#8fa800",
  cyanText: "#006770",
  violetText: "#8434a6",
  limeText: "#526200",
  error: "#b02a23",
  success: "#166b35",
  warning: "#8a4500",
  warningTile: "#fff0dc",
  warningBorder: "#d9a866",
  onFill: "#0e0e13",
  selected: "#d9ebdd",
  chrome: "rgba(245,236,215,0.9)",
  glow: "rgba(0,168,184,0.12)",
  scrim: "rgba(26,20,18,0.45)",
};

export const PALETTES = { dark, light };
export type ThemeName = keyof typeof PALETTES;
