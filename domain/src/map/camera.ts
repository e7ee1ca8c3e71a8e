import type { Floor, Point } from "../content/map";
import { type Bounds, boundsOf, clamp, cornersOf, distance, WHOLE_FLOOR } from "./geometry";

// On phones these functions run on the UI thread, where a worklet can call only the worklets
// that are defined above it.

/** Where the map is seen from. It does not depend on the screen's size, so it can be stored. */
export interface Camera {
  /** The point of the floor at the middle of the screen, from 0 to 1 across it. */
  x: number;
  y: number;
  /** There, the floor's longer side is drawn `2 ** zoom` points long. */
  zoom: number;
  /** Radians that the floor is turned clockwise on the screen, from -π to π. */
  bearing: number;
  /** Radians from looking straight down. */
  pitch: number;
}

export interface Screen {
  width: number;
  height: number;
  /** Points covered by bars and sheets. */
  topInset: number;
  bottomInset: number;
  /** Covered by a sheet that is docked at the left. */
  leftInset?: number;
  /** Partly covered by buttons. Only a selected marker keeps out of it. */
  rightInset?: number;
}

/** One floor on one screen. */
export interface Stage extends Screen {
  /** The floor's sides, with the longer one as 1. */
  spanX: number;
  spanY: number;
  minZoom: number;
  /** Where a map opens if its markers would all be in a few clusters from further out. */
  crowdedZoom: number;
  /** Near enough to tell one marker from the next. */
  closeZoom: number;
  maxZoom: number;
}

export interface View {
  camera: Camera;
  stage: Stage;
}

/** Three rows of three, which take (x, y, 1) to the screen once divided by the third result. */
export type Matrix = [number, number, number, number, number, number, number, number, number];

export const MAX_PITCH = (55 * Math.PI) / 180;
/** However tall a sheet is, this much of the screen is treated as open. */
const LEAST_OPEN = 96;
const FIT_PADDING = 28;

export function stageFor(floor: Floor, markerCount: number, screen: Screen): Stage {
  const longer = Math.max(floor.width, floor.height);
  const [spanX, spanY] = [floor.width / longer, floor.height / longer];
  const whole = Math.log2(Math.min(screen.width / spanX, screen.height / spanY));
  // Evenly spread markers would be 64 points apart here.
  const spread = Math.log2(64 * Math.sqrt(markerCount / (spanX * spanY)));
  const filled = Math.log2(Math.max(screen.width / spanX, screen.height / spanY));
  const deepest = floor.tileUrlTemplate ? Math.log2(longer) + 2 : whole + 8;
  const bottomInset = clamp(screen.bottomInset, 0, screen.height - LEAST_OPEN);
  return {
    ...screen,
    // A sheet hides all that is under it, where the map shows between the chips at the top.
    topInset: clamp(screen.topInset, 0, screen.height - bottomInset - LEAST_OPEN),
    bottomInset,
    spanX,
    spanY,
    minZoom: whole - 1,
    crowdedZoom: Math.min(spread - 1.25, filled, whole + 1.25),
    closeZoom: Math.max(whole + 1.5, spread),
    maxZoom: Math.max(whole + 3, spread + 2, deepest),
  };
}

/** The eye's distance from the floor, in points. It keeps the horizon well off the screen. */
export function eyeDistance(stage: Stage): number {
  "worklet";
  return 1.5 * Math.max(stage.height, 640);
}

export function matrixOf(camera: Camera, stage: Stage): Matrix {
  "worklet";
  const scale = 2 ** camera.zoom;
  const cos = Math.cos(camera.bearing) * scale;
  const sin = Math.sin(camera.bearing) * scale;
  // The turned floor, in points from the camera: `across` to the right and `down` towards us.
  const acrossX = cos * stage.spanX;
  const acrossY = -sin * stage.spanY;
  const across = -acrossX * camera.x - acrossY * camera.y;
  const downX = sin * stage.spanX;
  const downY = cos * stage.spanY;
  const down = -downX * camera.x - downY * camera.y;

  const lean = -Math.sin(camera.pitch) / eyeDistance(stage);
  const squash = Math.cos(camera.pitch);
  const depthX = lean * downX;
  const depthY = lean * downY;
  const depth = lean * down + 1;
  const midX = stage.width / 2;
  const midY = stage.height / 2;
  // prettier-ignore
  return [
    acrossX + midX * depthX, acrossY + midX * depthY, across + midX * depth,
    squash * downX + midY * depthX, squash * downY + midY * depthY, squash * down + midY * depth,
    depthX, depthY, depth,
  ];
}

/** 1 at the middle of the screen, more further away, and 0 or less behind the eye. */
export function depthAt(matrix: Matrix, x: number, y: number): number {
  "worklet";
  return matrix[6] * x + matrix[7] * y + matrix[8];
}

