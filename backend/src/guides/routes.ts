import type { Context } from "../context";
import type { Router } from "../http/router";
import { listGuides } from "./browse";
import { listUncountedMarkers, listUpdates } from "./history";
import { getGuide } from "./service";

export function guideRoutes(router: Router, { db }: Context): void {
  router.handle("GET /api/guides", ({ query }) => listGuides(db, query));
  router.handle("GET /api/guides/:id", ({ params }) => getGuide(db, params.id));
  router.handle("GET /api/guides/:id/changes", ({ params, query }) =>
    listUpdates(db, params.id, query),
  );
  router.handle("GET /api/maps/:id/removed-markers", ({ params }) =>
    listUncountedMarkers(db, params.id),
  );
}
