import type { Kysely } from "kysely";
import { ownedBy, primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("entitlements")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("kind", "text", required)
    .addColumn("gameId", "text")
    .addColumn("period", "text", required)
    .addColumn("endsAt", "text")
    .addColumn("renews", "integer", required)
    .execute();
  await schema.createIndex("entitlementsByUser").on("entitlements").column("userId").execute();
}
