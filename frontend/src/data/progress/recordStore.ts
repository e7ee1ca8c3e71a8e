import { nameOf } from "@ggr/domain/ids";
import { type StoredRecord, supersedes } from "@ggr/domain/progress/record";
import type { DurableStore } from "../../platform/durableStoreApi";
import { inSlices } from "../inSlices";
import { isPending, type Row, type Shard, shardName } from "./shard";
import { ROWS_AT_ONCE, ShardFiles, type StoreListener } from "./shardFiles";

export type Change = Omit<StoredRecord, "updatedAt">;

const WHICH = {
  all: (): boolean => true,
  set: ([, , value]: Row): boolean => value !== null,
  pending: isPending,
};

/** The row to store for a record, given the one that is there; none to leave that as it is. */
type Decide<Item> = (item: Item, ours: Row | undefined, shard: Shard) => Row | undefined;

/**
 * One player's records, of any kind and run: in memory at once, and saved straight after. Each
 * write resolves when its save has ended, and says whether that worked.
 */
export class RecordStore {
  readonly guidesLoaded: Promise<void>;
  /** Says whether anything was stored. */
  readonly loaded: Promise<boolean>;
  private readonly files: ShardFiles;
  private readonly listeners = new Set<StoreListener>();

  constructor(
    store: DurableStore,
    prefix: string,
    private readonly now: () => number = Date.now,
  ) {
    this.files = new ShardFiles(store, prefix, (changed) => this.announce(changed));
    this.guidesLoaded = this.files.guidesLoaded;
    this.loaded = this.files.loaded;
  }

  /** A live view of what is set, by id. */
  within(kind: string, ownerId: string): ReadonlyMap<string, unknown> {
    return this.files.within(kind, ownerId);
  }

  /** How many are set among all that a game owns. */
  countInGame(kind: string, gameId: string): number {
    return this.files.countInGame(kind, gameId);
  }

  record(kind: string, id: string): StoredRecord | undefined {
    const shard = this.files.shards.get(shardName(kind, id));
    const row = shard?.rows.get(nameOf(id));
    return row && shard!.toRecord(row);
  }

  /**
   * Every record, those that are not removals, or those that the server has not acknowledged. Those
   * stored by guide come first, and those of one shard stay together.
   */
  async records(
    which: keyof typeof WHICH = "all",
    wanted: (shard: Pick<Shard, "kind" | "ownerId">) => boolean = () => true,
  ): Promise<StoredRecord[]> {
    await this.loaded;
    const shards = [...this.files.shards.values()]
      .filter((shard) => (which !== "pending" || shard.mayBePending) && wanted(shard))
      .sort((a, b) => Number(!!a.ownerId) - Number(!!b.ownerId));
    const records: StoredRecord[] = [];
    await inSlices(shards, (shard) => {
      const rows = [...shard.rows.values()].filter(WHICH[which]);
      if (which === "pending" && rows.length === 0) shard.mayBePending = false;
      for (const row of rows) records.push(shard.toRecord(row));
    });
    return records;
  }

  /** The player's own changes, made now. */
  set(changes: readonly Change[]): Promise<boolean> {
    const now = this.now();
    const written = new Set<Shard>();
    const changed = this.put(changes, written, ({ id, value }, ours) => [
      nameOf(id),
      Math.max(now, after(ours)),
      value,
    ]);
    // Queued before any listener runs, so that a faulty one cannot stop a save.
    const saved = this.files.save(written);
    this.announce(changed);
    return saved;
  }

  /**
   * Takes the records of a file, a run or the guest, with their own times. `choose` gives what to
   * write in place of ours; by default, a record that is later.
   */
  merge(
    records: readonly StoredRecord[],
    choose: (theirs: StoredRecord, ours?: StoredRecord) => StoredRecord | undefined = ifLater,
  ): Promise<boolean> {
    return this.putMany(records, (theirs, ours, shard) => {
      const chosen = choose(theirs, ours && shard.toRecord(ours));
      return chosen && [nameOf(chosen.id), Math.max(chosen.updatedAt, after(ours)), chosen.value];
    });
  }

  /**
   * Takes the server's records. One that answers a record in `sent` replaces it even when it is
   * older, as after a wrong clock. A change that the server has not seen stays in the queue.
   */
  acceptFromServer(
    records: readonly StoredRecord[],
    sent: readonly StoredRecord[] = [],
  ): Promise<boolean> {
    const sentAt = new Map(sent.map(({ kind, id, updatedAt }) => [`${kind} ${id}`, updatedAt]));
    const now = this.now();
    return this.putMany(records, (theirs, row, shard) => {
      const { kind, id, updatedAt, value } = theirs;
      const ours = row && shard.toRecord(row);
      const answersOurs = ours && sentAt.get(`${kind} ${id}`) === ours.updatedAt;
      const differs = ours && (isPending(row) || supersedes(ours, theirs));
      if (ours && !supersedes(theirs, ours) && !(answersOurs && differs)) return undefined;
      // Only just later than ours, so that it cannot undo what another tab did meanwhile.
      const writtenAt = Math.max(Math.min(updatedAt, now), (row?.[1] ?? 0) + 1);
      return [nameOf(id), writtenAt, value, updatedAt];
    });
  }

  /** Records no removals. */
  erase(): Promise<void> {
    return this.files.erase();
  }

  /** Hears of each value that changes. */
  onChange(listener: StoreListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private announce(changed: StoredRecord[] | "all"): void {
    if (changed.length > 0) for (const listener of this.listeners) listener(changed);
  }

  /** Adds the shards that it wrote in to `written`, and gives the records that read differently. */
  private put<Item extends Change>(
    items: readonly Item[],
    written: Set<Shard>,
    decide: Decide<Item>,
  ): StoredRecord[] {
    const changed: StoredRecord[] = [];
    for (const item of items) {
      const shard = this.files.shard(shardName(item.kind, item.id));
      const ours = shard.rows.get(nameOf(item.id));
      const row = decide(item, ours, shard);
      if (!row) continue;
      const unchanged = ours && !isPending(row) && sameValue(ours, row);
      // An acknowledgement keeps the very value that screens hold, so that none draws again.
      shard.put(unchanged ? [row[0], row[1], ours[2], row[3]] : row);
      written.add(shard);
      if (!unchanged) changed.push(shard.toRecord(row));
    }
    return changed;
  }

  private async putMany(
    records: readonly StoredRecord[],
    decide: Decide<StoredRecord>,
  ): Promise<boolean> {
    await this.loaded;
    const size = ROWS_AT_ONCE / 4;
    const starts = Array.from({ length: Math.ceil(records.length / size) }, (_, n) => n * size);
    const written = new Set<Shard>();
    await inSlices(starts, (from) =>
      this.announce(this.put(records.slice(from, from + size), written, decide)),
    );
    return this.files.save(written);
  }
}

/** A time later than this row's, even when the clock has gone back. */
function after(row: Row | undefined): number {
  if (!row) return 0;
  const [, writtenAt, , syncedAt = 0] = row;
  return Math.max(writtenAt, syncedAt) + 1;
}

function sameValue([, , one]: Row, [, , other]: Row): boolean {
  return one === other || JSON.stringify(one) === JSON.stringify(other);
}

function ifLater(theirs: StoredRecord, ours?: StoredRecord): StoredRecord | undefined {
  return !ours || supersedes(theirs, ours) ? theirs : undefined;
}
