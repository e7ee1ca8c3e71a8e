import type { PageEntry } from "@ggr/domain/content/page";
import { gameOf } from "@ggr/domain/ids";
import type { Missable, Playthrough, Tag } from "@ggr/domain/content/playthrough";
import type { FoundMode } from "@ggr/domain/mapView/view";
import { openBefore, type Standing } from "@ggr/domain/playthrough/errands";
import { NO_PLAYTHROUGH, type PageTallies, stepTallies } from "@ggr/domain/playthrough/steps";
import type { OffTags } from "@ggr/domain/playthrough/tags";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { queryClient } from "../api/queryClient";
import { useBenefit } from "../membership/entitlements";
import { useContents } from "../reader/contents";
import { usePageSource } from "../reader/usePageSource";
import { useGoals } from "./goals";
import { setDoneMode, stepSettings, useOffTags } from "./stepSettings";
import { useIsTicked } from "./useIsTicked";

/** From the same source as the guide's pages, so that the two agree. */
export function usePlaythrough(gameId: string): UseQueryResult<Playthrough> {
  // Loading them hands older ticks on to the steps that they now belong to.
  useGoals(gameId, "onceTicked");
  return useQuery(usePageSource(gameId).playthrough);
}

/** Has the steps and contents on the device before the Progress screen or the reader asks. */
export function usePlaythroughAhead(gameId: string): void {
  const { playthrough, contents } = usePageSource(gameId);
  useEffect(() => {
    void queryClient.prefetchQuery(playthrough);
    void queryClient.prefetchQuery(contents);
  }, [playthrough, contents]);
}

export interface StepFilter {
  /** Those that the guide uses. */
  tags: Tag[];
  off: OffTags;
  doneMode: FoundMode;
  setDoneMode(mode: FoundMode): void;
}

export function useStepFilter(gameId: string): StepFilter {
  const { tags } = usePlaythrough(gameId).data ?? NO_PLAYTHROUGH;
  const off = useOffTags(gameId, tags);
  const { doneMode } = stepSettings.useValue();
  return { tags, off, doneMode, setDoneMode };
}

/** The guide with this player's ticks and filter. It is empty until the guide has loaded. */
export function useStanding(gameId: string): Standing {
  const playthrough = usePlaythrough(gameId).data ?? NO_PLAYTHROUGH;
  const contents = useContents(gameId).data;
  const pages = useMemo(() => new Map(contents?.map((page) => [page.id, page])), [contents]);
  const off = useOffTags(gameId, playthrough.tags);
  const hasExtras = useBenefit("mapExtras", gameId);
  const isTicked = useIsTicked();
  return useMemo(
    () => ({ playthrough, pages, off, hasExtras, isTicked }),
    [playthrough, pages, off, hasExtras, isTicked],
  );
}

/** By page id, for the pages and sections that have steps. */
export function useStepTallies(gameId: string): ReadonlyMap<string, PageTallies> {
  const { playthrough, pages, off, isTicked } = useStanding(gameId);
  return useMemo(
    () => stepTallies(playthrough, [...pages.values()], off, isTicked),
    [playthrough, pages, off, isTicked],
  );
}

/** What a point of no return opens with. Undefined for any other page. */
export function useOpenMissables(gameId: string, pageId: string): Missable[] | undefined {
  const standing = useStanding(gameId);
  return useMemo(() => openBefore(pageId, standing), [pageId, standing]);
}

/** Undefined unless a marker can be missed. `lostBy` is its last page, where the guide names one. */
export function useMissable(markerId: string): { lostBy: PageEntry | undefined } | undefined {
  const gameId = gameOf(markerId);
  const missable = usePlaythrough(gameId).data?.missables.find(({ tickId }) => tickId === markerId);
  const contents = useContents(gameId, !!missable).data;
  return missable && { lostBy: contents?.find(({ id }) => id === missable.lostByPageId) };
}
