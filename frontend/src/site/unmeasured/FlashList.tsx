import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { LEAST_COLUMN_WIDTH } from "../../theme/metrics";

/** Fills a tablet's window. The sitemap leads to the rest. */
const ROWS = 12;
/** `useColumns`, for a window of unknown width. */
const GRID = Array.from({ length: ROWS }, (_, fewer) => {
  const from = fewer === 0 ? 0 : (fewer + 1) * LEAST_COLUMN_WIDTH;
  return `@media (min-width:${from}px){.rows{display:grid;grid-template-columns:repeat(${fewer + 1},minmax(0,1fr))}}`;
}).join("");

/** FlashList draws nothing until it has measured itself. This draws its first rows in a grid. */
export function FlashList<Row>(props: FlashListProps<Row>): ReactElement {
  const rows = props.data?.slice(0, ROWS) ?? [];
  return (
    <ScrollView contentContainerStyle={props.contentContainerStyle}>
      <View style={props.ListHeaderComponentStyle}>{props.ListHeaderComponent as ReactNode}</View>
      {rows.length === 0 && (props.ListEmptyComponent as ReactNode)}
      <style>{GRID}</style>
      <div className="rows">
        {rows.map((item, index) => (
          <View key={index}>{props.renderItem?.({ item, index, target: "Cell" })}</View>
        ))}
      </div>
    </ScrollView>
  );
}
