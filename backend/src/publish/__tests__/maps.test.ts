import { Checklist, GameMap, MapShapes } from "@ggr/domain/content/map";
import sharp from "sharp";
import { expect, test } from "vitest";
import { tileKey } from "../../media/mediaStore";
import { plainPicture } from "../../testing/guideFolder";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();

async function pixel(floor, [z, x, y], [left, top]) {
  const set = floor.tileUrlTemplate.split("/")[5];
  const tile = sharp(await publisher.context().media.get(tileKey(set, z, x, y)));
  expect(await tile.metadata()).toMatchObject({ width: floor.tileSize, height: floor.tileSize });
  const [red, , blue, alpha] = await tile
    .ensureAlpha()
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return alpha === 0 ? "clear" : red > blue ? "red" : "blue";
}

function feature(type, coordinates, properties = {}) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

test("a picture is cut from its top left corner, and is clear past its edge", async () => {
  const game = await publisher.published({
    "maps/m/map.yaml": "image: m.svg",
    "maps/m/m.svg": `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
      <rect width="600" height="300" fill="blue"/><rect x="512" width="88" height="100" fill="red"/></svg>`,
    "maps/m/a.csv": "x,y\n150,150",
  });
  const [floor] = (await game.records("maps"))[0].floors;
  expect(floor).toMatchObject({ width: 600, height: 300, maxZoom: 2 });
  expect(await pixel(floor, [2, 2, 0], [40, 40])).toBe("red");
  expect(await pixel(floor, [2, 2, 0], [120, 40])).toBe("clear");
  expect(await pixel(floor, [2, 0, 1], [40, 20])).toBe("blue");
  expect(await pixel(floor, [0, 0, 0], [140, 10])).toBe("red");
  expect(await pixel(floor, [0, 0, 0], [10, 90])).toBe("clear");
  expect(await game.markers()).toMatchObject([{ x: 0.25, y: 0.5, floorId: "main" }]);
});

test.each([
  [20, 10, 0],
  [256, 256, 0],
  [257, 3, 1],
  [100, 513, 2],
])("a picture of %i x %i ends at level %i", async (width, height, maxZoom) => {
  const game = await publisher.published({
    "maps/m/map.yaml": "image: m.png",
    "maps/m/m.png": await plainPicture(width, height),
  });
  const [floor] = (await game.records("maps"))[0].floors;
  expect(floor.maxZoom).toBe(maxZoom);
  expect(await pixel(floor, [maxZoom, 0, 0], [1, 1])).toBe("blue");
});

test("a folder of tiles keeps its addresses", async () => {
  const game = await publisher.published({
    "maps/m/map.yaml": "floors: [{id: a, tiles: t}]",
    "maps/m/t/0/0/0.png": await plainPicture(64, 64),
    "maps/m/t/1/1/0.png": await plainPicture(30, 64, "red"),
  });
  const [floor] = (await game.records("maps"))[0].floors;
  expect(floor).toMatchObject({ width: 128, tileSize: 64, maxZoom: 1 });
  expect(await pixel(floor, [1, 1, 0], [5, 5])).toBe("red");
  expect(await pixel(floor, [1, 1, 0], [50, 5])).toBe("clear");
});

