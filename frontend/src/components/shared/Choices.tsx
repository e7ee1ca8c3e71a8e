import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "./AccentFill";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  /** Only a picker's menu shows `detail`, and a lock. */
  options: readonly { value: Value; label: string; detail?: string; locked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few options side by side, one of them chosen. For many, use `Picker`. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, { backgroundColor: palette.tile }]}
          >
            {chosen && <AccentFill />}
            <Text type="button" color={chosen ? "onFill" : "text"} center>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  option: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
