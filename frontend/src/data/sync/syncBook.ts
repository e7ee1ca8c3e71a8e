import type { SyncReply, SyncRequest } from "@ggr/domain/api/sync";
import type { ProgressRecord } from "@ggr/domain/progress/record";
import { isSyncable, SYNC_BATCH } from "@ggr/domain/progress/sync";
import type { ProgressBook } from "../progress/progressBook";

export interface SyncLink {
  send(request: Omit<SyncRequest, "userId">): Promise<SyncReply>;
  /** How far this device has read the server's changes. */
  cursor: { get(): number; set(cursor: number): Promise<void> };
}

export function waitingIn(book: ProgressBook): ProgressRecord[] {
  return book.records("pending").filter(isSyncable);
}

/**
 * Sends what waits and takes what is new. A change leaves the queue only with the reply that
 * acknowledges it, so a failure anywhere loses nothing.
 */
export async function syncBook(book: ProgressBook, link: SyncLink): Promise<void> {
  const waiting = waitingIn(book);
  for (let more = true; more;) {
    const changes = waiting.splice(0, SYNC_BATCH);
    const reply = await link.send({ cursor: link.cursor.get(), changes });
    await book.acceptFromServer(reply.records, changes);
    if (reply.cursor !== link.cursor.get()) await link.cursor.set(reply.cursor);
    more = reply.more || waiting.length > 0;
  }
}
