import type { Context } from "../context";
import type { Router } from "../http/router";
import { searchGuide } from "./search";
import { getPage, listPages } from "./service";

export function pageRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/guides/:id/pages", async ({ params }) => ({
    items: await listPages(db, params.id),
  }));
  router.handle("GET /api/guides/:id/search", ({ params, query }) =>
    searchGuide(db, params.id, query.q),
  );
  router.handle("GET /api/pages/:id", ({ params }) => getPage(db, params.id));
}
