import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { finish } from "../../chunks";
import type { Category, GameMap, MapShapes } from "../../content/map";
import { MarkerTable, packMarkers } from "../../map/markerTable";
import { Phrase } from "../../text/phrase";
import { groupsOf, matchingGroups, unfoldedAtFirst } from "../categoryGroups";
import { gameCoordinates } from "../coordinates";
import { liveCount, LiveCounts } from "../liveCounts";
import { LiveMarkers } from "../liveMarkers";
import { searchNames } from "../nameSearch";
import { mainCrowd } from "../opening";
import { currentStep, firstOpenStep, followingAt, pathsOn, stepFrom, stepOnward } from "../paths";
import { placesOf, regionAt } from "../places";
import { changedView, FOUND_MODES, restoreMapView } from "../view";
import { filterOf, switched } from "../visibility";

const FLOORS = ["top", "deep"];
const CATEGORIES = ["chest", "key", "herb"];
const idOf = (index: number) => `g~m~${index}`;

function tableOf(
  rows: { title?: string; floorId?: string; categoryId?: string; x?: number; y?: number }[],
) {
  const named = (ids: string[]) => ids.map((id) => ({ id }));
  const map = { id: "g~m", floors: named(FLOORS), categories: named(CATEGORIES) };
  const base = { title: "", floorId: "top", categoryId: "chest", x: 0, y: 0 };
  const markers = rows.map((row, index) => ({ ...base, ...row, id: idOf(index) }));
  return new MarkerTable(packMarkers(map, markers, true));
}

