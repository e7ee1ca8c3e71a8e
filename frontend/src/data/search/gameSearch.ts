import type { GameHit, GameSearchResults } from "@ggr/domain/api/search";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { personalQuery } from "../api/queries";
import { isFound } from "../progress/ticks";
import { useUserId } from "../session/session";
import { useHorizon } from "../spoilers/horizon";

/** A blank query finds nothing, but has the index made ready for the first letter. */
export function useGameSearch(gameId: string, q: string): UseQueryResult<GameSearchResults> {
  const horizon = useHorizon(gameId);
  const input = { params: { id: gameId }, query: { q, reached: horizon?.reached } };
  return useQuery({
    ...personalQuery(useUserId(), "GET /api/games/:id/search", input, { enabled: !!horizon }),
    placeholderData: keepPreviousData,
  });
}

/** What the player has ticked is no news to them, wherever it lies. */
export function isFolded(hit: GameHit): boolean {
  if (hit.kind === "marker") return hit.isAhead && !hit.markerIds.some(isFound);
  return hit.isAhead && !(hit.kind === "step" && isFound(hit.tickId));
}
