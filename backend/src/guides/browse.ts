import type { BrowsePage, BrowseQuery, GuideQuery } from "@ggr/domain/api/guides";
import type { Guide } from "@ggr/domain/content/guide";
import { GUIDE_SORTS, guideEntry } from "@ggr/domain/guides/guideOrder";
import { Listing } from "@ggr/domain/listing/listing";
import { currentRevisions } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { perCatalogue } from "../cache/contentCache";
import { mapInTurns } from "../giveWay";
import { pageOf } from "../listing/paging";

// Rows are searched in memory, by the code that the app runs offline, so the two cannot disagree.
export const listedGames = perCatalogue(async (db) => {
  const rows = await db
    .selectFrom("games")
    .select(["record", "searchKey", "titleKey", "publisherKey"])
    .where("listed", "=", 1)
    .execute();
  return mapInTurns(rows, ({ record, ...keys }) => ({ guide: fromJson(record), keys }));
});

const listings = new Map(
  GUIDE_SORTS.map((sort) => [
    sort,
    perCatalogue(async (db) => {
      const games = await listedGames(db);
      return new Listing(
        await mapInTurns(games, ({ guide, keys }) => guideEntry(guide, sort, keys)),
      );
    }),
  ]),
);

/** The pages of a list that has several say which catalogue they are of. */
export async function pageOfCatalogue<Row>(
  db: Db,
  listing: (db: Db) => Promise<Listing<Row>>,
  order: string,
  query: BrowseQuery,
): Promise<BrowsePage<Row>> {
  // Read first, so that no page claims to be newer than it is.
  const revision = (await currentRevisions(db)).catalogue;
  const page = pageOf(await listing(db), order, query);
  return query.cursor || page.nextCursor ? { ...page, revision } : page;
}

/** Every published game, whatever its guide holds. */
export function listGuides(db: Db, query: GuideQuery): Promise<BrowsePage<Guide>> {
  return pageOfCatalogue(db, listings.get(query.sort)!, query.sort, query);
}
