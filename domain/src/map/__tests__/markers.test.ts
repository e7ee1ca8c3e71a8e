import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Category, Point } from "../../content/map";
import { matrixOf, project, shift, unproject, type View } from "../camera";
import { movedClear } from "../clearance";
import { Clusters, PIN_SPACING, shortCount } from "../clusters";
import type { Selection } from "../cells";
import { boundsOf, distance } from "../geometry";
import { partsWhenZoomed, targetsAt } from "../hit";
import { detailIn, layered, levelsAmong, traitsOf } from "../layering";
import { MarkerTable, packMarkers } from "../markerTable";
import { anySight, onScreen, PHONE_VIEW, point, tableOf } from "./arbitraries";

/** Odd markers are found, and category 0 is not collectible. */
function everything(points: readonly Point[], isShown = (_marker: number) => true): Selection {
  const found = Uint8Array.from(points, (_, marker) => marker % 2);
  const markers = Uint32Array.from(points.keys()).filter(isShown);
  return { table: tableOf(points), markers, found, collectible: Uint8Array.of(0, 1, 1) };
}

const crowd = fc.array(point, { maxLength: 400, size: "max" });
const inView = (view: View, shares: Point[]) =>
  shares.map((share) => unproject(view.camera, view.stage, onScreen(view, share)));
const drawnAt = ({ camera, stage }: View, { x, y }: { x: number; y: number }) =>
  project(matrixOf(camera, stage), x, y);

describe("the marker table", () => {
  it("gives back every marker by index and by id, through JSON", () => {
    const text = fc.string({ unit: "grapheme" });
    const name = text.filter((value) => !value.includes("~"));
    const rows = fc.uniqueArray(fc.tuple(name, text, point), { selector: ([first]) => first });
    fc.assert(
      fc.property(rows, (markers) => {
        const map = { id: "g~m", floors: [{ id: "f" }], categories: [{ id: "a" }, { id: "b" }] };
        const given = markers.map(([last, title, [x, y]]) => {
          return { id: `g~m~${last}`, title, x, y, floorId: "f", categoryId: "b" };
        });
        const table = new MarkerTable(JSON.parse(JSON.stringify(packMarkers(map, given, true))));
        given.forEach(({ id, title, x, y }, index) => {
          expect([table.id(index), table.title(index), table.indexOf(id)]).toEqual([
            id,
            title,
            index,
          ]);
          expect([table.floorId(index), table.categoryId(index)]).toEqual(["f", "b"]);
          expect(distance(table.point(index), [x, y])).toBeLessThan(2e-7);
          expect(table.indexOf(id.replace("g~m", "g~n"))).toBe(-1);
        });
        expect(table.indexOf(`g~m~${"absent".repeat(40)}`)).toBe(-1);
      }),
    );
  });
});

