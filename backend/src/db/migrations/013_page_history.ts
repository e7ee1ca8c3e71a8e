import type { Kysely } from "kysely";
import { ownedBy, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("pageHistory")
    .addColumn("gameId", "text", ownedBy("games.id"))
    .addColumn("pageId", "text", required)
    .addColumn("revision", "text", required)
    .addColumn("endedIn", "integer", required)
    .addColumn("wording", "text", required)
    .addPrimaryKeyConstraint("pageHistoryKey", ["pageId", "revision"])
    .execute();
}
