import { type ImportResult, ShelfStatus } from "@ggr/domain/api/shelf";
import type { ShelfRecord } from "@ggr/domain/shelf/arrange";
import { compareImport, planImport } from "@ggr/domain/shelf/importPlan";
import { asMember } from "../accounts/users";
import type { Db } from "../db/database";
import { fromJson, toJson } from "../db/json";
import { Refusal } from "../http/refusal";
import { gamesByKey, linkedSteamId, recordsOf } from "./service";
import type { SteamLibrary } from "./steam";

const MOST_RECORDS = 50_000;
const ROWS_AT_ONCE = 1000;

type Catalogue = Awaited<ReturnType<typeof gamesByKey>>;

function* batches<Value>(values: Value[]): Generator<Value[]> {
  for (let at = 0; at < values.length; at += ROWS_AT_ONCE)
    yield values.slice(at, at + ROWS_AT_ONCE);
}

async function compare(db: Db, userId: string, library: SteamLibrary, catalogue: Catalogue) {
  const { games, ...summary } = planImport(library.games);
  const held: ShelfRecord[] = await recordsOf(db, userId).execute();
  const { added, moved, ...changes } = compareImport(games, held, catalogue);
  if (held.length + changes.before.absent.length > MOST_RECORDS) {
    const most = MOST_RECORDS.toLocaleString("en");
    throw new Refusal(422, "shelf_full", `My Games holds at most ${most} games.`);
  }
  const { steamId, owner } = library;
  return { ...changes, result: { steamId, owner, added, moved, ...summary } };
}

async function setSteamId(db: Db, userId: string, steamId: string | null): Promise<void> {
  await db.deleteFrom("steamLinks").where("userId", "=", userId).execute();
  if (steamId) await db.insertInto("steamLinks").values({ userId, steamId }).execute();
}

export async function previewImport(
  db: Db,
  userId: string,
  library: SteamLibrary,
): Promise<ImportResult> {
  return (await compare(db, userId, library, await gamesByKey(db))).result;
}

/** Adds what is new, and brings up to date the games that the member has not moved by hand. */
export async function importLibrary(
  db: Db,
  userId: string,
  library: SteamLibrary,
): Promise<ImportResult> {
  const catalogue = await gamesByKey(db);
  return asMember(db, userId, async (db) => {
    const { records, before, result } = await compare(db, userId, library, catalogue);
    const steamIdBefore = await linkedSteamId(db, userId);
    // Sending the same import again, as after a lost reply, leaves the first one to undo.
    if (
      steamIdBefore !== library.steamId ||
      Object.values(before).some((keys) => keys.length > 0)
    ) {
      const undo = { steamIdBefore, before: toJson(before) };
      await db
        .insertInto("lastImports")
        .values({ userId, ...undo })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet(undo))
        .execute();
    }
    await setSteamId(db, userId, library.steamId);
    for (const batch of batches(records)) {
      await db
        .insertInto("shelfRecords")
        .values(batch.map((record) => ({ ...record, userId })))
        .onConflict((conflict) =>
          conflict.columns(["userId", "key"]).doUpdateSet((row) => ({
            name: row.ref("excluded.name"),
            status: row.ref("excluded.status"),
          })),
        )
        .execute();
    }
    return result;
  });
}

export function undoImport(db: Db, userId: string): Promise<void> {
  return asMember(db, userId, async (db) => {
    const last = await db
      .deleteFrom("lastImports")
      .where("userId", "=", userId)
      .returningAll()
      .executeTakeFirst();
    if (!last) return;
    await setSteamId(db, userId, last.steamIdBefore);
    const before = fromJson(last.before);
    const untouched = { userId, chosenAt: 0 };
    for (const keys of batches(before.absent)) {
      await db
        .deleteFrom("shelfRecords")
        .where((row) => row.and(untouched))
        .where("key", "in", keys)
        .execute();
    }
    for (const status of ShelfStatus.options) {
      for (const keys of batches(before[status])) {
        await db
          .updateTable("shelfRecords")
          .set({ status })
          .where((row) => row.and(untouched))
          .where("key", "in", keys)
          .execute();
      }
    }
  });
}
