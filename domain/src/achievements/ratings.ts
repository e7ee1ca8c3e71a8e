import type { CommunityRating } from "../api/achievements";

/** Difficulty runs from 1 to this. */
export const HARDEST = 10;
/** An average is shown only from this many ratings. */
export const LEAST_RATINGS = 5;
/** A member's progress in an achievement before they have changed any. */
export const UNTOUCHED = { earned: false, screenshotUrl: null, myDifficulty: null, myHours: null };

export function communityRating(count: number, average: number | null): CommunityRating {
  return { count, average: count < LEAST_RATINGS ? null : average };
}
