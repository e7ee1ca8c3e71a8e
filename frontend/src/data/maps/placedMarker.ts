import type { MarkerDetail } from "@ggr/domain/api/maps";
import type { Category, Floor, GameMap, Point } from "@ggr/domain/content/map";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import type { MarkerTable, TableRow } from "@ggr/domain/map/markerTable";
import type { UseQueryResult } from "@tanstack/react-query";
import { isOffline } from "../api/client";
import { useGameMaps, useMarkerDetail, useMarkerTable } from "./maps";

/** A marker with what is needed to draw it where it is. */
export interface PlacedMarker {
  id: string;
  title: string;
  point: Point;
  map: GameMap;
  floor: Floor;
  category: Category | undefined;
}

function rowOf(table: MarkerTable | undefined, id: string): TableRow | undefined {
  const index = table?.indexOf(id) ?? -1;
  if (!table || index < 0) return undefined;
  const [x, y] = table.point(index);
  const title = table.title(index);
  return { id, title, x, y, floorId: table.floorId(index), categoryId: table.categoryId(index) };
}

/**
 * One marker, without the cost of its whole map. Only when the server is away does it turn to the
 * map's table, which the device may have kept.
 */
export function usePlacedMarker(id: string): {
  marker: PlacedMarker | undefined;
  detail: UseQueryResult<MarkerDetail>;
} {
  const detail = useMarkerDetail(id);
  const map = useGameMaps(gameOf(id)).data?.items.find((one) => one.id === ownerOf(id));
  const table = useMarkerTable(ownerOf(id), !detail.data && isOffline(detail.error)).data;
  const row = detail.data ?? (isOffline(detail.error) ? rowOf(table, id) : undefined);
  const floor = map?.floors.find((one) => one.id === row?.floorId);
  if (!map || !row || !floor) return { marker: undefined, detail };
  const category = map.categories.find((one) => one.id === row.categoryId);
  const title = row.title || (category?.name ?? "");
  return { marker: { id, title, point: [row.x, row.y], map, floor, category }, detail };
}
