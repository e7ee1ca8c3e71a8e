import type { Entitlement } from "@ggr/domain/api/billing";
import { type Benefit, hasBenefit } from "@ggr/domain/billing/benefits";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery, usePersonalQuery } from "../api/queries";
import { useUserId } from "../session/session";

/** As the server last told it, so that being offline is never a lapse. Idle for a guest. */
export function useHoldings(): UseQueryResult<{ items: Entitlement[] }> {
  return usePersonalQuery(
    "GET /api/entitlements",
    {},
    { keep: true, enabled: useUserId() !== null },
  );
}

export function useBenefit(benefit: Benefit, gameId?: string): boolean {
  return hasBenefit(useHoldings().data?.items ?? [], benefit, gameId);
}

/** Whether a Map Pass for this game would unlock anything. */
export function useHasExtras(gameId = ""): boolean {
  const options = { enabled: gameId !== "", keep: true };
  const maps = useQuery(
    publicQuery("GET /api/games/:id/maps", { params: { id: gameId } }, options),
  );
  return !!maps.data?.items.some((map) => [map, ...map.categories].some(({ isExtra }) => isExtra));
}
