import {
  PROGRESS_FILE_BYTES,
  ProgressFileError,
  readProgressFile,
  writeProgressFile,
} from "@ggr/domain/progress/file";
import type { ProgressRecord } from "@ggr/domain/progress/record";
import { offerJsonFile, pickFile } from "../../platform/jsonFiles";
import { progress } from "./progress";

export interface ProgressCounts {
  found: number;
  bookmark: number;
  position: number;
}

export interface Imported {
  added: ProgressRecord[];
  /** Ticks and bookmarks of the file that were removed on this device after it was written. */
  removedSince: ProgressRecord[];
}

export function countProgress(records: readonly ProgressRecord[]): ProgressCounts {
  const count = (kind: keyof ProgressCounts): number =>
    records.filter((record) => record.kind === kind && record.value !== null).length;
  return { found: count("found"), bookmark: count("bookmark"), position: count("position") };
}

export function exportProgress(): Promise<void> {
  const now = new Date();
  const name = `game-guide-progress-${now.toISOString().slice(0, 10)}.json`;
  return offerJsonFile(name, writeProgressFile(progress().records(), now));
}

/** Asks for a file and merges it in. Null when the player cancels. */
export async function importProgress(): Promise<Imported | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > PROGRESS_FILE_BYTES) throw new ProgressFileError("tooLarge");
  const records = readProgressFile(await file.text(), new Date());

  const book = progress();
  const isSet = ({ kind, id }: ProgressRecord): boolean => book.get(kind, id) !== undefined;
  const isNews = (record: ProgressRecord): boolean =>
    record.kind === "position"
      ? record.updatedAt > (book.record(record.kind, record.id)?.updatedAt ?? 0)
      : !isSet(record);
  const news = records.filter(isNews);
  await book.merge(records);
  return {
    added: news.filter(isSet),
    removedSince: news.filter((record) => record.value === true && !isSet(record)),
  };
}

/** Sets these ticks and bookmarks again, as the player's own new change. */
export async function bringBack(records: readonly ProgressRecord[]): Promise<void> {
  for (const kind of ["found", "bookmark"] as const) {
    const ids = records.filter((record) => record.kind === kind).map(({ id }) => id);
    await progress().set(kind, ids, true);
  }
}
