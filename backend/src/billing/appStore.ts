import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { type Environment, readSettings } from "../settings";
import { openAppleSigned } from "./appleSignature";
import { badReceipt, type Purchase } from "./purchases";

const Settings = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  /** Paths of Apple's root certificates, separated by commas. */
  APP_STORE_ROOT_CERTS: z.string(),
  /** App Review buys in the sandbox, against the production server. */
  APP_STORE_SANDBOX: z.stringbool().default(true),
});

const Transaction = z.object({
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  originalTransactionId: z.string(),
  purchaseDate: z.number(),
  originalPurchaseDate: z.number().optional(),
  transactionReason: z.string().optional(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
  appAccountToken: z.string().optional(),
});
const Renewal = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const Notice = z.object({
  signedDate: z.number(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** A restore or a renewal has a date of its own. Subscribing again is a new purchase. */
function madeAt(transaction: z.infer<typeof Transaction>): number {
  const { purchaseDate, originalPurchaseDate = purchaseDate, transactionReason } = transaction;
  const subscribes = transaction.expiresDate !== undefined && transactionReason === "PURCHASE";
  return subscribes ? purchaseDate : originalPurchaseDate;
}

export interface AppStore {
  verify(signedTransaction: string): Promise<Purchase>;
  /** Null for a notification about no purchase, such as a test. */
  readNotice(signedPayload: string): Promise<Purchase | null>;
}

/** Null when it is not set up. It never calls Apple: everything arrives signed. */
export function openAppStore(env: Environment): AppStore | null {
  if (!env.APP_STORE_BUNDLE_ID) return null;
  const settings = readSettings(Settings, env);
  const roots = settings.APP_STORE_ROOT_CERTS.split(",").map(
    (path) => new X509Certificate(readFileSync(path.trim())),
  );
  const environments = ["Production", ...(settings.APP_STORE_SANDBOX ? ["Sandbox"] : [])];

  async function open<Payload>(shape: z.ZodType<Payload>, jws: string): Promise<Payload> {
    const { data } = shape.safeParse(await openAppleSigned(jws, roots));
    if (!data) throw badReceipt("it is not what the App Store sends here");
    return data;
  }

  async function verify(jws: string): Promise<Purchase> {
    const transaction = await open(Transaction, jws);
    if (transaction.bundleId !== settings.APP_STORE_BUNDLE_ID)
      throw badReceipt("it is for another app");
    if (!environments.includes(transaction.environment)) throw badReceipt("it is a test purchase");
    const cutShortAt =
      transaction.revocationDate ?? (transaction.isUpgraded ? transaction.signedDate : undefined);
    return {
      id: `apple:${transaction.originalTransactionId}`,
      productId: transaction.productId,
      endsAt: cutShortAt ?? transaction.expiresDate ?? null,
      renews: cutShortAt === undefined && transaction.expiresDate !== undefined,
      periodAt: transaction.purchaseDate,
      // A plain receipt knows nothing of refunds, grace or cancelling, so any notice outranks it.
      knownAt: cutShortAt === undefined ? 0 : transaction.signedDate,
      boughtFor: transaction.appAccountToken?.toLowerCase(),
      testedAt: transaction.environment === "Production" ? undefined : madeAt(transaction),
    };
  }

  return {
    verify,
    async readNotice(signedPayload) {
      const { signedDate, data } = await open(Notice, signedPayload);
      if (!data?.signedTransactionInfo) return null;
      const purchase = { ...(await verify(data.signedTransactionInfo)), knownAt: signedDate };
      if (!purchase.renews || !data.signedRenewalInfo) return purchase;
      const { autoRenewStatus, gracePeriodExpiresDate = 0 } = await open(
        Renewal,
        data.signedRenewalInfo,
      );
      return {
        ...purchase,
        renews: autoRenewStatus === 1,
        endsAt: Math.max(purchase.endsAt ?? 0, gracePeriodExpiresDate),
      };
    },
  };
}
