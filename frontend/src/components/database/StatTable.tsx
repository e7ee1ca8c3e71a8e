import type { Stat } from "@ggr/domain/content/database";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";

/** Names beside their values. A screen reader reads each line as one. */
export function StatTable({ stats }: { stats: readonly Stat[] }): ReactElement {
  const palette = usePalette();
  return (
    <View role="list">
      {stats.map(({ key, value }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          style={[styles.line, { borderColor: palette.border }]}
        >
          <Text color="muted" style={styles.cell}>
            {key}
          </Text>
          <Text type="strong" style={styles.cell}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 12, paddingVertical: 10, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
