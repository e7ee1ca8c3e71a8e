import {
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPoint,
  type SkRect,
  type SkRSXform,
  type SkVertices,
  VertexMode,
} from "@shopify/react-native-skia";

/** Each sprite has left, top, right and bottom in `parts`, and scale, 0, x and y in `places`. */
export function drawSprites(
  canvas: SkCanvas,
  sheet: SkImage,
  parts: number[],
  places: number[],
  paint: SkPaint,
): void {
  "worklet";
  const rects: SkRect[] = [];
  // Skia reads plain objects, which cost far less to make than its own.
  const transforms: Partial<SkRSXform>[] = [];
  for (let at = 0; at < parts.length; at += 4) {
    const x = parts[at]!;
    const y = parts[at + 1]!;
    rects.push({ x, y, width: parts[at + 2]! - x, height: parts[at + 3]! - y });
    transforms.push({ scos: places[at], ssin: 0, tx: places[at + 2], ty: places[at + 3] });
  }
  canvas.drawAtlas(sheet, rects, transforms as SkRSXform[], paint);
}

/** A triangle strip whose points alternate between 0 and 1 along the x axis of the paint's shader. */
export function makeStrip(strip: number[]): SkVertices {
  const points: SkPoint[] = [];
  const shades: SkPoint[] = [];
  for (let at = 0; at < strip.length; at += 2) {
    points.push({ x: strip[at]!, y: strip[at + 1]! });
    shades.push({ x: (at / 2) % 2, y: 0 });
  }
  return Skia.MakeVertices(VertexMode.TriangleStrip, points, shades);
}
