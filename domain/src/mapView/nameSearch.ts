import type { MarkerTable } from "../map/markerTable";
import { fold } from "../text/fold";
import { matches } from "../text/search";
import type { Place } from "./places";

/** A marker's index in its table, or a place. */
export type MapEntry = number | Place;

/**
 * Searches every name on a map, whatever is filtered out. Whole names come first, then names that
 * start with the query, then the rest; within each, the player's floor comes first.
 */
export function nameSearch(
  table: MarkerTable,
  places: readonly Place[],
): (terms: readonly string[], floorId: string) => MapEntry[] {
  const titles = places.map(({ title }) => title);
  for (let index = 0; index < table.count; index++) titles.push(table.title(index));
  const keys = titles.map(fold);

  return (terms, floorId) => {
    if (terms.length === 0) return [];
    const phrase = terms.join(" ");
    const ranks: MapEntry[][] = [[], [], [], [], [], []];
    for (let at = 0; at < keys.length; at++) {
      const key = keys[at]!;
      if (!matches(key, terms)) continue;
      const entry = at < places.length ? places[at]! : at - places.length;
      const floor = typeof entry === "number" ? table.floorId(entry) : entry.floorId;
      const closeness = key === phrase ? 0 : key.startsWith(phrase) ? 1 : 2;
      ranks[closeness * 2 + Number(floor !== floorId)]!.push(entry);
    }
    return ([] as MapEntry[]).concat(...ranks);
  };
}
