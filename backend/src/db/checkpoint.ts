import { sql, SqliteAdapter } from "kysely";
import type { Db } from "./database";

/**
 * Empties SQLite's log, which a rolled-back transaction leaves as long as it had grown. `restart`
 * keeps the file's length, so that there is somewhere to write on a full disk.
 */
export async function checkpoint(db: Db, mode: "restart" | "truncate"): Promise<void> {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return;
  await sql`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db);
}
