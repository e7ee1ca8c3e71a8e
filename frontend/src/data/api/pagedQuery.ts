import type { InputOf, ResponseOf } from "@ggr/domain/api/index";
import { useInfiniteQuery } from "@tanstack/react-query";
import { api, type InputArgument } from "./client";

type PagedKey =
  | "GET /api/pages/:id/comments"
  | "GET /api/me/markers"
  | "GET /api/review/markers"
  | "GET /api/review/comments";

type RowOf<Key extends PagedKey> = ResponseOf<Key> extends { items: (infer Row)[] } ? Row : never;

export interface Paged<Row> {
  data: Row[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Null at the list's end. */
  loadMore: (() => void) | null;
}

/** Reads a list a page at a time. `userId` is null for one that answers everyone alike. */
export function usePaged<Key extends PagedKey>(
  userId: string | null,
  key: Key,
  input: InputOf<Key>,
  { keep = false } = {},
): Paged<RowOf<Key>> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [key, input, userId],
    async queryFn({ pageParam: cursor, signal }) {
      const asked = [{ ...(input as object), query: { cursor } }, { signal }];
      const page: unknown = await api(key, ...(asked as InputArgument<Key, [object]>));
      return page as { items: RowOf<Key>[]; nextCursor?: string };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
    meta: { keep },
  });
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : null;
  return { data, error, refetch, loadMore };
}
