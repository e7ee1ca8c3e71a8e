import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { startSession } from "../../accounts/sessions";
import type { Member } from "../../testing";
import { storeUpload } from "../../uploads/service";
import { MAP, PAGE, SPOT, withCast } from "./cast";

const cast = withCast();
const NOTE = { ...MAP, noteId: "one" };

const saveNote = async (text: string, as?: Member) =>
  (
    await cast.server.call(
      "PUT /api/maps/:id/notes/:noteId",
      { params: NOTE, body: { ...SPOT, text } },
      as,
    )
  ).status;
const notesOf = async (as?: Member) =>
  (await cast.server.call("GET /api/maps/:id/notes", { params: MAP }, as)).body.items?.map(
    ({ text }) => text,
  );
const follow = async (id: string, as: Member) =>
  (await cast.server.call("PUT /api/me/following/:id", { params: { id } }, as)).status;
const profileOf = async (id: string, as?: Member) =>
  (await cast.server.call("GET /api/profiles/:id", { params: { id } }, as)).body;

test("a note is its author's alone, even to one who knows its id", async () => {
  const { server, owner, other, staff, eachRole } = cast;
  expect([await saveNote("", owner), await saveNote("x".repeat(501), owner)]).toEqual([400, 400]);
  await saveNote("First", owner);
  await saveNote("Edited", owner);
  await saveNote("Another's", other);
  await server.call("DELETE /api/maps/:id/notes/:noteId", { params: NOTE }, staff);
  expect(await eachRole(notesOf)).toEqual([undefined, ["Edited"], ["Another's"], []]);
  await server.call("DELETE /api/maps/:id/notes/:noteId", { params: NOTE }, owner);
  expect(await notesOf(owner)).toEqual([]);
});

test("a member's notes on one map are bounded, and can still be edited at the bound", async () => {
  const { server, owner, other } = cast;
  const note = { ...SPOT, mapId: MAP.id, userId: owner.id, text: "n", updatedAt: "" };
  const rows = Array.from({ length: 2000 }, (_, id) => ({ ...note, id: String(id) }));
  await server.context.db.insertInto("notes").values(rows).execute();
  expect([await saveNote("More", owner), await saveNote("Mine", other)]).toEqual([409, 204]);
  await server.context.db
    .updateTable("notes")
    .set({ id: NOTE.noteId })
    .where("id", "=", "0")
    .execute();
  expect(await saveNote("Edited", owner)).toBe(204);
});

test("a profile shows what its owner wrote and who follows, and never an address", async () => {
  const { server, owner, other, eachRole } = cast;
  const body = {
    displayName: "Ash",
    bio: "Completionist",
    platforms: ["pc" as const],
    setup: "A desk",
  };
  await server.call("PATCH /api/me", { body: { ...body, role: "staff" } as typeof body }, owner);
  expect([await follow(owner.id, owner), await follow("nobody", other)]).toEqual([400, 404]);
  expect([await follow(owner.id, other), await follow(owner.id, other)]).toEqual([204, 204]);

  const seen = await eachRole((as) => profileOf(owner.id, as));
  expect(seen[0]).toMatchObject({ ...body, role: "user", followerCount: 1 });
  expect(seen.map(({ isFollowed }) => isFollowed)).toEqual([false, false, true, false]);
  expect(JSON.stringify(seen)).not.toContain("@");
  expect((await profileOf(other.id)).following).toEqual([{ id: owner.id, displayName: "Ash" }]);
  await server.call("DELETE /api/me/following/:id", { params: { id: owner.id } }, other);
  expect((await profileOf(owner.id)).followerCount).toBe(0);
});

test("deletion ends every session, and leaves only unsigned comments and approved markers", async () => {
  const { server, owner, other, staff } = cast;
  const { db, settings } = server.context;
  const secondDevice = { token: await startSession(server.context, owner.id) };
  await saveNote("Secret", owner);
  await follow(owner.id, other);
  await follow(other.id, owner);
  await server.call(
    "POST /api/pages/:id/comments",
    { params: PAGE, body: { text: "A tip" } },
    owner,
  );
  let id = "";
  for (const title of ["Pending", "Approved"]) {
    const imageUrl = await storeUpload(server.context, owner.id, Buffer.from(title));
    const body = { ...SPOT, categoryId: "chests", title, imageUrl };
    ({ id } = (await server.call("POST /api/maps/:id/markers", { params: MAP, body }, owner)).body);
  }
  await server.call("POST /api/review/markers/:id/approve", { params: { id } }, staff);

  const remove = async (confirm: string) =>
    (await server.call("DELETE /api/me", { body: { confirm } }, owner)).status;
  expect([await remove("delete"), await remove("DELETE")]).toEqual([400, 204]);
  expect((await server.call("GET /api/me", {}, secondDevice)).status).toBe(401);
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as "users")
      .selectAll()
      .execute();
    expect(JSON.stringify(rows), name).not.toMatch(new RegExp(`${owner.id}|Secret"|Pending`));
  }
  expect(readdirSync(join(settings.DATA_DIR, "media/uploads"))).toEqual([]);
  expect(
    (await server.call("GET /api/pages/:id/comments", { params: PAGE })).body.items,
  ).toMatchObject([{ text: "A tip", userId: null, displayName: null }]);
  expect((await server.call("GET /api/markers/:id", { params: { id } })).body).toMatchObject({
    title: "Approved",
    authorId: null,
    imageUrl: null,
  });
});
