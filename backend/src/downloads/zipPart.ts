import { deflateRawSync } from "node:zlib";
import { splitIntoParts } from "@ggr/domain/downloads/parts";
import { Zip, ZipPassThrough } from "fflate";
import pLimit from "p-limit";
import pMap from "p-map";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { BATCH } from "../db/inBatches";
import { giveWay } from "../giveWay";
import { Refusal } from "../http/refusal";
import { type Edition, type EditionFile, pageFile } from "./editions";

const READS_AT_ONCE = 16;

/** A part is whole in memory while it is made, so the other askers wait their turn. */
const fewAtOnce = pLimit(4);

/** Compressed by Node's own zlib, which is many times faster than the zip library's. */
class DeflatedEntry extends ZipPassThrough {
  /** The zip format's number for DEFLATE. */
  override compression = 8;

  protected override process(bytes: Uint8Array, final: boolean): void {
    this.ondata(null, deflateRawSync(bytes, { level: 3 }), final);
  }
}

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

async function zipOf({ db, media }: Context, files: EditionFile[]): Promise<Buffer> {
  const pages = await readPages(
    db,
    files.flatMap((file) => ("pageId" in file ? file.pageId : [])),
  );
  const contents = await pMap(
    files,
    (file) =>
      "mediaKey" in file ? media.get(file.mediaKey) : (pages.get(file.name) ?? republished()),
    { concurrency: READS_AT_ONCE },
  );
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [place, file] of files.entries()) {
    const bytes = contents[place];
    if (!bytes) continue;
    await giveWay();
    // Pictures are compressed already.
    const entry = "mediaKey" in file ? new ZipPassThrough(file.name) : new DeflatedEntry(file.name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** A picture that the store has lost is left out, so that the rest of the part still counts. */
export function zipPart(
  context: Context,
  edition: Edition,
  names: readonly string[],
): Promise<Buffer> {
  const files = [...new Set(names)].map((name) => edition.files.get(name) ?? republished());
  if (splitIntoParts(files).length > 1) {
    throw new Refusal(413, "too_large", "Ask for fewer files at a time.");
  }
  return fewAtOnce(() => zipOf(context, files));
}
