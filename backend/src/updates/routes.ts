import type { Context } from "../context";
import type { Router } from "../http/router";
import { releaseUpdatesOnTheirDay } from "./dueUpdates";
import { getArticle, listArticles } from "./service";

export function updateRoutes(router: Router, context: Context): void {
  releaseUpdatesOnTheirDay(router.app, context);
  router.handle("GET /api/updates", ({ query }) => listArticles(context, query));
  router.handle("GET /api/updates/:id", ({ params }) => getArticle(context, params.id));
}
