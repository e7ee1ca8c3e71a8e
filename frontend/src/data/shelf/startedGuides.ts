import type { Guide } from "@ggr/domain/content/guide";
import { useQueries } from "@tanstack/react-query";
import { isGone } from "../api/client";
import { publicQuery } from "../api/queries";
import { progress } from "../progress/progress";
import { useProgressVersion } from "../progress/useProgress";

/** The published guides that have a reading place on this device, the latest read first. */
export function useStartedGuides(): { guides: Guide[]; loading: boolean } {
  useProgressVersion();
  const book = progress();
  const places = [...book.within("position").keys()].flatMap(
    (id) => book.record("position", id) ?? [],
  );
  const results = useQueries({
    queries: places
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .map(({ id }) => publicQuery("GET /api/guides/:id", { params: { id } }, { keep: true })),
  });
  return {
    guides: results.flatMap(({ data, error }) => (data && !isGone(error) ? [data] : [])),
    loading: results.some(({ isPending }) => isPending),
  };
}
