import { z } from "zod";
import { isSyncable, SYNC_BATCH } from "../progress/sync";
import type { Endpoints } from "./endpoint";

const SyncedRecord = z.object({
  /** With `@<run>` outside a game's first run. Kinds that the server does not know are kept. */
  kind: z.string(),
  id: z.string().min(1),
  /** Milliseconds since 1970. */
  updatedAt: z.number().min(0),
  /** Null records a removal. */
  value: z.unknown(),
});

export const SyncRequest = z.object({
  /** Whose changes these are, so that none is filed under an account that signed in meanwhile. */
  userId: z.string(),
  /** From the last reply; empty at first. A number is release 0.1.0's, which must update. */
  cursor: z.string().max(200).or(z.number()),
  changes: z
    .array(SyncedRecord.refine(isSyncable, "This is not a record of its kind, or is too long"))
    .max(SYNC_BATCH),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

export const SyncReply = z.object({
  /** The winner for each change sent, and what else has changed since the cursor. */
  records: z.array(SyncedRecord),
  cursor: z.string(),
  /** The server may lack what it once acknowledged, as after a restore: send everything again. */
  startedOver: z.boolean(),
  /** Ask again with the new cursor. */
  more: z.boolean(),
});
export type SyncReply = z.infer<typeof SyncReply>;

export const syncEndpoints = {
  "POST /api/sync": {
    summary:
      "Exchanges ticks, bookmarks, reading places and the list of downloads (Premium or Legend)",
    access: "member",
    body: SyncRequest,
    bodyBytes: 8 * 2 ** 20,
    response: SyncReply,
  },
} as const satisfies Endpoints;
