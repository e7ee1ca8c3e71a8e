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
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Drawn beside the box, as part of the target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tick({ label, checked, onChange, disabled, children, style }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <View ref={inert} aria-hidden style={styles.box}>
        {/* The check mark is always white, so it needs the darker cyan in both themes. */}
        <Checkbox
          value={checked}
          color={checked ? PALETTES.light.cyanText : palette.muted}
          style={styles.checkbox}
        />
      </View>
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  box: { padding: 10, pointerEvents: "none" },
  checkbox: { width: 24, height: 24, borderRadius: 6 },
});
