import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";
import { RecycledList } from "../shared/RecycledList";
import { Text } from "../shared/Text";
import { useBottomSpace } from "../shared/useBottomSpace";

export interface ListLine {
  key: string;
  /** Lines of one type take each other's place as the list scrolls. */
  type: string;
  draw(): ReactElement | null;
}

/** Lines under a heading; nothing when there are none. */
export function headed(title: string, lines: ListLine[]): ListLine[] {
  if (!lines[0]) return [];
  const draw = (): ReactElement => (
    <Text type="eyebrow" color="muted" heading={2} style={styles.heading}>
      {title}
    </Text>
  );
  return [{ key: `above ${lines[0].key}`, type: "heading", draw }, ...lines];
}

/** A readable column that draws only the lines in view, as a game may have thousands. */
export function HeadedList({
  lines,
  subject,
}: {
  lines: ListLine[];
  /** When it changes, the list goes back to its top. That costs far less than a new list. */
  subject?: string;
}): ReactElement {
  const paddingBottom = useBottomSpace();
  const list = useRef<FlashListRef<ListLine>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <RecycledList
      ref={list}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => <View style={styles.line}>{item.draw()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  line: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", paddingHorizontal: GUTTER },
  heading: { paddingTop: 20, paddingBottom: 4 },
});
