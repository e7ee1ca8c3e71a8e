import type { Point } from "@ggr/domain/content/map";
import { append } from "../../directory";
import { type Claimant, groupBy, type Holder, type Matching } from "../matching";
import { stemOfTitle } from "../numbering";
import { nearbyIn, type Placed } from "./nearby";
import { findShift, fitted, type Lead, NO_SHIFT, type Shift, shifted } from "./shift";

export interface MarkerTraits {
  floor: string;
  /** From 0 to 1. */
  x: number;
  y: number;
  /** The position in the editor's units, which stays when the map's bounds change. */
  typed: string;
  category: string;
  title: string;
  /** A hash of its description; 0 when it has none. */
  note: number;
}

/** Each floor's edges in the editor's units, by its id. */
export type FloorEdges = ReadonlyMap<string, Record<"left" | "top" | "right" | "bottom", number>>;

/** A marker on the floor as it is now. Those on exactly one spot have the same `spot`. */
export interface Marker<Of> extends Placed {
  of: Of;
  traits: MarkerTraits;
  spot: string;
  stem: string;
  /** Its floor was shifted, and the editor may have rounded the result. */
  isShifted?: true;
}
export type Old = Marker<Holder<MarkerTraits>>;
export type New = Marker<Claimant<MarkerTraits>>;
export type Either = Old | New;

/** What arithmetic leaves of a position that was shifted exactly. */
const EXACT = 2e-5;

function marker<Of extends { traits: MarkerTraits }>(of: Of, edges: FloorEdges): Marker<Of> {
  const { traits } = of;
  const [x, y] = traits.typed.split(",").map(Number) as Point;
  const edge = edges.get(traits.floor);
  const point: Point = edge
    ? [(x - edge.left) / (edge.right - edge.left), (y - edge.top) / (edge.bottom - edge.top)]
    : [traits.x, traits.y];
  return { of, traits, point, spot: traits.typed, stem: stemOfTitle(traits.title) };
}

/**
 * Puts the old markers where they would be now, had the editor moved none of them by itself. Those
 * of a floor that was shifted also remember their new spots, should they be gone and return later.
 */
export function placeMarkers(
  { holders, claimants }: Matching<MarkerTraits>,
  edges: FloorEdges,
): { olds: Old[]; news: New[] } {
  const olds = holders.map((holder) => marker(holder, edges));
  const news = claimants.map((claimant) => marker(claimant, edges));
  const newsByFloor = groupBy(news, floorOf);
  const found: Shift[] = [];
  // The largest first, as a floor with few markers can only confirm what another one shows.
  for (const [floor, onFloor] of [...groupBy(olds, floorOf)].sort(
    (a, b) => b[1].length - a[1].length,
  )) {
    const [now = [], edge] = [newsByFloor.get(floor), edges.get(floor)];
    const shift = shiftOf(
      onFloor.filter(({ of }) => !of.gone),
      now,
      found,
    );
    if (shift === NO_SHIFT || !edge) continue;
    found.push(shift);
    const nearby = nearbyIn(now);
    for (const old of onFloor) {
      const [x, y] = (old.point = shifted(old.point, shift));
      const typed = [
        edge.left + x * (edge.right - edge.left),
        edge.top + y * (edge.bottom - edge.top),
      ];
      old.spot =
        nearby(old.point, 1, EXACT)[0]?.spot ??
        typed.map((unit) => Number(unit.toPrecision(9))).join();
      old.isShifted = true;
      old.of.traits = { ...old.traits, x, y, typed: old.spot };
    }
  }
  return { olds, news };
}

function floorOf({ floor }: MarkerTraits): string {
  return floor;
}

function shiftOf(olds: Old[], news: New[], found: Shift[]): Shift {
  const [was, now] = [spotsOf(olds), spotsOf(news)];
  const stayed = [...was.keys()].filter((spot) => now.has(spot)).length;
  if (stayed === Math.min(was.size, now.size)) return NO_SHIFT;
  // The units may have changed with the bounds, leaving each marker where it was on the picture.
  const onPicture = fitted(olds.map(({ point, traits: { x, y } }): Lead => [point, [x, y]]));
  const leads = [
    ...namesakes(olds, news, ({ note }) => (note ? String(note) : "")),
    ...namesakes(olds, news, ({ title }) => title),
  ];
  return findShift(
    [...was.values()],
    [...now.values()],
    leads,
    onPicture ? [...found, onPicture] : found,
  );
}

function spotsOf(markers: Marker<unknown>[]): Map<string, Point> {
  return new Map(markers.map(({ spot, point }) => [spot, point]));
}

/** The pairs that share a key which no other marker has, then or now. */
export function onlyPairs(
  olds: Old[],
  news: New[],
  keyOf: (traits: MarkerTraits) => string,
): [Old, New][] {
  const before = groupBy(olds, keyOf);
  return [...groupBy(news, keyOf)].flatMap(([key, [now, rival]]): [Old, New][] => {
    const [old, other] = before.get(key) ?? [];
    return old && now && !other && !rival ? [[old, now]] : [];
  });
}

function namesakes(...search: Parameters<typeof onlyPairs>): Lead[] {
  return onlyPairs(...search).map(([old, now]) => [old.point, now.point]);
}

/** An empty key leaves a marker out. */
export function pilesBy<Item>(
  markers: Item[],
  keyOf: (marker: Item) => string,
): Map<string, Item[]> {
  const piles = new Map<string, Item[]>();
  for (const one of markers) {
    const key = keyOf(one);
    if (key) append(piles, key, one);
  }
  return piles;
}
