import { expect, test } from "vitest";
import { startJourney, travel } from "../journey";
import { parseLink } from "../links";
import { nearestPage, positionAt } from "../place";
import { changedSinceRead, countsAsRead } from "../readState";

const contentsOf = (ids) =>
  [...ids].map((id, index) => ({ id, order: index + 1, title: id, depth: 0, revision: "1" }));

/** Each page is left at an anchor named after it. */
const after = (...moves) =>
  moves.reduce(
    (journey, move) => {
      const { pageId, mode } = journey.visit;
      return travel(journey, move, { pageId, mode, anchor: `in ${pageId}` });
    },
    startJourney({ pageId: "a", target: {}, mode: "reading" }),
  );
const peek = (pageId, type = "jump") => ({ type, pageId, target: {}, mode: "peeking" });
const turn = (pageId, by = 1) => ({ type: "turn", pageId, by });
const back = { type: "back" };

test("going back retraces jumps, to the paragraph, and is reading again at the start", () => {
  expect(after(peek("m"), peek("x"), back).visit).toMatchObject({ pageId: "m", mode: "peeking" });
  const home = after(peek("m"), peek("n", "replace"), back);
  expect(home.visit).toMatchObject({ pageId: "a", mode: "reading", target: { anchor: "in a" } });
  expect(travel(home, back, null)).toBe(home);
});

test("turning a page is reading, and after three turns the way back is put away", () => {
  const twice = [peek("m"), turn("n"), turn("o")];
  expect(after(...twice)).toMatchObject({ visit: { mode: "reading" }, origins: [{ pageId: "a" }] });
  expect(after(...twice, turn("p")).origins).toEqual([]);
});

test("turning straight back returns to the paragraph, and turning on opens the top", () => {
  expect(after(turn("b"), turn("a", -1)).visit.target).toEqual({ anchor: "in a" });
  expect(after(turn("b"), turn("c")).visit.target).toEqual({});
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

test("a peek marks no page read, except a changed one that is opened whole", () => {
  const { visit } = after(peek("m"));
  const atMatch = { ...visit, target: { find: { query: "bell", at: "best" } } };
  expect(countsAsRead(after().visit, "unread")).toBe(true);
  expect(countsAsRead(visit, "unread")).toBe(false);
  expect(countsAsRead(visit, "changed")).toBe(true);
  expect(countsAsRead(atMatch, "changed")).toBe(false);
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
