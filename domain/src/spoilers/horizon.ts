import type { PageEntry } from "../content/page";
import type { PlayedPage } from "../content/playthrough";
import { furthestPage, type PagesReached } from "../reader/furthest";

/** Where a guide's pages and markers come in its story. Reference pages are no part of it. */
export class Story {
  readonly pages: readonly Pick<PageEntry, "id" | "order">[];
  readonly pageOrders: ReadonlyMap<string, number>;
  /** The number of the first page that names each marker; 0 if a reference page does. */
  readonly markerOrders = new Map<string, number>();

  constructor(
    contents: readonly Pick<PageEntry, "id" | "order">[],
    played: readonly Pick<PlayedPage, "id" | "isReference" | "markerIds">[],
  ) {
    const references = new Set(played.filter((page) => page.isReference).map(({ id }) => id));
    this.pages = contents.filter(({ id }) => !references.has(id));
    this.pageOrders = new Map(this.pages.map(({ id, order }) => [id, order]));
    for (const { id, markerIds } of played) {
      const order = this.pageOrders.get(id) ?? 0;
      for (const marker of markerIds) {
        this.markerOrders.set(marker, Math.min(order, this.markerOrders.get(marker) ?? order));
      }
    }
  }

  /**
   * The number of the furthest page read, which an appendix does not move. A guide that is not
   * started has none, unless the player has asked for what is ahead to be hidden.
   */
  reached(progress: PagesReached, hidesAhead: boolean): number | undefined {
    return (furthestPage(this.pages, progress) ?? (hidesAhead ? this.pages[0] : undefined))?.order;
  }
}

/**
 * The one rule for what lies further on than a player has read. Search folds it, and "Hide what's
 * ahead" veils it. Without a page reached, nothing does.
 */
export class Horizon {
  private markers: ReadonlySet<string> | undefined;

  constructor(
    private readonly story: Story,
    readonly reached: number | undefined,
  ) {}

  /** A step goes with its page, and in a search so does an achievement. */
  hidesPage(id: string | null | undefined): boolean {
    return this.isPast(this.story.pageOrders.get(id ?? ""));
  }

  /** True for a marker that only later pages name. Its tick, if it has one, outweighs this. */
  hidesMarker(id: string): boolean {
    return this.isPast(this.story.markerOrders.get(id));
  }

  hiddenMarkers(): ReadonlySet<string> {
    return (this.markers ??= new Set(
      [...this.story.markerOrders.keys()].filter((id) => this.hidesMarker(id)),
    ));
  }

  /** For a page's number, as `Story` gives it. */
  isPast(order = 0): boolean {
    return order > (this.reached ?? Infinity);
  }
}

/** The horizon of a player from whom nothing is kept. */
export const OPEN_HORIZON = new Horizon(new Story([], []), undefined);

/** A secret achievement is kept from a player however far they have read. */
export function isKeptSecret(
  { isSecret }: { isSecret?: boolean },
  { earned, tapped }: { earned: boolean; tapped: boolean },
): boolean {
  return !!isSecret && !earned && !tapped;
}
