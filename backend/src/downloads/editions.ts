import { basename } from "node:path/posix";
import type { Manifest } from "@ggr/domain/api/downloads";
import type { ListedFile } from "@ggr/domain/downloads/parts";
import pMap from "p-map";
import { cached } from "../cache/contentCache";
import type { Context } from "../context";
import { BATCH, inBatches } from "../db/inBatches";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { giveWay } from "../giveWay";
import { getGuide } from "../guides/service";
import { contentHash, type MediaStore, publicKey } from "../media/mediaStore";

export const BYTES_PER_ENTRY = 300;
const SIZES_AT_ONCE = 32;

export type EditionFile = ListedFile &
  ({ pageId: string } | { mediaKey: string } | { gzipped: Buffer });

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

async function readEdition({ db, media }: Context, guideId: string): Promise<Edition> {
  await getGuide(db, guideId);
  const pages: Edition["pages"] = [];
  const files: Edition["files"] = new Map();
  const pictures = new Set<string>();
  const stored = db.selectFrom("pages").selectAll().where("gameId", "=", guideId);
  for await (const rows of inBatches(stored, BATCH.pages)) {
    for (const row of rows) {
      const { id, position: order, title, depth, revision } = row;
      const { name, bytes } = pageFile(row);
      pages.push({ id, order, title, depth, revision, file: name });
      files.set(name, { name, bytes: bytes.length, pageId: id });
      for (const url of fromJson(row.imageUrls)) pictures.add(url);
    }
  }
  for (const file of await pictureFiles(media, pictures)) files.set(file.name, file);
  return { id: contentHash(JSON.stringify(pages)), pages, files };
}

/** From their `/media/…` addresses. One that the store has lost has no bytes. */
export function pictureFiles(media: MediaStore, urls: Iterable<string>): Promise<EditionFile[]> {
  const measure = async (url: string): Promise<EditionFile> => {
    const mediaKey = publicKey(url);
    return { name: basename(mediaKey), bytes: (await media.size(mediaKey)) ?? 0, mediaKey };
  };
  return pMap(urls, measure, { concurrency: SIZES_AT_ONCE });
}

/** A guide's current edition. Refuses with 404 when the game is not published. */
export function editionOf(context: Context, gameId: string): Promise<Edition> {
  return cached(context.db, {
    gameId,
    name: "edition",
    load: () => readEdition(context, gameId),
    bytesOf: ({ files, pages }) => (files.size + pages.length) * BYTES_PER_ENTRY,
  });
}

/** A picture that the store had lost is measured again, so that restoring it is enough. */
export async function listed(media: MediaStore, files: Edition["files"]): Promise<ListedFile[]> {
  const listedFile = async ({ name, ...file }: EditionFile): Promise<ListedFile> => ({
    name,
    bytes: file.bytes || ("mediaKey" in file && (await media.size(file.mediaKey))) || 0,
  });
  const list: ListedFile[] = [];
  for (const file of files.values()) {
    await giveWay();
    list.push(await listedFile(file));
  }
  return list;
}
