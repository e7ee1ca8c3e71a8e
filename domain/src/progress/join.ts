import { parseKind } from "./kinds";
import type { ReadingPosition, StoredRecord } from "./record";

/** Whether a guest's place lies past the account's own, if it has one. */
export function isFurther(place: ReadingPosition, own: unknown): boolean {
  return !own || place.order > (own as ReadingPosition).order;
}

/**
 * What an account writes when it adds one of the guest's records, if anything. Adding takes nothing
 * away and moves no place back, also when the account's own records are still on the server.
 */
export function joinedRecord(
  guests: StoredRecord,
  own: StoredRecord | undefined,
  now: number,
): StoredRecord | undefined {
  if (guests.value === null) return undefined;
  const { kind } = parseKind(guests.kind);
  if (kind === "position") {
    const place = guests.value as ReadingPosition;
    return isFurther(place, own?.value)
      ? { ...guests, value: { ...place, joined: true } }
      : undefined;
  }
  if (own && own.value !== null) return undefined;
  // Made now, so that an untick of long ago does not undo what the player has just asked for.
  return kind === "found" || kind === "bookmark" ? { ...guests, updatedAt: now } : guests;
}
