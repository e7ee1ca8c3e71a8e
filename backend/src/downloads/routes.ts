import { DOWNLOAD_FORMAT } from "@ggr/domain/downloads/parts";
import { requirePremium } from "../billing/entitlements";
import type { Context } from "../context";
import { getGuide } from "../guides/service";
import type { Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { getGoals } from "../playthrough/goals";
import { getPlaythrough } from "../playthrough/service";
import { editionOf } from "./editions";
import { zipPart } from "./zipPart";

export function downloadRoutes(router: Router, context: Context): void {
  router.handle("GET /api/guides/:id/download", async ({ params, viewer }) => {
    await requirePremium(context, viewer, "downloads");
    const { id, pages, files } = await editionOf(context, params.id);
    const guide = await getGuide(context.db, params.id);
    const listed = [...files.values()].map(({ name, bytes }) => ({ name, bytes }));
    const playthrough = await getPlaythrough(context.db, params.id);
    const goals = await getGoals(
      context.db,
      params.id,
      await getsExtras(context, viewer, params.id),
    );
    return {
      format: DOWNLOAD_FORMAT,
      edition: id,
      guide,
      pages,
      files: listed,
      playthrough,
      goals,
    } as const;
  });

  router.handle("POST /api/guides/:id/download/part", async ({ params, body, viewer, reply }) => {
    await requirePremium(context, viewer, "downloads");
    const zip = await zipPart(context, await editionOf(context, params.id), body.names);
    await reply.type("application/zip").header("cache-control", "private, no-store").send(zip);
  });

  router.handle("GET /api/guides/:id/download/edition", async ({ params }) => ({
    edition: (await editionOf(context, params.id)).id,
  }));
}
