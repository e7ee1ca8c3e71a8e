import { describe, expect, test } from "vitest";
import { plainPicture } from "../../testing/guideFolder";
import { describeProblems } from "../describeProblems";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();
const point = (x, y, properties = {}) => ({
  type: "Feature",
  properties,
  geometry: { type: "Point", coordinates: [x, y] },
});
const messagesOf = ({ report }) => report.problems.map(({ message }) => message);
const idsByTitle = async (game) =>
  Object.fromEntries((await game.markers()).map(({ title, id }) => [title, id]));

describe("markers", () => {
  test("a bare list of features is read, and what it loses is named with its line", async () => {
    const features = [
      point(1, 2, { name: "Well", loot: ["rope"] }),
      { type: "Feature", properties: { name: "Nowhere" }, geometry: null },
    ];
    const game = await publisher.published({
      ...GRID,
      "maps/m/a.geojson": `[\n${features.map((each) => JSON.stringify(each)).join(",\n")}]`,
      "maps/m/b.geojson": JSON.stringify([
        { type: "FeatureCollection", features: [point("3", "4")] },
      ]),
    });
    expect(await game.markers()).toMatchObject([{ title: "Well" }, { title: "B" }]);
    expect(game.report.problems).toMatchObject([
      { line: 2, message: 'The property "loot" is not used.' },
      { line: 3, message: expect.stringContaining('"Nowhere", has no position') },
    ]);
  });

  test("what is not JSON is refused with its line", async () => {
    const files = {
      ...GRID,
      "maps/m/a.geojson": '{"type": "Point",\n"coordinates": [\n1,\nNaN\n], "bbox": []}',
    };
    expect(await publisher.refusal(files)).toMatch(/a.geojson:4 This is not valid JSON/);
  });

  test("one without a title is named after its id, and keeps the id it had without one", async () => {
    const ids = ["7", "Harbour Loop", "old-mill", "9f8c1e2a-77b1-4c"];
    const table = (idOf) =>
      ["id,x,y,video_id", ...ids.map((id, at) => `${idOf(id)},${at * 99},1,v`)].join("\n");
    const game = await publisher.published({ ...GRID, "maps/m/shells.csv": table(() => "") });
    const before = await game.markers();
    await game.publish({ ...GRID, "maps/m/shells.csv": table((id) => id) });
    const after = await game.markers();
    expect(after.map(({ title }) => title)).toEqual([
      "Shells 7",
      "Harbour Loop",
      "Old mill",
      "Shells",
    ]);
    expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
    expect(after[0].details).toBe("[]");
    expect(messagesOf(game)).toEqual([expect.stringContaining('"video_id" is not used')]);
  });

  test("a data file that is not read gets a warning, unless it is the source of one that is", async () => {
    const { report } = await publisher.published({
      ...GRID,
      "maps/m/shells.js": "throw 1",
      "maps/m/data/deep.csv": "x,y\n1,1",
      "maps/m/wells.kml": "",
      "maps/m/wells.csv": "x,y\n1,1",
      "maps/m/README.md": "",
    });
    expect(report.problems.map(({ file }) => file)).toEqual([
      "maps/m/data/deep.csv",
      "maps/m/shells.js",
    ]);
  });
});

