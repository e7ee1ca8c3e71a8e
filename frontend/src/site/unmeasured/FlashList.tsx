import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { LEAST_COLUMN_WIDTH } from "../../components/listing/RowGrid";

/** Fills a tablet's window. The sitemap leads to the rest. */
const ROWS = 12;
/** `useColumns`, in CSS: as many as fit the window, of which the list's padding is a part. */
const GRID = {
  display: "grid",
  gridTemplateColumns: `repeat(auto-fill, minmax(min(100%, ${LEAST_COLUMN_WIDTH}px * 0.975), 1fr))`,
};

/** FlashList draws nothing until it has measured itself. This draws its first rows in a grid. */
export function FlashList<Row>(props: FlashListProps<Row>): ReactElement {
  const rows = props.data?.slice(0, ROWS) ?? [];
  return (
    <ScrollView contentContainerStyle={props.contentContainerStyle}>
      <View style={props.ListHeaderComponentStyle}>{props.ListHeaderComponent as ReactNode}</View>
      {rows.length === 0 && (props.ListEmptyComponent as ReactNode)}
      <div style={GRID}>
        {rows.map((item, index) => (
          <View key={index}>{props.renderItem?.({ item, index, target: "Cell" })}</View>
        ))}
      </div>
    </ScrollView>
  );
}
