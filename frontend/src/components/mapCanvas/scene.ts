import { type Matrix, matrixOf, project, type View } from "@ggr/domain/map/camera";
import { type Plane, planeMatrix } from "@ggr/domain/map/plane";
import type { SkCanvas, SkImage, SkPaint, SkPicture } from "@shopify/react-native-skia";
import { drawSprites } from "../../platform/skiaBatches";

/** Points around the screen that a scene also covers. */
export const SCENE_MARGIN = 160;
/** A sprite whose place is further off the screen than this cannot show on it. */
const SPRITE_REACH = 120;

export interface Disposable {
  dispose(): void;
}

/** A part of an image, in its pixels. */
export interface Sprite {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Upright sprites from one image, each pinned to a point of the floor. */
export interface Batch {
  image: SkImage;
  paint: SkPaint;
  /** For each sprite: its floor point, its corner's offset from there, and its part of the image. */
  sprites: number[];
}
const NUMBERS_PER_SPRITE = 8;

export type Layer = Batch | { picture: SkPicture };

type PackedBatch = Omit<Batch, "sprites"> & { sprites: Float32Array };

/** All that the UI thread needs to draw frames near one view. */
export interface Scene {
  view: View;
  /** Pixels in a point. */
  density: number;
  backdrop: number[];
  plane: Plane;
  /** Lowest first. Pictures lie on the floor, and are recorded in the plane. */
  layers: (PackedBatch | { picture: SkPicture })[];
}

/**
 * Layers as the UI thread gets them. A typed array crosses to it as one block of memory, where
 * each number of a plain array takes a native call and an object of its own.
 */
export function packed(layers: readonly Layer[]): Scene["layers"] {
  const joined: Layer[] = [];
  for (const layer of layers) {
    const last = joined.at(-1);
    if (!("sprites" in layer)) joined.push(layer);
    else if (
      last &&
      "sprites" in last &&
      last.image === layer.image &&
      last.paint === layer.paint
    ) {
      joined[joined.length - 1] = { ...last, sprites: last.sprites.concat(layer.sprites) };
    } else if (layer.sprites.length > 0) joined.push(layer);
  }
  return joined.map((layer) =>
    "sprites" in layer ? { ...layer, sprites: new Float32Array(layer.sprites) } : layer,
  );
}

/** Centres a sprite on a point of the floor, moved by `right` and `down` pixels of the screen. */
export function addSprite(
  { sprites }: Batch,
  at: { x: number; y: number },
  { left, top, width, height }: Sprite,
  right = 0,
  down = 0,
): void {
  sprites.push(at.x, at.y, Math.round(right - width / 2), Math.round(down - height / 2));
  sprites.push(left, top, left + width, top + height);
}

export function wholeImage(image: SkImage): Sprite {
  return { left: 0, top: 0, width: image.width(), height: image.height() };
}

function drawBatch(
  canvas: SkCanvas,
  batch: PackedBatch,
  matrix: Matrix,
  view: View,
  density: number,
): void {
  "worklet";
  const { sprites } = batch;
  const { width, height } = view.stage;
  const parts: number[] = [];
  const places: number[] = [];
  for (let at = 0; at < sprites.length; at += NUMBERS_PER_SPRITE) {
    const place = project(matrix, sprites[at]!, sprites[at + 1]!);
    const x = place[0];
    const y = place[1];
    if (Math.max(-x, -y, x - width, y - height) > SPRITE_REACH) continue;
    // On whole pixels, a sprite is as sharp in mid-gesture as at rest.
    const left = (Math.round(x * density) + sprites[at + 2]!) / density;
    const top = (Math.round(y * density) + sprites[at + 3]!) / density;
    places.push(1 / density, 0, left, top);
    parts.push(sprites[at + 4]!, sprites[at + 5]!, sprites[at + 6]!, sprites[at + 7]!);
  }
  if (parts.length > 0) drawSprites(canvas, batch.image, parts, places, batch.paint);
}

/** The work of one frame. */
export function drawScene(canvas: SkCanvas, scene: Scene, view: View): void {
  "worklet";
  const matrix = matrixOf(view.camera, view.stage);
  canvas.clear(new Float32Array(scene.backdrop));
  const onFloor = planeMatrix(matrix, scene.plane);
  for (const layer of scene.layers) {
    if ("sprites" in layer) {
      drawBatch(canvas, layer, matrix, view, scene.density);
      continue;
    }
    canvas.save();
    canvas.concat(onFloor);
    canvas.drawPicture(layer.picture);
    canvas.restore();
  }
}
