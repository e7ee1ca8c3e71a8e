import type { Floor, GameMap, Point } from "@ggr/domain/content/map";
import { tileBounds } from "@ggr/domain/map/tiles";
import { gameOf } from "@ggr/domain/ids";
import type { Sharp } from "sharp";
import { cached } from "../cache/contentCache";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { type MediaStore, tileKey } from "../media/mediaStore";
import { type Dot, GROUND, PICTURE, sketchOf } from "./rowSketch";
import { getMap, getShapes } from "./service";

/** About this many markers are read, evenly from all of them. */
const MOST_DOTS = 1500;
/** An extra's picture tells what it is, and is no use as a map. */
const EXTRA_BLUR = 4;

async function dotsOn(db: Db, map: GameMap, floor: Floor): Promise<Dot[]> {
  const free = map.categories.filter(({ isExtra }) => !isExtra);
  const colours = new Map(free.map(({ id, color }) => [id, color]));
  const markers = await db
    .selectFrom("markers")
    .select(["x", "y", "categoryId"])
    .where("mapId", "=", map.id)
    .where("floorId", "=", floor.id)
    .where((row) => row(row("position", "%", Math.ceil(map.markerCount / MOST_DOTS) || 1), "=", 0))
    .execute();
  return markers.flatMap(({ x, y, categoryId }) => {
    const color = colours.get(categoryId);
    return color ? [{ at: [x, y], color }] : [];
  });
}

function middleOf(dots: Dot[]): Point {
  const median = (axis: 0 | 1): number =>
    dots.map(({ at }) => at[axis]).sort((a, b) => a - b)[dots.length >> 1] ?? 0.5;
  return [median(0), median(1)];
}

/** The largest part of the floor that fills the frame, as near to `middle` as its edges allow. */
async function fromTiles(
  media: MediaStore,
  floor: Floor,
  set: string,
  middle: Point,
): Promise<Sharp> {
  const { default: sharp } = await import("sharp");
  const shrink = Math.min(floor.width / PICTURE.width, floor.height / PICTURE.height);
  const z = Math.max(0, Math.min(floor.maxZoom, floor.maxZoom - Math.floor(Math.log2(shrink))));
  const tile = tileBounds(floor, { z, x: 0, y: 0 });
  const side = floor.tileSize;
  /** Along one axis, in pixels of that level: the first tile, the tiles' count, and the crop. */
  const along = (share: number, centre: number, wanted: number) => {
    const whole = Math.max(1, Math.floor(side / share));
    const size = Math.min(whole, Math.ceil((wanted * shrink) / 2 ** (floor.maxZoom - z)));
    const start = Math.round(Math.min(Math.max(0, centre * whole - size / 2), whole - size));
    const first = Math.floor(start / side);
    return { first, count: Math.ceil((start + size) / side) - first, from: start % side, size };
  };
  const across = along(tile.right, middle[0], PICTURE.width);
  const down = along(tile.bottom, middle[1], PICTURE.height);

  const tiles: { input: Buffer; left: number; top: number }[] = [];
  for (let row = 0; row < down.count; row++) {
    for (let column = 0; column < across.count; column++) {
      const input = await media.get(tileKey(set, z, across.first + column, down.first + row));
      if (input) tiles.push({ input, left: column * side, top: row * side });
    }
  }
  const raw = { width: across.count * side, height: down.count * side, channels: 4 } as const;
  const joined = await sharp({ create: { ...raw, background: GROUND } })
    .composite(tiles)
    .raw()
    .toBuffer();
  return sharp(joined, { raw })
    .extract({ left: across.from, top: down.from, width: across.size, height: down.size })
    .resize(PICTURE.width, PICTURE.height, { fit: "fill" });
}

async function draw({ db, media }: Context, mapId: string): Promise<Buffer> {
  const map = await getMap(db, mapId);
  const floor = map.floors.find(({ id }) => id === map.openingFloorId) ?? map.floors[0]!;
  const dots = await dotsOn(db, map, floor);
  const set = floor.tileUrlTemplate?.split("/").at(-4);
  const { default: sharp } = await import("sharp");
  const picture = set
    ? await fromTiles(media, floor, set, middleOf(dots))
    : sharp(Buffer.from(sketchOf(floor, await getShapes(db, mapId, []), map.isExtra ? [] : dots)));
  return picture
    .blur(map.isExtra && EXTRA_BLUR)
    .webp({ quality: 78, effort: 2 })
    .toBuffer();
}

/** What a map's row shows: part of its first floor, or for one without a picture, what is on it. */
export function rowPictureOf(context: Context, mapId: string): Promise<Buffer> {
  return cached(context.db, {
    gameId: gameOf(mapId),
    name: `row picture ${mapId}`,
    load: () => draw(context, mapId),
    bytesOf: (bytes) => bytes.length,
  });
}
