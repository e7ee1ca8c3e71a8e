import { Checkbox } from "expo-checkbox";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { inert } from "../../platform/inert";
import { PALETTES } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";
import { Touch } from "./Touch";

interface Props {
  /** What a screen reader calls it. */
  label: string;
  /** The id of what it ticks, where labels may repeat. */
  subject?: string;
  /** A press on a mixed one ticks it. */
  checked: boolean | "mixed";
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Drawn beside the box, as part of the target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tick({
  label,
  subject = label,
  checked,
  onChange,
  disabled,
  children,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const empty = { borderWidth: 2, borderColor: palette.muted };
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      subject={subject}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.row, style]}
    >
      <View ref={inert} aria-hidden style={[styles.box, checked !== true && empty]}>
        {/* Its mark is always white, so it needs the darker cyan; empty, it is a white square. */}
        {checked === true && (
          <Checkbox value color={PALETTES.light.cyanText} style={styles.checkbox} />
        )}
        {checked === "mixed" && (
          <View style={[styles.dash, { backgroundColor: palette.cyanText }]} />
        )}
      </View>
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  box: {
    width: 24,
    height: 24,
    margin: 10,
    borderRadius: 6,
    overflow: "hidden",
    pointerEvents: "none",
  },
  dash: { margin: "auto", width: 12, height: 3, borderRadius: 2 },
  checkbox: { width: 24, height: 24 },
});
