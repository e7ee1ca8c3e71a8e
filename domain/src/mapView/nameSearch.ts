import { inChunks, type Work } from "../chunks";
import type { Category } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import { fold } from "../text/fold";
import { matches } from "../text/search";
import type { LiveMarkers } from "./liveMarkers";
import type { Place } from "./places";
import type { Hindrance } from "./visibility";

/** A marker's index in its table, or a place. */
export type MapEntry = number | Place;

/** Best first. */
const MATCH = { name: 0, words: 1, beginning: 2, anywhere: 3, category: 4 };

function closeness(key: string, phrase: string): number {
  const at = key.indexOf(phrase);
  if (at < 0) return MATCH.anywhere;
  if (key.length === phrase.length) return MATCH.name;
  if (at > 0 && key[at - 1] !== " ") return MATCH.anywhere;
  const end = at + phrase.length;
  return end === key.length || key[end] === " " ? MATCH.words : MATCH.beginning;
}

/** Among equally good matches: those in sight, those on another floor, and those filtered out. */
const SIGHT: Record<Hindrance, number> = { floor: 1, found: 2, category: 2 };
const SIGHTS = 3;

/** Searches every name on a map, and then the markers of categories with such a name. */
export function* searchNames(
  markers: LiveMarkers,
  categories: readonly Pick<Category, "id" | "name">[],
  places: readonly Place[],
  terms: readonly string[],
): Work<MapEntry[]> {
  if (terms.length === 0) return [];
  const { table, filter } = markers;
  const keys = yield* foldTitles(table);
  const phrase = terms.join(" ");
  const ranks = Array.from({ length: SIGHTS * (MATCH.category + 1) }, (): MapEntry[] => []);

  yield* inChunks(places.length, (start, end) => {
    for (const place of places.slice(start, end)) {
      const key = fold(place.title);
      const sight = place.floorId === filter.floorId ? 0 : SIGHT.floor;
      if (matches(key, terms)) ranks[SIGHTS * closeness(key, phrase) + sight]!.push(place);
    }
  });
  const names = new Map(categories.map(({ id, name }) => [id, fold(name)]));
  const named = table.categoryIds.map((id) => matches(names.get(id) ?? "", terms));
  const hindranceOf = markers.rule();
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = keys[marker]!;
      const byName = matches(key, terms);
      if (!byName && !named[table.category[marker]!]) continue;
      const match = byName ? closeness(key, phrase) : MATCH.category;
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
