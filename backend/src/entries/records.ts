import { gameOf } from "@ggr/domain/ids";
import type { Db } from "../db/database";
import { readInTurns } from "../db/inBatches";
import { fromJson, type Json } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { getGuide } from "../guides/service";

type RecordTable = "items" | "creatures" | "achievements" | "articles";
type RecordOf<Table extends RecordTable> = NonNullable<ContentTables[Table]["record"]["holds"]>;

/** A game's records in the editor's order. Refuses with 404 when the game is not published. */
export async function listRecords<Table extends RecordTable>(
  db: Db,
  table: Table,
  gameId: string,
): Promise<RecordOf<Table>[]> {
  await getGuide(db, gameId);
  const stored = db
    .selectFrom<RecordTable>(table)
    .select(["record", "position"])
    .where("gameId", "=", gameId);
  return readInTurns(stored, ({ record }) => fromJson(record as Json<RecordOf<Table>>));
}

/** Undefined when there is none, or its game is not published. */
export async function findRecord<Table extends RecordTable>(
  db: Db,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | undefined> {
  const row = await db
    .selectFrom<RecordTable>(table)
    .select("record")
    .where("id", "=", id)
    .where(
      "gameId",
      "in",
      db.selectFrom("games").select("id").where("id", "=", gameOf(id)).where("listed", "=", 1),
    )
    .executeTakeFirst();
  return row && fromJson(row.record as Json<RecordOf<Table>>);
}
