import type { BrowsePage, BrowseQuery, GuideQuery, MapRow } from "@ggr/domain/api/guides";
import type { Guide } from "@ggr/domain/content/guide";
import { GUIDE_SORTS, guideEntry } from "@ggr/domain/guides/guideOrder";
import { Listing } from "@ggr/domain/guides/listing";
import { mapEntry, toMapRow } from "@ggr/domain/guides/mapRow";
import { countSubmitted } from "../community/mapMarkers";
import { catalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { readCursor, writeCursor } from "./cursor";

/** Works a value out when it is first asked for, and again after a publish in any process. */
export function perRevision<Value>(load: (db: Db) => Promise<Value>): (db: Db) => Promise<Value> {
  const held = new WeakMap<Db, { revision: number; value: Promise<Value> }>();
  return async (db) => {
    const revision = await catalogueRevision(db);
    let current = held.get(db);
    if (current?.revision !== revision) {
      held.set(db, (current = { revision, value: load(db) }));
      current.value.catch(() => held.delete(db));
    }
    return current.value;
  };
}

// Rows are searched in memory, by the code that the app runs offline, so the two cannot disagree.
export const listedGames = perRevision(async (db) => {
  const rows = await db
    .selectFrom("games")
    .select(["record", "searchKey", "titleKey", "publisherKey"])
    .where("listed", "=", 1)
    .execute();
  return rows.map(({ record, ...keys }) => ({ guide: fromJson(record), keys }));
});

const mapListing = perRevision(async (db) => {
  const games = new Map((await listedGames(db)).map(({ guide }) => [guide.id, guide]));
  const rows = await db.selectFrom("maps").select(["searchKey", "record"]).execute();
  const maps = await countSubmitted(
    db,
    rows.map(({ record }) => fromJson(record)),
  );
  return new Listing(
    maps.flatMap((map, place) => {
      const game = games.get(map.gameId);
      return game ? [mapEntry(toMapRow(map, game), rows[place]!.searchKey)] : [];
    }),
  );
});

/** `order` names the listing in its cursors. */
export function pageOf<Row>(
  listing: Listing<Row>,
  order: string,
  query: BrowseQuery,
): BrowsePage<Row> {
  const { nextAfter, ...page } = listing.find(
    query.q,
    readCursor(order, query.cursor),
    query.limit,
  );
  return { ...page, nextCursor: nextAfter && writeCursor(order, nextAfter) };
}

/** Makes a searched, sorted and paged list of the published games that pass a test. Call it once. */
export function gameList(
  includes: (game: Guide) => boolean,
): (db: Db, query: GuideQuery) => Promise<BrowsePage<Guide>> {
  const listings = new Map(
    GUIDE_SORTS.map((sort) => [
      sort,
      perRevision(async (db) => {
        const games = (await listedGames(db)).filter(({ guide }) => includes(guide));
        return new Listing(games.map(({ guide, keys }) => guideEntry(guide, sort, keys)));
      }),
    ]),
  );
  return async (db, query) => pageOf(await listings.get(query.sort)!(db), query.sort, query);
}

export const listGuides = gameList((game) => game.pageCount > 0);

export async function listMapRows(db: Db, query: BrowseQuery): Promise<BrowsePage<MapRow>> {
  return pageOf(await mapListing(db), "maps", query);
}
