import type { Manifest } from "@ggr/domain/api/downloads";
import type { Goals } from "@ggr/domain/content/goals";
import type { Page, PageEntry } from "@ggr/domain/content/page";
import type { Playthrough } from "@ggr/domain/content/playthrough";
import { pictureFile } from "@ggr/domain/downloads/parts";
import { NO_PLAYTHROUGH } from "@ggr/domain/playthrough/steps";
import { findPlace, type FoundPlace, type SoughtPlace } from "@ggr/domain/reader/findPlace";
import {
  type IndexedPage,
  indexPage,
  searchPages,
  type SearchResults,
} from "@ggr/domain/reader/guideSearch";
import i18next from "i18next";
import { storedFiles } from "../../platform/storedFiles";
import { absoluteUrl } from "../api/client";
import { queryClient } from "../api/queryClient";
import { queryKeyOf } from "../api/queryKey";
import type { ReadyPage } from "../reader/pageSource";
import { manifestFile, readJson } from "./folders";
import { changeDownload, findDownload } from "./records";

/** Pages read and indexed between two chances for the screen to draw. */
const BATCH = 25;
const IN_MEMORY_MS = 120_000;

export interface CopyId {
  id: string;
  edition: string;
}
type Body = Pick<Page, "html" | "imageUrls">;

/** Offers "Try again", which fetches just what is missing. */
function noteDamage({ id, edition }: CopyId): void {
  const download = findDownload(id);
  if (download?.status !== "done" || download.copy?.edition !== edition) return;
  void changeDownload(id, { status: "failed", failure: i18next.t("downloads:damaged") });
}

async function read<Value>(copy: CopyId, name: string): Promise<Value> {
  const value = await readJson<Value>(copy.id, name);
  if (value) return value;
  noteDamage(copy);
  throw new Error(i18next.t("downloads:damaged"));
}

function remembered<Value>(name: string, copy: CopyId, load: () => Promise<Value>): Promise<Value> {
  return queryClient.ensureQueryData({
    queryKey: queryKeyOf(name, copy, null),
    queryFn: load,
    gcTime: IN_MEMORY_MS,
    structuralSharing: false,
  });
}

function manifestOf(copy: CopyId): Promise<Manifest> {
  return remembered("stored manifest", copy, () => read(copy, manifestFile(copy.edition)));
}

export async function readContents(copy: CopyId): Promise<{ items: PageEntry[] }> {
  return { items: (await manifestOf(copy)).pages };
}

export async function readPlaythrough(copy: CopyId): Promise<Playthrough> {
  return (await manifestOf(copy)).playthrough ?? NO_PLAYTHROUGH;
}

export async function readGoals(copy: CopyId): Promise<Goals | null> {
  return (await manifestOf(copy)).goals ?? null;
}

/** Undefined for a page that this edition does not have. */
export async function readPage(copy: CopyId, pageId: string): Promise<ReadyPage | undefined> {
  const { guide, pages } = await manifestOf(copy);
  const entry = pages.find(({ id }) => id === pageId);
  if (!entry) return undefined;
  const body = await read<Body>(copy, entry.file);
  const images = await Promise.all(
    body.imageUrls.map(async (url) => {
      const picture = await storedFiles.picture(copy.id, pictureFile(url));
      if (!picture) noteDamage(copy);
      return [url, picture ?? absoluteUrl(url)] as const;
    }),
  );
  return {
    ...entry,
    ...body,
    guideId: guide.id,
    screenshotGroup: null,
    key: `${pageId} ${entry.file} ${entry.title}`,
    images: Object.fromEntries(images),
  };
}

export async function findInCopy(copy: CopyId, place: SoughtPlace): Promise<FoundPlace> {
  const { pages: contents } = await manifestOf(copy);
  return findPlace(
    { contents, html: async ({ file }) => (await read<Body>(copy, file)).html },
    place,
  );
}

async function indexCopy(copy: CopyId): Promise<IndexedPage[]> {
  const { pages } = await manifestOf(copy);
  const indexed: IndexedPage[] = [];
  for (let start = 0; start < pages.length; start += BATCH) {
    const batch = pages
      .slice(start, start + BATCH)
      .map(async (entry) => indexPage({ ...entry, ...(await read<Body>(copy, entry.file)) }));
    indexed.push(...(await Promise.all(batch)));
  }
  return indexed;
}

export async function searchCopy(copy: CopyId, query: string): Promise<SearchResults> {
  return searchPages(await remembered("stored search", copy, () => indexCopy(copy)), query);
}
