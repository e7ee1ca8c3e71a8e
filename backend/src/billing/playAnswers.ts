import { z } from "zod";
import type { PlayApi } from "./playApi";
import type { Purchase } from "./purchases";

/** How long until Google is asked again. */
const WAIT_MS = { unsettled: 60_000, suspended: 3_600_000, settled: 86_400_000 };
/** A cancelled subscription runs to the end of what was paid for. */
const GRANTING = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
/** Subscribing again after one of these brings a new token. */
const OVER = ["EXPIRED", "PENDING_PURCHASE_CANCELED"];
const ONE_TIME = { paid: 0, cancelled: 1, testType: 0 };

const Buyer = z.object({ obfuscatedExternalAccountId: z.string().optional() });
const OneTime = Buyer.extend({
  purchaseState: z.number(),
  acknowledgementState: z.number(),
  purchaseType: z.number().optional(),
  purchaseTimeMillis: z.coerce.number().default(0),
});
const Time = z.string().transform((text) => Date.parse(text));
const LineItem = z.object({
  productId: z.string(),
  expiryTime: Time.default(0),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({}).optional(),
});
type LineItem = z.infer<typeof LineItem>;
const Subscription = z.object({
  subscriptionState: z.string().transform((name) => name.replace("SUBSCRIPTION_STATE_", "")),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: Buyer.optional(),
  startTime: Time.default(0),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(LineItem),
});

export interface Answer extends Omit<Purchase, "id" | "periodAt" | "knownAt"> {
  /** The path to acknowledge it at, when it is paid for and Google still waits for that. */
  unacknowledged: string | false;
  replacedToken?: string;
}

export async function askOneTime(
  play: PlayApi,
  productId: string,
  token: string,
  now: number,
): Promise<Answer | null> {
  const path = `/products/${encodeURIComponent(productId)}/tokens/${token}`;
  const reply = await play("GET", path, OneTime);
  if (!reply) return null;
  const paid = reply.purchaseState === ONE_TIME.paid;
  const waiting = paid && reply.acknowledgementState === 0;
  const wait = paid && !waiting ? WAIT_MS.settled : WAIT_MS.unsettled;
  return {
    productId,
    endsAt: paid ? null : now,
    renews: false,
    boughtFor: reply.obfuscatedExternalAccountId,
    testedAt: reply.purchaseType === ONE_TIME.testType ? reply.purchaseTimeMillis : undefined,
    askAt: reply.purchaseState === ONE_TIME.cancelled ? undefined : now + wait,
    unacknowledged: waiting && path,
  };
}

/** A deferred plan change lists both plans, in any order: the old one runs out, then the new. */
function planInForce(items: LineItem[], now: number): LineItem | undefined {
  const leaving = items.find((item) => item.deferredItemReplacement && item.expiryTime > now);
  return leaving ?? [...items].sort((a, b) => b.expiryTime - a.expiryTime)[0];
}

function nextAsking(state: string, expiry: number, now: number): number | undefined {
  if (OVER.includes(state)) return undefined;
  if (state === "PENDING") return now + WAIT_MS.unsettled;
  if (!GRANTING.includes(state)) return now + WAIT_MS.suspended;
  return Math.min(now + WAIT_MS.settled, Math.max(expiry, now + WAIT_MS.unsettled));
}

export async function askSubscription(
  play: PlayApi,
  token: string,
  now: number,
): Promise<Answer | null> {
  const reply = await play("GET", `/subscriptionsv2/tokens/${token}`, Subscription);
  const item = reply && planInForce(reply.lineItems, now);
  if (!item) return null;
  const grants = GRANTING.includes(reply.subscriptionState);
  const expiry = item.expiryTime || now;
  const waiting = grants && reply.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
  return {
    productId: item.productId,
    endsAt: grants ? expiry : Math.min(expiry, now),
    renews: reply.lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
    boughtFor: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    testedAt: reply.testPurchase && reply.startTime,
    askAt: nextAsking(reply.subscriptionState, waiting ? now : expiry, now),
    unacknowledged: waiting && `/subscriptions/${item.productId}/tokens/${token}`,
    // Until the new plan is paid for, the old one stands.
    replacedToken: grants ? reply.linkedPurchaseToken : undefined,
  };
}
