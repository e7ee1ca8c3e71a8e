import type { ReadingPosition } from "@ggr/domain/progress/record";
import { useEffect, useRef } from "react";
import { useProgress } from "../progress/useProgress";
import { useContents } from "../reader/contents";
import { usePlace } from "../reader/places";

/** The place as it is in today's contents, which are read again when `updatedAt` moves. */
export function useReadingPosition(
  guideId: string,
  updatedAt?: string,
): ReadingPosition | undefined {
  const place = usePlace(guideId);
  const { refetch, isEnabled } = useContents(guideId, !!place);
  const seen = useRef({ guideId, updatedAt });
  useEffect(() => {
    const { current: last } = seen;
    seen.current = { guideId, updatedAt };
    if (isEnabled && last.guideId === guideId && last.updatedAt !== updatedAt) void refetch();
  }, [guideId, updatedAt, isEnabled, refetch]);
  return place;
}

/** The id of the guide read most recently, of those not in `except`. */
export function useLastGuideRead(except: readonly string[]): string | undefined {
  return useProgress((book) => {
    const readAt = (id: string): number => book.record("position", id)?.updatedAt ?? 0;
    const started = [...book.within("position").keys()].filter((id) => !except.includes(id));
    return started.sort((a, b) => readAt(b) - readAt(a))[0];
  });
}
