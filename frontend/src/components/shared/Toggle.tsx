import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose label is part of its target. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  return (
    <Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Text type="strong" style={styles.label}>
        {label}
      </Text>
      <Row
        width={44}
        height={26}
        padding={3}
        borderRadius="pill"
        backgroundColor={value ? "cyan" : "border"}
        justifyContent={value ? "flex-end" : "flex-start"}
      >
        <Column
          width={20}
          height={20}
          borderRadius="pill"
          backgroundColor={value ? "onFill" : "muted"}
        />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  label: { flexShrink: 1 },
});
