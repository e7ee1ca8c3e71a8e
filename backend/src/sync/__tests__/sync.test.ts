import { afterEach, beforeEach, expect, test } from "vitest";
import { grant } from "../../testing/grant";
import { type Member, startTestServer, type TestServer } from "../../testing/testServer";

let server: TestServer;
let member: Member;
beforeEach(async () => {
  server = await startTestServer();
  member = await server.addMember();
  await grant(server.context, member.id, "premium");
});
afterEach(() => server.close());

const tick = (updatedAt, value = true, id = "game~map~a") => ({
  kind: "found",
  id,
  updatedAt,
  value,
});
const sync = (changes, cursor = "", as = member) =>
  server.call("POST /api/sync", { body: { userId: as.id, cursor, changes } }, as);

test("the latest change wins, removals included, and the loser is told", async () => {
  await sync([tick(100)]);
  const { cursor } = (await sync([tick(300, null)])).body;
  expect((await sync([tick(200)], cursor)).body).toEqual({
    records: [tick(300, null)],
    cursor,
    startedOver: false,
    more: false,
  });
});

test("a clock far in the future cannot freeze a record", async () => {
  await sync([tick(Date.UTC(2090, 0))]);
  server.skip(1000);
  const { body } = await sync([tick(server.context.now().getTime(), null)]);
  expect(body.records).toMatchObject([{ value: null }]);
});

test("a long history comes in pages, whole", async () => {
  for (let batch = 0; batch < 3; batch++) {
    await sync(Array.from({ length: 1000 }, (_, index) => tick(1, true, `g~m~${batch}-${index}`)));
  }
  const first = (await sync([])).body;
  const second = (await sync([], first.cursor)).body;
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...first.records, ...second.records].map(({ id }) => id)).size).toBe(3000);
});

test("release 0.1.0 is told to update, and nothing of its request is taken", async () => {
  expect(await sync([tick(100)], 0)).toMatchObject({
    status: 426,
    body: { code: "update_required" },
  });
  expect((await sync([])).body.records).toEqual([]);
});

test("a kind from a later release is kept and handed on", async () => {
  const rating = { kind: "rating@r2", id: "game", updatedAt: 5, value: { stars: 4 } };
  await sync([rating]);
  expect((await sync([])).body.records).toEqual([rating]);
});

test("a guest's place joins the account's only if it is further, whatever their times", async () => {
  const at = (order, updatedAt, joined?) => ({
    kind: "position",
    id: "game",
    updatedAt,
    value: { pageId: `game~${order}`, title: "", order, anchor: "", neighbourIds: [], joined },
  });
  await sync([at(47, 100)]);
  expect((await sync([at(2, 200, true)])).body.records).toEqual([at(47, 100)]);
  expect((await sync([at(60, 50, true)])).body.records).toEqual([at(60, 101)]);
  expect((await sync([at(3, 300)])).body.records).toEqual([at(3, 300)]);
});

test("a member's oldest devices are forgotten, and only have to start over", async () => {
  const { cursor } = (await sync([tick(100)])).body;
  for (let device = 0; device < 50; device++) {
    server.skip(1);
    await sync([]);
  }
  expect((await sync([], cursor)).body).toMatchObject({ startedOver: true, records: [tick(100)] });
});

test("a lapse stops syncing and deletes nothing", async () => {
  await sync([tick(100)]);
  server.skip(31 * 24 * 3_600_000);
  expect((await sync([])).body.code).toBe("premium_required");
  await grant(server.context, member.id, "legend");
  expect((await sync([])).body.records).toEqual([tick(100)]);
});

test("members see only their own, and cannot write another's", async () => {
  const other = await server.addMember();
  await grant(server.context, other.id, "legend");
  await sync([tick(100)]);
  expect((await sync([], "", other)).body.records).toEqual([]);
  expect((await sync([tick(200, null)], "", { ...other, id: member.id })).status).toBe(403);
});

test("a value that does not fit its kind is refused", async () => {
  expect((await sync([tick(100, "yes")])).status).toBe(400);
});
