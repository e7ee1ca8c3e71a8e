import type { Category } from "@ggr/domain/content/map";
import { type SkCanvas, Skia, type SkImage } from "@shopify/react-native-skia";
import { rasterImage } from "../../platform/rasterImage";
import { textImage } from "../../platform/skiaImages";
import { glyphInkOn, MAP_TYPE, PIN_INK } from "../../theme/mapInk";
import { withPaint } from "./brushes";
import { CATEGORY_GLYPHS, GLYPH_SIDE, GLYPHS } from "./glyphs";
import type { Sprite } from "./scene";
import type { OverlayPin } from "./types";

const PIN = 28;
const SELECTED_PIN = 38;
const SELECTED_GLOW = 56;
const TICK = 15;
const OUTLINE = 1.75;
const PILL_HEIGHT = 26;
const PILL_WIDTHS = [30, 38, 46, 54, 62, 70, 78];
export const PILL_PADDING = 15;
const COUNT_LETTERS = [..."0123456789/.k"];
const SHEET_PIXELS = 2048;

type Look = Pick<Category, "icon" | "color">;
/** For a marker whose table has arrived ahead of the map that names its new category. */
const UNKNOWN: Look = { icon: "map-marker", color: PIN_INK.pending };

/** Every pin, pill and digit in one image, so that a frame draws them all in one call. */
export interface SpriteSheet {
  image: SkImage;
  categories: Map<string, Sprite>;
  unknown: Sprite;
  blank: Sprite;
  overlays: Record<OverlayPin["kind"], Sprite>;
  tick: Sprite;
  /** Narrowest first. */
  pills: Sprite[];
  donePills: Sprite[];
  letters: Map<string, Sprite>;
}

function drawBadge(
  canvas: SkCanvas,
  [width, height, corner]: [width: number, height: number, corner: number],
  fill: string,
  edge: string,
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

/** Centred on the canvas's origin. */
function drawPin(
  canvas: SkCanvas,
  size: number,
  color: string,
  glyph: string,
  corner = size / 2,
): void {
  drawBadge(canvas, [size, size, corner], color, PIN_INK.outline);
  const path = Skia.Path.MakeFromSVGString(glyph)!;
  const scale = (size * 0.6) / GLYPH_SIDE;
  canvas.scale(scale, scale);
  canvas.translate(-GLYPH_SIDE / 2, -GLYPH_SIDE / 2);
  withPaint(glyphInkOn(color), (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

export function selectedPinImage(look: Look | undefined, density: number): SkImage {
  const { icon, color } = look ?? UNKNOWN;
  const side = SELECTED_GLOW * density;
  return rasterImage(side, side, (canvas) => {
    canvas.translate(side / 2, side / 2);
    canvas.scale(density, density);
    withPaint(PIN_INK.glow, (paint) => canvas.drawCircle(0, 0, SELECTED_GLOW / 2 - 1, paint));
    withPaint(PIN_INK.halo, (paint) => canvas.drawCircle(0, 0, SELECTED_PIN / 2 + 2.5, paint));
    drawPin(canvas, SELECTED_PIN, color, CATEGORY_GLYPHS[icon]);
  });
}

export function makeSpriteSheet(categories: readonly Category[], density: number): SpriteSheet {
  const jobs: ((canvas: SkCanvas) => void)[] = [];
  const shelf = { left: 0, top: 0, bottom: 0 };

  const reserve = (width: number, height: number): Sprite => {
    if (shelf.left + width > SHEET_PIXELS) Object.assign(shelf, { left: 0, top: shelf.bottom });
    const sprite = { left: shelf.left, top: shelf.top, width, height };
    // A clear pixel between neighbours keeps them from bleeding into each other.
    shelf.left += width + 1;
    shelf.bottom = Math.max(shelf.bottom, shelf.top + height + 1);
    return sprite;
  };
  const shape = (width: number, height: number, draw: (canvas: SkCanvas) => void): Sprite => {
    const sprite = reserve(Math.ceil(width * density) + 2, Math.ceil(height * density) + 2);
    jobs.push((canvas) => {
      canvas.save();
      canvas.translate(sprite.left + sprite.width / 2, sprite.top + sprite.height / 2);
      canvas.scale(density, density);
      draw(canvas);
      canvas.restore();
    });
    return sprite;
  };
  const pin = (size: number, color: string, glyph: string, corner?: number): Sprite =>
    shape(size, size, (canvas) => drawPin(canvas, size, color, glyph, corner));
  const pills = (edge: string): Sprite[] =>
    PILL_WIDTHS.map((width) =>
      shape(width, PILL_HEIGHT, (canvas) =>
        drawBadge(canvas, [width, PILL_HEIGHT, PILL_HEIGHT / 2], PIN_INK.pill, edge),
      ),
    );
  const letter = (text: string): [string, Sprite] => {
    const size = MAP_TYPE.count * density;
    const color = PIN_INK.pillText;
    const image = textImage(text, { size, widest: 4 * size, color, halo: color, haloWidth: 0 });
    const sprite = reserve(image.width(), image.height());
    jobs.push((canvas) => {
      canvas.drawImage(image, sprite.left, sprite.top);
      image.dispose();
    });
    return [text, sprite];
  };

  const sprites = {
    categories: new Map(
      categories.map(({ id, icon, color }) => [id, pin(PIN, color, CATEGORY_GLYPHS[icon])]),
    ),
    unknown: pin(PIN, UNKNOWN.color, CATEGORY_GLYPHS[UNKNOWN.icon]),
    blank: reserve(1, 1),
    // Square, so that a player's own pins are never taken for the guide's.
    overlays: {
      note: pin(PIN, PIN_INK.note, GLYPHS.note, 7),
      pending: pin(PIN, PIN_INK.pending, GLYPHS.pending, 7),
      draft: pin(PIN, PIN_INK.draft, GLYPHS.draft, 7),
    },
    tick: pin(TICK, PIN_INK.tick, GLYPHS.tick),
    pills: pills(PIN_INK.pillEdge),
    donePills: pills(PIN_INK.pillDone),
    letters: new Map(COUNT_LETTERS.map(letter)),
  };
  const image = rasterImage(SHEET_PIXELS, shelf.bottom, (canvas) => {
    for (const job of jobs) job(canvas);
  });
  return { ...sprites, image };
}
