import type { ProgressKind, ReadingPosition } from "./record";

/** The run that every game starts with. It needs no record, and its kinds carry no suffix. */
export const FIRST_RUN = "first";

interface KindRule {
  /** A `run` has its own, a `player` has one for all runs, and a `device` never sends it. */
  scope: "run" | "player" | "device";
  fits(value: unknown): boolean;
}

const isTrue = (value: unknown): boolean => value === true;
const isText = (value: unknown): boolean => typeof value === "string";
const field = (value: unknown, name: string): unknown => Object(value)[name];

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
const RULES: Record<ProgressKind, KindRule> = {
  found: { scope: "run", fits: isTrue },
  read: { scope: "run", fits: isText },
  spot: { scope: "run", fits: isText },
  position: { scope: "run", fits: isPosition },
  note: { scope: "run", fits: isText },
  bookmark: { scope: "player", fits: (value) => isTrue(value) || isText(field(value, "anchor")) },
  download: { scope: "player", fits: isTrue },
  run: {
    scope: "player",
    fits: (value) => isText(field(value, "name")) && typeof field(value, "startedAt") === "number",
  },
  playing: { scope: "player", fits: isText },
  playingHere: { scope: "device", fits: isText },
  offerGuest: { scope: "device", fits: (value) => typeof value === "boolean" },
  syncState: { scope: "device", fits: (value) => isText(field(value, "cursor")) },
};
const KNOWN = new Map(Object.entries(RULES));

/** `found` in the first run, and `found@<run>` in any other. */
export function storedKind(kind: string, runId: string): string {
  return runId === FIRST_RUN ? kind : `${kind}@${runId}`;
}

export function parseKind(stored: string): { kind: string; runId: string } {
  const [kind = "", runId = FIRST_RUN] = stored.split("@");
  return { kind, runId };
}

export function isKindName(stored: string): boolean {
  return /^[A-Za-z]\w{0,39}(@[\w-]{1,40})?$/.test(stored);
}

/** Undefined for a kind that this release does not know. */
export function scopeOf(kind: string): KindRule["scope"] | undefined {
  return (KNOWN.get(kind) ?? KNOWN.get(parseKind(kind).kind))?.scope;
}

/** Judges the values of a stored kind. Null is no value, and any other suits an unknown kind. */
export function valueCheck(stored: string): (value: unknown) => boolean {
  const rule = KNOWN.get(parseKind(stored).kind);
  return (value) => value != null && (rule?.fits(value) ?? true);
}
