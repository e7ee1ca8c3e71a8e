import type { Context } from "../context";
import type { Router } from "../http/router";
import { getArticle, listArticles } from "./service";

export function updateRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/updates", ({ query }) => listArticles(db, query));
  router.handle("GET /api/updates/:id", ({ params }) => getArticle(db, params.id));
}
