import { type Kysely, type Migration, Migrator, sql, SqliteAdapter } from "kysely";
import * as content from "./migrations/001_content";
import * as accounts from "./migrations/002_accounts";
import * as community from "./migrations/003_community";
import * as players from "./migrations/004_players";
import * as billing from "./migrations/005_billing";
import * as rateLimits from "./migrations/006_rate_limits";
import * as sync from "./migrations/007_sync";
import * as syncDevices from "./migrations/008_sync_devices";
import * as server from "./migrations/009_server";
import * as guideRows from "./migrations/010_guide_rows";
import * as playthroughs from "./migrations/011_playthroughs";
import * as publishing from "./migrations/012_publishing";
import * as pageHistory from "./migrations/013_page_history";
import * as markerDetails from "./migrations/014_marker_details";
import * as tickedAt from "./migrations/015_ticked_at";

/** A released migration never changes; add another. */
const MIGRATIONS: Record<string, Migration> = {
  "001_content": content,
  "002_accounts": accounts,
  "003_community": community,
  "004_players": players,
  "005_billing": billing,
  "006_rate_limits": rateLimits,
  "007_sync": sync,
  "008_sync_devices": syncDevices,
  "009_server": server,
  "010_guide_rows": guideRows,
  "011_playthroughs": playthroughs,
  "012_publishing": publishing,
  "013_page_history": pageHistory,
  "014_marker_details": markerDetails,
  "015_ticked_at": tickedAt,
};

export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return run(db);
  // Kysely locks and wraps migrations on PostgreSQL only. On SQLite, which has one connection,
  // our own transaction keeps them whole after a kill and lets two processes start at once.
  await sql`begin`.execute(db);
  try {
    await run(db);
  } catch (error) {
    await sql`rollback`.execute(db);
    throw error;
  }
  await sql`commit`.execute(db);
}

async function run<Tables>(db: Kysely<Tables>): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
