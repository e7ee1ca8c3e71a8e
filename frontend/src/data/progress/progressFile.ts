import {
  PROGRESS_FILE_BYTES,
  ProgressFileError,
  readProgressFile,
  writeProgressFile,
} from "@ggr/domain/progress/file";
import { parseKind } from "@ggr/domain/progress/kinds";
import { type StoredRecord, supersedes } from "@ggr/domain/progress/record";
import { offerJsonFile, pickFile } from "../../platform/jsonFiles";
import { hasUnsaved$ } from "../storage/deviceStorage";
import { progress } from "./progress";

/** The kinds that the player is told about. */
export const COUNTED = ["found", "bookmark", "position", "run"] as const;
export type ProgressCounts = Record<(typeof COUNTED)[number], number>;

export interface Imported {
  added: StoredRecord[];
  /** Ticks, bookmarks and runs of the file that were removed here after it was written. */
  removedSince: StoredRecord[];
  /** False while what was added is held only in memory. */
  saved: boolean;
}

export function countProgress(records: readonly StoredRecord[]): ProgressCounts {
  const counts: ProgressCounts = { found: 0, bookmark: 0, position: 0, run: 0 };
  for (const record of records) {
    const kind = COUNTED.find((counted) => counted === parseKind(record.kind).kind);
    if (kind) counts[kind]++;
  }
  return counts;
}

export async function exportProgress(): Promise<void> {
  const now = new Date();
  const name = `game-guide-progress-${now.toISOString().slice(0, 10)}.json`;
  await offerJsonFile(name, writeProgressFile(await progress().belongings(), now));
}

/** Asks for a file and merges it in. Null when the player cancels. */
export async function importProgress(): Promise<Imported | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > PROGRESS_FILE_BYTES) throw new ProgressFileError("tooLarge");
  const records = readProgressFile(await file.text(), new Date());

  const added: StoredRecord[] = [];
  const removedSince: StoredRecord[] = [];
  const saved = await progress().store.merge(records, (theirs, ours) => {
    const isLater = !ours || supersedes(theirs, ours);
    const isSet = !!ours && ours.value !== null;
    if (isLater && (!isSet || parseKind(theirs.kind).kind === "position")) added.push(theirs);
    if (!isLater && !isSet) removedSince.push(theirs);
    return isLater ? theirs : undefined;
  });
  // Importing again what could not be saved finds nothing new, and saves nothing either.
  return { added, removedSince, saved: saved && !hasUnsaved$.peek() };
}

/** Sets these again, as the player's own new change, and says whether they were saved. */
export function bringBack(records: readonly StoredRecord[]): Promise<boolean> {
  return progress().store.set(records);
}
