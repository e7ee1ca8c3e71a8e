import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pMap from "p-map";
import { contentHash, type MediaStore, tileKey } from "../../media/mediaStore";
import type { Build } from "../build";
import { joinPath } from "../folder/guideFolder";
import { LIMITS } from "../limits";
import { Fault, type Place, quote } from "../problems";
import { decoding, inspect, type Source } from "./decode";
import { inParallel } from "./pictures";

export interface TileSet {
  /** The hash that names it in the media store. */
  set: string;
  width: number;
  height: number;
  tileSize: number;
  maxZoom: number;
}

type Address = [z: number, x: number, y: number];

export const TILE_SIZE = 256;
const TILE_FILE = /(?:^|\/)(\d{1,2})\/(\d+)\/(\d+)\.(?:png|jpe?g|webp)$/i;
const DEEPEST_ZOOM = 20;
const WEBP = { quality: 80, effort: 1 };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const MAP_LIMITS = { bytes: LIMITS.mapPictureBytes, pixels: LIMITS.mapPicturePixels };
const TILE_LIMITS = { bytes: LIMITS.pictureBytes, pixels: 1024 * 1024 };
const WRITES_AT_ONCE = 16;

/** Plans the cutting of one picture into every level of tiles. */
export async function tilesFromPicture(
  { folder, pictures }: Build,
  file: string,
): Promise<TileSet> {
  const source = await inspect(folder, file, MAP_LIMITS);
  const { width, height, hash } = source;
  const maxZoom = Math.max(0, Math.ceil(Math.log2(Math.max(width, height) / TILE_SIZE)));
  const tiles = { set: hash, width, height, tileSize: TILE_SIZE, maxZoom };
  pictures.add({
    key: tileKey(hash, 0, 0, 0),
    sources: [source],
    run: (media) => cut(source, tiles, media),
  });
  return tiles;
}

/** Plans the copying of a z/x/y folder. The floor is the square that tile 0/0/0 covers. */
export async function tilesFromFolder(
  { folder, pictures }: Build,
  reference: string,
  bases: string[],
  place: Place,
): Promise<TileSet> {
  const files = bases
    .map((base) => folder.under(joinPath(base, reference), TILE_FILE))
    .find((found) => found.length > 0);
  const tiles = await inParallel(files ?? [], async (file) => ({
    address: addressOf(file),
    source: await inspect(folder, file, TILE_LIMITS),
  }));
  const top = tiles.find(({ address }) => address[0] === 0);
  if (!top) {
    throw new Fault(place, `${quote(reference)} must be a folder of z/x/y tiles, from 0/0/0.`);
  }
  const tileSize = top.source.width;
  const maxZoom = tiles.reduce((deepest, { address }) => Math.max(deepest, address[0]), 0);
  const set = contentHash(JSON.stringify(tiles.map((tile) => [tile.address, tile.source.hash])));
  for (const { source } of tiles) {
    if (source.width > tileSize || source.height > tileSize) {
      throw new Fault(source, `A tile must fit the ${tileSize} x ${tileSize} pixels of 0/0/0.`);
    }
  }
  pictures.add({
    key: tileKey(set, 0, 0, 0),
    sources: tiles.map(({ source }) => source),
    run: (media) =>
      storeTiles(media, set, tiles, ({ source }) => {
        const padding = { right: tileSize - source.width, bottom: tileSize - source.height };
        const square = source.open().extend({ ...padding, background: TRANSPARENT });
        return decoding(source, square.webp(WEBP).toBuffer());
      }),
  });
  const side = tileSize * 2 ** maxZoom;
  return { set, width: side, height: side, tileSize, maxZoom };
}

function addressOf(file: string): Address {
  const [z = 0, x = 0, y = 0] = (TILE_FILE.exec(file) ?? []).slice(1).map(Number);
  if (z <= DEEPEST_ZOOM && Math.max(x, y) < 2 ** z) return [z, x, y];
  throw new Fault({ file }, `Levels run to ${DEEPEST_ZOOM}, and level z has 2^z tiles each way.`);
}

async function cut(source: Source, tiles: TileSet, media: MediaStore): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), "guide-tiles-"));
  const output = join(scratch, "tiles");
  try {
    const pyramid = source
      .open()
      .toColourspace("srgb")
      .ensureAlpha()
      .webp(WEBP)
      .tile({ layout: "google", size: TILE_SIZE, skipBlanks: -1, background: TRANSPARENT });
    await decoding(source, pyramid.toFile(output));
    await storeTiles(media, tiles.set, everyTile(tiles), ({ address: [z, x, y] }) =>
      readFile(join(output, `${z}/${y}/${x}.webp`)),
    );
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

function everyTile({ width, height, maxZoom }: TileSet): { address: Address }[] {
  const tiles: { address: Address }[] = [];
  for (let z = 0; z <= maxZoom; z++) {
    const covered = TILE_SIZE * 2 ** (maxZoom - z);
    for (let x = 0; x * covered < width; x++) {
      for (let y = 0; y * covered < height; y++) tiles.push({ address: [z, x, y] });
    }
  }
  return tiles;
}

/** Level 0 goes last, as the proof that the set is whole. */
async function storeTiles<Tile extends { address: Address }>(
  media: MediaStore,
  set: string,
  tiles: Tile[],
  bytesOf: (tile: Tile) => Promise<Buffer>,
): Promise<void> {
  for (const isTop of [false, true]) {
    await pMap(
      tiles.filter(({ address }) => (address[0] === 0) === isTop),
      async (tile) => media.put(tileKey(set, ...tile.address), await bytesOf(tile)),
      { concurrency: WRITES_AT_ONCE },
    );
  }
}
