import type { PageTarget } from "./frameMessages";

/** One showing of a page. */
export interface Visit {
  serial: number;
  /** Undefined stands for the first page, before the contents have said which that is. */
  pageId: string | undefined;
  target: PageTarget;
  /**
   * - `reading` moves Continue reading.
   * - `peeking` does not.
   * - `waiting` does once the player scrolls: the app chose this page, they did not.
   */
  mode: "reading" | "peeking" | "waiting";
  /** Which way the page was turned to get here; 0 after a jump. */
  turn: -1 | 0 | 1;
}

/** A place that was left, and may be returned to. */
export interface Place {
  pageId: string;
  anchor: string;
  mode: Visit["mode"];
}

/** A sitting with one guide. */
export interface Journey {
  visit: Visit;
  /** Where each jump started, latest last. */
  origins: Place[];
  turnsSinceJump: number;
  /** Turning straight back undoes a slip of the thumb, down to the paragraph. */
  turnedFrom: Place | null;
}

export type Move =
  | { type: "turn"; pageId: string; by: 1 | -1 }
  | { type: "jump"; pageId: string; target: PageTarget; mode: Visit["mode"] }
  /** A jump that leaves no way back of its own, as from one search result to the next. */
  | { type: "replace"; pageId: string; target: PageTarget; mode: Visit["mode"] }
  | { type: "back" }
  /** Reads on from here, and gives up the way back. */
  | { type: "stay" }
  /** Reads on from here, and keeps it. */
  | { type: "settle" };

const MAX_ORIGINS = 20;
/** After this many turns the player has moved on, and the way back is put away. */
const TURNS_TO_FORGET = 3;

export type Arrival = Pick<Visit, "pageId" | "target" | "mode">;

/** Opening a guide anywhere but at its saved place is a jump from there, with a way back. */
export function startJourney(first: Arrival, saved?: Pick<Place, "pageId" | "anchor">): Journey {
  const away =
    saved && (saved.pageId !== first.pageId || saved.anchor !== (first.target.anchor ?? ""));
  return {
    visit: { ...first, serial: 0, turn: 0 },
    origins: away ? [{ pageId: saved.pageId, anchor: saved.anchor, mode: "reading" }] : [],
    turnsSinceJump: 0,
    turnedFrom: null,
  };
}

/** `here` is the place on screen, or null while there is none. */
export function travel(journey: Journey, move: Move, here: Place | null): Journey {
  const { visit, origins, turnedFrom } = journey;
  const arrive = ({ pageId, target, mode }: Arrival, kept: Place[]): Journey => ({
    visit: { serial: visit.serial + 1, pageId, target, mode, turn: 0 },
    origins: kept,
    turnsSinceJump: 0,
    turnedFrom: null,
  });

  switch (move.type) {
    case "turn": {
      const { pageId, by } = move;
      const turnsSinceJump = journey.turnsSinceJump + 1;
      const target = turnedFrom?.pageId === pageId ? { anchor: turnedFrom.anchor } : {};
      return {
        visit: { serial: visit.serial + 1, pageId, target, mode: "reading", turn: by },
        origins: turnsSinceJump < TURNS_TO_FORGET ? origins : [],
        turnsSinceJump,
        turnedFrom: here,
      };
    }
    case "jump":
      return arrive(move, here ? [...origins, here].slice(-MAX_ORIGINS) : origins);
    case "replace":
      return arrive(move, origins);
    case "back": {
      const origin = origins.at(-1);
      if (!origin) return journey;
      return arrive({ ...origin, target: { anchor: origin.anchor } }, origins.slice(0, -1));
    }
    case "stay":
      return { ...journey, visit: { ...visit, mode: "reading" }, origins: [] };
    case "settle":
      return { ...journey, visit: { ...visit, mode: "reading" } };
  }
}
