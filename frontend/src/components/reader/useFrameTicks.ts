import type { FramePage, FrameSteps } from "@ggr/domain/reader/frameMessages";
import { tickIdsIn } from "@ggr/domain/reader/links";
import { useLayoutEffect, useMemo } from "react";
import { isFound, onTicks, type TickChange } from "../../data/progress/ticks";
import type { Send } from "./useFrameLook";

/** Tells a frame of each tick that its page shows, wherever it is made. Gives those there are now. */
export function useFrameTicks(
  send: Send | null,
  page: FramePage | undefined,
  steps: FrameSteps | undefined,
): () => string[] {
  const html = page?.html;
  const onPage = useMemo(() => new Set(tickIdsIn(html ?? "")), [html]);
  const things = steps?.lastCall?.things;
  const shown = useMemo(
    () => (things ? new Set([...onPage, ...things.map(({ id }) => id)]) : onPage),
    [onPage, things],
  );

  useLayoutEffect(
    () =>
      onTicks((ticks) => {
        const changes: TickChange[] =
          ticks === "all"
            ? [...shown].map((id) => ({ id, found: isFound(id) }))
            : ticks.filter(({ id }) => shown.has(id));
        if (changes.length > 0) send?.({ type: "ticks", changes });
      }),
    [send, shown],
  );
  return () => [...shown].filter(isFound);
}