test("everything on a map is placed in the editor's units, with y pointing up", async () => {
  const game = await publisher.published({
    "maps/m/map.yaml": `
bounds: {left: 0, top: 100, right: 200, bottom: 0}
floors: [{id: 0}, {id: -1, name: Cellar}]
regions: [{name: East, bounds: {left: 100, top: 0, right: 200, bottom: 50}}]
categories: [{name: Keys, icon: key, colour: "#FA0", extra: yes}]
labels: [{text: Ford, x: 20, y: 50, arrowTo: [40, 25]}]
routes: [{name: Run, steps: [a, {marker: b, text: Down}]}]`,
    "maps/m/old_wells.csv": "id,x,y,floor,category\na,50,100,0,keys\nb,50,25,-1.0,",
    "maps/m/more.geojson": JSON.stringify({
      features: [
        feature("Point", [200, 0], { Name: "Corner", category: "Camps" }),
        feature(
          "Polygon",
          [
            [
              [0, 0],
              [200, 0],
              [0, 100],
              [0, 0],
            ],
          ],
          { name: "Fen", showTitle: true, floor: -1 },
        ),
        feature(
          "MultiLineString",
          [
            [
              [0, 0],
              [20, 10],
            ],
            [
              [0, 50],
              [20, 50],
            ],
          ],
          { stroke: "#123456" },
        ),
      ],
    }),
    "checklists/tour.csv": "marker,text,screenshot\nb,First,s.png\nCorner,,s.png",
    "checklists/s.png": await plainPicture(8, 8),
  });
  const [row] = await game.rows("maps");
  const map = GameMap.parse(JSON.parse(row.record));
  const shapes = MapShapes.parse(JSON.parse(row.shapes));
  const [checklist] = (await game.records("checklists")).map((record) => Checklist.parse(record));
  const [a, b] = [`${map.id}~a`, `${map.id}~b`];

  expect(map.floors[0].width / map.floors[0].height).toBe(2);
  expect(map.regions[0].bounds).toEqual({ left: 0.5, top: 0.5, right: 1, bottom: 1 });
  expect(map.categories).toMatchObject([
    { id: "keys", color: "#ffaa00", isExtra: true, markerCount: 1 },
    { name: "Camps", icon: "tent" },
    { name: "Old wells" },
  ]);
  expect(await game.markers()).toMatchObject([
    { title: "Corner", x: 1, y: 1 },
    { id: a, x: 0.25, y: 0, checklistId: null },
    { id: b, y: 0.75, floorId: map.floors[1].id, checklistId: checklist.id },
  ]);
  expect(shapes).toMatchObject({
    zones: [
      {
        title: "Fen",
        showTitle: true,
        polygon: [
          [0, 1],
          [1, 1],
          [0, 0],
        ],
      },
    ],
    lines: [
      { color: "#123456" },
      {
        points: [
          [0, 0.5],
          [0.1, 0.5],
        ],
      },
    ],
    labels: [{ x: 0.1, y: 0.5, arrowTo: [0.2, 0.75] }],
    routes: [
      {
        steps: [
          { markerId: a, order: 1, arrowTo: b },
          { text: "Down", arrowTo: null },
        ],
      },
    ],
  });
  expect(checklist.locations[0].screenshotUrl).toMatch(/^\/media\/\w+\.webp$/);
  expect(checklist.locations[1].screenshotUrl).toBe(checklist.locations[0].screenshotUrl);
});

test("categories that are not listed differ in initials and colour, and bounds can be left out", async () => {
  const rows = Array.from({ length: 30 }, (_, index) => `Kind ${index},${index},-${index}`);
  const game = await publisher.published({ "maps/m/a.csv": ["category,x,y", ...rows].join("\n") });
  const [{ categories }] = await game.records("maps");
  expect(new Set(categories.map(({ initials }) => initials)).size).toBe(30);
  expect(new Set(categories.map(({ color }) => color)).size).toBe(30);
  expect(game.report.problems[0].message).toMatch(/Set "bounds"/);
});

test("a category gets a picture only of what it is", async () => {
  const names = ["Horseshoes", "Hot Springs", "Fairy rings", "Tarot Cards - Swords", "Fire keys"];
  const rows = [...names, "Red orbs", "Bosses", "Towns"].map((name) => `${name},1,1`);
  const game = await publisher.published({ "maps/m/a.csv": ["category,x,y", ...rows].join("\n") });
  const [{ categories }] = await game.records("maps");
  const looks = categories.map(({ icon, initials }) => initials ?? icon);
  expect(looks).toEqual(["skull", "FR", "key", "Ho", "HS", "RO", "TS", "home"]);
  expect(categories[5].color).toBe("#ff6e6e");
  expect(categories.filter(({ isLandmark }) => isLandmark)).toMatchObject([{ name: "Towns" }]);
});

