import { parseSteamProfile } from "@ggr/domain/shelf/steamProfile";
import type { Context } from "../context";
import { gameList } from "../guides/browse";
import type { Router } from "../http/router";
import { readSettings } from "../settings";
import { chooseStatus, getShelf, importLibrary } from "./service";
import { fetchLibrary, SteamSettings } from "./steam";

const listGames = gameList(() => true);

export function shelfRoutes(router: Router, context: Context): void {
  const { db } = context;
  const steam = readSettings(SteamSettings, context.env);

  router.handle("GET /api/games", ({ query }) => listGames(db, query));
  router.handle("GET /api/shelf", ({ viewer }) => getShelf(db, viewer.id));
  router.handle("PUT /api/shelf/:id", ({ viewer, params, body }) =>
    chooseStatus(context, viewer.id, params.id, body.status),
  );
  router.handle("DELETE /api/shelf/:id", ({ viewer, params }) =>
    chooseStatus(context, viewer.id, params.id, "removed"),
  );
  router.handle("POST /api/shelf/import", async ({ viewer, body }) =>
    importLibrary(db, viewer.id, await fetchLibrary(steam, parseSteamProfile(body.profile)!)),
  );
}
