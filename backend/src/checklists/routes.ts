import { gameOf } from "@ggr/domain/ids";
import type { Context } from "../context";
import type { Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { getChecklist, listChecklists } from "./service";

export function checklistRoutes(router: Router, context: Context): void {
  const { db } = context;
  router.handle("GET /api/games/:id/checklists", async ({ params, viewer, reply }) => {
    const withExtras = await getsExtras(context, viewer, params.id);
    return router.shared(reply, String(withExtras), async () => ({
      items: await listChecklists(db, params.id, withExtras),
    }));
  });
  router.handle("GET /api/checklists/:id", async ({ params, viewer, reply }) => {
    const withExtras = await getsExtras(context, viewer, gameOf(params.id));
    return router.shared(reply, String(withExtras), () => getChecklist(db, params.id, withExtras));
  });
}
