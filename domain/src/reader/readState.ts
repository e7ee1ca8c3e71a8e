import type { PageEntry } from "../content/page";

export type ReadState = "unread" | "read" | "changed";

/** The revision that was read, by page id: the `read` progress of one guide. */
export type RevisionsRead = ReadonlyMap<string, string>;

type Revised = Pick<PageEntry, "id" | "revision">;

/** A page counts as changed only for a player who has read another revision of it. */
export function readState(page: Revised, read: RevisionsRead): ReadState {
  const revision = read.get(page.id);
  if (revision === undefined) return "unread";
  return revision === page.revision ? "read" : "changed";
}

export function changedSinceRead<Entry extends Revised>(
  contents: readonly Entry[],
  read: RevisionsRead,
): Entry[] {
  return contents.filter((page) => readState(page, read) === "changed");
}
