import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { Glyph } from "../../platform/Glyph";
import type { ColorName } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";

export type IconName = ComponentProps<typeof Glyph>["name"];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For a surface outside the app's theme, such as the reader's paper. */
  tint?: string;
}

/** Decoration: hidden from screen readers, and holding its space while the font loads. */
export function Icon({ name, size = 22, color = "text", tint }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={tint ?? palette[color]} />
    </View>
  );
}
