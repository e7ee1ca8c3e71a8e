import type { Kysely } from "kysely";
import { primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("mediaHolds")
    .addColumn("id", "text", primary)
    .addColumn("purpose", "text", required)
    .addColumn("endsAt", "bigint", required)
    .execute();
  await schema
    .createTable("parsedFiles")
    .addColumn("gameId", "text", required)
    .addColumn("key", "text", required)
    .addColumn("value", "text", required)
    .addPrimaryKeyConstraint("parsedFilesKey", ["gameId", "key"])
    .execute();
}
