import { byNumber } from "../numbering";
import { EditHabits } from "./habits";
import { ALIKE_TITLES, contradict, key, titleLikeness } from "./likeness";
import type { MarkerMatching } from "./markerMatching";
import { type Either, type MarkerTraits, type New, type Old, pilesBy } from "./placing";

const MOST_COMPARED = 40_000;

/** The piles of old and of new markers that have one key. */
function meeting(
  [olds, news]: [Old[], New[]],
  keyOf: (marker: Either) => string,
): [Old[], New[]][] {
  const before = pilesBy(olds, keyOf);
  return [...pilesBy(news, keyOf)].flatMap(([shared, now]): [Old[], New[]][] =>
    before.has(shared) ? [[before.get(shared)!, now]] : [],
  );
}

/** Piles of one size pair in the order of their numbers. Otherwise only equal titles do. */
function inOrder([olds, news]: [Old[], New[]]): [Old, New][] {
  const zip = ([was, now]: [Old[], New[]]): [Old, New][] =>
    was.slice(0, now.length).map((old, at) => [old, now[at]!]);
  if (olds.length !== news.length)
    return meeting([olds, news], ({ traits }) => traits.title).flatMap(zip);
  const byTitle = (a: Either, b: Either): number => byNumber(a.traits.title, b.traits.title);
  return zip([olds.sort(byTitle), news.sort(byTitle)]);
}

function alone([[old, other], [now, rival]]: [Old[], New[]]): [Old, New][] {
  return other || rival ? [] : [[old!, now!]];
}

/** Of several on one spot, those whose titles are more like each other than like any other's. */
function mostAlike([olds, news]: [Old[], New[]]): [Old, New][] {
  if (olds.length * news.length === 1 || olds.length * news.length > MOST_COMPARED) return [];
  const scores = olds.map((old) =>
    news.map((now) =>
      contradict(old, now) ? 0 : titleLikeness(old.traits.title, now.traits.title),
    ),
  );
  const leads = (score: number, among: number[]): boolean =>
    among.filter((other) => other >= score).length === 1;
  return scores.flatMap((row, at): [Old, New][] => {
    const best = Math.max(...row);
    const column = row.indexOf(best);
    const isClear =
      leads(best, row) &&
      leads(
        best,
        scores.map((other) => other[column]!),
      );
    return best >= ALIKE_TITLES && isClear ? [[olds[at]!, news[column]!]] : [];
  });
}

export function byOwnSpot(markers: MarkerMatching): void {
  const unchanged = ({ spot, stem, traits: { floor, category, note } }: Either): string =>
    key(spot, stem, floor, category, note);
  markers.pair(meeting(markers.free(), unchanged).flatMap(inOrder));
  // An edition that is taken back brings every marker back exactly as it was.
  const restored = (marker: Either): string => key(unchanged(marker), marker.traits.title);
  markers.pair(meeting(markers.free(markers.gone), restored).flatMap(inOrder));
  for (const keyOf of [
    ({ spot, stem, traits }: Either) => key(spot, stem, traits.floor, traits.note),
    ({ spot, traits }: Either) => key(spot, traits.title, traits.category, traits.note),
  ]) {
    markers.pair(meeting(markers.free(), keyOf).flatMap(inOrder));
  }
  markers.pair(
    meeting(markers.free(), ({ spot, stem, traits }) => key(spot, stem, traits.floor)).flatMap(
      alone,
    ),
  );
}

/** Retitled where it stands. In another category too it may be another thing, put in its place. */
export function bySpotAlone(markers: MarkerMatching): void {
  for (const sign of [({ note }: MarkerTraits) => note, ({ category }: MarkerTraits) => category]) {
    const keyOf = ({ spot, traits }: Either): string =>
      sign(traits) ? key(spot, traits.floor, sign(traits)) : "";
    markers.pair(meeting(markers.free(), keyOf).flatMap(alone));
  }
  markers.pair(
    meeting(markers.free(), ({ spot, traits }) => key(spot, traits.floor)).flatMap(mostAlike),
  );
  const rest = meeting(markers.free(), ({ spot, traits }) => key(spot, traits.floor)).flatMap(
    alone,
  );
  const [before, after] = [markers.published, markers.news].map(
    (all: Either[]) => new Set(all.map(({ traits }) => traits.category)),
  );
  const habits = new EditHabits(rest, [], []);
  const isRefiled = (old: Old, now: New): boolean =>
    (!after!.has(old.traits.category) || !before!.has(now.traits.category)) &&
    !contradict(old, now);
  markers.pair(rest.filter((pair) => habits.renames(...pair) || isRefiled(...pair)));
}
