import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import { repeat } from "../http/repeat";
import type { Router } from "../http/router";
import { sendMedia } from "../http/sendMedia";
import { cleanPhoto } from "./cleanPhoto";
import { findUpload, storeUpload, sweepUploads } from "./service";

const MOST_MEGABYTES = 10;
const SWEEP_EVERY_MS = 3_600_000;

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, "too_large", `Choose a picture under ${MOST_MEGABYTES} MB.`);
    }
  }
  throw new Refusal(400, "invalid", "Send one picture as multipart form data.");
}

export async function uploadRoutes(router: Router, context: Context): Promise<void> {
  await router.app.register(multipart, {
    limits: { fileSize: MOST_MEGABYTES * 2 ** 20, files: 1, fields: 4, fieldSize: 1024 },
  });
  router.handle("POST /api/uploads", async ({ request, viewer }) => ({
    url: await storeUpload(context, viewer.id, await cleanPhoto(await receiveFile(request))),
  }));
  router.handle("GET /api/uploads/:id", async ({ params, viewer, reply }) => {
    // Never cached, even when public: deleting an account must take its pictures away.
    await sendMedia(
      reply,
      context.media,
      await findUpload(context.db, viewer, params.id),
      "private",
    );
  });
  repeat(router.app, SWEEP_EVERY_MS, () => sweepUploads(context));
}
