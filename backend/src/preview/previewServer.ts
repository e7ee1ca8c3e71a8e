import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PREVIEW_HEADER, PREVIEW_PATH } from "@ggr/domain/preview";
import type { FastifyInstance } from "fastify";
import { openContext } from "../context";
import { createServer } from "../server";
import { LivePreview } from "./livePreview";

/** Under the app's timeout. */
const LONGEST_WAIT_MS = 8000;

/**
 * The real server on a database in memory and a scratch folder of media. It is given none of the
 * environment, so it cannot reach a live database, bucket or mail server. Not yet listening.
 */
export async function createPreviewServer(
  location: string,
  websiteDir?: string,
): Promise<{ app: FastifyInstance; preview: LivePreview }> {
  const scratch = await mkdtemp(join(tmpdir(), "guide-preview-"));
  const context = await openContext(
    { DRAW_PAGES: "0", DATA_DIR: scratch },
    { inMemory: true, demo: true },
  );
  const preview = new LivePreview(context, location);
  const app = await createServer(context, websiteDir);
  app.server.prependListener("request", (_, response) => response.setHeader(PREVIEW_HEADER, "1"));

  const waits = new Set<AbortController>();
  app.get<{ Querystring: { after?: string } }>(PREVIEW_PATH, async ({ query }, reply) => {
    if (query.after === preview.state.edition) {
      const wait = new AbortController();
      const timer = setTimeout(() => wait.abort(), LONGEST_WAIT_MS);
      waits.add(wait);
      await once(preview, "read", wait).catch(() => {});
      waits.delete(wait);
      clearTimeout(timer);
    }
    return reply.header("cache-control", "no-store").send(preview.state);
  });
  app.addHook("preClose", async () => {
    for (const wait of waits) wait.abort();
    app.server.closeAllConnections();
  });
  app.addHook("onClose", async () => {
    await preview.stop();
    await context.db.destroy();
    await rm(scratch, { recursive: true, force: true });
  });
  return { app, preview };
}
