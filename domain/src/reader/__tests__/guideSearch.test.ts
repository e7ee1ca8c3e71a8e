import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "../../chunks";
import { fold } from "../../text/fold";
import { Phrase } from "../../text/phrase";
import { concordanceOf } from "../concordance";
import { FoldedText } from "../foldedText";
import { indexPage, rankPages, searchPages } from "../guideSearch";
import { pageMatches } from "../pageMatches";
import { pageText } from "../pageText";

const FILLER = "The road winds on past the mill. ".repeat(20);
const search = (pages, query) =>
  searchPages(
    Object.entries(pages).map(([title, html]) => indexPage({ id: title, title, html })),
    query,
  );
const titles = (pages, query) => search(pages, query).items.map(({ title }) => title);
const snippet = (html, query) => search({ Page: html }, query).items[0].snippet;

test("text is read as a player reads it, with entities decoded once", () => {
  const html =
    "<h2>Salt &amp; <em>Ir</em>on</h2>\n<p>Type &amp;lt;\n  here</p><table><tr><td>HP</td><td>240</td></tr></table>";
  expect(pageText(html).text).toBe("Salt & Iron\nType &lt; here\nHP 240");
});

test("a title beats a phrase, which beats scattered words, which beat parts of words", () => {
  const pages = {
    Parts: "<p>A doorbell and a potshard.</p>",
    Scattered: `<p>A shard. ${FILLER} A bell.</p>`,
    Half: "<p>Only a bell.</p>",
    Phrase: "<p>Take the bell shard.</p>",
    "Bell Shard": "<p>Where it is.</p>",
  };
  expect(titles(pages, "bell shard")).toEqual(["Bell Shard", "Phrase", "Scattered", "Parts"]);
});

test.each([
  ["pokemon", "POKÉMON"],
  ["wardens", "Warden’s"],
  ["half life", "Half-Life"],
  ["钩子", "按住右键发射钩子，然后松开。"],
  ["ガイド", "ｶﾞｲﾄﾞ"],
  ["שלום", "שָׁלוֹם"],
])("%s finds %s, and the snippet shows it", (query, words) => {
  expect(snippet(`<p>${FILLER}${words} ${FILLER}</p>`, query)).toContain(words);
});

test.each(["", "   ", "%", "href", "strong"])("%j finds nothing", (query) => {
  expect(titles({ Page: '<p><a href="#x"><strong>Words</strong></a></p>' }, query)).toEqual([]);
});

test("a snippet is where the words are closest, cut between words", () => {
  const found = snippet(`<p>A key. ${FILLER} The iron door takes a key. ${FILLER}</p>`, "key iron");
  expect(found).toMatch(/^…\w+ .*The iron door takes a key\..* \S+…$/);
  expect(found.length).toBeLessThan(160);
});

test("snippets give no spoiler away", () => {
  const html =
    '<p>The traitor is <span class="spoiler">the <span>old</span> abbot</span> of course.</p><details><summary>Ending</summary><p>The tower falls.</p></details>';
  expect(snippet(html, "traitor")).toBe("The traitor is…");
  expect(snippet(html, "ending")).toBe("Ending…");
  for (const query of ["abbot", "tower"]) {
    expect(search({ Page: html }, query).items).toMatchObject([{ snippet: "", inSpoiler: true }]);
  }
});

test("only the best 50 pages are listed, and all are counted", () => {
  const pages = Object.fromEntries(Array.from({ length: 70 }, (_, n) => [`P${n}`, "<p>ember</p>"]));
  const { items, total } = search(pages, "ember");
  expect([items.length, total, items[0].title]).toEqual([50, 70, "P0"]);
});

