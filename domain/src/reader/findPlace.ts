import type { PageEntry } from "../content/page";
import type { ReadingPosition } from "../progress/record";
import { anchorOf, fitOf, isUndisturbed, namesParagraph } from "./anchor";
import { paragraphsOf } from "./pageText";
import { wordingOf } from "./paragraphs";
import { nearestPage } from "./place";

/** Merged and split chapters land close by, so no more pages than this are read. */
const MOST_PAGES = 60;
/** The top of a page that is gone is found by this many of its first paragraphs. */
const LEADS = 4;

export type SoughtPlace = Omit<ReadingPosition, "revision" | "device">;

export interface FoundPlace {
  /** Null when the page is gone and its paragraph is on no other. */
  pageId: string | null;
  anchor: string;
}

export interface Edition<Entry> {
  contents: readonly Entry[];
  html(entry: Entry): Promise<string>;
  /** The wording of each paragraph that a page had when it went, where that is known. */
  lastWording?(pageId: string): Promise<string[]>;
}

type PageReader = () => Promise<[id: string, texts: string[]]>;

/** Where a place from another edition is in this one: on whichever page has its paragraph now. */
export async function findPlace<Entry extends PageEntry>(
  edition: Edition<Entry>,
  place: SoughtPlace,
): Promise<FoundPlace> {
  const { pageId, anchor, title } = place;
  const stays = edition.contents.some(({ id }) => id === pageId);
  let found: FoundPlace | undefined;
  if (namesParagraph(anchor)) {
    found = await byAnchor(pagesAround(edition, place), place);
  } else if (!stays) {
    const leads = (await edition.lastWording?.(pageId))?.slice(0, LEADS) ?? [];
    found = await byLeads(pagesAround(edition, place), [wordingOf(title), ...leads]);
  }
  return found ?? (stays ? { pageId, anchor } : { pageId: null, anchor: "" });
}

/** Nearest first, each with its title as its first paragraph, as the frame draws it. */
function pagesAround<Entry extends PageEntry>(
  { contents, html }: Edition<Entry>,
  place: SoughtPlace,
): PageReader[] {
  const middle = nearestPage(contents, place)?.order ?? 0;
  return [...contents]
    .sort((a, b) => Math.abs(a.order - middle) - Math.abs(b.order - middle))
    .slice(0, MOST_PAGES)
    .map((entry) => async () => [entry.id, [entry.title, ...paragraphsOf(await html(entry))]]);
}

async function byAnchor(
  pages: PageReader[],
  { pageId, anchor }: SoughtPlace,
): Promise<FoundPlace | undefined> {
  let best: { id: string; score: number } | undefined;
  for (const read of pages) {
    const [id, texts] = await read();
    const fit = fitOf(texts, anchor);
    if (!fit || !(fit.likely || id === pageId)) continue;
    if (!best || fit.score > best.score) best = { id, score: fit.score };
    if (isUndisturbed(texts, anchor, fit)) break;
  }
  return best && { pageId: best.id, anchor };
}

/** Where most of the leads stand close together, at the first of them. A tie is no answer. */
async function byLeads(pages: PageReader[], leads: string[]): Promise<FoundPlace | undefined> {
  let best: { count: number; found?: FoundPlace } = { count: 0 };
  for (const read of pages) {
    const [pageId, texts] = await read();
    const wordings = texts.map(wordingOf);
    wordings.forEach((wording, index) => {
      const rank = leads.indexOf(wording);
      if (rank < 0) return;
      const near = wordings.slice(index, index + leads.length);
      const count = leads.slice(rank).filter((lead) => near.includes(lead)).length;
      if (count === best.count) best = { count };
      if (count <= best.count) return;
      best = { count, found: { pageId, anchor: anchorOf(texts, { index, share: 0 }) } };
    });
  }
  return best.found;
}