describe("files that each number their rows", () => {
  const coins = { ...GRID, "maps/m/coins.csv": "id,title,x,y\n1,Penny,1,1\n2,Crown,200,200" };
  const shells = {
    ...GRID,
    "maps/m/ark.csv": "id,title,x,y\n1,Conch,500,500\n2,Whelk,700,700\n3,Cowrie,900,900",
  };

  test("keep their ids as files come, go and are renamed", async () => {
    const game = await publisher.published(coins);
    const first = await idsByTitle(game);
    await game.publish({ ...coins, ...shells, "checklists/c.csv": "marker\nark/1\nm/coins/1" });
    const both = await idsByTitle(game);
    expect(both).toMatchObject({ ...first, Conch: `${game.id}~m~ark-1` });
    expect((await game.records("checklists"))[0].locationIds).toEqual([both.Conch, both.Penny]);

    await game.publish({ ...coins, "maps/m/sea.csv": shells["maps/m/ark.csv"] });
    expect(await idsByTitle(game)).toEqual(both);
    await game.publish({ ...GRID, "maps/m/gems.csv": "id,title,x,y\n3,Ruby,5,600" });
    expect(Object.values(both)).not.toContain((await idsByTitle(game)).Ruby);
  });

  test("an id that only one file has may move to another file", async () => {
    const game = await publisher.published(coins);
    const { Penny } = await idsByTitle(game);
    await game.publish({ ...GRID, "maps/m/money.csv": "id,title,x,y\n1,Groat,800,800" });
    expect(await idsByTitle(game)).toEqual({ Groat: Penny });
  });

  test("an id that a spreadsheet rewrites as 1.0 is the same id", async () => {
    const files = (id) => ({
      ...GRID,
      "maps/m/a.csv": `id,x,y\n${id},1,1`,
      "checklists/c.csv": "marker\n1",
    });
    const game = await publisher.published(files("1"));
    expect((await game.publish(files("1.0"))).changes).toEqual([]);
  });

  test("items and achievements may too", async () => {
    const { report } = await publisher.published({
      "items/a.csv": "id,name\n1,Spade",
      "items/b.csv": "id,name,attack\n1,Sword,3",
      "achievements/a.csv": "id,name\n1,Win",
      "achievements/b.csv": "id,name\n1,Lose",
    });
    expect(report.guide).toMatchObject({ itemCount: 2, achievementCount: 2 });
  });
});

describe("other column names", () => {
  const files = {
    ...GRID,
    "items.csv": "Exported today\nid;name_de;name_en\n1;Trank;Tonic",
    "maps/m/a.csv": "lat,lng,label\n100,200,Well",
    "maps/m/b.geojson": JSON.stringify(point(1, 1, { caption: "Mill" })),
  };

  test("a refusal suggests the setting", async () => {
    const errors = await publisher.refusal(files);
    expect(errors).toMatch(/items.csv:2 .*columns: \{ name: name_en \}/);
    expect(errors).toMatch(/a.csv:1 .*columns: \{ x: lng, y: lat \}/);
  });

  test("guide.yaml names them for every table, a folder or a file", async () => {
    const game = await publisher.published({
      ...files,
      "guide.yaml": `title: T\ncolumns:\n  name: name_de\n  items: { name: name_en }
  maps: { x: lng, y: lat, title: label }\n  maps/m/b.geojson: { title: caption }`,
    });
    expect(await game.records("items")).toMatchObject([{ name: "Tonic" }]);
    expect(await game.markers()).toMatchObject([
      { title: "Well", x: 0.2, y: 0.1, details: "[]" },
      { title: "Mill", details: "[]" },
    ]);
    expect(game.report.problems).toMatchObject([{ file: "guide.yaml", line: 3 }]);
  });
});

describe("related tables", () => {
  test("are joined by name or id, and their headings become labels", async () => {
    const game = await publisher.published({
      "items/all-text.csv": "name,description,buy_price\ntonic,Heals.,25\nRope,Long.,\nRpoe,Odd.,",
      "items/base.csv": "id,name,buy_price\n1,Tonic,20\n2,Rope,10",
      "items/weights.csv": "id,maxStack,hp,Weight (kg)\n2,9,1,3",
    });
    const stats = [
      ["Buy price", "10"],
      ["Max stack", "9"],
      ["HP", "1"],
      ["Weight (kg)", "3"],
    ];
    expect(await game.records("items")).toMatchObject([
      { name: "Rpoe" },
      { name: "Tonic", description: "Heals.", category: "Items", stats: [{ value: "20" }] },
      { name: "Rope", stats: stats.map(([key, value]) => ({ key, value })) },
    ]);
    expect(messagesOf(game)).toEqual([
      '"buy_price" differs from items/base.csv:2, which is used.',
      expect.stringContaining('"Rpoe", so this row stands alone'),
    ]);
  });

  test.each([
    ["the same columns", "name,defence\nIron,1", "name,defence\nIron,2"],
    [
      "other categories",
      "name,category,attack\nIron,Swords,1",
      "name,category,defence\nIron,Helms,2",
    ],
    ["few names in common", "name,attack\nIron,1\nOak,1\nYew,1", "name,defence\nIron,2\nHide,1"],
  ])("stay apart when they have %s", async (_, a, b) => {
    const game = await publisher.published({ "items/a.csv": a, "items/b.csv": b });
    expect((await game.records("items")).filter(({ name }) => name === "Iron")).toHaveLength(2);
  });

  test("a category is one category in any letter case", async () => {
    const game = await publisher.published({ "items.csv": "name,category\nAxe,Tools\nSaw,tools" });
    expect(await game.records("items")).toMatchObject([
      { category: "Tools" },
      { category: "Tools" },
    ]);
  });

  test("a table without names must describe things that have them", async () => {
    expect(await publisher.refusal({ "creatures.csv": "id,size\n1,2" })).toMatch(
      /no "name" column/,
    );
  });
});

