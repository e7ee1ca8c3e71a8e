import type { MapRow } from "../api/guides";
import type { Guide } from "../content/guide";
import type { GameMap } from "../content/map";
import { hashText } from "../hash";
import { searchKey } from "../text/search";
import { sortKey } from "../text/sortKey";
import { placeOf } from "./guideOrder";
import type { Entry } from "../listing/listing";

export function toMapRow(map: GameMap, game: Guide): MapRow {
  // The address changes with the picture, as devices keep pictures by their address.
  const drawnFrom = [
    game.contentUpdatedAt,
    map.isExtra,
    map.openingFloorId,
    map.tileUrlTemplate,
  ].join();
  return {
    id: map.id,
    gameId: game.id,
    name: map.name,
    gameTitle: game.title,
    publisher: game.publisher,
    otherNames: game.otherNames,
    coverUrl: game.coverUrl,
    pictureUrl: `/api/maps/${encodeURIComponent(map.id)}/picture?v=${hashText(drawnFrom)}`,
    isExtra: map.isExtra,
    markerCount: map.markerCount,
    extraMarkerCount: map.categories.reduce(
      (sum, { isExtra, markerCount }) => sum + (isExtra ? markerCount : 0),
      0,
    ),
    categoryCount: map.categories.length,
    floorCount: map.floors.length,
    regionCount: map.regions.length,
    zoneCount: map.zoneCount ?? 0,
    routeCount: map.routeCount ?? 0,
  };
}

/** Maps go by their game's title, with a game's free maps before its extras, and then by name. */
export function mapEntry(row: MapRow, storedSearchKey?: string): Entry<MapRow> {
  const texts = [row.name, row.gameTitle, row.publisher, ...(row.otherNames ?? [])];
  const order = [sortKey(row.gameTitle), row.gameId, row.isExtra ? "1" : "0", sortKey(row.name)];
  return {
    row,
    texts,
    areNames: true,
    searchKey: storedSearchKey ?? searchKey(...texts),
    place: placeOf(order, row.id),
  };
}

/** A player's ticks outlive their markers, and those of markers that are gone or locked do not count. */
export function countFound(
  ticks: ReadonlyMap<string, unknown>,
  uncountedIds: readonly string[],
): number {
  return ticks.size - uncountedIds.filter((id) => ticks.has(id)).length;
}
