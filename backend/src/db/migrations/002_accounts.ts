import type { Kysely } from "kysely";
import { ownedBy, primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("displayName", "text", required)
    .addColumn("role", "text", required)
    .addColumn("bio", "text", (column) => column.notNull().defaultTo(""))
    .addColumn("platforms", "text", (column) => column.notNull().defaultTo("[]"))
    .addColumn("setup", "text", (column) => column.notNull().defaultTo(""))
    .addColumn("createdAt", "text", required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("createdAt", "text", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("emailCodes")
    .addColumn("emailHash", "text", primary)
    .addColumn("salt", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("endsAt", "bigint", required)
    .execute();

  await schema
    .createTable("identities")
    .addColumn("provider", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("email", "text")
    .addColumn("clientId", "text", required)
    .addColumn("refreshToken", "text")
    .addPrimaryKeyConstraint("identitiesKey", ["provider", "subject"])
    .addUniqueConstraint("identitiesOfUser", ["userId", "provider"])
    .execute();

  await schema
    .createTable("usedNonces")
    .addColumn("nonce", "text", primary)
    .addColumn("endsAt", "bigint", required)
    .execute();

  await schema
    .createTable("uploads")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", (column) => column.references("users.id").onDelete("set null"))
    .addColumn("audience", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await schema.createIndex("uploadsByUser").on("uploads").column("userId").execute();
}
