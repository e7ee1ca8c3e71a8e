import fc from "fast-check";
import { expect, test } from "vitest";
import { closeUp } from "../closeUp";
import { anyFloor, floorOf, point, real } from "./arbitraries";

const anyFrame = fc.record({
  width: real(280, 690),
  height: real(132, 260),
  density: real(1, 1.5),
});

test("the point is at the middle, and a few tiles cover each spot of the floor once", () => {
  fc.assert(
    fc.property(
      anyFloor,
      fc.nat(100_000),
      point,
      anyFrame,
      point,
      (floor, count, at, frame, share) => {
        const view = closeUp(floor, count, at, frame);
        expect(view.floor.left + at[0] * view.floor.width).toBeCloseTo(frame.width / 2);
        expect(view.floor.top + at[1] * view.floor.height).toBeCloseTo(frame.height / 2);
        expect(view.tiles.length).toBeLessThanOrEqual(8);

        const [x, y] = [1 + share[0] * (frame.width - 2), 1 + share[1] * (frame.height - 2)];
        const holds = ({ left, top, width, height }, inset = 0) =>
          x >= left + inset &&
          x < left + width - inset &&
          y >= top + inset &&
          y < top + height - inset;
        if (holds(view.floor, 1))
          expect(view.tiles.filter(({ box }) => holds(box))).toHaveLength(1);
      },
    ),
    { seed: 1 },
  );
});

test("a small picture is not blown up, and a floor without one has no tiles", () => {
  const frame = { width: 358, height: 200, density: 1 };
  expect(closeUp(floorOf(600, 400), 10, [0.5, 0.5], frame).floor.width).toBe(900);
  const bare = closeUp({ ...floorOf(10, 10), tileUrlTemplate: null }, 10, [0, 0], frame);
  expect(bare.tiles).toEqual([]);
  expect(bare.shown.left).toBeCloseTo(-bare.shown.right);
});
