import type { Point } from "../content/map";
import {
  type Camera,
  confine,
  focusOf,
  framing,
  holding,
  matrixOf,
  project,
  shift,
  type Stage,
  unproject,
  wrapAngle,
} from "./camera";
import { between, type Bounds, clamp, distance, WHOLE_FLOOR } from "./geometry";

/** What a button, key, wheel or flick asks of the camera. */
export type Move =
  | { kind: "zoom"; levels: number; about?: Point }
  | { kind: "turn"; bearing: number; pitch: number }
  | { kind: "pan"; by: Point }
  /** The coast after a flick, at a speed in points per millisecond. */
  | { kind: "glide"; from: Point; velocity: Point }
  | { kind: "toggleTilt" }
  | { kind: "reset" }
  | { kind: "show"; point: Point }
  /** With `keep`, it goes no further out than the whole floor, and leaves that point in the clear. */
  | { kind: "fit"; bounds: Bounds; leastZoom?: number; keep?: Point }
  /** As little as brings the point out from under the insets; without one, just stays in limits. */
  | { kind: "reveal"; point: Point | null };

export interface Flight {
  from: Camera;
  to: Camera;
  /** The point of the screen that the camera zooms and turns about. */
  pivot: Point;
  duration: number;
  /** Levels that a long flight backs away by at its middle, so that the way can be seen. */
  rise: number;
  /** A glide aims past the edge and is stopped there, so that it starts at the finger's speed. */
  coasts: boolean;
}

const TILTED = (50 * Math.PI) / 180;
const REVEAL_MARGIN = 36;
/** Ticking a marker brings up a notice, just above its sheet. */
const NOTICE_ROOM = 56;
const GLIDE_MS = 750;
const STEP_MS = 260;

function revealing(camera: Camera, stage: Stage, point: Point): Camera {
  "worklet";
  const [x, y] = project(matrixOf(camera, stage), point[0], point[1]);
  const { width, height, topInset, bottomInset, leftInset = 0, rightInset = 0 } = stage;
  const highest = topInset + REVEAL_MARGIN;
  const at: Point = [
    clamp(x, leftInset + REVEAL_MARGIN, width - rightInset - REVEAL_MARGIN),
    clamp(y, highest, Math.max(highest, height - bottomInset - NOTICE_ROOM - REVEAL_MARGIN)),
  ];
  const nudged = holding(camera, stage, point, at);
  const [focusX, focusY] = unproject(nudged, stage, focusOf(stage));
  const onFloor = Math.max(Math.abs(focusX - 0.5), Math.abs(focusY - 0.5)) < 0.5 + 1e-9;
  // Confining it could push the point back under a sheet, where centring it cannot.
  return onFloor ? nudged : holding(camera, stage, point, focusOf(stage));
}

function target(camera: Camera, stage: Stage, move: Move, pivot: Point): Camera {
  "worklet";
  switch (move.kind) {
    case "zoom":
      return shift(camera, stage, pivot, pivot, { zoom: camera.zoom + move.levels });
    case "turn":
      return shift(camera, stage, pivot, pivot, {
        bearing: camera.bearing + move.bearing,
        pitch: camera.pitch + move.pitch,
      });
    case "pan":
      return shift(camera, stage, pivot, [pivot[0] + move.by[0], pivot[1] + move.by[1]], {});
    case "glide": {
      const { from, velocity } = move;
      const start = unproject(camera, stage, from);
      const next = unproject(camera, stage, [from[0] + velocity[0], from[1] + velocity[1]]);
      // The easing starts at three times its mean speed.
      const x = camera.x + ((start[0] - next[0]) * GLIDE_MS) / 3;
      return { ...camera, x, y: camera.y + ((start[1] - next[1]) * GLIDE_MS) / 3 };
    }
    case "toggleTilt":
      return shift(camera, stage, pivot, pivot, { pitch: camera.pitch > 0.01 ? 0 : TILTED });
    case "reset":
      return Math.abs(camera.bearing) + camera.pitch < 0.001
        ? framing({ ...camera, bearing: 0, pitch: 0 }, stage, WHOLE_FLOOR)
        : shift(camera, stage, pivot, pivot, { bearing: 0, pitch: 0 });
    case "show": {
      const zoom = clamp(camera.zoom, stage.closeZoom, stage.maxZoom);
      return confine(holding({ ...camera, zoom }, stage, move.point, pivot), stage);
    }
    case "fit": {
      const framed = framing(camera, stage, move.bounds);
      const zoom = Math.max(framed.zoom, move.leastZoom ?? stage.minZoom + (move.keep ? 1 : 0));
      const fitted = shift(framed, stage, pivot, pivot, { zoom });
      return move.keep ? revealing(fitted, stage, move.keep) : fitted;
    }
    case "reveal":
      return move.point ? revealing(camera, stage, move.point) : confine(camera, stage);
  }
}

/** `heading` is where the camera was already going, so that quick presses add up. */
export function plan(camera: Camera, heading: Camera, stage: Stage, move: Move): Flight {
  "worklet";
  const pivot = move.kind === "zoom" && move.about ? move.about : focusOf(stage);
  const to = target(heading, stage, move, pivot);
  if (move.kind === "glide") {
    return { from: camera, to, pivot, duration: GLIDE_MS, rise: 0, coasts: true };
  }
  const travels = move.kind === "show" || move.kind === "fit";
  const apart = distance(
    [camera.x * stage.spanX, camera.y * stage.spanY],
    [to.x * stage.spanX, to.y * stage.spanY],
  );
  const screens = (apart * 2 ** Math.min(camera.zoom, to.zoom)) / stage.width;
  const rise = travels ? Math.log2(Math.max(1, screens)) : 0;
  const duration = travels ? Math.min(1100, 450 + 180 * rise) : STEP_MS;
  return { from: camera, to, pivot, duration, rise, coasts: false };
}

export function cameraAt(flight: Flight, stage: Stage, elapsed: number): Camera {
  "worklet";
  const { from, to, pivot, rise } = flight;
  if (elapsed >= flight.duration) return confine(to, stage);
  const time = elapsed / flight.duration;
  const eased = rise > 0 ? (1 - Math.cos(Math.PI * time)) / 2 : 1 - (1 - time) ** 3;
  const levels = to.zoom - from.zoom;
  // Ground passes the screen at an even rate when more of it is covered while far out.
  const covered =
    Math.abs(levels) < 1e-6 ? eased : (1 - 2 ** (-levels * eased)) / (1 - 2 ** -levels);
  const camera = {
    ...from,
    zoom: Math.max(stage.minZoom, from.zoom + levels * eased - rise * Math.sin(Math.PI * time)),
    bearing: wrapAngle(from.bearing + wrapAngle(to.bearing - from.bearing) * eased),
    pitch: from.pitch + (to.pitch - from.pitch) * eased,
  };
  const point = between(unproject(from, stage, pivot), unproject(to, stage, pivot), covered);
  const moved = holding(camera, stage, point, pivot);
  return flight.coasts ? confine(moved, stage) : moved;
}
