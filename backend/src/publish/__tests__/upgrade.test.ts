import { expect, test } from "vitest";
import { plainPicture } from "../../testing/guideFolder";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();

const FILES = {
  ...GRID,
  "maps/m/a.csv": "id,title,x,y,height\na,Key,1,1,40\n",
  "items.csv": "name,buy_price\nRope,3\n",
  "pages/1-gate.md": "# Gate\n\nDo not knock <!-- hint --> at the [belfry](2-belfry.md).\n",
  "pages/2-belfry.md": "# Belfry\n\nRing it 10<sup>3</sup> times.\n\nThen wait.\n\nThen run.\n",
  "pages/3-yard.md":
    "---\ntitle: Yard\n---\n# Dig the yard\n\nDig here[^1] at dawn.\n\n[^1]: By the oak.\n",
};

/** How a release with a poorer parser drew those pages. */
const AS_DRAWN_BEFORE = {
  Gate: (id) =>
    `<p>Do not knock &lt;!-- hint --&gt; at the <a href="page:${id}~2-belfry">belfry</a>.</p>`,
  Belfry: () => "<p>Ring it 103 times.</p><p>Then wait.</p><p>Then run.</p>",
  Yard: () => "<p>Dig here[^1] at dawn.</p><p>[^1]: By the oak.</p>",
};

/** Publishes, and then makes what is stored look like that release's work. */
async function publishedBefore({ withHashes = false } = {}) {
  const game = await publisher.published(FILES);
  const { db } = publisher.context();
  for (const { id, title } of await game.rows("pages")) {
    const drawing = { html: AS_DRAWN_BEFORE[title](game.id), revision: `old ${title}` };
    await db.updateTable("pages").set(drawing).where("id", "=", id).execute();
  }
  const [rope] = await game.records("items");
  const record = JSON.stringify({ ...rope, stats: [{ key: "buy_price", value: "3" }] });
  await db.updateTable("items").set({ record }).where("id", "=", rope.id).execute();
  const marker = { details: null, ...(withHashes && { x: 0.9 }) };
  await db.updateTable("markers").set(marker).where("mapId", "=", `${game.id}~m`).execute();

  const own = db.selectFrom("publications").select("receipt").where("gameId", "=", game.id);
  const { hashes, ...stamp } = JSON.parse((await own.executeTakeFirstOrThrow()).receipt);
  const receipt = JSON.stringify({ ...stamp, recipe: "earlier", ...(withHashes && { hashes }) });
  await db.updateTable("publications").set({ receipt }).where("gameId", "=", game.id).execute();
  return game;
}

const lines = ({ changes }) =>
  changes.map(({ subject, action, title }) => `${subject} ${action} ${title}`);
const revisions = async (game) => (await game.rows("pages")).map(({ revision }) => revision);
const swap = (file, from, to) => ({ ...FILES, [file]: FILES[file].replace(from, to) });
const OLD = ["old Gate", "old Belfry", "old Yard"];

test("an unchanged folder is drawn anew, and keeps its date and revisions from then on", async () => {
  const game = await publishedBefore();
  const report = await game.publish(FILES);
  expect(report).toMatchObject({ outcome: "refreshed", guide: game.report.guide, changes: [] });
  expect(await revisions(game)).toEqual(OLD);
  expect((await game.rows("pages"))[1].html).toContain("<sup>3</sup>");

  expect(lines(await game.publish(swap("pages/3-yard.md", "dawn", "dusk")))).toEqual([
    "page changed Yard",
  ]);
  expect(await revisions(game)).toEqual([OLD[0], OLD[1], expect.not.stringContaining("old")]);
});

test.each([
  ["a comment", swap("maps/m/map.yaml", /$/, "\n# mine"), []],
  ["a word replaced", swap("pages/2-belfry.md", "wait", "hide"), ["page changed Belfry"]],
  ["a word added", swap("pages/3-yard.md", "here", "deep here"), ["page changed Yard"]],
  ["a word deleted", swap("pages/1-gate.md", "not ", ""), ["page changed Gate"]],
  ["a title", swap("pages/1-gate.md", "# Gate", "# Door"), ["page changed Door"]],
  ["a link", swap("pages/1-gate.md", "2-belfry", "3-yard"), ["page changed Gate"]],
  [
    "two paragraphs swapped",
    swap("pages/2-belfry.md", /(Then wait.)\n\n(Then run.)/, "$2\n\n$1"),
    ["page changed Belfry"],
  ],
  ["a new page", { ...FILES, "pages/4.md": "# Well\n\nLook." }, ["page added Well"]],
  ["a price", swap("items.csv", "3", "4"), ["item changed Rope"]],
  ["a marker moved", swap("maps/m/a.csv", "1,1", "1,2"), ["marker changed M"]],
])("%s, published with the new release, is the only change", async (_, files, expected) => {
  const game = await publishedBefore();
  expect(lines(await game.publish(files))).toEqual(expected);
  const edited = expected.filter((line) => line.startsWith("page changed")).length;
  expect((await revisions(game)).filter((each) => OLD.includes(each))).toHaveLength(3 - edited);
});

test("so are a picture added and a page removed", async () => {
  const game = await publishedBefore();
  const { "pages/3-yard.md": _, ...files } = swap("pages/2-belfry.md", /$/, "\n![](bell.png)");
  const report = await game.publish({ ...files, "pages/bell.png": await plainPicture(9, 9) });
  expect(lines(report)).toEqual(["page changed Belfry", "page removed Yard"]);
});

test("where the stamp tells which files were edited, nothing from the others changes", async () => {
  const game = await publishedBefore({ withHashes: true });
  expect(lines(await game.publish(swap("pages/3-yard.md", "dawn", "dusk")))).toEqual([
    "page changed Yard",
  ]);
});
