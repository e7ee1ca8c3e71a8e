import type { MarkerTable } from "../map/markerTable";
import type { FoundMode } from "./view";

export interface Tally {
  found: number;
  total: number;
}

export interface MarkerFilter {
  floorId: string;
  hiddenCategories: ReadonlySet<string>;
  foundMode: FoundMode;
}

/** The number beside a category: its markers, less the found ones while those are hidden. */
export function liveCount({ found, total }: Tally, foundMode: FoundMode): number {
  return foundMode === "hide" ? total - found : total;
}

/** A map's markers counted by floor and category. A tick adjusts one count and rescans nothing. */
export class LiveCounts {
  private readonly ticked: Uint8Array;
  private readonly totals: Uint32Array;
  private readonly founds: Uint32Array;
  private readonly categories: Map<string, number>;

  constructor(
    private readonly table: MarkerTable,
    foundIds: Iterable<string>,
  ) {
    const cells = table.floorIds.length * table.categoryIds.length;
    this.categories = new Map(table.categoryIds.map((id, place) => [id, place]));
    this.ticked = new Uint8Array(table.count);
    this.totals = new Uint32Array(cells);
    this.founds = new Uint32Array(cells);
    for (let index = 0; index < table.count; index++) this.totals[this.cellOf(index)]!++;
    this.recount(foundIds);
  }

  recount(foundIds: Iterable<string>): void {
    this.ticked.fill(0);
    this.founds.fill(0);
    for (const id of foundIds) this.setFound(id, true);
  }

  /** A tick of a marker that is not on the map counts for nothing. */
  setFound(id: string, found: boolean): void {
    const index = this.table.indexOf(id);
    if (index < 0 || this.ticked[index] === Number(found)) return;
    this.ticked[index] = Number(found);
    this.founds[this.cellOf(index)]! += found ? 1 : -1;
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

  shownCount({ floorId, hiddenCategories, foundMode }: MarkerFilter): number {
    return this.table.categoryIds
      .filter((id) => !hiddenCategories.has(id))
      .reduce((sum, id) => sum + liveCount(this.ofCategory(id, floorId), foundMode), 0);
  }

  /** The indexes of the markers that the map draws, in the editor's order. */
  shown({ floorId, hiddenCategories, foundMode }: MarkerFilter): number[] {
    const { table } = this;
    const floor = table.floorIds.indexOf(floorId);
    const hidden = table.categoryIds.map((id) => hiddenCategories.has(id));
    const indexes: number[] = [];
    for (let index = 0; index < table.count; index++) {
      if (table.floor[index] !== floor || hidden[table.category[index]!]) continue;
      if (foundMode !== "hide" || !this.ticked[index]) indexes.push(index);
    }
    return indexes;
  }

  foundIds(categoryId: string): string[] {
    const category = this.categories.get(categoryId);
    const ids: string[] = [];
    this.ticked.forEach((ticked, index) => {
      if (ticked && this.table.category[index] === category) ids.push(this.table.id(index));
    });
    return ids;
  }

  private cellOf(index: number): number {
    return this.table.floor[index]! * this.table.categoryIds.length + this.table.category[index]!;
  }
}
