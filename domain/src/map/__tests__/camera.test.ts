import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  type Camera,
  confine,
  depthAt,
  drift,
  focusOf,
  footprint,
  framing,
  matrixOf,
  MAX_PITCH,
  project,
  shift,
  type Stage,
  unproject,
} from "../camera";
import { keyMove, wheelMove } from "../mouseAndKeys";
import { cameraAt, type Move, plan } from "../flight";
import { boundsOf, cornersOf, distance, WHOLE_FLOOR } from "../geometry";
import { planeMatrix, patchFor, toPlane } from "../plane";
import { anySight, onScreen, PHONE_VIEW, point, real } from "./arbitraries";

const place = (camera: Camera, stage: Stage, [x, y]: number[]) =>
  project(matrixOf(camera, stage), x, y);
const after = (camera: Camera, stage: Stage, move: Move) =>
  cameraAt(plan(camera, camera, stage, move), stage, Infinity);

function expectOnTheMap(camera: Camera, stage: Stage) {
  for (const part of unproject(camera, stage, focusOf(stage))) {
    expect(Math.abs(part - 0.5)).toBeLessThan(0.5 + 1e-9);
  }
  expect(camera.zoom).toBeGreaterThanOrEqual(stage.minZoom);
  expect(camera.zoom).toBeLessThanOrEqual(stage.maxZoom);
  expect(Math.abs(camera.pitch - MAX_PITCH / 2)).toBeLessThanOrEqual(MAX_PITCH / 2);
  expect(Math.abs(camera.bearing)).toBeLessThanOrEqual(Math.PI);
}

const far = fc.tuple(real(-5000, 5000), real(-5000, 5000));
const anyMove = fc.oneof(
  fc.record({ kind: fc.constant("zoom"), levels: real(-20, 20), about: far }),
  fc.record({ kind: fc.constant("turn"), bearing: real(-9, 9), pitch: real(-3, 3) }),
  fc.record({ kind: fc.constant("pan"), by: far }),
  fc.record({
    kind: fc.constant("glide"),
    from: far,
    velocity: fc.tuple(real(-5, 5), real(-5, 5)),
  }),
  fc.record({ kind: fc.constantFrom("toggleTilt", "reset") }),
  fc.record({ kind: fc.constantFrom("show", "reveal"), point }),
  fc.record({ kind: fc.constant("fit"), bounds: fc.array(point, { minLength: 1 }).map(boundsOf) }),
) as fc.Arbitrary<Move>;

describe("projection", () => {
  it("takes any point of the screen to the floor and back", () => {
    fc.assert(
      fc.property(anySight, point, (view, share) => {
        const at = onScreen(view, share);
        const back = place(view.camera, view.stage, unproject(view.camera, view.stage, at));
        expect(distance(back, at)).toBeLessThan(1e-5);
      }),
    );
  });

  it("turns clockwise, and narrows into the distance when tilted", () => {
    const { camera, stage } = PHONE_VIEW;
    const north = place({ ...camera, bearing: Math.PI / 2 }, stage, [0.5, 0.45]);
    expect(north[0]).toBeCloseTo(195 + 102.4);
    expect(north[1]).toBeCloseTo(422);

    const tilted = { ...camera, pitch: MAX_PITCH };
    const widthAt = (y: number) =>
      distance(place(tilted, stage, [0.45, y]), place(tilted, stage, [0.55, y]));
    expect(widthAt(0.5)).toBeCloseTo(204.8);
    expect(widthAt(0.3)).toBeLessThan(170);
    expect(widthAt(0.7)).toBeGreaterThan(260);
  });

  it("keeps the horizon off the screen, and what is behind the eye too", () => {
    fc.assert(
      fc.property(anySight, point, (view, [x, y]) => {
        const matrix = matrixOf(view.camera, view.stage);
        for (const corner of footprint(view, 160)) {
          expect(depthAt(matrix, ...corner)).toBeGreaterThan(0.3);
          expect(depthAt(matrix, ...corner)).toBeLessThan(8);
        }
        if (depthAt(matrix, x, y) <= 0) expect(project(matrix, x, y)[1]).toBeGreaterThan(1e6);
      }),
    );
  });

  it("draws a layer recorded for one camera in the right place from another", () => {
    fc.assert(
      fc.property(anySight, anyMove, point, ({ camera, stage }, move, share) => {
        const patch = patchFor({ camera, stage }, 0);
        const later = after(camera, stage, move);
        const at = onScreen({ camera, stage }, share);
        const matrix = planeMatrix(matrixOf(later, stage), patch) as ReturnType<typeof matrixOf>;
        const drawn = project(matrix, ...toPlane(patch, unproject(later, stage, at)));
        expect(distance(drawn, at)).toBeLessThan(1e-4);
      }),
    );
  });

  it("measures drift in points of the screen", () => {
    const { camera, stage } = PHONE_VIEW;
    const panned = shift(camera, stage, [100, 100], [130, 140], {});
    expect(drift(PHONE_VIEW, { camera: panned, stage })).toBeCloseTo(50);
  });
});

