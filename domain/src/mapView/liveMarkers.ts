import type { Work } from "../chunks";
import type { MarkerTable } from "../map/markerTable";
import type { LiveCounts } from "./liveCounts";
import { type MarkerFilter, placesIn, type VisibilityRule, visibilityRule } from "./visibility";

/**
 * An open map's markers under the player's ticks and filter. Whatever shows them listens here, so
 * that a change reaches only what it alters.
 */
export class LiveMarkers {
  readonly table: MarkerTable;
  /** Rises with every change. */
  revision = 0;
  /** Rises with every change of ticks. */
  tickRevision = 0;
  private readonly listeners = new Set<() => void>();
  private visible: Uint32Array | null = null;
  private veiledByCategory: number[] | null = null;

  constructor(
    readonly counts: LiveCounts,
    private current: MarkerFilter,
  ) {
    this.table = counts.table;
  }

  get filter(): MarkerFilter {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Counts the markers and the ticks, and works out what is shown. Run it once, before use. */
  *open(tickIds: readonly string[], isFound: (id: string) => boolean): Work {
    yield* this.counts.count(tickIds, isFound);
    this.visible = this.veiledByCategory = null;
    this.shown();
    yield;
  }

  setFilter(filter: MarkerFilter): void {
    if (isSame(filter, this.current)) return;
    this.current = filter;
    this.visible = null;
    this.announce();
  }

  tick(changes: readonly { id: string; found: boolean }[]): void {
    if (changes.filter(({ id, found }) => this.counts.setFound(id, found)).length === 0) return;
    const { foundMode, veiled } = this.current;
    if (foundMode === "hide" || changes.some(({ id }) => veiled?.has(id))) this.visible = null;
    this.tickRevision++;
    this.announce();
  }

  rule(): VisibilityRule {
    return visibilityRule(this.table, this.counts.ticked, this.current);
  }

  /** The visible markers, in the editor's order. It is the same array until they change. */
  shown(): Uint32Array {
    if (this.visible) return this.visible;
    const { count } = this.table;
    const hindrance = this.rule();
    const markers = new Uint32Array(count);
    let length = 0;
    for (let marker = 0; marker < count; marker++) {
      if (hindrance(marker) === null) markers[length++] = marker;
    }
    return (this.visible = markers.subarray(0, length));
  }

  /** How many markers of this floor are veiled: in one category, or in all that are switched on. */
  veiledCount(categoryId?: string): number {
    const { veiled, hiddenCategories, floorId } = this.current;
    if (!veiled?.size) return 0;
    const { table } = this;
    if (!this.veiledByCategory) {
      const counts = (this.veiledByCategory = table.categoryIds.map(() => 0));
      const hindrance = this.rule();
      for (const marker of placesIn(table, veiled)) {
        if (hindrance(marker) !== "veiled" || table.floorId(marker) !== floorId) continue;
        counts[table.category[marker]!]!++;
      }
    }
    return this.veiledByCategory.reduce((sum, count, place) => {
      const id = table.categoryIds[place]!;
      return (categoryId ? id === categoryId : !hiddenCategories.has(id)) ? sum + count : sum;
    }, 0);
  }

  /** A test of whether a marker is one of these, and is not ticked. */
  isAmongUnfound(ids: ReadonlySet<string>): (marker: number) => boolean {
    const places = placesIn(this.table, ids);
    return (marker) => places.has(marker) && this.counts.ticked[marker] === 0;
  }

  private announce(): void {
    this.veiledByCategory = null;
    this.revision++;
    for (const listener of this.listeners) listener();
  }
}

function isSame(a: MarkerFilter, b: MarkerFilter): boolean {
  return (Object.keys({ ...a, ...b }) as (keyof MarkerFilter)[]).every((key) => {
    const [was, now] = [a[key], b[key]];
    if (!(was instanceof Set && now instanceof Set)) return was === now;
    return was === now || (was.size === now.size && [...was].every((each) => now.has(each)));
  });
}
