import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { CamelCasePlugin, type Dialect, Kysely, PostgresDialect } from "kysely";
import type { ServerSettings } from "../settings";
import { migrate } from "./migrate";
import { sqliteDialect } from "./sqlite";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export const DATABASE_FILE = "guides.sqlite";

/** Under the app's own timeout, so that a database that is away gives an error, not a hang. */
const CONNECT_TIMEOUT_MS = 8000;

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
  return sqliteDialect(folder ? join(folder, DATABASE_FILE) : ":memory:");
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  // Counts, sums and millisecond times are numbers on SQLite, and all fit a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A connection that drops is replaced on the next query; unheard, its error ends the process.
  // The pool hears only idle ones. One in use also fails its query, which reports it.
  pool.on("error", (error) => console.error(`Database connection lost: ${error.message}`));
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}
