import type { MarkerTable } from "@ggr/domain/map/markerTable";
import { LiveCounts } from "@ggr/domain/mapView/liveCounts";
import { useLayoutEffect, useMemo } from "react";
import { onProgress, progress } from "../progress/progress";

const foundOn = ({ mapId }: MarkerTable): Iterable<string> =>
  progress().within("found", mapId).keys();

/** One object that follows every tick. What shows its numbers calls `useProgressVersion`. */
export function useLiveCounts(table: MarkerTable | undefined): LiveCounts | undefined {
  const counts = useMemo(() => table && new LiveCounts(table, foundOn(table)), [table]);
  useLayoutEffect(() => {
    if (!table || !counts) return;
    return onProgress((changed) => {
      if (changed.length === 0) counts.recount(foundOn(table));
      for (const { kind, id, value } of changed) {
        if (kind === "found") counts.setFound(id, value !== null);
      }
    });
  }, [table, counts]);
  return counts;
}
