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

export interface Hand {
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

export const NO_HAND: Hand = {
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

export function touchDown(hand: Hand, touch: Touch, time: number): Hand {
  "worklet";
  const at: Point = [touch.x, touch.y];
  const others = hand.fingers.filter(({ id }) => id !== touch.id);
  const fingers = regripped([...others, { id: touch.id, start: at, followed: at, at }]);
  if (others.length === 0) {
    const tap = hand.lastTap;
    const again = tap && time - tap.time < DOUBLE_TAP_MS && distance(tap.at, at) < DOUBLE_TAP_REACH;
    return { ...NO_HAND, fingers, downAt: time, mostFingers: 1, lastTap: again ? tap : null };
  }
  return {
    ...NO_HAND,
    fingers,
    // A hand that has already moved the map cannot end as a two-finger tap.
    downAt: hand.grip === "still" ? hand.downAt : -Infinity,
    mostFingers: Math.max(hand.mostFingers, fingers.length),
  };
}

export function touchMove(hand: Hand, touches: readonly Touch[], time: number): Hand {
  "worklet";
  const fingers = hand.fingers.map((finger): Finger => {
    const touch = touches.find(({ id }) => id === finger.id);
    return touch ? { ...finger, at: [touch.x, touch.y] } : finger;
  });
  if (fingers.length !== 1) return { ...hand, fingers };
  const recent = hand.trail.filter(
    (mark, place) => time - mark.time < FLICK_MS || place === hand.trail.length - 1,
  );
  return { ...hand, fingers, trail: [...recent, { at: fingers[0]!.at, time }] };
}

function angleOf(a: Point, b: Point): number {
  "worklet";
  return Math.atan2(b[1] - a[1], b[0] - a[0]);
}

function gripOf(hand: Hand): Hand["grip"] {
  "worklet";
  const [a, b] = hand.fingers;
  if (!a || hand.grip !== "still") return hand.grip;
  const movedA = distance(a.start, a.at);
  if (!b) return movedA < SLOP ? "still" : hand.lastTap ? "slideZoom" : "drag";
  const movedB = distance(b.start, b.at);
  // One finger usually leads, so the other is given a moment to show what it does.
  if (Math.min(movedA, movedB) < SLOP && Math.max(movedA, movedB) < 3 * SLOP) return "still";
  const riseA = (a.at[1] - a.start[1]) / Math.max(movedA, SLOP);
  const riseB = (b.at[1] - b.start[1]) / Math.max(movedB, SLOP);
  const sideBySide = Math.abs(a.start[1] - b.start[1]) < Math.abs(a.start[0] - b.start[0]);
  return sideBySide && riseA * riseB > 0.7 ? "tilt" : "pinch";
}

/** Moves the camera with the fingers. Called once a frame, so that both fingers count together. */
export function follow(hand: Hand, camera: Camera, stage: Stage): { hand: Hand; camera: Camera } {
  "worklet";
  const [a, b] = hand.fingers;
  const grip = gripOf(hand);
  if (!a || grip === "still" || grip === "held") return { hand, camera };
  if (hand.fingers.every(({ at, followed }) => at === followed)) return { hand, camera };

  const fingers = hand.fingers.map((finger) => ({ ...finger, followed: finger.at }));
  const next = { ...hand, fingers, grip };
  const from = b ? between(a.followed, b.followed, 0.5) : a.followed;
  const to = b ? between(a.at, b.at, 0.5) : a.at;

  if (grip === "slideZoom") {
    const zoom = camera.zoom + (to[1] - from[1]) * LEVELS_PER_POINT;
    return { hand: next, camera: shift(camera, stage, a.start, a.start, { zoom }) };
  }
  if (grip === "tilt") {
    const pitch = camera.pitch + (from[1] - to[1]) * PITCH_PER_POINT;
    return { hand: next, camera: shift(camera, stage, focusOf(stage), focusOf(stage), { pitch }) };
  }
  if (!b) return { hand: next, camera: shift(camera, stage, from, to, {}) };

  const angle = angleOf(a.at, b.at);
  const twist = wrapAngle(angle - angleOf(a.start, b.start));
  const twists = hand.twists || Math.abs(twist) > TWIST_FROM;
  const turn = hand.twists
    ? angle - angleOf(a.followed, b.followed)
    : twists
      ? twist - Math.sign(twist) * TWIST_FROM
      : 0;
  const spread = Math.max(1, distance(a.at, b.at)) / Math.max(1, distance(a.followed, b.followed));
  const change = { zoom: camera.zoom + Math.log2(spread), bearing: camera.bearing + turn };
  return { hand: { ...next, twists }, camera: shift(camera, stage, from, to, change) };
}

/** True while a lone finger rests where it came down. */
export function mayLongPress(hand: Hand): boolean {
  "worklet";
  return hand.grip === "still" && hand.fingers.length === 1 && hand.mostFingers === 1;
}

export function isLongPress(hand: Hand, time: number): boolean {
  "worklet";
  return mayLongPress(hand) && time - hand.downAt >= LONG_PRESS_MS;
}

function flickOf({ trail }: Hand, time: number): Move | undefined {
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
  hand: Hand,
  id: number,
  time: number,
): { hand: Hand; tap?: Point; move?: Move } {
  "worklet";
  const lifted = hand.fingers.find((finger) => finger.id === id);
  if (!lifted) return { hand };
  const rest = hand.fingers.filter((finger) => finger !== lifted);

  if (rest.length > 0) {
    const tapped =
      hand.grip === "still" && hand.mostFingers === 2 && time - hand.downAt < DOUBLE_TAP_MS;
    const about = between(lifted.at, rest[0]!.at, 0.5);
    return {
      hand: { ...hand, fingers: regripped(rest), grip: "still", trail: [], downAt: -Infinity },
      move: tapped ? { kind: "zoom", levels: -1, about } : undefined,
    };
  }
  if (hand.grip === "drag") return { hand: NO_HAND, move: flickOf(hand, time) };
  if (hand.grip !== "still" || hand.mostFingers > 1) return { hand: NO_HAND };
  if (hand.lastTap) return { hand: NO_HAND, move: { kind: "zoom", levels: 1, about: lifted.at } };
  return { hand: { ...NO_HAND, lastTap: { at: lifted.at, time } }, tap: lifted.at };
}
