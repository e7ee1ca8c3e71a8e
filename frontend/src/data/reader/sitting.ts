import type { PageEntry } from "@ggr/domain/content/page";
import type { ReadingPosition } from "@ggr/domain/progress/record";
import type { PageTarget } from "@ggr/domain/reader/frameMessages";
import {
  arrivalAt,
  type Journey,
  type Move,
  movesThePlace,
  type Opening,
  reopenAt,
  startJourney,
  travel,
} from "@ggr/domain/reader/journey";
import { positionAt } from "@ggr/domain/reader/place";
import { onProgress, progress } from "../progress/progress";
import { deviceOf, keepSpot, PlaceKeeper } from "./placeKeeper";

/**
 * One sitting with a guide: where the player is, and which of the things that they do move the
 * place. Only the methods that answer a tap or a scroll write anything.
 */
export class Sitting {
  journey: Journey;
  /** The place on screen, in the edition that it was seen in. */
  here: ReadingPosition | undefined;
  /** The player has read on this visit, or made the move that began it. */
  private engaged = false;
  /** The open page, once its words are on screen. */
  private drawn: PageEntry | undefined;
  private contents: readonly PageEntry[] = [];
  /** The frame's last word on this visit. */
  private scrolledTo: string | undefined;
  private readonly visited = new Set<string>();
  private readonly keeper: PlaceKeeper;
  private readonly listeners = new Set<() => void>();

  constructor(guideId: string, opening: Opening) {
    this.keeper = new PlaceKeeper(guideId);
    this.journey = this.start(opening, 0);
  }

  /** The saved place is not the one that this sitting knows of. */
  get overtaken(): boolean {
    return this.keeper.overtaken;
  }

  get saved(): ReadingPosition | undefined {
    return this.keeper.saved;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Follows a change of run or account, and a first place that arrives. Gives the way to stop. */
  watchProgress(): () => void {
    const stop = onProgress((changed) => {
      const swapped = changed.length === 0;
      if (swapped) {
        this.keeper.drop();
        this.engaged = false;
      }
      const unstarted = !this.keeper.known && !this.journey.visit.lookingUp;
      const arrived = unstarted && deviceOf(this.saved) !== "this";
      if (this.overtaken && (swapped || arrived)) this.reopen({});
      else this.announce();
    });
    return () => {
      stop();
      this.flush();
    };
  }

  /** Starts over at an address, as if the reader had just been opened there. */
  reopen(opening: Opening): void {
    this.flush();
    this.journey = this.start(opening, this.journey.visit.serial + 1);
    this.announce();
  }

  /** Hears what has loaded: the contents, the open page's line in them, and the page itself. */
  see(contents: readonly PageEntry[], entry?: PageEntry, page?: PageEntry): void {
    this.contents = contents;
    this.drawn = page;
    if (!entry) return;
    const { anchor, revision } = this.here ?? { ...entry, anchor: this.target().anchor ?? "" };
    this.here = { ...positionAt(contents, entry, anchor), revision };
    if (this.engaged) this.markRead();
  }

  /** Where to draw the page now: where the player has got to, should it be drawn again. */
  target(): PageTarget {
    const { target } = this.journey.visit;
    return { ...target, anchor: this.scrolledTo ?? target.anchor };
  }

  hasVisited(pageId: string): boolean {
    return this.visited.has(pageId);
  }

  /** The paragraph at which a turn or the contents open a page. */
  targetIn(pageId: string, returning = false): PageTarget {
    return reopenAt(progress().get("spot", pageId), returning || this.hasVisited(pageId));
  }

  move(move: Move): void {
    this.flush();
    const { visit } = this.journey;
    const reads = movesThePlace(move);
    if (reads && this.here && !visit.lookingUp) {
      this.visited.add(this.here.pageId);
      keepSpot(this.here);
      this.markRead();
    }
    this.journey = travel(this.journey, move, visit.lookingUp ? this.saved : this.here);
    if (this.journey.visit.serial !== visit.serial) {
      const { pageId, target } = this.journey.visit;
      this.arrive(this.placeOn(pageId, target.anchor ?? ""));
    }
    if (reads) this.save("now");
    this.announce();
  }

  /** A tick, which is reading wherever it is made. */
  readHere(): void {
    if (this.journey.visit.lookingUp) this.move({ type: "settle" });
    else this.save("soon");
  }

  /** The frame says where it is: where the player scrolled, or else where a link led. */
  notePlace(serial: number, anchor: string, byHand: boolean): void {
    const { visit } = this.journey;
    if (serial !== visit.serial) return;
    this.scrolledTo = anchor;
    if (!this.here) return;
    this.here = this.placeOn(this.here.pageId, anchor) ?? { ...this.here, anchor };
    if (visit.lookingUp) {
      if (byHand && !this.saved) this.move({ type: "settle" });
    } else if (byHand || (this.engaged && !this.overtaken)) this.save("soon");
  }

  /** Going Back to this reader from one that was opened over it is going back to its page. */
  comeBack(): void {
    const wasRead = !this.journey.visit.lookingUp;
    if (wasRead && this.overtaken && deviceOf(this.saved) === "this") this.save("now");
  }

  /** Declines the offer of a later place, which stays the saved one until the player reads on. */
  stayHere(): void {
    this.keeper.catchUp();
    this.announce();
  }

  flush(): void {
    this.keeper.flush();
  }

  private start(opening: Opening, serial: number): Journey {
    const saved = this.keeper.catchUp();
    const arrival = arrivalAt(opening, saved);
    this.visited.clear();
    const resumes = arrival.target.anchor !== undefined && opening.anchor === undefined;
    this.arrive(resumes ? saved : undefined);
    return startJourney(arrival, serial);
  }

  private arrive(place: ReadingPosition | undefined): void {
    this.here = place;
    this.scrolledTo = undefined;
    this.engaged = false;
    this.drawn = undefined;
  }

  private placeOn(pageId: string | undefined, anchor: string): ReadingPosition | undefined {
    const entry = this.contents.find(({ id }) => id === pageId);
    return entry && positionAt(this.contents, entry, anchor);
  }

  private save(when: "now" | "soon"): void {
    this.engaged = true;
    if (this.here) this.keeper.save(this.here, when);
    this.markRead();
    this.announce();
  }

  /** A page that was read in another revision stays marked as changed until that has been seen. */
  private markRead(): void {
    const { drawn } = this;
    if (!drawn || progress().get("read", drawn.id) !== undefined) return;
    // As with the place, the frame goes first.
    setTimeout(() => void progress().set("read", drawn.id, drawn.revision));
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
