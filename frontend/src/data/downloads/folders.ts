import { filesOf, type Listing } from "@ggr/domain/downloads/layers";
import { storedFiles } from "../../platform/storedFiles";
import { inSlices, pacer } from "../inSlices";
import { hasUnsaved$, parseStored } from "../storage/deviceStorage";
import { type Download, downloads, findDownload, isPending } from "./records";
import { unlistCopy } from "./syncedList";

/** The member's own achievement progress, as the server last told it. */
export const EARNED_FILE = "earned.progress";
/** A phone deletes on the JavaScript thread. */
const REMOVED_AT_ONCE = 20;

const turns = new Map<string, Promise<void>>();

/** Whatever writes to a download's folder or clears it takes its turn here. */
export function inTurn(id: string, job: () => Promise<void>): Promise<void> {
  const start = (): Promise<void> => storedFiles.alone(id, job);
  const turn = (turns.get(id) ?? Promise.resolve()).then(start, start);
  turns.set(id, turn);
  return turn;
}

export function manifestFile(edition: string): string {
  return `${edition}.manifest`;
}

/** Undefined when the file is missing or damaged. A damaged one is removed, to be fetched again. */
export async function readJson<Value>(id: string, name: string): Promise<Value | undefined> {
  const text = await storedFiles.text(id, name);
  const value = parseStored(text) as Value | undefined;
  if (text !== null && !value) await storedFiles.remove(id, [name]);
  return value;
}

async function remove(id: string, names: string[]): Promise<void> {
  const pace = pacer();
  for (let at = 0; at < names.length; at += REMOVED_AT_ONCE) {
    await storedFiles.remove(id, names.slice(at, at + REMOVED_AT_ONCE));
    await pace();
  }
}

/** Removes files that neither the readable copy nor the edition on its way needs. Call in turn. */
export async function prune(download: Download, coming: Listing[] = []): Promise<void> {
  const { id, copy } = download;
  const current: Listing[] = [];
  for (const edition of [copy?.edition, copy?.game, copy?.extras?.edition]) {
    if (!edition) continue;
    const listing = await readJson<Listing>(id, manifestFile(edition));
    if (!listing) return;
    current.push(listing);
  }
  // While the list is unsaved, a relaunch would go back to the earlier copy.
  if (hasUnsaved$.peek()) return;

  const needed = new Set([EARNED_FILE]);
  for (const [listings, choice] of [
    [current, copy],
    [coming, download],
  ] as const) {
    for (const { edition } of listings) needed.add(manifestFile(edition));
    await inSlices(filesOf(listings, choice?.withoutLargePictures), ({ name }) => needed.add(name));
  }
  const unneeded = (await storedFiles.names(id)).filter((name) => !needed.has(name));
  await remove(id, unneeded);
}

/** Frees what a cancelled update had fetched, or extras that the member no longer has. */
export function pruneIdle(id: string): Promise<void> {
  return inTurn(id, async () => {
    const download = findDownload(id);
    if (download && !isPending(download)) await prune(download);
  });
}

/** Removes every folder that is not on the list, also those of a deletion that was cut short. */
export async function sweep(): Promise<void> {
  const strays = (await storedFiles.folders()).filter((id) => !findDownload(id));
  await Promise.all(
    strays.map((id) =>
      inTurn(id, async () => {
        if (findDownload(id)) return;
        await remove(id, await storedFiles.names(id));
        await storedFiles.removeFolder(id);
      }),
    ),
  );
}

/** The list changes first, so that a copy is never listed without its files. */
export async function dropDownloads(doomed: (download: Download) => boolean): Promise<void> {
  const dropped = downloads.get().filter(doomed);
  if (dropped.length === 0) return;
  await downloads.set(downloads.get().filter((download) => !dropped.includes(download)));
  for (const download of dropped) await unlistCopy(download);
  await sweep();
}
