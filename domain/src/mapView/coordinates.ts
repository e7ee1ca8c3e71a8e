import type { Floor, Point } from "../content/map";

/** A stored position is within this share of the floor of where the editor put it. */
const PRECISION = 2e-7;

/** A point of the floor in the game's own units; null on a floor that release 0.1.0 published. */
export function gameCoordinates({ bounds }: Pick<Floor, "bounds">, [x, y]: Point): Point | null {
  if (!bounds) return null;
  return [along(bounds.left, bounds.right, x), along(bounds.top, bounds.bottom, y)];
}

function along(from: number, to: number, share: number): number {
  const decimals = Math.floor(-Math.log10(Math.abs(to - from) * PRECISION));
  return Number((from + (to - from) * share).toFixed(Math.min(20, Math.max(0, decimals)))) + 0;
}
