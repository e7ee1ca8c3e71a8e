import type { PageEntry } from "../content/page";
import type { ReadingPosition } from "../progress/record";

const NEIGHBOURS = [1, -1, 2, -2, 3, -3, 4, -4];

export function positionAt(
  contents: readonly PageEntry[],
  { id, title, order }: PageEntry,
  anchor: string,
): ReadingPosition {
  const index = contents.findIndex((entry) => entry.id === id);
  const neighbourIds = index < 0 ? [] : NEIGHBOURS.flatMap((by) => contents[index + by]?.id ?? []);
  return { pageId: id, title, order, anchor, neighbourIds };
}

/** The page to open in place of one that is gone: a former neighbour, or what has its number. */
export function nearestPage(
  contents: readonly PageEntry[],
  gone: Pick<ReadingPosition, "order" | "neighbourIds">,
): PageEntry | undefined {
  const byId = new Map(contents.map((entry) => [entry.id, entry]));
  const neighbour = gone.neighbourIds.find((id) => byId.has(id));
  if (neighbour) return byId.get(neighbour);
  return contents[Math.max(1, Math.min(gone.order, contents.length)) - 1];
}
