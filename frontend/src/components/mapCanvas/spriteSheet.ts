import type { Category } from "@ggr/domain/content/map";
import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { rasterImage } from "../../platform/rasterImage";
import { glyphInkOn, MAP_TYPE, PIN_INK } from "../../theme/mapInk";
import { withPaint } from "./brushes";
import { CATEGORY_GLYPHS, GLYPHS } from "./glyphs";
import type { OwnIcons } from "./ownIcons";
import { drawPin, drawPlate, type Face, faceOf, lettering } from "./pinFaces";
import type { Sprite } from "./scene";
import type { OverlayPin } from "./types";

export const PIN = 28;
const SELECTED_PIN = 38;
const SELECTED_GLOW = 56;
const TICK = 15;
const TAG_HEIGHT = 19;
const TAG_WIDTHS = [19, 25, 32, 39, 46];
export const TAG_PADDING = 9;
const COUNT_LETTERS = [..."0123456789.k"];
const SHEET_PIXELS = 2048;

/** For a marker whose table has arrived ahead of the map that names its new category. */
const UNKNOWN: Face = { glyph: CATEGORY_GLYPHS["map-marker"], color: PIN_INK.pending };

/** What a number on a pin counts: things left to find, places, or the steps of a path. */
export type TagKind = keyof typeof PIN_INK.tags;

/** Every pin, plate and digit in one image, so that a frame draws them all in one call. */
export interface SpriteSheet {
  image: SkImage;
  categories: Map<string, Sprite>;
  unknown: Sprite;
  blank: Sprite;
  overlays: Record<OverlayPin["kind"], Sprite>;
  tick: Sprite;
  /** Plates come narrowest first. */
  tags: Record<TagKind, { plates: Sprite[]; letters: Map<string, Sprite> }>;
}

export function selectedPinImage(
  category: Category | undefined,
  icons: OwnIcons,
  density: number,
): SkImage {
  const face = category ? faceOf(category, icons.of(category)) : UNKNOWN;
  const side = SELECTED_GLOW * density;
  return rasterImage(side, side, (canvas) => {
    canvas.translate(side / 2, side / 2);
    canvas.scale(density, density);
    withPaint(PIN_INK.glow, (paint) => canvas.drawCircle(0, 0, SELECTED_GLOW / 2 - 1, paint));
    withPaint(PIN_INK.halo, (paint) => canvas.drawCircle(0, 0, SELECTED_PIN / 2 + 2.5, paint));
    drawPin(canvas, face, { size: SELECTED_PIN, density });
  });
}

export function makeSpriteSheet(
  categories: readonly Category[],
  icons: OwnIcons,
  density: number,
): SpriteSheet {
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
  const pin = (face: Face, size = PIN, corner?: number): Sprite =>
    shape(size, size, (canvas) => drawPin(canvas, face, { size, density, corner }));
  const letter = (text: string, color: string): [string, Sprite] => {
    const image = lettering(text, MAP_TYPE.count * density, color);
    const sprite = reserve(image.width(), image.height());
    jobs.push((canvas) => {
      canvas.drawImage(image, sprite.left, sprite.top);
      image.dispose();
    });
    return [text, sprite];
  };
  const tag = (fill: string, edge?: string): SpriteSheet["tags"][TagKind] => ({
    plates: TAG_WIDTHS.map((width) =>
      shape(width, TAG_HEIGHT, (canvas) =>
        drawPlate(canvas, [width, TAG_HEIGHT, TAG_HEIGHT / 2], fill, edge),
      ),
    ),
    letters: new Map(COUNT_LETTERS.map((text) => letter(text, glyphInkOn(fill)))),
  });
  // Square, so that a player's own pins are never taken for the guide's.
  const own = (kind: OverlayPin["kind"]): Sprite =>
    pin({ color: PIN_INK[kind], glyph: GLYPHS[kind] }, PIN, 7);

  const { left, places, step } = PIN_INK.tags;
  const sprites = {
    categories: new Map(categories.map((each) => [each.id, pin(faceOf(each, icons.of(each)))])),
    unknown: pin(UNKNOWN),
    blank: reserve(1, 1),
    overlays: { note: own("note"), pending: own("pending"), draft: own("draft") },
    tick: pin({ color: PIN_INK.tick, glyph: GLYPHS.tick }, TICK),
    tags: { left: tag(left, PIN_INK.tagEdge), places: tag(places), step: tag(step) },
  };
  const image = rasterImage(SHEET_PIXELS, shelf.bottom, (canvas) => {
    for (const job of jobs) job(canvas);
  });
  return { ...sprites, image };
}
