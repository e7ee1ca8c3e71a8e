import { type View, visibleBounds } from "./camera";
import type { MarkerTable } from "./markerTable";

/** Which markers are drawn. */
export interface Selection {
  table: MarkerTable;
  /** A place in `table.floorIds`. */
  floor: number;
  /** 1 for each category that is shown. */
  categories: Uint8Array;
  /** 1 for each marker that is ticked. */
  found: Uint8Array;
  hidesFound: boolean;
  /** Markers that are drawn apart from the rest, and so are in no cluster. */
  lifted: readonly number[];
}

/** A cell is from half this to this many points wide: narrower than a pin. */
const CELL_POINTS = 20;
/** Any value but 0 in `ofMarker` keeps a marker out of the pass. */
const LIFTED = 1;

/**
 * The markers around a view, summed in a grid. One pass over the table is quicker than building an
 * index of it, and leaves nothing to rebuild when a filter changes. The grid's lines are fixed to
 * the floor, so that a pan moves no marker to another cell.
 *
 * Cells that hold markers are numbered from 1 to `count`; 0 stands for none.
 */
export class Cells {
  count = 0;
  /** The mean of the cell's markers. */
  readonly x: Float64Array;
  readonly y: Float64Array;
  readonly total: Uint32Array;
  readonly found: Uint32Array;
  /** One of the cell's markers. */
  readonly marker: Uint32Array;
  readonly ofMarker: Uint32Array;

  /** Cells across the whole floor, and the part of them that the grid spans. */
  private readonly perX: number;
  private readonly perY: number;
  private readonly left: number;
  private readonly top: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly grid: Uint32Array;

  constructor(selection: Selection, view: View, margin: number) {
    const across = 2 ** Math.ceil(view.camera.zoom - Math.log2(CELL_POINTS));
    const bounds = visibleBounds(view, margin);
    this.perX = across * view.stage.spanX;
    this.perY = across * view.stage.spanY;
    this.left = Math.floor(bounds.left * this.perX);
    this.top = Math.floor(bounds.top * this.perY);
    this.columns = Math.ceil(bounds.right * this.perX) - this.left;
    this.rows = Math.ceil(bounds.bottom * this.perY) - this.top;
    this.grid = new Uint32Array(this.columns * this.rows);

    const room = Math.min(this.grid.length, selection.table.count) + 1;
    this.x = new Float64Array(room);
    this.y = new Float64Array(room);
    this.total = new Uint32Array(room);
    this.found = new Uint32Array(room);
    this.marker = new Uint32Array(room);
    this.ofMarker = new Uint32Array(selection.table.count);

    for (const marker of selection.lifted) this.ofMarker[marker] = LIFTED;
    this.fill(selection);
    for (const marker of selection.lifted) this.ofMarker[marker] = 0;
    for (let cell = 1; cell <= this.count; cell++) {
      this.x[cell]! /= this.total[cell]!;
      this.y[cell]! /= this.total[cell]!;
    }
  }

  at(x: number, y: number): number {
    return this.grid[this.squareAt(x, y)] ?? 0;
  }

  private squareAt(x: number, y: number): number {
    const column = x * this.perX - this.left;
    const row = y * this.perY - this.top;
    if (column < 0 || row < 0 || column >= this.columns || row >= this.rows) return -1;
    return (row | 0) * this.columns + (column | 0);
  }

  private fill({ table, floor, categories, found: ticks, hidesFound }: Selection): void {
    const { x: xs, y: ys, floor: floors, category, count } = table;
    const { grid, x, y, total, found, marker: member, ofMarker } = this;
    for (let marker = 0; marker < count; marker++) {
      if (floors[marker] !== floor || categories[category[marker]!] === 0) continue;
      const square = this.squareAt(xs[marker]!, ys[marker]!);
      const ticked = ticks[marker]!;
      if (square < 0 || ofMarker[marker] !== 0 || (hidesFound && ticked === 1)) continue;
      const cell = (grid[square] ||= ++this.count);
      x[cell]! += xs[marker]!;
      y[cell]! += ys[marker]!;
      total[cell]!++;
      found[cell]! += ticked;
      member[cell] = marker;
      ofMarker[marker] = cell;
    }
  }
}
