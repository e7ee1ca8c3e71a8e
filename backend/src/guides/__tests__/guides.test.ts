import type { InputOf } from "@ggr/domain/api/index";
import { GUIDE_SORTS, guideEntry } from "@ggr/domain/guides/guideOrder";
import { Listing } from "@ggr/domain/listing/listing";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { publishFiles, startTestServer, type TestServer } from "../../testing";

let server: TestServer;
const PAGE = { "pages/start.md": "# Start\n\nGo north." };
const map = (...ids: string[]) => ({
  "maps/vale/map.yaml": "name: Cinder Vale\nbounds: { left: 0, top: 0, right: 9, bottom: 9 }",
  "maps/vale/chests.csv": [
    "id,title,x,y",
    ...ids.map((id) => `${id},Chest ${id},${id},${id}`),
  ].join("\n"),
});

const list = async (query: InputOf<"GET /api/guides">["query"]) =>
  (await server.call("GET /api/guides", { query })).body;
const ids = async (query: InputOf<"GET /api/guides">["query"]) =>
  (await list(query)).items.map(({ id }) => id);

describe("the lists", () => {
  beforeAll(async () => {
    server = await startTestServer();
    const games = {
      ten: "title: Dark Souls 10\npublisher: Zenith\nreleaseDate: 2020-01-01",
      two: "title: Dark Souls 2\npublisher: Ábaco\nreleaseDate: 2024-05-01",
      juice: "title: 100% Juice",
      poke: "title: Pokémon 游戏\npublisher: mango\nreleaseDate: 1999-01-01",
    };
    for (const [id, yaml] of Object.entries(games)) {
      await publishFiles(server, id, { "guide.yaml": yaml, ...PAGE });
      server.skip(1000);
    }
    await publishFiles(server, "atlas", {
      "guide.yaml": "title: Atlas\npublisher: Zenith",
      ...map("1", "2"),
    });
  });
  afterAll(() => server.close());

  test.each([
    [undefined, ["atlas", "poke", "juice", "two", "ten"]],
    ["title", ["juice", "atlas", "two", "ten", "poke"]],
    ["releaseDate", ["two", "ten", "poke", "juice", "atlas"]],
    ["publisher", ["two", "poke", "atlas", "ten", "juice"]],
  ] as const)("sort %s, with the game that has no pages", async (sort, order) => {
    expect(await ids({ sort })).toEqual(order);
  });

  test.each([
    ["SOULS dark", ["two", "ten"]],
    ["pokemon", ["poke"]],
    ["游戏", ["poke"]],
    ["abaco", ["two"]],
    ["%", ["juice"]],
    ["_", []],
    ["d_rk", []],
    ["' or 1=1 --", []],
  ])("search for %s", async (q, found) => expect(await ids({ q })).toEqual(found));

  test("a search without matches offers a near spelling", async () => {
    expect(await list({ q: "pokemno" })).toEqual({ items: [], total: 0, suggestion: "pokemon" });
  });

  test.each(GUIDE_SORTS)("pages by %s are in the order that the device works out", async (sort) => {
    const first = await list({ sort, limit: 3 });
    const second = await list({ sort, limit: 3, cursor: first.nextCursor });
    const rows = [...first.items, ...second.items];
    expect([rows.length, second.nextCursor]).toEqual([5, undefined]);
    expect(new Listing(rows.map((row) => guideEntry(row, sort))).find("").items).toEqual(rows);
  });

  test("a bad sort, limit, search or cursor is refused", async () => {
    const { nextCursor } = await list({ sort: "title", limit: 1 });
    const queries = [
      "sort=size",
      "limit=201",
      `q=${"a".repeat(201)}`,
      "cursor=x",
      `cursor=${nextCursor}`,
    ];
    for (const query of queries) {
      const reply = await server.app.inject(`/api/guides?${query}`);
      expect([reply.statusCode, reply.json().code]).toEqual([400, "invalid"]);
    }
  });

  test.each(["", "cinder", "atlas vale", "zenith"])("a map row is found by '%s'", async (q) => {
    const { body } = await server.call("GET /api/maps", { query: { q } });
    expect(body.items).toMatchObject([{ id: "atlas~vale", gameTitle: "Atlas", markerCount: 2 }]);
  });
});

describe("updates", () => {
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  const publish = (id: string, files: Record<string, string>) => {
    server.skip(1000);
    return publishFiles(server, id, files);
  };

  test("only a content change moves a guide to the top", async () => {
    await publish("old", PAGE);
    await publish("new", PAGE);
    await publish("old", { ...PAGE, "guide.yaml": "title: Renamed" });
    expect(await ids({})).toEqual(["new", "old"]);
    expect(await ids({ q: "renamed" })).toEqual(["old"]);
    await publish("old", { "pages/start.md": "# Start\n\nGo south." });
    expect(await ids({})).toEqual(["old", "new"]);
  });

  test("the history is paged, newest first, and links only to what still exists", async () => {
    await publish("saga", PAGE);
    await publish("saga", { ...PAGE, "pages/tomb.md": "# Tomb\n\nDig." });
    const params = { id: "saga" };
    const read = async (cursor?: string) =>
      (await server.call("GET /api/guides/:id/changes", { params, query: { limit: 1, cursor } }))
        .body;
    expect((await read()).items[0]?.changes).toMatchObject([
      { action: "added", targetId: "saga~tomb" },
    ]);

    await publish("saga", PAGE);
    const latest = await read();
    const earlier = await read(latest.nextCursor);
    expect(latest.items[0]?.changes).toMatchObject([{ action: "removed", title: "Tomb" }]);
    expect(earlier).toMatchObject({ items: [{ changes: [{ action: "added", targetId: null }] }] });
    expect(earlier.nextCursor).toBeUndefined();
  });

  test("a marker counts as removed only while it is gone", async () => {
    const removed = async () =>
      (await server.call("GET /api/maps/:id/removed-markers", { params: { id: "cave~vale" } })).body
        .items;
    await publish("cave", map("1", "2"));
    await publish("cave", map("1"));
    expect(await removed()).toEqual(["cave~vale~2"]);
    await publish("cave", map("1", "2"));
    expect(await removed()).toEqual([]);
  });

  test("an unpublished game leaves every route at once", async () => {
    await publish("gone", { ...PAGE, ...map("1") });
    const paths = ["guides/gone", "guides/gone/changes", "maps/gone~vale/removed-markers"];
    const look = async () => [
      ...(await Promise.all(
        paths.map(async (path) => (await server.app.inject(`/api/${path}`)).statusCode),
      )),
      (await list({ q: "gone" })).total,
      (await server.call("GET /api/maps", { query: { q: "gone" } })).body.total,
      (await list({ q: "gonne" })).suggestion,
    ];
    expect(await look()).toEqual([200, 200, 200, 1, 1, "gone"]);
    await unpublishGame(server.context.db, "gone");
    expect(await look()).toEqual([404, 404, 404, 0, 0, undefined]);
  });
});
