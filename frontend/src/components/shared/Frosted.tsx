import { BlurView } from "expo-blur";
import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { ChosenTheme, usePalette } from "../../theme/usePalette";

/** The translucent, blurred ground of the top bar and the tab bar. */
export function Frosted(): ReactElement {
  const palette = usePalette();
  return (
    <BlurView intensity={40} tint={use(ChosenTheme)} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.chrome }]} />
    </BlurView>
  );
}
