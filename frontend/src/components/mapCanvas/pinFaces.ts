import type { Category } from "@ggr/domain/content/map";
import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";
import { textImage } from "../../platform/skiaImages";
import { glyphInkOn, PIN_INK } from "../../theme/mapInk";
import { withPaint } from "./brushes";
import { CATEGORY_GLYPHS, GLYPH_SIDE, initialsShare, PICTURE_SHARE } from "./glyphs";

const OUTLINE = 1.75;
const GLYPH_SHARE = 0.6;

/** What a pin shows: the first that it has of a picture, initials and a glyph. */
export interface Face {
  color: string;
  glyph: string;
  initials?: string;
  picture?: SkImage;
}

export function faceOf({ icon, color, initials }: Category, picture: SkImage | undefined): Face {
  return { color, glyph: CATEGORY_GLYPHS[icon], initials, picture };
}

/** Like all that is drawn here, it is centred on the canvas's origin. */
export function drawPlate(
  canvas: SkCanvas,
  [width, height, corner]: [width: number, height: number, corner: number],
  fill: string,
  edge = PIN_INK.outline,
): void {
  for (const [color, inset] of [
    [edge, 0],
    [fill, OUTLINE],
  ] as const) {
    const x = inset - width / 2;
    const y = inset - height / 2;
    const rect = { x, y, width: -2 * x, height: -2 * y };
    const radius = corner - inset;
    withPaint(color, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));
  }
}

export function lettering(text: string, size: number, color: string): SkImage {
  return textImage(text, { size, widest: 4 * size, color, halo: color, haloWidth: 0 });
}

function drawImage(canvas: SkCanvas, image: SkImage, scale: number): void {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const [width, height] = [whole.width * scale, whole.height * scale];
  const place = { x: -width / 2, y: -height / 2, width, height };
  canvas.drawImageRectOptions(image, whole, place, FilterMode.Linear, MipmapMode.Linear);
}

export function drawPin(
  canvas: SkCanvas,
  { color, glyph, initials, picture }: Face,
  { size, density, corner = size / 2 }: { size: number; density: number; corner?: number },
): void {
  drawPlate(canvas, [size, size, corner], color);
  if (picture) {
    drawImage(
      canvas,
      picture,
      (size * PICTURE_SHARE) / Math.max(picture.width(), picture.height()),
    );
  } else if (initials) {
    const letters = lettering(
      initials,
      size * initialsShare(initials) * density,
      glyphInkOn(color),
    );
    drawImage(canvas, letters, 1 / density);
    letters.dispose();
  } else {
    const path = Skia.Path.MakeFromSVGString(glyph)!;
    const scale = (size * GLYPH_SHARE) / GLYPH_SIDE;
    canvas.scale(scale, scale);
    canvas.translate(-GLYPH_SIDE / 2, -GLYPH_SIDE / 2);
    withPaint(glyphInkOn(color), (paint) => canvas.drawPath(path, paint));
    path.dispose();
  }
}
