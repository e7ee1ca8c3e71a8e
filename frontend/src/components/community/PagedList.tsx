import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { Paged } from "../../data/api/pagedQuery";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";
import { RecycledList } from "../shared/RecycledList";
import { Loaded, Loading } from "../shared/States";
import { useBottomSpace } from "../shared/useBottomSpace";

interface Props<Row> {
  list: Paged<Row>;
  empty: ReactElement;
  children: (row: Row, index: number) => ReactElement;
  ref?: Ref<FlashListRef<Row>>;
}

export function PagedList<Row extends { id: string }>({
  list,
  empty,
  children,
  ref,
}: Props<Row>): ReactElement {
  const paddingBottom = useBottomSpace();
  return (
    <Loaded query={list}>
      {(rows) =>
        rows.length === 0 ? (
          empty
        ) : (
          <RecycledList
            ref={ref}
            data={rows}
            keyExtractor={({ id }) => id}
            // The key stops a recycled row from showing another's busy button or open dialog.
            renderItem={({ item, index }) => (
              <View key={item.id} style={styles.row}>
                {children(item, index)}
              </View>
            )}
            onEndReached={list.loadMore}
            ListFooterComponent={list.loadMore && !list.error ? Loading : null}
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
    paddingTop: 12,
  },
});
