import type { Floor, GameMap, MapShapes, Point, Zone } from "@ggr/domain/content/map";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { LiveCounts, MarkerFilter } from "@ggr/domain/mapView/liveCounts";
import type { Place } from "@ggr/domain/mapView/places";
import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback, useMemo, useRef, useState } from "react";
import { useMapShapes, useMarkerTable } from "../../data/maps/maps";
import type { RememberedView } from "../../data/mapView/mapView";
import { useLiveCounts } from "../../data/mapView/useLiveCounts";
import { type MapPath, usePaths } from "../../data/mapView/usePaths";
import { dismissTickNotice } from "../../data/progress/ticks";
import type { MapCanvasHandle } from "../mapCanvas/types";

/** The one sheet that is open. `MapPanel` draws it. */
export type Panel =
  | { kind: "filters" | "reset" | "search" | "list" | "paths" | "locked" | "notes" }
  /** `stack` is every marker on its spot, when it was picked from those. */
  | { kind: "marker"; id: string; stack?: string[] }
  | { kind: "stack"; ids: string[] }
  | { kind: "placing"; point: Point }
  | { kind: "note"; id: string; point: Point }
  | { kind: "zone"; zone: Zone };

/** An open map: what it holds, how the player has it, and the moves that its parts share. */
export interface MapSession extends RememberedView {
  map: GameMap;
  floor: Floor;
  markers: MarkerTable | undefined;
  shapes: MapShapes | undefined;
  counts: LiveCounts | undefined;
  filter: MarkerFilter;
  paths: MapPath[];
  /** The path being followed, and the step on it. */
  followed: { path: MapPath; step: number } | null;
  canvas: RefObject<MapCanvasHandle | null>;
  panel: Panel | null;
  open(panel: Panel): void;
  close(): void;
  /** Moves to the marker, on its floor. */
  flyToMarker(id: string, options?: { animate?: boolean }): void;
  showPlace(place: Place): void;
  goToStep(path: MapPath, step: number): void;
}

/** A session whose markers have arrived. */
export type LoadedSession = MapSession & { markers: MarkerTable; counts: LiveCounts };

export function useMapSession(map: GameMap, remembered: RememberedView): MapSession {
  const { view, change } = remembered;
  const markers = useMarkerTable(map.id).data;
  const shapes = useMapShapes(map.id).data;
  const counts = useLiveCounts(markers);
  const paths = usePaths(map, markers, shapes);
  const canvas = useRef<MapCanvasHandle>(null);
  const [panel, setPanel] = useState<Panel | null>(null);

  useFocusEffect(useCallback(() => dismissTickNotice, []));

  const floor = map.floors.find(({ id }) => id === view.floorId) ?? map.floors[0]!;
  const { hiddenCategoryIds, foundMode, following } = view;
  const hiddenCategories = useMemo(() => new Set(hiddenCategoryIds), [hiddenCategoryIds]);
  const filter = useMemo(
    () => ({ floorId: floor.id, hiddenCategories, foundMode }),
    [floor.id, hiddenCategories, foundMode],
  );
  const followed = useMemo(() => {
    const path = paths.find(({ kind, id }) => kind === following?.kind && id === following.id);
    if (!path || !following) return null;
    return { path, step: Math.min(following.step, path.markerIds.length - 1) };
  }, [paths, following]);

  const flyToMarker: MapSession["flyToMarker"] = (id, options) => {
    const index = markers?.indexOf(id) ?? -1;
    if (!markers || index < 0) return;
    change({ floorId: markers.floorId(index) });
    canvas.current?.flyTo(markers.point(index), options);
  };

  return {
    ...remembered,
    map,
    floor,
    markers,
    shapes,
    counts,
    filter,
    paths,
    followed,
    canvas,
    panel,
    open(next) {
      dismissTickNotice();
      setPanel(next);
    },
    close: () => setPanel(null),
    flyToMarker,
    showPlace(place) {
      change({ floorId: place.floorId });
      setPanel(place.kind === "zone" ? { kind: "zone", zone: place.zone } : null);
      if (place.kind === "label") canvas.current?.flyTo(place.point);
      else canvas.current?.fitBounds(place.bounds);
    },
    goToStep({ kind, id, markerIds }, step) {
      change({ following: { kind, id, step } });
      flyToMarker(markerIds[step]!);
    },
  };
}

/** Undefined for a marker that the map's table does not hold. */
export function describeMarker(
  { map, markers }: MapSession,
  index: number,
): { id: string; title: string; category?: GameMap["categories"][number] } | undefined {
  if (!markers || index < 0) return undefined;
  const category = map.categories.find(({ id }) => id === markers.categoryId(index));
  return { id: markers.id(index), title: markers.title(index) || (category?.name ?? ""), category };
}
