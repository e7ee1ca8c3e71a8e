import { MarkerTable } from "@ggr/domain/map/markerTable";
import { tileUrl } from "@ggr/domain/map/tiles";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { raiseCatalogueRevision } from "../../db/catalogueRevision";
import { plainPicture, publishFiles, startTestServer, type TestServer } from "../../testing";

const VALE = { params: { id: "ember~vale" } };
const VAULT = { params: { id: "ember~vault" } };
const MAP_READS = [
  "GET /api/maps/:id/markers",
  "GET /api/maps/:id/marker-table",
  "GET /api/maps/:id/zones",
  "GET /api/maps/:id/shapes",
] as const;

let server: TestServer;

async function tile(map: typeof VALE, z = 0, x = 0, y = 0) {
  const { body } = await server.call("GET /api/maps/:id", map);
  return tileUrl(body.tileUrlTemplate!, { z, x, y });
}

beforeAll(async () => {
  server = await startTestServer();
  const marsh = [
    [0, 0],
    [300, 0],
    [300, 150],
    [0, 0],
  ];
  await publishFiles(server, "ember", {
    "guide.yaml": "title: Ember",
    "pages/1.md": "# Start\n\nNothing yet.",
    "pages/2.md": "# Belfry\n\nRing [the bell](marker:bell).",
    "maps/vale/map.yaml": `name: Vale
floors: [{ id: main, name: Main, image: main.png }]
categories: [{ id: bells, name: Bells }, { id: secrets, name: Secrets, extra: true }]
routes: [{ id: tour, name: Tour, steps: [bell, hoard, gong] }]`,
    "maps/vale/main.png": await plainPicture(600, 300, "#3366aa"),
    "maps/vale/markers.csv": `id,title,category,x,y,description
bell,鐘 🔔,bells,150,150,Behind the pew
hoard,Hoard,secrets,300,30,Under the oak
gong,Gong,bells,600,0,`,
    "maps/vale/zones.geojson": JSON.stringify({
      type: "FeatureCollection",
      features: [
        {
          type: "Feature",
          properties: { title: "Marsh" },
          geometry: { type: "Polygon", coordinates: [marsh] },
        },
      ],
    }),
    "maps/vault/map.yaml":
      "name: Vault\nextra: true\nfloors: [{ id: main, name: Main, image: main.png }]",
    "maps/vault/main.png": await plainPicture(300, 300, "#aa3366"),
    "maps/vault/gold.csv": "id,title,x,y\ncrown,Crown,10,10",
  });
});
afterAll(() => server.close());

describe("a free map", () => {
  it("is listed with its game's other maps", async () => {
    const { body } = await server.call("GET /api/games/:id/maps", { params: { id: "ember" } });
    expect(body.items.map(({ name, isExtra }) => [name, isExtra])).toEqual([
      ["Vale", false],
      ["Vault", true],
    ]);
  });

  it("gives a guest the same markers as a list and as a table", async () => {
    const { items } = (await server.call("GET /api/maps/:id/markers", VALE)).body;
    expect(items).toMatchObject([
      { id: "ember~vale~bell", title: "鐘 🔔", x: 0.25, y: 0.5, status: "approved" },
      { id: "ember~vale~gong", title: "Gong", x: 1, y: 0 },
    ]);
    const table = new MarkerTable((await server.call("GET /api/maps/:id/marker-table", VALE)).body);
    expect([table.count, table.includesExtras]).toEqual([2, false]);
    expect(items.map((_, n) => [table.id(n), table.title(n), ...table.point(n)])).toEqual(
      items.map(({ id, title, x, y }) => [id, title, x, y]),
    );
  });

  it("gives a marker with the pages that mention it", async () => {
    const read = (id: string) => server.call("GET /api/markers/:id", { params: { id } });
    expect((await read("ember~vale~bell")).body).toMatchObject({
      description: "Behind the pew",
      pages: [{ order: 2, title: "Belfry" }],
    });
    expect([(await read("ember~vale~none")).status, (await read("x")).status]).toEqual([404, 404]);
  });

  it("gives its zones", async () => {
    const { items } = (await server.call("GET /api/maps/:id/zones", VALE)).body;
    expect(items).toMatchObject([
      { title: "Marsh", polygon: expect.arrayContaining([[0.5, 0.5]]) },
    ]);
  });

  it("serves its tiles as immutable, and no others", async () => {
    const reply = await server.app.inject(await tile(VALE, 2, 2, 1));
    expect(reply.headers["cache-control"]).toContain("immutable");
    expect(await sharp(reply.rawPayload).metadata()).toMatchObject({ format: "webp", width: 256 });
    const root = await tile(VALE);
    for (const url of [await tile(VALE, 2, 3, 0), root.replace(/0$/, "..%2F0"), `${root}.5`]) {
      expect((await server.app.inject(url)).statusCode).toBe(404);
    }
  });
});

describe("without a pass", () => {
  it("an extra category's markers are withheld, also from routes", async () => {
    const hoard = await server.call("GET /api/markers/:id", { params: { id: "ember~vale~hoard" } });
    expect([hoard.status, hoard.body.code]).toEqual([403, "locked"]);
    const { routes } = (await server.call("GET /api/maps/:id/shapes", VALE)).body;
    expect(routes[0].steps).toMatchObject([
      { markerId: "ember~vale~bell", order: 1, arrowTo: "ember~vale~gong" },
      { markerId: "ember~vale~gong", order: 2, arrowTo: null },
    ]);
    expect(routes[0].lockedSteps).toEqual([2]);
  });

  it.each(MAP_READS)("%s refuses an extra map to guests and members", async (key) => {
    for (const viewer of [undefined, await server.addMember()]) {
      const { status, body } = await server.call(key, VAULT, viewer);
      expect([status, body.code]).toEqual([403, "locked"]);
    }
  });

  it("an extra map's tiles are refused, also at a free map's address", async () => {
    const url = await tile(VAULT);
    expect((await server.app.inject(url)).statusCode).toBe(403);
    expect((await server.app.inject(url.replace("vault", "vale"))).statusCode).toBe(404);
  });
});

it("hides all of an unpublished game, even what it has just served", async () => {
  const url = await tile(VALE);
  await server.context.db.updateTable("games").set({ listed: 0 }).execute();
  await raiseCatalogueRevision(server.context.db, ["ember"]);
  const replies = await Promise.all([
    ...MAP_READS.map((key) => server.call(key, VALE)),
    server.call("GET /api/maps/:id", VALE),
    server.call("GET /api/games/:id/maps", { params: { id: "ember" } }),
    server.call("GET /api/markers/:id", { params: { id: "ember~vale~bell" } }),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  expect((await server.app.inject(url)).statusCode).toBe(404);
});
