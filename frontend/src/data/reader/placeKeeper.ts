import type { PageEntry } from "@ggr/domain/content/page";
import { gameOf } from "@ggr/domain/ids";
import type { ReadingPosition } from "@ggr/domain/progress/record";
import { isSamePlace, positionAt } from "@ggr/domain/reader/place";
import debounce from "lodash.debounce";
import { progress } from "../progress/progress";
import { randomId } from "../randomId";
import { storedValue } from "../storage/storedValue";

/** While a page scrolls, its place is written no more often than this. */
const SCROLL_SAVES = { waitMs: 150, maxWaitMs: 1000 };

/** Tells this device's places from the others'. It means nothing else, and is no secret. */
const device = storedValue("readingDevice", (stored) =>
  typeof stored === "string" ? stored : randomId().slice(0, 8),
);
void device.loaded.then(() => device.set(device.get()));

/** Where a place was read. One that release 0.1.0 wrote does not say. */
export function deviceOf(place: ReadingPosition | undefined): "this" | "another" | undefined {
  if (place?.device === undefined) return undefined;
  return place.device === device.get() ? "this" : "another";
}

/** Every place is written here, and only for something that the player did. */
function write(place: ReadingPosition): void {
  void progress().set("position", gameOf(place.pageId), { ...place, device: device.get() });
  keepSpot(place);
}

export function keepSpot({ pageId, anchor }: ReadingPosition): void {
  if (progress().get("spot", pageId) !== anchor) void progress().set("spot", pageId, anchor);
}

/** Moves the place for a player who chose a page outside the reader. Continue reading opens it. */
export function readFrom(
  contents: readonly PageEntry[],
  entry: PageEntry,
  from: "top" | { anchor: string },
): void {
  write(positionAt(contents, entry, from === "top" ? "" : from.anchor));
}

/** Writes the places of one sitting, and knows when something else has written a later one. */
export class PlaceKeeper {
  /** The place that the sitting started from, or last wrote. */
  known: ReadingPosition | undefined;
  private waiting = false;
  private readonly writeSoon = debounce(
    (place: ReadingPosition) => {
      this.waiting = false;
      write((this.known = place));
    },
    SCROLL_SAVES.waitMs,
    { maxWait: SCROLL_SAVES.maxWaitMs },
  );

  constructor(private readonly guideId: string) {
    this.known = this.saved;
  }

  get saved(): ReadingPosition | undefined {
    return progress().get("position", this.guideId);
  }

  /** Another device, another reader or another run has put the place elsewhere. */
  get overtaken(): boolean {
    return !this.waiting && !isSamePlace(this.saved, this.known);
  }

  save(place: ReadingPosition, when: "now" | "soon"): void {
    this.waiting = true;
    this.writeSoon(place);
    // Writing draws other screens again, so the frame hears of the new page first.
    if (when === "now") setTimeout(() => this.flush());
  }

  flush(): void {
    this.writeSoon.flush();
  }

  /** Forgets what is not yet written, which was for another run or account. */
  drop(): void {
    this.writeSoon.cancel();
    this.waiting = false;
  }

  /** Takes note of the saved place, so that it is no longer news. */
  catchUp(): ReadingPosition | undefined {
    return (this.known = this.saved);
  }
}
