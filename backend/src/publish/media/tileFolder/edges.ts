import { pixelsOf } from "../decode";
import {
  type Box,
  boxAround,
  gapBetween,
  type Level,
  type PlacedTile,
  type Pyramid,
  scaled,
  SIDES,
} from "./pyramid";

/** What a tile cutter fills the rest of a tile with. */
export interface Padding {
  matches(pixels: Buffer, at: number): boolean;
  /** How many pixels a straight edge may be smeared over. */
  blur: number;
}

/** How many pixels that are not padding each column and each row of a tile has. */
interface Ink {
  columns: Uint32Array;
  rows: Uint32Array;
}

type Side = (typeof SIDES)[number];

/** An edge is straight when this share of its length is drawn. */
const STRAIGHT = 0.8;
const COLOUR_TOLERANCE = 16;

export const CLEAR: Padding = { matches: (pixels, at) => (pixels[at + 3] ?? 0) < 128, blur: 1 };

/** Tiles without transparency are padded with white or black. The far corner shows which. */
export async function colouredPadding({
  levels,
  isFlipped,
}: Pyramid): Promise<Padding | undefined> {
  const reach = ({ left, top }: Box): number => left + (isFlipped ? -top : top);
  const { source } = levels[0].tiles.reduce((a, b) => (reach(b) > reach(a) ? b : a));
  const pixels = await pixelsOf(source);
  const corner = (isFlipped ? source.width * 4 : pixels.length) - 4;
  if (CLEAR.matches(pixels, corner)) return undefined;
  return [0, 255].map(greyPadding).find(({ matches }) => matches(pixels, corner));
}

function greyPadding(grey: number): Padding {
  const isNear = (value = 0): boolean => Math.abs(value - grey) <= COLOUR_TOLERANCE;
  return {
    matches: (pixels, at) => isNear(pixels[at]) && isNear(pixels[at + 1]) && isNear(pixels[at + 2]),
    // JPEG works in blocks of up to 16 pixels.
    blur: 16,
  };
}

/** What is drawn, on the pyramid's plane. */
export interface Drawn {
  box: Box;
  /** How far `box` may be out. */
  error: number;
  /** False when the deepest level stops short of what the others show. */
  isExact: boolean;
  /** True for a filled rectangle. A ragged shape may have had any margin around it. */
  isStraight: boolean;
}

/** The coarsest level shows all that is drawn, and the deepest that agrees gives the exact edges. */
export async function findDrawn({ levels }: Pyramid, padding: Padding): Promise<Drawn | undefined> {
  const rough = await measure(levels[0], padding);
  if (!rough) return undefined;
  for (const level of levels.slice(1).reverse()) {
    const exact = await measure(level, padding);
    if (exact && gapBetween(exact.box, rough.box) <= rough.error) return exact;
  }
  return rough;
}

async function measure({ tiles, scale }: Level, padding: Padding): Promise<Drawn | undefined> {
  const inks = new Map<PlacedTile, Promise<Ink>>();
  const inkOf = (tile: PlacedTile): Promise<Ink> => {
    if (!inks.has(tile)) inks.set(tile, countInk(tile, padding));
    return inks.get(tile) as Promise<Ink>;
  };
  const profiles = await Promise.all(SIDES.map((side) => linesAt(side, tiles, inkOf)));
  const boxOf = (pick: (lines: Line[], side: Side) => Line | undefined): Box | undefined => {
    const edges = SIDES.map((side, at) => [side, pick(profiles[at] ?? [], side)?.edge] as const);
    const isWhole = edges.every(([, edge]) => edge !== undefined);
    return isWhole ? (Object.fromEntries(edges) as unknown as Box) : undefined;
  };
  const outer = boxOf(([outermost]) => outermost);
  if (!outer) return undefined;
  const straight = boxOf((lines, side) => {
    const length = isUpright(side) ? outer.bottom - outer.top : outer.right - outer.left;
    return lines
      .slice(0, padding.blur + 1)
      .find(({ drawn }) => drawn >= (length - padding.blur) * STRAIGHT);
  });
  const error = (1 + padding.blur) * scale;
  return {
    box: scaled(straight ?? outer, scale),
    error,
    isExact: scale === 1,
    isStraight: !!straight,
  };
}

/** A column or row of pixels, by its outer edge. */
interface Line {
  edge: number;
  drawn: number;
}

/** The drawn lines of the outermost tiles that have any, from the outside in. */
async function linesAt(
  side: Side,
  tiles: PlacedTile[],
  inkOf: (tile: PlacedTile) => Promise<Ink>,
): Promise<Line[]> {
  const outward = side === "left" || side === "top" ? -1 : 1;
  const drawn = new Map<number, number>();
  let reached = -Infinity;
  for (const tile of tiles.toSorted((a, b) => (b[side] - a[side]) * outward)) {
    if (tile[side] * outward < reached) break;
    const { columns, rows } = await inkOf(tile);
    const start = (isUpright(side) ? tile.left : tile.top) + Math.max(0, outward);
    (isUpright(side) ? columns : rows).forEach((count, index) => {
      if (count === 0) return;
      drawn.set(start + index, (drawn.get(start + index) ?? 0) + count);
      reached = Math.max(reached, (start + index) * outward);
    });
  }
  return [...drawn]
    .map(([edge, count]) => ({ edge, drawn: count }))
    .sort((a, b) => (b.edge - a.edge) * outward);
}

function isUpright(side: Side): boolean {
  return side === "left" || side === "right";
}

async function countInk({ source }: PlacedTile, padding: Padding): Promise<Ink> {
  const { width, height } = source;
  const pixels = await pixelsOf(source);
  const [columns, rows] = [new Uint32Array(width), new Uint32Array(height)];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (padding.matches(pixels, (y * width + x) * 4)) continue;
      columns[x] = (columns[x] ?? 0) + 1;
      rows[y] = (rows[y] ?? 0) + 1;
    }
  }
  return { columns, rows };
}

/** What the coarsest level's tiles cover. */
export function tiledArea({ levels: [{ tiles, scale }] }: Pyramid): Box {
  return scaled(boxAround(tiles), scale);
}
