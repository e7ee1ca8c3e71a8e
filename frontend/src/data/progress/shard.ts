import { hashText } from "@ggr/domain/hash";
import { nameOf, ownerOf } from "@ggr/domain/ids";
import {
  isProgressValue,
  isTime,
  PROGRESS_KINDS,
  type ProgressKind,
  type ProgressRecord,
  supersedes,
} from "@ggr/domain/progress/record";
import { parseStored } from "../storage/deviceStorage";

/**
 * One stored record. `writtenAt` only ever grows, and orders the writes of this device's tabs.
 * `syncedAt` is the server's `updatedAt`; without it the record still waits to be sent, so a
 * change and its place in the sync queue are saved in one write.
 */
export type Entry = [writtenAt: number, value: ProgressRecord["value"], syncedAt?: number];

/** Entries by the last part of their id. */
export type Shard = Map<string, Entry>;

/** A tick rewrites one of these per map, and none comes near Android's 2 MB for a value. */
const SHARDS_PER_OWNER = 32;

/** `<kind>/<shard number>/<owner's id>` */
export function shardName(kind: ProgressKind, id: string): string {
  return `${kind}/${hashText(nameOf(id)) % SHARDS_PER_OWNER}/${ownerOf(id)}`;
}

export function parseShardName(name: string): { kind: ProgressKind; ownerId: string } {
  const [kind, , ...owner] = name.split("/");
  return { kind: kind as ProgressKind, ownerId: owner.join("/") };
}

/** Rows of `[name, ...entry]`, which parse several times faster than an object of many keys. */
export function encodeShard(shard: Shard): string {
  return JSON.stringify(Array.from(shard, ([last, entry]) => [last, ...entry]));
}

/** Keeps every entry that is whole. A kind that this release does not know has none. */
export function decodeShard(kind: ProgressKind, text: string): Shard {
  const shard: Shard = new Map();
  const rows = parseStored(text);
  if (!Array.isArray(rows) || !PROGRESS_KINDS.includes(kind)) return shard;
  for (const row of rows) {
    if (!Array.isArray(row)) continue;
    const [last, writtenAt, value, syncedAt] = row as unknown[];
    if (typeof last !== "string" || !isTime(writtenAt) || !isProgressValue(kind, value)) continue;
    shard.set(last, isTime(syncedAt) ? [writtenAt, value, syncedAt] : [writtenAt, value]);
  }
  return shard;
}

export function isLater(entry: Entry, other: Entry | undefined): boolean {
  return (
    !other ||
    supersedes({ updatedAt: entry[0], value: entry[1] }, { updatedAt: other[0], value: other[1] })
  );
}

export function toRecord(
  kind: ProgressKind,
  id: string,
  [writtenAt, value, syncedAt]: Entry,
): ProgressRecord {
  return { kind, id, updatedAt: syncedAt ?? writtenAt, value };
}
