import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { plainPicture } from "../../testing/guideFolder";
import { usePublisher } from "./publisher";

const publisher = usePublisher();
let original;
let otherPicture;

beforeAll(async () => {
  const picture = await plainPicture(40, 40);
  otherPicture = await plainPicture(40, 40, "red");
  original = {
    "guide.yaml": "title: Vale\npublisher: Mill\nupdated: 2020-05-01\n",
    "pages/SUMMARY.md": "- [One](one.md)\n- [Two](two.md)\n- [Three](three.md)\n",
    "pages/one.md":
      "# One\n\nGo **north** past the mill to [town](two.md).\n\n- left\n- right\n\n![Gate](gate.png)\n",
    "pages/two.md": "# Two\n\n夺取对方旗帜\n\n|a|b|\n|-|-|\n|1||\n",
    "pages/three.md": "# Three\n\nThe end.\n",
    "pages/gate.png": picture,
    "maps/m/map.yaml": "name: Vale\nimage: m.png\nroutes: [{name: Run, steps: [a, b]}]\n",
    "maps/m/m.png": picture,
    "maps/m/a.csv":
      "id,title,category,x,y\na,Key,Keys,1,1\nb,Pot,Pots,2,2\n,Urn,Pots,9,9\n,Jar,Jars,20,20\n",
    "checklists/all.csv": "marker,text\na,Under the mat\n",
    "items.csv": "name,Weight\nSword,3\nShield,5\n",
    "creatures.csv": "name,types\nWyrm,fire\n",
    "achievements.csv": "name,requirement\nWin,Beat it\n",
  };
});

const swap = (file, from, to) => (files) => ({ ...files, [file]: files[file].replace(from, to) });
const append = (file, text) => (files) => ({ ...files, [file]: (files[file] ?? "") + text });
const reverseRows = (file) => (files) => {
  const [header, ...rows] = files[file].trim().split("\n");
  return { ...files, [file]: [header, ...rows.reverse(), ""].join("\n") };
};
const windowsLineEnds = (files) =>
  Object.fromEntries(
    Object.entries(files).map(([path, body]) => [
      path,
      typeof body === "string" ? body.replaceAll("\n", "\r\n") : body,
    ]),
  );

const COSMETIC = [
  swap("guide.yaml", "Vale", "Vale II"),
  swap("guide.yaml", "Mill", "Forge\nreleaseDate: 2021-01-01\ncover: pages/gate.png"),
  swap("guide.yaml", "2020-05-01", "2022-02-02"),
  swap("pages/one.md", "past the", "past\nthe"),
  swap("pages/one.md", "mill to", "mill   to"),
  swap("pages/one.md", "**north**", "<b>north</b>"),
  swap("pages/one.md", "# One", "One\n==="),
  swap("pages/one.md", "- left\n- right", "* left\n\n* right"),
  swap("pages/one.md", "(two.md)", "(./two.html)"),
  swap("pages/two.md", "对方", "对\n方"),
  append("pages/three.md", "\n<!-- check this -->\n"),
  append("maps/m/map.yaml", "# a comment\n"),
  append("notes.txt", "unrelated"),
  append("updates/a.md", "---\ndate: 2024-01-01\n---\nNews"),
  reverseRows("maps/m/a.csv"),
  reverseRows("items.csv"),
  windowsLineEnds,
];

const REAL = [
  ["page changed", swap("pages/one.md", "north", "south")],
  ["page changed", swap("pages/one.md", "two.md", "three.md")],
  ["page changed", swap("pages/two.md", "|1||", "||1|")],
  ["page changed", (files) => ({ ...files, "pages/gate.png": otherPicture })],
  ["page added", append("pages/four.md", "# Four")],
  ["page reordered", swap("pages/SUMMARY.md", /(.*)\n(.*\n.*)/, "$2\n$1")],
  ["page reordered", swap("pages/SUMMARY.md", "- [Three", "  - [Three")],
  ["map changed", (files) => ({ ...files, "maps/m/m.png": otherPicture })],
  ["marker changed", swap("maps/m/a.csv", "9,9", "9,10")],
  ["marker changed", swap("maps/m/a.csv", "Jars", "Vases")],
  ["marker added", append("maps/m/a.csv", ",Cup,Pots,30,30\n")],
  ["marker removed", swap("maps/m/a.csv", ",Urn,Pots,9,9\n", "")],
  ["route changed", swap("maps/m/map.yaml", "a, b", "b, a")],
  ["checklist changed", swap("checklists/all.csv", "mat", "rug")],
  ["item changed", swap("items.csv", "3", "4")],
  ["creature changed", swap("creatures.csv", "fire", "frost")],
  ["achievement removed", swap("achievements.csv", "Win,Beat it", "")],
];

const apply = (edits) => edits.reduce((files, edit) => edit(files), original);

test("no mix of cosmetic edits moves the date", async () => {
  for (const edit of COSMETIC) expect(edit(original)).not.toEqual(original);
  const game = publisher.newGame();
  await game.publish(original);
  await fc.assert(
    fc.asyncProperty(fc.subarray(COSMETIC), async (edits) => {
      const { guide, changes } = await game.publish(apply(edits));
      expect(changes).toEqual([]);
      expect(guide).toMatchObject({ contentUpdatedAt: "2020-05-01T00:00:00.000Z", lastChange: [] });
    }),
    { numRuns: 40 },
  );
});

test("each real edit moves it, and is the one thing listed, among any cosmetic edits", async () => {
  const game = publisher.newGame();
  const mixes = fc.sample(fc.subarray(COSMETIC), REAL.length * 2);
  for (const [index, cosmetic] of mixes.entries()) {
    const [expected, edit] = REAL[index % REAL.length];
    const before = await game.publish(original);
    const { guide, changes } = await game.publish(apply([edit, ...cosmetic]));
    expect(changes.map(({ subject, action, count }) => `${count} ${subject} ${action}`)).toEqual([
      `1 ${expected}`,
    ]);
    expect(guide.contentUpdatedAt > before.guide.contentUpdatedAt).toBe(true);
  }
});

test("a check lists what the publish then records, and writes nothing", async () => {
  const game = publisher.newGame();
  await game.publish(original);
  const edited = apply([
    swap("pages/one.md", "north", "south"),
    ({ "pages/three.md": _, ...files }) => files,
    append("items.csv", "A\nB\nC\nD\nE\nF\n"),
  ]);
  const pages = await game.rows("pages");
  const checked = await game.attempt(edited, { dryRun: true });
  expect(await game.rows("pages")).toEqual(pages);
  expect(checked.changes).toEqual([
    { subject: "page", action: "changed", targetId: `${game.id}~one`, title: "One", count: 1 },
    { subject: "page", action: "removed", targetId: null, title: "Three", count: 1 },
    { subject: "item", action: "added", targetId: null, title: "", count: 6 },
  ]);

  const { guide } = await game.publish(edited);
  expect(guide.lastChange).toEqual([
    { subject: "page", action: "changed", count: 2 },
    { subject: "item", action: "added", count: 6 },
  ]);
  const updates = publisher
    .context()
    .db.selectFrom("contentUpdates")
    .selectAll()
    .where("gameId", "=", game.id);
  expect(await updates.execute()).toEqual([
    { gameId: game.id, at: guide.contentUpdatedAt, changes: JSON.stringify(checked.changes) },
  ]);
  expect((await game.publish(edited)).outcome).toBe("unchanged");
  expect((await game.publish(windowsLineEnds(edited))).guide).toEqual(guide);
});
