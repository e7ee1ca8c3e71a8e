import type { Point } from "../content/map";
import { matrixOf, project, type View } from "./camera";

/** Upright text, centred on a point of the floor. */
export interface Caption {
  text: string;
  point: Point;
}

export const CAPTION_WIDEST = 220;
const CAPTION_HEIGHT = 20;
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

/** Those in view that cover no earlier one. The rest appear as the player zooms in. */
export function placeCaptions<Kind extends Caption>(
  captions: readonly Kind[],
  { camera, stage }: View,
  margin: number,
): Kind[] {
  const matrix = matrixOf(camera, stage);
  const placed: { caption: Kind; x: number; y: number; half: number }[] = [];
  for (const caption of captions) {
    const [x, y] = project(matrix, ...caption.point);
    if (Math.max(-x, -y, x - stage.width, y - stage.height) > margin) continue;
    const half = captionWidth(caption.text) / 2;
    const covers = placed.some(
      (other) =>
        Math.abs(other.y - y) < CAPTION_HEIGHT && Math.abs(other.x - x) < half + other.half,
    );
    if (!covers && placed.push({ caption, x, y, half }) === MOST_CAPTIONS) break;
  }
  return placed.map(({ caption }) => caption);
}
