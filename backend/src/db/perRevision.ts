import { catalogueRevision } from "./catalogueRevision";
import type { Db } from "./database";

/** Works a value out when it is first asked for, and again after a publish in any process. */
export function perRevision<Value>(load: (db: Db) => Promise<Value>): (db: Db) => Promise<Value> {
  const held = new WeakMap<Db, { revision: number; value: Promise<Value> }>();
  return async (db) => {
    const revision = await catalogueRevision(db);
    let current = held.get(db);
    if (current?.revision !== revision) {
      held.set(db, (current = { revision, value: load(db) }));
      current.value.catch(() => held.delete(db));
    }
    return current.value;
  };
}
