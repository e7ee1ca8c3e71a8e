import type { Context } from "../context";
import type { Router } from "../http/router";
import { getGuide } from "./service";

export function guideRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/guides/:id", ({ params }) => getGuide(db, params.id));
}
