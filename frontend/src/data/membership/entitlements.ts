import type { Entitlement } from "@ggr/domain/api/billing";
import { type Benefit, hasBenefit } from "@ggr/domain/billing/benefits";
import type { UseQueryResult } from "@tanstack/react-query";
import { usePersonalQuery } from "../api/queries";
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
