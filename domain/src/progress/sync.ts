import { isFurther } from "./join";
import { isKindName, parseKind, scopeOf, valueCheck } from "./kinds";
import { type ReadingPosition, type StoredRecord, supersedes } from "./record";

/** The most changes in one request. */
export const SYNC_BATCH = 1000;
const LONGEST_ID = 600;
const LONGEST_VALUE = 4000;

/** Anything the app itself records passes. What an edited file brought in may stay on the device. */
export function isSyncable({ kind, id, value }: StoredRecord): boolean {
  if (!isKindName(kind) || scopeOf(kind) === "device") return false;
  if (value !== null && !valueCheck(kind)(value)) return false;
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
  change: StoredRecord,
  held: StoredRecord | undefined,
  now: number,
): StoredRecord {
  const afterHeld = (held?.updatedAt ?? 0) + 1;
  if (parseKind(change.kind).kind === "position" && Object(change.value).joined) {
    const { joined: _, ...place } = change.value as ReadingPosition;
    if (held && !isFurther(place, held.value)) return held;
    const updatedAt = Math.max(Math.min(change.updatedAt, now), afterHeld);
    return { ...change, updatedAt, value: place };
  }
  if (change.updatedAt > now) return { ...change, updatedAt: Math.max(now, afterHeld) };
  return !held || supersedes(change, held) ? change : held;
}