/** What is behind the eye lands far off the screen, instead of mirrored onto it. */
export function project(matrix: Matrix, x: number, y: number): Point {
  "worklet";
  const depth = depthAt(matrix, x, y);
  if (depth < 1e-6) return [0, 1e9];
  return [
    (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  ];
}

/** The point of the floor under a point of the screen. */
export function unproject(camera: Camera, stage: Stage, at: Point): Point {
  "worklet";
  const lean = Math.sin(camera.pitch) / eyeDistance(stage);
  const squash = Math.cos(camera.pitch);
  const below = at[1] - stage.height / 2;
  // A pointer dragged far above the screen would otherwise cross the horizon.
  const down = below / Math.max(squash + below * lean, squash / 8);
  const across = (at[0] - stage.width / 2) * (1 - down * lean);
  const cos = Math.cos(camera.bearing) / 2 ** camera.zoom;
  const sin = Math.sin(camera.bearing) / 2 ** camera.zoom;
  return [
    camera.x + (across * cos + down * sin) / stage.spanX,
    camera.y + (down * cos - across * sin) / stage.spanY,
  ];
}

/** Slides the camera so that `point` of the floor is under `at` on the screen. */
export function holding(camera: Camera, stage: Stage, point: Point, at: Point): Camera {
  "worklet";
  const under = unproject(camera, stage, at);
  return { ...camera, x: camera.x + point[0] - under[0], y: camera.y + point[1] - under[1] };
}

export function wrapAngle(radians: number): number {
  "worklet";
  return radians - 2 * Math.PI * Math.round(radians / (2 * Math.PI));
}

/** The middle of the part of the screen that nothing covers. */
export function focusOf(stage: Stage): Point {
  "worklet";
  return [
    ((stage.leftInset ?? 0) + stage.width) / 2,
    (stage.topInset + stage.height - stage.bottomInset) / 2,
  ];
}

function withinLimits(camera: Camera, stage: Stage): Camera {
  "worklet";
  return {
    ...camera,
    zoom: clamp(camera.zoom, stage.minZoom, stage.maxZoom),
    bearing: wrapAngle(camera.bearing),
    pitch: clamp(camera.pitch, 0, MAX_PITCH),
  };
}

/** The nearest camera within the limits that has some of the floor at the focus. */
export function confine(camera: Camera, stage: Stage): Camera {
  "worklet";
  const limited = withinLimits(camera, stage);
  const focus = focusOf(stage);
  const [x, y] = unproject(limited, stage, focus);
  return holding(limited, stage, [clamp(x, 0, 1), clamp(y, 0, 1)], focus);
}

/** Applies `change` while the floor under `from` on the screen moves to `to`. */
export function shift(
  camera: Camera,
  stage: Stage,
  from: Point,
  to: Point,
  change: Partial<Camera>,
): Camera {
  "worklet";
  const changed = withinLimits({ ...camera, ...change }, stage);
  return confine(holding(changed, stage, unproject(camera, stage, from), to), stage);
}

/** As near as shows all of `bounds` between the insets, at the camera's bearing and pitch. */
export function framing(camera: Camera, stage: Stage, bounds: Bounds): Camera {
  "worklet";
  const focus = focusOf(stage);
  const middle: Point = [(bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2];
  const reachX = stage.width - focus[0] - FIT_PADDING;
  const reachY = focus[1] - stage.topInset - FIT_PADDING;
  let fits = stage.minZoom;
  let tooNear = stage.maxZoom;
  // Perspective gives no simple formula, so the zoom is found by halving.
  for (let round = 0; round < 16; round++) {
    const zoom = (fits + tooNear) / 2;
    const matrix = matrixOf(holding({ ...camera, zoom }, stage, middle, focus), stage);
    const inside = cornersOf(bounds).every((corner) => {
      const [x, y] = project(matrix, corner[0], corner[1]);
      return Math.abs(x - focus[0]) <= reachX && Math.abs(y - focus[1]) <= reachY;
    });
    if (inside) fits = zoom;
    else tooNear = zoom;
  }
  return confine(holding({ ...camera, zoom: fits }, stage, middle, focus), stage);
}

/** The whole floor, or nearer for a crowded one, until it fills the screen. */
export function opening(stage: Stage): Camera {
  "worklet";
  const whole = framing({ x: 0.5, y: 0.5, zoom: 0, bearing: 0, pitch: 0 }, stage, WHOLE_FLOOR);
  return stage.crowdedZoom > stage.minZoom + 1
    ? { ...whole, y: 0.5, zoom: stage.crowdedZoom }
    : whole;
}

/** The corners of the floor's plane that the screen, grown by `margin`, shows. Clockwise. */
export function footprint({ camera, stage }: View, margin: number): Point[] {
  "worklet";
  const right = stage.width + margin;
  const bottom = stage.height + margin;
  return cornersOf({ left: -margin, top: -margin, right, bottom }).map((corner) =>
    unproject(camera, stage, corner),
  );
}

export function visibleBounds(view: View, margin: number): Bounds {
  return boundsOf(footprint(view, margin));
}

/** How far, in points, the corners of what `now` shows were from there in `before`. */
export function drift(before: View, now: View): number {
  "worklet";
  const then = matrixOf(before.camera, before.stage);
  const matrix = matrixOf(now.camera, now.stage);
  let furthest = 0;
  for (const [x, y] of footprint(now, 0)) {
    furthest = Math.max(furthest, distance(project(then, x, y), project(matrix, x, y)));
  }
  return furthest;
}
