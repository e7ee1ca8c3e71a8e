import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from "react";
import { prefs } from "../../data/prefs/prefs";
import { markTheme } from "../../platform/markTheme";
import { PALETTES } from "../../theme/palettes";
import { ChosenTheme } from "../../theme/usePalette";

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const { theme } = prefs.useValue();
  useLayoutEffect(() => markTheme(theme), [theme]);
  // What shows behind the app while it rotates or is pulled past its edge.
  useEffect(() => void setBackgroundColorAsync(PALETTES[theme].page), [theme]);
  return (
    <ChosenTheme value={theme}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      {children}
    </ChosenTheme>
  );
}
