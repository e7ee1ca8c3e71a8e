import sharp from "sharp";
import { expect, test } from "vitest";
import { tileKey } from "../../media/mediaStore";
import { plainPicture } from "../../testing/guideFolder";
import { usePublisher } from "./publisher";

const publisher = usePublisher();
const TILE = 64;
const DEEPEST = 2;
const SIDE = TILE * 2 ** DEEPEST;
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };
const WELLS = "title,x,y\nNear,20,30\nFar,90,85";

/** Uneven green and blue ground, with a red dot under each of `WELLS`. */
function ground(width, height, shape = `<rect width="100%" height="100%" fill="url(#g)"/>`) {
  const dot = (x, y) => `<circle cx="${x * width}" cy="${y * height}" r="7" fill="red"/>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="g" x2="0.4" y2="1"><stop stop-color="#0c3"/><stop offset="1" stop-color="#02d"/></linearGradient>
    ${shape}${dot(0.2, 0.3)}${dot(0.9, 0.85)}</svg>`);
}

/** Cuts a picture as the usual tools do. Tiles that the picture does not reach are not written. */
async function cut(width, height, options = {}) {
  const { path = (z, x, y) => `${z}/${x}/${y}`, levels = [0, 1, 2], padding = CLEAR } = options;
  const { fromBottom, left = 0, top = fromBottom ? SIDE - height : 0, shape } = options;
  const square = await sharp({
    create: { width: SIDE, height: SIDE, channels: 4, background: padding },
  })
    .composite([{ input: ground(width, height, shape), left, top }])
    .png()
    .toBuffer();
  const files = {};
  for (const z of levels) {
    const span = SIDE / 2 ** z;
    for (let x = Math.floor(left / span); x * span < left + width; x++) {
      for (let y = Math.floor(top / span); y * span < top + height; y++) {
        const format = padding === CLEAR ? "png" : "jpeg";
        files[`maps/m/t/${path(z, x, fromBottom ? 2 ** z - 1 - y : y)}.${format}`] = await sharp(
          square,
        )
          .extract({ left: x * span, top: y * span, width: span, height: span })
          .resize(TILE)
          .toFormat(format)
          .toBuffer();
      }
    }
  }
  return files;
}

function mapOf(tiles, settings = "tiles: t") {
  const bounds = "bounds: {left: 0, top: 0, right: 100, bottom: 100}";
  return { ...tiles, "maps/m/map.yaml": `${bounds}\n${settings}`, "maps/m/wells.csv": WELLS };
}

