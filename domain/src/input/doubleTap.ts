/** Two taps closer than this in time and place are one slip of the thumb. */
const WITHIN_MS = 450;
const WITHIN_POINTS = 32;

export interface Tap {
  x: number;
  y: number;
  /** In milliseconds. */
  at: number;
  /** What it changes, such as a marker's id; absent for a tap that only leads somewhere. */
  subject?: string;
}

/**
 * Makes the judge of whether a tap counts. After a tap has changed something, its row may slide
 * away, so the second half of a double tap counts only if it lands on the same thing.
 */
export function doubleTapGuard(): (tap: Tap) => boolean {
  let last: Tap | null = null;
  return (tap) => {
    const slipped =
      last?.subject !== undefined &&
      last.subject !== tap.subject &&
      tap.at - last.at < WITHIN_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) < WITHIN_POINTS;
    if (!slipped) last = tap;
    return !slipped;
  };
}
