import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteDialect,
  SqliteDriver,
} from "kysely";
import pLimit from "p-limit";

/** How long a write waits while another process, such as a publish, holds the file. */
const PATIENCE_MS = 60_000;
const RETRY_MS = 10;

/**
 * SQLite's own wait for a lock blocks the whole process. Here a statement that finds the file
 * locked hands the one connection to the readers, and tries again from a timer.
 */
class WaitingDriver extends SqliteDriver {
  /** Only the statement that has waited longest keeps trying. */
  private readonly inLine = pLimit(1);

  constructor(private readonly database: Sqlite.Database) {
    super({
      database: {
        close: () => database.close(),
        // A transaction that reads before it writes would otherwise fail, not wait, when another
        // process wrote in between.
        prepare: (sql) => database.prepare(sql === "begin" ? "begin immediate" : sql),
      },
    });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery: (query, size) => connection.streamQuery(query, size),
    };
  }

  private isLocked(error: unknown): boolean {
    const busy = error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
    return busy && !this.database.inTransaction;
  }

  /** Starts and ends holding the connection. */
  private async execute<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery,
  ): Promise<QueryResult<Row>> {
    // SQLite rolls back by itself when the disk is full, and a second try would hide that cause.
    if (query.sql === "rollback" && !this.database.inTransaction) return { rows: [] };
    try {
      return await connection.executeQuery<Row>(query);
    } catch (error) {
      if (!this.isLocked(error)) throw error;
    }
    const deadline = Date.now() + PATIENCE_MS;
    await super.releaseConnection();
    return this.inLine(async () => {
      for (;;) {
        await super.acquireConnection();
        try {
          return await connection.executeQuery<Row>(query);
        } catch (error) {
          if (!this.isLocked(error) || Date.now() > deadline) throw error;
        }
        await super.releaseConnection();
        await sleep(RETRY_MS);
      }
    });
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: PATIENCE_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("busy_timeout = 0");
  // The system caches the file as well, so a larger cache here would only hold it twice.
  database.pragma("cache_size = -2000");
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new WaitingDriver(database);
    }
  })({ database });
}
