import type { Floor } from "../content/map";
import { depthAt, footprint, matrixOf, project, type View } from "./camera";
import { type Bounds, cornersOf, distance } from "./geometry";
import { clipPolygon } from "./shapes";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A tile may be enlarged this much before the next level is worth four times the download. */
const MOST_STRETCH = 1.2;

export const ROOT_TILE: Tile = { z: 0, x: 0, y: 0 };

export function tileUrl(template: string, { z, x, y }: Tile): string {
  return template.replace("{z}", `${z}`).replace("{x}", `${x}`).replace("{y}", `${y}`);
}

/** In the floor's own units. A tile at the edge reaches past 1. */
export function tileBounds(floor: Floor, { z, x, y }: Tile): Bounds {
  const pixels = floor.tileSize * 2 ** (floor.maxZoom - z);
  const [width, height] = [pixels / floor.width, pixels / floor.height];
  return { left: x * width, top: y * height, right: (x + 1) * width, bottom: (y + 1) * height };
}

export function parentOf({ z, x, y }: Tile): Tile | null {
  return z === 0 ? null : { z: z - 1, x: x >> 1, y: y >> 1 };
}

/** The tiles of level `z` that hold some of the picture, from `first` and at most `side` each way. */
function block(floor: Floor, first: Tile, side: number): Tile[] {
  const pixels = floor.tileSize * 2 ** (floor.maxZoom - first.z);
  const tiles: Tile[] = [];
  for (let y = first.y; y < first.y + side && y * pixels < floor.height; y++) {
    for (let x = first.x; x < first.x + side && x * pixels < floor.width; x++) {
      tiles.push({ z: first.z, x, y });
    }
  }
  return tiles;
}

export function childrenOf(floor: Floor, { z, x, y }: Tile): Tile[] {
  return z >= floor.maxZoom ? [] : block(floor, { z: z + 1, x: x * 2, y: y * 2 }, 2);
}

function coarsestTiles(floor: Floor): Tile[] {
  return block(floor, ROOT_TILE, Infinity);
}

export interface TileBudget {
  margin: number;
  /** Pixels of the picture wanted for each point of the screen. */
  density: number;
  /** Past this many tiles, the whole view takes coarser ones. */
  most: number;
}

/** Tiles that cover the view once: finer near the eye, and those nearest the middle first. */
export function tilesInView(floor: Floor, view: View, budget: TileBudget): Tile[] {
  const matrix = matrixOf(view.camera, view.stage);
  const shown = footprint(view, budget.margin);
  const middle = project(matrix, view.camera.x, view.camera.y);
  const stretch = (2 ** view.camera.zoom / Math.max(floor.width, floor.height)) * budget.density;
  const chosen: { tile: Tile; away: number }[] = [];

  const visit = (tile: Tile): void => {
    const part = clipPolygon(cornersOf(tileBounds(floor, tile)), shown);
    if (part.length === 0) return;
    const nearest = Math.min(...part.map(([x, y]) => depthAt(matrix, x, y)));
    const blurs = (stretch * 2 ** (floor.maxZoom - tile.z)) / nearest > MOST_STRETCH;
    if (blurs && tile.z < floor.maxZoom) return childrenOf(floor, tile).forEach(visit);
    const away = Math.min(...part.map(([x, y]) => distance(project(matrix, x, y), middle)));
    chosen.push({ tile, away });
  };
  coarsestTiles(floor).forEach(visit);

  if (chosen.length > budget.most && chosen.some(({ tile }) => tile.z > 0)) {
    return tilesInView(floor, view, { ...budget, density: budget.density / Math.SQRT2 });
  }
  return chosen.sort((a, b) => a.away - b.away).map(({ tile }) => tile);
}