describe("moves", () => {
  it("never lose the map", () => {
    fc.assert(
      fc.property(anySight, fc.array(anyMove), ({ camera, stage }, moves) => {
        expectOnTheMap(
          moves.reduce((now, move) => after(now, stage, move), camera),
          stage,
        );
      }),
    );
  });

  it("bring a stored camera from anywhere back onto the map", () => {
    const wild = real(-1e4, 1e4);
    const stored = fc.record({ x: wild, y: wild, zoom: wild, bearing: wild, pitch: wild });
    fc.assert(
      fc.property(anySight, stored, ({ stage }, camera) => {
        expectOnTheMap(confine(camera, stage), stage);
      }),
    );
  });

  it("start where the camera is and end without a jump", () => {
    fc.assert(
      fc.property(anySight, anyMove, ({ camera, stage }, move) => {
        const flight = plan(camera, camera, stage, move);
        const at = (time: number) => ({ camera: cameraAt(flight, stage, time), stage });
        expect(drift({ camera, stage }, at(0))).toBeLessThan(0.01);
        expect(drift(at(flight.duration - 1e-4), at(flight.duration))).toBeLessThan(0.5);
      }),
    );
  });

  it("hold the floor under the pointer all through a zoom", () => {
    fc.assert(
      fc.property(
        point,
        real(-1, 1),
        real(0, MAX_PITCH),
        real(0, 300),
        (share, levels, pitch, time) => {
          const { stage } = PHONE_VIEW;
          const camera = { ...PHONE_VIEW.camera, zoom: 12, bearing: 1, pitch };
          const about = onScreen(PHONE_VIEW, share);
          const flight = plan(camera, camera, stage, { kind: "zoom", levels, about });
          const held = place(cameraAt(flight, stage, time), stage, unproject(camera, stage, about));
          expect(distance(held, about)).toBeLessThan(1e-5);
        },
      ),
    );
  });

  it("show a point between the insets, even at the floor's edge", () => {
    fc.assert(
      fc.property(anySight, point, ({ camera, stage }, target) => {
        const shown = after(camera, stage, { kind: "show", point: target });
        expect(distance(place(shown, stage, target), focusOf(stage))).toBeLessThan(1e-5);
        const [, y] = place(after(camera, stage, { kind: "reveal", point: target }), stage, target);
        expect(y).toBeGreaterThan(stage.topInset);
        expect(y).toBeLessThan(stage.height - stage.bottomInset);
      }),
    );
  });

  it("frame bounds as tightly as the limits allow", () => {
    fc.assert(
      fc.property(anySight, point, point, ({ camera, stage }, a, b) => {
        const bounds = boundsOf([a, b]);
        const framed = framing(camera, stage, bounds);
        fc.pre(framed.zoom > stage.minZoom + 0.01 && framed.zoom < stage.maxZoom - 0.01);
        const drawn = boundsOf(cornersOf(bounds).map((corner) => place(framed, stage, corner)));
        const room = Math.min(
          drawn.left,
          stage.width - drawn.right,
          drawn.top - stage.topInset,
          stage.height - stage.bottomInset - drawn.bottom,
        );
        expect(Math.abs(room - 28)).toBeLessThan(1);
      }),
    );
  });

  it("straighten on a first reset and show the whole floor on a second", () => {
    const { stage } = PHONE_VIEW;
    const once = after({ ...PHONE_VIEW.camera, bearing: 2, pitch: 0.5 }, stage, { kind: "reset" });
    expect(once).toEqual(PHONE_VIEW.camera);
    expect(after(once, stage, { kind: "reset" })).toEqual(framing(once, stage, WHOLE_FLOOR));
  });

  it("come from keys and the wheel, which leave the browser's shortcuts alone", () => {
    const { camera, stage } = PHONE_VIEW;
    const press = (key: string, held = {}) =>
      keyMove({ key, shiftKey: false, ctrlKey: false, metaKey: false, altKey: false, ...held });
    expect(after(camera, stage, press("ArrowRight")!).x).toBeGreaterThan(camera.x);
    expect(after(camera, stage, press("ArrowUp", { shiftKey: true })!).pitch).toBeGreaterThan(0);
    expect(after(camera, stage, press("+")!).zoom).toBe(12);
    expect([press("+", { ctrlKey: true }), press("Tab")]).toEqual([null, null]);
    const wheel = wheelMove({ deltaY: 120, deltaMode: 0, ctrlKey: false }, [0, 0]);
    expect(after(camera, stage, wheel).zoom).toBe(10.5);
  });
});
