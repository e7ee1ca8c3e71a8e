import { splitIntoParts } from "@ggr/domain/downloads/parts";
import { Zip, ZipPassThrough } from "fflate";
import pLimit from "p-limit";
import pMap from "p-map";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { BATCH } from "../db/inBatches";
import { giveWay } from "../giveWay";
import { Refusal } from "../http/refusal";
import { deflate, inflate } from "./compression";
import { type Edition, type EditionFile, pageFile } from "./editions";

const READS_AT_ONCE = 16;
/** Bytes whose checksum takes about a millisecond. */
const SUMMED_AT_ONCE = 250_000;

/** A part is whole in memory while it is made, so the other askers wait their turn. */
const fewAtOnce = pLimit(4);

function republished(): never {
  throw new Refusal(409, "edition_changed", "The guide has changed. Ask for its manifest again.");
}

async function readPages(db: Db, ids: string[]): Promise<Map<string, Buffer>> {
  const stored = db.selectFrom("pages").select(["html", "imageUrls"]);
  const files = new Map<string, Buffer>();
  for (let at = 0; at < ids.length; at += BATCH.pages) {
    await giveWay();
    const rows = await stored.where("id", "in", ids.slice(at, at + BATCH.pages)).execute();
    for (const { name, bytes } of rows.map(pageFile)) files.set(name, bytes);
  }
  return files;
}

/**
 * Nothing in the zip is compressed. The reply is, as a whole, because a phone undoes that in
 * native code, where it would inflate a zip's entries in JavaScript.
 */
async function zipOf({ db, media }: Context, files: EditionFile[]): Promise<Buffer> {
  const pages = await readPages(
    db,
    files.flatMap((file) => ("pageId" in file ? file.pageId : [])),
  );
  async function read(file: EditionFile): Promise<Buffer | null> {
    if ("mediaKey" in file) return media.get(file.mediaKey);
    return "gzipped" in file ? inflate(file.gzipped) : (pages.get(file.name) ?? republished());
  }
  const contents = await pMap(files, read, { concurrency: READS_AT_ONCE });
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [place, file] of files.entries()) {
    const bytes = contents[place];
    if (!bytes) continue;
    const entry = new ZipPassThrough(file.name);
    zip.add(entry);
    for (let at = 0; at < bytes.length; at += SUMMED_AT_ONCE) {
      await giveWay();
      entry.push(bytes.subarray(at, at + SUMMED_AT_ONCE), at + SUMMED_AT_ONCE >= bytes.length);
    }
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** A picture that the store has lost is left out, so that the rest of the part still counts. */
export function zipPart(
  context: Context,
  offered: readonly Edition["files"][],
  names: readonly string[],
  gzipped: boolean,
): Promise<Buffer> {
  const files = [...new Set(names)].map(
    (name) => offered.find((list) => list.has(name))?.get(name) ?? republished(),
  );
  if (splitIntoParts(files).length > 1) {
    throw new Refusal(413, "too_large", "Ask for fewer files at a time.");
  }
  return fewAtOnce(async () => {
    const zip = await zipOf(context, files);
    return gzipped ? deflate(zip) : zip;
  });
}
