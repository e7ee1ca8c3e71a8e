import type { IsTicked } from "@ggr/domain/playthrough/tally";
import { useSyncExternalStore } from "react";
import { isFound, onTicks } from "../progress/ticks";

let current: IsTicked = isFound;
onTicks(() => (current = (id) => isFound(id)));

/** `isFound`, as a new function after every change of ticks: the dependency of whatever counts them. */
export function useIsTicked(): IsTicked {
  return useSyncExternalStore(onTicks, () => current);
}
