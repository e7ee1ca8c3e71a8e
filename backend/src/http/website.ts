import { readFile } from "node:fs/promises";
import { join } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { notFound } from "./refusal";
import { websitePolicy } from "./websitePolicy";

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const NOT_A_SCREEN = /^\/(api|media|assets|_expo)\//;

/** Serves the app's web export. Any address that is not a file or an API route is a screen. */
export async function serveWebsite(
  app: FastifyInstance,
  context: Context,
  root?: string,
): Promise<void> {
  if (root) {
    const policy = websitePolicy(context, await readFile(join(root, "bridge-hash.txt"), "utf8"));
    await app.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const lasting = HASHED_FILE.test(path);
        reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
        reply.header("content-security-policy", policy);
        reply.header("referrer-policy", "no-referrer");
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const reads = request.method === "GET" || request.method === "HEAD";
    if (!root || !reads || NOT_A_SCREEN.test(request.url)) throw notFound("address");
    return reply.status(200).sendFile("index.html");
  });
}
