import { append } from "../../directory";
import { Fault } from "../../problems";
import type { Source } from "../decode";
import type { NamedTile } from "./listing";
import type { Orientation } from "./orientation";

/** In pixels. `right` and `bottom` are just outside it. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A tile where it lies, in the pixels of its own level. */
export interface PlacedTile extends Box {
  source: Source;
}

export interface Level {
  z: number;
  /** How many pixels of the deepest level one of this level's spans. */
  scale: number;
  tiles: PlacedTile[];
}

/** A folder's tiles on one plane, whose unit is a pixel of the deepest level. */
export interface Pyramid {
  tileSize: number;
  /** From the coarsest. Any may be missing or have gaps. */
  levels: [Level, ...Level[]];
  deepest: number;
  isFlipped: boolean;
  /** What tile 0/0/0 covers, when every tile lies under it. */
  square: Box | undefined;
}

export function tileSizeOf(tiles: NamedTile[]): number {
  return tiles.reduce((most, { source }) => Math.max(most, source.width, source.height), 0);
}

export function pyramidOf(tiles: NamedTile[], { isFlipped, isSwapped }: Orientation): Pyramid {
  const tileSize = tileSizeOf(tiles);
  const deepest = tiles.reduce((most, { z }) => Math.max(most, z), -Infinity);
  const byLevel = new Map<number, PlacedTile[]>();
  for (const { z, x, y, source } of tiles) {
    const [column, row] = isSwapped ? [y, x] : [x, y];
    const left = column * tileSize;
    // Counted upwards from the plane's origin, a short tile stands on the floor of its cell.
    const top = isFlipped ? -row * tileSize - source.height : row * tileSize;
    const [right, bottom] = [left + source.width, top + source.height];
    append(byLevel, z, { left, top, right, bottom, source });
  }
  const levels = [...byLevel]
    .sort(([a], [b]) => a - b)
    .map(([z, placed]) => ({ z, scale: 2 ** (deepest - z), tiles: placed })) as Pyramid["levels"];
  checkSizes(levels, tileSize);
  const side = tileSize * 2 ** deepest;
  const top = isFlipped ? -side : 0;
  const fits = tiles.every(
    ({ z, x, y }) => z >= 0 && Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** z,
  );
  const square = fits ? { left: 0, top, right: side, bottom: top + side } : undefined;
  return { tileSize, levels, deepest, isFlipped, square };
}

/** A short tile anywhere but at an edge would leave a gap in the map. */
function checkSizes(levels: Level[], tileSize: number): void {
  for (const { tiles } of levels) {
    const all = boxAround(tiles);
    const short = tiles.find(
      ({ source, top, right, bottom }) =>
        (source.width < tileSize && all.right - right >= tileSize - source.width + 1) ||
        (source.height < tileSize && top > all.top + tileSize && bottom < all.bottom - tileSize),
    );
    if (short) {
      throw new Fault(
        short.source,
        `Tiles must be ${tileSize} x ${tileSize} pixels like the largest, except at the map's edge.`,
      );
    }
  }
}

export function boxAround(boxes: Box[]): Box {
  return boxes.reduce(
    (all, box) => ({
      left: Math.min(all.left, box.left),
      top: Math.min(all.top, box.top),
      right: Math.max(all.right, box.right),
      bottom: Math.max(all.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function scaled({ left, top, right, bottom }: Box, factor: number): Box {
  return { left: left * factor, top: top * factor, right: right * factor, bottom: bottom * factor };
}

/** How far the edges of two boxes are apart, at most. */
export function gapBetween(a: Box, b: Box): number {
  return Math.max(...SIDES.map((side) => Math.abs(a[side] - b[side])));
}

export const SIDES = ["left", "top", "right", "bottom"] as const;
