import type { Point } from "../content/map";

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_FLOOR: Bounds = { left: 0, top: 0, right: 1, bottom: 1 };

export function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(most, Math.max(least, value));
}

export function distance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

/** The point that is `share` of the way from `a` to `b`. */
export function between(a: Point, b: Point, share: number): Point {
  "worklet";
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const right = point[0] - from[0];
  const down = point[1] - from[1];
  const wayX = to[0] - from[0];
  const wayY = to[1] - from[1];
  const share = clamp((right * wayX + down * wayY) / (wayX * wayX + wayY * wayY || 1), 0, 1);
  return Math.hypot(right - share * wayX, down - share * wayY);
}

/** The table rounds its positions, so a marker on an edge may be this far past it. */
const EDGE_SLACK = 1e-7;

export function isWithin({ left, top, right, bottom }: Bounds, x: number, y: number): boolean {
  return (
    x >= left - EDGE_SLACK &&
    x <= right + EDGE_SLACK &&
    y >= top - EDGE_SLACK &&
    y <= bottom + EDGE_SLACK
  );
}

export function overlap(a: Bounds, b: Bounds): boolean {
  return a.left <= b.right && a.right >= b.left && a.top <= b.bottom && a.bottom >= b.top;
}

/** Needs at least one point. */
export function boundsOf(points: readonly Point[]): Bounds {
  "worklet";
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Clockwise from the top left. */
export function cornersOf({ left, top, right, bottom }: Bounds): Point[] {
  "worklet";
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
