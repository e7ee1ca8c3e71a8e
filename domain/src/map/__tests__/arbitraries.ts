import fc from "fast-check";
import type { Floor, Point } from "../../content/map";
import { confine, MAX_PITCH, stageFor, type View } from "../camera";
import { MarkerTable, packMarkers } from "../markerTable";

/** Evenly spread, where `fc.double` would favour the smallest magnitudes. */
export const real = (least: number, most: number) =>
  fc.integer({ min: 0, max: 100_000 }).map((step) => least + ((most - least) * step) / 100_000);

export const point = fc.tuple(real(0, 1), real(0, 1));

export function floorOf(width: number, height: number): Floor {
  const maxZoom = Math.max(0, Math.ceil(Math.log2(Math.max(width, height) / 256)));
  const tileUrlTemplate = "/{z}/{x}/{y}";
  return { id: "main", name: "Main", width, height, tileUrlTemplate, tileSize: 256, maxZoom };
}

export const anyFloor = fc
  .tuple(fc.integer({ min: 300, max: 9000 }), fc.integer({ min: 300, max: 9000 }))
  .map(([width, height]) => floorOf(width, height));

export const anySight = fc
  .record({
    floor: anyFloor,
    width: real(320, 1400),
    height: real(320, 1100),
    topInset: real(0, 120),
    bottomInset: real(0, 900),
    at: point,
    depth: real(0, 1),
    bearing: real(-Math.PI, Math.PI),
    pitch: real(0, MAX_PITCH),
  })
  .map(({ floor, at: [x, y], depth, bearing, pitch, ...screen }) => {
    const stage = stageFor(floor, 100, screen);
    const zoom = stage.minZoom + depth * (stage.maxZoom - stage.minZoom);
    return { floor, stage, camera: confine({ x, y, zoom, bearing, pitch }, stage) };
  });

export const PHONE_VIEW: View = {
  stage: stageFor(floorOf(4096, 4096), 100, {
    width: 390,
    height: 844,
    topInset: 0,
    bottomInset: 0,
  }),
  camera: { x: 0.5, y: 0.5, zoom: 11, bearing: 0, pitch: 0 },
};

export function onScreen({ stage }: View, [x, y]: Point): Point {
  return [x * stage.width, y * stage.height];
}

/** Marker `n` is in category `n % 3`, and every fifth is in the cellar. */
export function tableOf(points: readonly Point[]): MarkerTable {
  const map = {
    id: "game~map",
    floors: [{ id: "main" }, { id: "cellar" }],
    categories: [{ id: "0" }, { id: "1" }, { id: "2" }],
  };
  const rows = points.map(([x, y], n) => ({
    id: `game~map~m${n}`,
    title: `Marker ${n}`,
    floorId: n % 5 === 4 ? "cellar" : "main",
    categoryId: `${n % 3}`,
    x,
    y,
  }));
  return new MarkerTable(packMarkers(map, rows, true));
}
