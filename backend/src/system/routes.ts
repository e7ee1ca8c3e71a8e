import type { Context } from "../context";
import { currentRevisions } from "../db/catalogueRevision";
import { notFound } from "../http/refusal";
import type { Router } from "../http/router";
import { publicKey, publicUrl } from "../media/mediaStore";
import { sendMedia } from "../http/sendMedia";

export function systemRoutes(router: Router, { db, media }: Context): void {
  router.handle("GET /api/health", async () => {
    await currentRevisions(db);
    return { status: "ok" as const };
  });
  router.handle("GET /api/openapi.json", async ({ reply }) => {
    await reply.type("application/json").send(JSON.stringify(router.app.swagger()));
  });
  router.handle("GET /media/:name", async ({ params, reply }) => {
    if (!/^[0-9a-f]{32}\.webp$/.test(params.name)) throw notFound("picture");
    await sendMedia(reply, media, publicKey(publicUrl(params.name)), "public");
  });
}
