import type { AccountTables } from "./accounts";
import type { BillingTables } from "./billing";
import type { CommunityTables } from "./community";
import type { ContentTables } from "./content";
import type { PlayerTables } from "./players";
import type { PublishingTables } from "./publishing";
import type { SyncTables } from "./sync";

/** Times are ISO 8601 text or milliseconds, and flags are 0 or 1: both databases read those alike. */
export interface Tables
  extends
    ContentTables,
    AccountTables,
    CommunityTables,
    PlayerTables,
    BillingTables,
    PublishingTables,
    SyncTables {
  rateLimits: { key: string; used: number; endsAt: number };
}
