import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import type { StoredPlaythrough } from "../db/tables/playthrough";

/** Empty for a game that was last published before there were steps. */
export async function storedPlaythrough(db: Db, id: string): Promise<StoredPlaythrough> {
  const row = await db
    .selectFrom("playthroughs")
    .select("record")
    .where("id", "=", id)
    .executeTakeFirst();
  if (row) return fromJson(row.record);
  return { id, tags: [], pages: [], missables: [], sharedTicks: {}, formerTicks: [] };
}
