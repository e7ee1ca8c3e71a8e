import { z } from "zod";
import { ENTITLEMENT_KINDS } from "../billing/benefits";
import { type Endpoints, listOf } from "./endpoint";

export const Entitlement = z.object({
  userId: z.string(),
  kind: z.enum(ENTITLEMENT_KINDS),
  /** A Map Pass's game. */
  gameId: z.string().nullable(),
  period: z.enum(["month", "year", "life"]),
  /** Null when it will not renew. */
  renewsAt: z.iso.datetime().nullable(),
  /** When it ends or ended. Null for life. */
  endsAt: z.iso.datetime().nullable(),
  active: z.boolean(),
});
export type Entitlement = z.infer<typeof Entitlement>;

export const Receipt = z.object({
  store: z.enum(["apple", "google", "local"]),
  productId: z.string().max(200),
  /** Apple's signed transaction, Google's purchase token, or the local billing's own id. */
  proof: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof Receipt>;

export const Ad = z.object({
  title: z.string().min(1).max(80),
  text: z.string().max(200),
  /** Null opens the membership screen. */
  url: z
    .url({ protocol: /^https?$/ })
    .nullable()
    .default(null),
});
export type Ad = z.infer<typeof Ad>;

export const billingEndpoints = {
  "GET /api/stores": {
    summary: "The stores whose receipts this server accepts",
    access: "public",
    response: listOf(Receipt.shape.store),
  },
  "POST /api/receipts": {
    summary: "Verifies a purchase and gives it to the member; 409 if it serves another account",
    access: "member",
    body: Receipt,
    rateLimit: { max: 120, perSeconds: 600 },
  },
  "POST /api/stores/apple/notifications": {
    summary: "Takes App Store Server Notifications, version 2",
    access: "public",
    body: z.object({ signedPayload: z.string().max(100_000) }),
    rateLimit: { max: 6000, perSeconds: 60 },
  },
  "GET /api/ads": {
    summary: "The publisher's ads for browse rows; none with Ad Free, Premium or Legend",
    access: "viewer",
    response: listOf(Ad),
  },
  "GET /api/entitlements": {
    summary: "What the member holds, and has held",
    access: "member",
    response: listOf(Entitlement),
  },
} as const satisfies Endpoints;
