import type { BrowsePage } from "@ggr/domain/api/guides";
import { type Found, Listing } from "@ggr/domain/listing/listing";
import { useMemo, useRef } from "react";
import { useOnline } from "../api/connection";
import { type Pages, readAgain, usePages } from "../api/pagedQuery";
import { queryClient } from "../api/queryClient";
import { pagesQuery, type RowSource, savedRowsOf } from "./rowSource";
import { useRestored } from "./savedRows";

export interface BrowseAnswer<Row> extends Found<Row> {
  /** The search and sort that these rows answer, which may lag behind what was asked. */
  query: string;
  sort?: string;
}

export interface Browse<Row> extends Pick<
  Pages<BrowsePage<Row>>,
  "error" | "loadMore" | "loadMoreFailed"
> {
  data: BrowseAnswer<Row> | undefined;
  /** Reads the list again, and marks all else as old, so that what a row opens agrees with it. */
  refetch(): Promise<void>;
  /** For coming back to the list. */
  freshen(): void;
}

/** The rows that the device can search by itself: offline all it has, online only a whole list. */
function useSavedListing<Row extends { id: string }>(
  source: RowSource<Row>,
  { data, pages }: Pages<BrowsePage<Row>>,
  fromAll: boolean,
): () => Listing<Row> | undefined {
  return useMemo(() => {
    const build = (): Listing<Row> | undefined => {
      const whole = source.searchOnly || pages?.at(-1)?.nextCursor ? undefined : data;
      const rows = fromAll ? savedRowsOf(source) : (whole ?? []);
      return rows.length > 0 ? new Listing(rows.map(source.entryOf)) : undefined;
    };
    let listing: Listing<Row> | undefined;
    return () => (listing ??= build());
  }, [source, data, pages, fromAll]);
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
  const fromAll = useRestored(!online, source.route, source.alsoSaved?.route);
  const unsearched = usePages(pagesQuery(source));
  const asked = typed && settled;
  const live = usePages(pagesQuery(source, asked));
  const saved = useSavedListing(source, unsearched, fromAll);

  const rows = asked === typed ? live.data : undefined;
  const { total = 0, suggestion } = live.pages?.[0] ?? {};
  const answer = useMemo(() => {
    const found = rows && !fromAll ? undefined : saved()?.find(typed);
    if (found && !typed) found.items = found.items.filter((row) => !source.searchOnly?.(row));
    const shown = found ?? (rows && { items: rows, total, suggestion });
    return shown && { ...shown, query: typed, sort: source.sort };
  }, [fromAll, rows, total, suggestion, saved, typed, source]);

  // The last rows stay up while the next are on their way, from the server or from the device.
  const error = online || fromAll ? live.error : null;
  const last = useRef(answer);
  if (answer || error) last.current = answer;

  return {
    data: last.current,
    error,
    async refetch() {
      await queryClient.invalidateQueries({ refetchType: "none" });
      await queryClient.prefetchInfiniteQuery({ ...pagesQuery(source, asked), pages: 1 });
    },
    freshen: () => readAgain(pagesQuery(source, asked)),
    loadMore: online && rows ? live.loadMore : null,
    loadMoreFailed: live.loadMoreFailed,
  };
}
