import { inChunks, type Work } from "../chunks";
import type { Category } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import { fold } from "../text/fold";
import { CLOSENESS, type Phrase } from "../text/phrase";
import { matches } from "../text/search";
import type { LiveMarkers } from "./liveMarkers";
import type { Place } from "./places";
import type { Hindrance } from "./visibility";

/** A marker's index in its table, or a place. */
export type MapEntry = number | Place;

/** A marker that is found by its category comes after every name. */
const BY_CATEGORY = CLOSENESS.anywhere + 1;

/** Among equally good matches: those in sight, those on another floor, and those filtered out. */
const SIGHT: Record<Hindrance, number> = { floor: 1, found: 2, category: 2, veiled: 2 };
const SIGHTS = 3;

/** Searches every name on a map, and then the markers of categories with such a name. */
export function* searchNames(
  markers: LiveMarkers,
  categories: readonly Pick<Category, "id" | "name">[],
  places: readonly Place[],
  phrase: Phrase,
): Work<MapEntry[]> {
  const { terms } = phrase;
  if (terms.length === 0) return [];
  const { table, filter } = markers;
  const keys = yield* foldTitles(table);
  const ranks = Array.from({ length: SIGHTS * (BY_CATEGORY + 1) }, (): MapEntry[] => []);

  yield* inChunks(places.length, (start, end) => {
    for (const place of places.slice(start, end)) {
      const match = phrase.closeness(fold(place.title));
      const sight = place.floorId === filter.floorId ? 0 : SIGHT.floor;
      if (match >= 0) ranks[SIGHTS * match + sight]!.push(place);
    }
  });
  const names = new Map(categories.map(({ id, name }) => [id, fold(name)]));
  const named = table.categoryIds.map((id) => matches(names.get(id) ?? "", terms));
  const hindranceOf = markers.rule();
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const byName = phrase.closeness(keys[marker]!);
      if (byName < 0 && !named[table.category[marker]!]) continue;
      const match = byName < 0 ? BY_CATEGORY : byName;
      const hindrance = hindranceOf(marker);
      ranks[SIGHTS * match + (hindrance ? SIGHT[hindrance] : 0)]!.push(marker);
    }
  });
  return ([] as MapEntry[]).concat(...ranks);
}

const folded = new WeakMap<MarkerTable, string[]>();

/** The slow part of a first search. What one caller has done of it, the next does not repeat. */
export function* foldTitles(table: MarkerTable): Work<string[]> {
  const keys = folded.get(table) ?? [];
  folded.set(table, keys);
  yield* inChunks(table.count, (_, end) => {
    while (keys.length < end) keys.push(fold(table.title(keys.length)));
  });
  return keys;
}
