import type { Work } from "@ggr/domain/chunks";
import type { GameMap } from "@ggr/domain/content/map";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import { LiveCounts } from "@ggr/domain/mapView/liveCounts";
import { LiveMarkers } from "@ggr/domain/mapView/liveMarkers";
import { filterOf } from "@ggr/domain/mapView/visibility";
import { useCallback, useLayoutEffect, useMemo, useReducer, useSyncExternalStore } from "react";
import { foundWithin, isFound, onTicks } from "../progress/ticks";
import { useVeil } from "../spoilers/horizon";
import { useWork } from "../useWork";
import type { RememberedView } from "./mapView";

/** The table's markers, following the player's ticks and filter. Undefined until they are counted. */
export function useLiveMarkers(
  map: GameMap,
  table: MarkerTable | undefined,
  remembered: RememberedView,
  only?: ReadonlySet<string>,
): LiveMarkers | undefined {
  const veiled = useVeil(map.gameId)?.hiddenMarkers();
  const [recounts, recount] = useReducer((count: number) => count + 1, 0);
  const live = useMemo(
    () => table && new LiveMarkers(new LiveCounts(table), filterOf(map, remembered.view)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the filter follows the rest
    [table, recounts],
  );

  useLayoutEffect(
    () => onTicks((changes) => (changes === "all" ? recount() : live?.tick(changes))),
    [live],
  );
  useLayoutEffect(() => {
    const follow = (): void => live?.setFilter({ ...filterOf(map, remembered.view), only, veiled });
    follow();
    return remembered.subscribe(follow);
  }, [live, map, remembered, only, veiled]);

  const ready = useWork(useCallback(() => counted(live), [live]));
  // Nothing is drawn until it is known what to veil.
  return veiled && ready;
}

function* counted(live: LiveMarkers | undefined): Work<LiveMarkers | undefined> {
  if (live) yield* live.open([...foundWithin(live.table.mapId).keys()], isFound);
  return live;
}

const NEVER = (): (() => void) => () => {};

/** Renders again when a plain value worked out from the live markers changes. */
export function useLive<Value>(live: LiveMarkers | undefined, select: () => Value): Value {
  return useSyncExternalStore(live?.subscribe ?? NEVER, select);
}
