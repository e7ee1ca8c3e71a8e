import type { Manifest } from "@ggr/domain/api/downloads";
import { type ListedFile, pictureFile } from "@ggr/domain/downloads/parts";
import pMap from "p-map";
import { cached, forget } from "../cache/contentCache";
import type { Context } from "../context";
import { BATCH, inBatches } from "../db/inBatches";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { getGuide } from "../guides/service";
import { contentHash, publicKey } from "../media/mediaStore";
import { storedPlaythrough } from "../playthrough/stored";

const CACHE_NAME = "edition";
const BYTES_PER_ENTRY = 300;
const SIZES_AT_ONCE = 32;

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
  const measure = async (url: string): Promise<EditionFile> => {
    const mediaKey = publicKey(url);
    return { name: pictureFile(url), bytes: (await media.size(mediaKey)) ?? 0, mediaKey };
  };
  for (const file of await pMap(pictures, measure, { concurrency: SIZES_AT_ONCE })) {
    files.set(file.name, file);
  }
  const { tags, pages: played, missables } = await storedPlaythrough(db, guideId);
  // Without steps it is the pages' hash alone, as the copies that players already hold have it.
  const parts = [pages, tags, played, missables].filter(
    (list, index) => index === 0 || list.length > 0,
  );
  return { id: contentHash(parts.map((list) => JSON.stringify(list)).join("")), pages, files };
}

/** A guide's current edition. Refuses with 404 when the game is not published. */
export async function editionOf(context: Context, gameId: string): Promise<Edition> {
  const edition = await cached(context.db, {
    gameId,
    name: CACHE_NAME,
    load: () => readEdition(context, gameId),
    bytesOf: ({ files, pages }) => (files.size + pages.length) * BYTES_PER_ENTRY,
  });
  // A picture that the store has lost is measured again, so that restoring it is enough.
  const lacksFile = [...edition.files.values()].some(({ bytes }) => bytes === 0);
  if (lacksFile) forget(context.db, gameId, CACHE_NAME);
  return edition;
}
