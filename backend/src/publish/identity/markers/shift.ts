import type { Point } from "@ggr/domain/content/map";
import { distance, nearbyIn } from "./nearby";

/** A move of a whole floor: each axis is scaled and then shifted. */
export type Shift = [x: Axis, y: Axis];
type Axis = [scale: number, offset: number];
/** Where one marker was, and where it may be now. */
export type Lead = [was: Point, now: Point];

export const NO_SHIFT: Shift = [
  [1, 0],
  [1, 0],
];
/** As a share of the side: what rounding to whole pixels leaves after a map is scaled. */
export const SAME_SPOT = 0.001;
/** A shift must put this many more markers on a spot than leaving all of them where they are. */
const WORTH = 1.5;
/** Some shift takes any two spots onto any two others. */
const FEWEST = 2.5;
/** And this share of them, which chance does not reach on the densest maps. */
const MOST = 0.4;
const CORNER_POINTS = 4;
const VOTERS = 10;
const PROPOSALS = 24;
/** Guesses are tried on a few markers, then the best of them on more, and then on all. */
const HEATS = [
  { markers: 16, keep: 60 },
  { markers: 300, keep: 6 },
];

export function shifted([x, y]: Point, [[scaleX, byX], [scaleY, byY]]: Shift): Point {
  return [x * scaleX + byX, y * scaleY + byY];
}

/**
 * The shift or scale that takes most of the old spots onto new ones. Only the spots decide, since
 * titles may have changed or been renumbered in the same edit; `leads` and `known` are guesses.
 */
export function findShift(was: Point[], now: Point[], leads: Lead[], known: Shift[]): Shift {
  const nearby = nearbyIn(now.map((point) => ({ point })));
  const landings = (points: Point[], shift: Shift): Lead[] =>
    points.flatMap((point): Lead[] => {
      const [hit] = nearby(shifted(point, shift), 1, SAME_SPOT);
      return hit ? [[point, hit.point]] : [];
    });
  // A near miss counts for little, so that on a dense map the exact fit wins.
  const support = (points: Point[], shift: Shift): number =>
    landings(points, shift).reduce(
      (sum, [from, to]) => sum + 1 - (distance(shifted(from, shift), to) / SAME_SPOT) ** 2 / 2,
      0,
    );
  const ranked = (shifts: Shift[], points: Point[]): [Shift, number][] =>
    shifts
      .map((shift): [Shift, number] => [shift, support(points, shift)])
      .sort((a, b) => b[1] - a[1]);

  const most = Math.min(was.length, now.length);
  const unmoved = support(was, NO_SHIFT);
  // What changed the bounds or moved another floor needs less proof.
  const [bestKnown, knownSupport = 0] = ranked(known, was)[0] ?? [];
  const [fallback, toBeat] =
    bestKnown && knownSupport > unmoved + 0.5 && knownSupport >= most * MOST
      ? [bestKnown, knownSupport]
      : [NO_SHIFT, unmoved];
  if (most - toBeat < WORTH) return fallback;

  const strays = was.filter(
    (point) => nearby(shifted(point, fallback), 1, SAME_SPOT / 10).length === 0,
  );
  let guesses = [...throughLeads(leads), ...slides(strays, now), ...throughCorners(was, now)];
  for (const { markers, keep } of HEATS) {
    const best = ranked(guesses, spread(was, markers)).slice(0, keep);
    guesses = best.map(([shift]) => shift);
  }
  const sample = spread(was, 300);
  const refined = guesses.map((shift) => fitted(landings(sample, shift)) ?? shift);
  const [best, bestSupport = 0] = ranked([...guesses, ...refined], spread(was, 5000))[0] ?? [];
  const full = best && was.length > 5000 ? support(was, best) : bestSupport;
  return best && full >= Math.max(toBeat + WORTH, FEWEST, most * MOST) ? best : fallback;
}

/** At most `count` of them, from all over the list. */
function spread<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  // Steps of the golden ratio fall in with no row length of a grid.
  return Array.from(
    { length: count },
    (_, n) => items[Math.floor(((n * 0.618034) % 1) * items.length)]!,
  );
}

/** By least squares. An axis along which the points do not spread is scaled as the other is. */
export function fitted(leads: Lead[]): Shift | undefined {
  if (leads.length === 0) return undefined;
  const mean = (of: (lead: Lead) => number): number =>
    leads.reduce((sum, lead) => sum + of(lead), 0) / leads.length;
  const [x, y] = ([0, 1] as const).map((axis) => {
    const [from, to] = [mean(([was]) => was[axis]), mean(([, now]) => now[axis])];
    const variance = mean(([was]) => (was[axis] - from) ** 2);
    const covariance = mean(([was, now]) => (was[axis] - from) * (now[axis] - to));
    return { from, to, scale: variance > 1e-12 ? covariance / variance : undefined };
  });
  const shift = [x!, y!].map(({ from, to, scale = x!.scale ?? y!.scale ?? 1 }) => [
    scale,
    to - from * scale,
  ]) as Shift;
  // One that gathers every marker on a line or a spot would find them all there.
  return shift.every(([scale]) => Math.abs(scale) > 1e-3) ? shift : undefined;
}

function throughLeads(leads: Lead[]): Shift[] {
  const some = spread(leads, PROPOSALS);
  return some.flatMap((lead, at) =>
    some.slice(at + 1, at + 4).flatMap((other) => listed(fitted([lead, other]))),
  );
}

function listed(shift: Shift | undefined): Shift[] {
  return shift ? [shift] : [];
}

/** The plain slides that most of a few old spots agree on. */
function slides(was: Point[], now: Point[]): Shift[] {
  const votes = new Map<number, { count: number; x: number; y: number }>();
  for (const [fromX, fromY] of [
    ...spread(was, VOTERS),
    ...corners(was, 1).flatMap((end) => end.slice(0, 1)),
  ]) {
    for (const [toX, toY] of now) {
      const [x, y] = [toX - fromX, toY - fromY];
      // Off centre, so that the round numbers that editors type fall on no cell's edge.
      const cell = Math.floor(x * 2e4 + 0.37) * 1e6 + Math.floor(y * 2e4 + 0.37);
      const vote = votes.get(cell);
      if (vote) vote.count++;
      else votes.set(cell, { count: 1, x, y });
    }
  }
  return [...votes.values()]
    .filter(({ count }) => count > 1)
    .sort((a, b) => b.count - a.count)
    .slice(0, PROPOSALS)
    .map(({ x, y }) => [
      [1, x],
      [1, y],
    ]);
}

/** The outermost points at each end of a diagonal. */
function corners(points: Point[], slope: 1 | -1): [Point[], Point[]] {
  const along = ([x, y]: Point): number => x + 0.93 * slope * y;
  const sorted = points.toSorted((a, b) => along(a) - along(b));
  return [sorted.slice(0, CORNER_POINTS), sorted.slice(-CORNER_POINTS).reverse()];
}

/** Scaling leaves the outermost markers outermost, but for a few that came, went or moved. */
function throughCorners(was: Point[], now: Point[]): Shift[] {
  const leadsAt = (from: Point[], to: Point[]): Lead[] =>
    from.flatMap((old) => to.map((point): Lead => [old, point]));
  return ([1, -1] as const).flatMap((slope) => {
    const [[wasLow, wasHigh], [nowLow, nowHigh]] = [corners(was, slope), corners(now, slope)];
    const highs = leadsAt(wasHigh, nowHigh);
    return leadsAt(wasLow, nowLow)
      .flatMap((low) => highs.flatMap((high) => listed(fitted([low, high]))))
      .filter((shift) => shift.every(([scale]) => scale > 0));
  });
}
