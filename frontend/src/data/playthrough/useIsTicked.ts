import { ownerOf } from "@ggr/domain/ids";
import type { IsTicked } from "@ggr/domain/playthrough/tally";
import { useSyncExternalStore } from "react";
import { isFound, onTicks } from "../progress/ticks";

let current: IsTicked = isFound;
const stamps = new Map<string, object>();

onTicks((changes) => {
  current = (id) => isFound(id);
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
