import { LRUCache } from "lru-cache";
import { currentRevisions } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { giveWay, nextTurn } from "../giveWay";

/** For replies and games' values together. The least recently used go first. */
const BUDGET_BYTES = 48 * 1024 * 1024;
/** The most that a game's value counts for, so that those which one request needs fit together. */
const LARGEST_VALUE_BYTES = BUDGET_BYTES / 6;
const ENTRY_BYTES = 512;

export interface Cacheable<Value> {
  /** The game whose next change ends the value. With null, a change to any game ends it. */
  gameId: string | null;
  /** Tells it from the game's other values. */
  name: string;
  /** Gets the value that it replaces, where that is still held. */
  load(previous?: Value): Promise<Value>;
  /** Roughly the memory that it holds. Without this it is never evicted. */
  bytesOf?(value: Value): number;
}

interface Held {
  revision: number;
  value: Promise<unknown>;
  isLoaded?: true;
}

interface Store {
  /** Values that are still loading, and those that are never evicted. */
  pinned: Map<string, Held>;
  recent: LRUCache<string, Held>;
}

const stores = new WeakMap<Db, Store>();
let declared = 0;

function storeOf(db: Db): Store {
  let store = stores.get(db);
  if (!store) {
    store = { pinned: new Map(), recent: new LRUCache({ maxSize: BUDGET_BYTES }) };
    stores.set(db, store);
  }
  return store;
}

async function revisionOf(db: Db, gameId: string | null): Promise<number> {
  const { catalogue, games } = await currentRevisions(db);
  return gameId === null ? catalogue : (games.get(gameId) ?? 0);
}

/**
 * The server's one cache of published content. A value is worked out once, however many ask at
 * once, and is kept until its game changes in any process. Failures are not kept. Callers share
 * the value, so they must not change it.
 */
export async function cached<Value>(db: Db, wanted: Cacheable<Value>): Promise<Value> {
  const { gameId, name, load, bytesOf } = wanted;
  const { pinned, recent } = storeOf(db);
  const key = `${gameId ?? ""}\n${name}`;
  const revision = await revisionOf(db, gameId);
  const held = pinned.get(key) ?? recent.get(key);
  if (held?.revision === revision) {
    // Otherwise all who waited for one value would go on with their work in the same turn.
    if (!held.isLoaded) await held.value.then(nextTurn);
    return held.value as Promise<Value>;
  }

  const loading: Held = { revision, value: loadWhole() };
  recent.delete(key);
  pinned.set(key, loading);
  return loading.value as Promise<Value>;

  async function loadWhole(): Promise<Value> {
    await giveWay();
    const unpin = (): boolean => pinned.get(key) === loading && pinned.delete(key);
    try {
      const value = await load((await held?.value.catch(() => undefined)) as Value | undefined);
      // A publish in the middle of the reading would have left half of each edition in it.
      if (gameId !== null && (await revisionOf(db, gameId)) !== revision) {
        unpin();
        return await cached(db, wanted);
      }
      loading.isLoaded = true;
      if (bytesOf && unpin()) {
        recent.set(key, loading, { size: Math.ceil(bytesOf(value)) + key.length + ENTRY_BYTES });
      }
      return value;
    } catch (error) {
      unpin();
      throw error;
    }
  }
}

/** Drops a value that proved wrong for some reason other than a publish. */
export function forget(db: Db, gameId: string, name: string): void {
  storeOf(db).recent.delete(`${gameId}\n${name}`);
}

/** Declares a value that each game has. Call it once, at the top of a module. */
export function perGame<Value>(
  load: (db: Db, gameId: string) => Promise<Value>,
  bytesOf: (value: Value) => number,
): (db: Db, gameId: string) => Promise<Value> {
  const name = `value ${++declared}`;
  const counted = (value: Value): number => Math.min(bytesOf(value), LARGEST_VALUE_BYTES);
  return (db, gameId) =>
    cached(db, { gameId, name, load: () => load(db, gameId), bytesOf: counted });
}

/**
 * Declares a value of the whole catalogue, such as a browse list. It is never evicted. A costly one
 * takes the unchanged games' parts from `previous`.
 */
export function perCatalogue<Value>(
  load: (db: Db, previous?: Value) => Promise<Value>,
): (db: Db) => Promise<Value> {
  const name = `value ${++declared}`;
  return (db) => cached(db, { gameId: null, name, load: (previous?: Value) => load(db, previous) });
}
