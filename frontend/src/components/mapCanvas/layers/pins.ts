import { type Pin, shortCount } from "@ggr/domain/map/clusters";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { FoundMode } from "@ggr/domain/mapView/view";
import type { SkImage, SkPaint } from "@shopify/react-native-skia";
import type { LiftedPin } from "../markerField";
import { addSprite, type Batch, wholeImage } from "../scene";
import { TAG_PADDING, type SpriteSheet, type TagKind } from "../spriteSheet";
import type { OverlayPin } from "../types";

/** Points from a pin's middle to its tick or number, up and to the side. */
const CORNER = 13;
const SELECTED_CORNER = 17;

export interface PinStyle {
  sheet: SpriteSheet;
  density: number;
  solid: SkPaint;
  faded: SkPaint;
  foundMode: FoundMode;
  /** While a path is followed, clusters step back from its pins. */
  fadesClusters: boolean;
}

/** A number on a small plate over one of the pin's upper corners. A long one grows outwards. */
function addTag(
  batch: Batch,
  pin: Pin,
  { kind, text, corner }: { kind: TagKind; text: string; corner: number },
  { sheet, density }: PinStyle,
): void {
  const { plates, letters } = sheet.tags[kind];
  const sprites = [...text].map((letter) => letters.get(letter)!);
  const width = sprites.reduce((sum, letter) => sum + letter.width, 0);
  const plate =
    plates.find((each) => each.width >= width + TAG_PADDING * density) ?? plates.at(-1)!;
  const outwards = corner * density + (plate.width - plate.height) / 2;
  const right = kind === "step" ? -outwards : outwards;
  addSprite(batch, pin, plate, right, -corner * density);
  let left = right - width / 2;
  for (const letter of sprites) {
    addSprite(batch, pin, letter, left + letter.width / 2, -corner * density);
    left += letter.width;
  }
}

/** A step's number at the left. At the right, what is left in a cluster, or else a tick. */
function addCorners(batch: Batch, pin: LiftedPin, corner: number, style: PinStyle): void {
  const { total, found, left, step } = pin;
  if (step) addTag(batch, pin, { kind: "step", text: `${step}`, corner }, style);
  if (total > 1 && found < total) {
    const text = shortCount(left || total - found);
    addTag(batch, pin, { kind: left ? "left" : "places", text, corner }, style);
  } else if (found === total && (total > 1 || batch.paint === style.solid)) {
    addSprite(batch, pin, style.sheet.tick, corner * style.density, -corner * style.density);
  }
}

/** Markers and clusters, with the faded ones underneath. */
export function pinBatches(
  pins: readonly LiftedPin[],
  table: MarkerTable,
  style: PinStyle,
): Batch[] {
  const { sheet, foundMode, fadesClusters } = style;
  const faded: Batch = { image: sheet.image, paint: style.faded, sprites: [] };
  const solid: Batch = { image: sheet.image, paint: style.solid, sprites: [] };
  const batchOf = (pin: Pin): Batch =>
    (pin.found === pin.total && foundMode === "fade") || (fadesClusters && pin.total > 1)
      ? faded
      : solid;
  for (const pin of pins) {
    const sprite = sheet.categories.get(table.categoryIds[pin.category]!);
    addSprite(batchOf(pin), pin, sprite ?? sheet.unknown);
  }
  // After all the pins, so that a neighbour covers no number.
  for (const pin of pins) addCorners(batchOf(pin), pin, CORNER, style);
  return [faded, solid];
}

export function overlayBatch(pins: readonly OverlayPin[], { sheet, solid }: PinStyle): Batch {
  const batch: Batch = { image: sheet.image, paint: solid, sprites: [] };
  for (const pin of pins) addSprite(batch, pin, sheet.overlays[pin.kind]);
  return batch;
}

/** Shows nothing, but has the GPU take in the sheet and its shader while the markers are on their way. */
export function warmUpBatch(at: { x: number; y: number }, { sheet, solid }: PinStyle): Batch {
  const batch: Batch = { image: sheet.image, paint: solid, sprites: [] };
  addSprite(batch, at, sheet.blank);
  return batch;
}

export function selectedBatches(pin: LiftedPin, image: SkImage, style: PinStyle): Batch[] {
  const { sheet, solid: paint } = style;
  const large: Batch = { image, paint, sprites: [] };
  const corners: Batch = { image: sheet.image, paint, sprites: [] };
  addSprite(large, pin, wholeImage(image));
  addCorners(corners, pin, SELECTED_CORNER, style);
  return [large, corners];
}
