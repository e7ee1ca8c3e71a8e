import type { Point } from "../content/map";
import { matrixOf, project, unproject, type View } from "./camera";
import type { Pin } from "./clusters";

/** Upright text, centred on a point of the floor. */
export interface Caption {
  text: string;
  point: Point;
}

export const CAPTION_WIDEST = 220;
const HALF_HEIGHT = 10;
const STEPS = [0, 12, -12, 23, -23, 34, -34];
const MOST_CAPTIONS = 80;
const WIDE_SCRIPTS_FROM = 0x2e80;

/** A generous guess, so that only the captions that get a place need to be set in type. */
export function captionWidth(text: string): number {
  let width = 8;
  for (let place = 0; place < text.length && width < CAPTION_WIDEST; place++) {
    width += text.charCodeAt(place) >= WIDE_SCRIPTS_FROM ? 13 : 7.2;
  }
  return Math.min(width, CAPTION_WIDEST);
}

interface Box {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
}

function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight &&
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth
  );
}

/**
 * Those in view that cover no earlier one; the rest appear as the player zooms in. Each steps up
 * or down from under a pin where it can.
 */
export function placeCaptions<Kind extends Caption>(
  captions: readonly Kind[],
  pins: readonly Pick<Pin, "x" | "y">[],
  { camera, stage }: View,
  margin: number,
): Kind[] {
  const matrix = matrixOf(camera, stage);
  const taken: Box[] = [];
  const placed: Kind[] = [];
  let pinBoxes: Box[] | undefined;
  for (const caption of captions) {
    const [x, y] = project(matrix, ...caption.point);
    if (Math.max(-x, -y, x - stage.width, y - stage.height) > margin) continue;
    const halfWidth = captionWidth(caption.text) / 2;
    const free = STEPS.map((step) => ({
      x,
      y: y + step,
      halfWidth,
      halfHeight: HALF_HEIGHT,
    })).filter((box) => !taken.some((other) => overlap(box, other)));
    if (free[0]?.y !== y) continue;
    const covered = (pinBoxes ??= pins.map((pin) => {
      const at = project(matrix, pin.x, pin.y);
      return { x: at[0], y: at[1], halfWidth: 12, halfHeight: 11 };
    }));
    const box = free.find((box) => !covered.some((pin) => overlap(box, pin))) ?? free[0];
    placed.push(
      box.y === y ? caption : { ...caption, point: unproject(camera, stage, [x, box.y]) },
    );
    if (taken.push(box) === MOST_CAPTIONS) break;
  }
  return placed;
}
