export interface Tally {
  done: number;
  total: number;
}

export type IsTicked = (tickId: string) => boolean;

export function tallyOf(tickIds: readonly string[], isTicked: IsTicked): Tally {
  return { done: tickIds.filter((id) => isTicked(id)).length, total: tickIds.length };
}

export function addTo(sum: Tally, { done, total }: Tally): void {
  sum.done += done;
  sum.total += total;
}

/** Rounded down, so that 100 means that nothing is left. */
export function percentOf({ done, total }: Tally): number {
  return total > 0 ? Math.floor((done * 100) / total) : 0;
}
