import { afterAll, beforeAll, expect, test } from "vitest";
import { type Member, publishFiles } from "../../testing";
import { COMMUNITY_GUIDE } from "../../testing/communityGuide";
import { type LocalMail, startLocalMail } from "../../testing/localMail";
import { storeUpload } from "../../uploads/service";
import { MAP, SPOT, withCast } from "./cast";

let mail: LocalMail;
beforeAll(async () => void (mail = await startLocalMail()));
afterAll(() => mail.close());
const cast = withCast(() => mail.env);

const MARKER = { ...SPOT, categoryId: "chests", title: "Hidden chest" };
const photoOf = (member: Member) => storeUpload(cast.server.context, member.id, Buffer.from("x"));
const submit = (changes = {}) =>
  cast.server.call(
    "POST /api/maps/:id/markers",
    { params: MAP, body: { ...MARKER, ...changes } },
    cast.owner,
  );
const approve = async (id: string, as?: Member) =>
  (await cast.server.call("POST /api/review/markers/:id/approve", { params: { id } }, as)).status;

/** Whether a guest, the owner, another member and staff see the marker, and its photo. */
async function sightings({ id, imageUrl }: { id: string; imageUrl: string | null }) {
  const { server, eachRole } = cast;
  const photo = { params: { id: imageUrl?.split("/").pop() ?? "none" } };
  return {
    listed: await eachRole(async (as) =>
      (await server.call("GET /api/maps/:id/markers", { params: MAP }, as)).body.items.some(
        (row) => row.id === id,
      ),
    ),
    photo: await eachRole(
      async (as) => (await server.call("GET /api/uploads/:id", photo, as)).status === 200,
    ),
  };
}

async function totals() {
  const map = (await cast.server.call("GET /api/maps/:id", { params: MAP })).body;
  const rows = (await cast.server.call("GET /api/maps")).body.items;
  return [map.markerCount, rows[0]?.markerCount, map.categories[0]?.markerCount];
}

test("a marker and its photo are private until staff approve, and then count like any other", async () => {
  const marker = (await submit({ imageUrl: await photoOf(cast.owner) })).body;
  expect(marker.status).toBe("pending");
  expect(await sightings(marker)).toEqual({
    listed: [false, true, false, false],
    photo: [false, true, false, true],
  });
  const open = async (as?: Member) =>
    (await cast.server.call("GET /api/markers/:id", { params: { id: marker.id } }, as)).status;
  expect(await cast.eachRole(open)).toEqual([404, 200, 404, 200]);
  expect(await totals()).toEqual([2, 2, 1]);
  expect(
    (await cast.server.call("GET /api/review/markers", {}, cast.staff)).body.items,
  ).toMatchObject([{ id: marker.id, gameTitle: "Cinder Vale", categoryName: "Chests" }]);

  expect(await cast.eachRole((as) => approve(marker.id, as))).toEqual([401, 403, 403, 204]);
  expect(await approve(marker.id, cast.staff)).toBe(409);
  expect(await sightings(marker)).toEqual({
    listed: [true, true, true, true],
    photo: [true, true, true, true],
  });
  expect(await totals()).toEqual([3, 3, 2]);
});

test("a rejection reaches the author, in their list and by e-mail", async () => {
  const { server, owner, other, staff } = cast;
  const marker = (await submit({ imageUrl: await photoOf(owner) })).body;
  const reject = (reason: string) =>
    server.call(
      "POST /api/review/markers/:id/reject",
      { params: { id: marker.id }, body: { reason } },
      staff,
    );
  expect((await reject(" ")).status).toBe(400);
  await reject("Already on the map");

  const own = async (as: Member) => (await server.call("GET /api/me/markers", {}, as)).body.items;
  expect(await own(owner)).toMatchObject([
    { status: "rejected", rejectReason: "Already on the map" },
  ]);
  expect(await own(other)).toEqual([]);
  expect(Object.values(await sightings(marker)).flat()).not.toContain(true);
  await expect
    .poll(() => mail.inbox, { timeout: 20_000 })
    .toMatchObject([{ to: [owner.email], text: expect.stringContaining("Already on the map") }]);
});

