import fc from "fast-check";
import { expect, it } from "vitest";
import type { Point } from "../../content/map";
import { matrixOf, project, unproject } from "../camera";
import { between, distance } from "../geometry";
import { follow, isLongPress, NO_GESTURE, touchDown, touchMove, touchUp } from "../touch";
import { PHONE_VIEW, real } from "./arbitraries";

const { stage } = PHONE_VIEW;

function screen(camera = PHONE_VIEW.camera) {
  const state = {
    camera,
    gesture: NO_GESTURE,
    time: 1000,
    down(...points: Point[]) {
      points.forEach(
        ([x, y], id) => (state.gesture = touchDown(state.gesture, { id, x, y }, state.time)),
      );
      return state;
    },
    /** Over ten frames. */
    slide(...ends: Point[]) {
      const starts = state.gesture.fingers.map(({ at }) => at);
      for (let frame = 1; frame <= 10; frame++) {
        const touches = ends.map((end, place) => {
          const [x, y] = between(starts[place], end, frame / 10);
          return { id: state.gesture.fingers[place].id, x, y };
        });
        state.gesture = touchMove(state.gesture, touches, (state.time += 16));
        Object.assign(state, follow(state.gesture, state.camera, stage));
      }
      return state;
    },
    wait: (milliseconds: number) => ((state.time += milliseconds), state),
    up(id = 0) {
      const lifted = touchUp(state.gesture, id, state.time);
      state.gesture = lifted.gesture;
      return lifted;
    },
    /** Where the floor that began under `at` is now. */
    carried: (at: Point) => project(matrixOf(state.camera, stage), ...unproject(camera, stage, at)),
  };
  return state;
}

it("keeps the floor under a dragging finger at any turn and tilt", () => {
  fc.assert(
    fc.property(real(-3, 3), real(0, 0.9), real(20, 370), (bearing, pitch, x) => {
      const touch = screen({ ...PHONE_VIEW.camera, zoom: 13, bearing, pitch });
      touch.down([200, 500]).slide([x, 300]);
      expect(distance(touch.carried([200, 500]), [x, 300])).toBeLessThan(1e-5);
    }),
  );
});

it("coasts after a flick, but not after a pause", () => {
  const { move } = screen().down([50, 400]).slide([210, 400]).up();
  expect(move).toMatchObject({ kind: "glide", velocity: [expect.closeTo(1), 0] });
  expect(screen().down([50, 400]).slide([210, 400]).wait(200).up().move).toBeUndefined();
});

it("pinches about the fingers, and ignores a slight twist", () => {
  const touch = screen().down([60, 200], [160, 200]).slide([30, 200], [230, 200]);
  expect(touch.camera.zoom).toBeCloseTo(12);
  expect(distance(touch.carried([60, 200]), [30, 200])).toBeLessThan(1e-5);
  expect(screen().down([60, 200], [160, 200]).slide([30, 190], [230, 210]).camera.bearing).toBe(0);
});

it("turns with a twist", () => {
  const { camera } = screen().down([100, 400], [300, 400]).slide([200, 300], [200, 500]);
  expect((camera.bearing * 180) / Math.PI).toBeCloseTo(80);
  expect(camera.zoom).toBeCloseTo(11);
});

it("tilts when two fingers side by side slide up, and pans when they slide across", () => {
  const up = screen().down([120, 500], [260, 510]).slide([122, 400], [258, 405]).camera;
  expect(up).toEqual({ ...PHONE_VIEW.camera, pitch: expect.closeTo(0.72, 1) });
  const across = screen().down([120, 500], [260, 510]).slide([170, 500], [310, 510]);
  expect(across.camera.pitch).toBe(0);
  expect(across.carried([120, 500])[0]).toBeCloseTo(170);
});

it("does not jump or tap when one of two fingers lifts", () => {
  const touch = screen().down([60, 200], [160, 200]).slide([30, 200], [230, 200]);
  expect(touch.up(0).move).toBeUndefined();
  const pinched = touch.camera;
  expect(touch.slide([233, 200]).camera).toBe(pinched);
  expect(touch.up(1).tap).toBeUndefined();
});

it("tells taps, double taps, two-finger taps and long presses apart", () => {
  const touch = screen();
  expect(touch.down([90, 90]).slide([93, 92]).up().tap).toEqual([93, 92]);
  expect(touch.wait(100).down([95, 95]).up().move).toMatchObject({ kind: "zoom", levels: 1 });
  expect(touch.wait(100).down([95, 95]).up().tap).toBeDefined();
  expect(touch.wait(100).down([300, 95]).up().tap).toBeDefined();
  expect(touch.wait(500).down([90, 90], [190, 90]).up(1).move).toMatchObject({ levels: -1 });
  expect(touch.up(0).tap).toBeUndefined();
  expect(isLongPress(touch.down([90, 90]).wait(300).gesture, touch.time)).toBe(false);
  expect(isLongPress(touch.wait(300).gesture, touch.time)).toBe(true);
  expect(touch.camera).toBe(PHONE_VIEW.camera);
});

it("zooms with one finger that taps and then slides", () => {
  const touch = screen();
  touch.down([200, 400]).up();
  expect(touch.wait(100).down([200, 400]).slide([200, 510]).camera.zoom).toBeCloseTo(12);
});
