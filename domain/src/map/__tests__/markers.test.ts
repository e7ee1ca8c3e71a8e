import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Point } from "../../content/map";
import { matrixOf, project, shift, unproject, type View } from "../camera";
import { Clusters, clusterText, PIN_SPACING } from "../clusters";
import type { Selection } from "../cells";
import { boundsOf, distance } from "../geometry";
import { partsWhenZoomed, targetsAt } from "../hit";
import { MarkerTable, packMarkers } from "../markerTable";
import { anySight, onScreen, PHONE_VIEW, point, tableOf } from "./arbitraries";

function everything(points: readonly Point[], changes: Partial<Selection> = {}): Selection {
  const table = tableOf(points);
  const found = Uint8Array.from(points, (_, marker) => marker % 2);
  const categories = Uint8Array.of(1, 1, 1);
  return { table, floor: 0, categories, found, hidesFound: false, lifted: [], ...changes };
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
      fc.property(anySight, crowd, fc.boolean(), (view, shares, hidesFound) => {
        const changes = { categories: Uint8Array.of(1, 0, 1), hidesFound, lifted: [0] };
        const selection = everything(inView(view, shares), changes);
        const clusters = new Clusters(selection, view, 160);
        const expected = shares
          .map((_, marker) => marker)
          .filter((n) => n > 0 && n % 3 !== 1 && n % 5 !== 4 && !(hidesFound && n % 2));
        const members = clusters.pins.map((pin) => clusters.markersOf(pin));
        expect(members.flat().sort((a, b) => a - b)).toEqual(expected);
        expect(clusters.pins.map(({ total, found }) => [total, found])).toEqual(
          members.map((markers) => [markers.length, markers.filter((n) => n % 2).length]),
        );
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

  it("read as found over total", () => {
    const pin = { x: 0, y: 0, marker: 0 };
    expect(clusterText({ ...pin, found: 4, total: 31 }, false)).toBe("4/31");
    expect(clusterText({ ...pin, found: 1299, total: 25_900 }, false)).toBe("1.2k/25k");
    expect(clusterText({ ...pin, found: 0, total: 27 }, true)).toBe("27");
  });
});
