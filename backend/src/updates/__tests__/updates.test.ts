import { afterAll, beforeAll, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { publishFiles, startTestServer } from "../../testing";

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
