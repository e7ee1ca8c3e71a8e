import { Appearance } from "react-native";

/** Keyboards, menus and dialogs of the system follow the player's choice, not the phone's. */
export function markTheme(theme: "dark" | "light"): () => void {
  Appearance.setColorScheme(theme);
  return () => {};
}
