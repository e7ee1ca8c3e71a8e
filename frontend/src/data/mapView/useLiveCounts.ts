import type { MarkerTable } from "@ggr/domain/map/markerTable";
import { LiveCounts } from "@ggr/domain/mapView/liveCounts";
import { useLayoutEffect, useMemo } from "react";
import { foundWithin, onTicks } from "../progress/ticks";

const foundOn = ({ mapId }: MarkerTable): Iterable<string> => foundWithin(mapId).keys();

/** One object that follows every tick. What shows its numbers calls `useProgressVersion`. */
export function useLiveCounts(table: MarkerTable | undefined): LiveCounts | undefined {
  const counts = useMemo(() => table && new LiveCounts(table, foundOn(table)), [table]);
  useLayoutEffect(() => {
    if (!table || !counts) return;
    return onTicks((changes) => {
      if (changes === "all") return counts.recount(foundOn(table));
      for (const { id, found } of changes) counts.setFound(id, found);
    });
  }, [table, counts]);
  return counts;
}
