import type { Work } from "../chunks";
import type { MarkerTable } from "../map/markerTable";
import type { LiveCounts } from "./liveCounts";
import { type MarkerFilter, type VisibilityRule, visibilityRule } from "./visibility";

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
    this.visible = null;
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
    if (this.current.foundMode === "hide") this.visible = null;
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

  private announce(): void {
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
