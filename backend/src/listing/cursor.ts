import { Refusal } from "../http/refusal";

// UTF-16 gives back any string exactly, even a key that was cut between two surrogates.
const ENCODING = "utf16le";

/** A cursor holds the name of a list's order and the last place that was sent. */
export function writeCursor(order: string, place: string): string {
  return `${order}.${Buffer.from(place, ENCODING).toString("base64url")}`;
}

/** The place in a cursor; empty without one. Refuses a cursor made for another order. */
export function readCursor(order: string, cursor: string | undefined): string {
  if (!cursor) return "";
  const place = Buffer.from(cursor.slice(order.length + 1), "base64url").toString(ENCODING);
  if (writeCursor(order, place) === cursor) return place;
  throw new Refusal(400, "invalid", "That cursor is not from this list. Start again without it.");
}
