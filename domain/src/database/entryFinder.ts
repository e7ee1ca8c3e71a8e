import type { CreatureRow, ItemRow } from "../api/database";
import { matches, searchKey, searchTerms } from "../text/search";
import { compareKeys, sortKey } from "../text/sortKey";

export type EntryRow = ItemRow | CreatureRow;

/** An item's category, or a creature's types. */
export function groupsOf(row: EntryRow): string[] {
  return "types" in row ? row.types : row.category ? [row.category] : [];
}

/** A creature's number as an index prints it. */
export function numberLabel(row: EntryRow): string {
  return "number" in row && row.number !== null ? `#${String(row.number).padStart(3, "0")}` : "";
}

/** Searches one game's items or creatures by name, group and number, and keeps their order. */
export class EntryFinder {
  /** Each category or type with how many rows it has, in natural order. */
  readonly groups: [name: string, count: number][];
  private keys?: string[];

  constructor(readonly rows: readonly EntryRow[]) {
    const counts = new Map<string, number>();
    for (const row of rows) {
      for (const group of groupsOf(row)) counts.set(group, (counts.get(group) ?? 0) + 1);
    }
    this.groups = [...counts].sort(([a], [b]) => compareKeys(sortKey(a), sortKey(b)));
  }

  find(query: string, group: string | null): EntryRow[] {
    const terms = searchTerms(query);
    return this.rows.filter(
      (row, index) =>
        (group === null || groupsOf(row).includes(group)) &&
        (terms.length === 0 || matches(this.keyAt(index), terms)),
    );
  }

  /** Keys wait for the first search, so that opening a long list does not pay for them. */
  private keyAt(index: number): string {
    this.keys ??= this.rows.map((row) => searchKey(row.name, numberLabel(row), ...groupsOf(row)));
    return this.keys[index]!;
  }
}
