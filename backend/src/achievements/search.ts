import { achievementEntry } from "@ggr/domain/achievements/achievementRow";
import type { AchievementRow } from "@ggr/domain/api/achievements";
import type { BrowsePage, BrowseQuery } from "@ggr/domain/api/guides";
import { type Found, Listing } from "@ggr/domain/listing/listing";
import { searchTerms } from "@ggr/domain/text/search";
import { perCatalogue } from "../cache/contentCache";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { giveWay, mapInTurns } from "../giveWay";
import { listedGames } from "../guides/browse";
import { pageFound, pageOf } from "../listing/paging";
import { findHits, type Hit, searchIndex, type SearchIndex } from "./searchIndex";

const ORDER = "achievements";
const MOST_MISSPELT = 3;

const gameListing = perCatalogue(async (db) => {
  const games = (await listedGames(db)).filter(({ guide }) => guide.achievementCount > 0);
  return new Listing(
    await mapInTurns(games, ({ guide }) =>
      achievementEntry({ id: guide.id, game: guide, achievement: null }),
    ),
  );
});

/** One that a publish has just removed is left out. */
async function rowsOf(db: Db, hits: Hit[]): Promise<AchievementRow[]> {
  if (hits.length === 0) return [];
  const stored = await db
    .selectFrom("achievements")
    .select(["id", "record"])
    .where(
      "id",
      "in",
      hits.map(({ id }) => id),
    )
    .execute();
  const records = new Map(stored.map(({ id, record }) => [id, record]));
  return hits.flatMap(({ id, game }) => {
    const record = records.get(id);
    return record ? [{ id, game, achievement: fromJson(record) }] : [];
  });
}

/** The query with its unknown words mended, if that finds something. */
async function suggest(index: SearchIndex, terms: string[]): Promise<string | undefined> {
  const mended: string[] = [];
  let misspelt = 0;
  for (const term of terms) {
    await giveWay();
    const isKnown = index.words.has(term);
    const word = isKnown ? term : ++misspelt <= MOST_MISSPELT && index.dictionary.nearest(term);
    if (!word) return undefined;
    mended.push(word);
  }
  if (misspelt === 0) return undefined;
  const query = mended.join(" ");
  return findHits(index, searchTerms(query), "", 0).total > 0 ? query : undefined;
}

/** Matching games come first, and then achievements. */
async function search(
  db: Db,
  query: string,
  after: string,
  limit: number,
): Promise<Found<AchievementRow>> {
  const [listing, index] = await Promise.all([gameListing(db), searchIndex(db)]);
  await giveWay();
  const games = listing.find(query, after, limit, false);
  const terms = searchTerms(query);
  const room = limit - games.items.length;
  const { hits, total } = findHits(index, terms, after, room + 1);
  const shown = hits.slice(0, room);
  const lastGame = games.items.at(-1);
  const lastPlace = shown.at(-1)?.place ?? (lastGame && achievementEntry(lastGame).place);
  const isEmpty = games.total + total === 0;
  return {
    items: [...games.items, ...(await rowsOf(db, shown))],
    total: games.total + total,
    nextAfter: games.nextAfter ?? (hits.length > room ? lastPlace : undefined),
    suggestion: isEmpty
      ? ((await suggest(index, terms)) ?? listing.find(query).suggestion)
      : undefined,
  };
}

export async function browseAchievements(
  db: Db,
  query: BrowseQuery,
): Promise<BrowsePage<AchievementRow>> {
  if (!query.q.trim()) return pageOf(await gameListing(db), ORDER, query);
  return pageFound(ORDER, query, (after) => search(db, query.q, after, query.limit));
}
