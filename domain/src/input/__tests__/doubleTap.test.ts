import { expect, test } from "vitest";
import { doubleTapGuard } from "../doubleTap";

const first = { x: 100, y: 300, at: 1000, subject: "kite-1" };

test.each([
  ["the row that slid under the finger", { at: 1150, subject: "kite-2" }, false],
  ["a link that slid under it", { at: 1150, y: 310, subject: undefined }, false],
  ["the same row", { at: 1150 }, true],
  ["the next row, where it was", { at: 1150, y: 356, subject: "kite-2" }, true],
  ["the new row, after a look at it", { at: 1600, subject: "kite-2" }, true],
])("a second tap on %s", (_, second, counts) => {
  const guard = doubleTapGuard();
  expect([guard(first), guard({ ...first, ...second })]).toEqual([true, counts]);
});

test("taps that change nothing may come as fast as they like", () => {
  const guard = doubleTapGuard();
  const turns = [0, 90, 180].map((at) => guard({ x: 5, y: 5, at }));
  expect([...turns, guard({ x: 5, y: 5, at: 200, subject: "step" })]).not.toContain(false);
});
