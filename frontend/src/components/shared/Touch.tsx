import { doubleTapGuard } from "@ggr/domain/input/doubleTap";
import { createContext, type ReactElement, type Ref, use } from "react";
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

const tapCounts = doubleTapGuard();

/** True in what the server draws, where only a plain link works until the app has started. */
export const PlainLinks = createContext(false);

export interface TouchProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Names what a press changes, so that a double tap cannot also hit whatever takes its place. */
  subject?: string;
  /** The address that a press leads to, for `PlainLinks`. */
  href?: string;
}

/** The base of everything tappable: a button large enough for a thumb, that shows a press. */
export function Touch({
  style,
  disabled,
  subject,
  href,
  onPress,
  ...rest
}: TouchProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no point.
    if (!(x || y) || tapCounts({ x, y, at: Date.now(), subject })) onPress?.(event);
  }
  return (
    <Pressable
      {...(href && !disabled && use(PlainLinks) ? { href } : { role: "button" })}
      {...(CHECKABLE.includes(rest.role) && !disabled && pressOnSpace(onPress))}
      onPress={onPress && press}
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
