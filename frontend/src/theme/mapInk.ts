import type { Zone } from "@ggr/domain/content/map";
import { hashText } from "@ggr/domain/hash";
import { PALETTES, type Palette } from "./palettes";

const { dark, light } = PALETTES;

/** Pins lie on a game's own artwork, so they look the same in both themes. */
export const PIN_INK = {
  outline: dark.page,
  lightGlyph: "#ffffff",
  /** Behind the number of things left in a cluster, of the places in one, and of a path's step. */
  tags: { left: dark.page, places: dark.text, step: dark.cyan },
  /** Sets a dark plate off from a dark map. */
  tagEdge: dark.outline,
  tick: dark.success,
  halo: "#ffffff",
  glow: "rgba(143,245,255,0.35)",
  note: "#ffd166",
  pending: dark.muted,
  draft: dark.cyan,
};

const DARK_INK = {
  backdrop: dark.page,
  /** A floor without a picture, and one whose picture is on its way. */
  floor: "#161a22",
  fineGrid: "#1e232e",
  boldGrid: "#2a3240",
  floorEdge: "#44566a",
  /** For zones that name no colour, so that neighbours differ. */
  zones: [dark.violet, "#7fb2ff", "#5fd6b4", "#f0b866", "#ff8fb1"],
  line: "#b9a98a",
  path: dark.cyan,
  pathDone: "#8fa3a8",
  text: "#ffffff",
  /** Behind text and along lines, so that they can be read on any picture. */
  casing: dark.page,
};

export type MapInk = typeof DARK_INK;

const LIGHT_INK: MapInk = {
  backdrop: light.tile,
  floor: light.card,
  fineGrid: "#f3e9d0",
  boldGrid: "#e4d6b4",
  floorEdge: "#b3a076",
  zones: [light.violet, "#3b6fc9", "#1f8a6e", "#b06f14", "#c4456f"],
  line: "#7a6545",
  path: "#008592",
  pathDone: "#93aeb0",
  text: light.text,
  casing: light.card,
};

export function mapInkFor(palette: Palette): MapInk {
  return palette === light ? LIGHT_INK : DARK_INK;
}

export function zoneInk({ id, color }: Zone, ink: MapInk): string {
  return color ?? ink.zones[hashText(id) % ink.zones.length]!;
}

/** Dark or white, whichever stands out more on a `#rrggbb` fill. */
export function glyphInkOn(fill: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(
    (place) => (parseInt(fill.slice(place, place + 2), 16) / 255) ** 2.2,
  );
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > 0.19 ? PIN_INK.outline : PIN_INK.lightGlyph;
}

/** The face of all text on the map. Other scripts fall back to the system's. */
export const MAP_TYPE = { family: "Manrope", weight: 700, caption: 13, count: 12 };
