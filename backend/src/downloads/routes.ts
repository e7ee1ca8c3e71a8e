import type { Manifest } from "@ggr/domain/api/downloads";
import { bytesOf, DOWNLOAD_FORMAT } from "@ggr/domain/downloads/parts";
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
  router.handle("GET /api/guides/:id/download", async ({ params, viewer, reply }) => {
    await requirePremium(context, viewer, "downloads");
    const { id, pages, files } = await editionOf(context, params.id);
    const withExtras = await getsExtras(context, viewer, params.id);
    const listed = [...files.values()].map(({ name, bytes }) => ({ name, bytes }));
    // The size changes without a publish when a lost picture is restored.
    return router.shared<Manifest>(reply, `${withExtras} ${id} ${bytesOf(listed)}`, async () => ({
      format: DOWNLOAD_FORMAT,
      edition: id,
      guide: await getGuide(context.db, params.id),
      pages,
      files: listed,
      playthrough: await getPlaythrough(context.db, params.id),
      goals: await getGoals(context.db, params.id, withExtras),
    }));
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