/** Whether each marker stands on red, at each level that can show a dot. */
async function expectOnDots(game) {
  const [floor] = (await game.records("maps"))[0].floors;
  const set = floor.tileUrlTemplate.split("/")[5];
  for (const marker of await game.markers()) {
    for (let z = Math.max(0, floor.maxZoom - 2); z <= floor.maxZoom; z++) {
      const scale = 2 ** (floor.maxZoom - z);
      const [x, y] = [marker.x * floor.width, marker.y * floor.height].map((at) =>
        Math.floor(at / scale),
      );
      const key = tileKey(set, z, Math.floor(x / TILE), Math.floor(y / TILE));
      const [red, green, blue] = await sharp(await publisher.context().media.get(key))
        .extract({ left: x % TILE, top: y % TILE, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(red, `${marker.title} at level ${z}`).toBeGreaterThan(Math.max(green, blue));
    }
  }
  return floor;
}

const xml = (width, height) =>
  `<TileMap><BoundingBox minx="0" miny="-${height * 2}" maxx="${width * 2}" maxy="0"/>
  <TileSets><TileSet href="0" units-per-pixel="8" order="0"/></TileSets></TileMap>`;
const ISLAND = '<ellipse cx="50%" cy="50%" rx="45%" ry="45%" fill="url(#g)"/>';

test.each([
  ["fills the square", SIDE, SIDE, {}],
  ["fills part of the square", 171, 150, {}],
  ["lies in the middle of the square", 171, 150, { left: 40, top: 52 }],
  ["has rows from the bottom", 171, 150, { fromBottom: true }],
  ["has one level, with rows from the bottom", 171, 150, { fromBottom: true, levels: [2] }],
  ["starts at level 2", 192, 192, { levels: [2] }],
  ["lacks a level in between", 171, 150, { levels: [0, 2] }],
  ["is named z/x_y", 171, 150, { path: (z, x, y) => `${z}/${x}_${y}` }],
  ["is named tile-z-x-y", 171, 150, { path: (z, x, y) => `tile-${z}-${x}-${y}` }],
  ["is named z/y/x", 171, 150, { path: (z, x, y) => `${z}/${y}/${x}` }],
  [
    "is far down a larger grid",
    171,
    150,
    { path: (z, x, y) => `${z + 9}/${x + 300 * 2 ** z}/${y - 2 ** z}` },
  ],
])("markers land on their ground when the picture %s", async (_, width, height, options) => {
  const game = await publisher.published(mapOf(await cut(width, height, options)));
  expect(await expectOnDots(game)).toMatchObject({ width, height });
  expect(game.report.problems).toEqual([]);
});

test("a template names any order of the numbers, and {-y} counts from the bottom", async () => {
  const tiles = await cut(171, 150, { fromBottom: true, path: (z, x, y) => `r${y} (c${x}).${z}` });
  await expectOnDots(await publisher.published(mapOf(tiles, "tiles: t/r{-y} (c{x}).{z}.png")));
});

test.each([true, false])(
  "tilemapresource.xml gives the size of a ragged picture, and not its rows (from the bottom: %s)",
  async (fromBottom) => {
    const tiles = await cut(171, 150, { fromBottom, shape: ISLAND });
    const game = await publisher.published({
      ...mapOf(tiles),
      "maps/m/t/tilemapresource.xml": xml(171, 150),
    });
    expect(await expectOnDots(game)).toMatchObject({ width: 171, height: 150 });
    expect(game.report.problems).toEqual([]);
  },
);

test("edges that the tiles cannot prove get a warning, which pictureSize ends", async () => {
  const island = await cut(171, 150, { shape: ISLAND });
  const game = await publisher.published(mapOf(island));
  expect(game.report.problems).toMatchObject([{ message: expect.stringContaining("pictureSize") }]);
  const { problems } = await game.publish(mapOf(island, "tiles: t\npictureSize: [171, 150]"));
  expect(problems).toEqual([]);
  await expectOnDots(game);

  const white = await publisher.published(mapOf(await cut(171, 150, { padding: "white" })));
  await expectOnDots(white);
  expect(white.report.problems[0].message).toMatch(/17\d x 15\d pixels/);
});

test("a clear margin in a whole square of tiles is part of the picture", async () => {
  const game = await publisher.published(mapOf(await cut(SIDE, SIDE, { shape: ISLAND })));
  expect(await expectOnDots(game)).toMatchObject({ width: SIDE, height: SIDE });
  expect(game.report.problems).toEqual([]);
});

test("where the tiles cannot tell their row order, map.yaml decides", async () => {
  const [red, blue] = await Promise.all(
    ["red", "blue"].map((fill) => plainPicture(TILE, TILE, fill)),
  );
  const tiles = {
    "maps/m/t/1/0/0.png": blue,
    "maps/m/t/1/1/0.png": blue,
    "maps/m/t/1/0/1.png": red,
    "maps/m/t/1/1/1.png": red,
  };
  const files = (settings) => ({
    ...mapOf(tiles, `tiles: t\n${settings}`),
    "maps/m/t/tilemapresource.xml": "<TileMap/>",
    "maps/m/wells.csv": "x,y\n20,20",
  });
  const game = await publisher.published(files(""));
  expect(game.report.problems).toMatchObject([{ message: expect.stringContaining('"rowsFrom"') }]);
  await expectOnDots(game);
  const fromTop = await game.publish({
    ...files("rowsFrom: top"),
    "maps/m/wells.csv": "x,y\n20,80",
  });
  expect(fromTop.problems).toEqual([]);
  await expectOnDots(game);
});

test("correcting a published map keeps its ticks, and players' notes stay on their ground", async () => {
  const tiles = await cut(192, 128);
  const game = await publisher.published(mapOf(tiles, `tiles: t\npictureSize: [${SIDE}, ${SIDE}]`));
  const before = await game.markers();
  const { db } = publisher.context();
  const spot = { mapId: `${game.id}~m`, floorId: "main", x: 0.375, y: 0.25 };
  const marker = { id: "s", categoryId: "wells", title: "T", description: "", status: "approved" };
  await db
    .insertInto("submissions")
    .values({ ...spot, ...marker, createdAt: "2024" })
    .execute();

  await game.publish(mapOf(tiles));
  await expectOnDots(game);
  await game.publish({ ...mapOf(tiles), "pages/a.md": "Again" });
  expect(await db.selectFrom("submissions").select(["x", "y"]).execute()).toEqual([
    { x: 0.5, y: 0.5 },
  ]);
  // Other bounds move every marker's share of the floor.
  await game.publish({ ...mapOf(tiles), "maps/m/map.yaml": "tiles: t" });
  expect((await game.markers()).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
});

test.each([
  ["tiles: nowhere", /yaml:2 There are no tiles at "nowhere".*template/],
  ["tiles: t/{z}/{x}.png", /has \{z\}, \{x\} and \{y\} once each/],
  ["tiles: t", /b\/0\/0\/0.png: maps\/m\/t\/a\/0\/0\/0.png is tile 0\/0\/0 too/],
])("%j is refused with its cause, and only that", async (settings, cause) => {
  const tile = await plainPicture(8, 8);
  const files = mapOf({ "maps/m/t/a/0/0/0.png": tile, "maps/m/t/b/0/0/0.png": tile }, settings);
  expect((await publisher.refusal(files)).split("\n")).toEqual([expect.stringMatching(cause)]);
});
