import { setImmediate as nextTurn } from "node:timers/promises";
import type { Manifest } from "@ggr/domain/api/downloads";
import { type ListedFile, pictureFile } from "@ggr/domain/downloads/parts";
import { LRUCache } from "lru-cache";
import pMap from "p-map";
import type { Context } from "../context";
import { catalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { getGuide } from "../guides/service";
import { contentHash, publicKey } from "../media/mediaStore";

/** Across all guides held in memory. */
const CACHED_FILES = 200_000;
const SIZES_AT_ONCE = 32;
/** Other requests are answered after each run of this many pages. */
const PAGES_PER_TURN = 50;

export type EditionFile = ListedFile & ({ pageId: string } | { mediaKey: string });

/** A guide's pages and pictures as one publish left them. */
export interface Edition {
  id: string;
  pages: Manifest["pages"];
  files: Map<string, EditionFile>;
}

/** Named by its bytes, so that an update brings only the pages that changed. */
export function pageFile(row: Pick<ContentTables["pages"], "html" | "imageUrls">): {
  name: string;
  bytes: Buffer;
} {
  const bytes = Buffer.from(JSON.stringify({ html: row.html, imageUrls: fromJson(row.imageUrls) }));
  return { name: `${contentHash(bytes)}.json`, bytes };
}

/** One statement, so that it cannot see half of a publish. */
function readPages(db: Db, guideId: string): Promise<ContentTables["pages"][]> {
  return db
    .selectFrom("pages")
    .selectAll()
    .where("gameId", "=", guideId)
    .orderBy("position")
    .execute();
}

async function readEdition({ db, media }: Context, guideId: string): Promise<Edition> {
  const pages: Edition["pages"] = [];
  const files: Edition["files"] = new Map();
  const pictures = new Set<string>();
  for (const row of await readPages(db, guideId)) {
    const { id, position: order, title, depth, revision } = row;
    const { name, bytes } = pageFile(row);
    pages.push({ id, order, title, depth, revision, file: name });
    files.set(name, { name, bytes: bytes.length, pageId: id });
    for (const url of fromJson(row.imageUrls)) pictures.add(url);
    if (pages.length % PAGES_PER_TURN === 0) await nextTurn();
  }
  const measure = async (url: string): Promise<EditionFile> => {
    const mediaKey = publicKey(url);
    return { name: pictureFile(url), bytes: (await media.size(mediaKey)) ?? 0, mediaKey };
  };
  for (const file of await pMap(pictures, measure, { concurrency: SIZES_AT_ONCE })) {
    files.set(file.name, file);
  }
  return { id: contentHash(JSON.stringify(pages)), pages, files };
}

/** A guide's current edition, held from first use to the next publish. 404 when unpublished. */
export function editions(context: Context): (guideId: string) => Promise<Edition> {
  const cache = new LRUCache<string, Edition, string>({
    maxSize: CACHED_FILES,
    sizeCalculation: ({ files, pages }) => files.size + pages.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: guideId }) => readEdition(context, guideId),
  });
  return async (guideId) => {
    const key = `${await catalogueRevision(context.db)} ${guideId}`;
    await getGuide(context.db, guideId);
    const edition = await cache.forceFetch(key, { context: guideId });
    // A picture that the store has lost is measured again, so that restoring it is enough.
    if ([...edition.files.values()].some(({ bytes }) => bytes === 0)) cache.delete(key);
    return edition;
  };
}
