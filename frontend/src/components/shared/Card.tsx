import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GUTTER, RADIUS } from "../../theme/metrics";
import type { ColorName } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "./AccentFill";

const STRIPES: [ColorName, ColorName][] = [
  ["lime", "violet"],
  ["violet", "cyan"],
  ["cyan", "cyanBright"],
  ["cyan", "lime"],
];

interface Props {
  children: ReactNode;
  /** Picks the top stripe's colours; pass a row's index so that neighbours differ. */
  stripe?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripe = 2, style }: Props): ReactElement {
  const palette = usePalette();
  const [from, to] = STRIPES[stripe % STRIPES.length] ?? [];
  return (
    <View style={[styles.card, { backgroundColor: palette.card }, style]}>
      <View style={styles.stripe}>
        <AccentFill from={from} to={to} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: GUTTER, gap: 12, overflow: "hidden" },
  stripe: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
});
