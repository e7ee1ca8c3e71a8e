import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pMap from "p-map";
import { type MediaStore, tileKey } from "../../media/mediaStore";
import type { Build } from "../build";
import { LIMITS } from "../limits";
import { decoding, inspect, type Source } from "./decode";

export interface TileSet {
  /** The hash that names it in the media store. */
  set: string;
  width: number;
  height: number;
  tileSize: number;
  maxZoom: number;
  /** The set that the same files make when left whole, and where this one starts in it. */
  cutFrom?: { set: string; left: number; top: number };
}

type Address = [z: number, x: number, y: number];

export const TILE_SIZE = 256;
export const TILE_WEBP = { quality: 80, effort: 1 };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const MAP_LIMITS = { bytes: LIMITS.mapPictureBytes, pixels: LIMITS.mapPicturePixels };
const WRITES_AT_ONCE = 16;

/** Plans the cutting of one picture into every level of tiles. */
export async function tilesFromPicture(build: Build, file: string): Promise<TileSet> {
  const source = await inspect(build, file, MAP_LIMITS);
  const { width, height, hash } = source;
  const maxZoom = levelsFor(width, height, TILE_SIZE);
  const tiles = { set: hash, width, height, tileSize: TILE_SIZE, maxZoom };
  build.pictures.add({
    key: tileKey(hash, 0, 0, 0),
    sources: [source],
    run: (media) => cut(source, tiles, media),
  });
  return tiles;
}

/** The level at which a picture is at full size, when level 0 is one tile. */
export function levelsFor(width: number, height: number, tileSize: number): number {
  return Math.max(0, Math.ceil(Math.log2(Math.max(width, height) / tileSize)));
}

async function cut(source: Source, tiles: TileSet, media: MediaStore): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), "guide-tiles-"));
  const output = join(scratch, "tiles");
  try {
    const pyramid = source
      .open()
      .toColourspace("srgb")
      .ensureAlpha()
      .webp(TILE_WEBP)
      .tile({ layout: "google", size: TILE_SIZE, skipBlanks: -1, background: TRANSPARENT });
    await decoding(source, pyramid.toFile(output));
    // Level 0 goes last, as the proof that the set is whole.
    const [top, ...others] = everyTile(tiles);
    const store = async ([z, x, y]: Address): Promise<void> =>
      media.put(tileKey(tiles.set, z, x, y), await readFile(join(output, `${z}/${y}/${x}.webp`)));
    await pMap(others, store, { concurrency: WRITES_AT_ONCE });
    await store(top as Address);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

function everyTile({ width, height, maxZoom }: TileSet): Address[] {
  const tiles: Address[] = [];
  for (let z = 0; z <= maxZoom; z++) {
    const covered = TILE_SIZE * 2 ** (maxZoom - z);
    for (let x = 0; x * covered < width; x++) {
      for (let y = 0; y * covered < height; y++) tiles.push([z, x, y]);
    }
  }
  return tiles;
}
