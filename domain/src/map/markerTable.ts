import type { PackedMarkers } from "../api/maps";
import { finish, inChunks, type Work } from "../chunks";
import type { GameMap, Marker, Point } from "../content/map";
import { hashPart, hashText } from "../hash";
import { childId, nameOf, ownerOf } from "../ids";
import { type Bounds, isWithin } from "./geometry";

/** A position is a whole number of these across its floor. */
export const UNITS = 10_000_000;

export type TableRow = Pick<Marker, "id" | "title" | "floorId" | "categoryId" | "x" | "y">;

/** Markers on a floor or in a category that the map does not have are left out. */
export function packMarkers(
  map: Pick<GameMap, "id"> & Record<"floors" | "categories", readonly { id: string }[]>,
  markers: readonly TableRow[],
  includesExtras: boolean,
): PackedMarkers {
  const floors = new Map(map.floors.map(({ id }, place) => [id, place]));
  const categories = new Map(map.categories.map(({ id }, place) => [id, place]));
  const rows = markers.filter((row) => floors.has(row.floorId) && categories.has(row.categoryId));
  const names = rows.map((row) => nameOf(row.id));
  return {
    mapId: map.id,
    includesExtras,
    floorIds: [...floors.keys()],
    categoryIds: [...categories.keys()],
    names: names.join(""),
    nameLengths: names.map((name) => name.length),
    titles: rows.map((row) => row.title).join(""),
    titleLengths: rows.map((row) => row.title.length),
    x: rows.map((row) => Math.round(row.x * UNITS)),
    y: rows.map((row) => Math.round(row.y * UNITS)),
    floor: rows.map((row) => floors.get(row.floorId)!),
    category: rows.map((row) => categories.get(row.categoryId)!),
  };
}

/** Whether two replies hold the same columns. A general deep comparison takes several frames. */
export function isSamePacking(one: unknown, other: unknown): boolean {
  const columns = Object(one) as Record<string, unknown>;
  return Object.entries(Object(other) as object).every(([name, column]) => {
    const held = columns[name];
    if (!Array.isArray(held) || !Array.isArray(column)) return held === column;
    let at = column.length;
    if (held.length !== at) return false;
    while (at-- > 0) if (held[at] !== column[at]) return false;
    return true;
  });
}

/** Many short strings held as one, which saves an object for each. */
class TextColumn {
  private starts?: Uint32Array;

  constructor(
    private readonly text: string,
    private readonly lengths: readonly number[],
  ) {}

  at(index: number): string {
    const starts = (this.starts ??= runningTotals(this.lengths));
    return this.text.slice(starts[index], starts[index + 1]);
  }

  hashAt(index: number): number {
    const starts = (this.starts ??= runningTotals(this.lengths));
    return hashPart(this.text, starts[index]!, starts[index + 1]!);
  }
}

function runningTotals(lengths: readonly number[]): Uint32Array {
  const totals = new Uint32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index++) {
    totals[index + 1] = totals[index]! + lengths[index]!;
  }
  return totals;
}

/** A map's markers by index, from 0 to `count`, in the editor's order. An index lasts as long as its table. */
export class MarkerTable {
  readonly mapId: string;
  readonly count: number;
  readonly includesExtras: boolean;
  readonly floorIds: readonly string[];
  readonly categoryIds: readonly string[];
  /** In `UNITS`. Until a loop is compiled, an engine makes an object for every fraction in it. */
  readonly x: Int32Array;
  readonly y: Int32Array;
  /** Places in `floorIds` and `categoryIds`. */
  readonly floor: Uint16Array;
  readonly category: Uint16Array;
  private readonly names: TextColumn;
  private readonly titles: TextColumn;
  /** Each holds an index plus one. A Map of ids would take several times the memory of the table. */
  private readonly slots: Uint32Array;
  private indexed = 0;

  constructor(packed: PackedMarkers) {
    this.mapId = packed.mapId;
    this.count = packed.x.length;
    this.includesExtras = packed.includesExtras;
    this.floorIds = packed.floorIds;
    this.categoryIds = packed.categoryIds;
    this.x = new Int32Array(packed.x);
    this.y = new Int32Array(packed.y);
    this.floor = new Uint16Array(packed.floor);
    this.category = new Uint16Array(packed.category);
    this.slots = new Uint32Array(this.count * 2 + 1);
    this.names = new TextColumn(packed.names, packed.nameLengths);
    this.titles = new TextColumn(packed.titles, packed.titleLengths);
  }

  id(index: number): string {
    return childId(this.mapId, this.names.at(index));
  }

  title(index: number): string {
    return this.titles.at(index);
  }

  floorId(index: number): string {
    return this.floorIds[this.floor[index]!]!;
  }

  categoryId(index: number): string {
    return this.categoryIds[this.category[index]!]!;
  }

  /** From 0 to 1 across the floor. */
  point(index: number): Point {
    return [this.x[index]! / UNITS, this.y[index]! / UNITS];
  }

  isWithin(index: number, bounds: Bounds): boolean {
    return isWithin(bounds, this.x[index]! / UNITS, this.y[index]! / UNITS);
  }

  /** -1 for a marker that is not in the table. */
  indexOf(id: string): number {
    if (ownerOf(id) !== this.mapId) return -1;
    if (this.indexed < this.count) finish(this.indexIds());
    const { slots } = this;
    const name = nameOf(id);
    let slot = (hashText(name) >>> 2) % slots.length;
    while (slots[slot]! > 0 && this.names.at(slots[slot]! - 1) !== name) {
      slot = (slot + 1) % slots.length;
    }
    return slots[slot]! - 1;
  }

  /** The slow part of a first `indexOf`, which a caller can have done beforehand. */
  indexIds(): Work {
    const { slots, names } = this;
    return inChunks(this.count, (_, end) => {
      for (; this.indexed < end; this.indexed++) {
        let slot = (names.hashAt(this.indexed) >>> 2) % slots.length;
        while (slots[slot]! > 0) slot = (slot + 1) % slots.length;
        slots[slot] = this.indexed + 1;
      }
    });
  }
}
