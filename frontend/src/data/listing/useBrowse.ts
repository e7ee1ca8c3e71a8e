import { type Found, Listing } from "@ggr/domain/listing/listing";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo, useRef } from "react";
import { useOnline } from "../api/connection";
import { queryClient } from "../api/queryClient";
import {
  latestRows,
  pagesQuery,
  type Pages,
  rowsOf,
  type RowSource,
  savedPages,
} from "./rowSource";

export interface BrowseAnswer<Row> extends Found<Row> {
  /** The search and sort that these rows answer, which may lag behind what was asked. */
  query: string;
  sort?: string;
}

export interface Browse<Row> {
  data: BrowseAnswer<Row> | undefined;
  error: Error | null;
  /** Reads the list again from its top. */
  refetch(): Promise<void>;
  /** Reads it again only if it is old. */
  freshen(): void;
  /** Absent at the list's end. */
  loadMore?(): void;
  loadMoreFailed: boolean;
}

function answerOf<Row>(data: Pages<Row>, query: string, sort?: string): BrowseAnswer<Row> {
  const { total = 0, suggestion } = data.pages[0] ?? {};
  return { items: rowsOf(data), total, suggestion, query, sort };
}

/** The rows that the device can search by itself: offline all it has, online only a whole list. */
function useSavedListing<Row extends { id: string }>(
  source: RowSource<Row>,
  unsearched: Pages<Row> | undefined,
  online: boolean,
): () => Listing<Row> | undefined {
  return useMemo(() => {
    const build = (): Listing<Row> | undefined => {
      const isWhole = unsearched && !source.searchOnly && !unsearched.pages.at(-1)?.nextCursor;
      const whole = isWhole ? rowsOf(unsearched) : [];
      const rows = online
        ? whole
        : latestRows([...savedPages(source), ...(source.alsoSaved?.() ?? [])]);
      return rows.length > 0 ? new Listing(rows.map(source.entryOf)) : undefined;
    };
    let listing: Listing<Row> | undefined;
    return () => (listing ??= build());
  }, [source, unsearched, online]);
}

/**
 * A paged list for what is `typed`; `settled` is that text once debounced, and goes to the server.
 * Each search has a cache entry of its own, so a slow reply can never replace a newer one.
 */
export function useBrowse<Row extends { id: string }>(
  source: RowSource<Row>,
  typed: string,
  settled: string,
): Browse<Row> {
  const online = useOnline();
  const unsearched = useInfiniteQuery(pagesQuery(source));
  const asked = typed && settled;
  const live = useInfiniteQuery(pagesQuery(source, asked));
  const saved = useSavedListing(source, unsearched.data, online);

  const current = asked === typed ? live.data : undefined;
  const answer = useMemo(() => {
    const found = online && current ? undefined : saved()?.find(typed);
    if (found && !typed) found.items = found.items.filter((row) => !source.searchOnly?.(row));
    if (found) return { ...found, query: typed, sort: source.sort };
    return current && answerOf(current, typed, source.sort);
  }, [online, current, saved, typed, source]);

  // The last rows stay up while the next are on their way.
  const last = useRef(answer);
  if (answer || live.error) last.current = answer;

  const hasMore = online && current && live.hasNextPage;
  return {
    data: last.current,
    error: live.error,
    async refetch() {
      // Everything is marked old, so that what a row opens agrees with the row.
      await queryClient.invalidateQueries({ refetchType: "none" });
      await queryClient.prefetchInfiniteQuery({ ...pagesQuery(source, asked), pages: 1 });
    },
    freshen: () => void queryClient.prefetchInfiniteQuery(pagesQuery(source, asked)),
    loadMore: hasMore ? () => void live.fetchNextPage({ cancelRefetch: false }) : undefined,
    loadMoreFailed: live.isFetchNextPageError,
  };
}
