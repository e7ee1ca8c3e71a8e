import { finish } from "@ggr/domain/chunks";
import { linesByArea, linesByKind } from "@ggr/domain/playthrough/goalLines";
import { sumOf, tallyGroups } from "@ggr/domain/playthrough/goals";
import { tagsOff } from "@ggr/domain/playthrough/tags";
import { afterAll, beforeAll, expect, test } from "vitest";
import { grant } from "../../testing/grant";
import { PLAYED_GUIDE } from "../../testing/playedGuide";
import { publishFiles } from "../../testing/publishFiles";
import { startTestServer } from "../../testing/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await publishFiles(server, "gale", PLAYED_GUIDE);
});
afterAll(() => server.close());

const get = async (route, id = "gale", as?) =>
  (await server.call(route, { params: { id } }, as)).body;
const goalsOf = (id?, as?) => get("GET /api/games/:id/goals", id, as);
const counted = (goals, choices?) =>
  finish(tallyGroups(goals, tagsOff(goals.tags, choices), () => new Map()));
const kindsOf = (goals, choices?) =>
  linesByKind(goals, counted(goals, choices)).map(
    ({ subject, total }) => `${subject.category?.name ?? subject.name ?? subject.type} ${total}`,
  );

async function member(kind, gameId?) {
  const account = await server.addMember();
  await grant(server.context, account.id, kind, gameId);
  return account;
}

test("each thing counts once, and towns, locked extras and tags that are off do not", async () => {
  const goals = await goalsOf();
  expect(kindsOf(goals)).toEqual(["steps 5", "Kites 3", "Gestures 2", "items 1", "creatures 2"]);
  expect(kindsOf(goals, { "second-run": true })[0]).toBe("steps 6");
  expect(
    linesByArea(goals, counted(goals)).map(({ subject, total }) => [subject.name, total]),
  ).toEqual([
    ["Isle", 3],
    ["Coast", 2],
    [undefined, 1],
  ]);
  expect(JSON.stringify(goals.groups)).not.toContain("echo-2");
  expect(goals.sharedTicks["gale~red-sail"]).toBe("gale~isle~kite-1");
});

test("with a pass, a step that links to an extra counts as that marker", async () => {
  const goals = await goalsOf("gale", await member("mappass", "gale"));
  expect(kindsOf(goals).slice(0, 3)).toEqual(["steps 4", "Kites 3", "Echoes 2"]);
  expect(sumOf(counted(goals)).total).toBe(14);
  expect(goals.tracked["gale~rare"]).toHaveLength(2);
});

test("an achievement's checklist or category lists what the caller can reach", async () => {
  const { tracked } = await goalsOf();
  const { items } = await get("GET /api/games/:id/achievements");
  expect(items.map(({ tracks }) => [tracks.name, tracked[tracks.id].length])).toEqual([
    ["Kites", 3],
    ["Gestures", 2],
    ["Rare", 1],
  ]);
});

test("the playthrough has each page's markers, and withholds an extra's title", async () => {
  const { pages, missables, finds } = await get("GET /api/games/:id/playthrough");
  expect(pages.map(({ id, markerIds }) => [id, markerIds.length])).toEqual([
    ["gale~1-quay", 3],
    ["gale~2-cliff", 1],
    ["gale~3-sluice", 0],
  ]);
  expect(missables.map(({ text, lostByPageId }) => [text, lostByPageId])).toEqual([
    ["Blue kite", "gale~3-sluice"],
    ["Give the ledger back in the Quay.", "gale~3-sluice"],
    ["Echoes", "gale~3-sluice"],
  ]);
  expect(finds).toMatchObject([{ text: "Blue kite", pageId: "gale~1-quay", tags: ["missable"] }]);
});

test("a download is outdated by a new missable", async () => {
  const account = await member("premium");
  await publishFiles(server, "copy", PLAYED_GUIDE);
  const manifest = await get("GET /api/guides/:id/download", "copy", account);
  const markers = PLAYED_GUIDE["maps/isle/markers.csv"].replace("8,8,,", "8,8,,yes");
  await publishFiles(server, "copy", { ...PLAYED_GUIDE, "maps/isle/markers.csv": markers });
  const { game } = await get("GET /api/guides/:id/download/edition", "copy", account);
  expect(game).not.toBe(manifest.game.edition);
});

test("a game that was published before there were steps still has its collectibles", async () => {
  await publishFiles(server, "old", PLAYED_GUIDE);
  await server.context.db.deleteFrom("playthroughs").where("id", "=", "old").execute();
  expect(kindsOf(await goalsOf("old"))[0]).toBe("Kites 3");
  expect((await get("GET /api/games/:id/playthrough", "old")).finds).toHaveLength(3);
  expect((await goalsOf("nowhere")).code).toBe((await get("GET /api/guides/:id", "nowhere")).code);
});
