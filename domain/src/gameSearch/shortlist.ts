import { CLOSENESS } from "../text/phrase";

/** Of one kind. What lies ahead is seldom unfolded, and every hit costs a snippet. */
const MOST_HITS = { inView: 50, ahead: 20 };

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
    if (rank.length < MOST_HITS.inView) rank.push(match);
  }

  best(): { match: Match; isAhead: boolean }[] {
    return SIDES.flatMap((isAhead, side) =>
      this.ranks[side]!.flat()
        .slice(0, isAhead ? MOST_HITS.ahead : MOST_HITS.inView)
        .map((match) => ({ match: match as Match, isAhead })),
    );
  }
}
