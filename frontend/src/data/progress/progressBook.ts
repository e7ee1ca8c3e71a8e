import { childId, nameOf, ownerOf } from "@ggr/domain/ids";
import {
  PROGRESS_KINDS,
  type ProgressKind,
  type ProgressRecord,
  type ProgressValues,
  supersedes,
} from "@ggr/domain/progress/record";
import { type DeviceStorage, trySave } from "../storage/deviceStorage";
import {
  decodeShard,
  encodeShard,
  type Entry,
  isLater,
  parseShardName,
  type Shard,
  shardName,
  toRecord,
} from "./shard";

export type ProgressListener = (changed: ProgressRecord[]) => void;

type Write = [kind: ProgressKind, id: string, entry: Entry];

/** One player's ticks, bookmarks and reading places: in memory at once, and saved straight after. */
export class ProgressBook {
  private readonly shards = new Map<string, Shard>();
  /** What is set now, by kind and owner, for counts that need no scan. */
  private readonly present = new Map<string, Map<string, unknown>>();
  private readonly saving = new Map<string, Promise<void>>();
  private readonly listeners = new Set<ProgressListener>();

  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix: string,
    private readonly now: () => number = Date.now,
  ) {}

  async load(): Promise<void> {
    const rows = await this.storage.readAll(this.prefix);
    this.apply(
      rows.flatMap(([key, text]) => this.laterThanOurs(key.slice(this.prefix.length), text)),
    );
  }

  get<Kind extends ProgressKind>(kind: Kind, id: string): ProgressValues[Kind] | undefined {
    return this.within(kind, ownerOf(id)).get(id);
  }

  /** A live view by id: a map's ticks, a guide's bookmarks or, with no owner, every position. */
  within<Kind extends ProgressKind>(
    kind: Kind,
    ownerId = "",
  ): ReadonlyMap<string, ProgressValues[Kind]> {
    return this.presentIn(kind, ownerId) as Map<string, ProgressValues[Kind]>;
  }

  record<Kind extends ProgressKind>(kind: Kind, id: string): ProgressRecord<Kind> | undefined {
    const entry = this.entry(kind, id);
    return entry && (toRecord(kind, id, entry) as ProgressRecord<Kind>);
  }

  /** Every record, removals included, or only those that the server has not acknowledged. */
  records(which: "all" | "pending" = "all"): ProgressRecord[] {
    return [...this.shards].flatMap(([name, shard]) => {
      const { kind, ownerId } = parseShardName(name);
      const entries = [...shard].filter(([, entry]) => which === "all" || entry[2] === undefined);
      return entries.map(([last, entry]) => toRecord(kind, fullId(ownerId, last), entry));
    });
  }

  /** The player's own change to one id or many. Null removes. Resolves once the save has ended. */
  set<Kind extends ProgressKind>(
    kind: Kind,
    ids: string | readonly string[],
    value: ProgressValues[Kind] | null,
  ): Promise<void> {
    const list = typeof ids === "string" ? [ids] : ids;
    return this.commit(list.map((id) => [kind, id, [this.nextStamp(kind, id), value]]));
  }

  /** Takes the records of a file or another book that are later than ours, keeping their times. */
  async merge(records: readonly ProgressRecord[]): Promise<number> {
    const later = records.filter((record) => {
      const ours = this.record(record.kind, record.id);
      return !ours || supersedes(record, ours);
    });
    await this.commit(
      later.map(({ kind, id, updatedAt, value }) => [
        kind,
        id,
        [Math.max(updatedAt, (this.entry(kind, id)?.[0] ?? 0) + 1), value],
      ]),
    );
    return later.length;
  }

  /**
   * Takes the server's records. One that answers a record in `sent` replaces it even when it is
   * older, as after a wrong clock. A change that the server has not seen stays in the queue.
   */
  acceptFromServer(
    records: readonly ProgressRecord[],
    sent: readonly ProgressRecord[] = [],
  ): Promise<void> {
    const sentAt = new Map(sent.map(({ kind, id, updatedAt }) => [`${kind} ${id}`, updatedAt]));
    const taken = records.filter((record) => {
      const ours = this.entry(record.kind, record.id);
      if (!ours || sentAt.get(`${record.kind} ${record.id}`) === ours[0]) return true;
      return supersedes(record, toRecord(record.kind, record.id, ours));
    });
    return this.commit(
      taken.map(({ kind, id, updatedAt, value }) => [
        kind,
        id,
        [this.nextStamp(kind, id), value, updatedAt],
      ]),
    );
  }

  /** Another tab wrote a shard. If it did so without our latest entries, they are written again. */
  absorb(key: string, text: string): void {
    const name = key.slice(this.prefix.length);
    const theirs = decodeShard(parseShardName(name).kind, text);
    this.apply(this.laterThanOurs(name, text));
    const ours = [...(this.shards.get(name) ?? [])];
    if (ours.some(([last, entry]) => isLater(entry, theirs.get(last)))) void this.save(name);
  }

  onChange(listener: ProgressListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private entry(kind: ProgressKind, id: string): Entry | undefined {
    return this.shards.get(shardName(kind, id))?.get(nameOf(id));
  }

  private presentIn(kind: ProgressKind, ownerId: string): Map<string, unknown> {
    return mapAt(this.present, `${kind}/${ownerId}`);
  }

  /** Later than what it replaces, even when the clock has gone back. */
  private nextStamp(kind: ProgressKind, id: string): number {
    const [writtenAt = 0, , syncedAt = 0] = this.entry(kind, id) ?? [];
    return Math.max(this.now(), writtenAt + 1, syncedAt + 1);
  }

  private laterThanOurs(name: string, text: string | null): Write[] {
    const { kind, ownerId } = parseShardName(name);
    if (!PROGRESS_KINDS.includes(kind)) return [];
    const ours = this.shards.get(name);
    return [...decodeShard(kind, text)]
      .filter(([last, entry]) => isLater(entry, ours?.get(last)))
      .map(([last, entry]) => [kind, fullId(ownerId, last), entry]);
  }

  private apply(writes: Write[]): void {
    for (const [kind, id, entry] of writes) {
      mapAt(this.shards, shardName(kind, id)).set(nameOf(id), entry);
      const present = this.presentIn(kind, ownerOf(id));
      if (entry[1] === null) present.delete(id);
      else present.set(id, entry[1]);
    }
    if (writes.length === 0) return;
    const changed = writes.map((write) => toRecord(...write));
    for (const listener of this.listeners) listener(changed);
  }

  private async commit(writes: Write[]): Promise<void> {
    this.apply(writes);
    const names = new Set(writes.map(([kind, id]) => shardName(kind, id)));
    await Promise.all([...names].map((name) => this.save(name)));
  }

  /** Merges with what is stored before writing, so that no entry of another tab is overwritten. */
  private save(name: string): Promise<void> {
    const key = this.prefix + name;
    const write = async (): Promise<void> => {
      this.apply(this.laterThanOurs(name, await this.storage.read(key)));
      await this.storage.write(key, encodeShard(mapAt(this.shards, name)));
    };
    const saved = (this.saving.get(name) ?? Promise.resolve()).then(() => trySave(key, write));
    this.saving.set(name, saved);
    return saved;
  }
}

function fullId(ownerId: string, last: string): string {
  return ownerId ? childId(ownerId, last) : last;
}

function mapAt<Value>(maps: Map<string, Map<string, Value>>, key: string): Map<string, Value> {
  let map = maps.get(key);
  if (!map) maps.set(key, (map = new Map()));
  return map;
}
