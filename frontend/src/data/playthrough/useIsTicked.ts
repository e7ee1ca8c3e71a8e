import { ownerOf } from "@ggr/domain/ids";
import type { IsTicked } from "@ggr/domain/playthrough/tally";
import { useSyncExternalStore } from "react";
import { foundWithin, onTicks } from "../progress/ticks";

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
const stamps = new Map<string, object>();

onTicks((changes) => {
  current = tickReader();
  if (changes === "all") stamps.clear();
  else for (const { id } of changes) stamps.delete(ownerOf(id));
});

/** `isFound`, as a new function after every change of ticks: the dependency of whatever counts them. */
export function useIsTicked(): IsTicked {
  return useSyncExternalStore(onTicks, () => current);
}

/** The same object until a tick of this owner changes. */
export function stampOf(ownerId: string): object {
  const stamp = stamps.get(ownerId) ?? {};
  stamps.set(ownerId, stamp);
  return stamp;
}
