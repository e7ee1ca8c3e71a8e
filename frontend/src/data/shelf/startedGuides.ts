import type { Guide } from "@ggr/domain/content/guide";
import { useQueries } from "@tanstack/react-query";
import type { ApiError } from "../api/client";
import { guideQuery } from "../guides/guide";
import { startedGuideIds } from "../guides/reading";
import { progress } from "../progress/progress";
import { useProgressVersion } from "../progress/useProgress";

/** The published guides that have a reading place on this device, the latest read first. */
export function useStartedGuides(): { guides: Guide[]; loading: boolean } {
  useProgressVersion();
  const results = useQueries({ queries: startedGuideIds(progress()).map(guideQuery) });
  return {
    guides: results.flatMap(({ data, error }) =>
      data && (error as ApiError | null)?.status !== 404 ? [data] : [],
    ),
    loading: results.some(({ isPending }) => isPending),
  };
}
