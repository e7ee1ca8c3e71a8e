import type { SearchResults } from "@ggr/domain/reader/guideSearch";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReadyPage } from "./pageSource";
import { usePageSource } from "./usePageSource";

/** A page is dropped this soon after the reader has moved away, so that memory stays flat. */
const KEPT_MS = 1000;

/** Without an id it loads nothing. */
export function usePage(guideId: string, pageId: string | undefined): UseQueryResult<ReadyPage> {
  const source = usePageSource(guideId);
  return useQuery({ ...source.page(pageId ?? ""), enabled: !!pageId, gcTime: KEPT_MS });
}

/** A blank query finds nothing, but has the source get ready for the first letter. */
export function usePageSearch(guideId: string, query: string): UseQueryResult<SearchResults> {
  const source = usePageSource(guideId);
  return useQuery({ ...source.search(query.trim()), placeholderData: keepPreviousData });
}
