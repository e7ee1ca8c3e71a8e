import type { ResponseOf } from "@ggr/domain/api/index";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";

/** A guide's latest content updates, newest first. */
export function useContentUpdates(
  guideId: string,
  limit: number,
): UseQueryResult<ResponseOf<"GET /api/guides/:id/changes">> {
  const input = { params: { id: guideId }, query: { limit } };
  return useQuery({
    ...publicQuery("GET /api/guides/:id/changes", input, { keep: true }),
    placeholderData: keepPreviousData,
  });
}
