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

export const billingEndpoints = {
  "GET /api/entitlements": {
    summary: "What the member holds, and has held",
    access: "member",
    response: listOf(Entitlement),
  },
} as const satisfies Endpoints;
