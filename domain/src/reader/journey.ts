import type { ReadingPosition } from "../progress/record";
import { sceneOf } from "./anchor";
import type { PageTarget } from "./frameMessages";

/** Where a showing of a page starts. */
export interface Arrival {
  /** Undefined stands for the first page, before the contents have said which that is. */
  pageId: string | undefined;
  target: PageTarget;
  /** While looking something up, the place is kept where it was. */
  lookingUp: boolean;
}

/** One showing of a page. */
export interface Visit extends Arrival {
  serial: number;
  /** Which way the page was turned to get here; 0 after a jump. */
  turn: -1 | 0 | 1;
}

/** A sitting with one guide. */
export interface Journey {
  visit: Visit;
  /** Where each jump started, latest last. */
  origins: ReadingPosition[];
  turnsSinceJump: number;
}

export type Move =
  | { type: "turn"; pageId: string; target: PageTarget; by: 1 | -1 }
  /** By the contents, the scrubber or a link of the guide. */
  | { type: "jump"; pageId: string; target: PageTarget }
  | { type: "lookUp"; pageId: string; target: PageTarget }
  /** To where the last jump started, or from a look-up to the place that was kept. */
  | { type: "back"; pageId: string; target: PageTarget }
  /** Reads on from here. */
  | { type: "settle" }
  /** Gives up the way back. */
  | { type: "forget" }
  /** The app's own doing, as when the paragraph has gone to another page. */
  | ({ type: "follow" } & Arrival);

const MAX_ORIGINS = 20;
/** After this many turns the player has moved on, and ways to other places are put away. */
export const TURNS_TO_FORGET = 3;

/** How the reader was asked for. */
export interface Opening {
  pageId?: string;
  /** A look-up even on the saved page. */
  peek?: boolean;
  /** A search whose best match on that page to look up. */
  find?: string;
  /** The id of a step to look up on that page. */
  step?: string;
  /** A paragraph that someone has shared. */
  anchor?: string;
}

/** Any page but the saved one is a look-up, so that no link and no reload can move the place. */
export function arrivalAt(
  { pageId, peek, find, step, anchor }: Opening,
  saved?: ReadingPosition,
): Arrival {
  if (pageId && anchor !== undefined) return { pageId, target: { anchor }, lookingUp: true };
  if (pageId && step) return { pageId, target: { step }, lookingUp: true };
  if (pageId && find) {
    return { pageId, target: { find: { query: find, at: "best" } }, lookingUp: true };
  }
  const resumes = !pageId || pageId === saved?.pageId;
  return {
    pageId: pageId ?? saved?.pageId,
    target: resumes && saved ? { anchor: saved.anchor } : {},
    lookingUp: !resumes || !!peek,
  };
}

export function startJourney(first: Arrival, serial = 0): Journey {
  return { visit: { ...first, serial, turn: 0 }, origins: [], turnsSinceJump: 0 };
}

/** Whether the move is the player's own reading, which is all that moves the place. */
export function movesThePlace({ type }: Move): boolean {
  return type === "turn" || type === "jump" || type === "back" || type === "settle";
}

/**
 * Where a page opens, given the spot at which it was left. One that was read to its end starts over,
 * unless the player is going back to it or has only just left it.
 */
export function reopenAt(spot: string | undefined, returning: boolean): PageTarget {
  return spot && (returning || !sceneOf(spot).atEnd) ? { anchor: spot } : {};
}

/** `left` is the place that the move leads away from, if there is one. */
export function travel(journey: Journey, move: Move, left?: ReadingPosition): Journey {
  const { visit, origins } = journey;
  const wayBack = left ? [...origins, left].slice(-MAX_ORIGINS) : origins;
  if (move.type === "forget") return { ...journey, origins: [] };
  if (move.type === "settle") {
    const settled = { ...visit, lookingUp: false };
    return visit.lookingUp ? { visit: settled, origins: wayBack, turnsSinceJump: 0 } : journey;
  }

  const { pageId, target } = move;
  const next: Visit = { serial: visit.serial + 1, pageId, target, lookingUp: false, turn: 0 };
  switch (move.type) {
    case "turn": {
      const turnsSinceJump = visit.lookingUp ? 1 : journey.turnsSinceJump + 1;
      const kept = visit.lookingUp ? wayBack : turnsSinceJump < TURNS_TO_FORGET ? origins : [];
      return { visit: { ...next, turn: move.by }, origins: kept, turnsSinceJump };
    }
    case "jump":
      return { visit: next, origins: wayBack, turnsSinceJump: 0 };
    case "lookUp":
      return { ...journey, visit: { ...next, lookingUp: true } };
    case "back":
      return {
        visit: next,
        origins: visit.lookingUp ? origins : origins.slice(0, -1),
        turnsSinceJump: 0,
      };
    case "follow":
      return { ...journey, visit: { ...next, lookingUp: move.lookingUp } };
  }
}
