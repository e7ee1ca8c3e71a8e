import type { Point } from "@ggr/domain/content/map";
import { fillStrip, type Rings, strokeStrip } from "@ggr/domain/map/plane";
import {
  BlendMode,
  type SkCanvas,
  type SkColor,
  Skia,
  type SkPaint,
  type SkPicture,
  TileMode,
} from "@shopify/react-native-skia";
import { makeStrip } from "../../platform/skiaBatches";

/** Points over which a stroke's edge fades out. */
const FEATHER = 0.9;
/** A recording leaves out what lies outside its bounds, and a plane reaches far in any direction. */
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface Stroke {
  color: string;
  width: number;
  /** An outline along both edges. */
  casing?: string;
}

function colorOf(color: string, opacity: number): SkColor {
  const [red = 0, green = 0, blue = 0, alpha = 1] = Skia.Color(color);
  return Float32Array.of(red, green, blue, alpha * opacity);
}

/** Skia's objects are not all collected, so a paint lasts only for the job. */
export function withPaint(color: string, job: (paint: SkPaint) => void, opacity = 1): void {
  const paint = Skia.Paint();
  paint.setColor(colorOf(color, opacity));
  job(paint);
  paint.dispose();
}

export function record(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function drawStrip(canvas: SkCanvas, strip: number[], paint: SkPaint): void {
  if (strip.length === 0) return;
  const vertices = makeStrip(strip);
  canvas.drawVertices(vertices, BlendMode.Modulate, paint);
  vertices.dispose();
}

/** All the polygons in one call. Their edges are left rough, for a stroke to cover. */
export function fillPolygons(
  canvas: SkCanvas,
  polygons: readonly Rings[],
  color: string,
  opacity = 1,
): void {
  withPaint(color, (paint) => drawStrip(canvas, fillStrip(polygons), paint), opacity);
}

/** All the lines in one call. A gradient across the strip gives it its casing and smooth edges. */
export function strokeLines(
  canvas: SkCanvas,
  lines: readonly (readonly Point[])[],
  { color, width, casing }: Stroke,
): void {
  if (lines.length === 0) return;
  const rim = casing ? FEATHER + 1 : FEATHER;
  const whole = width + 2 * rim - FEATHER;

  const outer = casing ?? color;
  const half = [colorOf(outer, 0), colorOf(outer, casing ? 0.7 : 0.5), colorOf(color, 1)];
  const stops = [0, (casing ? FEATHER : FEATHER / 2) / whole, rim / whole];
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    [...half, ...[...half].reverse()],
    [...stops, ...stops.map((stop) => 1 - stop).reverse()],
    TileMode.Clamp,
  );
  withPaint(color, (paint) => {
    paint.setShader(shader);
    drawStrip(canvas, strokeStrip(lines, whole), paint);
  });
  shader.dispose();
}

/** For lines that meet, as an arrow's head and shaft do: no casing crosses another line. */
export function strokeJoined(
  canvas: SkCanvas,
  lines: readonly (readonly Point[])[],
  stroke: Stroke,
): void {
  strokeLines(canvas, lines, stroke);
  strokeLines(canvas, lines, { color: stroke.color, width: stroke.width });
}

/** Groups shapes, so that each colour takes one call. */
export function byColor<Shape>(
  shapes: readonly Shape[],
  choose: (shape: Shape) => string,
): Map<string, Shape[]> {
  const groups = new Map<string, Shape[]>();
  for (const shape of shapes) {
    const color = choose(shape);
    if (!groups.has(color)) groups.set(color, []);
    groups.get(color)!.push(shape);
  }
  return groups;
}
