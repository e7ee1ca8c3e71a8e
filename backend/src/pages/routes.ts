import type { Context } from "../context";
import type { Router } from "../http/router";
import { guideSearch } from "./search";
import { getPage, listPages } from "./service";

export function pageRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/guides/:id/pages", async ({ params }) => ({
    items: await listPages(db, params.id),
  }));
  const search = guideSearch(db);
  router.handle("GET /api/guides/:id/search", ({ params, query }) => search(params.id, query.q));
  router.handle("GET /api/pages/:id", ({ params }) => getPage(db, params.id));
}
