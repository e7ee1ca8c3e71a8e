import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { MapShapes } from "../../content/map";
import { MarkerTable, packMarkers } from "../../map/markerTable";
import { searchTerms } from "../../text/search";
import { liveCount, LiveCounts } from "../liveCounts";
import { nameSearch } from "../nameSearch";
import { placesOf } from "../places";
import { firstOpenStep, stepFrom } from "../stepping";
import { FOUND_MODES, restoreMapView } from "../view";

const FLOORS = ["top", "deep"];
const CATEGORIES = ["chest", "key", "herb"];
const idOf = (index: number) => `g~m~${index}`;

function tableOf(rows: { title?: string; floorId?: string; categoryId?: string }[]) {
  const named = (ids: string[]) => ids.map((id) => ({ id }));
  const map = { id: "g~m", floors: named(FLOORS), categories: named(CATEGORIES) };
  const base = { title: "", floorId: "top", categoryId: "chest", x: 0, y: 0 };
  const markers = rows.map((row, index) => ({ ...base, ...row, id: idOf(index) }));
  return new MarkerTable(packMarkers(map, markers, true));
}

test("live counts equal a recount after any ticks, also of markers that are not on the map", () => {
  const floor = fc.constantFrom(...FLOORS);
  const category = fc.constantFrom(...CATEGORIES);
  fc.assert(
    fc.property(
      fc.array(fc.record({ floorId: floor, categoryId: category }), { size: "medium" }),
      fc.array(fc.nat(40)),
      fc.array(fc.tuple(fc.nat(40), fc.boolean()), { size: "medium" }),
      fc.tuple(floor, fc.subarray(CATEGORIES), fc.constantFrom(...FOUND_MODES)),
      (rows, before, ticks, [floorId, hidden, foundMode]) => {
        const counts = new LiveCounts(tableOf(rows), before.map(idOf));
        const found = new Set(before);
        for (const [index, ticked] of ticks) {
          counts.setFound(idOf(index), ticked);
          found[ticked ? "add" : "delete"](index);
        }
        const all = rows.map((row, index) => ({ ...row, index, found: found.has(index) }));
        const counted = all.filter(
          (row) => row.floorId === floorId && !(foundMode === "hide" && row.found),
        );
        for (const id of CATEGORIES) {
          expect(liveCount(counts.ofCategory(id, floorId), foundMode)).toBe(
            counted.filter((row) => row.categoryId === id).length,
          );
          const ticked = all.filter((row) => row.categoryId === id && row.found);
          expect(counts.foundIds(id)).toEqual(ticked.map(({ index }) => idOf(index)));
          expect(counts.ofCategory(id).found).toBe(ticked.length);
        }
        const filter = { floorId, foundMode, hiddenCategories: new Set(hidden) };
        const shown = counted.filter((row) => !hidden.includes(row.categoryId));
        expect(counts.shown(filter)).toEqual(shown.map(({ index }) => index));
        expect(counts.shownCount(filter)).toBe(shown.length);
      },
    ),
  );
});

describe("search by name", () => {
  const titles = [
    "Old Bell Tower",
    "Bell Shard",
    "Bell",
    "Bell Shard",
    "Émile’s Key",
    "鐘の欠片",
    "Bellows",
    "Cowbell",
  ];
  const table = tableOf(
    titles.map((title, at) => ({
      title,
      floorId: at === 1 ? "deep" : "top",
      categoryId: at === 4 ? "key" : "chest",
    })),
  );
  const onTop = { mapId: "g~m", floorId: "top", color: null };
  const zone = { ...onTop, polygon: [[0.25, 0.5]], showTitle: false, description: "" };
  const shapes = {
    zones: [
      { ...zone, id: "marsh", title: "Salt Marsh" },
      { ...zone, id: "nameless", title: null },
    ],
    labels: [{ ...onTop, id: "ford", text: "Salt ford", x: 0, y: 0, arrowTo: [0.5, 0.5] }],
    lines: [{ ...onTop, id: "road", title: "Salt road", points: [[0, 1]] }],
    routes: [],
  } as MapShapes;
  const search = nameSearch(
    table,
    [{ id: "key", name: "Clés" }],
    placesOf({ regions: [] }, shapes),
  );
  const find = (query: string) => search(searchTerms(query), "top");

  test("puts whole names first, then whole words, then beginnings, and this floor before others", () => {
    expect(find("BELL")).toEqual([2, 0, 3, 1, 6, 7]);
  });

  test.each([
    ["emiles", [4]],
    ["key émile's", [4]],
    ["欠片", [5]],
    ["cles", [4]],
    ["shardbell", []],
    ["  ", []],
    ["%", []],
  ])("%j finds %j", (query, expected) => expect(find(query)).toEqual(expected));

  test("finds zones, lines and what a label points at", () => {
    expect(find("salt")).toMatchObject([
      { kind: "zone", bounds: { left: 0.25, top: 0.5 } },
      { kind: "label", point: [0.5, 0.5] },
      { kind: "line" },
    ]);
  });
});

test("stepping passes over found steps and stops at the ends", () => {
  const steps = ["A", "b", "C", "D", "e", "F"];
  const found = (id: string) => id < "a";
  expect([0, 1, 4].map((step) => stepFrom(steps, step, 1, found))).toEqual([1, 4, null]);
  expect([5, 4, 1].map((step) => stepFrom(steps, step, -1, found))).toEqual([4, 1, null]);
  expect([firstOpenStep(steps, found), firstOpenStep(["A", "B"], found)]).toEqual([1, 0]);
});

test("a damaged part of a remembered view spoils no other", () => {
  const view = {
    floorId: "deep",
    camera: { x: 0.5, y: 0.25, zoom: 10, bearing: -1, pitch: 0.5 },
    hiddenCategoryIds: ["key"],
    foundMode: "hide",
    following: { kind: "route", id: "g~m~run", step: 3 },
    skipFound: true,
  };
  const fresh = restoreMapView(undefined);
  expect(restoreMapView(view)).toEqual(view);
  for (const [part, fallback] of Object.entries(fresh)) {
    for (const damage of [null, 7, { x: "1", step: -1 }, [3]]) {
      expect(restoreMapView({ ...view, [part]: damage })).toEqual({ ...view, [part]: fallback });
    }
  }
});
