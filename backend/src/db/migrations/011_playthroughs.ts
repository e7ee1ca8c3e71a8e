import type { Kysely } from "kysely";
import { ownedBy, primary, required, sortedText } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  const sorted = sortedText(db);
  await db.schema
    .createTable("playthroughs")
    .addColumn("id", sorted, primary)
    .addColumn("gameId", sorted, ownedBy("games.id"))
    .addColumn("position", "integer", required)
    .addColumn("record", "text", required)
    .execute();
}
