import { setImmediate as nextTurn } from "node:timers/promises";
import type { Db } from "./database";

const waiting = new WeakMap<Db, Promise<number>>();

/**
 * The number that every publish raises, in any process. Callers in one turn of the event loop
 * share a read that starts after all of them asked, so none sees a number older than its request.
 */
export function catalogueRevision(db: Db): Promise<number> {
  let read = waiting.get(db);
  if (!read) {
    read = nextTurn().then(async () => {
      waiting.delete(db);
      return (await db.selectFrom("catalogue").select("revision").executeTakeFirstOrThrow())
        .revision;
    });
    waiting.set(db, read);
  }
  return read;
}

/** Call inside the transaction that changes what catalogue routes answer. */
export async function raiseCatalogueRevision(db: Db): Promise<void> {
  await db
    .updateTable("catalogue")
    .set((column) => ({ revision: column("revision", "+", 1) }))
    .execute();
}
