import { endpoints } from "@ggr/domain/api/index";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addOwner, publishScene, SCENE } from "../testing/scene";
import { startTestServer, type TestServer } from "../testing/testServer";

// The statuses that a guest, another member, staff and the owner get, called in that order.
const EVERYONE = [200, 200, 200, 200];
const MEMBERS = [401, 200, 200, 200];
const STAFF = [401, 403, 200, 403];
const PAYING = [401, 403, 403, 200];
const OWNER_AND_STAFF = [404, 404, 200, 200];
/** The call gets past the access check, and is then refused for what it asks. */
const everyoneGets = (status) => [status, status, status, status];
const membersGet = (status) => [401, status, status, status];

const id = (value, rest = {}) => ({ params: { id: value }, ...rest });
const game = id(SCENE.game);
const map = id(SCENE.map);
const wrongCode = { body: { email: "nobody@example.com", code: "000000" } };
const unofferedProvider = { body: { provider: "apple", idToken: "x", secret: "s".repeat(16) } };

/** Each route, what to send it, and who gets what. `it` holds the owner's and the game's things. */
const table = (it) => ({
  "GET /api/health": [EVERYONE],
  "GET /api/openapi.json": [EVERYONE],
  "GET /media/:name": [EVERYONE, { params: { name: it.picture } }],
  "GET /api/guides": [EVERYONE],
  "GET /api/guides/:id": [EVERYONE, game],
  "GET /api/guides/:id/changes": [EVERYONE, game],
  "GET /api/guides/:id/pages": [EVERYONE, game],
  "GET /api/guides/:id/search": [EVERYONE, { ...game, query: { q: "shard" } }],
  "GET /api/guides/:id/place": [EVERYONE, { ...game, query: { pageId: SCENE.page } }],
  "GET /api/pages/:id": [EVERYONE, id(SCENE.page)],
  "GET /api/pages/:id/wording": [
    everyoneGets(404),
    id(SCENE.page, { query: { revision: "none" } }),
  ],
  "GET /api/maps": [EVERYONE],
  "GET /api/maps/:id": [EVERYONE, map],
  "GET /api/maps/:id/picture": [EVERYONE, map],
  "GET /api/maps/:id/removed-markers": [EVERYONE, map],
  "GET /api/maps/:id/markers": [EVERYONE, map],
  "GET /api/maps/:id/marker-table": [EVERYONE, map],
  "GET /api/maps/:id/zones": [EVERYONE, map],
  "GET /api/maps/:id/shapes": [EVERYONE, map],
  "GET /api/maps/:id/tiles/:set/:z/:x/:y": [
    EVERYONE,
    { params: { id: SCENE.map, set: it.tileSet, z: "0", x: "0", y: "0" } },
  ],
  "GET /api/markers/:id": [[403, 403, 403, 200], id(SCENE.extraMarker)],
  "GET /api/checklists/:id": [EVERYONE, id(SCENE.checklist)],
  "GET /api/games": [EVERYONE],
  "GET /api/games/:id/maps": [EVERYONE, game],
  "GET /api/games/:id/checklists": [EVERYONE, game],
  "GET /api/games/:id/playthrough": [EVERYONE, game],
  "GET /api/games/:id/goals": [EVERYONE, game],
  "GET /api/games/:id/search": [EVERYONE, { ...game, query: { q: "shard" } }],
  "GET /api/games/:id/items": [EVERYONE, game],
  "GET /api/games/:id/creatures": [EVERYONE, game],
  "GET /api/games/:id/database": [EVERYONE, game],
  "GET /api/games/:id/achievements": [EVERYONE, game],
  "GET /api/games/:id/achievement-guides": [EVERYONE, game],
  "GET /api/games/:id/achievement-progress": [MEMBERS, game],
  "GET /api/entries/:id": [EVERYONE, id(SCENE.item)],
  "GET /api/entries/:id/locations": [EVERYONE, id(SCENE.item)],
  "GET /api/achievements": [EVERYONE],
  "GET /api/achievements/:id": [EVERYONE, id(it.achievement)],
  "PATCH /api/achievements/:id/progress": [MEMBERS, id(it.achievement, { body: { earned: true } })],
  "GET /api/updates": [EVERYONE],
  "GET /api/updates/:id": [EVERYONE, id(it.article)],
  "GET /api/info/:name": [EVERYONE, { params: { name: "about" } }],

  "GET /api/auth/methods": [EVERYONE],
  "POST /api/auth/email/code": [everyoneGets(400), { body: { email: "not an address" } }],
  "POST /api/auth/email/verify": [everyoneGets(400), wrongCode],
  "POST /api/auth/provider": [everyoneGets(404), unofferedProvider],
  "POST /api/auth/return": [everyoneGets(303), { body: { state: "x" } }],
  "DELETE /api/auth/session": [MEMBERS],
  "DELETE /api/auth/sessions": [MEMBERS],
  "GET /api/me": [MEMBERS],
  "PATCH /api/me": [MEMBERS, { body: { bio: "Hello" } }],
  "DELETE /api/me": [MEMBERS, { body: { confirm: "DELETE" } }],
  "PUT /api/me/email": [membersGet(400), wrongCode],
  "POST /api/me/methods": [membersGet(404), unofferedProvider],
  "DELETE /api/me/methods/:name": [membersGet(409), { params: { name: "email" } }],
  "POST /api/uploads": [membersGet(400)],
  "GET /api/uploads/:id": [OWNER_AND_STAFF, id(it.upload)],

  "GET /api/profiles/:id": [EVERYONE, id(it.owner.id)],
  "PUT /api/me/following/:id": [[401, 200, 200, 400], id(it.owner.id)],
  "DELETE /api/me/following/:id": [MEMBERS, id(it.owner.id)],
  "GET /api/pages/:id/comments": [EVERYONE, id(SCENE.page)],
  "POST /api/pages/:id/comments": [MEMBERS, id(SCENE.page, { body: { text: "Thanks" } })],
  "DELETE /api/comments/:id": [[401, 403, 403, 200], id(it.comment)],
  "POST /api/comments/:id/report": [MEMBERS, id(it.comment)],
  "GET /api/maps/:id/notes": [MEMBERS, map],
  "PUT /api/maps/:id/notes/:noteId": [
    MEMBERS,
    { params: { id: SCENE.map, noteId: it.note }, body: { ...SCENE.spot, text: "Mine" } },
  ],
  "DELETE /api/maps/:id/notes/:noteId": [MEMBERS, { params: { id: SCENE.map, noteId: it.note } }],
  "POST /api/maps/:id/markers": [
    MEMBERS,
    { ...map, body: { ...SCENE.spot, categoryId: "chest", title: "New" } },
  ],
  "GET /api/maps/:id/pending-markers": [MEMBERS, map],
  "GET /api/me/markers": [MEMBERS],
  "DELETE /api/me/markers/:id": [[401, 404, 404, 200], id(it.pending)],
  "GET /api/me/verdicts": [MEMBERS],
  "POST /api/me/verdicts/seen": [MEMBERS, { body: { ids: [it.pending] } }],
  "GET /api/review/markers": [STAFF],
  "POST /api/review/markers/:id/approve": [STAFF, id(it.pending)],
  "POST /api/review/markers/:id/reject": [STAFF, id(it.pending, { body: { reason: "Not there" } })],
  "POST /api/review/markers/:id/remove": [
    [401, 403, 409, 403],
    id(it.pending, { body: { reason: "Gone" } }),
  ],
  "GET /api/review/comments": [STAFF],
  "PUT /api/review/comments/:id": [STAFF, id(it.comment, { body: { hidden: true } })],

  "GET /api/shelf": [MEMBERS],
  "PUT /api/shelf/:id": [MEMBERS, { ...game, body: { status: "playing" } }],
  "DELETE /api/shelf/:id": [MEMBERS, game],
  "POST /api/shelf/import": [membersGet(503), { body: { profile: "someone" } }],
  "POST /api/shelf/preview-import": [membersGet(503), { body: { profile: "someone" } }],
  "POST /api/shelf/undo-import": [MEMBERS],
  "POST /api/shelf/:id/undo": [MEMBERS, game],
  "GET /api/ads": [EVERYONE],
  "GET /api/stores": [EVERYONE],
  "POST /api/stores/apple/notifications": [everyoneGets(400), { body: { signedPayload: "x" } }],
  "POST /api/receipts": [
    membersGet(400),
    { body: { store: "local", productId: "legend", proof: "1" } },
  ],
  "GET /api/entitlements": [MEMBERS],
  "GET /api/guides/:id/download": [PAYING, game],
  "GET /api/guides/:id/download/edition": [MEMBERS, game],
  "GET /api/guides/:id/download/part": [
    [401, 403, 403, 409],
    { ...game, query: { names: `${"0".repeat(32)}.json` } },
  ],
  "GET /api/guides/:id/download/files/:name": [
    [401, 403, 403, 409],
    { params: { ...game.params, name: `${"0".repeat(32)}.json` } },
  ],
  "POST /api/guides/:id/download/part": [
    [401, 403, 403, 409],
    { ...game, body: { names: [`${"0".repeat(32)}.json`] } },
  ],
  "POST /api/sync": [PAYING, { body: { userId: it.owner.id, cursor: "", changes: [] } }],
});

