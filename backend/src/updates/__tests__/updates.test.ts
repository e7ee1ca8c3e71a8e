import { afterAll, beforeAll, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { plainPicture, publishFiles, startTestServer } from "../../testing";

const article = (kind, date, more = "") =>
  `---\nkind: ${kind}\ntitle: A ${kind}\ndate: ${date}\n${more}\n---\nOpening words.`;

let server;
const list = async (query) => (await server.call("GET /api/updates", { query })).body;
const ids = ({ items }) => items.map(({ game, kind }) => `${game.id} ${kind}`);

beforeAll(async () => {
  server = await startTestServer();
  await publishFiles(server, "moss", {
    "updates/a.md": article("review", "2026-03-01", "score: 8.5"),
    "updates/b.md": article("news", "2026-05-01"),
  });
  await publishFiles(server, "tide", {
    "updates/a.md": article("video", "2026-05-01", "url: https://example.com/watch"),
    "updates/b.md": article("preview", "2025-12-31"),
  });
});
afterAll(() => server.close());

test("updates come newest first, and paging through one day skips none", async () => {
  const seen = [];
  let cursor;
  do {
    const page = await list({ limit: 1, cursor });
    seen.push(...ids(page));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(["tide video", "moss news", "moss review", "tide preview"]);
  expect((await list({ cursor: "nonsense" })).code).toBe("invalid");
});

test("they filter by game and kind, and only an article has its body", async () => {
  expect(ids(await list({ gameId: "tide" }))).toEqual(["tide video", "tide preview"]);
  const [review] = (await list({ gameId: "moss", kind: "review" })).items;
  expect(review).not.toHaveProperty("html");
  const { body } = await server.call("GET /api/updates/:id", { params: { id: review.id } });
  expect(body).toMatchObject({ score: 8.5, html: expect.stringContaining("Opening words.") });
});

test("an unpublished game's updates are hidden", async () => {
  await publishFiles(server, "gone", { "updates/a.md": article("news", "2026-06-01") });
  const [{ id }] = (await list({ gameId: "gone" })).items;
  await unpublishGame(server.context.db, "gone");
  expect(ids(await list())).not.toContain("gone news");
  expect((await list({ gameId: "gone" })).code).toBe("not_found");
  expect((await server.call("GET /api/updates/:id", { params: { id } })).status).toBe(404);
});

test("an update dated in the future waits for its day, and so does its score", async () => {
  const DAY_MS = 86_400_000;
  const tomorrow = new Date(server.context.now().getTime() + DAY_MS).toISOString().slice(0, 10);
  await publishFiles(server, "soon", {
    "updates/a.md": article("review", "2026-01-01", "score: 9"),
    "updates/b.md": article("review", tomorrow, "score: 2"),
  });
  const seen = async () => [
    (await server.call("GET /api/guides", { query: { q: "soon" } })).body.items[0].reviewScore,
    (await list({ gameId: "soon" })).items.length,
    (await server.call("GET /api/updates/:id", { params: { id: "soon~b" } })).status,
  ];
  expect(await seen()).toEqual([9, 1, 404]);
  server.skip(DAY_MS);
  expect(await seen()).toEqual([2, 2, 200]);
});

test("an update's picture is its first that is neither an icon nor a spoiler", async () => {
  const pictures = "![](icon.png)\n\n<details>\n\n![](end.png)\n\n</details>\n\n![](view.png)";
  await publishFiles(server, "shown", {
    "updates/a.md": `${article("news", "2026-01-01")}\n\n${pictures}`,
    "updates/icon.png": await plainPicture(16, 16),
    "updates/end.png": await plainPicture(300, 20),
    "updates/view.png": await plainPicture(301, 20),
  });
  const [{ id, pictureUrl }] = (await list({ gameId: "shown" })).items;
  const { html } = (await server.call("GET /api/updates/:id", { params: { id } })).body;
  expect(html).toMatch(new RegExp(`src="${pictureUrl}"[^>]*width="301"`));
});