test("a match is traced back to the original, whatever folding did to the text before it", () => {
  const noise = fc.string({
    unit: fc.constantFrom(..."aß, é\u0301😀™ｶﾞ钩\n"),
    maxLength: 700,
    size: "max",
  });
  fc.assert(
    fc.property(noise, (before) => {
      const folded = new FoldedText(`${before}Zinc`);
      expect(folded.key).toBe(fold(folded.text));
      expect(folded.bestMatch(new Phrase("zinc"))).toBe(before.length);
    }),
  );
});

test("a page marks a phrase as one match, and starts at the one that the result showed", () => {
  const text = "The oldest kingdom\nAn old kingdom\nHail the Old King!";
  const { ranges, best } = pageMatches(text, "old king");
  expect(ranges.map((range) => text.slice(...range))).toEqual(["old king", "Old King"]);
  expect(best).toBe(1);
});

test.each(["Chloranthy Ring+2", "chloranthy ring +2", "chloranthy ring 2"])(
  "%j puts the exact phrase first, however often another page has its words",
  (query) => {
    const pages = {
      "Chloranthy Ring": `<p>${"Chloranthy Ring+3 is behind door 2. ".repeat(9)}</p>`,
      Longer: "<p>Chloranthy Ring+20</p>",
      Exact: `<p>Chloranthy Ring+3, 2 times. ${FILLER}</p><p>Chloranthy Ring+2</p>`,
    };
    expect(titles(pages, query)).toEqual(["Exact", "Longer", "Chloranthy Ring"]);
    expect(snippet(pages.Exact, query)).toBe("Chloranthy Ring+2");
  },
);

test("a phrase is marked where it occurs, and its words nowhere else", () => {
  const text = "A ring of iron, 1 of 2\nRing of Favor+1\nRing of  Favor +1";
  expect(pageMatches(text, "Ring of Favor+1").ranges.map((range) => text.slice(...range))).toEqual([
    "Ring of Favor+1",
    "Ring of  Favor +1",
  ]);
});

test("a concordance changes no result", () => {
  const word = fc.constantFrom("ring", "Ring+2", "herring", "ringring", "of", "2", "-", "</p><p>");
  const text = (maxLength) =>
    fc.array(word, { maxLength, size: "max" }).map((words) => words.join(" "));
  fc.assert(
    fc.property(fc.array(text(40), { maxLength: 8 }), text(3), (bodies, query) => {
      const pages = bodies.map((html, n) => indexPage({ id: `${n}`, title: "Page", html }));
      const concordance = finish(concordanceOf(pages.map(({ body }) => body.key)));
      const ranked = (index?) => finish(rankPages(pages, new Phrase(query), index));
      expect(ranked(concordance)).toEqual(ranked());
    }),
  );
});

test("the exact phrase ranks first among any number of pages, to each side", () => {
  const page = (id, html) => indexPage({ id, title: "Page", html });
  const pages = [
    ...Array.from({ length: 80 }, (_, n) => page(`apart ${n}`, "iron, iron and sky, sky")),
    ...Array.from({ length: 80 }, (_, n) => page(`exact ${n}`, "sky iron")),
    page("ahead, apart", "iron, iron and sky, sky"),
    page("ahead, exact", `sky iron${" and so on".repeat(500)}`),
  ];
  const isAhead = ({ id }) => id.startsWith("ahead");
  const ranked = finish(rankPages(pages, new Phrase("sky iron"), undefined, isAhead));
  expect(ranked).toHaveLength(pages.length);
  expect(ranked.slice(0, 50)).toEqual(pages.slice(80, 130));
  expect(ranked.filter(isAhead).map(({ id }) => id)).toEqual(["ahead, exact", "ahead, apart"]);
});

test("a match in view is shown before any number in spoilers", () => {
  const hidden = '<p>It’s <span class="spoiler">the abbot</span>.</p>'.repeat(60);
  const html = `${hidden}<p>Two abbots pray.</p>`;
  expect(snippet(html, "abbot")).toBe("Two abbots pray.");
  const { text, spoilers } = pageText(html);
  expect(pageMatches(text, "abbot", spoilers).best).toBe(60);
});
