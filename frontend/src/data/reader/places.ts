import type { PageEntry } from "@ggr/domain/content/page";
import type { ReadingPosition } from "@ggr/domain/progress/record";
import { furthestPage } from "@ggr/domain/reader/furthest";
import { mayHaveMoved, nearestPage, positionAt } from "@ggr/domain/reader/place";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { queryKeyOf } from "../api/queryKey";
import { useProgress } from "../progress/useProgress";
import { useContents } from "./contents";
import { usePageSource } from "./usePageSource";

const NOTHING_TO_FIND = {
  queryKey: queryKeyOf("no place to find", {}, null),
  queryFn: skipToken,
} as const;

/**
 * The latest place as it is in today's contents: with the page's number and title now, or on the
 * page that its paragraph has gone to. Whatever names the place takes it from here.
 */
export function usePlace(guideId: string): ReadingPosition | undefined {
  const saved = useProgress((book) => book.get("position", guideId));
  const contents = useContents(guideId, !!saved).data;
  const source = usePageSource(guideId);
  const listed = contents?.find(({ id }) => id === saved?.pageId);
  const inDoubt = saved && contents && mayHaveMoved(saved, listed);
  const found = useQuery(inDoubt ? source.find(saved, listed?.revision) : NOTHING_TO_FIND).data;

  return useMemo(() => {
    if (!saved || !contents) return saved;
    const { pageId, anchor } = found ?? saved;
    const entry = pageId ? contents.find(({ id }) => id === pageId) : nearestPage(contents, saved);
    return entry ? { ...saved, ...positionAt(contents, entry, anchor) } : saved;
  }, [saved, contents, found]);
}

export function useFurthestPage(
  guideId: string,
  contents: readonly PageEntry[],
): PageEntry | undefined {
  return useProgress((book) =>
    furthestPage(contents, {
      spots: book.within("spot", guideId),
      read: book.within("read", guideId),
    }),
  );
}
