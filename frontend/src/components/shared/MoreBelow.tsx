import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "./Icon";

/** Fades the bottom edge of a sheet that has more to scroll to, wherever that edge cuts it. */
export function MoreBelow({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { surface } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      aria-hidden
      testID="more-below"
      colors={[`${surface}00`, surface, surface]}
      style={[styles.edge, { paddingBottom: bottom }, style]}
    >
      <Icon name="keyboard-arrow-down" size={24} color="muted" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingTop: 20,
    pointerEvents: "none",
  },
});
