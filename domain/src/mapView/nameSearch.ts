import type { Category } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import { fold } from "../text/fold";
import { matches } from "../text/search";
import type { Place } from "./places";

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

/**
 * Searches every name on a map, whatever is filtered out, and then the markers of categories with
 * such a name. Among equally good matches, the player's floor comes first.
 */
export function nameSearch(
  table: MarkerTable,
  categories: readonly Pick<Category, "id" | "name">[],
  places: readonly Place[],
): (terms: readonly string[], floorId: string) => MapEntry[] {
  const placeKeys = places.map(({ title }) => fold(title));
  const categoryKeys = new Map(categories.map(({ id, name }) => [id, fold(name)]));

  return (terms, floorId) => {
    if (terms.length === 0) return [];
    const keys = foldTitles(table);
    const phrase = terms.join(" ");
    const ranks = Array.from({ length: 2 * (MATCH.category + 1) }, (): MapEntry[] => []);
    const add = (entry: MapEntry, match: number, here: boolean): void =>
      void ranks[2 * match + Number(!here)]!.push(entry);

    places.forEach((place, at) => {
      const key = placeKeys[at]!;
      if (matches(key, terms)) add(place, closeness(key, phrase), place.floorId === floorId);
    });
    const floor = table.floorIds.indexOf(floorId);
    const named = table.categoryIds.map((id) => matches(categoryKeys.get(id) ?? "", terms));
    keys.forEach((key, index) => {
      const here = table.floor[index] === floor;
      if (matches(key, terms)) add(index, closeness(key, phrase), here);
      else if (named[table.category[index]!]) add(index, MATCH.category, here);
    });
    return ([] as MapEntry[]).concat(...ranks);
  };
}

const folded = new WeakMap<MarkerTable, string[]>();

/** The slow part of a first search, which a caller can have done before the player types. */
export function foldTitles(table: MarkerTable): string[] {
  if (!folded.has(table)) {
    folded.set(
      table,
      Array.from({ length: table.count }, (_, index) => fold(table.title(index))),
    );
  }
  return folded.get(table)!;
}
