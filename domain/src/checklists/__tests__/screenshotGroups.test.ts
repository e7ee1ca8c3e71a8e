import fc from "fast-check";
import { expect, test } from "vitest";
import { screenshotGroups } from "../screenshotGroups";

const located = (urls: (string | null)[]) => urls.map((screenshotUrl) => ({ screenshotUrl }));

test("only consecutive locations with the same screenshot merge", () => {
  const groups = screenshotGroups(located(["a", "a", "a", "b", "a", null, null]));
  expect(groups.map(({ locations }) => locations.length)).toEqual([3, 1, 1, 1, 1]);
});

test("every location is in one group, in order, under its own screenshot", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom("a", "b", null)), (urls) => {
      const groups = screenshotGroups(located(urls));
      const flat = groups.flatMap(({ start, screenshotUrl, locations }) =>
        locations.map((_, offset) => [start + offset, screenshotUrl]),
      );
      expect(flat).toEqual([...urls.entries()]);
    }),
  );
});
