import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";
import { MAP_TYPE } from "../theme/mapInk";
import type { Lettering } from "./skiaTypes";

/** The browser decodes off the main thread, where CanvasKit would hold up a frame. */
export async function decodeImage(bytes: ArrayBuffer): Promise<SkImage> {
  const bitmap = await createImageBitmap(new Blob([bytes]), { premultiplyAlpha: "none" });
  return Skia.Image.MakeImageFromNativeBuffer(bitmap);
}

let scratch: CanvasRenderingContext2D | undefined;

function shortened(pen: CanvasRenderingContext2D, text: string, widest: number): string {
  if (pen.measureText(text).width <= widest) return text;
  const letters = [...text].slice(0, 80);
  while (letters.length > 1 && pen.measureText(`${letters.join("")}…`).width > widest)
    letters.pop();
  return `${letters.join("").trimEnd()}…`;
}

/** The browser sets the type, because CanvasKit has no fonts for the scripts that ours lacks. */
export function textImage(text: string, look: Lettering): SkImage {
  scratch ??= document.createElement("canvas").getContext("2d", { willReadFrequently: true })!;
  const pen = scratch;
  const font = `${MAP_TYPE.weight} ${look.size}px ${MAP_TYPE.family}, system-ui, sans-serif`;
  pen.font = font;
  const line = shortened(pen, text, look.widest);
  const width = Math.max(1, Math.ceil(pen.measureText(line).width + 2 * look.haloWidth));
  const height = Math.ceil(look.size * 1.4 + 2 * look.haloWidth);
  // Resizing clears the canvas and its settings.
  Object.assign(pen.canvas, { width, height });
  Object.assign(pen, { font, lineJoin: "round", strokeStyle: look.halo, fillStyle: look.color });
  pen.lineWidth = look.haloWidth * 2;
  const baseline = Math.round(height / 2 + look.size * 0.36);
  if (look.haloWidth > 0) pen.strokeText(line, look.haloWidth, baseline);
  pen.fillText(line, look.haloWidth, baseline);

  const pixels = new Uint8Array(pen.getImageData(0, 0, width, height).data.buffer);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4)!;
}
