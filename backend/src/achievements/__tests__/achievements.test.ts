import { afterEach, beforeEach, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { publishFiles, startTestServer } from "../../testing";
import { storeUpload } from "../../uploads/service";

const MOSS = {
  "guide.yaml": "title: Moss\nroadmap: plan.md",
  "pages/bells.md": "# Every bell",
  "pages/other.md": "# Other",
  "pages/plan.md": "# The plan",
  "achievements.csv": [
    "id,name,platform,requirement,difficulty,hours,page",
    "ring,Ringer,ps,Ring every bell,4,2.5,bells.md",
    "cafe,Café Regular,xbox,,,,plan.md",
  ].join("\n"),
};
const BELLWOOD = {
  "guide.yaml": "title: Bellwood",
  "achievements.csv": "id,name,platform,requirement\nbell,Bell Founder,pc,Cast one",
};
const params = { id: "moss~ring" };

let server;
const search = async (q, more) =>
  (await server.call("GET /api/achievements", { query: { q, ...more } })).body;
const found = async (q) => (await search(q)).items.map(({ id }) => id);
const change = (member, body) =>
  server.call("PATCH /api/achievements/:id/progress", { params, body }, member);
const progress = async (member) =>
  (await server.call("GET /api/games/:id/achievement-progress", { params: { id: "moss" } }, member))
    .body.items;
const community = async () =>
  (await server.call("GET /api/achievements/:id", { params })).body.community;

beforeEach(async () => {
  server = await startTestServer();
  await publishFiles(server, "moss", MOSS);
});
afterEach(() => server.close());

test("the list has games, and a search finds names and requirements in all of them", async () => {
  await publishFiles(server, "bellwood", BELLWOOD);
  await publishFiles(server, "plain", { "pages/a.md": "# No achievements" });
  expect(await found("")).toEqual(["bellwood", "moss"]);
  expect(await found("BELL")).toEqual(["bellwood", "bellwood~bell", "moss~ring"]);
  expect(await found("regular cafe")).toEqual(["moss~cafe"]);
  expect(await found("%")).toEqual([]);

  const { nextCursor: cursor } = await search("bell", { limit: 2 });
  expect((await search("bell", { cursor })).items).toMatchObject([{ id: "moss~ring" }]);
});

test("a search takes a game and a word together, mends a slip, and follows a publish", async () => {
  await publishFiles(server, "bellwood", BELLWOOD);
  expect(await found("moss bell")).toEqual(["moss~ring"]);
  expect(await found("moss")).toEqual(["moss"]);
  expect((await search("moss regulra")).suggestion).toBe("moss regular");

  const tolls = "id,name,platform,requirement\ntoll,Toll,pc,Ring 100% of them";
  await publishFiles(server, "bellwood", { ...BELLWOOD, "achievements.csv": tolls });
  expect([await found("ring"), await found("%"), await found("founder")]).toEqual([
    ["bellwood~toll", "moss~ring"],
    ["bellwood~toll"],
    [],
  ]);
});

test.each([1, 2, 3])("pages of %i hold each match once", async (limit) => {
  await publishFiles(server, "bellwood", BELLWOOD);
  const ids = [];
  let cursor;
  do {
    const page = await search("e", { limit, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(ids).toEqual(["bellwood", "bellwood~bell", "moss~cafe", "moss~ring"]);
});

test("a search covers thousands of achievements", async () => {
  const rows = Array.from({ length: 2100 }, (_, index) => `Lap ${index},pc`);
  await publishFiles(server, "laps", { "achievements.csv": ["name,platform", ...rows].join("\n") });
  expect((await search("lap")).total).toBe(2101);
  const { body } = await server.call("GET /api/games/:id/achievements", { params: { id: "laps" } });
  expect(body.items.map(({ name }) => `${name},pc`)).toEqual(rows);
});

test("unknown values are null, and the roadmap is apart from the written guides", async () => {
  const game = { params: { id: "moss" } };
  const { body } = await server.call("GET /api/games/:id/achievements", game);
  expect(body.items[1]).toMatchObject({ requirement: "", difficulty: null, hours: null });
  expect((await server.call("GET /api/games/:id/achievement-guides", game)).body).toEqual({
    roadmap: { id: "moss~plan", title: "The plan" },
    pages: [{ id: "moss~bells", title: "Every bell" }],
  });
});

test("each average shows from five members, who count once each", async () => {
  const members = await Promise.all([1, 2, 3, 4, 5].map(() => server.addMember()));
  for (const member of members.slice(0, 4)) {
    await change(member, { myDifficulty: 10, myHours: 2 });
    await change(member, { myDifficulty: 3 });
  }
  await change(members[4], { earned: true });
  const tooFew = { count: 4, average: null };
  expect(await community()).toEqual({ difficulty: tooFew, hours: tooFew });

  await change(members[4], { myDifficulty: 4 });
  expect(await community()).toEqual({ difficulty: { count: 5, average: 3.2 }, hours: tooFew });

  const sixth = await server.addMember();
  await change(sixth, { myDifficulty: 4, myHours: 3 });
  expect(await community()).toEqual({
    difficulty: { count: 6, average: 3.3 },
    hours: { count: 5, average: 2.2 },
  });
  await change(sixth, { myDifficulty: null });
  await server.context.db.deleteFrom("users").where("id", "=", members[0].id).execute();
  expect((await community()).difficulty).toEqual(tooFew);
});

test("changes made at once all count, and bad ones change nothing", async () => {
  const member = await server.addMember();
  await Promise.all([change(member, { earned: true }), change(member, { myHours: 1.5 })]);
  for (const body of [{ myDifficulty: 0 }, { myDifficulty: 11 }, { myHours: 0 }, { earned: 1 }]) {
    expect((await change(member, body)).status).toBe(400);
  }
  expect((await change(undefined, { earned: false })).status).toBe(401);
  expect(await progress(member)).toEqual([
    {
      achievementId: params.id,
      earned: true,
      myHours: 1.5,
      myDifficulty: null,
      screenshotUrl: null,
    },
  ]);
  expect(await progress(await server.addMember())).toEqual([]);
});

test("a screenshot is the member's own upload, seen by them alone until it is removed", async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const screenshotUrl = await storeUpload(server.context, member.id, Buffer.from("picture"));
  const statusFor = async ({ token }) =>
    (await server.app.inject({ url: screenshotUrl, headers: { authorization: `Bearer ${token}` } }))
      .statusCode;

  expect((await change(other, { screenshotUrl })).body.code).toBe("no_upload");
  expect((await change(member, { screenshotUrl: "" })).body.code).toBe("no_upload");
  await change(member, { screenshotUrl });
  expect((await change(member, { earned: true })).body.screenshotUrl).toBe(screenshotUrl);
  expect([await statusFor(member), await statusFor(other)]).toEqual([200, 404]);

  await change(member, { screenshotUrl: null });
  expect(await statusFor(member)).toBe(404);
});

test("unpublishing hides a game's achievements, and keeps progress for its return", async () => {
  const member = await server.addMember();
  await change(member, { earned: true });
  expect(await found("ringer")).toHaveLength(1);
  await unpublishGame(server.context.db, "moss");
  expect([await found(""), await found("ringer")]).toEqual([[], []]);
  expect((await server.call("GET /api/achievements/:id", { params })).status).toBe(404);
  expect((await change(member, { earned: false })).status).toBe(404);

  await publishFiles(server, "moss", MOSS);
  expect(await progress(member)).toMatchObject([{ earned: true }]);
});
