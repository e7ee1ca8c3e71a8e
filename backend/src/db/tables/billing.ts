import type { Entitlement } from "@ggr/domain/api/billing";

export interface BillingTables {
  entitlements: Pick<Entitlement, "userId" | "kind" | "gameId" | "period" | "endsAt"> & {
    /** The store and its own name for the purchase, so that a receipt serves one account. */
    id: string;
    /** 1 while the store means to renew it at `endsAt`. */
    renews: number;
  };
}
