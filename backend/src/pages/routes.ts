import type { Context } from "../context";
import type { Router } from "../http/router";
import { wordingIn } from "./history";
import { placeToday } from "./places";
import { searchGuide } from "./search";
import { getPage, listPages } from "./service";

export function pageRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/guides/:id/pages", async ({ params }) => ({
    items: await listPages(db, params.id),
  }));
  router.handle("GET /api/guides/:id/search", ({ params, query }) =>
    searchGuide(db, params.id, query.q),
  );
  router.handle("GET /api/guides/:id/place", ({ params, query: { near, ...place } }) =>
    placeToday(db, params.id, { ...place, neighbourIds: near.split(" ") }),
  );
  router.handle("GET /api/pages/:id", ({ params }) => getPage(db, params.id));
  router.handle("GET /api/pages/:id/wording", async ({ params, query }) => ({
    paragraphs: await wordingIn(db, params.id, query.revision),
  }));
}
