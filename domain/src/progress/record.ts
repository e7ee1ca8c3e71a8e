/** Where reading stopped, with enough about the page to show and to find it again offline. */
export interface ReadingPosition {
  pageId: string;
  title: string;
  order: number;
  /** A place within the page, in the reader's own notation; empty for its top. */
  anchor: string;
  /** The pages around it, nearest first, for when it is gone. */
  neighbourIds: string[];
}

/** What each kind of progress stores, and under which id. */
export interface ProgressValues {
  /** By the id of anything that can be ticked: a marker, step, checklist row, item or creature. */
  found: true;
  /** By page id, with the paragraph unless it is the page's top. */
  bookmark: true | { anchor: string };
  /** By page id: the revision that was read. */
  read: string;
  /** By page id: the anchor at which reading stopped on that page. */
  spot: string;
  /** By guide id. */
  position: ReadingPosition;
  /** By guide id: downloaded on one of the player's devices. */
  download: true;
}
export type ProgressKind = keyof ProgressValues;

/** A null value records a removal, so that an untick can win over an older tick. */
export interface ProgressRecord<Kind extends ProgressKind = ProgressKind> {
  kind: Kind;
  id: string;
  /** Milliseconds since 1970. */
  updatedAt: number;
  value: ProgressValues[Kind] | null;
}

type Stamped = Pick<ProgressRecord, "updatedAt" | "value">;

/** The latest wins. A tie goes by value, so that every copy picks the same winner. */
export function supersedes(challenger: Stamped, holder: Stamped): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  return JSON.stringify(challenger.value) > JSON.stringify(holder.value);
}

/** A time that a date can hold, so that there is always a later one. */
export function isTime(value: unknown): value is number {
  return typeof value === "number" && value >= 0 && value <= 8.64e15;
}

function isPosition(value: unknown): boolean {
  const position = value as Partial<ReadingPosition>;
  return (
    typeof position.pageId === "string" &&
    typeof position.title === "string" &&
    typeof position.order === "number" &&
    typeof position.anchor === "string" &&
    Array.isArray(position.neighbourIds) &&
    position.neighbourIds.every((id) => typeof id === "string")
  );
}

// Written without zod, which the app does not load before its first screen.
const VALUE_CHECKS: Record<ProgressKind, (value: unknown) => boolean> = {
  found: (value) => value === true,
  bookmark: (value) => value === true || typeof Object(value).anchor === "string",
  read: (value) => typeof value === "string",
  spot: (value) => typeof value === "string",
  position: isPosition,
  download: (value) => value === true,
};

export const PROGRESS_KINDS = Object.keys(VALUE_CHECKS) as ProgressKind[];

export function isProgressValue(
  kind: ProgressKind,
  value: unknown,
): value is ProgressRecord["value"] {
  return value === null || (value !== undefined && VALUE_CHECKS[kind](value));
}
