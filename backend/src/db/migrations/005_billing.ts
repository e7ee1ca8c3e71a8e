import type { Kysely } from "kysely";
import { primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("entitlements")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", (column) => column.references("users.id").onDelete("set null"))
    .addColumn("kind", "text", required)
    .addColumn("gameId", "text")
    .addColumn("period", "text", required)
    .addColumn("endsAt", "text")
    .addColumn("renews", "integer", required)
    .addColumn("productId", "text", required)
    .addColumn("periodAt", "bigint", required)
    .addColumn("knownAt", "bigint", required)
    .execute();
  await schema.createIndex("entitlementsByUser").on("entitlements").column("userId").execute();
}
