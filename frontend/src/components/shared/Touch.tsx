import type { ReactElement, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { TARGET } from "../../theme/metrics";

export interface TouchProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything tappable: a button large enough for a thumb, that shows a press. */
export function Touch({ style, disabled, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
