import type { Context } from "../context";
import type { Router } from "../http/router";
import { listEntitlements } from "./entitlements";

export function billingRoutes(router: Router, context: Context): void {
  router.handle("GET /api/entitlements", async ({ viewer }) => ({
    items: await listEntitlements(context, viewer.id),
  }));
}
