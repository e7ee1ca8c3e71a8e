import { setImmediate as nextTurn } from "node:timers/promises";
import {
  type IndexedPage,
  indexPage,
  searchPages,
  type SearchResults,
} from "@ggr/domain/reader/guideSearch";
import { LRUCache } from "lru-cache";
import { catalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { getGuide } from "../guides/service";

/** Room for about twenty guides of a thousand pages. */
const CACHE_CHARACTERS = 100_000_000;
/** Other requests are answered between slices of this much indexing. */
const SLICE_MS = 8;

async function indexGuide(db: Db, guideId: string): Promise<IndexedPage[]> {
  const rows = await db
    .selectFrom("pages")
    .select(["id", "title", "html"])
    .where("gameId", "=", guideId)
    .orderBy("position")
    .execute();
  const pages: IndexedPage[] = [];
  let sliceStart = performance.now();
  for (const row of rows) {
    pages.push(indexPage(row));
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await nextTurn();
    sliceStart = performance.now();
  }
  return pages;
}

/** Searches a guide's folded text, which is held in memory from first use to the next publish. */
export function guideSearch(db: Db): (guideId: string, query: string) => Promise<SearchResults> {
  let indexedAt = -1;
  const indexes = new LRUCache<string, IndexedPage[], string>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: (pages) => pages.reduce((sum, page) => sum + page.body.text.length + 500, 1),
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: guideId }) => indexGuide(db, guideId),
  });
  return async (guideId, query) => {
    const revision = await catalogueRevision(db);
    if (revision !== indexedAt) indexes.clear();
    indexedAt = revision;
    await getGuide(db, guideId);
    const pages = await indexes.forceFetch(`${revision} ${guideId}`, { context: guideId });
    return searchPages(pages, query);
  };
}
