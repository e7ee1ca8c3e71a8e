import type { Point } from "@ggr/domain/content/map";
import { matrixOf, project, stageFor } from "@ggr/domain/map/camera";
import { MarkerTable } from "@ggr/domain/map/markerTable";
import { LiveCounts } from "@ggr/domain/mapView/liveCounts";
import { LiveMarkers } from "@ggr/domain/mapView/liveMarkers";
import { type SkCanvas, Skia } from "@shopify/react-native-skia";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { api } from "../../../data/api/client";
import { withStandIn } from "../../../testing/standIn";
import { MapCanvas } from "../MapCanvas";
import type { MapCanvasHandle, MapCanvasProps } from "../types";

// The phone's Skia view has no twin here, so its frames go to memory, where they can be read.
const mockSurface = Skia.Surface.Make(400, 400)!;
const mockPaint = jest.fn((draw: (canvas: SkCanvas) => void) => draw(mockSurface.getCanvas()));
jest.mock("../../../platform/useSkiaSurface", () => ({
  useSkiaSurface: () => ({ element: null, paint: mockPaint }),
}));

const backend = withStandIn();
const SIZE = { width: 400, height: 400 };
/** One pixel of the picture is one point of the screen. */
const FLAT = { x: 0.5, y: 0.5, zoom: Math.log2(400), bearing: 0, pitch: 0 };
/** A pin's own colour shows beside its glyph. */
const RIM = 10;

function pixel(x: number, y: number): number[] {
  const info = { width: 1, height: 1, colorType: 4, alphaType: 3 };
  return [...mockSurface.getCanvas().readPixels(Math.round(x), Math.round(y), info)!.slice(0, 3)];
}

const shows = (x: number, y: number, color: number[]) =>
  waitFor(() => expect(pixel(x, y)).toEqual(color.map((part) => expect.closeTo(part, -1.2))));

function touch(phase: "Down" | "Move" | "Up", [x, y]: Point) {
  const { handlers } = getByGestureTestId("map-touches") as never as {
    handlers: Record<string, (event: object, gesture: object) => void>;
  };
  const event = { changedTouches: [{ id: 0, x, y }], numberOfTouches: phase === "Up" ? 0 : 1 };
  handlers[`onTouches${phase}`](event, { activate() {}, end() {} });
}

async function open(game: string) {
  const shape = (type: string, coordinates: string, properties: object) => ({
    type: "Feature",
    properties,
    geometry: { type, coordinates: JSON.parse(coordinates) },
  });
  await backend.publish(game, {
    "maps/vale/map.yaml": `name: Vale
floors: [{ id: top, name: Top, image: top.png }, { id: cave, name: Cave }]
bounds: { left: 0, top: 0, right: 400, bottom: 400 }
categories: [{ id: gems, name: Gems, icon: key, color: "#ff0000" }, { name: Own, icon: own.png }]
labels: [{ text: Ford, floor: top, x: 340, y: 30, arrowTo: [340, 150] }]`,
    "maps/vale/top.png": await backend.tools.plainPicture(400, 400, "#004000"),
    "maps/vale/own.png": await backend.tools.plainPicture(16, 16, "#0000ff"),
    "maps/vale/own.csv": "x,y\n40,370",
    "maps/vale/gems.csv":
      "id,title,floor,x,y\na,A,top,100,100\nb,B,top,260,100\nc,C,top,100,300\nd,D,top,100,300\ne,E,cave,200,200",
    "maps/vale/shapes.geojson": JSON.stringify({
      type: "FeatureCollection",
      features: [
        shape(
          "Polygon",
          "[[[220,220],[380,220],[380,380],[220,380]], [[330,330],[370,330],[370,370],[330,370]]]",
          {
            title: "Fen",
            floor: "top",
          },
        ),
        shape("LineString", "[[0,190.5],[180,190.5]]", { color: "#ffff00", floor: "top" }),
      ],
    }),
  });
  const input = { params: { id: `${game}~vale` } };
  const map = await api("GET /api/maps/:id", input);
  const table = new MarkerTable(await api("GET /api/maps/:id/marker-table", input));
  const props = {
    ref: createRef<MapCanvasHandle>(),
    map,
    floor: map.floors[0],
    markers: new LiveMarkers(new LiveCounts(table), {
      floorId: "top",
      hiddenCategories: new Set(),
      foundMode: "fade",
    }),
    shapes: await api("GET /api/maps/:id/shapes", input),
    initialCamera: FLAT,
    onTap: jest.fn(),
    onLongPress: jest.fn(),
    onCameraSettled: jest.fn(),
  };
  mockSurface.getCanvas().clear(Skia.Color("black"));
  render(<MapCanvas {...props} />);
  fireEvent(screen.getByTestId("map-canvas"), "layout", { nativeEvent: { layout: SIZE } });
  await shows(20, 20, [0, 64, 0]);
  return {
    ...props,
    change: (changes: Partial<MapCanvasProps>) =>
      screen.rerender(<MapCanvas {...props} {...changes} />),
    async tap(at: Point) {
      props.onTap.mockClear();
      touch("Down", at);
      touch("Up", at);
      await waitFor(() => expect(props.onTap).toHaveBeenCalled());
      return props.onTap.mock.calls[0][0];
    },
  };
}

