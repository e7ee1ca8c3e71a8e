import type { BrowsePage, BrowseQuery } from "@ggr/domain/api/guides";
import type { Listing } from "@ggr/domain/listing/listing";
import { readCursor, writeCursor } from "./cursor";

/** `order` names the listing in its cursors. */
export function pageOf<Row>(
  listing: Listing<Row>,
  order: string,
  query: BrowseQuery,
): BrowsePage<Row> {
  const { nextAfter, ...page } = listing.find(
    query.q,
    readCursor(order, query.cursor),
    query.limit,
  );
  return { ...page, nextCursor: nextAfter && writeCursor(order, nextAfter) };
}
