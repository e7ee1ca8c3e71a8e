/** Where reading stopped, with enough about the page to show and to find it again offline. */
export interface ReadingPosition {
  pageId: string;
  title: string;
  order: number;
  /** A place within the page, in the reader's own notation; empty for its top. */
  anchor: string;
  /** The pages around it, nearest first, for when it is gone. */
  neighbourIds: string[];
  /** The revision of the page in which the anchor was taken. */
  revision?: string;
  /** A random name of the device that it was read on. */
  device?: string;
  /** Added from the guest's progress, and not yet compared with the account's own place. */
  joined?: true;
}

/** One playthrough of a game. */
export interface Run {
  /** Empty for the first run, until it is renamed. */
  name: string;
  startedAt: number;
}

/** What each kind of progress stores, and under which id. */
export interface ProgressValues {
  /** By the id of anything that can be ticked: a marker, step, checklist row, item or creature. */
  found: true;
  /** By page id. Unless it is the page's top: the paragraph, and the page's number and revision then. */
  bookmark: true | { anchor: string; order?: number; revision?: string };
  /** By page id: the revision that was read. */
  read: string;
  /** By page id: the anchor at which reading stopped on that page. */
  spot: string;
  /** By guide id. */
  position: ReadingPosition;
  /** By guide id: downloaded on one of the player's devices. */
  download: true;
  /** By guide id: the player's own line about where they stopped. */
  note: string;
  /** By `runKey`. */
  run: Run;
  /** By guide id: the run last chosen on any device, with which a new device starts. */
  playing: string;
  /** By guide id: the run that this device shows, which no other device can change. */
  playingHere: string;
  /** Whether the player is still to be asked about adding the guest's progress. */
  offerGuest: boolean;
  /** The server's last cursor, and whether it is known to have been sent everything. */
  syncState: { cursor: string; sentAll: boolean };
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

/**
 * A record as it is stored, synced and exported. Its kind also names its run, and may be one that
 * only a later release knows; such a record is kept and passed on unread.
 */
export interface StoredRecord {
  kind: string;
  id: string;
  updatedAt: number;
  value: unknown;
}

type Stamped = Pick<StoredRecord, "updatedAt" | "value">;

/** The latest wins. A tie goes by value, so that every copy picks the same winner. */
export function supersedes(challenger: Stamped, holder: Stamped): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  return JSON.stringify(challenger.value) > JSON.stringify(holder.value);
}

/** A time that a date can hold, so that there is always a later one. */
export function isTime(value: unknown): value is number {
  return typeof value === "number" && value >= 0 && value <= 8.64e15;
}
