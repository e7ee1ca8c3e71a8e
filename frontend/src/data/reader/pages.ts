import { useFocusEffect } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { queryClient } from "../api/queryClient";
import { useContents } from "./contents";
import type { ReadyPage } from "./pageSource";
import { usePageSource } from "./usePageSource";

/** A page is dropped this soon after the reader has moved away, so that memory stays flat. */
const KEPT_MS = 1000;

/** Without an id it loads nothing. */
export function usePage(guideId: string, pageId: string | undefined): UseQueryResult<ReadyPage> {
  const source = usePageSource(guideId);
  return useQuery({ ...source.page(pageId ?? ""), enabled: !!pageId, gcTime: KEPT_MS });
}

/** Beside a button that opens the reader: fetches the page of the place, or else the first. */
export function usePageAhead(guideId: string, place: { pageId: string } | undefined): void {
  const source = usePageSource(guideId);
  const first = useContents(guideId).data?.[0];
  const pageId = place?.pageId ?? first?.id;
  useFocusEffect(
    useCallback(() => {
      if (pageId) void queryClient.prefetchQuery(source.page(pageId));
    }, [source, pageId]),
  );
}
