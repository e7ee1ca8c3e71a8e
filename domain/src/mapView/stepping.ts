type IsFound = (markerId: string) => boolean;

/** The nearest step in that direction that is not passed over, or null when there is none. */
export function stepFrom(
  markerIds: readonly string[],
  step: number,
  direction: 1 | -1,
  passOver: IsFound,
): number | null {
  for (let next = step + direction; next >= 0 && next < markerIds.length; next += direction) {
    if (!passOver(markerIds[next]!)) return next;
  }
  return null;
}

/** Where a player takes up a route or a checklist: at the first step that is still to find. */
export function firstOpenStep(markerIds: readonly string[], isFound: IsFound): number {
  return stepFrom(markerIds, -1, 1, isFound) ?? 0;
}
