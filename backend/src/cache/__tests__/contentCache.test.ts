import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { raiseCatalogueRevision } from "../../db/catalogueRevision";
import { giveWay } from "../../giveWay";
import { encodeJson } from "../../http/jsonReply";
import { MAPPED_GUIDE } from "../../testing/mappedGuide";
import { publishFiles } from "../../testing/publishFiles";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { perCatalogue, perGame } from "../contentCache";
import { gunzipSync } from "node:zlib";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
const change = (gameId) => raiseCatalogueRevision(server.context.db, [gameId]);

it("ends only the changed game's values, and those of the whole catalogue", async () => {
  const { db } = server.context;
  let loads = 0;
  const ofGame = perGame(
    async () => ++loads,
    () => 1,
  );
  const ofAll = perCatalogue(async () => ++loads);
  const read = async () => [await ofGame(db, "a"), await ofGame(db, "b"), await ofAll(db)];
  expect(await Promise.all([read(), read()])).toEqual([
    [1, 2, 3],
    [1, 2, 3],
  ]);
  await change("b");
  expect(await read()).toEqual([1, 4, 5]);
});

it("keeps a game's replies while another game is published", async () => {
  const { db } = server.context;
  await publishFiles(server, "ember", MAPPED_GUIDE);
  const titles = async () =>
    (await server.call("GET /api/guides/:id/pages", { params: { id: "ember" } })).body.items;
  const before = await titles();
  await db.updateTable("pages").set({ title: "Read again" }).execute();
  await publishFiles(server, "other", {
    "guide.yaml": "title: Other",
    "pages/a.md": "# A\n\nText.",
  });
  expect(await titles()).toEqual(before);
  await change("ember");
  expect(await titles()).toMatchObject([{ title: "Read again" }]);
});

it("works a value out again when its game changed during the reading, or the reading failed", async () => {
  const load = vi
    .fn()
    .mockRejectedValueOnce(new Error("down"))
    .mockImplementationOnce(() => change("a").then(() => "half of each"))
    .mockResolvedValue("whole");
  const value = perGame(load, () => 1);
  await expect(value(server.context.db, "a")).rejects.toThrow("down");
  expect(await value(server.context.db, "a")).toBe("whole");
});

it("evicts the least recently used past its budget", async () => {
  const load = vi.fn(async (_db, gameId) => gameId);
  const large = perGame(load, () => 20 * 1024 * 1024);
  for (const gameId of "abcdeafab") await large(server.context.db, gameId);
  expect(load.mock.calls.map(([, gameId]) => gameId).join("")).toBe("abcdefb");
});

it("writes a long or batched list as plain JSON would", async () => {
  const items = Array.from({ length: 1234 }, (_, id) => ({ id, name: `é"${id}` }));
  async function* batches() {
    yield* [[], items.slice(0, 7), [], items.slice(7)];
  }
  const whole = { total: 1, items, absent: undefined, more: [] };
  for (const reply of [whole, { ...whole, items: batches() }]) {
    expect(gunzipSync((await encodeJson(reply)).gzipped!).toString()).toBe(JSON.stringify(whole));
  }
});

it("runs one slice of long work in a turn of the event loop, however much is waiting", async () => {
  const order: string[] = [];
  const work = async (name) => {
    await giveWay();
    order.push(name);
    setImmediate(() => order.push("other"));
  };
  await new Promise((resolve) => setTimeout(resolve, 10));
  await Promise.all(["a", "b", "c"].map(work));
  expect(order.join(" ")).toMatch(/other.* c/);
});

it("lets those who waited for one value go on in turns of their own", async () => {
  let finish;
  const loaded = new Promise((resolve) => (finish = resolve));
  const value = perCatalogue(() => loaded);
  let turn = 0;
  const askers = Array.from({ length: 5 }, () => value(server.context.db).then(() => turn));
  let counting = setImmediate(function count() {
    if (++turn === 50) finish();
    counting = setImmediate(count);
  });
  const turns = await Promise.all(askers);
  clearImmediate(counting);
  expect(new Set(turns).size).toBe(5);
});
