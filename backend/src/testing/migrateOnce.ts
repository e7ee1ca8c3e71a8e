import { openDatabase } from "../db/database";
import { readSettings, ServerSettings } from "../settings";
import { scratchDatabase } from "./scratchDatabase";

/** On PostgreSQL, each test server copies this database, which is quicker than migrating its own. */
export default async function migrateOnce(): Promise<() => Promise<void>> {
  const { url, drop } = await scratchDatabase();
  if (url) {
    const db = await openDatabase(readSettings(ServerSettings, { DATABASE_URL: url }));
    await db.destroy();
    process.env.TEST_MIGRATED_DATABASE = new URL(url).pathname.slice(1);
  }
  return drop;
}
