import { requirePremium } from "../billing/entitlements";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import type { Router } from "../http/router";
import { exchange } from "./service";

export function syncRoutes(router: Router, context: Context): void {
  router.handle("POST /api/sync", async ({ viewer, body }) => {
    if (body.userId !== viewer.id)
      throw new Refusal(403, "other_account", "These changes belong to another account.");
    await requirePremium(context, viewer, "sync");
    return exchange(context, body);
  });
}
