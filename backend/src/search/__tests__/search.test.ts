import { afterAll, beforeAll, expect, test } from "vitest";
import { grant } from "../../testing/grant";
import { publishFiles } from "../../testing/publishFiles";
import { SEARCHED_GUIDE } from "../../testing/searchedGuide";
import { startTestServer } from "../../testing/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await publishFiles(server, "forge", SEARCHED_GUIDE);
});
afterAll(() => server.close());

const search = async (q, { id = "forge", reached = undefined, as = undefined } = {}) =>
  (await server.call("GET /api/games/:id/search", { params: { id }, query: { q, reached } }, as))
    .body;
const lines = ({ items }) =>
  items.map(({ kind, title, isAhead }) => `${kind} ${title}${isAhead ? " (ahead)" : ""}`);

test("one search finds every kind, with markers of one name and platforms as one hit", async () => {
  const found = await search("sky iron");
  expect(lines(found)).toEqual([
    "marker Sky iron",
    "marker Old sky iron mine",
    "item Sky iron",
    "creature Sky iron beetle",
    "step The Gate",
    "page The Gate",
    "page The Regent",
    "achievement Smith",
  ]);
  expect(found.items[0]).toMatchObject({ count: 3, mapId: "forge~isle", snippet: "Ore" });
  expect(found.items[4]).toMatchObject({
    snippet: "Mine the sky iron for … .",
    tickId: "forge~isle~iron-1",
  });
  expect(found.items.at(-1).achievementIds).toHaveLength(2);
});

test("locked extras are neither listed nor counted, until the viewer has them", async () => {
  await publishFiles(server, "vault", {
    ...SEARCHED_GUIDE,
    "maps/isle/map.yaml": `extra: true\n${SEARCHED_GUIDE["maps/isle/map.yaml"]}`,
  });
  const as = await server.addMember();
  await grant(server.context, as.id, "mappass", "forge");
  expect((await search("sky iron", { as })).items[0].count).toBe(4);
  expect(JSON.stringify(await search("sky iron"))).not.toContain("iron-4");
  const { counts } = await search("sky iron", { as, id: "vault" });
  expect(counts.map(({ kind }) => kind)).not.toContain("marker");
});

test("what lies past the page reached is marked and listed last, but for reference pages", async () => {
  const found = await search("regent", { reached: 2 });
  expect(lines(found)).toEqual([
    "marker Regent's throne (ahead)",
    "step The Regent (ahead)",
    "page Appendix",
    "page The Mill",
    "page The Regent (ahead)",
  ]);
  expect(found.counts.at(-1)).toEqual({ kind: "page", total: 3, ahead: 1 });
  expect(lines(await search("mill", { reached: 2 }))[0]).toBe("marker Mill");
  expect((await search("sky iron", { reached: 1 })).items[0]).toMatchObject({
    isAhead: false,
    aheadCount: 1,
  });
});

test("no hit gives a spoiler away, and a secret achievement says that it is one", async () => {
  expect((await search("traitor")).items).toMatchObject([
    { kind: "page", snippet: "", inSpoiler: true },
  ]);
  expect((await search("crown")).items).toMatchObject([{ title: "Usurper", isSecret: true }]);
});

test("a publish shows at once, and neither mark is a content update", async () => {
  const files = {
    ...SEARCHED_GUIDE,
    "guide.yaml": "title: Forge",
    "pages/4-appendix.md": "# Appendix\nRanks.",
    "pages/5-lists/index.md": "# Lists\nRanks.",
    "pages/5-lists/ranks.md": "# Ranks\nReeve.",
    "pages/6-after.md": "# After\nRanks.",
  };
  const inView = async () =>
    lines(await search("ranks", { id: "again", reached: 1 })).filter((line) => !/ahead/.test(line));
  await publishFiles(server, "again", files);
  expect(await inView()).toEqual([]);
  const report = await publishFiles(server, "again", {
    ...files,
    "pages/5-lists/index.md": "---\nreferencePage: true\n---\n# Lists\nRanks.",
    "achievements.csv": files["achievements.csv"].replace(",yes", ","),
  });
  expect(await inView()).toEqual(["page Ranks", "page Lists"]);
  expect(report.changes).toEqual([]);
});

test.each(["", " ", "%", "(", "\\"])("%j finds nothing", async (q) => {
  expect(await search(q)).toEqual({ items: [], counts: [] });
});
