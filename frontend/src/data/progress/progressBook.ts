import { childId, nameOf, ownerOf } from "@ggr/domain/ids";
import {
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
  /** Each shard's text as last read or written, so that a save parses only another tab's work. */
  private readonly knownText = new Map<string, string>();
  private readonly saving = new Map<string, Promise<void>>();
  private readonly listeners = new Set<ProgressListener>();

  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix: string,
    private readonly now: () => number = Date.now,
  ) {}

  async load(): Promise<void> {
    const rows = await this.storage.readAll(this.prefix);
    this.announce(rows.flatMap(([key, text]) => this.take(key.slice(this.prefix.length), text)));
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
    this.announce(this.take(name, text, theirs));
    const ours = [...(this.shards.get(name) ?? [])];
    if (ours.some(([last, entry]) => isLater(entry, theirs.get(last)))) void this.save(name);
  }

  /** Forgets everything, in memory and on the device, and records no removals. */
  async erase(): Promise<void> {
    await Promise.all(this.saving.values());
    for (const held of [this.shards, this.present, this.knownText]) held.clear();
    const rows = await this.storage.readAll(this.prefix);
    await this.storage.remove(rows.map(([key]) => key));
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

  /** Takes a stored shard's entries that are later than ours, and gives them as records. */
  private take(name: string, text: string, decoded?: Shard): ProgressRecord[] {
    const { kind, ownerId } = parseShardName(name);
    const ours = mapAt(this.shards, name);
    const present = this.presentIn(kind, ownerId);
    const taken: ProgressRecord[] = [];
    for (const [last, entry] of decoded ?? decodeShard(kind, text)) {
      if (!isLater(entry, ours.get(last))) continue;
      const id = fullId(ownerId, last);
      ours.set(last, entry);
      setPresent(present, id, entry);
      taken.push(toRecord(kind, id, entry));
    }
    this.knownText.set(name, text);
    return taken;
  }

  private announce(changed: ProgressRecord[]): void {
    if (changed.length > 0) for (const listener of this.listeners) listener(changed);
  }

  private async commit(writes: Write[]): Promise<void> {
    const names = new Set<string>();
    for (const [kind, id, entry] of writes) {
      const name = shardName(kind, id);
      names.add(name);
      mapAt(this.shards, name).set(nameOf(id), entry);
      setPresent(this.presentIn(kind, ownerOf(id)), id, entry);
    }
    // Queued before any listener runs, so that a faulty one cannot stop a save.
    const saves = [...names].map((name) => this.save(name));
    this.announce(writes.map((write) => toRecord(...write)));
    await Promise.all(saves);
  }

  /** Merges with what is stored before writing, so that no entry of another tab is overwritten. */
  private save(name: string): Promise<void> {
    const key = this.prefix + name;
    const write = async (): Promise<void> => {
      const stored = await this.storage.read(key);
      if (stored !== null && stored !== this.knownText.get(name)) {
        this.announce(this.take(name, stored));
      }
      const text = encodeShard(mapAt(this.shards, name));
      await this.storage.write(key, text);
      this.knownText.set(name, text);
    };
    const saved = (this.saving.get(name) ?? Promise.resolve()).then(() => trySave(key, write));
    this.saving.set(name, saved);
    return saved;
  }
}

function setPresent(present: Map<string, unknown>, id: string, [, value]: Entry): void {
  if (value === null) present.delete(id);
  else present.set(id, value);
}

function fullId(ownerId: string, last: string): string {
  return ownerId ? childId(ownerId, last) : last;
}

function mapAt<Value>(maps: Map<string, Map<string, Value>>, key: string): Map<string, Value> {
  let map = maps.get(key);
  if (!map) maps.set(key, (map = new Map()));
  return map;
}