test.each(["19.03.2024", "19/03/2024", "3/19/2024 0:00", "19-3-2024", "20240319", "2024年3月19日"])(
  "the date %s can be read only one way",
  async (date) => {
    const { report } = await publisher.published({
      "guide.yaml": `title: T\nreleaseDate: ${date}`,
      "pages/a.md": "A",
    });
    expect(report.guide.releaseDate).toBe("2024-03-19");
  },
);

test.each([
  ["\0\0\0\x18ftypheic\0\0\0\0mif1heic", /photo.jpg is left out. It is a HEIC photo/],
  ["version https://git-lfs.github.com/spec/v1", /Git LFS pointer/],
  ["", /The file is empty/],
])("a picture that holds %j gets its cause", async (bytes, cause) => {
  const game = await publisher.published({
    "items.csv": "name,image\nA,photo.jpg",
    "photo.jpg": bytes,
  });
  expect(messagesOf(game)).toEqual([expect.stringMatching(cause)]);
});

describe("messages", () => {
  test("one run reports every stage's errors, and none that only echoes another", async () => {
    const picture = await plainPicture(900, 900);
    const report = await publisher.newGame().attempt({
      ...GRID,
      "guide.yaml": "title: T\nreleaseDate: 03/04/2024",
      "items.csv": `name,id\n${",x\n".repeat(700)}`,
      "maps/m/a.csv": "id,x,y\nkey,1,5000\nwell,1,1",
      "maps/m/b.geojson": JSON.stringify([point(1, 1)]),
      "checklists/c.csv": "marker\nkey\nwlel",
      "pages/a.md": "[Key](marker:key) ![](a.png)",
      "pages/a.png": picture.subarray(0, picture.length / 2),
      "achievements.csv": "name,difficulty\nA,11",
      "updates/a.md": "No date",
    });
    const lines = describeProblems("", report).filter((line) => line.includes("error"));
    expect(lines.filter((line) => !line.startsWith("items.csv")).sort()).toEqual([
      "  and 690 more errors (see --all)",
      expect.stringMatching(/^achievements.csv:2/),
      expect.stringMatching(/^checklists\/c.csv:3: .*"wlel"/),
      expect.stringMatching(/^guide.yaml:2: .*could be 2024-04-03 or 2024-03-04/),
      expect.stringMatching(/^maps\/m\/a.csv:2/),
      expect.stringMatching(/^pages\/a.png: .*cannot be decoded/),
      expect.stringMatching(/^updates\/a.md/),
    ]);
  });

  test("like warnings are grouped, with lost content first", async () => {
    const remote = Array.from({ length: 40 }, (_, n) => `![](https://example.com/${n}.png)`);
    const { report } = await publisher.published({
      "pages/a.md": `Text\n\n${remote.join("\n\n")}\n\n![](gone.png)`,
    });
    expect(describeProblems("", report)).toEqual([
      "Pictures left out (1):",
      expect.stringContaining("gone.png"),
      expect.stringMatching(/\(40\):$/),
      ...Array(3).fill(expect.stringContaining("example.com")),
      "  and 37 more like these (see --all)",
    ]);
    expect(describeProblems("", report, true)).toHaveLength(43);
  });
});
