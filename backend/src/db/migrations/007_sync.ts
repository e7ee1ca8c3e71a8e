import type { Kysely } from "kysely";
import { ownedBy, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("progressHeads")
    .addColumn("userId", "text", (column) => ownedBy("users.id")(column).primaryKey())
    .addColumn("sequence", "bigint", required)
    .addColumn("size", "integer", required)
    .execute();

  await schema
    .createTable("progress")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("id", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("updatedAt", "double precision", required)
    .addColumn("value", "text", required)
    .addColumn("sequence", "bigint", required)
    .addPrimaryKeyConstraint("progressKey", ["userId", "id", "kind"])
    .execute();
  await schema
    .createIndex("progressInOrder")
    .on("progress")
    .columns(["userId", "sequence"])
    .execute();
}
