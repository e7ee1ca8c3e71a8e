import { matrixOf, type View } from "./camera";
import { Cells, type Selection } from "./cells";
import { type MarkerTable, UNITS } from "./markerTable";

/** A marker on its own when `total` is 1, and otherwise a cluster. */
export interface Pin {
  x: number;
  y: number;
  total: number;
  found: number;
  /** Its collectibles that are not found. */
  left: number;
  /** The one that it has most of: left to find, or else not found, or else found. */
  category: number;
  /** One of its markers. */
  marker: number;
}

/** Markers nearer than this on the screen would hide each other. */
export const PIN_SPACING = 24;
/** What a cluster takes in around it, which is enough to keep the next one clear of its number. */
const REACH = 42;
/** Large clusters keep further apart, so that a crowded map can still be seen between them. */
const WIDE_REACH = 76;
const WIDE_FROM = 10;
/** More than a map has markers, so that any number of one rank weigh less than one of the next. */
const RANK = 2 ** 19;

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
  constructor(
    private readonly selection: Selection,
    view: View,
    margin: number,
    previous: readonly Pin[] = [],
  ) {
    const cells = (this.cells = new Cells(selection, view, margin));
    const pinOfCell = (this.pinOfCell = new Uint32Array(cells.count + 1));
    const { pins } = this;
    const { table } = selection;
    const { largestFirst, gather } = onScreen(table, cells, view, margin, pinOfCell);
    const addPin = (cell: number): Pin => {
      const marker = cells.marker[cell]!;
      const x = table.x[marker]! / UNITS;
      const y = table.y[marker]! / UNITS;
      const category = table.category[marker]!;
      const pin = { x, y, total: cells.total[cell]!, found: 0, left: 0, category, marker };
      pinOfCell[cell] = pins.push(pin);
      return pin;
    };

    const lead = (cell: number): void => {
      const total = cells.total[cell]!;
      if (total === 1 && gather(cell, PIN_SPACING, 0) <= 1) return;
      const pin = addPin(cell);
      if (total < WIDE_FROM) pin.total += gather(cell, REACH, pins.length);
      if (pin.total >= WIDE_FROM) pin.total += gather(cell, WIDE_REACH, pins.length);
    };
    for (const { x, y, total } of previous) {
      const cell = total > 1 ? cells.at(x, y) : 0;
      if (cell !== 0 && pinOfCell[cell] === 0) lead(cell);
    }
    for (const place of [lead, addPin]) {
      for (let rank = 0, end = largestFirst.length; rank < end; rank++) {
        const cell = largestFirst[rank]!;
        if (pinOfCell[cell] === 0) place(cell);
      }
    }
    this.sumUp();
  }

  /** The markers of the pin that holds this one; none when no pin does. */
  markersWith(marker: number): number[] {
    const { markers } = this.selection;
    const { ofMarker } = this.cells;
    const wanted = this.pinOfCell[ofMarker[markers.indexOf(marker)] ?? 0];
    if (!wanted) return [];
    return [...markers.filter((_, place) => this.pinOfCell[ofMarker[place]!] === wanted)];
  }

  /** Gives each pin its ticks and its main category. */
  private sumUp(): void {
    const { table, markers, found: ticks, collectible } = this.selection;
    const { pins, pinOfCell } = this;
    const { ofMarker } = this.cells;
    const categories = table.category;
    // A row for each pin, which counts each category's open markers and then its found ones.
    const width = 2 * collectible.length;
    const counts = new Uint32Array((pins.length + 1) * width);
    for (let place = 0, end = markers.length; place < end; place++) {
      const pin = pinOfCell[ofMarker[place]!]!;
      if (pin === 0) continue;
      const marker = markers[place]!;
      counts[pin * width + 2 * categories[marker]! + ticks[marker]!]!++;
    }

    pins.forEach((pin, place) => {
      const row = (place + 1) * width;
      const from = pin.total === 1 ? pin.category : 0;
      const to = pin.total === 1 ? from + 1 : collectible.length;
      let most = 0;
      for (let category = from; category < to; category++) {
        const open = counts[row + 2 * category]!;
        const found = counts[row + 2 * category + 1]!;
        if (open + found === 0) continue;
        const left = open * collectible[category]!;
        pin.found += found;
        pin.left += left;
        const say = left * RANK * RANK || open * RANK || found;
        if (say <= most) continue;
        most = say;
        pin.category = category;
      }
    });
  }
}

