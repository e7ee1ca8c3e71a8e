import Flatbush from "flatbush";
import type { Point, Zone } from "../content/map";
import { between, type Bounds, boundsOf } from "./geometry";

/** Finds the shapes near a place without looking at the rest. */
export class ShapeIndex<Shape> {
  private readonly index: Flatbush | null = null;

  constructor(
    private readonly shapes: readonly Shape[],
    pointsOf: (shape: Shape) => readonly Point[],
  ) {
    if (shapes.length === 0) return;
    this.index = new Flatbush(shapes.length);
    for (const shape of shapes) {
      const { left, top, right, bottom } = boundsOf(pointsOf(shape));
      this.index.add(left, top, right, bottom);
    }
    this.index.finish();
  }

  /** In the order they were given. */
  touching({ left, top, right, bottom }: Bounds): Shape[] {
    const places = this.index?.search(left, top, right, bottom) ?? [];
    return places.sort((a, b) => a - b).map((place) => this.shapes[place]!);
  }
}

/** Positive when `point` is on the inner side of the edge `a`–`b` of a clockwise outline. */
function side(a: Point, b: Point, point: Point): number {
  return (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0]);
}

function eachEdge(polygon: readonly Point[], visit: (from: Point, to: Point) => void): void {
  let from = polygon[polygon.length - 1]!;
  for (const to of polygon) {
    visit(from, to);
    from = to;
  }
}

/** The part of a polygon inside a convex, clockwise `frame`. */
export function clipPolygon(polygon: readonly Point[], frame: readonly Point[]): readonly Point[] {
  let kept = polygon;
  eachEdge(frame, (a, b) => {
    if (kept.every((point) => side(a, b, point) >= 0)) return;
    const next: Point[] = [];
    eachEdge(kept, (from, to) => {
      const before = side(a, b, from);
      const after = side(a, b, to);
      if (before < 0 !== after < 0) next.push(between(from, to, before / (before - after)));
      if (after >= 0) next.push(to);
    });
    kept = next;
  });
  return kept;
}

/** The shares of the way at which a segment enters and leaves a convex, clockwise `frame`. */
export function clipSegment(
  from: Point,
  to: Point,
  frame: readonly Point[],
): [enters: number, leaves: number] | null {
  let enters = 0;
  let leaves = 1;
  for (let corner = 0; corner < frame.length; corner++) {
    const a = frame[corner]!;
    const b = frame[(corner + 1) % frame.length]!;
    const before = side(a, b, from);
    const after = side(a, b, to);
    if (before < 0 && after < 0) return null;
    if (before < 0) enters = Math.max(enters, before / (before - after));
    else if (after < 0) leaves = Math.min(leaves, before / (before - after));
  }
  return enters < leaves ? [enters, leaves] : null;
}

/** The runs of a line that lie inside the frame. */
export function clipLine(points: readonly Point[], frame: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  let run: Point[] | null = null;
  for (let place = 1; place < points.length; place++) {
    const from = points[place - 1]!;
    const to = points[place]!;
    const part = clipSegment(from, to, frame);
    if (part) {
      if (!run) runs.push((run = [between(from, to, part[0])]));
      run.push(part[1] === 1 ? to : between(from, to, part[1]));
    }
    if (!part || part[1] < 1) run = null;
  }
  return runs;
}

/** Where the polygon's edges cross a level line, from left to right. */
function crossings(polygon: readonly Point[], y: number): number[] {
  const xs: number[] = [];
  eachEdge(polygon, (from, to) => {
    if (from[1] > y !== to[1] > y) xs.push(between(from, to, (y - from[1]) / (to[1] - from[1]))[0]);
  });
  return xs.sort((a, b) => a - b);
}

export function contains(polygon: readonly Point[], [x, y]: Point): boolean {
  return crossings(polygon, y).filter((crossing) => crossing > x).length % 2 === 1;
}

/** A polygon, less its holes. */
export type Area = Pick<Zone, "polygon" | "holes">;

export function covers({ polygon, holes = [] }: Area, point: Point): boolean {
  return contains(polygon, point) && !holes.some((hole) => contains(hole, point));
}

export function areaOf(polygon: readonly Point[]): number {
  let twice = 0;
  eachEdge(polygon, (from, to) => (twice += from[0] * to[1] - to[0] * from[1]));
  return Math.abs(twice) / 2;
}

/** A roomy place for a title. The centroid of a crescent would be outside it. */
export function innerPoint({ polygon, holes = [] }: Area): Point {
  const { top, bottom } = boundsOf(polygon);
  let best = { point: polygon[0]!, room: 0 };
  for (const share of [0.5, 0.35, 0.65, 0.2, 0.8]) {
    const y = top + (bottom - top) * share;
    const xs = [polygon, ...holes].flatMap((ring) => crossings(ring, y)).sort((a, b) => a - b);
    for (let place = 0; place + 1 < xs.length; place += 2) {
      const room = (xs[place + 1]! - xs[place]!) * Math.min(share, 1 - share);
      if (room > best.room) best = { point: [(xs[place]! + xs[place + 1]!) / 2, y], room };
    }
  }
  return best.point;
}
