import { afterAll, beforeAll, expect, test } from "vitest";
import { raiseCatalogueRevision } from "../../db/catalogueRevision";
import { publishFiles, startTestServer } from "../../testing";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const publish = (id, pages) => publishFiles(server, id, { "guide.yaml": `title: ${id}`, ...pages });
const search = (id, q) =>
  server.call("GET /api/guides/:id/search", { params: { id }, query: { q } });
const titles = async (id, q) => (await search(id, q)).body.items.map(({ title }) => title);

test("search gives the best pages of one guide, each of which can be opened", async () => {
  await publish("vale", {
    "pages/1.md": "# Gate\n\nThe road to the **Café** Belfry & its <bells>.",
    "pages/2.md": "# The Belfry\n\nA cafe stands here.",
    "pages/3.md": "# 钩子\n\n按住右键发射钩子。",
  });
  await publish("other", { "pages/1.md": "# Belfry\n\nAnother cafe." });

  const { body } = await search("vale", "BELFRY café");
  expect(body.items.map(({ title }) => title)).toEqual(["The Belfry", "Gate"]);
  expect(body.items[1].snippet).toContain("The road to the Café Belfry & its");
  const page = await server.call("GET /api/pages/:id", { params: { id: body.items[0].pageId } });
  expect(page.body).toMatchObject({ guideId: "vale", order: 2, title: "The Belfry" });
  expect(await titles("vale", "右键")).toEqual(["钩子"]);
  expect(await titles("vale", "")).toEqual([]);
});

test("search follows a new edition at once", async () => {
  await publish("salt", { "pages/1.md": "# Stair\n\nBring a rope." });
  expect(await titles("salt", "rope")).toEqual(["Stair"]);
  await publish("salt", { "pages/1.md": "# Stair\n\nBring a ladder." });
  expect([await titles("salt", "rope"), await titles("salt", "ladder")]).toEqual([[], ["Stair"]]);
});

test("an overlong query is refused", async () => {
  expect((await search("vale", "x".repeat(201))).status).toBe(400);
});

test("an unpublished guide has no contents, pages or search", async () => {
  await publish("gone", { "pages/1.md": "# Secret\n\nHidden words." });
  const [{ pageId }] = (await search("gone", "hidden")).body.items;
  const { db } = server.context;
  await db.updateTable("games").set({ listed: 0 }).where("id", "=", "gone").execute();
  await raiseCatalogueRevision(db, ["gone"]);

  const replies = await Promise.all([
    search("gone", "hidden"),
    server.call("GET /api/guides/:id/pages", { params: { id: "gone" } }),
    server.call("GET /api/pages/:id", { params: { id: pageId } }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});
