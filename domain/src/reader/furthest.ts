import type { PageEntry } from "../content/page";

/** One guide's `spot` and `read` progress, by page id. */
export interface PagesReached {
  spots: ReadonlyMap<string, unknown>;
  read: ReadonlyMap<string, unknown>;
}

/**
 * The last page, in today's order, that the player has read on any device. A look-up reaches none.
 * Nothing is stored for it, so devices cannot disagree, and it follows pages that are moved.
 */
export function furthestPage<Entry extends Pick<PageEntry, "id">>(
  contents: readonly Entry[],
  { spots, read }: PagesReached,
): Entry | undefined {
  return contents.findLast(({ id }) => spots.has(id) || read.has(id));
}
