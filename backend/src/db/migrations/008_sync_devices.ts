import type { Kysely } from "kysely";
import { ownedBy, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("progressDevices")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("id", "text", required)
    .addColumn("sequence", "bigint", required)
    .addColumn("syncedAt", "double precision", required)
    .addPrimaryKeyConstraint("progressDeviceKey", ["userId", "id"])
    .execute();
}
