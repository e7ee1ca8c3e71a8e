import type { Point } from "../content/map";
import { matrixOf, project, unproject, type View } from "./camera";
import { type Pin, PIN_SPACING } from "./clusters";
import { distanceToSegment } from "./geometry";

/** A stretch of the screen that no cluster's middle may come within `reach` points of. */
export interface Obstacle {
  from: Point;
  to: Point;
  reach: number;
}

const RINGS = [14, 26, 38];
const DIRECTIONS = 8;
const STEPS: Point[] = RINGS.flatMap((ring) =>
  Array.from({ length: DIRECTIONS }, (_, turn): Point => {
    const angle = (2 * Math.PI * turn) / DIRECTIONS;
    return [ring * Math.sin(angle), ring * Math.cos(angle)];
  }),
);

/**
 * Moves clusters off the obstacles, as little as clears them and the other pins. A cluster marks
 * no exact spot, as a single marker does.
 */
export function movedClear(
  pins: readonly Pin[],
  obstacles: readonly Obstacle[],
  view: View,
): readonly Pin[] {
  if (obstacles.length === 0) return pins;
  const { camera, stage } = view;
  const matrix = matrixOf(camera, stage);
  const places = pins.map(({ x, y }) => project(matrix, x, y));
  const within = (at: Point, some: readonly Obstacle[], spare: number): Obstacle[] =>
    some.filter(({ from, to, reach }) => distanceToSegment(at, from, to) < reach + spare);

  return pins.map((pin, place) => {
    const at = places[place]!;
    const near = pin.total > 1 ? within(at, obstacles, RINGS.at(-1)!) : [];
    if (within(at, near, 0).length === 0) return pin;
    const others = places.filter((other) => other !== at);
    const spot = STEPS.map(([right, down]): Point => [at[0] + right, at[1] + down]).find(
      (each) =>
        within(each, near, 0).length === 0 &&
        others.every(
          (other) => Math.hypot(other[0] - each[0], other[1] - each[1]) > PIN_SPACING + 4,
        ),
    );
    if (!spot) return pin;
    places[place] = spot;
    const [x, y] = unproject(camera, stage, spot);
    return { ...pin, x, y };
  });
}
