import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../theme/metrics";
import type { ColorName } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";

interface Props extends Omit<TouchProps, "children"> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  color?: ColorName;
  tint?: string;
}

export function IconButton({ icon, label, color, tint, style, ...rest }: Props): ReactElement {
  return (
    <Touch aria-label={label} style={[styles.round, style]} {...rest}>
      <Icon name={icon} size={24} color={color} tint={tint} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
