import type { ReadingPosition } from "@ggr/domain/progress/record";
import { useProgress } from "../progress/useProgress";

export function useReadingPosition(guideId: string): ReadingPosition | undefined {
  return useProgress((book) => book.get("position", guideId));
}

/** The id of the guide read most recently, of those not in `except`. */
export function useLastGuideRead(except: readonly string[]): string | undefined {
  return useProgress((book) => {
    const readAt = (id: string): number => book.record("position", id)?.updatedAt ?? 0;
    const started = [...book.within("position").keys()].filter((id) => !except.includes(id));
    return started.sort((a, b) => readAt(b) - readAt(a))[0];
  });
}
