import { type SkCanvas, Skia, type SkImage } from "@shopify/react-native-skia";

/** Drawn without the GPU, so that any thread can use the result. Sizes are in pixels. */
export function rasterImage(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(Math.max(1, Math.ceil(width)), Math.max(1, Math.ceil(height)));
  if (!surface) throw new Error("There is no memory for a picture.");
  surface.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
