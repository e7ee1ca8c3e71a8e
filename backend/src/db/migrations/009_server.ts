import { type ColumnDefinitionBuilder, type Kysely, sql } from "kysely";
import { ownedBy, primary, required } from "../columns";

function zeroAtFirst(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().defaultTo(0);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable("gameRevisions")
    .addColumn("gameId", "text", primary)
    .addColumn("revision", "integer", required)
    .execute();

  await schema.alterTable("sessions").addColumn("usedAt", "bigint", zeroAtFirst).execute();
  // When they were last used is not known, so their idle time starts now.
  await sql`update sessions set used_at = ${Date.now()}`.execute(db);

  await schema.alterTable("entitlements").addColumn("askAt", "bigint").execute();
  await sql`update entitlements set ask_at = 0
    where id like 'google:%' and known_at < ${Number.MAX_SAFE_INTEGER}`.execute(db);

  await schema.createIndex("identitiesByEmail").on("identities").column("email").execute();
  await schema.alterTable("submissions").addColumn("isNews", "integer", zeroAtFirst).execute();

  await schema.alterTable("shelfRecords").addColumn("replaced", "text").execute();
  await schema
    .createTable("lastImports")
    .addColumn("userId", "text", (column) => ownedBy("users.id")(column).primaryKey())
    .addColumn("steamIdBefore", "text")
    .addColumn("before", "text", required)
    .execute();
}
