import { useSyncExternalStore } from "react";
import { onProgress, progress } from "./progress";
import type { ProgressBook } from "./progressBook";

let version = 0;
onProgress(() => version++);

/**
 * Renders again when the selected value changes. Select a count, a flag or one stored value:
 * anything that is equal to itself from one call to the next.
 */
export function useProgress<Value>(select: (book: ProgressBook) => Value): Value {
  return useSyncExternalStore(onProgress, () => select(progress()));
}

/** Changes with any progress: a dependency for lists worked out from `progress()`. */
export function useProgressVersion(): number {
  return useSyncExternalStore(onProgress, () => version);
}
