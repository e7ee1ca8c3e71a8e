import { z } from "zod";
import { isProgressValue, PROGRESS_KINDS, type ProgressRecord } from "../progress/record";
import { isSyncable, SYNC_BATCH } from "../progress/sync";
import type { Endpoints } from "./endpoint";

const SyncedRecord = z
  .object({
    kind: z.enum(PROGRESS_KINDS),
    id: z.string().min(1),
    /** Milliseconds since 1970. */
    updatedAt: z.number().min(0),
    /** Null records a removal. */
    value: z.unknown() as z.ZodType<ProgressRecord["value"]>,
  })
  .refine(
    (record) => isProgressValue(record.kind, record.value) && isSyncable(record),
    "This is not a record of its kind, or is too long",
  );

export const SyncRequest = z.object({
  /** Whose changes these are, so that none is filed under an account that signed in meanwhile. */
  userId: z.string(),
  /** From the last reply; 0 at first. */
  cursor: z.int().min(0),
  changes: z.array(SyncedRecord).max(SYNC_BATCH),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

export const SyncReply = z.object({
  /** The winner for each change sent, and what else has changed since the cursor. */
  records: z.array(SyncedRecord),
  cursor: z.int(),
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
