import type { Page } from "@ggr/domain/content/page";
import type { Visit } from "@ggr/domain/reader/journey";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { publicQuery } from "../api/queries";
import { onProgress, progress } from "../progress/progress";
import { useProgress } from "../progress/useProgress";

/** A player who leaves a changed page sooner than this was only passing through. */
const SEEN_AFTER_MS = 2000;

export interface PageChanges {
  /** The wording of each paragraph that was read. Unknown offline, and for a very old revision. */
  former: string[] | undefined;
  /** Counts the page as read in this revision. */
  dismiss(): void;
}

/** Null unless the player has read the open page in another revision. Leaving it clears that. */
export function usePageChanges(page: Page | undefined, { target }: Visit): PageChanges | null {
  const { id = "", revision = "" } = page ?? {};
  const read = useProgress((book) => (id ? book.get("read", id) : undefined));
  const changed = read !== undefined && read !== revision;
  const { data } = useQuery(
    publicQuery(
      "GET /api/pages/:id/wording",
      { params: { id }, query: { revision: read ?? "" } },
      { enabled: changed },
    ),
  );

  // A look at one match or one step says nothing of the rest of the page.
  const whole = useEffectEvent(() => !target.find && !target.fragment && !target.step);
  useEffect(() => {
    if (!changed || !whole()) return;
    let shownAt = Date.now();
    // What one run or account has seen is nothing to the next.
    const stop = onProgress((records) => {
      if (records.length === 0) shownAt = Date.now();
    });
    return () => {
      stop();
      const seen = Date.now() - shownAt >= SEEN_AFTER_MS;
      if (seen && progress().get("read", id) === read) void progress().set("read", id, revision);
    };
  }, [changed, id, revision, read]);

  if (!changed) return null;
  return { former: data?.paragraphs, dismiss: () => void progress().set("read", id, revision) };
}
