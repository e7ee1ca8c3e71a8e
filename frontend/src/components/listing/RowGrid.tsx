import { useScrollToTop } from "@react-navigation/native";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { PullToRefresh } from "../../platform/PullToRefresh";
import { GUTTER, LEAST_COLUMN_WIDTH } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { RecycledList } from "../shared/RecycledList";
import { useBottomSpace } from "../shared/useBottomSpace";
import { useHeldPlace } from "./useHeldPlace";
import { useWhileInView } from "./useWhileInView";

const GAP = 12;
/** How many screens before its end a list asks for more. */
const LOAD_AHEAD = 6;
const DRAW_AHEAD = 500;
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 6 };
/** Rows out of view are drawn this long after those in view, so as not to hold them up. */
const DRAW_AHEAD_AFTER_MS = 120;

interface Props<Row> extends Pick<
  FlashListProps<Row>,
  | "ListHeaderComponent"
  | "ListFooterComponent"
  | "ListEmptyComponent"
  | "onEndReached"
  | "getItemType"
> {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  /** The list goes back to its top when this changes. */
  showing?: string;
  leastColumnWidth?: number;
  onRefresh: () => Promise<unknown>;
}

export function useColumns(leastWidth = LEAST_COLUMN_WIDTH): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (leastWidth * Math.max(1, fontScale))));
}

/** Cards in as many columns as fit, recycled as they scroll, with pull to refresh. */
export function RowGrid<Row extends { id: string }>({
  rows,
  renderRow,
  showing,
  leastColumnWidth,
  onRefresh,
  ...rest
}: Props<Row>): ReactElement {
  const palette = usePalette();
  const columns = useColumns(leastColumnWidth);
  const paddingBottom = useBottomSpace();
  const list = useRef<FlashListRef<Row>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const [drawsAhead, setDrawsAhead] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDrawsAhead, DRAW_AHEAD_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  useScrollToTop(list);
  const noteTouch = useHeldPlace(list, useWhileInView(rows), showing);

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  // A list that is out of sight cannot be measured or scrolled, so it changes when it is back.
  return useWhileInView(
    <RecycledList
      ref={list}
      data={rows}
      numColumns={columns}
      drawDistance={drawsAhead ? DRAW_AHEAD : 0}
      overrideProps={SCREENFUL_AT_ONCE}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <View
          style={styles.cell}
          onStartShouldSetResponderCapture={() => {
            noteTouch(item.id);
            return false;
          }}
        >
          {renderRow(item, index)}
        </View>
      )}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER - GAP / 2, paddingBottom }}
      ListHeaderComponentStyle={styles.header}
      onEndReachedThreshold={LOAD_AHEAD}
      // On the web any scroll counts as a drag, even the one to the top of new results.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <PullToRefresh
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={palette.cyanText}
          colors={[palette.cyanText]}
          progressBackgroundColor={palette.card}
        />
      }
      {...rest}
    />,
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: GAP / 2 },
  header: { paddingHorizontal: GAP / 2 },
});