interface Seen {
  /** The cells within the margin. */
  largestFirst: Uint32Array;
  /**
   * Counts the markers within `reach` points of a cell that are in no pin yet, and puts them in
   * `pin`, unless that is 0.
   */
  gather(cell: number, reach: number, pin: number): number;
}

/** Sorts the cells into squares of the screen. An index takes longer to build than it saves. */
function onScreen(
  table: MarkerTable,
  cells: Cells,
  view: View,
  margin: number,
  pinOfCell: Uint32Array,
): Seen {
  const [acrossX, acrossY, across, downX, downY, down, depthX, depthY, depth] = matrixOf(
    view.camera,
    view.stage,
  );
  const width = view.stage.width + 2 * margin;
  const height = view.stage.height + 2 * margin;
  const columns = Math.floor(width / REACH) + 1;
  const rows = Math.floor(height / REACH) + 1;
  const { count, marker, total } = cells;
  const { x: floorX, y: floorY } = table;
  const xs = new Float64Array(count + 1);
  const ys = new Float64Array(count + 1);
  // Each square's cells are a chain that ends at 0.
  const first = new Uint32Array(columns * rows);
  const next = new Uint32Array(count + 1);
  const ranks = new Float64Array(count);
  let seen = 0;
  for (let cell = 1; cell <= count; cell++) {
    const u = floorX[marker[cell]!]! / UNITS;
    const v = floorY[marker[cell]!]! / UNITS;
    const far = depthX * u + depthY * v + depth;
    const x = (xs[cell] = (acrossX * u + acrossY * v + across) / far + margin);
    const y = (ys[cell] = (downX * u + downY * v + down) / far + margin);
    if (far <= 0 || x < 0 || y < 0 || x > width || y > height) continue;
    const square = ((y / REACH) | 0) * columns + ((x / REACH) | 0);
    next[cell] = first[square]!;
    first[square] = cell;
    // The cell is kept in the low 32 bits, so that the sort needs no comparing function.
    ranks[seen++] = cell - total[cell]! * 2 ** 32;
  }

  return {
    largestFirst: new Uint32Array(ranks.subarray(0, seen).sort()),
    gather(cell, reach, pin) {
      const x = xs[cell]!;
      const y = ys[cell]!;
      const from = x > reach ? ((x - reach) / REACH) | 0 : 0;
      const to = x + reach < width ? ((x + reach) / REACH) | 0 : columns - 1;
      const bottom = y + reach < height ? ((y + reach) / REACH) | 0 : rows - 1;
      const furthest = reach * reach;
      let markers = 0;
      for (let row = y > reach ? ((y - reach) / REACH) | 0 : 0; row <= bottom; row++) {
        for (let square = row * columns + from, end = row * columns + to; square <= end; square++) {
          // Cells that are in a pin leave the chain, so that no later search reads them.
          let kept = 0;
          for (let other = first[square]!, after; other !== 0; other = after) {
            after = next[other]!;
            if (pinOfCell[other] !== 0) continue;
            const right = xs[other]! - x;
            const below = ys[other]! - y;
            if (right * right + below * below <= furthest) {
              markers += total[other]!;
              if ((pinOfCell[other] = pin) !== 0) continue;
            }
            next[other] = kept;
            kept = other;
          }
          first[square] = kept;
        }
      }
      return markers;
    },
  };
}

/** At most four characters. It rounds down, so that it never reads as more than there are. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}
