import fc from "fast-check";
import { expect, test } from "vitest";
import { moveScrub, pageAtShare, shareOfPage, startScrub } from "../scrub";

test("the thumb of any page leads back to that page", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), fc.nat(), (count, n) => {
      expect(pageAtShare(shareOfPage(n % count, count), count)).toBe(n % count);
    }),
  );
});

test("a drag past either end stops at the first or last page", () => {
  const track = { width: 200, count: 48 };
  const pages = [-90, 900].map((x) => moveScrub(startScrub(50, track, 0), x, 0, track).share);
  expect(pages.map((share) => pageAtShare(share, 48))).toEqual([0, 47]);
});

test("among 1,000 pages, a lifted finger moves one page at a time and keeps it when lowered", () => {
  const track = { width: 200, count: 1000 };
  const start = startScrub(100, track, 0);
  const lifted = moveScrub(start, 130, 60, track);
  const lowered = moveScrub(lifted, 130, 0, track);
  const pages = [start, lifted, lowered].map(({ share }) => pageAtShare(share, 1000));
  expect(pages).toEqual([500, 503, 503]);
});

test("the thumb can be taken anywhere on it, and moves only when the finger does", () => {
  const pages = fc.integer({ min: 2, max: 1000 });
  const [grips, wobbles] = [20, 4].map((most) => fc.integer({ min: -most, max: most }));
  fc.assert(
    fc.property(pages, fc.nat(), grips, wobbles, (count, n, grip, wobble) => {
      const [track, thumb] = [{ width: 200, count }, shareOfPage(n % count, count)];
      const x = thumb * 200 + grip;
      const held = moveScrub(startScrub(x, track, thumb), x + wobble, 0, track);
      expect(held.share).toBe(thumb);
      expect(moveScrub(held, x + 20, 0, track).share).toBeCloseTo(Math.min(1, thumb + 0.1));
    }),
    { seed: 1 },
  );
});
