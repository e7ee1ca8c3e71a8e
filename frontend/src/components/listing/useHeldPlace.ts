import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useMemo, useRef } from "react";

/** A row that moved this much more or less than those around it has left them. */
const WITH_THE_REST = 2;

interface Place {
  /** In the new rows. */
  index: number;
  /** How far the list is scrolled past that row's top. */
  viewOffset: number;
}

/** Where to scroll so that the rows in view stay there. Nowhere if they have not moved. */
function placeAmong<Row extends { id: string }>(
  list: FlashListRef<Row> | null,
  rows: readonly Row[],
  touchedId: string | undefined,
): Place | undefined {
  const offset = list?.getAbsoluteLastScrollOffset() ?? 0;
  const drawn = list?.props.data;
  // At its top, a list shows what has risen.
  if (!list || !drawn?.length || offset <= 0) return undefined;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const moves = drawn
    .slice(Math.max(0, startIndex), endIndex + 1)
    .map(({ id }, place) => ({ id, from: Math.max(0, startIndex) + place }))
    .map((row) => ({ ...row, by: rows.findIndex(({ id }) => id === row.id) - row.from }))
    .filter(({ from, by }) => from + by >= 0)
    .sort((a, b) => a.by - b.by);
  const usual = moves[moves.length >> 1];
  if (!usual) return undefined;
  const touched = moves.find(({ id }) => id === touchedId);
  const { from, by } =
    touched && Math.abs(touched.by - usual.by) <= WITH_THE_REST ? touched : usual;
  const top = list.getLayout(from)?.y;
  if (by === 0 || top === undefined) return undefined;
  return { index: from + by, viewOffset: offset - list.getFirstItemOffset() - top };
}

/**
 * Keeps the rows in view where they are when others come, go or change places, and goes to the top
 * when `showing` changes. Call what it returns with a row that is touched: that one stays if it can.
 * FlashList's own anchoring follows the first row in view, even when that is the one that moved.
 */
export function useHeldPlace<Row extends { id: string }>(
  list: RefObject<FlashListRef<Row> | null>,
  rows: readonly Row[],
  showing: string | undefined,
): (id: string) => void {
  const touchedId = useRef<string>(undefined);
  const shown = useRef(showing);
  // Before the list is given the new rows, as it then forgets where the old ones were.
  const place = useMemo(
    () =>
      shown.current === showing ? placeAmong(list.current, rows, touchedId.current) : undefined,
    [list, rows, showing],
  );
  useLayoutEffect(() => {
    if (place) void list.current?.scrollToIndex({ ...place, animated: false });
  }, [list, place]);
  useLayoutEffect(() => {
    shown.current = showing;
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [list, showing]);
  return (id) => void (touchedId.current = id);
}
