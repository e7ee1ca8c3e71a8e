import { isKindName, scopeOf, valueCheck } from "./kinds";
import { isTime, type StoredRecord, supersedes } from "./record";

const FORMAT = "game-guide-reader-progress";
const VERSION = 2;
const LONGEST_ID = 1000;

/** Room for three times the 200,000 ticks that a device is built to hold. */
export const PROGRESS_FILE_BYTES = 64 * 2 ** 20;

export type FileFault = "tooLarge" | "unreadable" | "notProgress" | "newerVersion" | "damaged";

export class ProgressFileError extends Error {
  constructor(readonly fault: FileFault) {
    super(`The progress file was refused: ${fault}`);
  }
}

/** Downloads are left out, since a file does not bring the guides with it. */
export function travels(kind: string): boolean {
  return isKindName(kind) && kind !== "download" && scopeOf(kind) !== "device";
}

/**
 * `{ format, version, exportedAt, progress: { <kind>: [[id, updatedAt, value], ...] } }`.
 * It holds no removals, so importing one can never take a tick away.
 */
export function writeProgressFile(records: readonly StoredRecord[], now: Date): string {
  const rows = new Map<string, unknown[]>();
  for (const { kind, id, updatedAt, value } of records) {
    if (!rows.has(kind)) rows.set(kind, []);
    if (value !== null) rows.get(kind)!.push([id, updatedAt, value]);
  }
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    progress: Object.fromEntries([...rows].filter(([kind]) => travels(kind))),
  });
}

/** All of a file's records, or a `ProgressFileError`. Times that lie ahead become `now`. */
export function readProgressFile(text: string, now: Date): StoredRecord[] {
  if (text.length > PROGRESS_FILE_BYTES) throw new ProgressFileError("tooLarge");
  const { format, version, progress } = Object(parse(text)) as Record<string, unknown>;
  if (format !== FORMAT) throw new ProgressFileError("notProgress");
  if (typeof version === "number" && version > VERSION) throw new ProgressFileError("newerVersion");
  if ((version !== 1 && version !== VERSION) || typeof progress !== "object" || progress === null) {
    throw new ProgressFileError("damaged");
  }
  return Object.entries(progress).flatMap(([kind, rows]) =>
    travels(kind) ? readRows(kind, rows, now.getTime()) : [],
  );
}

function parse(text: string): unknown {
  try {
    // Trimming also drops the byte-order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new ProgressFileError(text.includes(FORMAT) ? "damaged" : "notProgress");
  }
}

function readRows(kind: string, rows: unknown, now: number): StoredRecord[] {
  if (!Array.isArray(rows)) throw new ProgressFileError("damaged");
  const fits = valueCheck(kind);
  const latest = new Map<string, StoredRecord>();
  for (const row of rows) {
    const [id, updatedAt, value] = Array.isArray(row) ? (row as unknown[]) : [];
    if (!isId(id) || !isTime(updatedAt) || !fits(value)) {
      throw new ProgressFileError("damaged");
    }
    const record = { kind, id, updatedAt: Math.min(Math.floor(updatedAt), now), value };
    const other = latest.get(id);
    if (!other || supersedes(record, other)) latest.set(id, record);
  }
  return [...latest.values()];
}

function isId(id: unknown): id is string {
  return typeof id === "string" && id !== "" && id.length <= LONGEST_ID;
}
