import { useThemeName } from "@tamagui/core";
import { type Palette, PALETTES } from "./palettes";

/** The theme's colours as plain values, for what is not a Tamagui component. */
export function usePalette(): Palette {
  return PALETTES[useThemeName() === "light" ? "light" : "dark"];
}
