import { styled, View } from "@tamagui/core";

/**
 * Style props take the theme's tokens by name: `backgroundColor="card"`, `padding="gutter"`.
 * Tamagui is not in the first bundle, so what the Guides tab draws uses plain views instead.
 * Both are positioned, as every view is on phones, so that they stack and hold fills alike on the web.
 */
export const Column = styled(View, { position: "relative", flexDirection: "column" });
export const Row = styled(View, {
  position: "relative",
  flexDirection: "row",
  alignItems: "center",
});
