import fc from "fast-check";
import { expect, test } from "vitest";
import { furthestPage } from "../furthest";
import { arrivalAt, reopenAt, startJourney, travel } from "../journey";
import { parseLink, tickIdsIn } from "../links";
import { nearestPage, positionAt } from "../place";
import { changedSinceRead } from "../readState";

const contentsOf = (ids) =>
  [...ids].map((id, index) => ({ id, order: index + 1, title: id, depth: 0, revision: "1" }));

/** From page a. A look-up leads away from the last page that was read. */
function after(...moves) {
  let kept;
  return moves.reduce(
    (journey, move) => {
      if (!journey.visit.lookingUp) kept = { pageId: journey.visit.pageId };
      return travel(journey, move, kept);
    },
    startJourney({ pageId: "a", target: {}, lookingUp: false }),
  );
}
const to = (type) => (pageId) => ({ type, pageId, target: {}, by: 1 });
const [turn, jump, lookUp, back] = ["turn", "jump", "lookUp", "back"].map(to);
const waysBack = (...moves) => after(...moves).origins.map(({ pageId }) => pageId);

test.each([
  [{}, "c", false],
  [{ pageId: "c" }, "c", false],
  [{ pageId: "c", peek: true }, "c", true],
  [{ pageId: "c", step: "s" }, "c", true],
  [{ pageId: "x" }, "x", true],
])("opening %j with a place on c shows %s, as a look-up: %s", (opening, pageId, lookingUp) => {
  expect(arrivalAt(opening, { pageId: "c", anchor: "in c" })).toMatchObject({ pageId, lookingUp });
});

test("going back retraces jumps, and look-ups leave none of their own", () => {
  expect(waysBack(jump("m"), jump("x"))).toEqual(["a", "m"]);
  expect(waysBack(jump("m"), jump("x"), back("m"))).toEqual(["a"]);
  expect(waysBack(jump("m"), lookUp("x"), lookUp("y"), back("m"))).toEqual(["a"]);
});

test("a look-up that becomes reading keeps the way back, until three turns have been made", () => {
  expect(waysBack(lookUp("m"), { type: "settle" })).toEqual(["a"]);
  expect(waysBack(lookUp("m"), turn("n"), turn("o"))).toEqual(["a"]);
  expect(after(lookUp("m"), turn("n")).visit.lookingUp).toBe(false);
  expect(waysBack(lookUp("m"), turn("n"), turn("o"), turn("p"))).toEqual([]);
});

test("a page reopens where it was left, but one read to its end starts over unless gone back to", () => {
  expect(reopenAt("1 4 0.5", false)).toEqual({ anchor: "1 4 0.5" });
  expect(reopenAt("1 9 0.5 +end", false)).toEqual({});
  expect(reopenAt("1 9 0.5 +end", true)).toEqual({ anchor: "1 9 0.5 +end" });
});

test("the furthest page is the last one reached, in any order of the contents", () => {
  const ids = [..."abcdefg"];
  const some = fc.subarray([...ids, "gone"]);
  fc.assert(
    fc.property(fc.shuffledSubarray(ids, { minLength: 7 }), some, some, (order, spots, read) => {
      const mapOf = (keys) => new Map(keys.map((id) => [id, ""]));
      const last = Math.max(...[...spots, ...read].map((id) => order.indexOf(id)));
      const reached = { spots: mapOf(spots), read: mapOf(read) };
      expect(furthestPage(contentsOf(order), reached)?.id).toBe(order[last]);
    }),
    { seed: 1 },
  );
});

test("a page shows the ticks of its steps and linked markers, and of nothing in its words", () => {
  const html = `<li data-step="s" data-tick="m">a <a href="marker:n">b</a> href="marker:x"</li>`;
  expect(tickIdsIn(html)).toEqual(["s", "m", "n"]);
});

test.each([
  ["XYabcefg", "e"],
  ["abcfg", "c"],
  ["XYZWV", "W"],
  ["XY", "Y"],
  ["", undefined],
])("when d of abcdefg is gone from %j, the nearest page is %s", (ids, nearest) => {
  const before = contentsOf("abcdefg");
  expect(nearestPage(contentsOf(ids), positionAt(before, before[3], ""))?.id).toBe(nearest);
});

test("only a page that was read in another revision counts as changed", () => {
  const read = new Map(Object.entries({ a: "1", b: "0", gone: "0" }));
  expect(changedSinceRead(contentsOf("abc"), read).map(({ id }) => id)).toEqual(["b"]);
});

test.each([
  ["page:g~p#boss", { kind: "page", pageId: "g~p", fragment: "boss" }],
  ["#boss", { kind: "page", pageId: null, fragment: "boss" }],
  ["marker:g~m~1", { kind: "marker", id: "g~m~1" }],
  ["HTTPS://example.com/#a", { kind: "outside", url: "HTTPS://example.com/#a" }],
  ["javascript:alert(1)", null],
  ["file:///notes.txt", null],
  ["", null],
])("the link %j", (href, link) => {
  expect(parseLink(href)).toEqual(link);
});
