import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "./AccentFill";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch, type TouchProps } from "./Touch";

const INK = { primary: "onFill", outline: "text", quiet: "cyanText", danger: "error" } as const;

interface Props extends Omit<TouchProps, "children"> {
  label: string;
  icon?: IconName;
  /** A screen has one primary button: its main action. */
  look?: keyof typeof INK;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  look = "outline",
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const outlined = look === "outline" || look === "danger";
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, outlined && { borderWidth: 1, borderColor: palette.outline }, style]}
      {...rest}
    >
      {look === "primary" && <AccentFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[INK[look]]} />
      ) : (
        icon && <Icon name={icon} size={20} color={INK[look]} />
      )}
      <Text type="button" color={INK[look]} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  label: { flexShrink: 1 },
});
