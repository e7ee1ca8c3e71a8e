import { ALIKE_TITLES, contradict, key, titleLikeness } from "./likeness";
import type { MarkerMatching } from "./markerMatching";
import { distance, nearbyIn } from "./nearby";
import { clearNeighbours, type NeighbourRule } from "./neighbours";
import { type Either, type New, type Old, pilesBy } from "./placing";
import { SAME_SPOT } from "./shift";

// Distances are shares of the map's side.
export const NUDGE = 0.03;
/** For where there is more doubt, as when a marker that was removed earlier returns. */
const CLOSE = 0.005;
/** A marker that seems to have moved past this many that look like it is another marker. */
const MOST_PASSED = 4;
/** When hardly any marker stayed, neighbours are believed only if they explain nearly all. */
const NEARLY_ALL = 0.8;

export function byNeighbours(markers: MarkerMatching): void {
  const habits = markers.habits();
  const lookOf = (marker: Either): string =>
    habits.trusts(marker) ? marker.traits.title : marker.stem;
  const kindOf = (marker: Either): string =>
    key(marker.traits.floor, marker.traits.category, lookOf(marker));
  const lookalikes = new Map(
    [...pilesBy(markers.published, kindOf)].map(([kind, all]) => [kind, nearbyIn(all)]),
  );
  const passesFew = (old: Old, now: New): boolean => {
    const passed = lookalikes.get(kindOf(old))!(
      old.point,
      4 * MOST_PASSED,
      distance(old.point, now.point),
    );
    return new Set(passed.map(({ spot }) => spot)).size <= MOST_PASSED + 1;
  };
  const stayed = (old: Old, now: New): boolean =>
    distance(old.point, now.point) <= (old.isShifted ? SAME_SPOT : SAME_SPOT / 5);
  const isAlike = (old: Old, now: New): boolean => {
    if (habits.renames(old, now)) return true;
    if (old.traits.category !== now.traits.category) return lookOf(old) === lookOf(now);
    return stayed(old, now) || titleLikeness(lookOf(old), lookOf(now)) >= ALIKE_TITLES;
  };
  const couldBe = (old: Old, now: New): boolean =>
    stayed(old, now) || (!contradict(old, now) && passesFew(old, now));

  const rules: NeighbourRule[] = [
    { keyOf: (marker) => key(kindOf(marker), marker.traits.note), reach: NUDGE, couldBe },
    { keyOf: kindOf, reach: NUDGE, couldBe },
    {
      keyOf: ({ traits }) => traits.floor,
      reach: NUDGE,
      couldBe: (old, now) => isAlike(old, now) && couldBe(old, now),
    },
    // Renamed and refiled on a floor that was scaled, whose spots are then not exact.
    {
      keyOf: ({ traits }) => traits.floor,
      reach: SAME_SPOT,
      couldBe: (old) => !!old.isShifted && markers.pairs.length * 2 < markers.news.length,
    },
  ];
  let [olds, news] = markers.free();
  const unexplained = Math.min(olds.length, news.length);
  const found = rules.flatMap((rule) => {
    const pairs = clearNeighbours(olds, news, rule);
    const taken = new Set<Either>(pairs.flat());
    [olds, news] = [olds.filter((old) => !taken.has(old)), news.filter((now) => !taken.has(now))];
    return pairs;
  });
  const manyStayed = unexplained * 2 <= Math.min(markers.published.length, markers.news.length);
  if (!manyStayed && found.length < Math.floor(unexplained * NEARLY_ALL)) return;
  // Where markers of one look both came and went, two that lie some way apart are chance.
  const [went, came] = [new Set(olds.map(kindOf)), new Set(news.map(kindOf))];
  const isChance = (old: Old, now: New): boolean =>
    went.has(kindOf(old)) && came.has(kindOf(now)) && distance(old.point, now.point) > CLOSE;
  markers.pair(found.filter((pair) => !isChance(...pair)));
}

export function returning(markers: MarkerMatching): void {
  const keyOf = ({ traits }: Either): string => key(traits.floor, traits.category, traits.title);
  markers.pair(
    clearNeighbours(...markers.free(markers.gone), { keyOf, reach: CLOSE, couldBe: () => true }),
  );
}
