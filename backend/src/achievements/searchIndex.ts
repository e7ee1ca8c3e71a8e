import { achievementPlace } from "@ggr/domain/achievements/achievementRow";
import type { Guide } from "@ggr/domain/content/guide";
import { fold } from "@ggr/domain/text/fold";
import { compareKeys } from "@ggr/domain/text/sortKey";
import { perCatalogue } from "../cache/contentCache";
import { currentRevisions } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { readInTurns } from "../db/inBatches";
import { fromJson } from "../db/json";
import { listedGames } from "../guides/browse";
import { Dictionary, type Lists, WordIndex } from "./wordIndex";

/** Keys hold no punctuation, so each run of it is indexed as a word, for a query such as "%". */
const SYMBOLS = /[^\p{L}\p{N}\p{M}\s]+/gu;

interface IndexedGame {
  game: Guide;
  revision: number;
  /** Its folded title. */
  title: string;
  /** What each of its achievements' places begins with; the rest is the achievement's id. */
  place: string;
  ids: string[];
  /** Each achievement's. */
  words: Lists;
}

export interface SearchIndex {
  dictionary: Dictionary;
  words: WordIndex;
  /** All the games' titles, to tell at once that a term is in none. */
  titles: string;
  /** A byte for each achievement, used again by every search. */
  scratch: Record<"hasAll" | "hasOwn" | "marks", Uint8Array>;
  /** In the order of their places. */
  games: IndexedGame[];
}

export interface Hit {
  game: Guide;
  id: string;
  place: string;
}

async function indexGame(
  db: Db,
  dictionary: Dictionary,
  game: Guide,
  revision: number,
): Promise<IndexedGame> {
  const stored = db
    .selectFrom("achievements")
    .select(["id", "position", "searchKey", "record"])
    .where("gameId", "=", game.id);
  const rows = await readInTurns(stored, ({ id, searchKey, record }) => {
    const { name, requirement } = fromJson(record);
    const symbols = `${name} ${requirement}`.match(SYMBOLS) ?? [];
    return { id, words: [...new Set([...(searchKey.match(/\S+/g) ?? []), ...symbols])] };
  });
  rows.sort((a, b) => compareKeys(a.id, b.id));
  const title = fold(game.title);
  // So that a misspelt title is mended too.
  dictionary.number([title.match(/\S+/g) ?? []]);
  return {
    words: dictionary.number(rows.map(({ words }) => words)),
    game,
    revision,
    title,
    place: achievementPlace(game, ""),
    ids: rows.map(({ id }) => id),
  };
}

/** After a publish, only the games that changed are read again. */
export const searchIndex = perCatalogue<SearchIndex>(async (db, previous) => {
  const revisions = (await currentRevisions(db)).games;
  const dictionary = previous?.dictionary ?? new Dictionary();
  const known = new Map(previous?.games.map((indexed) => [indexed.game.id, indexed]));
  const games: IndexedGame[] = [];
  for (const { guide } of await listedGames(db)) {
    if (guide.achievementCount === 0) continue;
    const revision = revisions.get(guide.id) ?? 0;
    const held = known.get(guide.id);
    games.push(
      held?.revision === revision ? held : await indexGame(db, dictionary, guide, revision),
    );
  }
  games.sort((a, b) => compareKeys(a.place, b.place));
  const words = await WordIndex.of(
    dictionary,
    games.map((indexed) => indexed.words),
  );
  const blank = (): Uint8Array => new Uint8Array(Math.ceil(words.rowCount / 4) * 4);
  const scratch = { hasAll: blank(), hasOwn: blank(), marks: blank() };
  return { dictionary, words, games, scratch, titles: games.map(({ title }) => title).join("\n") };
});

/** Four rows at a time, which is why the marks' length is a multiple of four. */
function combine(all: Uint8Array, marks: Uint8Array, how: "and" | "or"): void {
  const [into, from] = [new Uint32Array(all.buffer), new Uint32Array(marks.buffer)];
  if (how === "and") for (let at = 0; at < into.length; at++) into[at]! &= from[at]!;
  else for (let at = 0; at < into.length; at++) into[at]! |= from[at]!;
}

function markGames(games: IndexedGame[], term: string, marks: Uint8Array): void {
  let first = 0;
  for (const { title, ids } of games) {
    if (title.includes(term)) marks.fill(1, first, first + ids.length);
    first += ids.length;
  }
}

/**
 * 1 for each achievement that has every term, in its own text or its game's title. One term at
 * least must be its own, or a title alone would bury the matches under its game's whole list.
 */
function markMatches(
  { words, titles, games, scratch }: SearchIndex,
  terms: readonly string[],
): Uint8Array {
  const { hasAll, hasOwn, marks } = scratch;
  hasAll.fill(1);
  hasOwn.fill(0);
  // The longest come first, as the likeliest to end the search.
  for (const term of [...terms].sort((a, b) => b.length - a.length)) {
    words.mark(term, marks.fill(0));
    combine(hasOwn, marks, "or");
    if (titles.includes(term)) markGames(games, term, marks);
    combine(hasAll, marks, "and");
    if (countMarks(hasAll) === 0) break;
  }
  combine(hasAll, hasOwn, "and");
  return hasAll;
}

function countMarks(marks: Uint8Array): number {
  const fours = new Uint32Array(marks.buffer);
  let total = 0;
  // The multiplication adds the four bytes up into the highest.
  for (let at = 0; at < fours.length; at++) total += Math.imul(fours[at]!, 0x01010101) >>> 24;
  return total;
}

export function findHits(
  index: SearchIndex,
  terms: readonly string[],
  after: string,
  limit: number,
): { hits: Hit[]; total: number } {
  const marks = markMatches(index, terms);
  const hits: Hit[] = [];
  let [row, first] = [marks.indexOf(1), 0];
  for (const { game, ids, place } of index.games) {
    const end = first + ids.length;
    for (; row >= 0 && row < end && hits.length < limit; row = marks.indexOf(1, row + 1)) {
      const id = ids[row - first]!;
      if (place + id > after) hits.push({ game, id, place: place + id });
    }
    first = end;
  }
  return { hits, total: countMarks(marks) };
}
