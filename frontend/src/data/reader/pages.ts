import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReadyPage } from "./pageSource";
import { usePageSource } from "./usePageSource";

/** A page is dropped this soon after the reader has moved away, so that memory stays flat. */
const KEPT_MS = 1000;

/** Without an id it loads nothing. */
export function usePage(guideId: string, pageId: string | undefined): UseQueryResult<ReadyPage> {
  const source = usePageSource(guideId);
  return useQuery({ ...source.page(pageId ?? ""), enabled: !!pageId, gcTime: KEPT_MS });
}
