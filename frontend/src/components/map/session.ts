import type { Floor, GameMap, MapShapes, Point, Region, Zone } from "@ggr/domain/content/map";
import { isWithin, WHOLE_FLOOR } from "@ggr/domain/map/geometry";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { LiveMarkers } from "@ggr/domain/mapView/liveMarkers";
import { currentStep, followingAt, type MapPath } from "@ggr/domain/mapView/paths";
import { type Place, placesOf } from "@ggr/domain/mapView/places";
import { floorOf } from "@ggr/domain/mapView/visibility";
import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useMapShapes, useMarkerTable } from "../../data/maps/maps";
import { type RememberedView, useViewPart } from "../../data/mapView/mapView";
import { useLiveMarkers } from "../../data/mapView/useLiveMarkers";
import { usePaths } from "../../data/mapView/usePaths";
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

/** The sheets about one spot of the map, which close when the player goes somewhere else. */
export const OF_A_SPOT: Panel["kind"][] = ["marker", "stack", "zone"];

/** A few markers that the map shows alone, such as a page's, until the player lifts that. */
export interface ChosenMarkers {
  /** What its chip says. */
  label: string;
  /** On any of the game's maps. The view is fitted to them whenever this is another array. */
  ids: readonly string[];
  isOn: boolean;
  setOn(on: boolean): void;
  /** Shows those that are on another map. */
  openMap(mapId: string): void;
}

/**
 * An open map: what it holds, how the player has it, and the moves that its parts share. A tick or
 * a change of filter makes no new session; what shows those listens to `live`.
 */
export interface MapSession extends Pick<RememberedView, "change"> {
  map: GameMap;
  floor: Floor;
  region: Region | undefined;
  markers: MarkerTable | undefined;
  live: LiveMarkers | undefined;
  shapes: MapShapes | undefined;
  places: Place[];
  remembered: RememberedView;
  chosen: ChosenMarkers | undefined;
  paths: MapPath[];
  /** The path being followed, and the step on it. */
  followed: { path: MapPath; step: number } | null;
  canvas: RefObject<MapCanvasHandle | null>;
  panel: Panel | null;
  open(panel: Panel): void;
  close(): void;
  /** Moves to the marker, on its floor. */
  flyToMarker(id: string, options?: { animate?: boolean }): void;
  showFloor(floorId: string): void;
  /** Without a region, the whole floor. */
  showRegion(region: Region | undefined): void;
  showPlace(place: Place): void;
  goToStep(path: MapPath, step: number): void;
}

/** A session whose markers have arrived. */
export type LoadedSession = MapSession & { markers: MarkerTable; live: LiveMarkers };

export function useMapSession(
  map: GameMap,
  remembered: RememberedView,
  chosen?: ChosenMarkers,
): MapSession {
  const { change } = remembered;
  const onlyIds = chosen?.isOn ? chosen.ids : undefined;
  const only = useMemo(() => onlyIds && new Set(onlyIds), [onlyIds]);
  const live = useLiveMarkers(map, useMarkerTable(map.id).data, remembered, only);
  const markers = live?.table;
  const shapes = useMapShapes(map.id).data;
  const places = useMemo(() => placesOf(map, shapes), [map, shapes]);
  const paths = usePaths(map, markers, shapes);
  const followed = useFollowed(paths, remembered);
  const canvas = useRef<MapCanvasHandle>(null);
  const [panel, setPanel] = useState<Panel | null>(null);
  const floor = floorOf(map, useViewPart(remembered, "floorId"));
  const regionId = useViewPart(remembered, "regionId");
  const region = map.regions.find(({ id, floorId }) => id === regionId && floorId === floor.id);

  useFocusEffect(useCallback(() => dismissTickNotice, []));

  const open = useCallback((next: Panel) => {
    dismissTickNotice();
    setPanel(next);
  }, []);

  const leaveSpot = (): void =>
    setPanel((was) => (was && OF_A_SPOT.includes(was.kind) ? null : was));

  const flyToMarker: MapSession["flyToMarker"] = (id, options) => {
    const index = markers?.indexOf(id) ?? -1;
    if (!markers || index < 0) return;
    const point = markers.point(index);
    const leavesRegion = region && !isWithin(region.bounds, ...point);
    change({ floorId: markers.floorId(index), ...(leavesRegion && { regionId: null }) });
    canvas.current?.flyTo(point, options);
  };

  const showRegion: MapSession["showRegion"] = (picked) => {
    if (picked) leaveSpot();
    change({ floorId: picked?.floorId ?? floor.id, regionId: picked?.id ?? null });
    canvas.current?.fitBounds(picked?.bounds ?? WHOLE_FLOOR);
  };

  return {
    map,
    floor,
    region,
    markers,
    live,
    shapes,
    places,
    remembered,
    chosen,
    paths,
    followed: only ? null : followed,
    canvas,
    panel,
    change,
    open,
    close: () => setPanel(null),
    flyToMarker,
    showFloor(floorId) {
      if (floorId !== floor.id) leaveSpot();
      change({ floorId });
    },
    showRegion,
    showPlace(place) {
      change({ floorId: place.floorId, regionId: place.kind === "region" ? place.id : null });
      setPanel(place.kind === "zone" ? { kind: "zone", zone: place.zone } : null);
      if (place.kind === "label") canvas.current?.flyTo(place.point);
      else canvas.current?.fitBounds(place.bounds);
    },
    goToStep(path, step) {
      chosen?.setOn(false);
      change({ following: followingAt(path, step) });
      flyToMarker(path.steps[step]!.id);
    },
  };
}

function useFollowed(paths: MapPath[], remembered: RememberedView): MapSession["followed"] {
  const following = useViewPart(remembered, "following");
  const followed = useMemo(() => {
    const path = paths.find(({ kind, id }) => kind === following?.kind && id === following.id);
    return path && following ? { path, step: currentStep(path, following) } : null;
  }, [paths, following]);

  // A view that holds only a number is tied to its marker before an edit can move that.
  const isTied = following?.stepId !== undefined;
  useEffect(() => {
    if (followed && !isTied)
      remembered.change({ following: followingAt(followed.path, followed.step) });
  }, [followed, isTied, remembered]);
  return followed;
}
