import { readFile } from "node:fs/promises";
import { join } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { Context } from "../context";
import { notFound } from "../http/refusal";
import { readSettings } from "../settings";
import { serveAppLinks } from "./appLinks";
import { startDrawer } from "./drawer";
import { sendPage } from "./sendPage";
import { SiteSettings, UNLISTED } from "./settings";
import { serveSitemap } from "./sitemap";
import { websitePolicy } from "./websitePolicy";

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const NOT_A_SCREEN = /^\/(api|media|assets|_expo|\.well-known)\//;
/** Beside the website's folder, all of which is public. */
const DRAWER = "../drawer/drawer.cjs";

type SendScreen = (reply: FastifyReply) => Promise<FastifyReply>;

async function serveExport(
  app: FastifyInstance,
  context: Context,
  settings: SiteSettings,
  root: string,
): Promise<SendScreen> {
  const read = (name: string): Promise<string> => readFile(join(root, name), "utf8");
  const guards = {
    "content-security-policy": websitePolicy((await read("script-hashes.txt")).split("\n")),
    "referrer-policy": "no-referrer",
  };
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED_FILE.test(path);
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
      reply.headers(guards);
    },
  });
  if (!settings.DRAW_PAGES) return async (reply) => reply.status(200).sendFile("index.html");

  const draw = startDrawer(app, join(root, DRAWER));
  const site = { context, settings, draw, shell: await read("index.html") };
  const send: SendScreen = (reply) =>
    sendPage(site, reply.headers({ ...guards, "cache-control": "no-cache" }));
  app.get("/", UNLISTED, (_request, reply) => send(reply));
  return send;
}

/** Serves the app's web export. Any address that is not a file or an API route is a screen's. */
export async function serveWebsite(
  app: FastifyInstance,
  context: Context,
  root?: string,
): Promise<void> {
  const settings = readSettings(SiteSettings, context.env);
  const sendScreen = root ? await serveExport(app, context, settings, root) : undefined;
  serveSitemap(app, context.db, settings);
  serveAppLinks(app, settings);
  app.setNotFoundHandler(async (request, reply) => {
    const reads = request.method === "GET" || request.method === "HEAD";
    if (!sendScreen || !reads || NOT_A_SCREEN.test(request.url)) throw notFound("address");
    return sendScreen(reply);
  });
}
