import type { Guide } from "@ggr/domain/content/guide";
import i18next from "i18next";
import { latestRows } from "../../../data/listing/savedRows";
import { letterCover } from "../../listing/generatedCover";
import { updatedWords, whenWords } from "../guideWords";

const t = i18next.getFixedT(null, "guides");

test.each([
  ["2026-03-10T00:01", "today"],
  ["2026-03-09T23:59", "yesterday"],
  ["2026-03-01T12:00", "9 days ago"],
  ["2025-11-12T12:00", "12 Nov 2025"],
  ["2026-03-12T12:00", "12 Mar 2026"],
])("%s is %s", (time, words) => {
  expect(whenWords(t, new Date(time).toISOString(), new Date("2026-03-10T08:00"))).toBe(words);
});

test("a row names two kinds of change, and admits to the rest", () => {
  const lastChange = [
    { subject: "page", action: "added", count: 3 },
    { subject: "marker", count: 1400 },
    { subject: "item", count: 2 },
  ];
  const guide = { contentUpdatedAt: new Date(2020, 0, 2).toISOString(), lastChange } as Guide;
  expect(updatedWords(t, guide)).toBe(
    "Updated 2 Jan 2020 · 3 pages added, 1,400 markers changed and more",
  );
});

test("a day that an editor gave is that day in every time zone", () => {
  const guide = {
    contentUpdatedAt: "2025-08-04T00:00:00.000Z",
    lastChange: [],
  } as unknown as Guide;
  expect(updatedWords(t, guide)).toBe("Updated 4 Aug 2025");
});

test.each([
  ["Hollow Signal: The Lost Tapes", ["HOLLOW", "SIGNAL"]],
  ["原神", ["原神"]],
  ["Donaudampfschifffahrt Simulator", ["DS"]],
])("the generated cover of %s reads %j", (title, lines) => {
  expect(letterCover(title, 88).lines).toEqual(lines);
});

test("saved rows are the latest copies, without those that a later whole list lacks", () => {
  const row = (id: string, title = "") => ({ id, title });
  const saved = [
    { at: 3, rows: [row("a", "new"), row("c")] },
    { at: 1, rows: [row("unpublished")] },
    { at: 2, rows: [row("a", "old"), row("b")], whole: true },
  ];
  expect(latestRows(saved)).toEqual([row("a", "new"), row("b"), row("c")]);
});
