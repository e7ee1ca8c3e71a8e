import type { BrowsePage, BrowseQuery } from "@ggr/domain/api/guides";
import type { Found, Listing } from "@ggr/domain/listing/listing";
import { Refusal } from "../http/refusal";

export interface Paging {
  cursor?: string;
  limit: number;
}

export interface Listed<Row> {
  items: Row[];
  nextCursor?: string;
}

/** A list that the database orders. */
export interface StoredList<Row> {
  /** Names the list in its cursors. */
  order: string;
  /** Up to `count` rows that follow a place, or the first ones when the place is empty. */
  rowsAfter(place: string, count: number): Promise<Row[]>;
  placeOf(row: Row): string;
}

// UTF-16 gives back any string exactly, even a key that was cut between two surrogates.
const ENCODING = "utf16le";

function foreignCursor(): Refusal {
  return new Refusal(400, "invalid", "That cursor is not from this list. Start again without it.");
}

/** A cursor holds the name of a list's order and the last place that was sent. */
function writeCursor(order: string, place: string): string {
  return `${order}.${Buffer.from(place, ENCODING).toString("base64url")}`;
}

function readCursor(order: string, cursor: string | undefined): string {
  if (!cursor) return "";
  const place = Buffer.from(cursor.slice(order.length + 1), "base64url").toString(ENCODING);
  if (writeCursor(order, place) !== cursor) throw foreignCursor();
  return place;
}

function withCursor<Row>(order: string, { nextAfter, ...page }: Found<Row>): BrowsePage<Row> {
  return { ...page, nextCursor: nextAfter && writeCursor(order, nextAfter) };
}

/** A page of a list in memory. `order` names the list in its cursors. */
export function pageOf<Row>(
  listing: Listing<Row>,
  order: string,
  query: BrowseQuery,
): BrowsePage<Row> {
  return withCursor(order, listing.find(query.q, readCursor(order, query.cursor), query.limit));
}

/** A page of a search that takes time. */
export async function pageFound<Row>(
  order: string,
  { cursor }: Paging,
  find: (after: string) => Promise<Found<Row>>,
): Promise<BrowsePage<Row>> {
  return withCursor(order, await find(readCursor(order, cursor)));
}

export async function pageOfStored<Row>(
  { cursor, limit }: Paging,
  { order, rowsAfter, placeOf }: StoredList<Row>,
): Promise<Listed<Row>> {
  const place = readCursor(order, cursor);
  // No stored place holds NUL, which PostgreSQL cannot compare.
  if (place.includes("\0")) throw foreignCursor();
  const rows = await rowsAfter(place, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last && writeCursor(order, placeOf(last)) };
}
