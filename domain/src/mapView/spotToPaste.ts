import type { Floor, Point } from "../content/map";
import { gameCoordinates } from "./coordinates";

/** No tap is surer than this share of the floor, so more digits would be noise. */
const TAP_PRECISION = 2e-4;

/** A tapped point as the `x,y` cells of a marker's row. */
export function spotToPaste(floor: Pick<Floor, "bounds">, point: Point): string | undefined {
  const { left = 0, right = 1 } = floor.bounds ?? {};
  const decimals = Math.ceil(-Math.log10(Math.abs(right - left) * TAP_PRECISION));
  const digits = Math.min(20, Math.max(0, decimals));
  return gameCoordinates(floor, point)
    ?.map((value) => Number(value.toFixed(digits)) + 0)
    .join();
}
