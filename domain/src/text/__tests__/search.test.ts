import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { fold } from "../fold";
import { matches, matchRanges, searchKey, searchTerms } from "../search";
import { compareKeys, sortKey } from "../sortKey";
import { nearSpelling, vocabularyOf } from "../spelling";

const finds = (query: string, ...fields: string[]) =>
  matches(searchKey(...fields), searchTerms(query));
const marked = (query: string, text: string) =>
  matchRanges(text, searchTerms(query)).map((range) => text.slice(...range));

const letters = [..."abcXYZ019éÉñßøÆİıΣςяЁ游戏ｆＡ７ガ한", "ｶﾞ", "e\u0301", "𠮷"];
const title = fc.string({ unit: fc.constantFrom(...letters, ..."   '’.-:%_&!™"), minLength: 1 });

describe("search", () => {
  test.each([
    ["pokemon", "Pokémon", ["Pokémon"]],
    ["POKÉMON", "Poke\u0301mon", ["Poke\u0301mon"]],
    ["assassins creed", "Assassin's Creed", ["Assassin's", "Creed"]],
    ["assassin´s", "Assassin’s Creed", ["Assassin’s"]],
    ["assassins", "Assassinʼs Creed", ["Assassinʼs"]],
    ["souls dark", "Dark Souls™", ["Dark", "Souls"]],
    ["dark-souls", "Dark Souls", ["Dark", "Souls"]],
    ["halflife", "Half-Life 2", ["Half-Life"]],
    ["stalker", "S.T.A.L.K.E.R.", ["S.T.A.L.K.E.R"]],
    ["游戏", "我的游戏世界", ["游戏"]],
    ["ｄｏｏｍ　２", "DOOM 2", ["DOOM", "2"]],
    ["ｾﾞﾙﾀﾞ", "ゼルダの伝説", ["ゼルダ"]],
    ["strasse", "Die Straße", ["Straße"]],
    ["ведьмак", "ВЕДЬМАК", ["ВЕДЬМАК"]],
    ["100%", "100% Orange", ["100"]],
  ])("%s finds %s", (query, text, highlights) => {
    expect(finds(query, text)).toBe(true);
    expect(marked(query, text)).toEqual(highlights);
  });

  test.each(["%", "_", "d_rk", "da%ls", ".*", "souls light", "soulsfrom"])(
    "%s does not find Dark Souls by From",
    (query) => expect(finds(query, "Dark Souls", "From")).toBe(false),
  );

  test("a title is found by its own words in any order, case or normal form", () => {
    const form = fc.constantFrom("NFC", "NFD");
    fc.assert(
      fc.property(title, form, (text, form) => {
        fc.pre(fold(text).trim() !== "");
        const query = text.split(" ").reverse().join(" ").normalize(form);
        expect([finds(query, text), finds(query.toUpperCase(), text)]).toEqual([true, true]);
      }),
    );
  });

  test("highlights are in order, apart, and hold every term that matched", () => {
    fc.assert(
      fc.property(title, fc.nat(), (text, at) => {
        const terms = searchTerms([...text].slice(at % text.length).join(""));
        fc.pre(matches(searchKey(text), terms));
        const ranges = matchRanges(text, terms);
        const edges = ranges.flat();
        expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
        expect(matches(searchKey(...ranges.map((range) => text.slice(...range))), terms)).toBe(
          true,
        );
      }),
    );
  });
});

describe("natural order", () => {
  test("ignores case, accents and punctuation, and reads digits as numbers", () => {
    const ordered = [
      "Éclair",
      "ember",
      "Half-Life 2",
      "Half Life 10",
      "Hearts 1.5",
      "Hearts 2",
      "Zed",
    ];
    const byKey = (a: string, b: string) => compareKeys(sortKey(a), sortKey(b));
    expect([...ordered].reverse().sort(byKey)).toEqual(ordered);
  });

  test("agrees with the order of any two numbers", () => {
    const number = fc.bigInt({ min: 0n, max: 10n ** 30n });
    fc.assert(
      fc.property(number, number, (a, b) => {
        const order = compareKeys(sortKey(`Part 0${a} x`), sortKey(`part ${b} X`));
        expect(order).toBe(Math.sign(Number(a - b)));
      }),
    );
  });
});

describe("near spellings", () => {
  const keys = ["Dark Souls", "Dark Cloud", "Rich Soils", "Pokémon Red", "Zelda"].map((t) =>
    searchKey(t),
  );
  const suggest = (query: string) => nearSpelling(searchTerms(query), vocabularyOf(keys));

  test.each([
    ["pokemno", "pokemon"],
    ["zleda", "zelda"],
    ["drak sould", "dark souls"],
    ["darksouls", "dark souls"],
    ["dark soils", "dark souls"],
    ["poke rad", "poke red"],
    ["minecraft", undefined],
    ["zelda cluod", undefined],
    ["zq", undefined],
  ])("%s gives %s", (query, suggestion) => expect(suggest(query)).toBe(suggestion));

  test("a suggestion always finds something", () => {
    const word = fc.string({ unit: fc.constantFrom(..."abc"), minLength: 3, maxLength: 6 });
    const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((list) => list.join(" "));
    fc.assert(
      fc.property(fc.array(words, { minLength: 8 }), words, (titles, query) => {
        const suggestion = nearSpelling(searchTerms(query), vocabularyOf(titles));
        fc.pre(suggestion !== undefined);
        expect(titles.some((text) => finds(suggestion, text))).toBe(true);
      }),
    );
  });
});
