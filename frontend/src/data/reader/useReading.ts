import type { PageEntry } from "@ggr/domain/content/page";
import type { Opening, Visit } from "@ggr/domain/reader/journey";
import { useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { isGone } from "../api/client";
import { useContents } from "./contents";
import { usePage } from "./pages";
import type { ReadyPage } from "./pageSource";
import { Sitting } from "./sitting";
import { useFollowParagraph } from "./useFollowParagraph";

const NO_PAGES: PageEntry[] = [];

export interface Reading {
  guideId: string;
  sitting: Sitting;
  visit: Visit;
  contents: PageEntry[];
  /** The open page's line of the contents, known before its body is. */
  entry: PageEntry | undefined;
  /** Its place in `contents`, or -1. */
  index: number;
  page: ReadyPage | undefined;
  /** Pages that the next move may need. */
  neighbours: ReadyPage[];
  /** Why there is no page to show. */
  failure: Error | "empty" | null;
  retry(): void;
  /** The page where the last jump started. */
  origin: PageEntry | undefined;
  /** Gives the page that it turns to; none at either end of the guide. */
  turn(by: 1 | -1): PageEntry | undefined;
  /** Reads on from the paragraph at which that page was left; when `returning`, even its last. */
  jump(entry: PageEntry, returning?: boolean): void;
}

function useSitting(guideId: string, opening: Opening): Sitting {
  const [sitting] = useState(() => new Sitting(guideId, opening));
  useEffect(() => sitting.watchProgress(), [sitting]);
  useEffect(() => {
    const leaving = AppState.addEventListener("change", () => sitting.flush());
    return () => leaving.remove();
  }, [sitting]);
  return sitting;
}

/** A sitting with a guide, and the pages that it needs. */
export function useReading(guideId: string, opening: Opening): Reading {
  const sitting = useSitting(guideId, opening);
  const { visit, origins } = useSyncExternalStore(sitting.subscribe, () => sitting.journey);
  const contentsQuery = useContents(guideId);
  const contents = contentsQuery.data ?? NO_PAGES;
  const pageId = visit.pageId ?? contents[0]?.id;
  const index = useMemo(() => contents.findIndex(({ id }) => id === pageId), [contents, pageId]);
  const origin = contents.find(({ id }) => id === origins.at(-1)?.pageId);

  const pageQuery = usePage(guideId, pageId);
  const missing =
    isGone(pageQuery.error) || (!!pageQuery.data && pageQuery.data.guideId !== guideId);
  const page = missing ? undefined : pageQuery.data;
  const entry = contents[index] ?? page;
  useLayoutEffect(
    () => sitting.see(contents, entry, page),
    [sitting, contents, entry, page, visit],
  );

  const next = usePage(guideId, index < 0 ? undefined : contents[index + 1]?.id).data;
  const previous = usePage(guideId, contents[index - 1]?.id).data;
  const returnTo = usePage(guideId, origin?.id).data;
  const neighbours = useMemo(
    () => [next, previous, returnTo].filter((one) => one !== undefined),
    [next, previous, returnTo],
  );

  // After a publish, the contents and the page disagree until both have been read again.
  const { refetch: reloadContents } = contentsQuery;
  const { refetch: reloadPage } = pageQuery;
  const listed = contents[index]?.revision;
  const disagreement =
    page && contents !== NO_PAGES && listed !== page.revision && `${listed} ${page.revision}`;
  useEffect(() => {
    if (disagreement) void Promise.all([reloadContents(), reloadPage()]);
  }, [disagreement, reloadContents, reloadPage]);

  const stranded = useFollowParagraph(guideId, sitting, { opening, visit, page, missing });

  function failure(): Reading["failure"] {
    if (page) return null;
    if (isGone(contentsQuery.error)) return contentsQuery.error;
    if (contentsQuery.data?.length === 0) return "empty";
    if (missing && !stranded) return null;
    return pageId ? pageQuery.error : contentsQuery.error;
  }

  return {
    guideId,
    sitting,
    visit,
    contents,
    entry,
    index,
    page,
    neighbours,
    origin,
    failure: failure(),
    retry: () => void Promise.all([reloadContents(), pageId && reloadPage()]),
    turn(by) {
      const to = index < 0 ? undefined : contents[index + by];
      if (!to) return undefined;
      sitting.move({ type: "turn", pageId: to.id, target: sitting.targetIn(to.id, by < 0), by });
      return to;
    },
    jump({ id }, returning) {
      if (id === pageId) sitting.move({ type: "settle" });
      else sitting.move({ type: "jump", pageId: id, target: sitting.targetIn(id, returning) });
    },
  };
}
