import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { expect, test, vi } from "vitest";
import { plainPicture } from "../../testing/guideFolder";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();
const [SMALL, LARGE] = await Promise.all([plainPicture(4, 4), plainPicture(9, 9)]);

/** Each file's versions, where undefined is none. The first page depends on all the others. */
const VERSIONS = {
  "pages/a.md": [
    `# A\n[b](b.md#inn) [p](b.md#spot) ![](p.png) [k](marker:key) ![](https://example.com/r.png)

- [x] Take the [key](marker:key).\n- [ ] Rest.\n\n<details><summary>S</summary>\n\n- [ ] Hidden\n\n</details>

{{#include part.inc}}`,
    "# A\n**Only** words.",
  ],
  "pages/b.md": [
    '# B\n## Inn\n<p id="spot">Here, see [A](a.md).</p>',
    "# Bee\n## Out\nThere.",
    undefined,
  ],
  "pages/c/index.md": ["# C", "# C\nText [to the spot](../b.md#spot).", undefined],
  "pages/c/d.md": ["# D\nOne", "# Dee\nOne"],
  "pages/part.inc": ["Included", "Included [anew](gone.md)", undefined],
  "pages/p.png": [SMALL, LARGE, undefined],
  "pages/SUMMARY.md": [undefined, "- [Second](b.md)\n  - [First](a.md)"],
  "maps/m/keys.csv": ["id,x,y\nkey,1,1", "id,x,y\nother,900,900"],
};

function filesOf(choices) {
  const files = Object.entries(VERSIONS).map(([file, versions], at) => [
    file,
    versions[choices[at] ?? 0],
  ]);
  return { ...GRID, ...Object.fromEntries(files.filter(([, version]) => version)) };
}

test("an edit parses only the files that it changes or that link to what changed", async () => {
  const game = await publisher.published(filesOf([]));
  const parse = vi.spyOn(MarkdownIt.prototype, "parse");
  const parsedBy = async (edits) => {
    parse.mockClear();
    await game.publish({ ...filesOf([]), ...edits });
    return parse.mock.calls.map(([text]) => text.slice(0, 3));
  };
  expect(await parsedBy({ "pages/c/d.md": "# D\nTwo" })).toEqual(["# D"]);
  expect(await parsedBy({ "pages/c/d.md": "# D\nTwo", "pages/p.png": LARGE })).toEqual(["# A"]);
  parse.mockRestore();
});

test("after any edits, what is kept publishes exactly what parsing everything does", async () => {
  const game = await publisher.published(filesOf([]));
  const choices = fc.tuple(...Object.values(VERSIONS).map(({ length }) => fc.nat(length - 1)));
  const stored = async () => [await game.rows("pages"), await game.records("playthroughs")];
  await fc.assert(
    fc.asyncProperty(choices, async (chosen) => {
      const quick = await game.publish(filesOf(chosen));
      const kept = await stored();
      const full = await game.attempt(filesOf(chosen), { force: true });
      expect(await stored()).toEqual(kept);
      const ofPages = ({ problems }) => problems.filter(({ file }) => file.startsWith("pages"));
      expect(ofPages(full)).toEqual(ofPages(quick));
    }),
    { numRuns: 25 },
  );
});
