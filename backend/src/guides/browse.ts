import type { BrowsePage, GuideQuery } from "@ggr/domain/api/guides";
import type { Guide } from "@ggr/domain/content/guide";
import { GUIDE_SORTS, guideEntry } from "@ggr/domain/guides/guideOrder";
import { Listing } from "@ggr/domain/listing/listing";
import { currentRevisions } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { perCatalogue } from "../cache/contentCache";
import { pageOf } from "../listing/paging";

// Rows are searched in memory, by the code that the app runs offline, so the two cannot disagree.
export const listedGames = perCatalogue(async (db) => {
  const rows = await db
    .selectFrom("games")
    .select(["record", "searchKey", "titleKey", "publisherKey"])
    .where("listed", "=", 1)
    .execute();
  return rows.map(({ record, ...keys }) => ({ guide: fromJson(record), keys }));
});

/** Makes a searched, sorted and paged list of the published games that pass a test. Call it once. */
export function gameList(
  includes: (game: Guide) => boolean,
): (db: Db, query: GuideQuery) => Promise<BrowsePage<Guide>> {
  const listings = new Map(
    GUIDE_SORTS.map((sort) => [
      sort,
      perCatalogue(async (db) => {
        const games = (await listedGames(db)).filter(({ guide }) => includes(guide));
        return new Listing(games.map(({ guide, keys }) => guideEntry(guide, sort, keys)));
      }),
    ]),
  );
  return async (db, query) => {
    const revision = (await currentRevisions(db)).catalogue;
    return { ...pageOf(await listings.get(query.sort)!(db), query.sort, query), revision };
  };
}

export const listGuides = gameList((game) => game.pageCount > 0);
