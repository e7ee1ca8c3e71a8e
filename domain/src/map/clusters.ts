import KDBush from "kdbush";
import { matrixOf, project, type View, visibleBounds } from "./camera";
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

/** A marker on its own when `total` is 1, and otherwise a cluster. */
export interface Pin {
  x: number;
  y: number;
  total: number;
  found: number;
  /** One of its markers. */
  marker: number;
}

/** Markers nearer than this on the screen would hide each other. */
export const PIN_SPACING = 24;
/** What a cluster takes in to each side, which is enough to keep the next one clear of it. */
const REACH = { x: 54, y: 32 };
/** Large clusters keep further apart, so that a crowded map can still be seen between them. */
const WIDE_REACH = { x: 80, y: 60 };
const WIDE_FROM = 25;
/** A cell is from half this to this many points wide. */
const CELL_POINTS = 20;

/** A cell of the grid that holds markers. `x` and `y` are sums until every marker is in. */
interface Cell extends Pin {
  pin: Pin | null;
}

/**
 * The pins for one view. One pass over the table drops markers into a grid of the floor, and cells
 * that then touch on the screen merge. The pass is quicker than building an index of the markers,
 * and leaves nothing to rebuild when a filter changes.
 */
export class Clusters {
  /** Clusters come first. */
  readonly pins: Pin[] = [];
  private readonly cells: Cell[] = [];
  /** For each marker, its place in `cells` plus one, or 0. */
  private readonly cellOfMarker: Uint32Array;

  /** Clusters stay where `previous` had them if they can, so that they hold still under a pan. */
  constructor(selection: Selection, view: View, margin: number, previous: readonly Pin[] = []) {
    this.cellOfMarker = new Uint32Array(selection.table.count);
    const grid = gridFor(view, margin);
    this.fill(selection, grid);
    const kept = previous.flatMap(({ x, y, total }) =>
      total > 1 ? (this.cells[(grid.slots[slotAt(grid, x, y)] ?? 0) - 1] ?? []) : [],
    );
    this.merge(view, margin, kept);
  }

  pinOf(marker: number): Pin | null {
    return this.cells[this.cellOfMarker[marker]! - 1]?.pin ?? null;
  }

  markersOf(pin: Pin): number[] {
    const markers: number[] = [];
    this.cellOfMarker.forEach((cell, marker) => {
      if (cell > 0 && this.cells[cell - 1]!.pin === pin) markers.push(marker);
    });
    return markers;
  }

  private fill(
    { table, floor, categories, found, hidesFound, lifted }: Selection,
    grid: Grid,
  ): void {
    const { cells, cellOfMarker } = this;
    const { x: xs, y: ys, floor: floors, category, count } = table;
    const { slots } = grid;
    for (const marker of lifted) cellOfMarker[marker] = 1;
    for (let marker = 0; marker < count; marker++) {
      if (floors[marker] !== floor || categories[category[marker]!] === 0) continue;
      const ticked = found[marker]!;
      if (cellOfMarker[marker] === 1 || (hidesFound && ticked === 1)) continue;
      const x = xs[marker]!;
      const y = ys[marker]!;
      const slot = slotAt(grid, x, y);
      if (slot < 0) continue;
      if (slots[slot] === 0) {
        slots[slot] = cells.push({ x, y, total: 1, found: ticked, marker, pin: null });
      } else {
        const cell = cells[slots[slot]! - 1]!;
        cell.x += x;
        cell.y += y;
        cell.total++;
        cell.found += ticked;
      }
      cellOfMarker[marker] = slots[slot]!;
    }
    for (const marker of lifted) cellOfMarker[marker] = 0;
  }

  private merge({ camera, stage }: View, margin: number, kept: Cell[]): void {
    const matrix = matrixOf(camera, stage);
    const seen: Cell[] = [];
    const places: number[] = [];
    for (const cell of this.cells) {
      cell.x /= cell.total;
      cell.y /= cell.total;
      const at = project(matrix, cell.x, cell.y);
      const outside = Math.max(-at[0], -at[1], at[0] - stage.width, at[1] - stage.height);
      if (outside > margin) continue;
      seen.push(cell);
      places.push(at[0], at[1]);
    }
    const index = new KDBush(seen.length, 64, Float32Array);
    for (let place = 0; place < places.length; place += 2) {
      index.add(places[place]!, places[place + 1]!);
    }
    index.finish();

    const lead = (cell: Cell): void => {
      if (cell.pin) return;
      const [x, y] = project(matrix, cell.x, cell.y);
      const isFree = (place: number): boolean => seen[place] !== cell && !seen[place]!.pin;
      if (cell.total === 1 && !index.within(x, y, PIN_SPACING).some(isFree)) return;
      const pin = this.addPin(cell);
      for (const reach of [REACH, WIDE_REACH]) {
        for (const place of index.range(x - reach.x, y - reach.y, x + reach.x, y + reach.y)) {
          const other = seen[place]!;
          if (other.pin) continue;
          other.pin = pin;
          pin.total += other.total;
          pin.found += other.found;
        }
        if (pin.total < WIDE_FROM) break;
      }
    };
    kept.forEach(lead);
    seen
      .filter((cell) => !cell.pin)
      .sort((a, b) => b.total - a.total)
      .forEach(lead);
    for (const cell of seen) if (!cell.pin) this.addPin(cell);
  }

  private addPin(cell: Cell): Pin {
    const { x, y, total, found, marker } = cell;
    this.pins.push((cell.pin = { x, y, total, found, marker }));
    return cell.pin;
  }
}

/** Its lines are fixed to the floor, so that a pan moves no marker to another cell. */
interface Grid {
  /** Cells across the whole floor. */
  perX: number;
  perY: number;
  left: number;
  top: number;
  columns: number;
  rows: number;
  /** For each cell, its place among those that hold markers plus one, or 0. */
  slots: Uint32Array;
}

function gridFor(view: View, margin: number): Grid {
  const across = 2 ** Math.ceil(view.camera.zoom - Math.log2(CELL_POINTS));
  const [perX, perY] = [across * view.stage.spanX, across * view.stage.spanY];
  const bounds = visibleBounds(view, margin);
  const [left, top] = [Math.floor(bounds.left * perX), Math.floor(bounds.top * perY)];
  const columns = Math.ceil(bounds.right * perX) - left;
  const rows = Math.ceil(bounds.bottom * perY) - top;
  return { perX, perY, left, top, columns, rows, slots: new Uint32Array(columns * rows) };
}

function slotAt(grid: Grid, x: number, y: number): number {
  const column = x * grid.perX - grid.left;
  const row = y * grid.perY - grid.top;
  if (column < 0 || row < 0 || column >= grid.columns || row >= grid.rows) return -1;
  return (row | 0) * grid.columns + (column | 0);
}

function shortCount(count: number): string {
  if (count < 1000) return String(count);
  // Rounded down, so that nearly all found never reads as more than there are.
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

/** With found markers hidden, a cluster holds none, so it shows only what is left. */
export function clusterText({ found, total }: Pin, hidesFound: boolean): string {
  return hidesFound ? shortCount(total) : `${shortCount(found)}/${shortCount(total)}`;
}
