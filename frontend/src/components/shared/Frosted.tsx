import { useThemeName } from "@tamagui/core";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/usePalette";

/** The translucent, blurred ground of the top bar and the tab bar. */
export function Frosted(): ReactElement {
  const palette = usePalette();
  return (
    <BlurView
      intensity={40}
      tint={useThemeName() === "light" ? "light" : "dark"}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.chrome }]} />
    </BlurView>
  );
}
