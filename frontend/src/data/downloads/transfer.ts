import type { Manifest } from "@ggr/domain/api/downloads";
import {
  bytesOf,
  DOWNLOAD_FORMAT,
  type ListedFile,
  splitIntoParts,
} from "@ggr/domain/downloads/parts";
import i18next from "i18next";
import { reportFault } from "../../platform/crashReports";
import { storedFiles } from "../../platform/storedFiles";
import { DownloadFailure, hasRoom, noRoom, withRetries } from "./failures";
import { fetchPart } from "./fetchPart";
import { manifestFile } from "./folders";
import { fetched$ } from "./progress";

const PARTS_AT_ONCE = 3;

/** Adds to a download's folder whatever it lacks of an edition. It changes no file that is there. */
export async function transfer(id: string, manifest: Manifest, signal: AbortSignal): Promise<void> {
  if (manifest.format !== DOWNLOAD_FORMAT)
    throw new DownloadFailure(i18next.t("downloads:newerApp"));
  const present = new Set(await storedFiles.names(id));
  const missing = manifest.files.filter(({ name }) => !present.has(name));
  const total = bytesOf(manifest.files);
  let left = bytesOf(missing);

  const onTheWay = new Map<ListedFile[], number>();
  function report(): void {
    const arrived = [...onTheWay.values()].reduce((sum, bytes) => sum + bytes, total - left);
    fetched$.set({ id, bytes: arrived, total });
  }

  async function store(files: Parameters<typeof storedFiles.write>[1]): Promise<void> {
    try {
      await storedFiles.write(id, files);
    } catch (error) {
      if (storedFiles.isFull(error) || !(await hasRoom(left))) throw noRoom(left);
      reportFault(error);
      throw new DownloadFailure(i18next.t("downloads:cannotSave"));
    }
  }

  function bring(part: ListedFile[]): Promise<void> {
    let wanted = part;
    return withRetries(signal, async () => {
      const bytes = bytesOf(wanted);
      try {
        const arrived = await fetchPart(manifest.guide.id, wanted, signal, (share) => {
          onTheWay.set(part, share * bytes);
          report();
        });
        await store(arrived);
        for (const [name] of arrived) present.add(name);
        wanted = wanted.filter(({ name }) => !present.has(name));
        left -= bytes - bytesOf(wanted);
      } finally {
        onTheWay.delete(part);
        report();
      }
      if (wanted.length > 0) throw new Error(`${wanted.length} files did not arrive.`);
    });
  }

  if (left > 0 && !(await hasRoom(left))) throw noRoom(left);
  report();
  const parts = splitIntoParts(missing);
  const errors: unknown[] = [];
  // Every lane ends before this does, so that nothing writes to the folder out of turn.
  const lanes = Array.from({ length: PARTS_AT_ONCE }, async () => {
    for (let part; errors.length === 0 && (part = parts.shift());) {
      await bring(part).catch((error: unknown) => errors.push(error));
    }
  });
  await Promise.all(lanes);
  if (errors.length > 0) throw errors[0];
  const name = manifestFile(manifest.edition);
  if (!present.has(name)) await store([[name, JSON.stringify(manifest)]]);
}
