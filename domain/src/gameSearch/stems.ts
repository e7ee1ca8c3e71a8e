import { inChunks, type Work } from "../chunks";
import type { MarkerTable } from "../map/markerTable";
import { foldTitles } from "../mapView/nameSearch";

/** Fewer titles than this are better listed than gathered. */
const LEAST_TITLES = 5;

interface Family {
  stem: string;
  size: number;
}

type Stems = (string | undefined)[];

/** What one caller has done of the work, the next does not repeat. */
const known = new WeakMap<MarkerTable, { stems: Stems; work: Work }>();

/**
 * By marker, the folded words that begin many titles of its category, if any do. Editors tell one
 * thing's places apart by what follows its name: "Lost kite 4", "Sky iron north of the mill".
 */
export function* stemsOf(table: MarkerTable): Work<Stems> {
  if (!known.has(table)) {
    const stems: Stems = [];
    known.set(table, { stems, work: fillStems(table, stems) });
  }
  const { stems, work } = known.get(table)!;
  while (!work.next().done) yield;
  return stems;
}

function* fillStems(table: MarkerTable, stems: Stems): Work {
  const keys = yield* foldTitles(table);
  // By category, and then by first word.
  const byOpening = table.categoryIds.map(() => new Map<string, Family>());
  const byKey = new Map<string, Family>();
  const families: Family[] = [];
  const named = new Set<Family>();
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = keys[marker]!;
      let family = byKey.get(key);
      if (!family) {
        const ofCategory = byOpening[table.category[marker]!]!;
        const gap = key.indexOf(" ");
        const opening = gap < 0 ? key : key.slice(0, gap);
        family = ofCategory.get(opening) ?? { stem: key, size: 0 };
        family.stem = sharedWords(family.stem, key);
        if (++family.size === 1) ofCategory.set(opening, family);
        if (family.size === LEAST_TITLES) named.add(family);
        byKey.set(key, family);
      }
      families.push(family);
    }
  });
  const names = new Set(Array.from(named, ({ stem }) => stem).filter(Boolean));

  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = keys[marker]!;
      const { stem } = families[marker]!;
      stems.push(names.has(key) ? key : names.has(stem) ? stem : undefined);
    }
  });
}

function sharedWords(stem: string, key: string): string {
  let shared = stem;
  while (shared && !(key.startsWith(shared) && (key[shared.length] ?? " ") === " ")) {
    shared = shared.slice(0, Math.max(0, shared.lastIndexOf(" "))).trimEnd();
  }
  return shared;
}

/** The beginning of a title that folds to `key`, which is its stem or all of it. */
export function titleUpTo(title: string, key: string): string {
  const [words, count] = [title.split(/\s/), key.split(" ").length];
  return count < words.length ? words.slice(0, count).join(" ").replace(/[:,]$/, "") : title;
}
