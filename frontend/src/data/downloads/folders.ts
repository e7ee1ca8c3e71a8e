import type { Manifest } from "@ggr/domain/api/downloads";
import { storedFiles } from "../../platform/storedFiles";
import { hasUnsaved$, parseStored } from "../storage/deviceStorage";
import { type Download, downloads, findDownload, isPending } from "./records";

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

/** Removes files that neither the readable copy nor the edition on its way needs. Call in turn. */
export async function prune({ id, copy }: Download, coming?: Manifest): Promise<void> {
  const current = copy && (await readJson<Manifest>(id, manifestFile(copy.edition)));
  // While the list is unsaved, a relaunch would go back to the earlier copy.
  if (current === undefined || hasUnsaved$.peek()) return;
  const needed = new Set(
    [current, coming].flatMap((manifest) =>
      manifest ? [manifestFile(manifest.edition), ...manifest.files.map(({ name }) => name)] : [],
    ),
  );
  const unneeded = (await storedFiles.names(id)).filter((name) => !needed.has(name));
  await storedFiles.remove(id, unneeded);
}

/** Frees what a cancelled update had fetched. */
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
      inTurn(id, async () => (findDownload(id) ? undefined : storedFiles.removeFolder(id))),
    ),
  );
}

/** The list changes first, so that a copy is never listed without its files. */
export async function dropDownloads(doomed: (download: Download) => boolean): Promise<void> {
  if (!downloads.get().some(doomed)) return;
  await downloads.set(downloads.get().filter((download) => !doomed(download)));
  await sweep();
}
