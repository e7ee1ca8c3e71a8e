import {
  isProgressValue,
  isTime,
  type ProgressKind,
  type ProgressRecord,
  supersedes,
} from "./record";

const FORMAT = "game-guide-reader-progress";
const VERSION = 1;

/** Downloads are left out, since a file does not bring the guides with it. */
const KINDS = ["found", "bookmark", "read", "position"] as const satisfies ProgressKind[];
const LONGEST_ID = 1000;

/** Several times the most that a device can store. */
export const PROGRESS_FILE_BYTES = 32 * 2 ** 20;

export type FileFault = "tooLarge" | "unreadable" | "notProgress" | "newerVersion" | "damaged";

export class ProgressFileError extends Error {
  constructor(readonly fault: FileFault) {
    super(`The progress file was refused: ${fault}`);
  }
}

/**
 * `{ format, version, exportedAt, progress: { <kind>: [[id, updatedAt, value], ...] } }`.
 * It holds no removals, so importing one can never take a tick away.
 */
export function writeProgressFile(records: readonly ProgressRecord[], now: Date): string {
  const rowsOf = (kind: ProgressKind): unknown[] =>
    records
      .filter((record) => record.kind === kind && record.value !== null)
      .map(({ id, updatedAt, value }) => [id, updatedAt, value]);
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    progress: Object.fromEntries(KINDS.map((kind) => [kind, rowsOf(kind)])),
  });
}

/** All of a file's records, or a `ProgressFileError`. Times that lie ahead become `now`. */
export function readProgressFile(text: string, now: Date): ProgressRecord[] {
  if (text.length > PROGRESS_FILE_BYTES) throw new ProgressFileError("tooLarge");
  const { format, version, progress } = Object(parse(text)) as Record<string, unknown>;
  if (format !== FORMAT) throw new ProgressFileError("notProgress");
  if (typeof version === "number" && version > VERSION) throw new ProgressFileError("newerVersion");
  if (version !== VERSION || typeof progress !== "object" || progress === null) {
    throw new ProgressFileError("damaged");
  }
  return KINDS.flatMap((kind) =>
    readRows(kind, (progress as Record<string, unknown>)[kind] ?? [], now.getTime()),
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

function readRows(kind: ProgressKind, rows: unknown, now: number): ProgressRecord[] {
  if (!Array.isArray(rows)) throw new ProgressFileError("damaged");
  const latest = new Map<string, ProgressRecord>();
  for (const row of rows) {
    const [id, updatedAt, value] = Array.isArray(row) ? (row as unknown[]) : [];
    if (!isId(id) || !isTime(updatedAt) || value === null || !isProgressValue(kind, value)) {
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
