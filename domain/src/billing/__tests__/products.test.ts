import fc from "fast-check";
import { expect, test } from "vitest";
import { hasBenefit } from "../benefits";
import { findProduct, isCovered, mapPass, MEMBERSHIPS, needlessBeside } from "../products";

const holding = (id, active = true) => [{ ...findProduct(id), active }];
const product = fc.oneof(
  fc.constantFrom(...MEMBERSHIPS),
  fc.stringMatching(/^[a-z0-9_-]{1,20}$/).map(mapPass),
);

test("a product is found by an id that the stores allow, and covers itself only while active", () => {
  fc.assert(
    fc.property(product, (one) => {
      expect(one.id).toMatch(/^[a-z0-9_.]+$/);
      expect(findProduct(one.id)).toEqual(one);
      expect([isCovered(one, holding(one.id)), isCovered(one, holding(one.id, false))]).toEqual([
        true,
        false,
      ]);
    }),
  );
});

test.each([
  ["adfree.month", ["noAds"]],
  ["mapexplorer.year", ["mapExtras"]],
  ["mappass.ours", ["mapExtras"]],
  ["mappass.theirs", []],
  ["premium.month", ["noAds", "downloads", "sync"]],
  ["legend", ["noAds", "downloads", "sync"]],
])("%s gives %j in our game", (id, benefits) => {
  const all = ["noAds", "mapExtras", "downloads", "sync"];
  expect(all.filter((benefit) => hasBenefit(holding(id), benefit, "ours"))).toEqual(benefits);
});

test("Legend is still offered to a Premium member, and Premium not to a Legend", () => {
  expect(isCovered(findProduct("legend"), holding("premium.year"))).toBe(false);
  expect(isCovered(findProduct("premium.year"), holding("legend"))).toBe(true);
});

test.each([
  ["premium.month", "premium.year", true],
  ["adfree.year", "premium.month", true],
  ["premium.year", "legend", true],
  ["mapexplorer.month", "legend", false],
  ["mapexplorer.month", "mappass.ours", false],
  ["premium.year", "premium.month", false],
])("%s is needless beside %s: %s", (old, bought, needless) => {
  const held = [{ ...holding(old)[0], renewsAt: "2030-01-01" }];
  expect(needlessBeside(held, [...held, ...holding(bought)])).toEqual(needless ? held : []);
  if (needless) expect(isCovered(findProduct(bought), held)).toBe(false);
});
