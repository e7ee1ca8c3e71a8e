import sharp, { type Sharp } from "sharp";
import { inSamples, type Place } from "../lib/files";
import { mix, type Point } from "../lib/geometry";
import { text } from "../lib/lettering";
import { dot, svg } from "../lib/svg";
import { drawFeatures } from "./features";
import { paintGround } from "./ground";
import { SPAN } from "./plan";
import type { World } from "./world";

export function worldPicture(world: World): Sharp {
  const { pixels } = world.plan;
  const features = Buffer.from(svg(SPAN, SPAN, drawFeatures(world), pixels / SPAN));
  return sharp(paintGround(world), {
    raw: { width: pixels, height: pixels, channels: 3 },
  }).composite([{ input: features, unlimited: true }]);
}

/** A close-up of a saved world map, with a numbered pin on each place. */
export async function closeUp(map: string, pins: Place[], firstNumber = 1): Promise<Sharp> {
  const scale = (await sharp(inSamples(map)).metadata()).width / SPAN;
  const extent = (axis: 0 | 1): Point => {
    const values = pins.map((pin) => pin.at[axis] * scale);
    return [Math.min(...values), Math.max(...values)];
  };
  const [xs, ys] = [extent(0), extent(1)];
  const tall = ys[1] - ys[0] > 2 * (xs[1] - xs[0]);
  const [frameWidth, frameHeight] = tall ? [720, 900] : [720, 405];
  const zoom = Math.max(
    1,
    (xs[1] - xs[0]) / (frameWidth - 140),
    (ys[1] - ys[0]) / (frameHeight - 110),
  );
  const [width, height] = [Math.round(frameWidth * zoom), Math.round(frameHeight * zoom)];
  const start = (range: Point, size: number): number =>
    Math.round(Math.min(SPAN * scale - size, Math.max(0, mix(...range, 0.5) - size / 2)));
  const [left, top] = [start(xs, width), start(ys, height)];
  const marks = pins.map(({ at }, i) => {
    const [x, y] = [(at[0] * scale - left) / zoom, (at[1] * scale - top) / zoom];
    return (
      dot(x, y + 2, 23, "#000000", 0.35) +
      dot(x, y, 21, "#ffffff") +
      dot(x, y, 17.5, "#d7362d") +
      text(String(firstNumber + i), x, y + 7.5, { size: 21, color: "#ffffff" })
    );
  });
  return sharp(inSamples(map))
    .extract({ left, top, width, height })
    .resize(frameWidth, frameHeight)
    .composite([{ input: Buffer.from(svg(frameWidth, frameHeight, marks.join(""))) }]);
}
