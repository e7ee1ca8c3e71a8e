import { type View, visibleBounds } from "./camera";
import { type MarkerTable, UNITS } from "./markerTable";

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
  /** The cell's first marker, whose place stands for the cell's. */
  readonly marker: Uint32Array;
  readonly total: Uint32Array;
  /** The cell of each of the selection's markers. */
  readonly ofMarker: Uint32Array;
  readonly at: (x: number, y: number) => number;

  constructor({ table, markers }: Selection, view: View, margin: number) {
    const { camera, stage } = view;
    const bounds = visibleBounds(view, margin);
    // A cell's side is a power of two in the table's units, so that a shift finds a marker's cell.
    const bitsOf = (span: number): number =>
      Math.max(0, Math.floor(Math.log2((CELL_POINTS * UNITS) / span) - camera.zoom));
    const [bitsX, bitsY] = [bitsOf(stage.spanX), bitsOf(stage.spanY)];
    const columnAt = (x: number): number => Math.floor(Math.round(x * UNITS) / 2 ** bitsX);
    const rowAt = (y: number): number => Math.floor(Math.round(y * UNITS) / 2 ** bitsY);
    const left = columnAt(bounds.left);
    const top = rowAt(bounds.top);
    const columns = columnAt(bounds.right) + 1 - left;
    const rows = rowAt(bounds.bottom) + 1 - top;
    const grid = new Uint32Array(columns * rows);
    this.at = (atX, atY) => {
      const column = columnAt(atX) - left;
      const row = rowAt(atY) - top;
      return column >= 0 && column < columns ? (grid[row * columns + column] ?? 0) : 0;
    };

    const room = Math.min(grid.length, markers.length) + 1;
    const first = (this.marker = new Uint32Array(room));
    const total = (this.total = new Uint32Array(room));
    const ofMarker = (this.ofMarker = new Uint32Array(markers.length));
    const { x, y } = table;
    let count = 0;
    // Without calls or property reads, which an engine with no JIT pays for at every marker.
    for (let place = 0, end = markers.length; place < end; place++) {
      const marker = markers[place]!;
      const column = (x[marker]! >> bitsX) - left;
      if (column < 0 || column >= columns) continue;
      const row = (y[marker]! >> bitsY) - top;
      if (row < 0 || row >= rows) continue;
      const square = row * columns + column;
      let cell = grid[square]!;
      if (cell === 0) first[(cell = grid[square] = ++count)] = marker;
      total[(ofMarker[place] = cell)]!++;
    }
    this.count = count;
  }
}
