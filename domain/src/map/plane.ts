import earcut from "earcut";
import type { Point } from "../content/map";
import { footprint, type Matrix, type View } from "./camera";
import { between, type Bounds, boundsOf, distance } from "./geometry";
import { clipPolygon, clipSegment } from "./shapes";

/**
 * The floor, north up, measured in points of the screen from one view's camera. Flat layers are
 * recorded in it: widths are plain points, and numbers stay small enough for single precision.
 */
export interface Plane {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

/** A plane, and the part of it worth drawing. */
export interface Patch extends Plane {
  /** Convex and clockwise, in the plane. */
  frame: Point[];
  /** Around the frame, on the floor. */
  bounds: Bounds;
  /** How much wider to draw what must stand out, because a tilt thins it. */
  boldness: number;
}

/** Detail finer than this many points cannot be seen. */
const GRAIN = 2;
/** At a sharp corner, a stroke's outer edge reaches at most this many half widths. */
const MITRE_LIMIT = 2;

export function toPlane(plane: Plane, point: Point): Point {
  return [(point[0] - plane.x) * plane.scaleX, (point[1] - plane.y) * plane.scaleY];
}

export function patchFor(view: View, margin: number): Patch {
  const { x, y, zoom } = view.camera;
  const plane = {
    x,
    y,
    scaleX: view.stage.spanX * 2 ** zoom,
    scaleY: view.stage.spanY * 2 ** zoom,
  };
  const shown = footprint(view, margin);
  return {
    ...plane,
    frame: shown.map((point) => toPlane(plane, point)),
    bounds: boundsOf(shown),
    boldness: 1 / Math.cos(view.camera.pitch) ** 0.75,
  };
}

/** Takes the plane to the screen, given the matrix that takes the floor there. */
export function planeMatrix(matrix: Matrix, plane: Plane): number[] {
  "worklet";
  const result: number[] = [];
  for (let row = 0; row < 9; row += 3) {
    const perX = matrix[row]!;
    const perY = matrix[row + 1]!;
    result.push(perX / plane.scaleX, perY / plane.scaleY);
    result.push(perX * plane.x + perY * plane.y + matrix[row + 2]!);
  }
  return result;
}

/** Points of the floor in the plane, without those too close to the one before to be seen. */
export function traced(plane: Plane, points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  let lastX = Infinity;
  let lastY = Infinity;
  for (let place = 0; place < points.length; place++) {
    const x = (points[place]![0] - plane.x) * plane.scaleX;
    const y = (points[place]![1] - plane.y) * plane.scaleY;
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < GRAIN && place < points.length - 1) continue;
    kept.push([(lastX = x), (lastY = y)]);
  }
  return kept;
}

/** Distances from `from`, at `first` and then every `spacing`, that fall inside the frame. */
export function marksAlong(
  [from, to]: [Point, Point],
  first: number,
  spacing: number,
  frame: readonly Point[],
): number[] {
  const [enters, leaves] = clipSegment(from, to, frame) ?? [0, 0];
  const length = distance(from, to);
  const marks: number[] = [];
  const skipped = Math.max(0, Math.ceil((enters * length - first) / spacing));
  for (let mark = first + skipped * spacing; mark < leaves * length; mark += spacing) {
    marks.push(mark);
  }
  return marks;
}

/** A "V" with its tip at `tip`, pointing the way from `from` to `to`. */
export function chevron(tip: Point, [from, to]: [Point, Point], size: number): Point[] {
  const [x, y] = between([0, 0], [to[0] - from[0], to[1] - from[1]], size / distance(from, to));
  return [
    [tip[0] - x - y * 0.75, tip[1] - y + x * 0.75],
    tip,
    [tip[0] - x + y * 0.75, tip[1] - y - x * 0.75],
  ];
}

/**
 * Lines as one triangle strip of x, y pairs, which alternate between the left and right edges.
 * Skia would draw paths of this many points in software, on every frame.
 */
export function strokeStrip(lines: readonly (readonly Point[])[], width: number): number[] {
  const strip: number[] = [];
  for (const line of lines) {
    const start = strip.length;
    let inX = 0;
    let inY = 0;
    for (let place = 0; place < line.length; place++) {
      const x = line[place]![0];
      const y = line[place]![1];
      const next = line[place + 1];
      const length = next ? Math.sqrt((next[0] - x) ** 2 + (next[1] - y) ** 2) : 0;
      if (next && length === 0) continue;
      const outX = next ? (next[0] - x) / length : inX;
      const outY = next ? (next[1] - y) / length : inY;
      const opens = strip.length === start;
      const sumX = outX + (opens ? outX : inX);
      const sumY = outY + (opens ? outY : inY);
      const sum = Math.sqrt(sumX * sumX + sumY * sumY) || 1;
      const reach = (Math.min(2 / sum, MITRE_LIMIT) * width) / 2 / sum;
      const sideX = -sumY * reach;
      const sideY = sumX * reach;
      // A doubled point at each end makes the triangles between two lines empty.
      if (opens) strip.push(x + sideX, y + sideY, x + sideX, y + sideY);
      strip.push(x + sideX, y + sideY, x - sideX, y - sideY);
      if (!next) strip.push(x - sideX, y - sideY, x - sideX, y - sideY);
      inX = outX;
      inY = outY;
    }
  }
  return strip;
}

/** An outline, and then its holes. */
export type Rings = readonly (readonly Point[])[];

/** What lies in the frame of a polygon that is already in the plane. */
export function clipRings([outline = [], ...holes]: Rings, frame: readonly Point[]): Rings {
  const outer = clipPolygon(outline, frame);
  if (outer.length < 3) return [];
  // A hole that shared an edge with its outline could not be cut out of it.
  const inner = frame.map((corner) => between([0, 0], corner, 0.99));
  return [outer, ...holes.map((hole) => clipPolygon(hole, inner))];
}

/** Polygons as one triangle strip of x, y pairs. Each triangle is set off by doubled corners. */
export function fillStrip(polygons: readonly Rings[]): number[] {
  const strip: number[] = [];
  for (const rings of polygons) {
    const flat: number[] = [];
    const holeStarts: number[] = [];
    for (const ring of rings.filter(({ length }) => length >= 3)) {
      if (flat.length > 0) holeStarts.push(flat.length / 2);
      for (const point of ring) flat.push(point[0], point[1]);
    }
    earcut(flat, holeStarts).forEach((corner, place) => {
      const x = flat[2 * corner]!;
      const y = flat[2 * corner + 1]!;
      strip.push(x, y);
      if (place % 3 !== 1) strip.push(x, y);
    });
  }
  return strip;
}
