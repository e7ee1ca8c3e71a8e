import type { ResponseOf } from "@ggr/domain/api/index";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";

export function useInfoPage(name: string): UseQueryResult<ResponseOf<"GET /api/info/:name">> {
  return useQuery(publicQuery("GET /api/info/:name", { params: { name } }, { keep: true }));
}
