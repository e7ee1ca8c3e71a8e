import { gameOf } from "@ggr/domain/ids";
import { valueCheck } from "@ggr/domain/progress/kinds";
import type { StoredRecord } from "@ggr/domain/progress/record";
import { reportFault } from "../../platform/crashReports";
import type { DurableStore, StoredText } from "../../platform/durableStoreApi";
import { inSlices } from "../inSlices";
import { makingRoom, trySave } from "../storage/deviceStorage";
import { decodeRows, isLater, parseShardName, type Row, Shard } from "./shard";

const KEYS_PER_READ = 64;
/** As many as can be encoded, or changed, within a frame on a phone. */
export const ROWS_AT_ONCE = 2000;

/** `"all"` when too much has changed to list. */
export type StoreListener = (changed: StoredRecord[] | "all") => void;

/** Keeps one player's shards in memory and on the device the same, beside other tabs. */
export class ShardFiles {
  readonly shards = new Map<string, Shard>();
  /** Resolves with what is stored by guide, such as places and runs: all that a launch waits for. */
  readonly guidesLoaded: Promise<void>;
  /** Resolves with the rest, and says whether anything was stored. */
  readonly loaded: Promise<boolean>;
  private readonly present = new Map<string, Map<string, unknown>>();
  /** The same maps, by kind and game. */
  private readonly byGame = new Map<string, Map<string, unknown>[]>();
  private erased = false;

  constructor(
    private readonly store: DurableStore,
    private readonly prefix: string,
    private readonly announce: StoreListener,
  ) {
    const keys = store.keys(prefix).catch((error: unknown) => (reportFault(error), []));
    const leftBehind = store.leftBehind(prefix);
    const load = async (wanted: (key: string) => boolean): Promise<void> => {
      await this.read((await keys).filter(wanted)).catch(reportFault);
      const earlier = leftBehind.rows.filter(([key]) => wanted(key));
      await inSlices(earlier, ([key, text]) => this.shardAt(key).take(decodeRows(text)));
      if (this.shards.size > 0) announce("all");
    };
    const isByGuide = (key: string): boolean => key.endsWith("/");
    this.guidesLoaded = load(isByGuide);
    this.loaded = this.guidesLoaded
      .then(() => load((key) => !isByGuide(key)))
      .then(async () => (await keys).length + leftBehind.rows.length > 0);

    if (leftBehind.rows.length > 0) {
      const moved = this.save(leftBehind.rows.map(([key]) => this.shardAt(key)));
      void moved.then((saved) => saved && leftBehind.forget());
    }
    store.onWriteElsewhere((key, text) => {
      if (key.startsWith(prefix) && text !== null) this.absorb(this.shardAt(key), text);
    });
  }

  within(kind: string, ownerId: string): Map<string, unknown> {
    const key = `${kind}/${ownerId}`;
    let values = this.present.get(key);
    if (!values) {
      this.present.set(key, (values = new Map()));
      const gameKey = `${kind}/${gameOf(ownerId)}`;
      this.byGame.set(gameKey, [...(this.byGame.get(gameKey) ?? []), values]);
    }
    return values;
  }

  countInGame(kind: string, gameId: string): number {
    return (this.byGame.get(`${kind}/${gameId}`) ?? []).reduce((sum, { size }) => sum + size, 0);
  }

  shard(name: string): Shard {
    let shard = this.shards.get(name);
    if (!shard) {
      const { kind, ownerId } = parseShardName(name);
      shard = new Shard(name, kind, ownerId, this.within(kind, ownerId), valueCheck(kind));
      this.shards.set(name, shard);
    }
    return shard;
  }

  /** Says whether all of them were written. Those that were not are tried again later. */
  async save(shards: Iterable<Shard>): Promise<boolean> {
    await this.loaded;
    let saved = true;
    for (const batch of inBatches(shards)) {
      const name = this.prefix + batch.map((shard) => shard.name).join();
      if (!(await trySave(name, () => makingRoom(() => this.write(batch))))) saved = false;
    }
    return saved;
  }

  /** Forgets everything, in memory and on the device, for good. */
  async erase(): Promise<void> {
    await this.loaded;
    this.erased = true;
    for (const held of [this.shards, this.present, this.byGame]) held.clear();
    this.store.leftBehind(this.prefix).forget();
    // After any write that is under way, so that its key is listed too.
    await this.store.remove([]);
    await this.store.remove(await this.store.keys(this.prefix));
    this.announce("all");
  }

  private shardAt(key: string): Shard {
    return this.shard(key.slice(this.prefix.length));
  }

  private async read(keys: string[]): Promise<void> {
    for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
      await inSlices(
        await this.store.read(keys.slice(from, from + KEYS_PER_READ)),
        ([key, text]) => {
          const shard = this.shardAt(key);
          shard.take(decodeRows(text));
          shard.text = text;
        },
      );
    }
  }

  /** Writes without reading first, which a closing tab has no time for, and mends afterwards. */
  private async write(batch: Shard[]): Promise<void> {
    if (this.erased) return;
    const expected = batch.map(({ text }) => text);
    const rows = batch.map((shard): StoredText => [
      this.prefix + shard.name,
      (shard.text = shard.encode()),
    ]);
    const replaced = await this.store.swap(rows);
    const overwritten = batch.filter((shard, at) => {
      const text = replaced[at];
      return text && text !== expected[at] && this.take(shard, decodeRows(text));
    });
    if (overwritten.length > 0) await this.write(overwritten);
  }

  /** Another tab wrote a shard. If it did so without our latest rows, they are written again. */
  private absorb(shard: Shard, text: string): void {
    const rows = decodeRows(text);
    const theirs = new Map(rows.map((row) => [row[0], row]));
    this.take(shard, rows);
    shard.text = text;
    const lacks = [...shard.rows].some(([name, row]) => isLater(row, theirs.get(name)));
    if (lacks) void this.save([shard]);
  }

  private take(shard: Shard, rows: Row[]): boolean {
    const taken = shard.take(rows).map((row) => shard.toRecord(row));
    if (taken.length > 0) this.announce(taken);
    return taken.length > 0;
  }
}

function inBatches(shards: Iterable<Shard>): Shard[][] {
  const batches: Shard[][] = [];
  let rows = Infinity;
  for (const shard of shards) {
    if (rows >= ROWS_AT_ONCE) {
      batches.push([]);
      rows = 0;
    }
    batches.at(-1)!.push(shard);
    rows += shard.rows.size;
  }
  return batches;
}
