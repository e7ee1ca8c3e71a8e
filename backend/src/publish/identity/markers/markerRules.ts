import type { Matching, Rule } from "../matching";
import { isNumbered } from "../numbering";
import { byNeighbours, NUDGE, returning } from "./byNeighbours";
import { byOwnSpot, bySpotAlone } from "./bySpot";
import { contradict, key } from "./likeness";
import { MarkerMatching } from "./markerMatching";
import { distance } from "./nearby";
import { type FloorEdges, type MarkerTraits, onlyPairs } from "./placing";

const SIGNS = ["typed", "floor", "category", "title", "note"] as const;

/**
 * A tick on the wrong marker is worse than a lost one. So the strongest signs go first: the spot
 * after any shift of the whole floor, then a name or description that only one marker has, and last
 * a clear neighbour. Numbers in titles count only where the others show that they were kept.
 */
export function markerRules(edges: FloorEdges): Rule<MarkerTraits>[] {
  return [
    untouched,
    (matching) => {
      const markers = new MarkerMatching(matching, edges);
      const stages = [
        byOwnSpot,
        byOwnName,
        bySpotAlone,
        byOwnDescription,
        byNeighbours,
        returning,
        byKeptNumber,
      ];
      for (const stage of stages) if (!matching.settled) stage(markers);
    },
  ];
}

/** Most publishes change no marker, and are spared all the rest. */
function untouched(matching: Matching<MarkerTraits>): void {
  const { holders, claimants } = matching;
  const isSame = claimants.every(({ traits: now }, at) => {
    const was = holders[at]?.traits;
    return was && SIGNS.every((sign) => was[sign] === now[sign]);
  });
  if (isSame) claimants.forEach((claimant, at) => matching.pair(holders[at]!, claimant));
}

/** The only one of its name may move any distance, even onto the spot of another. */
function byOwnName(markers: MarkerMatching): void {
  const nameOf = ({ category, title }: MarkerTraits): string =>
    isNumbered(title) ? "" : key(category, title);
  markers.pair(onlyPairs(markers.published, markers.news, nameOf));
}

function byOwnDescription(markers: MarkerMatching): void {
  const described = onlyPairs(markers.published, markers.news, ({ note }) =>
    note ? String(note) : "",
  );
  markers.pair(
    described.filter(
      ([old, now]) =>
        old.traits.category === now.traits.category ||
        old.stem === now.stem ||
        distance(old.point, now.point) <= NUDGE,
    ),
  );
}

function byKeptNumber(markers: MarkerMatching): void {
  const habits = markers.habits();
  const named = onlyPairs(markers.published, markers.news, ({ category, title }) =>
    key(category, title),
  );
  markers.pair(named.filter(([old, now]) => habits.trusts(old) && !contradict(old, now)));
}
