import type { Kysely } from "kysely";
import { primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("gameRevisions")
    .addColumn("gameId", "text", primary)
    .addColumn("revision", "integer", required)
    .execute();
}
