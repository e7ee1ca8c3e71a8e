import { inChunks, type Work } from "../chunks";
import type { MarkerTable } from "../map/markerTable";
import { foldTitles, type MapEntry } from "../mapView/nameSearch";
import type { Place } from "../mapView/places";
import { fold } from "../text/fold";
import type { Phrase } from "../text/phrase";
import { stemsOf } from "./stems";

/** The markers that have one title or one stem, which is `key`. */
export interface Namesakes {
  key: string;
  markers: number[];
}

export type Gathered = Place | Namesakes;

/** An open map's search results, in their order. A name is ahead when all of its markers are. */
export function* gatherByName(
  table: MarkerTable,
  entries: readonly MapEntry[],
  phrase: Phrase,
  isAhead: (marker: number) => boolean,
): Work<{ inView: Gathered[]; ahead: Gathered[] }> {
  const [titles, stems] = [yield* foldTitles(table), yield* stemsOf(table)];
  const all: Gathered[] = [];
  const byName = new Map<string, Namesakes>();
  const seen = new Set<Gathered>();
  yield* inChunks(entries.length, (start, end) => {
    for (const entry of entries.slice(start, end)) {
      if (typeof entry !== "number") {
        all.push(entry);
        seen.add(entry);
        continue;
      }
      const stem = stems[entry];
      const key = stem && phrase.closeness(stem) >= 0 ? stem : titles[entry]!;
      const namesakes = byName.get(key) ?? { key, markers: [] };
      if (namesakes.markers.push(entry) === 1) all.push(namesakes);
      // Markers without a name have none in common.
      if (key) byName.set(key, namesakes);
      if (!isAhead(entry)) seen.add(namesakes);
    }
  });
  const sides = { inView: [] as Gathered[], ahead: [] as Gathered[] };
  yield* inChunks(all.length, (start, end) => {
    for (const each of all.slice(start, end)) sides[seen.has(each) ? "inView" : "ahead"].push(each);
  });
  return sides;
}

/** The ids of the markers that a search gathers under this name. */
export function* markersNamed(table: MarkerTable, name: string): Work<string[]> {
  const [titles, stems] = [yield* foldTitles(table), yield* stemsOf(table)];
  const wanted = fold(name);
  const ids: string[] = [];
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      if (titles[marker] === wanted || stems[marker] === wanted) ids.push(table.id(marker));
    }
  });
  return ids;
}
