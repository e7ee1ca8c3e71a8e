import type { GameMap, MapShapes } from "@ggr/domain/content/map";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { Following } from "@ggr/domain/mapView/view";
import { useMemo } from "react";
import { useChecklists } from "../checklists/checklists";

/** A route, or the part of a checklist that lies on this map: something to follow step by step. */
export interface MapPath extends Pick<Following, "kind" | "id"> {
  name: string;
  markerIds: string[];
  /** A route's words for each marker. */
  texts?: string[];
}

export function usePaths(
  map: GameMap,
  markers: MarkerTable | undefined,
  shapes: MapShapes | undefined,
): MapPath[] {
  const checklists = useChecklists(map.gameId).data?.items;
  return useMemo(() => {
    if (!markers) return [];
    const isHere = (id: string): boolean => markers.indexOf(id) >= 0;
    const routes = (shapes?.routes ?? []).map(({ id, name, steps }): MapPath => {
      const here = steps.filter(({ markerId }) => isHere(markerId));
      const markerIds = here.map(({ markerId }) => markerId);
      return { kind: "route", id, name, markerIds, texts: here.map(({ text }) => text) };
    });
    const lists = (checklists ?? []).map(({ id, name, locationIds }): MapPath => ({
      kind: "checklist",
      id,
      name,
      markerIds: locationIds.filter(isHere),
    }));
    return [...routes, ...lists].filter(({ markerIds }) => markerIds.length > 0);
  }, [markers, shapes, checklists]);
}
