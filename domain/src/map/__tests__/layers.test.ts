import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Point, Zone } from "../../content/map";
import { MAX_PITCH, unproject } from "../camera";
import { placeCaptions } from "../captions";
import { cornersOf } from "../geometry";
import { zoneAt } from "../hit";
import { chevron, clipRings, fillStrip, marksAlong, strokeStrip, traced } from "../plane";
import { areaOf, clipLine, clipPolygon, contains, covers, innerPoint, ShapeIndex } from "../shapes";
import { tileBounds, tilesInView } from "../tiles";
import { anySight, floorOf, onScreen, PHONE_VIEW, point } from "./arbitraries";

const square = (from: number, to: number) =>
  cornersOf({ left: from, top: from, right: to, bottom: to });
const pairs = (...numbers: number[]) =>
  numbers.flatMap((x, n): Point[] => (n % 2 ? [] : [[x, numbers[n + 1]]]));

describe("tiles", () => {
  it("cover each point of the view once, within the budget, and all exist", () => {
    fc.assert(
      fc.property(anySight, point, ({ floor, ...view }, share) => {
        const tiles = tilesInView(floor, view, { margin: 10, density: 2, most: 40 });
        const boxes = tiles.map((tile) => tileBounds(floor, tile));
        expect(tiles.length).toBeLessThanOrEqual(40);
        expect(
          tiles.every(({ z }, n) => z <= floor.maxZoom && boxes[n].left < 1 && boxes[n].top < 1),
        ).toBe(true);
        const [x, y] = unproject(view.camera, view.stage, onScreen(view, share));
        fc.pre(x >= 0 && x < 1 && y >= 0 && y < 1);
        const under = boxes.filter(
          (box) => x >= box.left && x < box.right && y >= box.top && y < box.bottom,
        );
        expect(under).toHaveLength(1);
      }),
    );
  });

  it("match the scale when flat, and grow coarser into the distance", () => {
    const floor = floorOf(4096, 4096);
    const budget = { margin: 0, density: 1, most: 200 };
    expect(new Set(tilesInView(floor, PHONE_VIEW, budget).map(({ z }) => z))).toEqual(new Set([3]));
    const camera = { ...PHONE_VIEW.camera, zoom: 11.5, pitch: MAX_PITCH };
    const byDistance = tilesInView(floor, { ...PHONE_VIEW, camera }, budget).sort(
      (a, b) => tileBounds(floor, a).top - tileBounds(floor, b).top,
    );
    expect([byDistance[0].z, byDistance.at(-1)!.z]).toEqual([3, 4]);
  });
});

describe("shapes", () => {
  it("cover the same part of the view once clipped to it", () => {
    fc.assert(
      fc.property(fc.array(point, { minLength: 3 }), point, (polygon, [x, y]) => {
        const probe: Point = [x + Math.PI / 1e7, y + Math.E / 1e7];
        const frame = square(0.2, 0.7);
        expect(contains(clipPolygon(polygon, frame), probe)).toBe(
          contains(polygon, probe) && contains(frame, probe),
        );
      }),
    );
  });

  it("break a line where it leaves the view", () => {
    expect(clipLine(pairs(-4, 2, 4, 2, 12, 2, 12, 6, 4, 6, 4, 7), square(0, 8))).toEqual([
      pairs(0, 2, 4, 2, 8, 2),
      pairs(8, 6, 4, 6, 4, 7),
    ]);
  });

  it("drop detail that is too fine to see, but keep the ends", () => {
    const plane = { x: 0, y: 0, scaleX: 10, scaleY: 10 };
    expect(traced(plane, pairs(0, 0, 0.05, 0, 1, 0, 1, 0.1))).toEqual(pairs(0, 0, 10, 0, 10, 1));
  });

  it("put a horseshoe's title inside it", () => {
    const horseshoe = pairs(0, 0, 1, 0, 1, 9, 9, 9, 9, 0, 10, 0, 10, 10, 0, 10);
    expect(contains(horseshoe, innerPoint({ polygon: horseshoe }))).toBe(true);
  });

  it("are filled by triangles of the same area, with nothing between two of them", () => {
    const corners = pairs(...fillStrip([[pairs(0, 0, 4, 0, 4, 4, 2, 1, 0, 4)], [square(10, 12)]]));
    const areas = corners.slice(2).map((_, n) => areaOf(corners.slice(n, n + 3)));
    expect(areas.reduce((sum, area) => sum + area)).toBe(10 + 4);
  });

  it("keep their holes, also where the view cuts through one", () => {
    const filled = (rings: Point[][]) => {
      const corners = pairs(...fillStrip([clipRings(rings, square(-10, 10))]));
      return corners.slice(2).reduce((sum, _, n) => sum + areaOf(corners.slice(n, n + 3)), 0);
    };
    expect(filled([square(-50, 50), square(0, 2), square(20, 30)])).toBeCloseTo(400 - 4);
    expect(filled([square(-50, 50), square(5, 30)])).toBeCloseTo(400 - 4.9 ** 2);
    const ring = { polygon: square(0, 1), holes: [square(0.2, 0.8)] };
    expect([covers(ring, [0.5, 0.5]), covers(ring, innerPoint(ring))]).toEqual([false, true]);
  });

  it("give a tap to the innermost zone", () => {
    const zones = [square(0.4, 0.5), square(0.1, 0.9)].map((polygon) => ({ polygon }) as Zone);
    const index = new ShapeIndex(zones, (zone) => zone.polygon);
    const hits = pairs(0.45, 0.45, 0.2, 0.2, 0.95, 0.5).map((at) => zoneAt(index, at));
    expect(hits).toEqual([zones[0], zones[1], undefined]);
  });

  it("keep a stroke's width round a corner, and stay finite on repeated points", () => {
    const strip = strokeStrip([pairs(0, 0, 10, 0, 10, 10)], 2).map(Math.round);
    expect(pairs(...strip).slice(2, -2)).toEqual(pairs(0, 1, 0, -1, 9, 1, 11, -1, 9, 10, 11, 10));
    const awkward = strokeStrip([pairs(1, 1, 1, 1, 5, 1, 1, 1, 1, 1), pairs(3, 3)], 2);
    expect(awkward.every(Number.isFinite)).toBe(true);
  });

  it("place arrows along a leg where it is in view, pointing along it", () => {
    const leg: [Point, Point] = [
      [-1000, 5],
      [1000, 5],
    ];
    expect(marksAlong(leg, 1, 4, square(0, 10))).toEqual([1001, 1005, 1009]);
    expect(chevron([0, 5], leg, 4)).toEqual(pairs(-4, 8, 0, 5, -4, 2));
  });
});

it("gives room to the earlier of two captions until zooming parts them", () => {
  const captions = [
    { text: "Hidden ford", point: [0.5, 0.5] as Point },
    { text: "灰の谷", point: [0.52, 0.5] as Point },
    { text: "Far away", point: [0.99, 0.5] as Point },
  ];
  const nearer = { ...PHONE_VIEW, camera: { ...PHONE_VIEW.camera, zoom: 12 } };
  expect(placeCaptions(captions, [], PHONE_VIEW, 0)).toEqual(captions.slice(0, 1));
  expect(placeCaptions(captions, [], nearer, 0)).toEqual(captions.slice(0, 2));
});

it("moves a caption from under a pin", () => {
  const pin = { x: 0.5, y: 0.5, total: 1 };
  const [{ point }] = placeCaptions([{ text: "Ford", point: [0.5, 0.5] }], [pin], PHONE_VIEW, 0);
  expect(point).toEqual([0.5, 0.5 + 23 / 2048]);
});