const ROUTES = Object.keys(table({ owner: {} }));

let server: TestServer;
let published;
beforeAll(async () => {
  server = await startTestServer();
  published = await publishScene(server);
});
afterAll(() => server.close());

test("every route has an entry, and every entry a route", async () => {
  const { paths } = (await server.call("GET /api/openapi.json")).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
    ),
  );
  expect(served.sort()).toEqual([...ROUTES].sort());
  expect(Object.keys(endpoints).sort()).toEqual([...ROUTES].sort());
});

test.each(ROUTES)("%s", async (route) => {
  const things = await addOwner(server);
  const { owner } = things;
  const [expected, input] = table({ ...published, ...things })[route];
  const ownersThings = () =>
    Promise.all(
      ["GET /api/me", "GET /api/me/markers", "GET /api/maps/:id/notes", "GET /api/shelf"].map(
        (key) => server.call(key, map, owner),
      ),
    );
  const before = await ownersThings();

  const strangers = [
    await server.call(route, input),
    await server.call(route, input, await server.addMember()),
  ];
  expect(await ownersThings()).toEqual(before);
  const staff = await server.call(route, input, await server.addMember("staff"));
  const replies = [...strangers, staff, await server.call(route, input, owner)];

  expect(replies.map(({ status }) => (status === 204 ? 200 : status))).toEqual(expected);
  expect(JSON.stringify([...strangers, staff])).not.toContain(owner.email);
  expect(JSON.stringify(strangers)).not.toContain(things.secret);
});
