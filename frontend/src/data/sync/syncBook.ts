import type { SyncReply, SyncRequest } from "@ggr/domain/api/sync";
import { scopeOf } from "@ggr/domain/progress/kinds";
import type { StoredRecord } from "@ggr/domain/progress/record";
import { isSyncable, SYNC_BATCH } from "@ggr/domain/progress/sync";
import type { ProgressBook } from "../progress/progressBook";
import { hasUnsaved$ } from "../storage/deviceStorage";

export type SendChanges = (request: Omit<SyncRequest, "userId">) => Promise<SyncReply>;

const STATE = "server";

function outgoing({ store }: ProgressBook, which: "all" | "pending"): Promise<StoredRecord[]> {
  return store.records(which, ({ kind }) => scopeOf(kind) !== "device");
}

export async function hasWaiting(book: ProgressBook): Promise<boolean> {
  return (await outgoing(book, "pending")).some(isSyncable);
}

/**
 * Sends what waits and takes what is new. A change leaves the queue only with the reply that
 * acknowledges it, so a failure anywhere loses nothing. A server that does not know this device
 * may lack anything, and is sent everything.
 */
export async function syncBook(book: ProgressBook, send: SendChanges): Promise<void> {
  await book.store.loaded;
  const stored = book.get("syncState", STATE);
  let cursor = stored?.cursor ?? "";
  let waiting = await outgoing(book, stored?.sentAll ? "pending" : "all");
  let resending = !stored?.sentAll;
  for (let more = true; more;) {
    const changes = waiting.splice(0, SYNC_BATCH).filter(isSyncable);
    const reply = await send({ cursor, changes });
    if (reply.startedOver && cursor) {
      waiting = await outgoing(book, "all");
      resending = true;
    }
    await book.store.acceptFromServer(reply.records, changes);
    cursor = reply.cursor;
    resending &&= waiting.length > 0;
    const kept = book.get("syncState", STATE);
    // Records that could not be saved must be fetched again after a relaunch.
    if (!hasUnsaved$.peek() && (kept?.cursor !== cursor || kept.sentAll === resending)) {
      await book.set("syncState", STATE, { cursor, sentAll: !resending });
    }
    more = reply.more || waiting.length > 0;
  }
}
