import pMap from "p-map";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { BATCH } from "../db/inBatches";
import { giveWay } from "../giveWay";
import { Refusal } from "../http/refusal";
import { inflate } from "./compression";
import { type Edition, type EditionFile, pageFile } from "./editions";

const READS_AT_ONCE = 16;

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

/** Refuses with 409 a name that is in none of the lists. */
export function findFiles(
  offered: readonly Edition["files"][],
  names: readonly string[],
): EditionFile[] {
  return [...new Set(names)].map(
    (name) => offered.find((list) => list.has(name))?.get(name) ?? republished(),
  );
}

/** Null for a picture that the store has lost. */
export async function readFiles(
  { db, media }: Context,
  files: EditionFile[],
): Promise<(Buffer | null)[]> {
  const pages = await readPages(
    db,
    files.flatMap((file) => ("pageId" in file ? file.pageId : [])),
  );
  async function read(file: EditionFile): Promise<Buffer | null> {
    if ("mediaKey" in file) return media.get(file.mediaKey);
    return "gzipped" in file ? inflate(file.gzipped) : (pages.get(file.name) ?? republished());
  }
  return pMap(files, read, { concurrency: READS_AT_ONCE });
}
