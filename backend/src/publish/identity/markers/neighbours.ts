import { distance, type Nearby, nearbyIn, type Placed } from "./nearby";
import { type Marker, type New, type Old, pilesBy } from "./placing";

/** A match is in doubt while another marker that could be meant is less than this much further. */
const CLEAR_BY = 2;
const LOOKED_AT = 8;
const ROUNDS = 8;

/** Markers that nothing tells apart, which count as one. */
interface Pile<Item> extends Placed {
  markers: Item[];
}

export interface NeighbourRule {
  /** Only markers with equal keys are compared. An empty key leaves a marker out. */
  keyOf(marker: Old | New): string;
  /** As a share of the side. */
  reach: number;
  couldBe(old: Old, now: New): boolean;
}

/** The pairs in which each is the other's nearest likely marker, and clearly so. */
export function clearNeighbours(olds: Old[], news: New[], rule: NeighbourRule): [Old, New][] {
  const before = pilesBy(olds, rule.keyOf);
  return [...pilesBy(news, rule.keyOf)].flatMap(([key, now]) =>
    before.has(key) ? within(piled(before.get(key)!), piled(now), rule) : [],
  );
}

function piled<Item extends Marker<unknown>>(markers: Item[]): Pile<Item>[] {
  const piles = pilesBy(markers, ({ spot, traits: { category, title, note } }) =>
    [spot, category, title, note].join("\n"),
  );
  return [...piles.values()].map((alike) => ({ point: alike[0]!.point, markers: alike }));
}

function within(
  olds: Pile<Old>[],
  news: Pile<New>[],
  { reach, couldBe }: NeighbourRule,
): [Old, New][] {
  const fits = (old: Pile<Old>, now: Pile<New>): boolean =>
    couldBe(old.markers[0]!, now.markers[0]!);
  const pairs: [Old, New][] = [];
  // A match removes a rival, which may settle the doubt about its neighbour.
  for (let round = 0, known = -1; round < ROUNDS && pairs.length > known; round++) {
    known = pairs.length;
    const [nearOld, nearNew] = [nearbyIn(olds), nearbyIn(news)];
    const settled = new Set<Placed>();
    for (const now of news) {
      const old = clearlyNearest(now, nearOld, reach, (other) => fits(other, now));
      if (!old || clearlyNearest(old, nearNew, reach, (other) => fits(old, other)) !== now)
        continue;
      settled.add(old).add(now);
      old.markers
        .slice(0, now.markers.length)
        .forEach((one, at) => pairs.push([one, now.markers[at]!]));
    }
    olds = olds.filter((pile) => !settled.has(pile));
    news = news.filter((pile) => !settled.has(pile));
  }
  return pairs;
}

function clearlyNearest<Other extends Placed>(
  { point }: Placed,
  nearby: Nearby<Other>,
  reach: number,
  fits: (other: Other) => boolean,
): Other | undefined {
  const [first, second] = nearby(point, LOOKED_AT, reach * CLEAR_BY).filter(fits);
  const [near, far] = [first, second].map((other) =>
    other ? distance(point, other.point) : Infinity,
  );
  return near! <= reach && far! > near! * CLEAR_BY ? first : undefined;
}
