import type { Category, Floor, Point } from "@ggr/domain/content/map";
import { gameCoordinates } from "@ggr/domain/mapView/coordinates";
import { regionAt } from "@ggr/domain/mapView/places";
import i18next from "i18next";
import type { MapSession } from "./session";

export interface DescribedMarker {
  id: string;
  title: string;
  category: Category | undefined;
  /** Null on a map with one floor. */
  floorName: string | null;
  regionName: string | null;
  position: string;
}

/** Undefined for a marker that the map's table does not hold. */
export function describeMarker(
  { map, markers, places }: MapSession,
  index: number,
): DescribedMarker | undefined {
  if (!markers || index < 0) return undefined;
  const category = map.categories.find(({ id }) => id === markers.categoryId(index));
  const floor = map.floors.find(({ id }) => id === markers.floorId(index));
  const point = markers.point(index);
  return {
    id: markers.id(index),
    title: markers.title(index) || (category?.name ?? ""),
    category,
    floorName: floorNameOn(map, markers.floorId(index)),
    regionName: regionAt(places, markers.floorId(index), point),
    position: positionOn(floor, point),
  };
}

/** In the game's own coordinates, where the floor has them. */
export function positionOn(floor: Floor | undefined, point: Point): string {
  const own = floor && gameCoordinates(floor, point);
  const [x, y] = own ?? point.map((share) => Math.round(share * 100));
  return i18next.t(own ? "map:list.coordinates" : "map:list.position", { x, y });
}

export function floorNameOn({ floors }: MapSession["map"], floorId: string): string | null {
  return floors.length > 1 ? (floors.find(({ id }) => id === floorId)?.name ?? null) : null;
}

/** The parts that there are, on one line. */
export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
