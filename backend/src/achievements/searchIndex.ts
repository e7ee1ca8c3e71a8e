import { achievementPlace } from "@ggr/domain/achievements/achievementRow";
import type { Guide } from "@ggr/domain/content/guide";
import { fold } from "@ggr/domain/text/fold";
import { compareKeys } from "@ggr/domain/text/sortKey";
import { perCatalogue } from "../cache/contentCache";
import { currentRevisions } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { readInTurns } from "../db/inBatches";
import { fromJson } from "../db/json";
import { giveWay } from "../giveWay";
import { listedGames } from "../guides/browse";
import { Dictionary, hasWord, type IndexedRows } from "./wordIndex";

/** Keys hold no punctuation, so each run of it is indexed as a word, for a query such as "%". */
const SYMBOLS = /[^\p{L}\p{N}\p{M}\s]+/gu;

interface IndexedGame extends IndexedRows {
  game: Guide;
  revision: number;
  /** Its folded title. */
  title: string;
  /** What each of its achievements' places begins with; the rest is the achievement's id. */
  place: string;
  ids: string[];
}

export interface SearchIndex {
  dictionary: Dictionary;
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
  dictionary.index([title.match(/\S+/g) ?? []]);
  return {
    ...dictionary.index(rows.map(({ words }) => words)),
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
  return { dictionary, games: games.sort((a, b) => compareKeys(a.place, b.place)) };
});

/**
 * The achievements that have every term, in their own text or their game's title. One term at
 * least must be their own, or a title alone would bury the matches under its game's whole list.
 */
export async function findHits(
  { dictionary, games }: SearchIndex,
  terms: readonly string[],
  after: string,
  limit: number,
): Promise<{ hits: Hit[]; total: number }> {
  const wanted: { term: string; flags: Uint8Array }[] = [];
  // The longest comes first, as the likeliest to be lacking.
  for (const term of [...terms].sort((a, b) => b.length - a.length)) {
    await giveWay();
    const flags = dictionary.holders(term);
    if (!flags) return { hits: [], total: 0 };
    wanted.push({ term, flags });
  }
  const all = wanted.map(({ flags }) => flags);
  const hits: Hit[] = [];
  let total = 0;
  for (const indexed of games) {
    const { game, title, ids, place } = indexed;
    const needed = wanted.filter(({ term }) => !title.includes(term)).map(({ flags }) => flags);
    for (let row = 0; row < ids.length; row++) {
      if (!matches(indexed, row, needed, all)) continue;
      total++;
      if (hits.length < limit && place + ids[row] > after) {
        hits.push({ game, id: ids[row]!, place: place + ids[row] });
      }
    }
  }
  return { hits, total };
}

function matches(rows: IndexedRows, row: number, needed: Uint8Array[], all: Uint8Array[]): boolean {
  if (needed.length === 0) return all.some((flags) => hasWord(rows, row, flags));
  for (const flags of needed) if (!hasWord(rows, row, flags)) return false;
  return true;
}
