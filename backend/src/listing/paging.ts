import { randomBytes } from "node:crypto";

export interface Paging {
  /** The id of the last row that was sent. */
  cursor?: string;
  limit: number;
}

export interface Listed<Row> {
  items: Row[];
  nextCursor?: string;
}

/** An id that sorts by its time, so that it is also a list's order and cursor. */
export function timedId(time: Date): string {
  return time.getTime().toString(36).padStart(9, "0") + randomBytes(8).toString("hex");
}

/** Takes one row more than `limit`, which tells whether another page follows. */
export function pageFrom<Row extends { id: string }>(rows: Row[], { limit }: Paging): Listed<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}