function liveOf(table: MarkerTable, found: string[] = []) {
  const counts = new LiveCounts(table);
  finish(counts.count(found, () => true));
  return new LiveMarkers(counts, {
    floorId: "top",
    hiddenCategories: new Set(),
    foundMode: "fade",
  });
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
        const live = liveOf(tableOf(rows), before.map(idOf));
        const { counts } = live;
        live.setFilter({ floorId, foundMode, hiddenCategories: new Set(hidden) });
        const found = new Set(before);
        for (const [index, ticked] of ticks) {
          live.shown();
          live.tick([{ id: idOf(index), found: ticked }]);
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
          const corner = { left: 0, top: 0, right: 0, bottom: 0 };
          expect(counts.within(floorId, corner).get(id)).toEqual(counts.ofCategory(id, floorId));
          expect(counts.ofCategory(id).found).toBe(ticked.length);
        }
        const shown = counted.filter((row) => !hidden.includes(row.categoryId));
        expect([...live.shown()]).toEqual(shown.map(({ index }) => index));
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
  const places = placesOf({ regions: [] }, shapes);
  const find = (query: string, live = liveOf(table)) =>
    finish(searchNames(live, [{ id: "key", name: "Clés" }], places, new Phrase(query)));

  test("puts whole names first, then whole words, then beginnings, and this floor before others", () => {
    expect(find("BELL")).toEqual([2, 0, 3, 1, 6, 7]);
  });

  test("puts what the filter hides last among equals", () => {
    const live = liveOf(table, [idOf(0)]);
    live.setFilter({ ...live.filter, foundMode: "hide" });
    expect(find("bell", live)).toEqual([2, 3, 1, 0, 6, 7]);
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

describe("a checklist on a map", () => {
  const pathOf = (...locationIds: string[]) =>
    pathsOn(
      tableOf([{}, {}, {}]),
      [],
      [{ id: "g~all", guideId: "g", name: "All", locationIds, lockedIds: ["g~m~x"] }],
    )[0];
  const ids = ["g~n~0", "g~m~0", "g~m~x", "g~_rows~a", "g~m~1", "g~n~1"];
  const path = pathOf(...ids);
  const found =
    (...places: number[]) =>
    (id: string) =>
      places.includes(ids.indexOf(id));

  test("keeps every step, wherever it is", () => {
    expect(path.steps.map(({ where }) => where).join(" ")).toBe(
      "elsewhere here locked nowhere here elsewhere",
    );
    expect(pathOf("g~n~0")).toBeUndefined();
  });

  test("starts on this map, passes over what is found, and then leads to the next map", () => {
    const { steps } = path;
    expect(
      [found(), found(1), found(0, 1, 4), found(0, 1, 3, 4, 5)].map((is) =>
        firstOpenStep(steps, is),
      ),
    ).toEqual([1, 4, 3, 1]);
    expect([found(1), found(0, 1, 4)].map((is) => stepOnward(steps, is))).toEqual([null, 5]);
    const isDone = ({ id }) => found(1, 2, 5)(id);
    expect([
      stepFrom(steps, 0, 1, isDone),
      stepFrom(steps, 4, 1, isDone),
      stepFrom(steps, 3, -1, isDone),
    ]).toEqual([3, null, 0]);
  });

  test("stays on its marker through an edit, and reads a step number from 0.1.0", () => {
    const following = followingAt(path, 4);
    expect(currentStep(pathOf("g~m~2", ...ids), following)).toBe(5);
    expect(currentStep(pathOf("g~m~0", "g~m~2"), following)).toBe(1);
    expect(currentStep(path, { kind: "checklist", id: "g~all", step: 1 })).toBe(4);
  });
});

test("the editor's opening floor and hidden categories hold until the player chooses", () => {
  const categories = [{ id: "key" }, { id: "herb", hiddenAtFirst: true }];
  const map = {
    floors: [{ id: "top" }, { id: "deep" }],
    openingFloorId: "deep",
    categories,
  } as GameMap;
  const fresh = restoreMapView(undefined);
  expect(filterOf(map, fresh)).toMatchObject({
    floorId: "deep",
    hiddenCategories: new Set(["herb"]),
  });
  const choices = switched(switched(fresh, categories, false), [categories[1]], true);
  const view = changedView({ ...fresh, regionId: "fen" }, { floorId: "top", ...choices });
  expect(filterOf(map, view)).toMatchObject({ floorId: "top", hiddenCategories: new Set(["key"]) });
  expect(view.regionId).toBeNull();
});

test("categories fall into the editor's groups or ours, and long groups start folded", () => {
  const herbs = Array.from({ length: 20 }, (_, n) => ({ name: `Herb ${n}`, group: "Materials" }));
  const all = [
    { name: "Banks" },
    { name: "Keys", group: "collectibles" },
    ...herbs,
    { name: "Clés" },
  ];
  const groups = groupsOf(all as Category[], (name) => name);
  const sizes = (some: typeof groups) =>
    some.map(({ name, categories }) => `${name} ${categories.length}`);
  expect(sizes(groups)).toEqual(["collectibles 2", "Materials 20", "places 1"]);
  expect(unfoldedAtFirst(groups)).toEqual(["collectibles"]);
  expect(sizes(matchingGroups(groups, ["cles"]))).toEqual(["collectibles 1"]);
  expect(sizes(matchingGroups(groups, ["mater", "19"]))).toEqual(["Materials 1"]);
});

test("a marker reads back in the units that were typed", () => {
  const bounds = { left: 0, top: 0, right: 176, bottom: -144 };
  fc.assert(
    fc.property(fc.nat(1_760_000), fc.nat(1_440_000), (across, down) => {
      const [x, y] = [across / 1e4, 0 - down / 1e4];
      const table = tableOf([{ x: x / 176, y: y / -144 }]);
      expect(gameCoordinates({ bounds }, table.point(0))).toEqual([x, y]);
    }),
  );
  expect(gameCoordinates({}, [0.5, 0.5])).toBeNull();
});

test("a point is in the smallest region that holds it", () => {
  const region = (name: string, to: number) => ({
    id: name,
    name,
    floorId: "top",
    bounds: { left: 0, top: 0, right: to, bottom: to },
  });
  const places = placesOf({ regions: [region("West", 0.8), region("Fen", 0.3)] }, undefined);
  expect([0.3, 0.5, 0.9].map((at) => regionAt(places, "top", [at, at]))).toEqual([
    "Fen",
    "West",
    null,
  ]);
  expect(regionAt(places, "deep", [0.1, 0.1])).toBeNull();
});

test("a dense floor opens on its largest crowd, and an evenly filled one whole", () => {
  const patch = (side: number, top: number, size: number) =>
    Array.from({ length: side * side }, (_, n) => ({
      x: ((n % side) / side) * size,
      y: top + (Math.floor(n / side) / side) * size,
    }));
  const crowdOf = (rows: { x: number; y: number }[]) =>
    mainCrowd(tableOf(rows), [...rows.keys()], { width: 1, height: 1 });
  expect(crowdOf([...patch(15, 0, 0.2), ...patch(20, 0.75, 0.2), { x: 0.9, y: 0.5 }])).toEqual({
    left: 0,
    top: 0.75,
    right: expect.closeTo(0.19),
    bottom: expect.closeTo(0.94),
  });
  expect([crowdOf(patch(31, 0, 1)), crowdOf(patch(5, 0, 0.1))]).toEqual([null, null]);
});

test("a damaged part of a remembered view spoils no other", () => {
  const view = {
    floorId: "deep",
    regionId: "fen",
    shownCategoryIds: ["herb"],
    camera: { x: 0.5, y: 0.25, zoom: 10, bearing: -1, pitch: 0.5 },
    hiddenCategoryIds: ["key"],
    foundMode: "hide",
    following: { kind: "route", id: "g~m~run", step: 3, stepId: "g~m~2" },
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
