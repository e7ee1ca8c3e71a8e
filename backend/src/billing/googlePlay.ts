import { findProduct } from "@ggr/domain/billing/products";
import { z } from "zod";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import { askOneTime, askSubscription } from "./playAnswers";
import type { PlayApi } from "./playApi";
import { badReceipt, type Purchase, recordPurchase } from "./purchases";

const PREFIX = "google:";
/** As `knownAt`: nothing that Google says later brings the purchase back. */
const FINAL = Number.MAX_SAFE_INTEGER;

const Voided = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string() }).optional(),
});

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
      askAt: undefined,
    });
  }
  if (answer.unacknowledged)
    await play("POST", `${answer.unacknowledged}:acknowledge`, z.unknown());
  return purchase;
}

/** Asks again about the purchases whose time has come: everyone's, or one member's. */
export async function followPlayRenewals(
  context: Context,
  play: PlayApi,
  userId?: string,
): Promise<void> {
  const due = await context.db
    .selectFrom("entitlements")
    .select(["id", "productId", "endsAt"])
    .where("askAt", "<=", context.now().getTime())
    .$if(!!userId, (query) => query.where("userId", "=", userId ?? ""))
    .execute();
  for (const { id, productId, endsAt } of due) {
    try {
      await verifyWithPlay(context, play, productId, id.slice(PREFIX.length));
    } catch (error) {
      // What is known stands until Google answers, and it is asked again next time.
      if (!(error instanceof Refusal && error.code === "bad_receipt")) continue;
      // Google has forgotten it. A period that still runs gets one more question, at its end.
      const end = Date.parse(endsAt ?? "");
      const askAt = end > context.now().getTime() ? end : null;
      await context.db.updateTable("entitlements").set({ askAt }).where("id", "=", id).execute();
    }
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
        .set({ endsAt: now().toISOString(), knownAt: FINAL, askAt: null })
        .where("id", "=", PREFIX + purchaseToken)
        .where("endsAt", "is", null)
        .execute();
    }
    page = reply?.tokenPagination?.nextPageToken;
  } while (page);
}
