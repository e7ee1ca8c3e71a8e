import type { CommunityRating } from "../api/achievements";

/** Difficulty runs from 1 to this. */
export const HARDEST = 10;
/** An average is shown only from this many ratings. */
export const LEAST_RATINGS = 5;

export function communityRating(count: number, average: number | null): CommunityRating {
  return { count, average: count < LEAST_RATINGS ? null : average };
}
