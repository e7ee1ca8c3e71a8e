import type { Guide } from "@ggr/domain/content/guide";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";

export function useGuide(id: string): UseQueryResult<Guide> {
  return useQuery(publicQuery("GET /api/guides/:id", { params: { id } }, { keep: true }));
}
