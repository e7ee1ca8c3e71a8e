import { CLOSENESS } from "../text/phrase";

/** Of one kind, on each side of the horizon. */
export const MOST_HITS = 50;

const SIDES = [false, true];

/** Counts every match and keeps the best, so that a common word costs no sort. */
export class Shortlist<Match> {
  total = 0;
  ahead = 0;
  private readonly ranks = SIDES.map(() => Object.values(CLOSENESS).map((): Match[] => []));

  /** Equally close matches keep the order in which they were added. */
  add(match: Match, closeness: number, isAhead = false): void {
    this.total++;
    if (isAhead) this.ahead++;
    const rank = this.ranks[isAhead ? 1 : 0]![closeness]!;
    if (rank.length < MOST_HITS) rank.push(match);
  }

  best(): { match: Match; isAhead: boolean }[] {
    return SIDES.flatMap((isAhead, side) =>
      this.ranks[side]!.flat()
        .slice(0, MOST_HITS)
        .map((match) => ({ match: match as Match, isAhead })),
    );
  }
}
