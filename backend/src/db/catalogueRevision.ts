import { setImmediate as nextTurn } from "node:timers/promises";
import type { Db } from "./database";

export interface Revisions {
  /** Raised by every change to any game. */
  catalogue: number;
  /** The catalogue's revision at each game's last change. */
  games: ReadonlyMap<string, number>;
}

const waiting = new WeakMap<Db, Promise<Revisions>>();
const lastRead = new WeakMap<Db, Revisions>();

async function read(db: Db): Promise<Revisions> {
  const { revision } = await db
    .selectFrom("catalogue")
    .select("revision")
    .executeTakeFirstOrThrow();
  const known = lastRead.get(db);
  if (known?.catalogue === revision) return known;
  const rows = await db.selectFrom("gameRevisions").selectAll().execute();
  const games = new Map(rows.map((row) => [row.gameId, row.revision]));
  const revisions = { catalogue: revision, games };
  lastRead.set(db, revisions);
  return revisions;
}

/**
 * What has changed, in any process. Callers in one turn of the event loop share a read that starts
 * after all of them asked, so none sees numbers older than its request.
 */
export function currentRevisions(db: Db): Promise<Revisions> {
  let shared = waiting.get(db);
  if (!shared) {
    shared = nextTurn().then(() => {
      waiting.delete(db);
      return read(db);
    });
    waiting.set(db, shared);
  }
  return shared;
}

/** Call inside the transaction that changes what catalogue routes answer about these games. */
export async function raiseCatalogueRevision(db: Db, gameIds: readonly string[]): Promise<void> {
  const { revision } = await db
    .updateTable("catalogue")
    .set((column) => ({ revision: column("revision", "+", 1) }))
    .returning("revision")
    .executeTakeFirstOrThrow();
  for (const gameId of new Set(gameIds)) {
    await db
      .insertInto("gameRevisions")
      .values({ gameId, revision })
      .onConflict((conflict) => conflict.column("gameId").doUpdateSet({ revision }))
      .execute();
  }
}
