import { searchGame } from "@ggr/domain/gameSearch/searchGame";
import type { Context } from "../context";
import { workInTurns } from "../giveWay";
import type { Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { gameIndex } from "./gameIndex";

export function searchRoutes(router: Router, context: Context): void {
  router.handle("GET /api/games/:id/search", async ({ params, query, viewer }) => {
    const hasExtras = await getsExtras(context, viewer, params.id);
    const index = await gameIndex(context.db, params.id, hasExtras);
    return workInTurns(searchGame(index, query.q, query.reached));
  });
}
