import type { Floor } from "../content/map";
import type { Bounds } from "../map/geometry";
import { type MarkerTable, UNITS } from "../map/markerTable";

/** With fewer markers, the whole floor reads well enough. */
const DENSE_FROM = 150;
const SAMPLE = 1500;
/** Squares along the floor's longer side. */
const SQUARES = 28;
/** A square with less than this share of the usual crowd holds strays, which join nothing. */
const STRAY = 0.25;
/** A crowd with less than this share of the markers does not speak for the map. */
const MAIN_SHARE = 0.4;
/** A crowd that covers this share of the floor's area is as good as the whole floor. */
const MOST_OF_THE_FLOOR = 0.45;
/** A spare column keeps the end of one row from neighbouring the start of the next. */
const ROW = SQUARES + 2;

/** Where a dense floor's markers gather, or null when the whole floor shows them as well. */
export function mainCrowd(
  table: MarkerTable,
  markers: ArrayLike<number>,
  { width, height }: Pick<Floor, "width" | "height">,
): Bounds | null {
  if (markers.length < DENSE_FROM) return null;
  const { x, y } = table;
  const side = (UNITS * Math.max(width, height)) / SQUARES;
  const size = Math.min(SAMPLE, markers.length);
  const sample = new Uint32Array(size);
  const squareOf = new Uint16Array(size);
  const counts = new Uint16Array(ROW * ROW);
  let taken = 0;
  for (let draw = 0; draw < size; draw++) {
    const marker = (sample[draw] = markers[((draw * markers.length) / size) | 0]!);
    const square = (((y[marker]! * height) / side) | 0) * ROW + (((x[marker]! * width) / side) | 0);
    if (counts[(squareOf[draw] = square)]!++ === 0) taken++;
  }

  const { crowdOf, sizes } = crowdsIn(counts, (STRAY * size) / taken);
  const most = Math.max(...sizes);
  const main = most >= MAIN_SHARE * size ? sizes.indexOf(most) : undefined;
  let [left, top, right, bottom] = [UNITS, UNITS, 0, 0];
  for (let draw = 0; draw < size; draw++) {
    const crowd = crowdOf[squareOf[draw]!];
    if (main ? crowd !== main : !crowd) continue;
    const across = x[sample[draw]!]!;
    const down = y[sample[draw]!]!;
    if (across < left) left = across;
    if (across > right) right = across;
    if (down < top) top = down;
    if (down > bottom) bottom = down;
  }
  if ((right - left) * (bottom - top) >= MOST_OF_THE_FLOOR * UNITS ** 2) return null;
  return { left: left / UNITS, top: top / UNITS, right: right / UNITS, bottom: bottom / UNITS };
}

/** Joins the neighbouring squares that hold at least `least` markers. Crowds are numbered from 1. */
function crowdsIn(counts: Uint16Array, least: number): { crowdOf: Uint16Array; sizes: number[] } {
  const crowdOf = new Uint16Array(counts.length);
  const sizes = [0];
  const join = (square: number): number => {
    if (crowdOf[square] !== 0 || counts[square]! < least) return 0;
    crowdOf[square] = sizes.length;
    return (
      counts[square]! +
      join(square - 1) +
      join(square + 1) +
      join(square - ROW) +
      join(square + ROW)
    );
  };
  for (let square = 0; square < counts.length; square++) {
    const size = join(square);
    if (size > 0) sizes.push(size);
  }
  return { crowdOf, sizes };
}
