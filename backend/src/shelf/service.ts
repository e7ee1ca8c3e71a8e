import type { Shelf } from "@ggr/domain/api/shelf";
import {
  arrangeShelf,
  type CatalogueGame,
  type ShelfRecord,
  steamKey,
} from "@ggr/domain/shelf/arrange";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { fromJson, toJson } from "../db/json";
import { perCatalogue } from "../cache/contentCache";
import { notFound } from "../http/refusal";

/** Each game under its id and its Steam key. Of two with one Steam key, a published one has it. */
export const gamesByKey = perCatalogue(async (db) => {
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

export function recordsOf(db: Db, userId: string) {
  return db
    .selectFrom("shelfRecords")
    .select(["key", "name", "status", "chosenAt"])
    .where("userId", "=", userId);
}

function recordOf(db: Db, userId: string, key: string) {
  return recordsOf(db, userId).select("replaced").where("key", "=", key).executeTakeFirst();
}

export async function linkedSteamId(db: Db, userId: string): Promise<string | null> {
  const link = db.selectFrom("steamLinks").select("steamId").where("userId", "=", userId);
  return (await link.executeTakeFirst())?.steamId ?? null;
}

export async function getShelf(db: Db, userId: string): Promise<Shelf> {
  const lastImport = db.selectFrom("lastImports").select("userId").where("userId", "=", userId);
  return {
    items: arrangeShelf(await recordsOf(db, userId).execute(), await gamesByKey(db)),
    pcStoreId: await linkedSteamId(db, userId),
    canUndoImport: (await lastImport.executeTakeFirst()) && true,
  };
}

/** Records the member's own choice for a published game, or for one that an import brought. */
export async function chooseStatus(
  { db, now }: Context,
  userId: string,
  key: string,
  status: ShelfRecord["status"],
): Promise<void> {
  const game = (await gamesByKey(db)).get(key);
  const known = (game?.listed && game.id === key) || (await recordOf(db, userId, key));
  if (!known) throw notFound("game");
  const choice = { status, chosenAt: now().getTime() };
  await asMember(db, userId, async (db) => {
    const before = await recordOf(db, userId, key);
    const replaced = toJson(before ? { status: before.status, chosenAt: before.chosenAt } : null);
    await db
      .insertInto("shelfRecords")
      .values({ userId, key, name: "", ...choice, replaced })
      .onConflict((conflict) =>
        conflict.columns(["userId", "key"]).doUpdateSet({ ...choice, replaced }),
      )
      .execute();
  });
}

/** Leaves no choice of the member's behind, so that later imports treat the game as before. */
export function undoChoice(db: Db, userId: string, key: string): Promise<void> {
  return asMember(db, userId, async (db) => {
    const replaced = (await recordOf(db, userId, key))?.replaced;
    if (!replaced) return;
    const before = fromJson(replaced);
    const record = before
      ? db
          .updateTable("shelfRecords")
          .set({ ...before, replaced: null })
          .where((row) => row.and({ userId, key }))
      : db.deleteFrom("shelfRecords").where((row) => row.and({ userId, key }));
    await record.execute();
  });
}
