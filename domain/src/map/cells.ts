import { type View, visibleBounds } from "./camera";
import type { MarkerTable } from "./markerTable";

/** The markers to draw. */
export interface Selection {
  table: MarkerTable;
  markers: Uint32Array;
  /** 1 for each of the table's markers that is ticked. */
  found: Uint8Array;
  /** 1 for each category whose markers are things to find. */
  collectible: Uint8Array;
}

/** A cell is from half this to this many points wide: narrower than a pin. */
const CELL_POINTS = 20;

/**
 * The markers around a view, summed in a grid. One pass over them is quicker than building an
 * index, and leaves nothing to rebuild when a filter changes. The grid's lines are fixed to the
 * floor, so that a pan moves no marker to another cell.
 *
 * Cells that hold markers are numbered from 1 to `count`; 0 stands for none.
 */
export class Cells {
  readonly count: number;
  /** The mean of the cell's markers. */
  readonly x: Float64Array;
  readonly y: Float64Array;
  readonly total: Uint32Array;
  /** The markers in the grid, and the cell of each. */
  readonly members: Uint32Array;
  readonly ofMember: Uint32Array;
  readonly at: (x: number, y: number) => number;

  constructor({ table, markers }: Selection, view: View, margin: number) {
    const across = 2 ** Math.ceil(view.camera.zoom - Math.log2(CELL_POINTS));
    const bounds = visibleBounds(view, margin);
    const perX = across * view.stage.spanX;
    const perY = across * view.stage.spanY;
    const left = Math.floor(bounds.left * perX);
    const top = Math.floor(bounds.top * perY);
    const columns = Math.ceil(bounds.right * perX) - left;
    const rows = Math.ceil(bounds.bottom * perY) - top;
    const grid = new Uint32Array(columns * rows);
    this.at = (x, y) => {
      const column = Math.floor(x * perX - left);
      const row = Math.floor(y * perY - top);
      return column >= 0 && column < columns ? (grid[row * columns + column] ?? 0) : 0;
    };

    const room = Math.min(grid.length, markers.length) + 1;
    const sumX = (this.x = new Float64Array(room));
    const sumY = (this.y = new Float64Array(room));
    const total = (this.total = new Uint32Array(room));
    const members = new Uint32Array(markers.length);
    const ofMember = new Uint32Array(markers.length);
    const { x: xs, y: ys } = table;
    let count = 0;
    let held = 0;
    // Without calls or property reads, which an engine with no JIT pays for at every marker.
    for (let place = 0, end = markers.length; place < end; place++) {
      const marker = markers[place]!;
      const x = xs[marker]!;
      const column = x * perX - left;
      if (column < 0 || column >= columns) continue;
      const y = ys[marker]!;
      const row = y * perY - top;
      if (row < 0 || row >= rows) continue;
      const cell = (grid[(row | 0) * columns + (column | 0)] ||= ++count);
      sumX[cell]! += x;
      sumY[cell]! += y;
      total[cell]!++;
      members[held] = marker;
      ofMember[held++] = cell;
    }
    for (let cell = 1; cell <= count; cell++) {
      sumX[cell]! /= total[cell]!;
      sumY[cell]! /= total[cell]!;
    }
    this.count = count;
    this.members = members.subarray(0, held);
    this.ofMember = ofMember.subarray(0, held);
  }
}
