import type { DatabaseIndex } from "../api/database";
import type { HitOf } from "../api/search";
import { inChunks, type Work } from "../chunks";
import type { Achievement } from "../content/achievement";
import { fold } from "../text/fold";
import { type KeyList, listKeys } from "../text/keyList";
import { searchKey } from "../text/search";

export type EntryKind = "item" | "creature" | "achievement";

/** A hit in waiting, and its folded name. */
export interface NamedEntry {
  hit: HitOf<EntryKind>;
  key: string;
  /** An achievement lies as far on as the page that tells how to earn it. */
  pageId?: string | null;
}

/** Each entry's key also has the words by which it is found less well than by its name. */
export type EntryList = KeyList & { entries: NamedEntry[] };

export type EntryNames = Record<EntryKind, EntryList>;

export function* indexEntries(
  { items, creatures }: DatabaseIndex,
  achievements: readonly Achievement[],
): Work<EntryNames> {
  return {
    item: yield* named(items, ({ id, name, category }) => {
      return { kind: "item", id, title: name, snippet: category, isAhead: false };
    }),
    creature: yield* named(creatures, ({ id, name, types }) => {
      return { kind: "creature", id, title: name, snippet: types.join(" · "), isAhead: false };
    }),
    achievement: yield* named(
      acrossPlatforms(achievements),
      (copies) => {
        const { id, name, requirement } = copies[0]!;
        return {
          kind: "achievement",
          id,
          title: name,
          snippet: requirement,
          isAhead: false,
          achievementIds: copies.map((copy) => copy.id),
          isSecret: copies.some(({ isSecret }) => isSecret),
        };
      },
      ([first]) => first!.guidePageId,
    ),
  };
}

function* named<Row>(
  rows: readonly Row[],
  hitOf: (row: Row) => HitOf<EntryKind>,
  pageOf?: (row: Row) => string | null,
): Work<EntryList> {
  const keys: string[] = [];
  const entries: NamedEntry[] = [];
  yield* inChunks(rows.length, (start, end) => {
    for (const row of rows.slice(start, end)) {
      const hit = hitOf(row);
      keys.push(searchKey(hit.title, hit.snippet));
      entries.push({ hit, key: fold(hit.title), pageId: pageOf?.(row) });
    }
  });
  return { entries, ...(yield* listKeys(keys)) };
}

function acrossPlatforms(achievements: readonly Achievement[]): Achievement[][] {
  const alike = new Map<string, Achievement[]>();
  for (const achievement of achievements) {
    const words = `${achievement.name}\n${achievement.requirement}`;
    const copies = alike.get(words);
    if (copies) copies.push(achievement);
    else alike.set(words, [achievement]);
  }
  return [...alike.values()];
}
