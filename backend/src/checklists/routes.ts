import type { Context } from "../context";
import type { Router } from "../http/router";
import { getChecklist, listChecklists } from "./service";

export function checklistRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/games/:id/checklists", async ({ params }) => ({
    items: await listChecklists(db, params.id),
  }));
  router.handle("GET /api/checklists/:id", ({ params }) => getChecklist(db, params.id));
}
