export interface ScreenshotGroup<Location> {
  screenshotUrl: string | null;
  /** Where its first location stands in the checklist, from 0. */
  start: number;
  locations: Location[];
}

/** Consecutive locations that share a screenshot are one card. Those without one never merge. */
export function screenshotGroups<Location extends { screenshotUrl: string | null }>(
  locations: readonly Location[],
): ScreenshotGroup<Location>[] {
  const groups: ScreenshotGroup<Location>[] = [];
  locations.forEach((location, start) => {
    const { screenshotUrl } = location;
    const last = groups.at(-1);
    if (screenshotUrl !== null && last?.screenshotUrl === screenshotUrl) {
      last.locations.push(location);
    } else {
      groups.push({ screenshotUrl, start, locations: [location] });
    }
  });
  return groups;
}
