import type { PageEntry } from "../content/page";
import type { ReadingPosition } from "../progress/record";
import { namesParagraph } from "./anchor";

const NEIGHBOURS = [1, -1, 2, -2, 3, -3, 4, -4];

export function positionAt(
  contents: readonly PageEntry[],
  { id, title, order, revision }: PageEntry,
  anchor: string,
): ReadingPosition {
  const index = contents.findIndex((entry) => entry.id === id);
  const neighbourIds = index < 0 ? [] : NEIGHBOURS.flatMap((by) => contents[index + by]?.id ?? []);
  return { pageId: id, title, order, anchor, neighbourIds, revision };
}

export function isSamePlace(a?: ReadingPosition, b?: ReadingPosition): boolean {
  return a?.pageId === b?.pageId && a?.anchor === b?.anchor;
}

/** Whether a new edition may have put the place on another page. `now` is its page today. */
export function mayHaveMoved(place: ReadingPosition, now: PageEntry | undefined): boolean {
  return !now || (now.revision !== place.revision && namesParagraph(place.anchor));
}

/** The place's own page or, if that is gone, a former neighbour or what has its number. */
export function nearestPage<Entry extends Pick<PageEntry, "id">>(
  contents: readonly Entry[],
  place: Pick<ReadingPosition, "pageId" | "order" | "neighbourIds">,
): Entry | undefined {
  for (const id of [place.pageId, ...place.neighbourIds]) {
    const entry = contents.find((one) => one.id === id);
    if (entry) return entry;
  }
  return contents[Math.max(1, Math.min(place.order, contents.length)) - 1];
}
