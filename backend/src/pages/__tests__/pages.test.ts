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

const wordingAt = (id, revision) =>
  server.call("GET /api/pages/:id/wording", { params: { id }, query: { revision } });
const contentsOf = async (id) =>
  (await server.call("GET /api/guides/:id/pages", { params: { id } })).body.items;

test("every revision's wording is kept, so that what is new can be told from any of them", async () => {
  const editions = ["One.\n\nTwo words.", "One.\n\nTwo\nwords.\n\nThree.", "One.\n\nTwo words."];
  const seen = [];
  for (const text of [...editions, "Four."]) {
    await publish("kept", { "pages/1.md": `# Gate\n\n${text}` });
    seen.push((await contentsOf("kept"))[0]);
  }
  const [first, second, third, last] = await Promise.all(
    seen.map(async ({ id, revision }) => (await wordingAt(id, revision)).body.paragraphs),
  );
  expect([second.slice(0, 2), second.length, third, last.length]).toEqual([first, 3, first, 1]);
  expect((await wordingAt(seen[0].id, "never")).status).toBe(404);
});

test("the top of a chapter that was merged away is found, even without its heading", async () => {
  const text = (name, count) =>
    Array.from({ length: count }, (_, n) => `${name} ${n}.`).join("\n\n");
  const [yard, crypt] = [text("Cross the yard", 30), text("Down the crypt", 5)];
  await publish("joined", {
    "pages/a.md": `# Yard\n\n${yard}`,
    "pages/b.md": `# Crypt\n\n${crypt}`,
  });
  const [kept, { id: pageId, title, order }] = await contentsOf("joined");
  await publish("joined", { "pages/a.md": `# Yard\n\n${yard}\n\n${crypt}` });
  const query = { pageId, title, order };
  const { body } = await server.call("GET /api/guides/:id/place", {
    params: { id: "joined" },
    query,
  });
  expect(body).toEqual({ pageId: kept.id, anchor: expect.stringMatching(/^1 31 /) });
});
