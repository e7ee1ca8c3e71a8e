import type { Entitlement } from "../api/billing";
import { BENEFITS, hasBenefit } from "../billing/benefits";

export const GRACE_MS = 7 * 24 * 3_600_000;

type Held = Pick<Entitlement, "kind" | "gameId" | "active" | "endsAt">;

/**
 * When downloads stop being readable, given the server's list; null while it allows them. Only its
 * `active` counts, since an end date that passes offline may have been renewed. Where it gives no
 * end date, the days run from `known`'s first hearing, or from `now`.
 */
export function graceEnd(held: readonly Held[], known: number | null, now: number): number | null {
  if (hasBenefit(held, "downloads")) return null;
  const ends = held.flatMap(({ kind, endsAt }) =>
    endsAt && BENEFITS[kind].includes("downloads") ? [Date.parse(endsAt)] : [],
  );
  return ends.length > 0 ? Math.max(...ends) + GRACE_MS : (known ?? now + GRACE_MS);
}
