import type { Layer, Manifest } from "@ggr/domain/api/downloads";
import type { ResponseOf } from "@ggr/domain/api/index";
import type { Page } from "@ggr/domain/content/page";
import { shardOf, type StoredRoute } from "@ggr/domain/downloads/storedRoutes";
import { type IndexedPage, indexPage } from "@ggr/domain/reader/guideSearch";
import i18next from "i18next";
import { queryClient } from "../api/queryClient";
import { queryKeyOf } from "../api/queryKey";
import { pacer } from "../inSlices";
import { manifestFile, readJson } from "./folders";
import { noteDamage, type Readable } from "./records";

/** Pages that are read from storage side by side. */
const BATCH = 8;
const IN_MEMORY_MS = 120_000;

type StoredEntry = Manifest["pages"][number];

async function read<Value>(download: Readable, name: string): Promise<Value> {
  const value = await readJson<Value>(download.id, name);
  if (value) return value;
  noteDamage(download);
  throw new Error(i18next.t("downloads:damaged"));
}

/** Keeps what is worked out from a copy for a while. `name` must name the edition that it is of. */
export function remembered<Value>(
  { id, userId }: Readable,
  name: string,
  load: () => Promise<Value>,
): Promise<Value> {
  return queryClient.ensureQueryData({
    queryKey: queryKeyOf("from a download", { id, name }, userId),
    queryFn: load,
    gcTime: IN_MEMORY_MS,
    structuralSharing: false,
  });
}

function rememberedFile<Value>(download: Readable, name: string): Promise<Value> {
  return remembered(download, name, () => read<Value>(download, name));
}

export async function contentsOf(download: Readable): Promise<StoredEntry[]> {
  return (await rememberedFile<Manifest>(download, manifestFile(download.copy.edition))).pages;
}

export function pageBody(
  download: Readable,
  { file }: StoredEntry,
): Promise<Pick<Page, "html" | "imageUrls">> {
  return read(download, file);
}

/** What a route says of an id. Null for a locked extra, and undefined when the copy has no answer. */
export async function storedAnswer<Route extends StoredRoute>(
  download: Readable,
  route: Route,
  id: string,
): Promise<ResponseOf<Route> | null | undefined> {
  const { extras, game } = download.copy;
  for (const edition of [extras?.edition, game]) {
    if (!edition) continue;
    const { answers } = await rememberedFile<Layer>(download, manifestFile(edition));
    const name = answers[route]?.[shardOf(id, answers[route].length)];
    if (!name) continue;
    const shard = await rememberedFile<Record<string, ResponseOf<Route> | null>>(download, name);
    if (Object.hasOwn(shard, id)) return shard[id];
  }
  return undefined;
}

async function indexCopy(download: Readable): Promise<IndexedPage[]> {
  const pages = await contentsOf(download);
  const indexed: IndexedPage[] = [];
  const pace = pacer();
  for (let start = 0; start < pages.length; start += BATCH) {
    const batch = pages
      .slice(start, start + BATCH)
      .map(async (entry) => ({ ...entry, ...(await pageBody(download, entry)) }));
    for (const page of await Promise.all(batch)) {
      await pace();
      indexed.push(indexPage(page));
    }
  }
  return indexed;
}

export function indexedPages(download: Readable): Promise<IndexedPage[]> {
  return remembered(download, `index of ${download.copy.edition}`, () => indexCopy(download));
}
