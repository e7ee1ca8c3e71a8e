import { percentOf, type Tally } from "@ggr/domain/playthrough/tally";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";

const SIZE = 104;
const RADIUS = 45;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: 9 };

/** The game's one percentage. */
export function ProgressRing({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation("playthrough");
  const palette = usePalette();
  const size = SIZE * Math.max(1, useWindowDimensions().fontScale);
  const percent = percentOf(tally);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={palette.border} />
          <Circle
            {...RING}
            stroke={percent === 100 ? palette.success : palette.cyanText}
            strokeDasharray={`${(AROUND * tally.done) / Math.max(1, tally.total)} ${AROUND}`}
          />
        </Svg>
      </View>
      <Text type="display">{t("percent", { percent })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // The arc starts at the top.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
