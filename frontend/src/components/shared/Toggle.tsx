import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose label is part of its target. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Text type="strong" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.cyan : palette.border },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? palette.onFill : palette.muted }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  label: { flexShrink: 1 },
  track: { width: 44, height: 26, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: "flex-end" },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
