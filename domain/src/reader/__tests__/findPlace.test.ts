import fc from "fast-check";
import { expect, test } from "vitest";
import { anchorOf, fitOf } from "../anchor";
import { directionOf } from "../direction";
import { findPlace } from "../findPlace";
import { paragraphsOf } from "../pageText";
import { positionAt } from "../place";

const lines = (name, count) =>
  Array.from({ length: count }, (_, n) => `${name} ${n} begins here and ends with ${name} ${n}.`);

/** Pages by id, which is also the title. */
function editionOf(pages) {
  const contents = Object.keys(pages).map((id, at) => ({ id, title: id, order: at + 1, depth: 0 }));
  return { contents, html: async ({ id }) => pages[id].map((text) => `<p>${text}</p>`).join("") };
}

/** The page and the words that a place leads to after an edit. Index 0 is the title. */
async function refind(before, pageId, index, after, anchor) {
  const { contents } = editionOf(before);
  anchor ??= index === null ? "" : anchorOf([pageId, ...before[pageId]], { index, share: 0.5 });
  const entry = contents.find(({ id }) => id === pageId);
  const found = await findPlace(editionOf(after), positionAt(contents, entry, anchor));
  const texts = [found.pageId, ...(after[found.pageId] ?? [])];
  return [found.pageId, texts[fitOf(texts, found.anchor)?.spot.index]];
}

const BOOK = { two: lines("Two", 8), three: lines("Three", 8), four: lines("Four", 8) };

test("however the chapters are cut anew, a paragraph is found on its page", async () => {
  const all = Object.values(BOOK).flat();
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 23 }), { maxLength: 5 });
  const names = fc.shuffledSubarray(["two", "three", "four", "x", "y", "z"], { minLength: 6 });
  await fc.assert(
    fc.asyncProperty(cuts, names, fc.nat(7), async (at, ids, n) => {
      const starts = [0, ...at.sort((a, b) => a - b)];
      const after = Object.fromEntries(
        starts.map((from, k) => [ids[k], all.slice(from, starts[k + 1])]),
      );
      const [pageId, words] = await refind(BOOK, "three", n + 1, after);
      expect([words, after[pageId].includes(words)]).toEqual([BOOK.three[n], true]);
    }),
    { seed: 1 },
  );
});

const MERGED = { two: [...BOOK.two, "three", ...BOOK.three], four: BOOK.four };

test("an anchor that release 0.1.0 wrote leads into the merged chapter", async () => {
  const released = "1 4 0.5000 jwrxom tbmput sy2wa4 1x30vzq 10d1a7i yf05q 1pj1yda np1e26 129y1zq";
  expect(await refind(BOOK, "three", 4, MERGED, released)).toEqual(["two", BOOK.three[3]]);
});

test("the top of a merged chapter is its heading in the new page", async () => {
  expect(await refind(BOOK, "three", null, MERGED)).toEqual(["two", "three"]);
  expect(await refind(BOOK, "three", 0, MERGED)).toEqual(["two", "three"]);
});

test("a paragraph that was edited as it moved is known by its neighbours", async () => {
  const after = { ...MERGED, two: MERGED.two.with(12, "Other words.") };
  expect(await refind(BOOK, "three", 4, after)).toEqual(["two", "Other words."]);
});

test("a line that every chapter has leads to no other chapter", async () => {
  const before = { two: ["Save.", ...BOOK.two], three: [...BOOK.three, "Save.", "Rest."] };
  const reworded = { ...before, three: before.three.with(8, "Save the game.") };
  expect(await refind(before, "three", 9, reworded)).toEqual(["three", "Save the game."]);
  expect((await refind(before, "three", 9, { two: before.two }))[0]).toBeNull();
});

test("a chapter that was removed outright is nowhere", async () => {
  const { three: _, ...rest } = BOOK;
  expect((await refind(BOOK, "three", 4, rest))[0]).toBeNull();
  expect((await refind(BOOK, "three", null, rest))[0]).toBeNull();
});

test("paragraphs are the blocks with words or a picture of their own", () => {
  const html = `<h2>A &amp; B</h2><ul><li>One<br />\n<em>more</em><ul><li>Two</li></ul></li></ul>
    <p><img src="/media/a.webp" alt="" /></p><table><tr><td><p>x</p></td><td>y</td></tr></table>
    <details><summary>Boss</summary><p>Hidden</p></details><hr />`;
  const texts = ["A & B", "One more", "Two", "/media/a.webp", "xy", "Boss", "Hidden"];
  expect(paragraphsOf(html)).toEqual(texts);
});

test.each([
  ["Warden שומר על השער הצפוני", "rtl"],
  ["The word שער means a gate in the north", "ltr"],
  ["12 + 4", undefined],
])("%s runs %s", (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});