test("draws each layer, follows ticks and filters, and rests when nothing changes", async () => {
  const { change, map, markers } = await open("layers");
  const filter = (changes: object) => markers.setFilter({ ...markers.filter, ...changes });
  await shows(100 + RIM, 100, [255, 0, 0]);
  await shows(90, 190, [255, 255, 0]);
  expect(pixel(240, 360)).not.toEqual(pixel(20, 20));
  await shows(350, 350, [0, 64, 0]);
  await shows(40, 370, [0, 0, 255]);
  // Two markers on one spot keep their colour, under a dark plate with their number.
  await shows(100 - RIM, 300, [255, 0, 0]);
  await shows(100 + 18, 300 - 12, [14, 14, 19]);
  const alongArrow = Array.from({ length: 60 }, (_, step) => pixel(340, 55 + step)[0] > 200);
  expect(alongArrow.filter((lit, step) => lit && !alongArrow[step - 1]).length).toBeGreaterThan(4);

  markers.tick([{ id: "layers~vale~a", found: true }]);
  await shows(100 + RIM, 100, [97, 40, 0]);
  filter({ foundMode: "hide" });
  await shows(100 + RIM, 100, [0, 64, 0]);
  markers.tick([{ id: "layers~vale~a", found: false }]);
  await shows(100 + RIM, 100, [255, 0, 0]);

  filter({ hiddenCategories: new Set(["gems"]) });
  change({ selectedMarkerId: "layers~vale~b" });
  await shows(100 + RIM, 100, [0, 64, 0]);
  await shows(260 + 14, 100, [255, 0, 0]);
  const steps = ["a", "b"].map((name) => ({ id: `layers~vale~${name}`, where: "here" as const }));
  change({ path: { kind: "route", steps, current: 0 } });
  await shows(140, 100, [143, 245, 255]);
  filter({ veiled: new Set(["layers~vale~b"]) });
  await shows(140, 100, [0, 64, 0]);
  filter({ floorId: "cave", hiddenCategories: new Set() });
  change({ floor: map.floors[1] });
  await shows(200 + RIM, 200, [255, 0, 0]);
  expect(pixel(100 + RIM, 100)[0]).toBeLessThan(80);

  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  mockPaint.mockClear();
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect(mockPaint).not.toHaveBeenCalled();
});

test("reports what is touched, also once turned and tilted", async () => {
  const { tap, change, ref, floor, onLongPress, onCameraSettled } = await open("taps");
  const pin = { id: "note", kind: "note" as const, floorId: "top", x: 0.5, y: 0.1 };
  change({ pins: [pin] });
  expect(await tap([105, 295])).toEqual({ kind: "stack", ids: ["taps~vale~c", "taps~vale~d"] });
  expect(await tap([300, 300])).toMatchObject({ kind: "zone", zone: { title: "Fen" } });
  expect(await tap([200, 40])).toEqual({ kind: "pin", pin });
  expect(await tap([20, 220])).toMatchObject({ kind: "nothing" });

  touch("Down", [300, 100]);
  await waitFor(() =>
    expect(onLongPress).toHaveBeenCalledWith([expect.closeTo(0.75), expect.closeTo(0.25)]),
  );
  touch("Up", [300, 100]);

  act(() => {
    ref.current!.rotateBy(1);
    ref.current!.toggleTilt();
  });
  const settled = () => onCameraSettled.mock.lastCall?.[0];
  await waitFor(() => expect(settled().pitch).toBeGreaterThan(0.8));
  const stage = stageFor(floor, 6, { ...SIZE, topInset: 0, bottomInset: 0 });
  const [x, y] = project(matrixOf(settled(), stage), 0.65, 0.25);
  await shows(x + RIM, y, [255, 0, 0]);
  expect(await tap([x, y])).toEqual({ kind: "marker", id: "taps~vale~b" });

  act(() => ref.current!.flyTo([0.25, 0.25]));
  change({ bottomInset: 200 });
  await shows(200 + RIM, 100, [255, 0, 0]);
  await waitFor(() =>
    expect(ref.current!.centre()).toEqual([expect.closeTo(0.25), expect.closeTo(0.25)]),
  );
});
