import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { HAS_LIVE_REGIONS } from "../../platform/announce";
import type { ColorName } from "../../theme/palettes";
import { TYPE, type TypeName } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { Announcement } from "./Announcement";

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level. The top bar's title is level 1. */
  heading?: 1 | 2 | 3;
  /** Screen readers say it when it appears or changes: counts politely, errors assertively. */
  "aria-live"?: "polite" | "assertive";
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
  const live = rest["aria-live"];
  const text = (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[TYPE[type], { color: palette[color] }, center && { textAlign: "center" }, style]}
      {...rest}
    />
  );
  if (!live || HAS_LIVE_REGIONS) return text;
  return (
    <>
      {text}
      <Announcement of={rest.children} urgent={live === "assertive"} />
    </>
  );
}
