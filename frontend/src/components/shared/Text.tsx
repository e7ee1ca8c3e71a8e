import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "../../theme/palettes";
import { TYPE, type TypeName } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level. The top bar's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  type = "body",
  color = "text",
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[TYPE[type], { color: palette[color] }, center && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
