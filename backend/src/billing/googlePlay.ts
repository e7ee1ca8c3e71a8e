import { findProduct } from "@ggr/domain/billing/products";
import { z } from "zod";
import type { Context } from "../context";
import type { PlayApi } from "./playApi";
import { badReceipt, type Purchase, recordPurchase } from "./purchases";

const PREFIX = "google:";
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** As `knownAt`: nothing that Google says later brings the purchase back. */
const FINAL = Number.MAX_SAFE_INTEGER;
/** A cancelled subscription runs to the end of what was paid for. */
const GRANTING = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const Buyer = z.object({ obfuscatedExternalAccountId: z.string().optional() });
const OneTime = Buyer.extend({ purchaseState: z.number(), acknowledgementState: z.number() });
const Subscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: Buyer.optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
const Voided = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string() }).optional(),
});

interface Answer extends Pick<Purchase, "productId" | "endsAt" | "renews" | "boughtFor"> {
  /** The path to acknowledge it at, when it is paid for and Google still waits for that. */
  unacknowledged: string | false;
  replacedToken?: string;
}

async function askOneTime(
  play: PlayApi,
  productId: string,
  token: string,
  now: number,
): Promise<Answer | null> {
  const path = `/products/${encodeURIComponent(productId)}/tokens/${token}`;
  const reply = await play("GET", path, OneTime);
  if (!reply) return null;
  const paid = reply.purchaseState === 0;
  return {
    productId,
    endsAt: paid ? null : now,
    renews: false,
    boughtFor: reply.obfuscatedExternalAccountId,
    unacknowledged: paid && reply.acknowledgementState === 0 && path,
  };
}

async function askSubscription(play: PlayApi, token: string, now: number): Promise<Answer | null> {
  const reply = await play("GET", `/subscriptionsv2/tokens/${token}`, Subscription);
  const item = reply?.lineItems[0];
  if (!item) return null;
  const grants = GRANTING.includes(reply.subscriptionState);
  const expiry = item.expiryTime ? Date.parse(item.expiryTime) : now;
  const waiting = grants && reply.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
  return {
    productId: item.productId,
    endsAt: grants ? expiry : Math.min(expiry, now),
    renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    boughtFor: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    unacknowledged: waiting && `/subscriptions/${item.productId}/tokens/${token}`,
    // Until the new plan is paid for, the old one stands.
    replacedToken: grants ? reply.linkedPurchaseToken : undefined,
  };
}

/** Asks Google about a token, records the answer, and acknowledges it so that it is not refunded. */
export async function verifyWithPlay(
  { db, now }: Context,
  play: PlayApi,
  productId: string,
  token: string,
): Promise<Purchase> {
  if (!/^\w[\w.-]{0,1999}$/.test(token)) throw badReceipt("it is not a Google Play token");
  const knownAt = now().getTime();
  const lifelong = findProduct(productId)?.period === "life";
  const answer = await (lifelong
    ? askOneTime(play, productId, token, knownAt)
    : askSubscription(play, token, knownAt));
  if (!answer) throw badReceipt("Google Play does not know it");

  const purchase = { ...answer, id: PREFIX + token, periodAt: 0, knownAt };
  await recordPurchase(db, purchase);
  if (answer.replacedToken) {
    await recordPurchase(db, {
      ...purchase,
      id: PREFIX + answer.replacedToken,
      endsAt: knownAt,
      renews: false,
      knownAt: FINAL,
    });
  }
  if (answer.unacknowledged)
    await play("POST", `${answer.unacknowledged}:acknowledge`, z.unknown());
  return purchase;
}

/**
 * Asks again about purchases that may have changed: a subscription around its renewal, and any
 * other once a day. Google forgets a token 60 days after it ends.
 */
export async function followPlayRenewals(
  context: Context,
  play: PlayApi,
  userId?: string,
): Promise<void> {
  const now = context.now().getTime();
  const at = (offset: number): string => new Date(now + offset).toISOString();
  const due = await context.db
    .selectFrom("entitlements")
    .select(["id", "productId"])
    .where("id", "like", `${PREFIX}%`)
    .$if(!!userId, (query) => query.where("userId", "=", userId ?? ""))
    .where((held) => held("endsAt", "is", null).or("endsAt", ">", at(-60 * DAY_MS)))
    .where((held) =>
      held.or([
        held("knownAt", "<", now - DAY_MS),
        held("knownAt", "<", now - MINUTE_MS)
          .and("renews", "=", 1)
          .and("endsAt", "<", at(0))
          .and("endsAt", ">", at(-DAY_MS)),
      ]),
    )
    .execute();
  for (const { id, productId } of due) {
    // What is known stands until Google answers, and it is asked again next time.
    await verifyWithPlay(context, play, productId, id.slice(PREFIX.length)).catch(() => {});
  }
}

/** Ends refunded one-time purchases. A refunded subscription shows in its own state. */
export async function followPlayRefunds({ db, now }: Context, play: PlayApi): Promise<void> {
  let page: string | undefined;
  do {
    const reply = await play(
      "GET",
      `/voidedpurchases${page ? `?token=${encodeURIComponent(page)}` : ""}`,
      Voided,
    );
    for (const { purchaseToken } of reply?.voidedPurchases ?? []) {
      await db
        .updateTable("entitlements")
        .set({ endsAt: now().toISOString(), knownAt: FINAL })
        .where("id", "=", PREFIX + purchaseToken)
        .where("endsAt", "is", null)
        .execute();
    }
    page = reply?.tokenPagination?.nextPageToken;
  } while (page);
}