const SHAPED = {
  "maps/m/map.yaml": `
bounds: {left: 0, top: 100, right: 200, bottom: 0}
floors: [{id: a}, {id: b}, {id: c}]
categories:
  - {name: Ore, group: Raw materials, icon: ore.png, hidden: yes, fromZoom: 3}
  - {name: Towns, group: raw_materials, landmark: no}`,
  "maps/m/ore.csv": "x,y,floor,Elevation,_checked by\n1,1,b,40 m,an editor",
  "maps/m/lake.geojson": `{"type": "Polygon", "coordinates":
    [[[0,0],[200,0],[0,100],[0,0]], [[20,10],[40,10],[20,20],[20,10]]]}`,
};

test("editors shape how a map opens, and other columns and holes are kept", async () => {
  const files = { ...SHAPED, "maps/m/ore.png": await plainPicture(300, 300) };
  const game = await publisher.published(files);
  const [row] = await game.rows("maps");
  expect(JSON.parse(row.record)).toMatchObject({
    openingFloorId: "b",
    floors: [{ bounds: { top: 100, right: 200 } }, {}, {}],
    categories: [
      { hiddenAtFirst: true, fromZoom: 3, iconUrl: expect.stringMatching(/^\/media\//) },
      { group: "Raw materials", isLandmark: false },
    ],
  });
  expect(JSON.parse(row.shapes).zones[0].holes.flat(2)).toEqual([0.1, 0.9, 0.2, 0.9, 0.1, 0.8]);
  const [{ details }] = await game.markers();
  expect(JSON.parse(details)).toEqual([{ key: "Elevation", value: "40 m" }]);

  const { changes } = await game.publish({
    ...files,
    "maps/m/map.yaml": `${SHAPED["maps/m/map.yaml"]}\nopeningFloor: c`,
    "maps/m/ore.csv": SHAPED["maps/m/ore.csv"].replace("40", "45"),
  });
  expect(changes).toMatchObject([{ subject: "marker", action: "changed" }]);
  expect((await game.records("maps"))[0].openingFloorId).toBe("c");
});

test("what release 0.1.0 left out of a folder is no update", async () => {
  const game = await publisher.published(SHAPED);
  const { db } = publisher.context();
  const [{ id, record, shapes }] = await game.rows("maps");
  const older = (json) =>
    JSON.stringify(JSON.parse(json), (key, value) =>
      /^(bounds|holes)$/.test(key) ? undefined : value,
    );
  await db.updateTable("markers").set({ details: null }).where("mapId", "=", id).execute();
  await db
    .updateTable("maps")
    .set({ record: older(record), shapes: older(shapes) })
    .where("id", "=", id)
    .execute();
  const publication = db.selectFrom("publications").select("receipt").where("gameId", "=", game.id);
  const stamp = JSON.parse((await publication.executeTakeFirstOrThrow()).receipt);
  await db
    .updateTable("publications")
    .set({ receipt: JSON.stringify({ ...stamp, recipe: "earlier" }) })
    .where("gameId", "=", game.id)
    .execute();
  expect((await game.attempt(SHAPED)).changes).toEqual([]);
  expect((await game.markers())[0].details).toContain("Elevation");
});

test.each([
  [{ "maps/m/map.yaml": "openingFloor: attic" }, /attic/],
  [{ "maps/m/map.yaml": "image: gone.png" }, /"gone.png" is not in the guide folder/],
  [
    { "maps/m/map.yaml": "categories:\n  - name: A\n    color: #ff0000" },
    /yaml:3 "color" .* in quotes/,
  ],
  [
    { "maps/m/map.yaml": "routes:\n  - name: R\n    steps:\n      - lost" },
    /yaml:4 There is no marker/,
  ],
  [
    {
      "maps/m/a.geojson":
        '{"features": [\n\n{"geometry": {"type": "Point", "coordinates": ["a"]}}]}',
    },
    /geojson:3 Feature 1/,
  ],
  [
    { "maps/m/a.csv": "title,x,y\nPot,1,1\nPot,2,2", "checklists/c.csv": "marker\nPot" },
    /c\.csv:2 .*more than one marker/,
  ],
])("%j is refused with its cause", async (files, cause) => {
  expect(await publisher.refusal({ ...GRID, ...files })).toMatch(cause);
});
