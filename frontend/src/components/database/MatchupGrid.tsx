import type { Creature } from "@ggr/domain/content/database";
import { type Effect, matchupCells } from "@ggr/domain/database/matchupCells";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import type { ColorName } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";
import { Section } from "../shared/Section";
import { Text } from "../shared/Text";

const INK: Record<Effect, ColorName> = {
  weak: "error",
  neutral: "muted",
  resists: "success",
  immune: "cyanText",
};

export function MatchupGrid({ creature }: { creature: Creature }): ReactElement | null {
  const { t } = useTranslation("database");
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const cells = matchupCells(creature);
  if (cells.length === 0) return null;
  return (
    <Section title={t("matchups")}>
      <View role="list" style={styles.grid}>
        {cells.map(({ type, effect, multiplier }) => (
          <View
            key={type}
            accessible
            role="listitem"
            style={[styles.place, { width: fontScale > 1.3 ? "50%" : "33.33%" }]}
          >
            <View style={[styles.cell, { backgroundColor: palette.card }]}>
              <Text type="strong" center>
                {type}
              </Text>
              <Text type="label" color={INK[effect]} center>
                {multiplier !== null && `${t("multiplier", { value: multiplier })} `}
                {t(`effect.${effect}`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  place: { padding: 4 },
  cell: { flexGrow: 1, paddingHorizontal: 4, paddingVertical: 10, borderRadius: RADIUS.small },
});
