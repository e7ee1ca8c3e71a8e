import type { GameMap, MapShapes, Point, Zone } from "../content/map";
import { type Bounds, boundsOf } from "../map/geometry";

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
