import type { TextRange } from "@ggr/domain/text/search";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { usePalette } from "../../theme/usePalette";

/** Goes inside a `Text`, and highlights the ranges that a search matched. */
export function Marked({
  text,
  ranges,
}: {
  text: string;
  ranges: readonly TextRange[];
}): ReactNode {
  const palette = usePalette();
  const parts = ranges.flatMap(([start, end], index) => [
    text.slice(ranges[index - 1]?.[1] ?? 0, start),
    <Text
      key={start}
      testID="match"
      style={{ color: palette.onFill, backgroundColor: palette.lime }}
    >
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...parts, text.slice(ranges.at(-1)?.[1] ?? 0)];
}
