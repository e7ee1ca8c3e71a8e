import { afterAll, beforeAll, expect, test } from "vitest";
import { grant } from "../../testing/grant";
import { publishFiles, startTestServer } from "../../testing/index";
import { MAPPED_GUIDE } from "../../testing/mappedGuide";
import type { TestServer } from "../../testing/testServer";

let server: TestServer;
const list = (id: string) => server.call("GET /api/games/:id/checklists", { params: { id } });
const read = (id: string) => server.call("GET /api/checklists/:id", { params: { id } });

beforeAll(async () => {
  server = await startTestServer();
  await publishFiles(server, "ember", MAPPED_GUIDE);
});
afterAll(() => server.close());

test("a game lists its checklists with their markers and no more", async () => {
  const names = ["shard-1", "shard-2", "shard-3", "shard-4", "shard-6", "secret-1"];
  const locationIds = names.map((name) => `ember~vale~${name}`);
  expect((await list("ember")).body.items).toEqual([
    {
      id: "ember~shards",
      guideId: "ember",
      name: "Shards",
      locationIds,
      lockedIds: locationIds.slice(5),
    },
  ]);
});

test("a location has the checklist's own words, or else its marker's", async () => {
  const { locations } = (await read("ember~shards")).body;
  expect(locations.slice(0, 2)).toMatchObject([
    { title: "Shard 1", text: "Behind the broken pew.", mapName: "Cinder Vale" },
    { title: "Shard 2", text: "On the altar.", screenshotUrl: locations[0]!.screenshotUrl },
  ]);
  expect(locations[4]).toMatchObject({ floorName: "Caves", screenshotUrl: null });
});

test("a location that is a map extra gives nothing of its marker away", async () => {
  const { locations } = (await read("ember~shards")).body;
  expect(locations[5]).toMatchObject({
    isLocked: true,
    title: "Secrets",
    text: "",
    floorName: null,
  });
});

test("a member with the extras gets them, and a guest who asks next does not", async () => {
  const member = await server.addMember();
  await grant(server.context, member.id, "mapexplorer");
  const input = { params: { id: "ember~shards" } };
  const { body } = await server.call("GET /api/checklists/:id", input, member);
  expect(body.lockedIds).toEqual([]);
  expect(body.locations[5]).toMatchObject({ title: "False wall", text: "Strike it twice." });
  expect((await read("ember~shards")).body.locations[5].title).toBe("Secrets");
});

test("a checklist longer than one query keeps its order", async () => {
  const names = Array.from({ length: 5200 }, (_, n) => `m${5200 - n}`);
  await publishFiles(server, "long", {
    "guide.yaml": "title: Long",
    "maps/all/map.yaml": "name: All\nbounds: { left: 0, top: 0, right: 1, bottom: 1 }",
    "maps/all/seeds.csv": `id,title,x,y\n${names.map((name) => `${name},${name},0,0`).join("\n")}`,
    "checklists/seeds.csv": `marker\n${names.join("\n")}`,
  });
  expect((await read("long~seeds")).body.locations.map(({ title }) => title)).toEqual(names);
});

test("unknown and unpublished games have no checklists to show", async () => {
  await publishFiles(server, "hidden", MAPPED_GUIDE);
  await server.context.db
    .updateTable("games")
    .set({ listed: 0 })
    .where("id", "=", "hidden")
    .execute();
  const replies = await Promise.all([
    list("hidden"),
    read("hidden~shards"),
    list("no"),
    read("no"),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
