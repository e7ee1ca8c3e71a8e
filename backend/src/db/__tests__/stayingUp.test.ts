import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { openContext } from "../../context";
import { startTestServer } from "../../testing/testServer";
import { currentRevisions, raiseCatalogueRevision } from "../catalogueRevision";
import { DATABASE_FILE } from "../database";

test("reads go on while writes wait for another process's lock on SQLite", async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "guide-lock-"));
  const { db } = await openContext({ DATA_DIR });
  const publisher = new Sqlite(join(DATA_DIR, DATABASE_FILE));
  onTestFinished(async () => {
    publisher.close();
    await db.destroy();
    rmSync(DATA_DIR, { recursive: true });
  });

  publisher.exec("begin immediate; update catalogue set revision = 10");
  const writes = [
    db.transaction().execute((db) => raiseCatalogueRevision(db, ["a"])),
    raiseCatalogueRevision(db, ["b"]),
  ];
  await sleep(30);
  expect((await currentRevisions(db)).catalogue).toBe(0);
  publisher.exec("commit");
  await Promise.all(writes);
  expect(Object.fromEntries((await currentRevisions(db)).games)).toEqual({ a: 11, b: 12 });
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "PostgreSQL dropping every connection fails the work in hand, and nothing more",
  async () => {
    vi.spyOn(console, "error").mockImplementation(() => {});
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const { db } = server.context;
    const work = db.transaction().execute(async (transaction) => {
      await sql`select pg_terminate_backend(pid, 2000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
      await raiseCatalogueRevision(transaction, []);
    });
    await expect(work).rejects.toThrow();
    expect((await server.call("GET /api/health")).status).toBe(200);
  },
);
