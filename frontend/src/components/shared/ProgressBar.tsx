import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";

/**
 * The app's one progress bar. It is decoration: words beside it give the same figure. `share` runs
 * from 0 to 1, and 0 of 0 draws it empty.
 */
export function ProgressBar({ share }: { share: number }): ReactElement {
  const palette = usePalette();
  const width = `${Math.min(1, share) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.selected }]}>
      {share > 0 && <View style={[styles.filled, { width, backgroundColor: palette.cyanText }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.pill, overflow: "hidden" },
  filled: { height: 4, minWidth: 4, borderRadius: RADIUS.pill },
});
