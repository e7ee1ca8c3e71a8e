import { symlink } from "node:fs/promises";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { publicKey } from "../../media/mediaStore";
import { plainPicture, writeGuideFolder } from "../../testing/guideFolder";
import { publishFolder } from "../publishFolder";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();
const svg = (size, body = "") =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${body}</svg>`;

test("a symbolic link may not lead out of the folder", async () => {
  await writeGuideFolder(publisher.scratch(), {
    "private.md": "secret",
    "linked/guide.yaml": "title: T",
    "linked/pages/a.md": "A",
  });
  await symlink("a.md", publisher.scratch("linked/pages/again.md"));
  expect(
    (await publishFolder(publisher.context(), publisher.scratch("linked"))).guide.pageCount,
  ).toBe(2);
  await symlink(publisher.scratch("private.md"), publisher.scratch("linked/pages/b.md"));
  expect(await publishFolder(publisher.context(), publisher.scratch("linked"))).toMatchObject({
    outcome: "refused",
    problems: [{ file: "pages/b.md", message: expect.stringContaining("symbolic link") }],
  });
});

test("an SVG cannot draw another file", async () => {
  await writeGuideFolder(publisher.scratch(), { "private.png": await plainPicture(8, 8) });
  const path = publisher.scratch("private.png");
  const images = [path, `file://${path}`].map(
    (href) => `<image width="8" height="8" href="${href}"/>`,
  );
  const { report } = await publisher.published({
    "guide.yaml": "title: T\ncover: c.svg",
    "c.svg": svg(8, images.join("")),
  });
  const cover = await publisher.context().media.get(publicKey(report.guide.coverUrl));
  expect((await sharp(cover).stats()).channels[3].max).toBe(0);
});

const ALIAS_BOMB = Array.from(
  { length: 9 },
  (_, n) => `k${n + 1}: &k${n + 1} [${Array(9).fill(`*k${n}`)}]`,
);

test.each([
  [
    "pages outside the folder",
    { "guide.yaml": "title: T\npages: ../" },
    /outside the guide folder/,
  ],
  [
    "a map picture outside it",
    { "maps/m/map.yaml": "image: ../../../m.png" },
    /outside the guide folder/,
  ],
  ["an alias bomb", { "guide.yaml": ["k0: &k0 x", ...ALIAS_BOMB].join("\n") }, /aliases/],
  ["an alias that holds itself", { "guide.yaml": "title: &a [*a]" }, /aliases|must be text/],
  ["deep YAML", { "guide.yaml": `title: ${"[".repeat(50_000)}` }, /nest 100 deep/],
  ["deep HTML", { "pages/a.html": "<div>".repeat(100_000) }, /nest 100 deep/],
  ["deep Markdown", { "pages/a.md": `${">".repeat(50_000)} a` }, /nest 100 deep/],
  ["deep GeoJSON", { "maps/m/a.geojson": "[".repeat(100_000) }, /nest 100 deep/],
  ["a huge page", { "pages/a.md": Buffer.alloc(5 << 20, "a") }, /It is 5 MB; the limit is 4 MB/],
  [
    "a huge picture",
    { "pages/a.md": "![](a.svg)", "pages/a.svg": svg(20_000) },
    /20000 x 20000 pixels/,
  ],
  ["a huge line", { "items.csv": `name\n${",".repeat(2 << 20)}` }, /csv:2 A line may take 1 MB/],
  ["too many rows", { "items.csv": `name\n${"a\n".repeat(300_001)}` }, /300,000 table rows/],
])("%s is refused", async (_, files, cause) =>
  expect(await publisher.refusal(files)).toMatch(cause),
);

test("a picture that breaks off is an error to check and publish alike, and the old guide stays", async () => {
  const game = await publisher.published({ "pages/a.md": "Old" });
  const picture = await plainPicture(900, 900);
  const files = {
    "pages/a.md": "![](a.png)",
    "pages/a.png": picture.subarray(0, picture.length / 2),
  };
  for (const dryRun of [true, false]) {
    expect(await game.attempt(files, { dryRun })).toMatchObject({
      outcome: "refused",
      problems: [{ file: "pages/a.png" }],
    });
  }
  expect(await game.rows("pages")).toMatchObject([{ html: "<p>Old</p>" }]);
});

