import type { ImportInput } from "@ggr/domain/api/shelf";
import { parseSteamProfile } from "@ggr/domain/shelf/steamProfile";
import type { Context } from "../context";
import { listGuides } from "../guides/browse";
import type { Router } from "../http/router";
import { readSettings } from "../settings";
import { importLibrary, previewImport, undoImport } from "./imports";
import { chooseStatus, getShelf, undoChoice } from "./service";
import { fetchLibrary, type SteamLibrary, SteamSettings } from "./steam";

export function shelfRoutes(router: Router, context: Context): void {
  const { db } = context;
  const steam = readSettings(SteamSettings, context.env);
  const libraryOf = ({ profile }: ImportInput): Promise<SteamLibrary> =>
    fetchLibrary(steam, parseSteamProfile(profile)!);

  router.handle("GET /api/games", ({ query }) => listGuides(db, query));
  router.handle("GET /api/shelf", ({ viewer }) => getShelf(db, viewer.id));
  router.handle("PUT /api/shelf/:id", ({ viewer, params, body }) =>
    chooseStatus(context, viewer.id, params.id, body.status),
  );
  router.handle("DELETE /api/shelf/:id", ({ viewer, params }) =>
    chooseStatus(context, viewer.id, params.id, "removed"),
  );
  router.handle("POST /api/shelf/:id/undo", ({ viewer, params }) =>
    undoChoice(db, viewer.id, params.id),
  );
  router.handle("POST /api/shelf/import", async ({ viewer, body }) =>
    importLibrary(db, viewer.id, await libraryOf(body)),
  );
  router.handle("POST /api/shelf/preview-import", async ({ viewer, body }) =>
    previewImport(db, viewer.id, await libraryOf(body)),
  );
  router.handle("POST /api/shelf/undo-import", ({ viewer }) => undoImport(db, viewer.id));
}
