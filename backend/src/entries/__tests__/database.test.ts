import { afterAll, beforeAll, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { publishFiles, startTestServer } from "../../testing";

const FILES = {
  "items.csv": "id,name,category,Damage,Weight\nkey,Rusty Key,Keys,,1\naxe,Axe,Weapons,12,4",
  "creatures.csv": [
    "id,number,name,types,evolvesTo",
    "stray,,Stray,,",
    "kiln,3,Kiln,wood|metal,",
    "sprout,1,Sprout,wood,kiln|reed",
    "reed,2,Reed,wood|water,",
  ].join("\n"),
  "types.csv": "attacker,defender,multiplier\nfire,wood,2\nfire,metal,2\nfire,water,0.5",
  "maps/vale/map.yaml": `name: Vale
bounds: { left: 0, top: 0, right: 10, bottom: 10 }
floors: [{ id: top, name: Surface }, { id: low, name: Caves }]
categories: [{ name: Chests }, { name: Secrets, extra: true }]`,
  "maps/vale/markers.csv": [
    "id,x,y,floor,category,title,item",
    "a,1,1,low,Chests,Under the mill,key",
    "b,2,2,low,Secrets,Behind the waterfall,key",
    "c,3,3,top,Chests,Reed bed,reed",
  ].join("\n"),
};

let server;
const get = async (route, id) => (await server.call(route, { params: { id } })).body;
const names = (rows) => rows.map(({ name }) => name);

beforeAll(async () => {
  server = await startTestServer();
  await publishFiles(server, "moss", FILES);
});
afterAll(() => server.close());

test("records keep the editor's order, and the index goes by number", async () => {
  const { items } = await get("GET /api/games/:id/items", "moss");
  expect(items[1]).toMatchObject({ name: "Axe", stats: [{ value: "12" }, { value: "4" }] });
  expect(names((await get("GET /api/games/:id/creatures", "moss")).items)[0]).toBe("Stray");
  const index = await get("GET /api/games/:id/database", "moss");
  expect(names(index.creatures)).toEqual(["Sprout", "Reed", "Kiln", "Stray"]);
  expect(index.items[0]).toEqual({
    id: "moss~key",
    name: "Rusty Key",
    category: "Keys",
    artUrl: null,
  });
});

test("one route gives an item, or a creature with its branches and both types' matchups", async () => {
  expect(await get("GET /api/entries/:id", "moss~key")).toMatchObject({ kind: "item" });
  expect(await get("GET /api/entries/:id", "moss~kiln")).toMatchObject({
    kind: "creature",
    matchups: [{ type: "fire", multiplier: 4 }],
    chain: [
      { name: "Sprout", stage: 0, from: [] },
      { name: "Reed", stage: 1, from: ["Sprout"] },
      { name: "Kiln", stage: 1, from: ["Sprout"] },
    ],
  });
});

test("locations name marker, floor and map, but say nothing of a locked marker", async () => {
  expect((await get("GET /api/entries/:id/locations", "moss~key")).items).toEqual([
    {
      markerId: "moss~vale~a",
      title: "Under the mill",
      floorName: "Caves",
      mapName: "Vale",
      locked: false,
    },
    { markerId: "moss~vale~b", title: "Secrets", floorName: null, mapName: "Vale", locked: true },
  ]);
  const creature = await get("GET /api/entries/:id/locations", "moss~reed");
  expect(creature.items).toMatchObject([{ title: "Reed bed" }]);
});

test("an unpublished game's database is hidden", async () => {
  await publishFiles(server, "gone", FILES);
  await unpublishGame(server.context.db, "gone");
  for (const [route, id] of [
    ["GET /api/games/:id/items", "gone"],
    ["GET /api/games/:id/creatures", "gone"],
    ["GET /api/games/:id/database", "gone"],
    ["GET /api/entries/:id", "gone~key"],
    ["GET /api/entries/:id/locations", "gone~reed"],
  ]) {
    expect((await get(route, id)).code).toBe("not_found");
  }
});
