import { settings } from "@tamagui/config/settings";
import { createFont, createTamagui } from "@tamagui/core";
import { GUTTER, RADIUS, TARGET } from "./metrics";
import { PALETTES } from "./palettes";
import { FAMILIES, TYPE } from "./typography";

export const tamaguiConfig = createTamagui({
  themes: PALETTES,
  tokens: { radius: RADIUS, space: { gutter: GUTTER }, size: { target: TARGET } },
  fonts: {
    body: createFont({ family: FAMILIES.body, size: { body: TYPE.body.fontSize ?? 0 } }),
    heading: createFont({ family: FAMILIES.heading, size: { title: TYPE.title.fontSize ?? 0 } }),
  },
  settings: {
    defaultFont: settings.defaultFont,
    addThemeClassName: settings.addThemeClassName,
    // The theme is the player's choice, not the system's.
    shouldAddPrefersColorThemes: false,
    styleCompat: "react-native",
    disableSSR: true,
  },
});

type AppConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns our tokens
  interface TamaguiCustomConfig extends AppConfig {}
}
