import type { GameMap, MapShapes, Point, Zone } from "../content/map";
import { type Bounds, boundsOf, isWithin, overlap } from "../map/geometry";
import { covers } from "../map/shapes";

/** Something named on a map that is not a marker. */
export type Place = { id: string; title: string; floorId: string } & (
  | { kind: "region" | "line"; bounds: Bounds }
  | { kind: "zone"; bounds: Bounds; zone: Zone }
  | { kind: "label"; point: Point }
);

export function placesOf(map: Pick<GameMap, "regions">, shapes: MapShapes | undefined): Place[] {
  const { zones = [], lines = [], labels = [] } = shapes ?? {};
  const places: Place[] = [];
  for (const { id, name: title, floorId, bounds } of map.regions) {
    places.push({ kind: "region", id, title, floorId, bounds });
  }
  for (const zone of zones) {
    const { id, title, floorId, polygon } = zone;
    if (title) places.push({ kind: "zone", id, title, floorId, bounds: boundsOf(polygon), zone });
  }
  for (const { id, text: title, floorId, x, y, arrowTo } of labels) {
    places.push({ kind: "label", id, title, floorId, point: arrowTo ?? [x, y] });
  }
  for (const { id, title, floorId, points } of lines) {
    if (title) places.push({ kind: "line", id, title, floorId, bounds: boundsOf(points) });
  }
  return places;
}

/** The name of the smallest region that holds a point, or else of the smallest zone that does. */
export function regionAt(places: readonly Place[], floorId: string, point: Point): string | null {
  const holding = places.flatMap((place) => {
    if (place.kind === "label" || place.kind === "line" || place.floorId !== floorId) return [];
    if (!isWithin(place.bounds, ...point)) return [];
    if (place.kind === "zone" && !covers(place.zone, point)) return [];
    const { left, top, right, bottom } = place.bounds;
    return { ...place, area: (right - left) * (bottom - top) };
  });
  holding.sort((a, b) => Number(a.kind === "zone") - Number(b.kind === "zone") || a.area - b.area);
  return holding[0]?.title ?? null;
}

/** Whether any of a place may lie within the bounds. */
export function touches(place: Place, bounds: Bounds): boolean {
  return overlap(place.kind === "label" ? boundsOf([place.point]) : place.bounds, bounds);
}
