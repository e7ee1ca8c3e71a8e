import { expect, test } from "vitest";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();
const CLEAN = 'title,x,y\n"Café, north",12.5,100\nWell,0.125,7';

test.each([
  ["semicolons and decimal commas", "title;x;y\nCafé, north;12,5;100\nWell;0,125;7"],
  ["tabs and Windows line ends", "title\tx\ty\r\nCafé, north\t12.5\t100\r\nWell\t0.125\t7\r\n"],
  ["a byte-order mark and other letter case", `\ufeff${CLEAN.replace("title,x,y", "Name, X ,Y")}`],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  ["a title and empty rows", `My markers,,\n,,\n${CLEAN}\n\n,,\n`],
  ["a total row", `${CLEAN}\nTotal,12.625,107`],
  ["a separator hint", `sep=,\n${CLEAN}`],
  ["decomposed accents", CLEAN.normalize("NFD")],
])("a table with %s reads like a clean one", async (_, table) => {
  const game = await publisher.published({ ...GRID, "maps/m/a.csv": table });
  expect(await game.markers()).toMatchObject([
    { title: "Café, north", x: 0.0125, y: 0.1 },
    { title: "Well", x: 0.000125, y: 0.007 },
  ]);
});

test.each([
  ["x;y\n1,234;5", /a\.csv:2 "1,234" in "x" could be 1234 or 1\.234/],
  ["x,y\n1,2\nnear,3", /a\.csv:3 "x" must be a number/],
  ['title,x,y\n"two\nlines",1,2\nOld, mill,1,2', /a\.csv:4 .*more cells/],
  ['title,x,y\n"Open,1,2\nb,1,2', /a\.csv:2 A quote is not closed/],
  ["title,x\na,1", /a\.csv:1 The header has no "y" column/],
  ["x,y,X\n1,2,3", /Two columns are named "X"/],
  ["id,x,y\na,1,1\na,2,2", /a\.csv:3 The id "a" is already used at maps\/m\/a\.csv:2/],
  ["x,y,floor\n1,1,attic", /There is no floor "attic"/],
  ["x,y\n1,5000", /is off the map/],
  [Buffer.from("title,x,y\nCaf\xe9,1,2", "latin1"), /a\.csv:2 This is not UTF-8/],
])("%j is refused with its cause", async (table, cause) => {
  expect(await publisher.refusal({ ...GRID, "maps/m/a.csv": table })).toMatch(cause);
});

test("a misspelt column is a warning", async () => {
  const { report } = await publisher.published({
    ...GRID,
    "maps/m/a.csv": "x,y,catagory,elevation\n1,1,Keys,4",
  });
  expect(report.problems).toMatchObject([
    { line: 1, message: 'Is the column "catagory" meant to be "category"?' },
  ]);
});

test("items and creatures have stats, matchups, evolutions and locations", async () => {
  const game = await publisher.published({
    ...GRID,
    "maps/m/a.csv": "id,x,y,item\nnest,1,1,Ash Wyrm",
    "items/long-swords.csv": "id,name,Weight,Note\nwyrm,Wyrm Fang,3,",
    "creatures.csv":
      "id,name,types,evolves to,resists\nwyrm,Ash Wyrm,Wood|metal,Elder,\n,Elder,wood,,time",
    "types.csv": "attacker,defender,multiplier\nfire,wood,2\nfire,metal,2\nwater,wood,0.5",
  });
  const [item] = await game.records("items");
  const [wyrm, elder] = await game.records("creatures");
  expect(item).toMatchObject({ category: "Long swords", stats: [{ key: "Weight", value: "3" }] });
  expect(wyrm.id).not.toBe(item.id);
  expect(wyrm).toMatchObject({
    types: ["wood", "metal"],
    evolvesTo: [elder.id],
    weakTo: ["fire"],
    resists: ["water"],
    matchups: [{ multiplier: 4 }, { multiplier: 0.5 }],
    markerIds: [`${game.id}~m~nest`],
  });
  expect(elder.resists).toEqual(["time"]);
  expect(await game.markers()).toMatchObject([{ title: "Ash Wyrm", itemId: wyrm.id }]);
});

test("achievements link to pages, and each platform has its own ids", async () => {
  const game = await publisher.published({
    "pages/boss.md": "# Boss",
    "achievements.csv":
      "id,name,platform,difficulty,hours,page\nwin,Win,PS5,7,1.5,boss.md\nwin,Win,,,,",
  });
  expect(await game.records("achievements")).toMatchObject([
    {
      id: `${game.id}~win`,
      platform: "ps",
      difficulty: 7,
      hours: 1.5,
      guidePageId: `${game.id}~boss`,
    },
    { id: `${game.id}~win-2`, platform: "pc", difficulty: null, guidePageId: null },
  ]);
  expect(game.report.guide).toMatchObject({ achievementCount: 1, hasAchievementGuide: true });
  expect(await publisher.refusal({ "achievements.csv": "name,difficulty\nA,11" })).toMatch(
    /from 1 to 10/,
  );
});

test("settings stay as they were typed, and a stray one is a warning", async () => {
  const { report } = await publisher.published({
    "guide.yaml": "Title: 007\npublisher: No\nrelease_date: March 9th, 2024\ncover:\npubisher: x",
  });
  expect(report.guide).toMatchObject({ title: "007", publisher: "No", releaseDate: "2024-03-09" });
  expect(report.problems).toMatchObject([{ severity: "warning", line: 5 }]);
});

test.each([
  ["publisher: P", /"title" is missing/],
  ["title: T\nreleaseDate: 03/04/2024", /yaml:2 "releaseDate" must be a date with the year first/],
  ["title: T\nreleaseDate: 2023-02-30", /must be a date/],
  ["title: Zed: The Return", /yaml:1 .*holds a colon in quotes/],
  ["title:\u00a0T\nid: t", /yaml:1 .*no-break space/],
  ["title: A\nTitle: B", /yaml:2 "Title" is set twice/],
  ["title: T\nid: a~b", /"id" may have/],
  ["title: T\npages: missing", /no Markdown, HTML or text pages/],
])("the settings %j are refused with their cause", async (settings, cause) => {
  expect(await publisher.refusal({ "guide.yaml": settings })).toMatch(cause);
});
