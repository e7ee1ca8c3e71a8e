import type { Entitlement } from "@ggr/domain/api/billing";
import { type Benefit, hasBenefit } from "@ggr/domain/billing/benefits";
import type { Viewer } from "../http/viewer";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";

export async function listEntitlements(
  { db, demo, now }: Context,
  userId: string,
): Promise<Entitlement[]> {
  const rows = await db
    .selectFrom("entitlements")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("id")
    .execute();
  // Pretend purchases count for nothing once the same data is served for real.
  const real = rows.filter(({ id }) => demo || !id.startsWith("local:"));
  return real.map(({ renews, ...row }) => {
    const active = row.endsAt === null || row.endsAt > now().toISOString();
    return { ...row, userId, active, renewsAt: active && renews ? row.endsAt : null };
  });
}

export async function viewerHas(
  context: Context,
  viewer: Viewer | null,
  benefit: Benefit,
  gameId?: string,
): Promise<boolean> {
  return !!viewer && hasBenefit(await listEntitlements(context, viewer.id), benefit, gameId);
}

export async function requirePremium(
  context: Context,
  viewer: Viewer,
  benefit: "downloads" | "sync",
): Promise<void> {
  if (await viewerHas(context, viewer, benefit)) return;
  throw new Refusal(403, "premium_required", "This needs Premium or Legend.");
}
