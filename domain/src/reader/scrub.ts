/** Lifting the finger this far from the track slows it, so that any of 1,000 pages can be hit. */
const FINE_FROM = 24;
/** While slowed, a page is at least this wide. */
const FINE_STEP = 10;
const THUMB_REACH = 12;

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

function under(x: number, { width }: Track): Scrub {
  return { share: width > 0 ? within(x / width) : 0, x, detached: false };
}

/** A touch on the thumb holds the open page, at `thumb`, until it moves; any other goes there. */
export function startScrub(x: number, track: Track, thumb: number): Scrub {
  const onThumb = needsFineSteps(track) && Math.abs(x - thumb * track.width) <= THUMB_REACH;
  return onThumb ? { share: thumb, x, detached: false } : under(x, track);
}

/** `lift` is how far the finger is above the track. */
export function moveScrub(scrub: Scrub, x: number, lift: number, track: Track): Scrub {
  if (x === scrub.x) return scrub;
  const fine = lift >= FINE_FROM && needsFineSteps(track);
  if (!fine && !scrub.detached) return under(x, track);
  const length = fine ? FINE_STEP * (track.count - 1) : track.width;
  return { share: within(scrub.share + (x - scrub.x) / length), x, detached: true };
}
