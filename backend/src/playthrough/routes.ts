import type { Context } from "../context";
import type { Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { getGoals } from "./goals";
import { getPlaythrough } from "./service";

export function playthroughRoutes(router: Router, context: Context): void {
  const { db } = context;

  router.handle("GET /api/games/:id/playthrough", ({ params }) => getPlaythrough(db, params.id));

  router.handle("GET /api/games/:id/goals", async ({ params, viewer, reply }) => {
    const hasExtras = await getsExtras(context, viewer, params.id);
    return router.shared(reply, String(hasExtras), () => getGoals(db, params.id, hasExtras));
  });
}
