import type { ReactElement, Ref } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { TARGET } from "../../theme/metrics";

const CHECKABLE: unknown[] = ["checkbox", "radio", "switch"];

export interface TouchProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything tappable: a button large enough for a thumb, that shows a press. */
export function Touch({ style, disabled, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...(CHECKABLE.includes(rest.role) && !disabled && pressOnSpace(rest.onPress))}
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

/** In a browser, Space presses only buttons; it should also work a tick, a switch or a choice. */
function pressOnSpace(onPress: TouchProps["onPress"]): object {
  return {
    onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
