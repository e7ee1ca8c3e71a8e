import type { Category } from "../content/map";
import { isCollectible } from "../playthrough/collectibles";
import type { View } from "./camera";
import type { MarkerTable } from "./markerTable";

/** The camera's zoom at which a floor is one tile long, which editors call 0. */
const FIRST_LEVEL = 8;
const FEW = 0.1;
/** Bits, so that `none` outweighs the others. */
const LAYER = { ordinary: 0, landmarks: 1, none: 2 };

/** What the editor says of each of a table's categories, by its place there. */
export interface CategoryTraits {
  /** 1 where a cluster counts its markers as things left to find. */
  collectible: Uint8Array;
  landmark: Uint8Array;
  /** The camera's zoom from which it is drawn; 0 for always. */
  fromZoom: number[];
}

export function traitsOf(table: MarkerTable, categories: readonly Category[]): CategoryTraits {
  const byId = new Map(categories.map((category) => [category.id, category]));
  // A table can arrive ahead of the map that names its new category.
  const known = table.categoryIds.map((id) => byId.get(id));
  // On a map of places, the few that their names pass off as collectibles must not speak for all.
  const countOf = (some: readonly Category[]): number =>
    some.reduce((sum, each) => sum + each.markerCount, 0);
  const ofPlaces = countOf(categories.filter(isCollectible)) < FEW * countOf(categories);
  const leads = (each: Category): boolean =>
    ofPlaces ? !!each.isCollectible : isCollectible(each);
  return {
    collectible: Uint8Array.from(known, (each) => Number(!each || leads(each))),
    landmark: Uint8Array.from(known, (each) => Number(!!each?.isLandmark)),
    fromZoom: known.map((each) => (each?.fromZoom ? FIRST_LEVEL + each.fromZoom : 0)),
  };
}

/**
 * The highest `fromZoom` that this view draws. The lowest among the visible markers is always
 * drawn, so that a player who asks for one category alone does not get an empty map.
 */
export function detailIn({ camera, stage }: View, levels: readonly number[]): number {
  const reached = camera.zoom >= stage.maxZoom - 0.01 ? Infinity : camera.zoom;
  return Math.max(Math.min(...levels), ...levels.filter((level) => level <= reached));
}

/** The values of `fromZoom` that occur among these markers. */
export function levelsAmong(
  { category }: MarkerTable,
  markers: Uint32Array,
  { fromZoom }: CategoryTraits,
): number[] {
  if (fromZoom.every((level) => level === 0)) return [0];
  const occurs = new Uint8Array(fromZoom.length);
  for (let place = 0; place < markers.length; place++) occurs[category[markers[place]!]!] = 1;
  return fromZoom.filter((_, place) => occurs[place]);
}

/** Parts the markers that are drawn at this detail into landmarks and the rest, less `lifted`. */
export function layered(
  table: MarkerTable,
  markers: Uint32Array,
  { landmark, fromZoom }: CategoryTraits,
  detail: number,
  lifted: readonly number[],
): Record<"ordinary" | "landmarks", Uint32Array> {
  const layerOf = Uint8Array.from(fromZoom, (level, category) =>
    level > detail ? LAYER.none : landmark[category] ? LAYER.landmarks : LAYER.ordinary,
  );
  if (lifted.length === 0 && layerOf.every((layer) => layer === LAYER.ordinary)) {
    return { ordinary: markers, landmarks: new Uint32Array() };
  }
  const apart = new Uint8Array(table.count);
  for (const marker of lifted) apart[marker] = LAYER.none;
  const categories = table.category;
  const ordinary = new Uint32Array(markers.length);
  const landmarks: number[] = [];
  let length = 0;
  for (let place = 0, end = markers.length; place < end; place++) {
    const marker = markers[place]!;
    const layer = layerOf[categories[marker]!]! | apart[marker]!;
    if (!layer) ordinary[length++] = marker;
    else if (layer === LAYER.landmarks) landmarks.push(marker);
  }
  return { ordinary: ordinary.subarray(0, length), landmarks: Uint32Array.from(landmarks) };
}
