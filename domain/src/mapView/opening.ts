import type { Floor } from "../content/map";
import { type Bounds, boundsOf } from "../map/geometry";
import type { MarkerTable } from "../map/markerTable";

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

/** Where a dense floor's markers gather, or null when the whole floor shows them as well. */
export function mainCrowd(
  table: MarkerTable,
  markers: ArrayLike<number>,
  { width, height }: Pick<Floor, "width" | "height">,
): Bounds | null {
  if (markers.length < DENSE_FROM) return null;
  const perPixel = SQUARES / Math.max(width, height);
  // A spare column keeps the end of one row from neighbouring the start of the next.
  const row = SQUARES + 2;
  const squares = new Map<number, number[]>();
  const size = Math.min(SAMPLE, markers.length);
  for (let draw = 0; draw < size; draw++) {
    const marker = markers[Math.floor((draw * markers.length) / size)]!;
    const across = Math.floor(table.x[marker]! * width * perPixel);
    const square = Math.floor(table.y[marker]! * height * perPixel) * row + across;
    if (!squares.get(square)?.push(marker)) squares.set(square, [marker]);
  }

  const least = (STRAY * size) / squares.size;
  const open = new Set([...squares.keys()].filter((key) => squares.get(key)!.length >= least));
  const crowds: number[][] = [];
  for (const first of open) {
    open.delete(first);
    const joined = [first];
    for (const square of joined) {
      joined.push(
        ...[-1, 1, -row, row].map((step) => square + step).filter((next) => open.delete(next)),
      );
    }
    crowds.push(joined.flatMap((square) => squares.get(square)!));
  }
  const [largest = []] = crowds.sort((a, b) => b.length - a.length);
  const crowd = largest.length >= MAIN_SHARE * size ? largest : crowds.flat();
  const bounds = boundsOf(crowd.map((marker) => table.point(marker)));
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  return area < MOST_OF_THE_FLOOR ? bounds : null;
}
