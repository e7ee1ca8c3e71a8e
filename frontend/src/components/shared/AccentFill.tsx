import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

/** Fills its parent with a gradient; the parent clips it. */
export function AccentFill({
  from = "cyan",
  to = "cyanBright",
}: {
  from?: ColorName;
  to?: ColorName;
}): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[from], palette[to]]}
      start={LEFT}
      end={RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