test("two publishes of one game at once leave one of them whole", async () => {
  const game = await publisher.published({ "pages/a.md": "# A\nfirst" });
  const edition = (name) => ({
    [`pages/${name}.md`]: `# ${name}\n${name}`,
    "items.csv": `name\n${name}`,
  });
  await Promise.all([game.publish(edition("left")), game.publish(edition("right"))]);
  const titles = (await game.rows("pages")).map(({ title }) => title);
  expect(titles).toHaveLength(1);
  expect((await game.records("items")).map(({ name }) => name)).toEqual(titles);
});

const SEED_FILES = {
  "guide.yaml": "title: T\nreleaseDate: 2024-01-01\nsteamAppId: 5\nroadmap: a.md\npages: pages",
  "pages/SUMMARY.md": "- [A](a.md)\n  - [B](b.html)",
  "pages/a.md":
    "---\ntitle: A\n---\n# A\n[b](b.html#x) ||s|| [m](marker:a) ![p](p.png)\n\n> [!TIP]\n> - [x] t\n\n|a|\n|-|\n|1|",
  "pages/b.html":
    '<h1 id="x">B</h1><ul><li><a href="a.md"><b>a</b></a></ul><pre>x</pre><details>d</details>',
  "maps/m/map.yaml": `${GRID["maps/m/map.yaml"]}\nfloors: [{id: f}]\ncategories: [{name: K, color: "#fff"}]\nlabels: [{text: L, x: 1, y: 1}]\nroutes: [{name: R, steps: [a]}]`,
  "maps/m/a.csv": "id,title,x,y,category,item\na,A,1,2,K,Sword\n,B,3.5,4,,",
  "maps/m/z.geojson":
    '{"features":[{"properties":{"name":"Z"},"geometry":{"type":"Polygon","coordinates":[[[0,0],[1,0],[1,1]]]}}]}',
  "checklists/c.csv": "marker,text\na,t",
  "items.csv": "name,Weight\nSword,1",
  "creatures.csv": "name,number,types,evolvesTo\nW,1,a|b,W",
  "types.csv": "attacker,defender,multiplier\na,b,2",
  "achievements.csv": "name,difficulty,hours,page\nWin,1,2,a.md",
  "updates/n.md": "---\nkind: review\ndate: 2024-01-01\nscore: 5\n---\nText",
};
const SPLINTERS = [
  ..."\n\0\"',;:[]{}<>&*#|%\\-~",
  "../",
  "1e999",
  "__proto__",
  "null",
  '"\\u0000"',
  "\\ud800",
  "!!binary ",
  "<<: ",
  "? ",
  "<script>",
  "</b>",
  "<table>",
  " onload=x ",
  "javascript:",
  "😀",
];

test("a damaged folder is published safely or refused, and never crashes", async () => {
  const damage = fc.record({
    file: fc.constantFrom(...Object.keys(SEED_FILES)),
    at: fc.noBias(fc.nat(1000)),
    cut: fc.nat(6),
    splinter: fc.constantFrom("", ...SPLINTERS),
  });
  const game = await publisher.published(SEED_FILES);
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
      const files = { ...SEED_FILES };
      for (const { file, at, cut, splinter } of damages) {
        const start = at % (files[file].length + 1);
        files[file] = files[file].slice(0, start) + splinter + files[file].slice(start + cut);
      }
      const { outcome, problems } = await game.attempt(files);
      expect(outcome === "refused").toBe(problems.some(({ severity }) => severity === "error"));
      for (const { html } of await game.rows("pages")) {
        expect(html).not.toMatch(/<script|<[^>]* on\w+="|href="javascript/i);
      }
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 100) },
  );
});