describe("clusters", () => {
  it("hold each shown marker once, with true counts, and no other", () => {
    fc.assert(
      fc.property(anySight, crowd, (view, shares) => {
        const selection = everything(inView(view, shares), (marker) => marker % 5 !== 4);
        const clusters = new Clusters(selection, view, 160);
        const members = clusters.pins.map(({ marker }) => clusters.markersWith(marker));
        expect(members.flat().sort((a, b) => a - b)).toEqual([...selection.markers]);
        clusters.pins.forEach((pin, place) => {
          const open = members[place].filter((n) => n % 2 === 0);
          const left = open.filter((n) => n % 3 > 0);
          const total = members[place].length;
          expect(pin).toMatchObject({ total, found: total - open.length, left: left.length });
          const voters = [left, open, members[place]].find(({ length }) => length > 0)!;
          const votes = [0, 1, 2].map(
            (category) => voters.filter((n) => n % 3 === category).length,
          );
          expect(votes[pin.category]).toBe(Math.max(...votes));
        });
      }),
    );
  });

  it("never overlap, and each is what a tap on it hits, at any turn and tilt", () => {
    fc.assert(
      fc.property(anySight, crowd, (view, shares) => {
        const { pins } = new Clusters(everything(inView(view, shares)), view, 160);
        const places = pins.map((pin) => drawnAt(view, pin));
        const gaps = places.flatMap((a, n) => places.slice(0, n).map((b) => distance(a, b)));
        expect(gaps.filter((gap) => gap < PIN_SPACING - 0.01)).toEqual([]);
        expect(places.flatMap((at) => targetsAt(pins, view, at))).toEqual(pins);
      }),
      { numRuns: 40 },
    );
  });

  it("leave markers alone, and in their place, when they have room", () => {
    const row = [0, 1, 2, 3].map((n): Point => [0.5 + (n * 26) / 2048, 0.5]);
    const { pins } = new Clusters(everything(row), PHONE_VIEW, 160);
    expect(pins.map(({ x }) => x)).toEqual(row.map(([x]) => expect.closeTo(x, 6)));
  });

  it("hold still under a pan", () => {
    const selection = everything(fc.sample(fc.noBias(point), { numRuns: 20_000, seed: 1 }));
    const { camera, stage } = PHONE_VIEW;
    const panned = { camera: shift(camera, stage, [0, 0], [50, 60], {}), stage };
    const before = new Clusters(selection, PHONE_VIEW, 160).pins;
    const seen = (pins: typeof before) =>
      pins.filter((pin) => distance(drawnAt(panned, pin), [195, 422]) < 170);
    expect(seen(before).length).toBeGreaterThan(3);
    expect(seen(new Clusters(selection, panned, 160, before).pins)).toEqual(seen(before));
  });

  it("zoom in when tapped, unless their markers share a spot or the map is fully zoomed", () => {
    const apart = boundsOf([
      [0.5, 0.5],
      [0.505, 0.5],
    ]);
    const { camera, stage } = PHONE_VIEW;
    expect(partsWhenZoomed(apart, PHONE_VIEW)).toBe(true);
    expect(partsWhenZoomed(boundsOf([[0.5, 0.5]]), PHONE_VIEW)).toBe(false);
    expect(partsWhenZoomed(apart, { camera: { ...camera, zoom: stage.maxZoom }, stage })).toBe(
      false,
    );
  });

  it("never read as more than they hold", () => {
    expect([31, 1299, 25_900].map(shortCount)).toEqual(["31", "1.2k", "25k"]);
  });

  it("step off an arrow, where a single marker stays", () => {
    const pin = { y: 0.5, found: 0, left: 1, category: 0, marker: 0 };
    const pins = [
      { ...pin, x: 0.5, total: 9 },
      { ...pin, x: 0.55, total: 1 },
    ];
    const arrow = { from: [0, 422] as Point, to: [390, 422] as Point, reach: 24 };
    const [cluster, single] = movedClear(pins, [arrow], PHONE_VIEW);
    expect(Math.abs(drawnAt(PHONE_VIEW, cluster)[1] - 422)).toBeCloseTo(26);
    expect(single).toBe(pins[1]);
  });
});

it("draws landmarks apart, and a category from its zoom unless it is all there is", () => {
  const table = tableOf(Array.from({ length: 6 }, (): Point => [0.5, 0.5]));
  const traits = traitsOf(table, [
    { id: "0", name: "Towns", isLandmark: true },
    { id: "1", name: "Keys" },
    { id: "2", name: "Ore", fromZoom: 4 },
  ] as Category[]);
  const drawn = (zoom: number, ...shown: number[]) => {
    const markers = Uint32Array.from(shown);
    const view = { ...PHONE_VIEW, camera: { ...PHONE_VIEW.camera, zoom } };
    const detail = detailIn(view, levelsAmong(table, markers, traits));
    const { landmarks, ordinary } = layered(table, markers, traits, detail, [4]);
    return [[...landmarks], [...ordinary]];
  };
  expect(drawn(11.9, 0, 1, 2, 3, 4, 5)).toEqual([[0, 3], [1]]);
  expect(drawn(12, 0, 1, 2, 3, 4, 5)).toEqual([
    [0, 3],
    [1, 2, 5],
  ]);
  expect(drawn(9, 2, 5)).toEqual([[], [2, 5]]);
});

it("lets a few collectibles lead the clusters of a map of places only on the editor's word", () => {
  const categories = [
    { id: "0", name: "Transports", markerCount: 5000 },
    { id: "1", name: "Fairy rings", markerCount: 100 },
    { id: "2", name: "Clues", markerCount: 10, isCollectible: true },
  ] as Category[];
  expect([...traitsOf(tableOf([]), categories).collectible]).toEqual([0, 0, 1]);
  expect([...traitsOf(tableOf([]), categories.slice(1)).collectible]).toEqual([1, 1, 1]);
});
