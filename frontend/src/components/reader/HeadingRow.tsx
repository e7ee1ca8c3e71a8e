import type { Heading } from "@ggr/domain/reader/headings";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { indentOf } from "./ContentsRow";

interface Props {
  heading: Heading;
  height: number;
  onOpen: (heading: Heading) => void;
}

/** A heading of the open page, under that page's line of the contents. */
export function HeadingRow({ heading, height, onOpen }: Props): ReactElement {
  const borderColor = usePalette().border;
  return (
    <Touch onPress={() => onOpen(heading)} style={[styles.row, { height, borderColor }]}>
      <Text type="caption" numberOfLines={2} style={{ marginLeft: indentOf(heading.depth) }}>
        {heading.title}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", marginLeft: 54, paddingHorizontal: 12, borderLeftWidth: 2 },
});
