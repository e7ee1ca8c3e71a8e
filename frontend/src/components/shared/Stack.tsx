import { styled, View } from "@tamagui/core";

/**
 * Style props take the theme's tokens by name: `backgroundColor="card"`, `padding="gutter"`.
 * Tamagui is not in the first bundle, so what the Guides tab draws uses plain views instead.
 */
export const Column = styled(View, { flexDirection: "column" });
export const Row = styled(View, { flexDirection: "row", alignItems: "center" });
