import { distance as editDistance } from "fastest-levenshtein";
import Flatbush from "flatbush";
import {
  type Claimant,
  type Holder,
  type Candidate,
  groupBy,
  type Matching,
  type Rule,
  same,
  sameAndUnique,
} from "./matching";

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

// Distances are shares of the map's side.
const NUDGE = 0.03;
const SAME_SPOT = 0.0005;
/** A marker that was removed earlier must return closer to where it was. */
const RETURN = 0.005;
const NEIGHBOURS = 8;
const ROUNDS = 8;
const ALIKE_TITLES = 0.6;

export const MARKER_RULES: Rule<MarkerTraits>[] = [
  same(({ floor, typed, category, title, note }) =>
    [floor, typed, category, title, note].join("\n"),
  ),
  same(({ floor, typed, category, title }) => [floor, typed, category, title].join("\n")),
  // It moved to another floor or category.
  same(({ typed, category, title, note }) => [typed, category, title, note].join("\n")),
  same(({ floor, typed, title }) => [floor, typed, title].join("\n")),
  nearest(({ floor, category, title }) => [floor, category, title].join("\n")),
  // The only one of its name may move any distance.
  sameAndUnique(({ category, title }) => `${category}\n${title}`, false),
  nearest(({ floor }) => floor),
];

/** Among markers with equal keys, pairs those that are near each other and alike. */
function nearest(keyOf: (traits: MarkerTraits) => string): Rule<MarkerTraits> {
  return (matching) => {
    // A marker whose neighbours were all taken looks again among those that are left.
    for (let round = 0; round < ROUNDS; round++) {
      if (matching.pairBest(neighbours(matching, keyOf)) === 0) return;
    }
  };
}

function neighbours(
  matching: Matching<MarkerTraits>,
  keyOf: (traits: MarkerTraits) => string,
): Candidate<MarkerTraits>[] {
  const candidates: Candidate<MarkerTraits>[] = [];
  const holdersByKey = groupBy(matching.freeHolders(), keyOf);
  for (const [key, claimants] of groupBy(matching.freeClaimants(), keyOf)) {
    const near = nearFinder(holdersByKey.get(key) ?? []);
    for (const claimant of claimants) {
      for (const holder of near(claimant.traits)) {
        const score = plausibility(holder, claimant);
        if (score > 0) candidates.push({ holder, claimant, score });
      }
    }
  }
  return candidates;
}

function nearFinder(holders: Holder<MarkerTraits>[]): (to: MarkerTraits) => Holder<MarkerTraits>[] {
  if (holders.length <= NEIGHBOURS) return () => holders;
  const index = new Flatbush(holders.length);
  for (const { traits } of holders) index.add(traits.x, traits.y);
  index.finish();
  return ({ x, y }) => index.neighbors(x, y, NEIGHBOURS, NUDGE).flatMap((at) => holders[at] ?? []);
}

/** 0 when they are two markers; otherwise higher for the likelier pair. */
function plausibility(
  { traits: was, gone }: Holder<MarkerTraits>,
  { traits: now }: Claimant<MarkerTraits>,
): number {
  const distance = Math.hypot(was.x - now.x, was.y - now.y);
  if (distance > (gone ? RETURN : NUDGE)) return 0;
  const sameCategory = was.category === now.category;
  const sameNote = was.note !== 0 && was.note === now.note;
  const stayed = !gone && distance <= SAME_SPOT;
  const titles = titleLikeness(was.title, now.title);
  const alike = sameCategory
    ? stayed || titles >= ALIKE_TITLES || (sameNote && !gone && distance <= RETURN)
    : titles === 1 || (stayed && (sameNote || titles >= ALIKE_TITLES));
  if (!alike) return 0;
  const published = gone ? 0 : 1;
  return 1 + published + titles + Number(sameCategory) + Number(sameNote) - distance / NUDGE;
}

/** From 0 to 1. "Chest 1" is not a misspelling of "Chest 7". */
function titleLikeness(a: string, b: string): number {
  if (a === b) return 1;
  const [numbersOfA, numbersOfB] = [a, b].map((title) => title.match(/\d+/g)?.join());
  if (numbersOfA && numbersOfB && numbersOfA !== numbersOfB) return 0;
  const spelling = 1 - editDistance(a, b) / Math.max(a.length, b.length);
  return a.includes(b) || b.includes(a) ? Math.max(spelling, ALIKE_TITLES) : spelling;
}
