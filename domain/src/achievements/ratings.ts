/** Difficulty runs from 1 to this. */
export const HARDEST = 10;
/** An average is shown only from this many ratings. */
export const LEAST_RATINGS = 5;
/** A member's progress in an achievement before they have changed any. */
export const UNTOUCHED = { earned: false, screenshotUrl: null, myDifficulty: null, myHours: null };

export function communityRating(
  count: number,
  average: number | null,
): { count: number; average: number | null } {
  if (average === null || count < LEAST_RATINGS) return { count, average: null };
  // One decimal, but never so few digits that a short time reads as none.
  return { count, average: Number(average < 1 ? average.toPrecision(2) : average.toFixed(1)) };
}
