import type { Receipt } from "@ggr/domain/api/billing";
import { findProduct } from "@ggr/domain/billing/products";
import type { Context } from "../context";
import { repeat } from "../http/repeat";
import type { Router } from "../http/router";
import { openAppStore } from "./appStore";
import { listEntitlements } from "./entitlements";
import { followPlayRefunds, followPlayRenewals, verifyWithPlay } from "./googlePlay";
import { localPurchase } from "./localStore";
import { openPlayApi } from "./playApi";
import { badReceipt, claimPurchase, type Purchase, recordPurchase } from "./purchases";

const FOLLOW_PLAY_EVERY_MS = 600_000;

type Verifier = (receipt: Receipt) => Promise<Purchase>;

export function billingRoutes(router: Router, context: Context): void {
  const appStore = openAppStore(context.env);
  const play = openPlayApi(context.env);

  const recorded = async (purchase: Purchase): Promise<Purchase> => {
    await recordPurchase(context.db, purchase);
    return purchase;
  };
  const verifiers = new Map<Receipt["store"], Verifier>();
  if (appStore) verifiers.set("apple", async ({ proof }) => recorded(await appStore.verify(proof)));
  if (context.demo)
    verifiers.set("local", (receipt) => recorded(localPurchase(receipt, context.now())));
  if (play) {
    verifiers.set("google", ({ productId, proof }) =>
      verifyWithPlay(context, play, productId, proof),
    );
    repeat(router.app, FOLLOW_PLAY_EVERY_MS, async () => {
      await followPlayRenewals(context, play);
      await followPlayRefunds(context, play);
    });
  }

  router.handle("GET /api/stores", async () => ({ items: [...verifiers.keys()] }));

  router.handle("GET /api/entitlements", async ({ viewer }) => {
    if (play) await followPlayRenewals(context, play, viewer.id);
    return { items: await listEntitlements(context, viewer.id) };
  });

  router.handle("POST /api/receipts", async ({ viewer, body }) => {
    const verify = verifiers.get(body.store);
    if (!verify) throw badReceipt("this server does not accept that store's receipts");
    await claimPurchase(context, await verify(body), viewer.id);
  });

  router.handle("POST /api/stores/apple/notifications", async ({ body }) => {
    if (!appStore) throw badReceipt("this server is not set up for the App Store");
    const purchase = await appStore.readNotice(body.signedPayload);
    // Apple would send a refused notice again for days.
    if (purchase && findProduct(purchase.productId)) await recordPurchase(context.db, purchase);
  });
}
