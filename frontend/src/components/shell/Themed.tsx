import { TamaguiProvider } from "@tamagui/core";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { prefs } from "../../data/prefs/prefs";
import { tamaguiConfig } from "../../theme/tamagui";

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const { theme } = prefs.useValue();
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      {children}
    </TamaguiProvider>
  );
}
