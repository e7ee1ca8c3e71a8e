import { hashText } from "@ggr/domain/hash";
import { childId, nameOf, ownerOf } from "@ggr/domain/ids";
import { isTime, type StoredRecord, supersedes } from "@ggr/domain/progress/record";
import { parseStored } from "../storage/deviceStorage";

/**
 * One stored record, under the last part of its id. `writtenAt` only ever grows, and orders the
 * writes of this device's tabs. `syncedAt` is the server's `updatedAt`; without it the record still
 * waits to be sent, so a change and its place in the sync queue are saved in one write.
 */
export type Row = [name: string, writtenAt: number, value: unknown, syncedAt?: number];

/** A tick rewrites one of these per map, and none comes near Android's 2 MB for a value. */
const SHARDS_PER_OWNER = 32;

/** `<kind>/<shard number>/<owner's id>` */
export function shardName(kind: string, id: string): string {
  return `${kind}/${hashText(nameOf(id)) % SHARDS_PER_OWNER}/${ownerOf(id)}`;
}

export function parseShardName(name: string): { kind: string; ownerId: string } {
  const [kind = "", , ...owner] = name.split("/");
  return { kind, ownerId: owner.join("/") };
}

/** Every row that is whole, whether or not this release can read its value. */
export function decodeRows(text: string): Row[] {
  const rows = parseStored(text);
  if (!Array.isArray(rows)) return [];
  return rows.filter((row): row is Row => {
    if (!Array.isArray(row)) return false;
    const [name, writtenAt, value, syncedAt] = row as unknown[];
    if (row.length > 3 && !isTime(syncedAt)) row.length = 3;
    return typeof name === "string" && isTime(writtenAt) && value !== undefined;
  });
}

export function isLater([, updatedAt, value]: Row, other: Row | undefined): boolean {
  if (!other) return true;
  const [, otherAt, otherValue] = other;
  return supersedes({ updatedAt, value }, { updatedAt: otherAt, value: otherValue });
}

export function isPending([, , , syncedAt]: Row): boolean {
  return syncedAt === undefined;
}

/** The records of one kind and owner that are stored under one key. */
export class Shard {
  readonly rows = new Map<string, Row>();
  /** As last read or written, so that a save parses only another tab's work. */
  text: string | null = null;
  /** False once a look has found nothing that waits for the server. */
  mayBePending = false;

  constructor(
    readonly name: string,
    readonly kind: string,
    readonly ownerId: string,
    /** What is set now, by id. The shards of one kind and owner share it. */
    private readonly present: Map<string, unknown>,
    private readonly fits: (value: unknown) => boolean,
  ) {}

  put(row: Row): void {
    const [name, , value] = row;
    this.rows.set(name, row);
    this.mayBePending ||= isPending(row);
    if (this.fits(value)) this.present.set(this.idOf(name), value);
    else this.present.delete(this.idOf(name));
  }

  /** Takes those of these rows that are later than ours, and gives them. */
  take(rows: Row[]): Row[] {
    return rows.filter((row) => {
      const later = isLater(row, this.rows.get(row[0]));
      if (later) this.put(row);
      return later;
    });
  }

  toRecord([name, writtenAt, value, syncedAt]: Row): StoredRecord {
    return { kind: this.kind, id: this.idOf(name), updatedAt: syncedAt ?? writtenAt, value };
  }

  /** Rows parse several times faster than an object of many keys. */
  encode(): string {
    return JSON.stringify([...this.rows.values()]);
  }

  private idOf(name: string): string {
    return this.ownerId ? childId(this.ownerId, name) : name;
  }
}
