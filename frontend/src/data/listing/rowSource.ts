import type { BrowsePage } from "@ggr/domain/api/guides";
import type { ResponseOf } from "@ggr/domain/api/index";
import type { Entry } from "@ggr/domain/listing/listing";
import { type PagedQuery, pagedQuery } from "../api/pagedQuery";
import type { PublicKey } from "../api/queries";
import { latestRows, savedPages, type SavedRows } from "./savedRows";

/** Any route that answers with `browsePageOf(Row)`. */
type RouteOf<Row> = {
  [Key in PublicKey]: ResponseOf<Key> extends BrowsePage<Row> ? Key : never;
}[PublicKey];

/** Where a browse list's rows come from. Keep one the same object from render to render. */
export interface RowSource<Row> {
  route: RouteOf<Row>;
  sort?: string;
  /** The same search and order as the server's, for rows on the device. */
  entryOf(row: Row): Entry<Row>;
  /** For a list whose search also finds rows that it does not otherwise show. */
  searchOnly?(row: Row): boolean;
  /** Rows that the device holds from another route. */
  alsoSaved?: { route: PublicKey; rows(): SavedRows<Row>[] };
}

const PAGE_SIZE = 100;
const FRESH_MS = 15_000;
const SEARCH_KEPT_MS = 60_000;

export function pagesQuery<Row>(
  { route, sort }: RowSource<Row>,
  q = "",
): PagedQuery<BrowsePage<Row>> {
  const input = { query: { sort, q: q || undefined, limit: PAGE_SIZE } };
  const options = { keep: !q, staleTime: FRESH_MS, gcTime: q ? SEARCH_KEPT_MS : Infinity };
  // Every such route is asked as this one is.
  const asked = pagedQuery(null, route as "GET /api/maps", input, options);
  return asked as PagedQuery<unknown> as PagedQuery<BrowsePage<Row>>;
}

/** Every row of a source that is in memory, from any sort or search. */
export function savedRowsOf<Row extends { id: string }>(source: RowSource<Row>): Row[] {
  const pages = savedPages<Row>(source.route, ({ q }) => !q && !source.searchOnly);
  return latestRows([...pages, ...(source.alsoSaved?.rows() ?? [])]);
}
