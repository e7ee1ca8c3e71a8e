import { afterEach, beforeEach, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { publishFiles, startTestServer } from "../../testing";
import { startSteamMock } from "../../testing/steamMock";

const STEAM_ID = "76561197960265851";
const game = (appid, name, playtime_forever, playtime_2weeks) => ({
  appid,
  name,
  playtime_forever,
  playtime_2weeks,
});

let steam, server, member, profile;
const publish = (id, title, appId) =>
  publishFiles(server, id, { "guide.yaml": `title: ${title}\nsteamAppId: ${appId}` });
const bringIn = (profile = STEAM_ID) =>
  server.call("POST /api/shelf/import", { body: { profile } }, member);
const read = async (as = member) => (await server.call("GET /api/shelf", {}, as)).body;
const shelf = async () => (await read()).items.map(({ title, status }) => `${title}: ${status}`);
const put = (id, status) =>
  server.call("PUT /api/shelf/:id", { params: { id }, body: { status } }, member);
const remove = (id) => server.call("DELETE /api/shelf/:id", { params: { id } }, member);

beforeEach(async () => {
  profile = {
    steamId: STEAM_ID,
    name: "lamp",
    games: [
      game(1, "MOSS™", 90, 30),
      { ...game(2, "Attic", 500), unvetted: true },
      game(3, "Unopened", 0),
      { ...game(4, "Borrowed", 5, 5), borrowed: true },
    ],
  };
  steam = await startSteamMock([profile]);
  server = await startTestServer({ env: steam.env });
  member = await server.addMember();
  await publish("moss", "Moss", 1);
});
afterEach(() => Promise.all([server.close(), steam.close()]));

test("an import links catalogue games and keeps the others by name", async () => {
  expect((await bringIn("https://steamcommunity.com/id/Lamp/")).body).toEqual({
    steamId: STEAM_ID,
    owner: "lamp",
    added: { playing: 2, played: 1 },
    moved: { playing: [], played: [] },
    unstarted: 1,
    playingAre: "recent",
  });
  expect(await read()).toMatchObject({
    pcStoreId: STEAM_ID,
    items: [
      { gameId: "moss", title: "Moss", status: "playing", source: "import" },
      { gameId: null, title: "Attic", status: "played" },
      { gameId: null, title: "Borrowed", status: "playing" },
    ],
  });
  expect(await read(await server.addMember())).toEqual({ items: [], pcStoreId: null });
});

test("importing again adds nothing twice and undoes no manual change", async () => {
  await put("moss", "played");
  expect((await bringIn()).body.added).toEqual({ playing: 1, played: 1 });
  await remove("steam:4");
  profile.games[1].playtime_2weeks = 20;

  const again = await Promise.all([bringIn(), bringIn("STEAM_0:1:61")]);
  for (const { body } of again) expect(body.added).toEqual({ playing: 0, played: 0 });
  expect(await shelf()).toEqual(["Moss: played", "Attic: playing"]);
});

test("a preview names the owner and changes nothing, and a friend code is an ID", async () => {
  steam.profiles.push({ steamId: "76561197960265999", name: "123", games: profile.games });
  const preview = async (profile) =>
    (await server.call("POST /api/shelf/preview-import", { body: { profile } }, member)).body;
  expect((await preview("steamcommunity.com/id/123")).owner).toBe("123");
  const found = await preview("123");
  expect(found).toMatchObject({ owner: "lamp", steamId: STEAM_ID });
  expect(await read()).toEqual({ items: [], pcStoreId: null });
  expect((await bringIn()).body).toEqual(found);
});

test("an import says what it moved, and Undo takes back all but the member's own choices", async () => {
  const undo = () => server.call("POST /api/shelf/undo-import", {}, member);
  await bringIn();
  await undo();
  expect(await read()).toEqual({ items: [], pcStoreId: null });

  await bringIn();
  const first = await shelf();
  profile.games = [
    game(1, "MOSS™", 90),
    game(2, "Attic", 9, 9),
    game(5, "New", 1),
    game(6, "Own", 1),
  ];
  expect((await bringIn()).body.moved).toEqual({ playing: ["Attic"], played: ["Moss"] });
  await bringIn();
  await put("steam:6", "playing");
  await undo();
  await undo();
  expect(await shelf()).toEqual([...first, "Own: playing"]);
});

test("an undone Add hides nothing from an import, and an undone choice leaves none", async () => {
  const undo = () => server.call("POST /api/shelf/:id/undo", { params: { id: "moss" } }, member);
  await put("moss", "played");
  await undo();
  expect(await shelf()).toEqual([]);
  await bringIn();
  expect((await shelf())[0]).toBe("Moss: playing");

  await remove("moss");
  await put("moss", "playing");
  await undo();
  await undo();
  expect((await shelf())[0]).toBe("Attic: played");
});

test("an imported game follows the catalogue, with the member's choice", async () => {
  await bringIn();
  await put("steam:2", "playing");
  await remove("steam:4");
  await publish("attic", "The Attic", 2);
  await publish("borrowed", "Borrowed", 4);
  await bringIn();
  expect(await shelf()).toEqual(["Moss: playing", "The Attic: playing"]);

  server.skip(1000);
  await put("attic", "played");
  await unpublishGame(server.context.db, "attic");
  expect((await read()).items[1]).toMatchObject({ gameId: null, title: "Attic", status: "played" });
});

test("only a published or an imported game can be shelved", async () => {
  for (const id of ["nothing", "steam:1"]) expect((await put(id, "playing")).status).toBe(404);
  await put("moss", "playing");
  expect((await read()).items).toMatchObject([{ id: "moss", source: "manual" }]);
  await unpublishGame(server.context.db, "moss");
  expect(await shelf()).toEqual([]);
  expect((await server.call("GET /api/games")).body.items).toEqual([]);
});

test.each([
  ["a private profile", () => void (profile.hides = "profile"), "private"],
  ["private game details", () => void (profile.hides = "gameDetails"), "private"],
  ["an empty library", () => void (profile.games = []), "empty_library"],
  ["an unknown name", () => "nobody", "unknown_profile"],
  ["an unknown ID", () => "[U:1:9]", "unknown_profile"],
  ["text that is no ID", () => "two words", "invalid"],
  ["Steam's rate limit", () => void (steam.failWith = 429), "steam_busy"],
  ["a refused key", () => void (steam.failWith = 401), "steam_key_refused"],
  ["a fault at Steam", () => void (steam.failWith = 503), "steam_unreachable"],
  ["a reply that is not JSON", () => void (steam.failWith = 200), "steam_unreachable"],
])("%s is refused, and changes nothing", async (_name, arrange, code) => {
  const { status, body } = await bringIn(arrange());
  expect(body.code).toBe(code);
  // The app takes a 401 as the end of its own session.
  expect(status).not.toBe(401);
  expect(body.message).not.toContain(steam.env.STEAM_API_KEY);
  expect(await read()).toEqual({ items: [], pcStoreId: null });
});

test("a server without a key says so", async () => {
  await server.close();
  server = await startTestServer({ env: { STEAM_API_URL: steam.env.STEAM_API_URL } });
  member = await server.addMember();
  expect((await bringIn()).body.code).toBe("steam_not_set_up");
});

test("a library of thousands arrives whole, and goes with the account", async () => {
  profile.games = Array.from({ length: 2500 }, (_, index) => game(10 + index, `Game ${index}`, 0));
  expect((await bringIn()).body).toMatchObject({ added: { playing: 2500 }, playingAre: "all" });
  expect((await shelf()).at(-1)).toBe("Game 2499: playing");

  await server.call("DELETE /api/me", { body: { confirm: "DELETE" } }, member);
  for (const table of ["shelfRecords", "steamLinks", "lastImports"]) {
    expect(await server.context.db.selectFrom(table).selectAll().limit(1).execute()).toEqual([]);
  }
});
