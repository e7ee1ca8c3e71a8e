import { clusterText, type Pin } from "@ggr/domain/map/clusters";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { SkImage, SkPaint } from "@shopify/react-native-skia";
import { addSprite, type Batch, wholeImage } from "../scene";
import { PILL_PADDING, type SpriteSheet } from "../spriteSheet";
import type { MapContent, OverlayPin } from "../types";

/** Points from a pin's middle to its tick, up and to the right. */
const TICK_OFFSET = 10;
const SELECTED_TICK_OFFSET = 15;

export interface PinStyle {
  sheet: SpriteSheet;
  density: number;
  solid: SkPaint;
  faded: SkPaint;
  foundMode: MapContent["foundMode"];
}

function addCluster(batch: Batch, pin: Pin, { sheet, density, foundMode }: PinStyle): void {
  const letters = [...clusterText(pin, foundMode === "hide")].map((text) =>
    sheet.letters.get(text)!,
  );
  const width = letters.reduce((sum, letter) => sum + letter.width, 0);
  const pills = pin.found === pin.total ? sheet.donePills : sheet.pills;
  const pill = pills.find((sprite) => sprite.width >= width + PILL_PADDING * density);
  addSprite(batch, pin, pill ?? pills[pills.length - 1]!);
  let left = -width / 2;
  for (const letter of letters) {
    addSprite(batch, pin, letter, left + letter.width / 2);
    left += letter.width;
  }
}

/** Markers and clusters, with the faded ones underneath. */
export function pinBatches(pins: readonly Pin[], table: MarkerTable, style: PinStyle): Batch[] {
  const { sheet, density, foundMode } = style;
  const faded: Batch = { image: sheet.image, paint: style.faded, sprites: [] };
  const solid: Batch = { image: sheet.image, paint: style.solid, sprites: [] };
  for (const pin of pins) {
    const isFound = pin.found === pin.total;
    const batch = isFound && foundMode === "fade" ? faded : solid;
    if (pin.total > 1) {
      addCluster(batch, pin, style);
      continue;
    }
    const sprite = sheet.categories.get(table.categoryId(pin.marker));
    addSprite(batch, pin, sprite ?? sheet.unknown);
    if (isFound && batch === solid) {
      addSprite(batch, pin, sheet.tick, TICK_OFFSET * density, -TICK_OFFSET * density);
    }
  }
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

export function selectedBatches(pin: Pin, image: SkImage, style: PinStyle): Batch[] {
  const { sheet, solid: paint } = style;
  const large: Batch = { image, paint, sprites: [] };
  const tick: Batch = { image: sheet.image, paint, sprites: [] };
  const offset = SELECTED_TICK_OFFSET * style.density;
  addSprite(large, pin, wholeImage(image));
  if (pin.found > 0) addSprite(tick, pin, sheet.tick, offset, -offset);
  return [large, tick];
}
