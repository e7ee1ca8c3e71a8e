import type { Sharp } from "sharp";
import { type MediaStore, tileKey } from "../../../media/mediaStore";
import { append } from "../../directory";
import { pixelsOf } from "../decode";
import { inParallel } from "../pictures";
import { sharp } from "../sharp";
import { TILE_WEBP, type TileSet } from "../tiles";
import type { Box, Level, PlacedTile, Pyramid } from "./pyramid";

/** The inputs of each of a level's tiles, by `"x,y"`. */
type Cells<Input> = Map<string, Input[]>;

/**
 * Stores the part of a pyramid inside `frame` as tiles that start at its top left corner. A level
 * that the folder lacks is made from the one below. Level 0 goes last, as proof of a whole set.
 */
export async function recut(
  pyramid: Pyramid,
  frame: Box,
  { set, maxZoom, tileSize }: TileSet,
  media: MediaStore,
): Promise<void> {
  let below: string[] = [];
  for (let z = maxZoom; z >= 0; z--) {
    const store = async <Input>(
      cells: Cells<Input>,
      draw: (inputs: Input[], x: number, y: number) => Promise<Sharp>,
    ): Promise<string[]> => {
      await inParallel([...cells], async ([cell, inputs]) => {
        const [x, y] = addressOf(cell);
        const tile = await draw(inputs, x, y);
        await media.put(tileKey(set, z, x, y), await tile.webp(TILE_WEBP).toBuffer());
      });
      return [...cells.keys()];
    };
    const level = pyramid.levels.find(({ scale }) => scale === 2 ** (maxZoom - z));
    const cells = level && cellsOf(level, frame, tileSize);
    if (cells && (cells.size > 0 || below.length === 0)) {
      if (z === 0 && cells.size === 0) cells.set("0,0", []);
      below = await store(cells, (pieces, x, y) => assemble(pieces, x, y, tileSize));
      continue;
    }
    const parents: Cells<string> = new Map(z === 0 ? [["0,0", []]] : []);
    for (const cell of below)
      append(
        parents,
        addressOf(cell)
          .map((at) => at >> 1)
          .join(),
        cell,
      );
    below = await store(parents, (children) =>
      shrink(children, tileSize, (x, y) => media.get(tileKey(set, z + 1, x, y))),
    );
  }
}

function addressOf(cell: string): [x: number, y: number] {
  return cell.split(",").map(Number) as [number, number];
}

/** A source tile, and its part inside the frame, both measured from the frame's corner. */
interface Piece {
  tile: PlacedTile;
  origin: { left: number; top: number };
  inside: Box;
}

function cellsOf({ tiles, scale }: Level, frame: Box, size: number): Cells<Piece> {
  const [left, top] = [Math.round(frame.left / scale), Math.round(frame.top / scale)];
  const width = Math.ceil((frame.right - frame.left) / scale);
  const height = Math.ceil((frame.bottom - frame.top) / scale);
  const cells: Cells<Piece> = new Map();
  for (const tile of tiles) {
    const origin = { left: tile.left - left, top: tile.top - top };
    const inside = {
      left: Math.max(0, origin.left),
      top: Math.max(0, origin.top),
      right: Math.min(width, tile.right - left),
      bottom: Math.min(height, tile.bottom - top),
    };
    if (inside.left >= inside.right || inside.top >= inside.bottom) continue;
    for (let x = Math.floor(inside.left / size); x * size < inside.right; x++) {
      for (let y = Math.floor(inside.top / size); y * size < inside.bottom; y++) {
        append(cells, `${x},${y}`, { tile, origin, inside });
      }
    }
  }
  return cells;
}

async function assemble(pieces: Piece[], x: number, y: number, size: number): Promise<Sharp> {
  const canvas = Buffer.alloc(size * size * 4);
  const [left, top] = [x * size, y * size];
  for (const { tile, origin, inside } of pieces) {
    const pixels = await pixelsOf(tile.source);
    const [from, to] = [Math.max(left, inside.left), Math.min(left + size, inside.right)];
    for (let row = Math.max(top, inside.top); row < Math.min(top + size, inside.bottom); row++) {
      const start = ((row - origin.top) * tile.source.width + from - origin.left) * 4;
      pixels.copy(canvas, ((row - top) * size + from - left) * 4, start, start + (to - from) * 4);
    }
  }
  return fromPixels(canvas, size);
}

async function shrink(
  children: string[],
  size: number,
  read: (x: number, y: number) => Promise<Buffer | null>,
): Promise<Sharp> {
  const quarters = await Promise.all(
    children.map(addressOf).map(async ([x, y]) => ({
      input: (await read(x, y)) ?? undefined,
      left: (x & 1) * size,
      top: (y & 1) * size,
    })),
  );
  const blank = fromPixels(Buffer.alloc(size * size * 16), size * 2);
  // Sharp resizes before it composites, so these are two steps.
  return fromPixels(await blank.composite(quarters).raw().toBuffer(), size * 2).resize(size);
}

function fromPixels(pixels: Buffer, side: number): Sharp {
  return sharp(pixels, { raw: { width: side, height: side, channels: 4 } });
}
