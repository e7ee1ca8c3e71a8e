import type { Kysely } from "kysely";
import { primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("rateLimits")
    .addColumn("key", "text", primary)
    .addColumn("used", "integer", required)
    .addColumn("endsAt", "bigint", required)
    .execute();
}
