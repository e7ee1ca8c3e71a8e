import { TamaguiProvider } from "@tamagui/core";
import { type ReactElement, type ReactNode, use } from "react";
import { tamaguiConfig } from "./tamagui";
import { ChosenTheme } from "./usePalette";

/** Gives a lazy screen Tamagui's tokens. The first screen does without, to start sooner. */
export default function TokenProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    // As the document's root, a screen that closes would take the theme from those under it.
    <TamaguiProvider isSubtreeRoot config={tamaguiConfig} defaultTheme={use(ChosenTheme)}>
      {children}
    </TamaguiProvider>
  );
}
