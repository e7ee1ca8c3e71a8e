import { inChunks, type Work } from "../chunks";
import type { Bounds } from "../map/geometry";
import type { MarkerTable } from "../map/markerTable";
import type { FoundMode } from "./view";

export interface Tally {
  found: number;
  total: number;
}

/** The number beside a category: its markers, less the found ones while those are hidden. */
export function liveCount({ found, total }: Tally, foundMode: FoundMode): number {
  return foundMode === "hide" ? total - found : total;
}

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = { found: 0, total: 0 };
  for (const { found, total } of tallies) {
    sum.found += found;
    sum.total += total;
  }
  return sum;
}

/** A map's markers counted by floor and category. A tick adjusts one count and rescans nothing. */
export class LiveCounts {
  /** 1 for each marker that is ticked. */
  readonly ticked: Uint8Array;
  private readonly totals: Uint32Array;
  private readonly founds: Uint32Array;
  private readonly categories: Map<string, number>;

  /** Nothing is counted until `count` has run. */
  constructor(readonly table: MarkerTable) {
    const cells = table.floorIds.length * table.categoryIds.length;
    this.categories = new Map(table.categoryIds.map((id, place) => [id, place]));
    this.ticked = new Uint8Array(table.count);
    this.totals = new Uint32Array(cells);
    this.founds = new Uint32Array(cells);
  }

  /** Run it once. `isFound` is asked as each id's turn comes, since ticks may change meanwhile. */
  *count(ids: readonly string[], isFound: (id: string) => boolean): Work {
    const { table, totals } = this;
    const { floor, category } = table;
    const width = table.categoryIds.length;
    yield* table.indexIds();
    yield* inChunks(table.count, (start, end) => {
      for (let index = start; index < end; index++)
        totals[floor[index]! * width + category[index]!]!++;
    });
    yield* inChunks(ids.length, (start, end) => {
      for (const id of ids.slice(start, end)) this.setFound(id, isFound(id));
    });
  }

  /** Says whether that changed anything. A marker that is not on the map counts for nothing. */
  setFound(id: string, found: boolean): boolean {
    const { table } = this;
    const index = table.indexOf(id);
    if (index < 0 || this.ticked[index] === Number(found)) return false;
    this.ticked[index] = Number(found);
    const cell = table.floor[index]! * table.categoryIds.length + table.category[index]!;
    this.founds[cell]! += found ? 1 : -1;
    return true;
  }

  /** On one floor, or on all of them. */
  ofCategory(categoryId: string, floorId?: string): Tally {
    const { floorIds, categoryIds } = this.table;
    const category = this.categories.get(categoryId);
    const tally = { found: 0, total: 0 };
    floorIds.forEach((id, floor) => {
      if (category === undefined || (floorId !== undefined && id !== floorId)) return;
      tally.found += this.founds[floor * categoryIds.length + category]!;
      tally.total += this.totals[floor * categoryIds.length + category]!;
    });
    return tally;
  }

  /** Each category's tally in one part of a floor. It reads the whole table. */
  within(floorId: string, bounds: Bounds): Map<string, Tally> {
    const { table } = this;
    const { floor, category, count, floorIds, categoryIds } = table;
    const tallies = categoryIds.map(() => ({ found: 0, total: 0 }));
    const wanted = floorIds.indexOf(floorId);
    for (let index = 0; index < count; index++) {
      if (floor[index] !== wanted || !table.isWithin(index, bounds)) continue;
      const tally = tallies[category[index]!]!;
      tally.total++;
      tally.found += this.ticked[index]!;
    }
    return new Map(categoryIds.map((id, place) => [id, tallies[place]!]));
  }

  foundIds(categoryId: string): string[] {
    const category = this.categories.get(categoryId);
    const ids: string[] = [];
    this.ticked.forEach((ticked, index) => {
      if (ticked && this.table.category[index] === category) ids.push(this.table.id(index));
    });
    return ids;
  }
}
