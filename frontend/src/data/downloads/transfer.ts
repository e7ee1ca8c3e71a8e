import type { Manifest } from "@ggr/domain/api/downloads";
import { requestLine } from "@ggr/domain/api/requestLine";
import { filesOf, listingsOf, type WantedFile } from "@ggr/domain/downloads/layers";
import { APP_PART, bytesOf, DOWNLOAD_FORMAT, splitIntoParts } from "@ggr/domain/downloads/parts";
import i18next from "i18next";
import debounce from "lodash.debounce";
import { reportFault } from "../../platform/crashReports";
import { storedFiles } from "../../platform/storedFiles";
import type { Draft } from "../../platform/storedFilesApi";
import { inSlices } from "../inSlices";
import { DownloadFailure, hasRoom, isFinal, noRoom, withRetries } from "./failures";
import { fetchDraft } from "./fetchDraft";
import { manifestFile } from "./folders";
import { fetched$ } from "./progress";
import type { Download } from "./records";
import { isWhole, unpack } from "./unpack";

const AT_ONCE = 6;
const REPORT_EVERY_MS = 100;

function addressOf(id: string, files: WantedFile[]): string {
  const names = files.map(({ name }) => name).join();
  const part = { params: { id }, query: { names } };
  if (files.length > 1) return requestLine("GET /api/guides/:id/download/part", part).url;
  const alone = { params: { id, name: names } };
  return files[0]?.url ?? requestLine("GET /api/guides/:id/download/files/:name", alone).url;
}

/** A picture is judged by its size, so that its bytes need not enter JavaScript. */
async function isSound(draft: Draft, file: WantedFile): Promise<boolean> {
  return file.url ? draft.size === file.bytes : isWhole(file, await draft.bytes());
}

/** Adds to a download's folder whatever it lacks of an edition. It changes no file that is there. */
export async function transfer(
  { id, withoutLargePictures }: Download,
  manifest: Manifest,
  signal: AbortSignal,
): Promise<void> {
  if (manifest.format !== DOWNLOAD_FORMAT)
    throw new DownloadFailure(i18next.t("downloads:newerApp"));
  const listings = listingsOf(manifest);
  const present = new Set(await storedFiles.names(id));
  const texts: WantedFile[] = [];
  const pictures: WantedFile[][] = [];
  let [total, left] = [0, 0];
  await inSlices(filesOf(listings, withoutLargePictures), (file) => {
    total += file.bytes;
    if (present.has(file.name)) return;
    left += file.bytes;
    if (file.url) pictures.push([file]);
    else texts.push(file);
  });

  const onTheWay = new Map<WantedFile[], number>();
  const report = debounce(
    () => {
      const arrived = [...onTheWay.values()].reduce((sum, bytes) => sum + bytes, total - left);
      fetched$.set({ id, bytes: arrived, total });
    },
    REPORT_EVERY_MS,
    { leading: true, maxWait: REPORT_EVERY_MS },
  );

  async function saved(writing: Promise<void>, file?: WantedFile): Promise<void> {
    await writing.catch(async (error: unknown) => {
      if (storedFiles.isFull(error) || !(await hasRoom(left))) throw noRoom(left);
      reportFault(error);
      throw new DownloadFailure(i18next.t("downloads:cannotSave"));
    });
    if (!file) return;
    present.add(file.name);
    left -= file.bytes;
  }

  /** A zip of small texts, or else one picture or text, which goes straight to its file. */
  async function attempt(job: WantedFile[]): Promise<void> {
    const wanted = job.filter(({ name }) => !present.has(name));
    const url = addressOf(manifest.guide.id, wanted);
    const draft = await fetchDraft(id, url, signal, (bytes) => {
      onTheWay.set(job, Math.min(bytes, bytesOf(wanted)));
      report();
    }).finally(() => onTheWay.delete(job));
    try {
      const [file] = wanted;
      if (wanted.length > 1) {
        await unpack(await draft.bytes(), wanted, (each, contents) =>
          saved(storedFiles.write(id, [[each.name, contents]]), each),
        );
      } else if (file && (await isSound(draft, file))) await saved(draft.keepAs(file.name), file);
    } finally {
      draft.discard();
      report();
    }
    if (!wanted.every(({ name }) => present.has(name))) throw new Error("A file did not arrive.");
  }

  if (left > 0 && !(await hasRoom(left))) throw noRoom(left);
  report();
  const jobs = [...splitIntoParts(texts, APP_PART), ...pictures].reverse();
  const errors: unknown[] = [];
  // Every lane ends before this does, so that nothing writes to the folder out of turn.
  const lanes = Array.from({ length: AT_ONCE }, async () => {
    while (errors.length === 0 && jobs.length > 0) {
      const job = jobs.pop()!;
      await withRetries(signal, () => attempt(job)).catch((error: unknown) => errors.push(error));
    }
  });
  await Promise.all(lanes);
  report.cancel();
  if (errors.length > 0) {
    // A phone's own fetch does not say whether the network failed it or the disk.
    throw errors.find(isFinal) ?? ((await hasRoom(left)) ? errors[0] : noRoom(left));
  }
  for (const listing of listings) {
    const name = manifestFile(listing.edition);
    if (!present.has(name)) await saved(storedFiles.write(id, [[name, JSON.stringify(listing)]]));
  }
}
