import { TamaguiProvider } from "@tamagui/core";
import { type ReactElement, type ReactNode, use } from "react";
import { tamaguiConfig } from "./tamagui";
import { ChosenTheme } from "./usePalette";

/** Gives a lazy screen Tamagui's tokens. The first screen does without, to start sooner. */
export default function TokenProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={use(ChosenTheme)}>
      {children}
    </TamaguiProvider>
  );
}
