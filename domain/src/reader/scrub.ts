/** Lifting the finger this far from the track slows it, so that any of 1,000 pages can be hit. */
const FINE_FROM = 24;
/** While slowed, a page is at least this wide. */
const FINE_STEP = 10;
/** A touch this close to the thumb's middle is on it. */
const THUMB_REACH = 22;
/** A finger that rests on the thumb wobbles by less than this. */
const WOBBLE = 6;

export interface Track {
  width: number;
  count: number;
}

/** A drag in progress. `share` runs from 0 at the first page to 1 at the last. */
export interface Scrub {
  share: number;
  x: number;
  /** Once slowed, the thumb no longer sits under the finger and moves by distance alone. */
  detached: boolean;
  /** How far from its middle the thumb was taken. */
  grip: number;
  /** The finger has not yet moved from where it took the thumb. */
  resting: boolean;
}

const within = (share: number): number => Math.min(1, Math.max(0, share));

export function shareOfPage(index: number, count: number): number {
  return count > 1 ? within(index / (count - 1)) : 0;
}

export function pageAtShare(share: number, count: number): number {
  return Math.round(within(share) * Math.max(0, count - 1));
}

export function needsFineSteps({ width, count }: Track): boolean {
  return width / count < FINE_STEP / 2;
}

function under(x: number, grip: number, { width }: Track): Scrub {
  const share = width > 0 ? within((x - grip) / width) : 0;
  return { share, x, grip, detached: false, resting: false };
}

/** A touch on the thumb holds the open page, at `thumb`, until it moves; any other goes there. */
export function startScrub(x: number, track: Track, thumb: number): Scrub {
  const grip = x - thumb * track.width;
  if (Math.abs(grip) > THUMB_REACH) return under(x, 0, track);
  return { share: thumb, x, grip, detached: false, resting: true };
}

/** `lift` is how far the finger is above the track. */
export function moveScrub(scrub: Scrub, x: number, lift: number, track: Track): Scrub {
  if (x === scrub.x || (scrub.resting && Math.abs(x - scrub.x) < WOBBLE)) return scrub;
  const fine = lift >= FINE_FROM && needsFineSteps(track);
  if (!fine && !scrub.detached) return under(x, scrub.grip, track);
  const length = fine ? FINE_STEP * (track.count - 1) : track.width;
  const share = within(scrub.share + (x - scrub.x) / length);
  return { ...scrub, share, x, detached: true, resting: false };
}
