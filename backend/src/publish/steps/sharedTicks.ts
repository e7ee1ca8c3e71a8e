import type { Creature, Item } from "@ggr/domain/content/database";
import type { FormerTick } from "@ggr/domain/content/goals";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { fromJson, type Json } from "../../db/json";
import type { StoredPlaythrough } from "../../db/tables/playthrough";
import type { BuiltMap } from "../maps/readMaps";
import type { Walkthrough } from "./readSteps";

/** By a thing's own id: the marker whose tick it shares. */
export type SharedTicks = StoredPlaythrough["sharedTicks"];

export function collectibleMarkerIds(maps: BuiltMap[]): Set<string> {
  return new Set(
    maps.flatMap(({ map, markers }) => {
      const categoryIds = new Set(map.categories.filter(isCollectible).map(({ id }) => id));
      return markers.filter(({ categoryId }) => categoryIds.has(categoryId)).map(({ id }) => id);
    }),
  );
}

/** An item or creature is its marker's tick when that one collectible marker is its only source. */
export function sharedTicksOf(
  { pages }: Walkthrough,
  entries: (Item | Creature)[],
  collectibleIds: ReadonlySet<string>,
): SharedTicks {
  const shared: SharedTicks = {};
  for (const { id, markerId } of pages.flatMap(({ steps }) => steps)) {
    if (markerId) shared[id] = markerId;
  }
  for (const { id, markerIds } of entries) {
    const [only = "", other] = markerIds;
    if (!other && collectibleIds.has(only)) shared[id] = only;
  }
  return shared;
}

/**
 * What no longer shares a marker's tick, so that devices can hand it the tick that it showed. From
 * one marker to another nothing is handed on: the second may be something that was never found.
 */
export function formerTicksAfter(
  stored: Json<StoredPlaythrough> | undefined,
  { sharedTicks: shared }: StoredPlaythrough,
  now: Date,
): FormerTick[] {
  const previous = stored ? fromJson(stored) : undefined;
  const ended = Object.entries(previous?.sharedTicks ?? {}).map(([id, markerId]) => {
    return { id, markerId, until: now.getTime() };
  });
  return [...(previous?.formerTicks ?? []), ...ended].filter(({ id }) => !(id in shared));
}
