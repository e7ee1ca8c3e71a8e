import { findProduct } from "@ggr/domain/billing/products";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { Refusal } from "../http/refusal";

/** What a store has said of one purchase, renewals included. Times are in milliseconds. */
export interface Purchase {
  /** `<store>:<the store's own name for it>` */
  id: string;
  productId: string;
  /** Null for life. */
  endsAt: number | null;
  renews: boolean;
  /** When the period spoken of began. News of an earlier period changes nothing. */
  periodAt: number;
  /** When this was true. Within one period, the latest news wins. */
  knownAt: number;
  /** The account that the store says it was bought for. */
  boughtFor?: string;
  /** When it was made, if it is a free test purchase. */
  testedAt?: number;
  /** When to ask its store again. Absent when there is nothing more to learn by asking. */
  askAt?: number;
}

/** Long enough for a store's review, and too short to stand in for paying. */
const TEST_LIFE_MS = 86_400_000;

export function badReceipt(cause: string): Refusal {
  return new Refusal(400, "bad_receipt", `This purchase could not be verified: ${cause}.`);
}

/** Stores the news, unless what is stored is later. Receipts and notices may come in any order. */
export async function recordPurchase(db: Db, purchase: Purchase): Promise<void> {
  const product = findProduct(purchase.productId);
  if (!product) throw badReceipt("it is not for anything sold here");
  if (product.period !== "life" && purchase.endsAt === null) throw badReceipt("it has no end date");
  const { id, productId, periodAt, knownAt, testedAt, askAt = null } = purchase;
  const testEnd = testedAt === undefined ? Infinity : testedAt + TEST_LIFE_MS;
  const endsAt = Math.min(purchase.endsAt ?? Infinity, testEnd);
  const { kind, period, gameId } = product;
  const news = {
    productId,
    kind,
    period,
    gameId,
    periodAt,
    knownAt,
    askAt,
    renews: Number(purchase.renews && endsAt < testEnd),
    endsAt: endsAt === Infinity ? null : new Date(endsAt).toISOString(),
  };
  await db
    .insertInto("entitlements")
    .values({ id, userId: null, ...news })
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet(news)
        .where((held) =>
          // A lifetime has one period, though each restore of it carries a later date.
          period === "life"
            ? held("entitlements.knownAt", "<", knownAt)
            : held.or([
                held("entitlements.periodAt", "<", periodAt),
                held("entitlements.periodAt", "=", periodAt).and(
                  "entitlements.knownAt",
                  "<",
                  knownAt,
                ),
              ]),
        ),
    )
    .execute();
  if (testedAt === undefined) return;
  // Release 0.1.0 stored these for life, and a receipt is no later news than itself.
  await db
    .updateTable("entitlements")
    .set({ endsAt: news.endsAt })
    .where("id", "=", id)
    .where("endsAt", "is", null)
    .execute();
}

/** Gives a recorded purchase to an account, unless it serves another that still exists. */
export async function claimPurchase(
  { db }: Context,
  { id, boughtFor }: Purchase,
  userId: string,
): Promise<void> {
  const buyer =
    boughtFor &&
    (await db.selectFrom("users").select("id").where("id", "=", boughtFor).executeTakeFirst());
  const claimed =
    (!buyer || buyer.id === userId) &&
    (await db
      .updateTable("entitlements")
      .set({ userId })
      .where("id", "=", id)
      .where((held) => held("userId", "is", null).or("userId", "=", userId))
      .returning("id")
      .executeTakeFirst());
  if (!claimed)
    throw new Refusal(
      409,
      "receipt_taken",
      "This purchase belongs to another account. Sign in to that one to use it.",
    );
}
