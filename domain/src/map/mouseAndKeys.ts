import type { Point } from "../content/map";
import type { Move } from "./flight";
import { clamp } from "./geometry";

const PAN_STEP = 110;
const TURN_STEP = Math.PI / 12;
const PITCH_STEP = Math.PI / 18;
const RADIANS_PER_POINT = 0.007;
/** Points in each of a wheel's units: pixels, lines and pages. */
const WHEEL_UNITS = [1, 33, 600];

const ARROWS = new Map<string, Point>([
  ["ArrowLeft", [-1, 0]],
  ["ArrowRight", [1, 0]],
  ["ArrowUp", [0, -1]],
  ["ArrowDown", [0, 1]],
]);

type KeyPress = { key: string } & Record<"shiftKey" | "ctrlKey" | "metaKey" | "altKey", boolean>;

/** Null for a key that is the browser's or the system's. */
export function keyMove({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyPress): Move | null {
  if (ctrlKey || metaKey || altKey) return null;
  if (key === "+" || key === "=") return { kind: "zoom", levels: 1 };
  if (key === "-" || key === "_") return { kind: "zoom", levels: -1 };
  if (key === "0") return { kind: "reset" };
  const arrow = ARROWS.get(key);
  if (!arrow) return null;
  return shiftKey
    ? { kind: "turn", bearing: arrow[0] * TURN_STEP, pitch: -arrow[1] * PITCH_STEP }
    : { kind: "pan", by: [-arrow[0] * PAN_STEP, -arrow[1] * PAN_STEP] };
}

/** A pinch on a trackpad arrives as a wheel with Control held, in much smaller steps. */
export function wheelMove(
  wheel: { deltaY: number; deltaMode: number; ctrlKey: boolean },
  about: Point,
): Move {
  const points = wheel.deltaY * (WHEEL_UNITS[wheel.deltaMode] ?? 1);
  return { kind: "zoom", levels: clamp(-points / (wheel.ctrlKey ? 70 : 240), -1, 1), about };
}

export function dragMove([across, down]: Point): Move {
  return { kind: "turn", bearing: -across * RADIANS_PER_POINT, pitch: -down * RADIANS_PER_POINT };
}
