import type { Change, ContentUpdate } from "../content/guide";
import type { PageEntry } from "../content/page";

export interface ChangeLine extends Change {
  /** Null for a page edited before the oldest update at hand. */
  at: string | null;
  /** The player has read this page, but not as it is now. */
  unseen: boolean;
}

/**
 * "What changed" for one player: the pages edited since they read them, each once with its latest
 * date, and then everything else, newest first.
 */
export function changeLines(
  updates: readonly ContentUpdate[],
  changedSinceRead: readonly PageEntry[],
): ChangeLine[] {
  const unseen = new Map<string | null, ChangeLine>(
    changedSinceRead.map(({ id, title }) => [
      id,
      { subject: "page", action: "changed", targetId: id, title, count: 1, at: null, unseen: true },
    ]),
  );
  const rest: ChangeLine[] = [];
  for (const { at, changes } of updates) {
    for (const change of changes) {
      const isEdit = change.subject === "page" && change.action === "changed";
      const line = isEdit ? unseen.get(change.targetId) : undefined;
      if (line?.at === null) line.at = at;
      else rest.push({ ...change, at, unseen: false });
    }
  }
  return [...unseen.values(), ...rest];
}
