import type { ArticleDetail, ArticleRow, UpdateQuery } from "@ggr/domain/api/updates";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "../api/client";
import { publicQuery } from "../api/queries";

export type UpdateFilter = Pick<UpdateQuery, "gameId" | "kind">;

const rowsOf = ({ pages }: InfiniteData<{ items: ArticleRow[] }>): ArticleRow[] =>
  pages.flatMap(({ items }) => items);

export function useUpdates(filter: UpdateFilter): UseInfiniteQueryResult<ArticleRow[]> {
  return useInfiniteQuery({
    queryKey: ["GET /api/updates", { query: filter }, null],
    queryFn: ({ pageParam, signal }) =>
      api("GET /api/updates", { query: { ...filter, cursor: pageParam || undefined } }, { signal }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: rowsOf,
    meta: { keep: true },
  });
}

export function useArticle(id: string): UseQueryResult<ArticleDetail> {
  return useQuery(publicQuery("GET /api/updates/:id", { params: { id } }));
}
