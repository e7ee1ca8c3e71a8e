import type { Kysely } from "kysely";
import { ownedBy, primary, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("displayName", "text", required)
    .addColumn("role", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("createdAt", "text", required)
    .execute();
}
