import { type ProgressRecord, supersedes } from "./record";

/** The most changes in one request. */
export const SYNC_BATCH = 1000;
const LONGEST_ID = 600;
const LONGEST_VALUE = 4000;

/** Anything the app itself records passes. What an edited file brought in may stay on the device. */
export function isSyncable({ id, value }: ProgressRecord): boolean {
  const text = JSON.stringify(value);
  return (
    id.length <= LONGEST_ID &&
    text.length <= LONGEST_VALUE &&
    !id.includes("\0") &&
    !text.includes("\\u0000")
  );
}

/**
 * What the server holds after a device sends a change. A change from the future counts as made
 * now, so that a wrong clock cannot freeze a record against every later change.
 */
export function settle(
  change: ProgressRecord,
  held: ProgressRecord | undefined,
  now: number,
): ProgressRecord {
  if (change.updatedAt > now)
    return { ...change, updatedAt: Math.max(now, (held?.updatedAt ?? 0) + 1) };
  return !held || supersedes(change, held) ? change : held;
}
