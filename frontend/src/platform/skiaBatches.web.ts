import type { SkCanvas, SkImage, SkPaint, SkVertices } from "@shopify/react-native-skia";
import { JsiSkCanvas } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas";
import { JsiSkVertices } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkVertices";
import type { Canvas } from "canvaskit-wasm";

// CanvasKit takes flat arrays. Skia's own wrappers would unpack an object for every element.

export function drawSprites(
  canvas: SkCanvas,
  sheet: SkImage,
  parts: number[],
  places: number[],
  paint: SkPaint,
): void {
  const { fromValue } = JsiSkCanvas;
  fromValue<Canvas>(canvas as never).drawAtlas(fromValue(sheet), parts, places, fromValue(paint));
}

export function makeStrip(strip: number[]): SkVertices {
  const shades = new Float32Array(strip.length);
  for (let at = 2; at < shades.length; at += 4) shades[at] = 1;
  const mode = CanvasKit.VertexMode.TrianglesStrip;
  return new JsiSkVertices(CanvasKit, CanvasKit.MakeVertices(mode, strip, shades));
}
