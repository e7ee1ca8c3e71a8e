import type { Point } from "../content/map";
import { type Camera, focusOf, shift, type Stage, wrapAngle } from "./camera";
import type { Move } from "./flight";
import { between, distance } from "./geometry";

/*
 * Reads raw touches as camera gestures. Separate pan, pinch and rotation recognisers each move
 * the camera about a centre of their own, and none of them can tell a tilt from a drag.
 */

export interface Touch {
  id: number;
  x: number;
  y: number;
}

interface Finger {
  id: number;
  /** Where it was when the number of fingers last changed. */
  start: Point;
  /** Where it was when the camera last followed it. */
  followed: Point;
  at: Point;
}

export interface GestureState {
  fingers: Finger[];
  /** `still` until the fingers have moved enough to say; `held` after a long press. */
  grip: "still" | "drag" | "pinch" | "tilt" | "slideZoom" | "held";
  /** A pinch turns the map only once it has clearly twisted. */
  twists: boolean;
  downAt: number;
  mostFingers: number;
  /** The latest places of a lone finger, for the speed of a flick. */
  trail: { at: Point; time: number }[];
  /** Kept through the next touch only when that one makes it a double tap. */
  lastTap: { at: Point; time: number } | null;
}

export const NO_GESTURE: GestureState = {
  fingers: [],
  grip: "still",
  twists: false,
  downAt: 0,
  mostFingers: 0,
  trail: [],
  lastTap: null,
};

export const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_REACH = 32;
const LONG_PRESS_MS = 550;
const SLOP = 8;
const TWIST_FROM = (10 * Math.PI) / 180;
const PITCH_PER_POINT = 0.007;
const LEVELS_PER_POINT = 1 / 110;
const FLICK_MS = 100;
/** In points per millisecond. */
const SLOWEST_FLICK = 0.15;
const FASTEST_FLICK = 5;

function regripped(fingers: Finger[]): Finger[] {
  "worklet";
  return fingers.map(({ id, at }) => ({ id, start: at, followed: at, at }));
}

export function touchDown(gesture: GestureState, touch: Touch, time: number): GestureState {
  "worklet";
  const at: Point = [touch.x, touch.y];
  const others = gesture.fingers.filter(({ id }) => id !== touch.id);
  const fingers = regripped([...others, { id: touch.id, start: at, followed: at, at }]);
  if (others.length === 0) {
    const tap = gesture.lastTap;
    const again = tap && time - tap.time < DOUBLE_TAP_MS && distance(tap.at, at) < DOUBLE_TAP_REACH;
    return { ...NO_GESTURE, fingers, downAt: time, mostFingers: 1, lastTap: again ? tap : null };
  }
  return {
    ...NO_GESTURE,
    fingers,
    // A gesture that has already moved the map cannot end as a two-finger tap.
    downAt: gesture.grip === "still" ? gesture.downAt : -Infinity,
    mostFingers: Math.max(gesture.mostFingers, fingers.length),
  };
}

export function touchMove(
  gesture: GestureState,
  touches: readonly Touch[],
  time: number,
): GestureState {
  "worklet";
  const fingers = gesture.fingers.map((finger): Finger => {
    const touch = touches.find(({ id }) => id === finger.id);
    return touch ? { ...finger, at: [touch.x, touch.y] } : finger;
  });
  if (fingers.length !== 1) return { ...gesture, fingers };
  const recent = gesture.trail.filter(
    (mark, place) => time - mark.time < FLICK_MS || place === gesture.trail.length - 1,
  );
  return { ...gesture, fingers, trail: [...recent, { at: fingers[0]!.at, time }] };
}

function angleOf(a: Point, b: Point): number {
  "worklet";
  return Math.atan2(b[1] - a[1], b[0] - a[0]);
}

function gripOf(gesture: GestureState): GestureState["grip"] {
  "worklet";
  const [a, b] = gesture.fingers;
  if (!a || gesture.grip !== "still") return gesture.grip;
  const movedA = distance(a.start, a.at);
  if (!b) return movedA < SLOP ? "still" : gesture.lastTap ? "slideZoom" : "drag";
  const movedB = distance(b.start, b.at);
  // One finger usually leads, so the other is given a moment to show what it does.
  if (Math.min(movedA, movedB) < SLOP && Math.max(movedA, movedB) < 3 * SLOP) return "still";
  const riseA = (a.at[1] - a.start[1]) / Math.max(movedA, SLOP);
  const riseB = (b.at[1] - b.start[1]) / Math.max(movedB, SLOP);
  const sideBySide = Math.abs(a.start[1] - b.start[1]) < Math.abs(a.start[0] - b.start[0]);
  return sideBySide && riseA * riseB > 0.7 ? "tilt" : "pinch";
}

