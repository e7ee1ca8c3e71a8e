import { pixelsOf } from "../decode";
import type { NamedTile } from "./listing";

/** How the numbers in a tile's path place it. */
export interface Orientation {
  /** Rows count from the bottom, as in TMS. */
  isFlipped: boolean;
  /** The path reads z/y/x, as libvips and ArcGIS write it. */
  isSwapped: boolean;
}

/** How badly two tiles fit together when placed in one way, from 0 to 255. */
type Misfit = (orientation: Orientation) => number;
type Pair = [NamedTile, NamedTile];

const SAMPLES = 32;
const PROBES = 16;
/** A way of placing is ruled out when it fits this much worse than the best. */
const CLEARLY = { times: 1.5, plus: 0.5 };

/**
 * The candidates that the pictures themselves do not rule out. A tile must look like its quarter of
 * the tile above it; where that leaves a doubt, it must continue its neighbours.
 */
export async function fittingOrientations(
  tiles: NamedTile[],
  size: number,
  candidates: Orientation[],
): Promise<Orientation[]> {
  const whole = tiles.filter(({ source }) => source.width === size && source.height === size);
  const byAddress = new Map(whole.map((tile) => [[tile.z, tile.x, tile.y].join(), tile]));
  const pairs = (addressOf: (tile: NamedTile) => number[]): Pair[] =>
    whole.flatMap((tile): Pair[] => {
      const other = byAddress.get(addressOf(tile).join());
      return other ? [[tile, other]] : [];
    });
  const tests = [
    { pairs: pairs(({ z, x, y }) => [z - 1, x >> 1, y >> 1]), misfitOf: withParent },
    {
      pairs: [...pairs(({ z, x, y }) => [z, x + 1, y]), ...pairs(({ z, x, y }) => [z, x, y + 1])],
      misfitOf: withNeighbour,
    },
  ];
  for (const { pairs, misfitOf } of tests) {
    if (candidates.length === 1 || pairs.length === 0) continue;
    const totals = candidates.map(() => 0);
    const sample = spread(pairs);
    for (const pair of sample) {
      const [own, other] = await Promise.all([pixelsOf(pair[0].source), pixelsOf(pair[1].source)]);
      const misfit = misfitOf(pair, patchReader(own, size), patchReader(other, size), size);
      candidates.forEach(
        (each, at) => (totals[at] = (totals[at] ?? 0) + misfit(each) / sample.length),
      );
    }
    const worstAllowed = Math.min(...totals) * CLEARLY.times + CLEARLY.plus;
    candidates = candidates.filter((_, at) => (totals[at] ?? 0) <= worstAllowed);
  }
  return candidates;
}

/** Half from the coarsest levels, which show the most ground, and half from all over. */
function spread(pairs: Pair[]): Pair[] {
  if (pairs.length <= SAMPLES) return pairs;
  const half = SAMPLES / 2;
  const sorted = pairs.toSorted(([a], [b]) => a.z - b.z);
  const step = Math.ceil(sorted.length / half);
  return sorted.filter((_, index) => index < half || index % step === 0);
}

/** The mean red, green, blue and opacity of a rectangle of a tile. */
type Patch = (left: number, top: number, width: number, height: number) => number[];

function patchReader(pixels: Buffer, size: number): Patch {
  return (left, top, width, height) => {
    const sums = [0, 0, 0, 0];
    let count = 0;
    for (let y = Math.floor(top); y < top + height; y++) {
      for (let x = Math.floor(left); x < left + width; x++, count++) {
        const at = (y * size + x) * 4;
        const opacity = (pixels[at + 3] ?? 0) / 255;
        for (let part = 0; part < 4; part++) {
          sums[part] = (sums[part] ?? 0) + (pixels[at + part] ?? 0) * opacity;
        }
      }
    }
    return sums.map((sum) => sum / count);
  };
}

function difference(a: number[], b: number[]): number {
  return a.reduce((sum, value, at) => sum + Math.abs(value - (b[at] ?? 0)), 0) / a.length;
}

const STEPS = Array.from({ length: PROBES }, (_, index) => index / PROBES);

function withParent([{ x, y }]: Pair, child: Patch, parent: Patch, size: number): Misfit {
  const grid = (patch: Patch, left: number, top: number, side: number): number[] =>
    STEPS.flatMap((down) =>
      STEPS.flatMap((across) =>
        patch(left + across * side, top + down * side, side / PROBES, side / PROBES),
      ),
    );
  const own = grid(child, 0, 0, size);
  return ({ isFlipped, isSwapped }) => {
    const [column, row] = isSwapped ? [y & 1, x & 1] : [x & 1, y & 1];
    const half = size / 2;
    return difference(own, grid(parent, column * half, (isFlipped ? 1 - row : row) * half, half));
  };
}

function withNeighbour([tile, next]: Pair, own: Patch, other: Patch, size: number): Misfit {
  const step = size / PROBES;
  const row = (patch: Patch, y: number): number[] =>
    STEPS.flatMap((share) => patch(share * size, y, step, 1));
  const column = (patch: Patch, x: number): number[] =>
    STEPS.flatMap((share) => patch(x, share * size, 1, step));
  const last = size - 1;
  return ({ isFlipped, isSwapped }) => {
    const isBeside = next.x > tile.x !== isSwapped;
    if (isBeside) return difference(column(own, last), column(other, 0));
    return difference(row(own, isFlipped ? 0 : last), row(other, isFlipped ? last : 0));
  };
}
