import type { GameMap, MapShapes } from "@ggr/domain/content/map";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import { type MapPath, pathsOn } from "@ggr/domain/mapView/paths";
import { useMemo } from "react";
import { useChecklists } from "../checklists/checklists";

export function usePaths(
  map: GameMap,
  markers: MarkerTable | undefined,
  shapes: MapShapes | undefined,
): MapPath[] {
  const checklists = useChecklists(map.gameId).data?.items;
  return useMemo(
    () => (markers ? pathsOn(markers, shapes?.routes ?? [], checklists ?? []) : []),
    [markers, shapes, checklists],
  );
}
