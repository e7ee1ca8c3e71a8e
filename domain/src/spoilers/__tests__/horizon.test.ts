import { expect, test } from "vitest";
import { finish } from "../../chunks";
import { MarkerTable, packMarkers } from "../../map/markerTable";
import { LiveCounts } from "../../mapView/liveCounts";
import { LiveMarkers } from "../../mapView/liveMarkers";
import { Horizon, Story } from "../horizon";

const id = (name) => `g~m~${name}`;
const story = new Story(
  ["intro", "gate", "mill", "throne", "lists"].map((id, index) => ({ id, order: index + 1 })),
  [
    { id: "intro", isReference: true, markerIds: [] },
    { id: "gate", markerIds: [id("early")] },
    { id: "throne", markerIds: [id("early"), id("late"), id("listed")] },
    { id: "lists", isReference: true, markerIds: [id("listed")] },
  ],
);
const reached = (read, hides = false) =>
  story.reached({ spots: new Map(), read: new Map(read.map((page) => [page, "r"])) }, hides);

test("reading a reference page starts nothing and gets no further", () => {
  expect(reached(["lists"])).toBeUndefined();
  expect(reached(["lists"], true)).toBe(2);
  expect(reached(["mill", "gate", "lists"])).toBe(3);
});

test("only later pages of the story are ahead, and the markers that they alone name", () => {
  const horizon = new Horizon(story, 3);
  const pages = ["mill", "throne", "lists", "gone", null];
  expect(pages.filter((page) => horizon.hidesPage(page))).toEqual(["throne"]);
  expect([...horizon.hiddenMarkers()]).toEqual([id("late")]);
  expect(new Horizon(story, undefined).hidesPage("throne")).toBe(false);
});

test("a veiled marker is counted, and shows once it is ticked or asked for", () => {
  const rows = ["early", "late"].map((name) => {
    return { id: id(name), title: name, floorId: "f", categoryId: "c", x: 0, y: 0 };
  });
  const map = { id: "g~m", floors: [{ id: "f" }], categories: [{ id: "c" }] };
  const filter = {
    floorId: "f",
    hiddenCategories: new Set<string>(),
    foundMode: "show" as const,
    veiled: new Horizon(story, 3).hiddenMarkers(),
  };
  const table = new MarkerTable(packMarkers(map, rows, true));
  const live = new LiveMarkers(new LiveCounts(table), filter);
  finish(live.open([], () => false));
  const seen = () => [[...live.shown()], live.veiledCount()];
  expect(seen()).toEqual([[0], 1]);
  live.tick([{ id: id("late"), found: true }]);
  expect(seen()).toEqual([[0, 1], 0]);
  live.tick([{ id: id("late"), found: false }]);
  expect(seen()).toEqual([[0], 1]);
  live.setFilter({ ...filter, only: filter.veiled });
  expect(seen()).toEqual([[1], 0]);
});
