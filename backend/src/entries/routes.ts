import { gameOf } from "@ggr/domain/ids";
import type { Context } from "../context";
import type { Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { listRecords } from "./records";
import { getEntry, getIndex, listLocations } from "./service";

export function entryRoutes(router: Router, context: Context): void {
  const { db } = context;

  router.handle("GET /api/games/:id/items", async ({ params }) => ({
    items: await listRecords(db, "items", params.id),
  }));
  router.handle("GET /api/games/:id/creatures", async ({ params }) => ({
    items: await listRecords(db, "creatures", params.id),
  }));
  router.handle("GET /api/games/:id/database", ({ params }) => getIndex(db, params.id));
  router.handle("GET /api/entries/:id", ({ params }) => getEntry(db, params.id));

  router.handle("GET /api/entries/:id/locations", async ({ params, viewer, reply }) => {
    const withExtras = await getsExtras(context, viewer, gameOf(params.id));
    return router.shared(reply, String(withExtras), async () => ({
      items: await listLocations(db, await getEntry(db, params.id), withExtras),
    }));
  });
}
