import { ownerOf } from "@ggr/domain/ids";
import type { IsTicked } from "@ggr/domain/playthrough/tally";
import { useSyncExternalStore } from "react";
import { foundWithin, onTicks } from "../progress/ticks";

const CHANGES_KEPT = 2000;

/** Good until the next change. It finds each owner's ticks once, as callers ask about thousands. */
function tickReader(): IsTicked {
  const byOwner = new Map<string, ReadonlyMap<string, true>>();
  return (id) => {
    const ownerId = ownerOf(id);
    let ticks = byOwner.get(ownerId);
    if (!ticks) byOwner.set(ownerId, (ticks = foundWithin(ownerId)));
    return ticks.has(id);
  };
}

let current = tickReader();
const changedIds = new Map<string, string[]>();

onTicks((changes) => {
  current = tickReader();
  if (changes === "all") return changedIds.clear();
  for (const { id } of changes) {
    const length = changedIds.get(ownerOf(id))?.push(id) ?? 0;
    if (length > CHANGES_KEPT) changedIds.delete(ownerOf(id));
  }
});

/** `isFound`, as a new function after every change of ticks: the dependency of whatever counts them. */
export function useIsTicked(): IsTicked {
  return useSyncExternalStore(onTicks, () => current);
}

/** The ids of this owner whose ticks have changed. Another list means that any may differ. */
export function changesOf(ownerId: string): readonly string[] {
  const ids = changedIds.get(ownerId) ?? [];
  changedIds.set(ownerId, ids);
  return ids;
}
