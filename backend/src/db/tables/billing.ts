import type { Entitlement } from "@ggr/domain/api/billing";

export interface BillingTables {
  entitlements: Pick<Entitlement, "kind" | "gameId" | "period" | "endsAt"> & {
    /** The store and its own name for the purchase, so that a receipt serves one account. */
    id: string;
    /** 1 while the store means to renew it at `endsAt`. */
    renews: number;
    productId: string;
    /** Null before an account claims it and after that account is deleted; a refund outlives both. */
    userId: string | null;
    /** See `Purchase`. */
    periodAt: number;
    knownAt: number;
    askAt: number | null;
  };
}