/** Moves the camera with the fingers. Called once a frame, so that both fingers count together. */
export function follow(
  gesture: GestureState,
  camera: Camera,
  stage: Stage,
): { gesture: GestureState; camera: Camera } {
  "worklet";
  const [a, b] = gesture.fingers;
  const grip = gripOf(gesture);
  if (!a || grip === "still" || grip === "held") return { gesture, camera };
  if (gesture.fingers.every(({ at, followed }) => at === followed)) return { gesture, camera };

  const fingers = gesture.fingers.map((finger) => ({ ...finger, followed: finger.at }));
  const next = { ...gesture, fingers, grip };
  const from = b ? between(a.followed, b.followed, 0.5) : a.followed;
  const to = b ? between(a.at, b.at, 0.5) : a.at;

  if (grip === "slideZoom") {
    const zoom = camera.zoom + (to[1] - from[1]) * LEVELS_PER_POINT;
    return { gesture: next, camera: shift(camera, stage, a.start, a.start, { zoom }) };
  }
  if (grip === "tilt") {
    const pitch = camera.pitch + (from[1] - to[1]) * PITCH_PER_POINT;
    return {
      gesture: next,
      camera: shift(camera, stage, focusOf(stage), focusOf(stage), { pitch }),
    };
  }
  if (!b) return { gesture: next, camera: shift(camera, stage, from, to, {}) };

  const angle = angleOf(a.at, b.at);
  const twist = wrapAngle(angle - angleOf(a.start, b.start));
  const twists = gesture.twists || Math.abs(twist) > TWIST_FROM;
  const turn = gesture.twists
    ? angle - angleOf(a.followed, b.followed)
    : twists
      ? twist - Math.sign(twist) * TWIST_FROM
      : 0;
  const spread = Math.max(1, distance(a.at, b.at)) / Math.max(1, distance(a.followed, b.followed));
  const change = { zoom: camera.zoom + Math.log2(spread), bearing: camera.bearing + turn };
  return { gesture: { ...next, twists }, camera: shift(camera, stage, from, to, change) };
}

/** True while a lone finger rests where it came down. */
export function mayLongPress(gesture: GestureState): boolean {
  "worklet";
  return gesture.grip === "still" && gesture.fingers.length === 1 && gesture.mostFingers === 1;
}

export function isLongPress(gesture: GestureState, time: number): boolean {
  "worklet";
  return mayLongPress(gesture) && time - gesture.downAt >= LONG_PRESS_MS;
}

function flickOf({ trail }: GestureState, time: number): Move | undefined {
  "worklet";
  const first = trail[0];
  const last = trail[trail.length - 1];
  if (!first || !last || last.time <= first.time || time - last.time > FLICK_MS) return undefined;
  const length = distance(first.at, last.at);
  const speed = Math.min(FASTEST_FLICK, length / (last.time - first.time));
  if (speed < SLOWEST_FLICK) return undefined;
  const velocity: Point = [
    ((last.at[0] - first.at[0]) / length) * speed,
    ((last.at[1] - first.at[1]) / length) * speed,
  ];
  return { kind: "glide", from: last.at, velocity };
}

/** Call `follow` first, so that the last of the movement is not lost. */
export function touchUp(
  gesture: GestureState,
  id: number,
  time: number,
): { gesture: GestureState; tap?: Point; move?: Move } {
  "worklet";
  const lifted = gesture.fingers.find((finger) => finger.id === id);
  if (!lifted) return { gesture };
  const rest = gesture.fingers.filter((finger) => finger !== lifted);

  if (rest.length > 0) {
    const tapped =
      gesture.grip === "still" &&
      gesture.mostFingers === 2 &&
      time - gesture.downAt < DOUBLE_TAP_MS;
    const about = between(lifted.at, rest[0]!.at, 0.5);
    return {
      gesture: {
        ...gesture,
        fingers: regripped(rest),
        grip: "still",
        trail: [],
        downAt: -Infinity,
      },
      move: tapped ? { kind: "zoom", levels: -1, about } : undefined,
    };
  }
  if (gesture.grip === "drag") return { gesture: NO_GESTURE, move: flickOf(gesture, time) };
  if (gesture.grip !== "still" || gesture.mostFingers > 1) return { gesture: NO_GESTURE };
  if (gesture.lastTap)
    return { gesture: NO_GESTURE, move: { kind: "zoom", levels: 1, about: lifted.at } };
  return { gesture: { ...NO_GESTURE, lastTap: { at: lifted.at, time } }, tap: lifted.at };
}
