import { inChunks, type Work } from "../chunks";
import type { MarkerTable } from "../map/markerTable";
import { foldTitles } from "../mapView/nameSearch";

/** Fewer titles than this are better listed than gathered. */
const LEAST_TITLES = 5;

interface Family {
  stem: string;
  size: number;
}

const known = new WeakMap<MarkerTable, (string | undefined)[]>();

/**
 * By marker, the folded words that begin many titles of its category, if any do. Editors tell one
 * thing's places apart by what follows its name: "Lost kite 4", "Sky iron north of the mill".
 */
export function* stemsOf(table: MarkerTable): Work<(string | undefined)[]> {
  const held = known.get(table);
  if (held) return held;
  const keys = yield* foldTitles(table);
  const byOpening = new Map<string, Family>();
  const byKey = new Map<string, Family>();
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = keys[marker]!;
      if (byKey.has(key)) continue;
      const opening = `${table.category[marker]} ${key.split(" ", 1)[0]}`;
      const family = byOpening.get(opening) ?? { stem: key, size: 0 };
      family.stem = sharedWords(family.stem, key);
      if (++family.size === 1) byOpening.set(opening, family);
      byKey.set(key, family);
    }
  });
  const named = new Set<string>();
  for (const { stem, size } of byOpening.values())
    if (stem && size >= LEAST_TITLES) named.add(stem);

  const stems: (string | undefined)[] = [];
  yield* inChunks(table.count, (start, end) => {
    for (const key of keys.slice(start, end)) {
      const { stem } = byKey.get(key)!;
      stems.push(named.has(key) ? key : named.has(stem) ? stem : undefined);
    }
  });
  known.set(table, stems);
  return stems;
}

function sharedWords(stem: string, key: string): string {
  let shared = stem;
  while (shared && !`${key} `.startsWith(`${shared} `)) {
    shared = shared.slice(0, Math.max(0, shared.lastIndexOf(" "))).trimEnd();
  }
  return shared;
}

/** The beginning of a title that folds to `key`, which is its stem or all of it. */
export function titleUpTo(title: string, key: string): string {
  const [words, count] = [title.split(/\s/), key.split(" ").length];
  return count < words.length ? words.slice(0, count).join(" ").replace(/[:,]$/, "") : title;
}
