import type { Work } from "@ggr/domain/chunks";
import type { Goals } from "@ggr/domain/content/goals";
import { gameOf } from "@ggr/domain/ids";
import { type GroupTally, sumOf, tallyGroups } from "@ggr/domain/playthrough/goals";
import type { OffTags } from "@ggr/domain/playthrough/tags";
import type { Tally } from "@ggr/domain/playthrough/tally";
import { useCallback, useEffect } from "react";
import { isGone } from "../api/client";
import { usePersonalQuery } from "../api/queries";
import { foundWithin, useHasTicks } from "../progress/ticks";
import { useWork } from "../useWork";
import { carryOver } from "./carryOver";
import { useOffTags } from "./stepSettings";
import { changesOf, useIsTicked } from "./useIsTicked";

/** With `onceTicked`, nothing is asked of the server for a game in which nothing is ticked. */
type When = "always" | "onceTicked";

export interface GoalsQuery {
  data: Goals | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What counts in a game. */
export function useGoals(gameId: string, when: When = "always"): GoalsQuery {
  const enabled = useHasTicks(gameId) || when === "always";
  const input = { params: { id: gameId } };
  const options = { keep: true, enabled };
  const { data, error, refetch } = usePersonalQuery("GET /api/games/:id/goals", input, options);
  useEffect(() => data && carryOver(gameId, data), [gameId, data]);
  return { data, error, refetch };
}

/** Undefined until a large game has been counted. After a tick, the last count stands meanwhile. */
export function useGroupTallies(
  gameId: string,
  goals: Goals | undefined,
): GroupTally[] | undefined {
  const off = useOffTags(gameId, goals?.tags);
  const isTicked = useIsTicked();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `isTicked` changes with the ticks
  const counted = useWork(useCallback(() => count(goals, off), [goals, off, isTicked]));
  return counted?.goals === goals ? counted?.tallies : undefined;
}

function* count(
  goals: Goals | undefined,
  off: OffTags,
): Work<{ goals?: Goals; tallies: GroupTally[] }> {
  return { goals, tallies: goals ? yield* tallyGroups(goals, off, foundWithin, changesOf) : [] };
}

/** The game's one figure. Undefined until it is known, and when the game has nothing to tick. */
export function useGameTally(gameId: string): Tally | undefined {
  const { data, error } = useGoals(gameId);
  const tally = sumOf(useGroupTallies(gameId, data) ?? []);
  return tally.total > 0 && !isGone(error) ? tally : undefined;
}

/** The id under which an item or creature is ticked. */
export function useTickId(entryId: string): string {
  return useGoals(gameOf(entryId)).data?.sharedTicks[entryId] ?? entryId;
}
