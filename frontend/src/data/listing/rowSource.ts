import type { BrowsePage } from "@ggr/domain/api/guides";
import type { ResponseOf, RouteKey } from "@ggr/domain/api/index";
import { requestLine } from "@ggr/domain/api/requestLine";
import type { Entry } from "@ggr/domain/listing/listing";
import { type InfiniteData, infiniteQueryOptions } from "@tanstack/react-query";
import { http } from "../api/client";
import { KEPT_PAGES } from "../api/keptAnswers";
import { queryClient } from "../api/queryClient";

/** Any route that answers with `browsePageOf(Row)`. */
type RouteOf<Row> = {
  [Key in RouteKey]: ResponseOf<Key> extends BrowsePage<Row> ? Key : never;
}[RouteKey];

/** Rows as they were at some time. */
export interface SavedRows<Row> {
  at: number;
  rows: Row[];
  /** True when they were the entire list. */
  whole?: boolean;
}

/** Where a browse list's rows come from. Keep one the same object from render to render. */
export interface RowSource<Row> {
  route: RouteOf<Row>;
  sort?: string;
  /** The same search and order as the server's, for rows on the device. */
  entryOf(row: Row): Entry<Row>;
  /** For a list whose search also finds rows that it does not otherwise show. */
  searchOnly?(row: Row): boolean;
  /** Rows that the device holds from other routes. */
  alsoSaved?(): SavedRows<Row>[];
}

export type Pages<Row> = InfiniteData<BrowsePage<Row>>;

const PAGE_SIZE = 100;
const FRESH_MS = 15_000;
/** Refreshing reads every loaded page again, so a list scrolled far is left alone for longer. */
const FRESH_WHEN_LONG_MS = 600_000;
const SEARCH_KEPT_MS = 60_000;

export function pagesQuery<Row>({ route, sort }: RowSource<Row>, q = "") {
  return infiniteQueryOptions({
    queryKey: [route, { query: { sort, q } }, null],
    async queryFn({ pageParam, signal }) {
      const query = { sort, q: q || undefined, limit: PAGE_SIZE, cursor: pageParam || undefined };
      return (await http.get<BrowsePage<Row>>(requestLine(route, { query }).url, { signal })).data;
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > KEPT_PAGES ? FRESH_WHEN_LONG_MS : FRESH_MS,
    gcTime: q ? SEARCH_KEPT_MS : Infinity,
    meta: { keep: !q },
  });
}

export function rowsOf<Row>({ pages }: Pages<Row>): Row[] {
  return pages.flatMap((page) => page.items);
}

/** What the cache holds of a route, under any sort or search. */
export function savedPages<Row>({
  route,
  searchOnly,
}: Pick<RowSource<Row>, "route" | "searchOnly">): SavedRows<Row>[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [route] });
  return queries.flatMap(({ queryKey, state }) => {
    const data = state.data as Pages<Row> | undefined;
    if (!data?.pages) return [];
    const { query } = queryKey[1] as { query: { q: string } };
    const whole = !query.q && !searchOnly && !data.pages.at(-1)?.nextCursor;
    return [{ at: state.dataUpdatedAt, rows: rowsOf(data), whole }];
  });
}

/** The latest copy of each row. A row that a later, whole list lacks has been unpublished. */
export function latestRows<Row extends { id: string }>(saved: SavedRows<Row>[]): Row[] {
  const latest = new Map<string, Row>();
  for (const { rows, whole } of [...saved].sort((a, b) => a.at - b.at)) {
    if (whole) latest.clear();
    for (const row of rows) latest.set(row.id, row);
  }
  return [...latest.values()];
}
