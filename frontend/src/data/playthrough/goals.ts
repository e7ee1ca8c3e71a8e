import type { Goals } from "@ggr/domain/content/goals";
import { gameOf } from "@ggr/domain/ids";
import { type GroupTally, sumOf, tallyGroups } from "@ggr/domain/playthrough/goals";
import type { Tally } from "@ggr/domain/playthrough/tally";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { isGone } from "../api/client";
import { usePersonalQuery } from "../api/queries";
import { queryKeyOf } from "../api/queryKey";
import { useDownload } from "../downloads/records";
import { foundWithin, useHasTicks } from "../progress/ticks";
import { carryOver } from "./carryOver";
import { useOffTags } from "./stepSettings";
import { stampOf, useIsTicked } from "./useIsTicked";

/** With `onceTicked`, nothing is asked of the server for a game in which nothing is ticked. */
type When = "always" | "onceTicked";

export interface GoalsQuery {
  data: Goals | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What counts in a game. When neither the server nor the cache has it, the download does. */
export function useGoals(gameId: string, when: When = "always"): GoalsQuery {
  const enabled = useHasTicks(gameId) || when === "always";
  const input = { params: { id: gameId } };
  const served = usePersonalQuery("GET /api/games/:id/goals", input, { keep: true, enabled });
  const { id, userId = null, copy } = useDownload(gameId) ?? {};
  const own = id && copy && !served.data && served.error && { id, edition: copy.edition };
  const stored = useQuery({
    queryKey: queryKeyOf("stored goals", { id, copy }, userId),
    queryFn: own ? async () => (await import("../downloads/readCopy")).readGoals(own) : skipToken,
  });
  const data = served.data ?? stored.data ?? undefined;
  useEffect(() => data && carryOver(gameId, data), [gameId, data]);
  return { data, error: served.error, refetch: served.refetch };
}

export function useGroupTallies(gameId: string, goals: Goals | undefined): GroupTally[] {
  const off = useOffTags(gameId, goals?.tags);
  useIsTicked();
  return goals ? tallyGroups(goals, off, foundWithin, stampOf) : [];
}

/** The game's one figure. Undefined until it is known, and when the game has nothing to tick. */
export function useGameTally(gameId: string): Tally | undefined {
  const { data, error } = useGoals(gameId);
  const tally = sumOf(useGroupTallies(gameId, data));
  return tally.total > 0 && !isGone(error) ? tally : undefined;
}

/** The id under which an item or creature is ticked. */
export function useTickId(entryId: string): string {
  return useGoals(gameOf(entryId)).data?.sharedTicks[entryId] ?? entryId;
}
