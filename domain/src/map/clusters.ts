import KDBush from "kdbush";
import { matrixOf, project, type View } from "./camera";
import { Cells, type Selection } from "./cells";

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
const WIDE_FROM = 10;

/**
 * The pins for one view. Markers drop into the cells of a grid, and cells that then touch on the
 * screen merge.
 */
export class Clusters {
  /** Clusters come first. */
  readonly pins: Pin[] = [];
  private readonly cells: Cells;
  /** For each cell, its place in `pins` plus one; 0 for one that is out of view. */
  private readonly pinOfCell: Uint32Array;

  /** Clusters stay where `previous` had them if they can, so that they hold still under a pan. */
  constructor(selection: Selection, view: View, margin: number, previous: readonly Pin[] = []) {
    const cells = (this.cells = new Cells(selection, view, margin));
    this.pinOfCell = new Uint32Array(cells.count + 1);
    const { seen, index, places } = onScreen(cells, view, margin);

    const lead = (cell: number): void => {
      if (cell === 0 || this.pinOfCell[cell]) return;
      const x = places[2 * cell]!;
      const y = places[2 * cell + 1]!;
      const isFree = (near: number): boolean => seen[near] !== cell && !this.pinOfCell[seen[near]!];
      if (cells.total[cell] === 1 && !index.within(x, y, PIN_SPACING).some(isFree)) return;
      const pin = this.addPin(cell);
      for (const reach of [REACH, WIDE_REACH]) {
        for (const near of index.range(x - reach.x, y - reach.y, x + reach.x, y + reach.y)) {
          const other = seen[near]!;
          if (this.pinOfCell[other]) continue;
          this.pinOfCell[other] = this.pins.length;
          pin.total += cells.total[other]!;
          pin.found += cells.found[other]!;
        }
        if (pin.total < WIDE_FROM) break;
      }
    };
    for (const { x, y, total } of previous) if (total > 1) lead(cells.at(x, y));
    const free = (): number[] => seen.filter((cell) => !this.pinOfCell[cell]);
    free()
      .sort((a, b) => cells.total[b]! - cells.total[a]!)
      .forEach(lead);
    for (const cell of free()) this.addPin(cell);
  }

  pinOf(marker: number): Pin | undefined {
    return this.pins[this.pinOfCell[this.cells.ofMarker[marker]!]! - 1];
  }

  markersOf(pin: Pin): number[] {
    const wanted = this.pins.indexOf(pin) + 1;
    const markers: number[] = [];
    this.cells.ofMarker.forEach((cell, marker) => {
      if (this.pinOfCell[cell] === wanted) markers.push(marker);
    });
    return markers;
  }

  private addPin(cell: number): Pin {
    const { x, y, total, found, marker } = this.cells;
    const pin = {
      x: x[cell]!,
      y: y[cell]!,
      total: total[cell]!,
      found: found[cell]!,
      marker: marker[cell]!,
    };
    this.pinOfCell[cell] = this.pins.push(pin);
    return pin;
  }
}

/** Every cell's place on the screen, and an index of those within the margin. */
function onScreen(
  cells: Cells,
  { camera, stage }: View,
  margin: number,
): { places: Float64Array; seen: number[]; index: KDBush } {
  const matrix = matrixOf(camera, stage);
  const places = new Float64Array(2 * (cells.count + 1));
  const seen: number[] = [];
  for (let cell = 1; cell <= cells.count; cell++) {
    const at = project(matrix, cells.x[cell]!, cells.y[cell]!);
    const x = (places[2 * cell] = at[0]);
    const y = (places[2 * cell + 1] = at[1]);
    if (Math.max(-x, -y, x - stage.width, y - stage.height) <= margin) seen.push(cell);
  }
  const index = new KDBush(seen.length);
  for (const cell of seen) index.add(places[2 * cell]!, places[2 * cell + 1]!);
  return { places, seen, index: index.finish() };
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
