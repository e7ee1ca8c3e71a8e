import type { InputOf, ResponseOf } from "@ggr/domain/api/index";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { api, type InputArgument } from "./client";
import { KEPT_ON_DEVICE } from "./keptAnswers";
import type { PublicKey, ReadKey, ReadOptions } from "./queries";
import { queryClient } from "./queryClient";
import { type QueryKey, queryKeyOf } from "./queryKey";

export interface Page<Row> {
  items: Row[];
  nextCursor?: string;
  /** While a list's first page has the same, so have the rest. */
  revision?: number;
}

export type PagedKey = {
  [Key in ReadKey]: ResponseOf<Key> extends Page<unknown> ? Key : never;
}[ReadKey];

type RowOf<Key extends PagedKey> = ResponseOf<Key> extends Page<infer Row> ? Row : never;
type OwnerFor<Key extends PagedKey> = Key extends PublicKey ? null : string | null;

export type PagedQuery<Each> = UseInfiniteQueryOptions<
  Each,
  Error,
  InfiniteData<Each, string>,
  QueryKey,
  string
>;

export interface Paged<Row> {
  data: Row[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  /** Null at the list's end. */
  loadMore: (() => void) | null;
}

/** A list with the pages that it came in. */
export interface Pages<Each extends Page<unknown>> extends Paged<Each["items"][number]> {
  pages: Each[] | undefined;
  loadMoreFailed: boolean;
}

const JUST_NOW_MS = 1000;

/** Options for a list that comes a page at a time. `userId` is null on a public route. */
export function pagedQuery<Key extends PagedKey>(
  userId: OwnerFor<Key>,
  key: Key,
  input: InputOf<Key>,
  { keep, ...options }: ReadOptions = {},
): PagedQuery<ResponseOf<Key>> {
  type Each = ResponseOf<Key> & Page<unknown>;
  const queryKey = queryKeyOf(key, input, userId);
  let revision: number | undefined;
  return {
    queryKey,
    async queryFn({ pageParam: cursor, signal }) {
      // So a list that was scrolled far costs one request to read again, if nothing has changed.
      const held = queryClient.getQueryData<InfiniteData<Each>>(queryKey);
      const same = held?.pages[held.pageParams.indexOf(cursor)];
      if (cursor && revision !== undefined && same?.revision === revision) return same;

      const query = { ...(input as { query?: object }).query, cursor: cursor || undefined };
      const asked = [
        { ...(input as object), query },
        { signal, asUser: userId },
      ];
      const page = (await api(key, ...(asked as InputArgument<Key, [object]>))) as Each;
      revision = page.revision;
      return page;
    },
    initialPageParam: "",
    getNextPageParam: (page) => (page as Each).nextCursor,
    staleTime: 0,
    ...(keep && KEPT_ON_DEVICE),
    ...options,
  };
}

/** For coming back to a list: reads it again, unless that was done just now. */
export function readAgain<Each>(list: PagedQuery<Each>): void {
  void queryClient.prefetchInfiniteQuery({ ...list, staleTime: JUST_NOW_MS });
}

/** A row that moved down while its list was being read comes twice, and is shown once. */
export function rowsOf<Row>(pages: readonly Page<Row>[]): Row[] {
  const seen = new Set<unknown>();
  return pages
    .flatMap(({ items }) => items)
    .filter((row) => {
      const { id = row } = Object(row) as { id?: unknown };
      return !seen.has(id) && seen.add(id);
    });
}

export function usePages<Each extends Page<unknown>>(options: PagedQuery<Each>): Pages<Each> {
  const query = useInfiniteQuery(options);
  const { error, refetch, hasNextPage, fetchNextPage, isFetchNextPageError } = query;
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages && rowsOf(pages), [pages]),
    pages,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : null,
    loadMoreFailed: isFetchNextPageError,
  };
}

/** Reads a list a page at a time. */
export function usePaged<Key extends PagedKey>(
  ...asked: Parameters<typeof pagedQuery<Key>>
): Paged<RowOf<Key>> {
  return usePages(pagedQuery(...asked) as PagedQuery<unknown> as PagedQuery<Page<RowOf<Key>>>);
}
