import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { up } from "../../db/migrations/010_guide_rows";
import { plainPicture, publishFiles, startTestServer } from "../../testing";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const get = (url) => server.app.inject({ url });
const json = async (url) => (await get(url)).json();
const trophies = (requirement) => ({
  "achievements.csv": [
    "name,platform,requirement",
    ...["ps", "xbox", "pc"].map((platform) => `Win,${platform},${requirement}`),
    "Platinum,ps,All",
  ].join("\n"),
});
const ZONED = {
  "maps/fen/map.yaml": "bounds: { left: 0, top: 0, right: 9, bottom: 9 }",
  "maps/fen/zones.geojson": JSON.stringify({
    type: "Feature",
    properties: { title: "Bog", color: "#00ff00" },
    geometry: {
      type: "Polygon",
      coordinates: [
        [
          [1, 1],
          [8, 1],
          [8, 8],
          [1, 8],
        ],
      ],
    },
  }),
};

test("an achievement on three platforms counts once, in the row and in what changed", async () => {
  await publishFiles(server, "won", trophies("Beat it"));
  const { guide, changes } = await publishFiles(server, "won", trophies("Beat it twice"));
  expect(changes).toMatchObject([{ title: "Win", action: "changed", count: 1 }]);
  expect(guide).toMatchObject({ achievementCount: 2, lastChange: [{ count: 1 }] });
});

test("a game and its maps are found by its other names", async () => {
  const yaml = "title: Resident Evil\notherNames: [Biohazard]\nsummary: Keep the ammo.";
  await publishFiles(server, "evil", { "guide.yaml": yaml, ...ZONED });
  expect((await json("/api/guides?q=biohaz")).items).toMatchObject([{ summary: "Keep the ammo." }]);
  expect((await json("/api/maps?q=biohaz")).items).toMatchObject([{ zoneCount: 1 }]);
});

test("a map's row has its own picture, or else a sketch of what is on it", async () => {
  await publishFiles(server, "atlas", {
    ...ZONED,
    "maps/tiny/map.yaml": "image: a.png",
    "maps/tiny/a.png": await plainPicture(3, 40, "blue"),
    "maps/wide/map.yaml": "image: a.png\nextra: true",
    "maps/wide/a.png": await plainPicture(1500, 700, "red"),
  });
  const strongest = {};
  for (const { name, pictureUrl } of (await json("/api/maps?q=atlas")).items) {
    const means = (await sharp((await get(pictureUrl)).rawPayload).stats()).channels.map(
      ({ mean }) => mean,
    );
    strongest[name] = "rgb"[means.indexOf(Math.max(...means.slice(0, 3)))];
  }
  expect(strongest).toEqual({ Fen: "g", Tiny: "b", Wide: "r" });
  expect((await get("/api/maps/atlas~none/picture")).statusCode).toBe(404);
});

test("the migration mends the counts that release 0.1.0 stored", async () => {
  const { db } = server.context;
  await publishFiles(server, "old", trophies("A"));
  const { guide, changes } = await publishFiles(server, "old", {
    ...trophies("B"),
    ...ZONED,
    "updates/a.md": "---\nkind: review\ndate: 2999-01-01\nscore: 1\n---\nNo.",
  });
  const record = JSON.stringify({ ...guide, achievementCount: 4, reviewScore: 1, lastChange: [] });
  const thrice = JSON.stringify([...changes, changes.at(-1), changes.at(-1)]);
  await db.updateTable("games").set({ record }).where("id", "=", "old").execute();
  await db
    .updateTable("contentUpdates")
    .set({ changes: thrice })
    .where("gameId", "=", "old")
    .execute();
  await db.schema.alterTable("games").dropColumn("nextUpdateOn").execute();
  await up(db);
  server.skip(86_400_000);
  expect(await json("/api/guides/old")).toEqual(guide);
  expect((await json("/api/guides/old/changes")).items).toMatchObject([{ changes }]);
});
