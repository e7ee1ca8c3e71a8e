import type { Change } from "@ggr/domain/content/guide";
import type { Kysely } from "kysely";
import { raiseCatalogueRevision } from "../../db/catalogueRevision";
import type { Db } from "../../db/database";
import { toJson } from "../../db/json";
import type { Tables } from "../../db/tables";
import type { Previous } from "./load";
import { LISTS, type Rows } from "./rows";

export interface Edition {
  game: Tables["games"];
  publication: Omit<Tables["publications"], "serial">;
  rows: Rows;
  changes: Change[];
}

type AnyRow = Record<string, unknown>;
/** The statements below are the same for every table. */
type AnyDb = Kysely<Record<string, AnyRow>>;

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_AT_ONCE = 500;

/**
 * Replaces a game's content in one transaction, writing only the rows that differ. Returns false,
 * having written nothing, when another publish of the game came after `previous`.
 */
export async function saveEdition(
  db: Db,
  { game, publication, rows, changes }: Edition,
  previous: Previous | undefined,
): Promise<boolean> {
  const gameId = game.id;
  const plans = LISTS.map((table) => ({
    table,
    ...differences(previous?.rows[table] ?? [], rows[table]),
  }));
  return db.transaction().execute(async (transaction) => {
    // This comes first because its row lock makes publishes take turns on PostgreSQL.
    await raiseCatalogueRevision(transaction);
    const current = await transaction
      .selectFrom("publications")
      .select("serial")
      .where("gameId", "=", gameId)
      .executeTakeFirst();
    if (current?.serial !== previous?.serial) return false;

    const tables = transaction as unknown as AnyDb;
    const serial = (previous?.serial ?? 0) + 1;
    await upsert(tables, "games", "id", [game]);
    await upsert(tables, "publications", "gameId", [{ ...publication, serial }]);
    for (const { table, goneIds, fresh } of plans) {
      for (const ids of batches(goneIds)) {
        await tables.deleteFrom(table).where("id", "in", ids).execute();
      }
      await upsert(tables, table, "id", fresh);
    }
    await transaction.deleteFrom("pageMentions").where("gameId", "=", gameId).execute();
    for (const mentions of batches(rows.pageMentions)) {
      await transaction.insertInto("pageMentions").values(mentions).execute();
    }
    if (changes.length > 0) {
      await transaction
        .insertInto("contentUpdates")
        .values({ gameId, at: game.contentUpdatedAt, changes: toJson(changes) })
        .execute();
    }
    return true;
  });
}

function differences(
  before: { id: string }[],
  after: { id: string }[],
): { goneIds: string[]; fresh: AnyRow[] } {
  const old = new Map<string, AnyRow>(before.map((row) => [row.id, row]));
  const fresh = after.filter((row: AnyRow & { id: string }) => {
    const was = old.get(row.id);
    old.delete(row.id);
    return !was || Object.keys(row).some((column) => row[column] !== was[column]);
  });
  return { goneIds: [...old.keys()], fresh };
}

async function upsert(db: AnyDb, table: string, key: string, rows: AnyRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== key);
  for (const batch of batches(rows)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column(key)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)])),
          ),
      )
      .execute();
  }
}

function* batches<Value>(values: Value[]): Generator<Value[]> {
  for (let start = 0; start < values.length; start += ROWS_AT_ONCE) {
    yield values.slice(start, start + ROWS_AT_ONCE);
  }
}
