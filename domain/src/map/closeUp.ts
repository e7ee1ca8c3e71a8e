import type { Floor, Point } from "../content/map";
import { stageFor } from "./camera";
import { type Bounds, clamp } from "./geometry";
import { type Tile, tileBounds, tilesInView } from "./tiles";

/** The floor's longer side in widths of the frame: enough ground to know the place by. */
const FRAMES_ACROSS = { picture: 5, grid: 2 };
/** A picture is enlarged no more than this, unless it would then not fill the frame. */
const MOST_STRETCH = 1.5;
const MOST_TILES = 8;

export type Box = Record<"left" | "top" | "width" | "height", number>;

/** A still view of the ground, with one point at its middle. */
export interface CloseUp {
  /** Where the whole floor lies, in points from the frame's top left corner. */
  floor: Box;
  /** The part of the floor that the frame shows. It may reach past the floor's edges. */
  shown: Bounds;
  /** On whole points, so that no seam shows. None for a floor without a picture. */
  tiles: { tile: Tile; box: Box }[];
}

export function closeUp(
  floor: Floor,
  markerCount: number,
  [x, y]: Point,
  frame: { width: number; height: number; density: number },
): CloseUp {
  const { width, height, density } = frame;
  const stage = stageFor(floor, markerCount, { width, height, topInset: 0, bottomInset: 0 });
  const hasPicture = floor.tileUrlTemplate !== null;
  const wanted = width * FRAMES_ACROSS[hasPicture ? "picture" : "grid"];
  const sharp = hasPicture ? MOST_STRETCH * Math.max(floor.width, floor.height) : Infinity;
  const side = clamp(Math.max(wanted, 2 ** stage.closeZoom), width, Math.max(width, sharp));
  const [across, down] = [side * stage.spanX, side * stage.spanY];
  const [left, top] = [width / 2 - x * across, height / 2 - y * down];

  const view = { camera: { x, y, zoom: Math.log2(side), bearing: 0, pitch: 0 }, stage };
  const tiles = hasPicture
    ? tilesInView(floor, view, { margin: 0, density, most: MOST_TILES })
    : [];
  const boxOf = (tile: Tile): Box => {
    const bounds = tileBounds(floor, tile);
    const xAt = (share: number): number => Math.round(left + share * across);
    const yAt = (share: number): number => Math.round(top + share * down);
    const corner = { left: xAt(bounds.left), top: yAt(bounds.top) };
    return {
      ...corner,
      width: xAt(bounds.right) - corner.left,
      height: yAt(bounds.bottom) - corner.top,
    };
  };
  return {
    floor: { left, top, width: across, height: down },
    shown: {
      left: -left / across,
      top: -top / down,
      right: (width - left) / across,
      bottom: (height - top) / down,
    },
    tiles: tiles.map((tile) => ({ tile, box: boxOf(tile) })),
  };
}
