import fc from "fast-check";
import { expect, test } from "vitest";
import type { Guide } from "../../content/guide";
import { Listing } from "../../listing/listing";
import { articleCounts } from "../articleCounts";
import { guideEntry } from "../guideOrder";

function listingOf(games: [title: string, publisher?: string, ...otherNames: string[]][]) {
  const guides = games.map(
    ([title, publisher = "", ...otherNames], index) =>
      ({ id: String(index), title, publisher, otherNames }) as Guide,
  );
  return new Listing(guides.map((guide) => guideEntry(guide, "title")));
}

const CATALOGUE = listingOf([
  ["Dark Souls II", "Bandai Namco"],
  ["Dark Souls III", "Bandai Namco"],
  ["Switchback Rally 9"],
  ["Switchback Rally 10"],
  ["Galewright", "Harrow & Finch"],
  ["The Battle for Wesnoth"],
  ["Old School RuneScape", "Jagex"],
  ["Half-Life 2"],
  ["The Legend of Zelda: Breath of the Wild"],
  ["Final Fantasy 7"],
  ["Star Trek"],
  ["Mass Effect"],
  ["Mass Effect: Andromeda"],
  ["Resident Evil", "Capcom", "Biohazard", "バイオハザード"],
]);

test.each([
  ["dark souls 3", "Dark Souls III"],
  ["dark souls 2", "Dark Souls II"],
  ["dark souls three", "Dark Souls III"],
  ["switchback rally x", "Switchback Rally 10"],
  ["rally ix", "Switchback Rally 9"],
  ["harrow and finch", "Galewright"],
  ["harrow & finch", "Galewright"],
  ["harrowandfinch", "Galewright"],
  ["battle of wesnoth", "The Battle for Wesnoth"],
  ["battle of", "The Battle for Wesnoth"],
  ["the galewright", "Galewright"],
  ["thegalewright", "Galewright"],
  ["galewright, the", "Galewright"],
  ["darksouls", "Dark Souls II", "Dark Souls III"],
  ["darksouls3", "Dark Souls III"],
  ["DarkSoulsIII", "Dark Souls III"],
  ["finalfantasyvii", "Final Fantasy 7"],
  ["bandainamco 2", "Dark Souls II"],
  ["ds3", "Dark Souls III"],
  ["ds 2", "Dark Souls II"],
  ["ffvii", "Final Fantasy 7"],
  ["osrs", "Old School RuneScape"],
  ["hl2", "Half-Life 2"],
  ["zelda botw", "The Legend of Zelda: Breath of the Wild"],
  ["bfw", "The Battle for Wesnoth"],
  ["mass effect and", "Mass Effect: Andromeda"],
  ["biohazard", "Resident Evil"],
  ["バイオ", "Resident Evil"],
  ["art"],
  ["ds4"],
  ["dark souls 1"],
  ["final fantasy v"],
])("%s finds what a player means, and nothing else", (query, ...titles) => {
  expect(CATALOGUE.find(query).items.map(({ title }) => title)).toEqual(titles);
});

test("a slip beside a sequel's number is mended", () => {
  expect(CATALOGUE.find("the dark suols 3").suggestion).toBe("dark souls 3");
});

test("any part of a title or publisher still finds it, in any case", () => {
  const word = fc.constantFrom("the", "of", "a", "II", "x", "10", "Dark", "RuneScape", "&", "é-b");
  const name = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(
      name,
      name,
      fc.nat(20),
      fc.nat(20),
      fc.boolean(),
      (title, publisher, a, b, first) => {
        const query = (first ? title : publisher).slice(a, a + b).toUpperCase();
        expect(listingOf([[title, publisher]]).find(query).total).toBe(1);
      },
    ),
    { numRuns: 500 },
  );
});

test("a row counts only the updates that are out, and knows when the next comes", () => {
  const articles = [
    { kind: "review", date: "2027-03-01", score: 3 },
    { kind: "review", date: "2027-01-01", score: 9 },
    { kind: "video", date: "2027-02-01", score: null },
  ] as const;
  expect(articleCounts(articles, "2027-01-31")).toEqual({
    videoCount: 0,
    hasReview: true,
    reviewScore: 9,
    nextUpdateOn: "2027-02-01",
  });
  expect(articleCounts(articles, "2027-03-01")).toMatchObject({
    reviewScore: 3,
    nextUpdateOn: null,
  });
});
