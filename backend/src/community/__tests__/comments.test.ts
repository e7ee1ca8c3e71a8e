import { expect, test } from "vitest";
import type { Member } from "../../testing";
import { PAGE, withCast } from "./cast";

const cast = withCast();
const post = (text: string, as: Member | undefined, params = PAGE) =>
  cast.server.call("POST /api/pages/:id/comments", { params, body: { text } }, as);
const thread = async (query = {}) =>
  (await cast.server.call("GET /api/pages/:id/comments", { params: PAGE, query })).body;

test("members write 1 to 2,000 characters, which stay text, and a resend adds nothing", async () => {
  const { owner } = cast;
  expect((await post("Hello", undefined)).status).toBe(401);
  expect((await post("Hello", owner, { id: "game~none" })).status).toBe(404);
  for (const text of [" \n", "x".repeat(2001)]) expect((await post(text, owner)).status).toBe(400);
  const text = "<b>'; drop table comments; --</b> 🎮".padEnd(2000, "x");
  await Promise.all([post(text, owner), post(text, owner)]);
  const { items } = await thread();
  expect(items).toMatchObject([{ text, userId: owner.id }]);
  expect(JSON.stringify(items)).not.toContain(owner.email);
});

test("a thread is paged newest first, without gaps when it grows meanwhile", async () => {
  const say = async (text: string) => {
    cast.server.skip(5);
    await post(text, cast.owner);
  };
  for (const text of ["a", "b", "c", "d"]) await say(text);
  const first = await thread({ limit: 2 });
  await say("e");
  const rest = await thread({ limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual(["d", "c", "b", "a"]);
  expect(rest.nextCursor).toBeUndefined();
});

test("only its author deletes a comment", async () => {
  const params = { id: (await post("Mine", cast.owner)).body.id };
  const remove = async (as?: Member) =>
    (await cast.server.call("DELETE /api/comments/:id", { params }, as)).status;
  expect([await remove(), await remove(cast.other), await remove(cast.staff)]).toEqual([
    401, 403, 403,
  ]);
  expect([await remove(cast.owner), await remove(cast.owner)]).toEqual([204, 404]);
});

test("reports reach staff, who hide the comment or bring it back", async () => {
  const { server, owner, other, staff, eachRole } = cast;
  const params = { id: (await post("Spam", owner)).body.id };
  const queue = (as?: Member) => server.call("GET /api/review/comments", {}, as);
  const judge = async (hidden: boolean, as?: Member) =>
    (await server.call("PUT /api/review/comments/:id", { params, body: { hidden } }, as)).status;
  for (const as of [other, other, staff])
    await server.call("POST /api/comments/:id/report", { params }, as);

  expect((await eachRole(queue)).map(({ status }) => status)).toEqual([401, 403, 403, 200]);
  expect((await queue(staff)).body.items).toMatchObject([
    { reportCount: 2, pageTitle: "Ashen Gate" },
  ]);
  expect(await eachRole((as) => judge(true, as))).toEqual([401, 403, 403, 204]);
  expect(await thread()).toEqual({ items: [], pageTitle: "Ashen Gate" });
  expect((await queue(staff)).body.items).toEqual([]);
  await judge(false, staff);
  expect((await thread()).items).toHaveLength(1);
  expect((await queue(staff)).body.items).toMatchObject([{ reportCount: 2 }]);
  await judge(false, staff);
  expect((await queue(staff)).body.items).toEqual([]);
});

test("an unpublished game has no thread", async () => {
  await post("Hello", cast.owner);
  await cast.server.context.db.updateTable("games").set({ listed: 0 }).execute();
  expect((await thread()).code).toBe("not_found");
});
