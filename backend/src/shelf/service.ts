import type { ImportResult, Shelf, ShelfStatus } from "@ggr/domain/api/shelf";
import {
  arrangeShelf,
  type CatalogueGame,
  type ShelfRecord,
  steamKey,
} from "@ggr/domain/shelf/arrange";
import { planImport } from "@ggr/domain/shelf/importPlan";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { perCatalogue } from "../cache/contentCache";
import { notFound, Refusal } from "../http/refusal";
import type { SteamLibrary } from "./steam";

const MOST_RECORDS = 50_000;
const ROWS_PER_INSERT = 1000;

/** Each game under its id and its Steam key. Of two with one Steam key, a published one has it. */
const gamesByKey = perCatalogue(async (db) => {
  const rows = await db
    .selectFrom("games")
    .select(["record", "listed", "steamAppId"])
    .orderBy("listed")
    .orderBy("id", "desc")
    .execute();
  const games = new Map<string, CatalogueGame>();
  for (const { record, listed, steamAppId } of rows) {
    const { id, title, coverUrl } = fromJson(record);
    const game = { id, title, coverUrl, listed: listed === 1 };
    games.set(id, game);
    if (steamAppId !== null) games.set(steamKey(steamAppId), game);
  }
  return games;
});

function recordsOf(db: Db, userId: string) {
  return db
    .selectFrom("shelfRecords")
    .select(["key", "name", "status", "chosenAt"])
    .where("userId", "=", userId);
}

export async function getShelf(db: Db, userId: string): Promise<Shelf> {
  const link = await db
    .selectFrom("steamLinks")
    .select("steamId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  const items = arrangeShelf(await recordsOf(db, userId).execute(), await gamesByKey(db));
  return { items, pcStoreId: link?.steamId ?? null };
}

/** Records the member's own choice for a published game, or for one that an import brought. */
export async function chooseStatus(
  { db, now }: Context,
  userId: string,
  key: string,
  status: ShelfRecord["status"],
): Promise<void> {
  const game = (await gamesByKey(db)).get(key);
  const known =
    (game?.listed && game.id === key) ||
    (await recordsOf(db, userId).where("key", "=", key).executeTakeFirst());
  if (!known) throw notFound("game");
  const choice = { status, chosenAt: now().getTime() };
  await db
    .insertInto("shelfRecords")
    .values({ userId, key, name: "", ...choice })
    .onConflict((conflict) => conflict.columns(["userId", "key"]).doUpdateSet(choice))
    .execute();
}

/** Adds what is new, and brings up to date the games that the member has not moved by hand. */
export async function importLibrary(
  db: Db,
  userId: string,
  { steamId, games: library }: SteamLibrary,
): Promise<ImportResult> {
  const { games, ...summary } = planImport(library);
  const catalogue = await gamesByKey(db);
  const idOf = (key: string): string => catalogue.get(key)?.id ?? key;
  const rows = games.map(({ appId, name, status }) => ({
    userId,
    key: steamKey(appId),
    name,
    status,
    chosenAt: 0,
  }));

  return asMember(db, userId, async (transaction) => {
    await transaction
      .insertInto("steamLinks")
      .values({ userId, steamId })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet({ steamId }))
      .execute();
    const held = new Set((await recordsOf(transaction, userId).execute()).map((r) => idOf(r.key)));
    const fresh = rows.filter(({ key }) => !held.has(idOf(key)));
    if (held.size + fresh.length > MOST_RECORDS) {
      const most = MOST_RECORDS.toLocaleString("en");
      throw new Refusal(422, "shelf_full", `My Games holds at most ${most} games.`);
    }
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await transaction
        .insertInto("shelfRecords")
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((conflict) =>
          conflict
            .columns(["userId", "key"])
            .doUpdateSet((row) => ({
              name: row.ref("excluded.name"),
              status: row.ref("excluded.status"),
            }))
            .where("shelfRecords.chosenAt", "=", 0),
        )
        .execute();
    }
    const count = (shelf: ShelfStatus): number =>
      fresh.filter(({ status }) => status === shelf).length;
    return { ...summary, added: { playing: count("playing"), played: count("played") } };
  });
}