test("a submission must fit the map and the limits, and a resend adds nothing", async () => {
  const wrong = [
    { title: "x".repeat(81) },
    { title: " " },
    { description: "x".repeat(1001) },
    { x: 1.1 },
    { floorId: "attic" },
    { categoryId: "none" },
    { imageUrl: "https://example.com/a.png" },
    { imageUrl: await photoOf(cast.other) },
  ];
  for (const changes of wrong) expect((await submit(changes)).status).toBe(400);
  expect((await submit({ categoryId: "secrets" })).body.code).toBe("locked");
  expect((await submit()).body.id).toBe((await submit()).body.id);
});

test("a resend with another photo keeps that one, and drops the first", async () => {
  const first = (await submit({ imageUrl: await photoOf(cast.owner) })).body;
  const imageUrl = await photoOf(cast.owner);
  await submit({ imageUrl });
  const queue = (await cast.server.call("GET /api/review/markers", {}, cast.staff)).body.items;
  expect(queue).toMatchObject([{ id: first.id, imageUrl }]);
  expect((await sightings(first)).photo).not.toContain(true);
  expect((await submit()).body).toMatchObject({ id: first.id, imageUrl: null });
});

test("an author withdraws a marker until it is approved, and staff remove it after", async () => {
  const { server, owner, staff } = cast;
  const withdraw = async ({ id }) =>
    (await server.call("DELETE /api/me/markers/:id", { params: { id } }, owner)).status;
  const verdicts = async () => (await server.call("GET /api/me/verdicts", {}, owner)).body;
  const withdrawn = (await submit({ imageUrl: await photoOf(owner) })).body;
  expect([await withdraw(withdrawn), await approve(withdrawn.id, staff)]).toEqual([204, 404]);
  expect(Object.values(await sightings(withdrawn)).flat()).not.toContain(true);

  const marker = (await submit({ imageUrl: await photoOf(owner) })).body;
  expect(await verdicts()).toEqual({ items: [], moreToCome: true });
  await approve(marker.id, staff);
  expect([await withdraw(marker), await totals()]).toEqual([409, [3, 3, 2]]);
  expect(await verdicts()).toMatchObject({ items: [{ status: "approved" }], moreToCome: false });
  await server.call("POST /api/me/verdicts/seen", { body: { ids: [marker.id] } }, owner);
  expect((await verdicts()).items).toEqual([]);

  const removal = { params: { id: marker.id }, body: { reason: "Patched out" } };
  await server.call("POST /api/review/markers/:id/remove", removal, staff);
  expect(Object.values(await sightings(marker)).flat()).not.toContain(true);
  expect(await totals()).toEqual([2, 2, 1]);
  expect((await verdicts()).items).toMatchObject([{ rejectReason: "Patched out" }]);
});

test("approved markers and notes survive a publish, even one that drops their category for a while", async () => {
  const { server, owner, staff } = cast;
  const marker = (await submit()).body;
  await approve(marker.id, staff);
  const params = { ...MAP, noteId: "one" };
  await server.call(
    "PUT /api/maps/:id/notes/:noteId",
    { params, body: { ...SPOT, text: "Here" } },
    owner,
  );

  await publishFiles(server, "game", {
    ...COMMUNITY_GUIDE,
    "maps/vale/map.yaml": "bounds: { left: 0, top: 0, right: 100, bottom: 100 }",
    "maps/vale/markers.csv": "title,category,x,y\nShrine,Shrines,5,5\n",
  });
  expect((await sightings(marker)).listed).not.toContain(true);
  expect(await totals()).toEqual([1, 1, 1]);

  await publishFiles(server, "game", COMMUNITY_GUIDE);
  expect((await sightings(marker)).listed).not.toContain(false);
  expect(
    (await server.call("GET /api/maps/:id/notes", { params: MAP }, owner)).body.items,
  ).toHaveLength(1);
});
