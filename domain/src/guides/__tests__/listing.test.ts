import fc from "fast-check";
import { expect, test } from "vitest";
import type { Change, Guide } from "../../content/guide";
import { changeLines } from "../changeLines";
import { GUIDE_SORTS, guideEntry, type GuideSort } from "../guideOrder";
import { Listing } from "../../listing/listing";
import { countFound } from "../mapRow";

const day = fc
  .date({ min: new Date("1950-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const words = fc.string({ unit: fc.constantFrom(..."aAé 12-游😀"), maxLength: 4 });
const catalogue = fc.uniqueArray(
  fc.record({
    id: fc.stringMatching(/^[a-c]{1,4}$/),
    title: words,
    publisher: words,
    releaseDate: fc.option(day.map((time) => time.slice(0, 10))),
    contentUpdatedAt: day,
  }),
  { selector: ({ id }) => id, maxLength: 30 },
) as fc.Arbitrary<Guide[]>;
const anySort = fc.constantFrom(...GUIDE_SORTS);

const listingOf = (guides: Guide[], sort: GuideSort) =>
  new Listing(guides.map((guide) => guideEntry(guide, sort)));

test("pages of any size add up to one order, whatever order the rows came in", () => {
  fc.assert(
    fc.property(
      catalogue,
      anySort,
      words,
      fc.integer({ min: 1, max: 5 }),
      (guides, sort, q, limit) => {
        const listing = listingOf([...guides].reverse(), sort);
        const paged: Guide[] = [];
        for (let after: string | undefined = ""; after !== undefined;) {
          const page = listing.find(q, after, limit);
          paged.push(...page.items);
          after = page.nextAfter;
        }
        const whole = listingOf(guides, sort).find(q);
        expect(paged).toEqual(whole.items);
        expect(paged).toHaveLength(whole.total);
      },
    ),
  );
});

test("a row that goes between two pages makes no other repeat or vanish", () => {
  fc.assert(
    fc.property(catalogue, anySort, (guides, sort) => {
      fc.pre(guides.length > 2);
      const { items, nextAfter } = listingOf(guides, sort).find("", "", 2);
      const rest = listingOf(
        guides.filter((guide) => guide !== items[1]),
        sort,
      ).find("", nextAfter);
      expect([...items, ...rest.items]).toEqual(listingOf(guides, sort).find("").items);
    }),
  );
});

test("dates run newest first, with unknown ones last", () => {
  fc.assert(
    fc.property(catalogue, (guides) => {
      const released = listingOf(guides, "releaseDate")
        .find("")
        .items.map((g) => g.releaseDate ?? "");
      const updated = listingOf(guides, "updated")
        .find("")
        .items.map((g) => g.contentUpdatedAt);
      expect(released).toEqual([...released].sort().reverse());
      expect(updated).toEqual([...updated].sort().reverse());
    }),
  );
});

test("ticks of markers that have gone are not counted", () => {
  const ticks = new Map([
    ["a", true],
    ["b", true],
  ]);
  expect(countFound(ticks, ["b", "never-ticked"])).toBe(1);
});

test("pages edited since they were read come first, once, with their latest date", () => {
  const edit = (id: string): Change => ({
    subject: "page",
    action: "changed",
    targetId: id,
    title: id,
    count: 1,
  });
  const page = (id: string) => ({ id, title: id, order: 1, depth: 0, revision: "" });
  const updates = [
    { at: "march", changes: [edit("b"), edit("a")] },
    { at: "january", changes: [edit("a")] },
  ];
  const lines = changeLines(updates, [page("a"), page("old")]);
  expect(lines.map(({ title, at, unseen }) => [title, at, unseen])).toEqual([
    ["a", "march", true],
    ["old", null, true],
    ["b", "march", false],
    ["a", "january", false],
  ]);
});
