import { randomUUID } from "node:crypto";
import type { EntitlementKind } from "@ggr/domain/billing/benefits";
import type { Context } from "../context";

const MONTH_MS = 30 * 24 * 3_600_000;

/** Gives a member an entitlement without a purchase. A membership lasts 30 days. */
export async function grant(
  { db, now }: Context,
  userId: string,
  kind: EntitlementKind,
  gameId: string | null = null,
): Promise<void> {
  const term =
    kind === "legend" || kind === "mappass"
      ? ({ period: "life", endsAt: null, renews: 0 } as const)
      : ({
          period: "month",
          endsAt: new Date(now().getTime() + MONTH_MS).toISOString(),
          renews: 1,
        } as const);
  await db
    .insertInto("entitlements")
    .values({
      id: `test:${randomUUID()}`,
      userId,
      kind,
      gameId,
      productId: kind,
      periodAt: 0,
      knownAt: 0,
      ...term,
    })
    .execute();
}
