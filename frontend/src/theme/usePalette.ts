import { createContext, use } from "react";
import { type Palette, PALETTES, type ThemeName } from "./palettes";

export const ChosenTheme = createContext<ThemeName>("dark");

/** The theme's colours as plain values, for what is not a Tamagui component. */
export function usePalette(): Palette {
  return PALETTES[use(ChosenTheme)];
}
