import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { CamelCasePlugin, type Dialect, Kysely, PostgresDialect, SqliteDialect } from "kysely";
import type { ServerSettings } from "../settings";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export const DATABASE_FILE = "guides.sqlite";

/** How long a write waits while another process, such as a publish, holds the file. */
const BUSY_TIMEOUT_MS = 60_000;

export async function openDatabase(settings: ServerSettings, inMemory = false): Promise<Db> {
  const dialect = settings.DATABASE_URL
    ? await postgres(settings.DATABASE_URL)
    : sqlite(inMemory ? null : settings.DATA_DIR);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  await migrate(db);
  return db;
}

function sqlite(folder: string | null): Dialect {
  if (folder) mkdirSync(folder, { recursive: true });
  const database = new Sqlite(folder ? join(folder, DATABASE_FILE) : ":memory:", {
    timeout: BUSY_TIMEOUT_MS,
  });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  return new SqliteDialect({
    database: {
      close: () => database.close(),
      // A transaction that reads before it writes would otherwise fail, not wait, when another
      // process wrote in between.
      prepare: (sql) => database.prepare(sql === "begin" ? "begin immediate" : sql),
    },
  });
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  // Counts, sums and millisecond times are numbers on SQLite, and all fit a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // An idle connection that drops is replaced on the next query; unheard, it ends the process.
  pool.on("error", (error) => console.error(`Database connection lost: ${error.message}`));
  return new PostgresDialect({ pool });
}
