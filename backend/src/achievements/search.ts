import { setImmediate as nextTurn } from "node:timers/promises";
import { achievementEntry } from "@ggr/domain/achievements/achievementRow";
import type { AchievementRow } from "@ggr/domain/api/achievements";
import type { BrowsePage, BrowseQuery } from "@ggr/domain/api/guides";
import { type Entry, Listing } from "@ggr/domain/listing/listing";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { perCatalogue } from "../cache/contentCache";
import { listedGames } from "../guides/browse";
import { pageOf } from "../listing/paging";

const BATCH = 2000;

/** Other requests get a turn between batches, so that a large catalogue does not hold them up. */
async function* inBatches(db: Db): AsyncGenerator<ContentTables["achievements"][]> {
  for (let after: string | undefined = ""; after !== undefined; await nextTurn()) {
    const rows: ContentTables["achievements"][] = await db
      .selectFrom("achievements")
      .selectAll()
      .where("id", ">", after)
      .orderBy("id")
      .limit(BATCH)
      .execute();
    yield rows;
    after = rows[BATCH - 1]?.id;
  }
}

const gameEntries = perCatalogue(async (db) =>
  (await listedGames(db))
    .filter(({ guide }) => guide.achievementCount > 0)
    .map(({ guide, keys }) =>
      achievementEntry({ id: guide.id, game: guide, achievement: null }, keys.searchKey),
    ),
);

const gamesAlone = perCatalogue(async (db) => new Listing(await gameEntries(db)));

const everything = perCatalogue(async (db) => {
  const games = await gameEntries(db);
  const gameById = new Map(games.map(({ row }) => [row.id, row.game]));
  const entries: Entry<AchievementRow>[] = [...games];
  for await (const rows of inBatches(db)) {
    for (const { record, searchKey } of rows) {
      const achievement = fromJson(record);
      const game = gameById.get(achievement.gameId);
      if (game)
        entries.push(achievementEntry({ id: achievement.id, game, achievement }, searchKey));
    }
  }
  return new Listing(entries);
});

export async function browseAchievements(
  db: Db,
  query: BrowseQuery,
): Promise<BrowsePage<AchievementRow>> {
  const listing = query.q.trim() ? everything : gamesAlone;
  return pageOf(await listing(db), "achievements", query);
}
