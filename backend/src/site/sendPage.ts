import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gunzip, gzip } from "node:zlib";
import { gameOf } from "@ggr/domain/ids";
import type { DrawnAddress } from "@ggr/domain/site/drawing";
import type { FastifyReply } from "fastify";
import { cached } from "../cache/contentCache";
import type { Context } from "../context";
import { DrawerBusy } from "./drawer";
import { fillPage } from "./fillPage";
import { originOf, type SiteSettings } from "./settings";

/** Rows say how long ago a guide changed, and an article appears on its date. */
const KEPT_MS = 3_600_000;
/** A player who has waited this long for a drawing is better served by the app. */
const PATIENCE_MS = 5000;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

interface Site {
  context: Context;
  settings: SiteSettings;
  shell: string;
  draw(address: string): Promise<DrawnAddress>;
}

interface BuiltPage {
  status: number;
  etag: string;
  br: Buffer;
  gzip: Buffer;
}

/** The part of a request's address that decides its page, and the game that it is about. */
function subjectOf(url: string): { address: string; gameId: string | null } {
  const [path = "", query] = url.split("?");
  const marker = path.startsWith("/maps/") && new URLSearchParams(query).get("marker");
  const id = path.split("/")[2];
  return {
    address: marker ? `${path}?marker=${encodeURIComponent(marker)}` : path,
    gameId: id ? gameOf(decodeURIComponent(id)) : null,
  };
}

async function buildPage(site: Site, origin: string, address: string): Promise<BuiltPage> {
  const drawn = await site.draw(address);
  const html = Buffer.from(fillPage(site.shell, origin, drawn));
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(html, BROTLI),
    promisify(gzip)(html),
  ]);
  return {
    status: drawn.standing === "missing" ? 404 : 200,
    etag: `W/"${createHash("sha256").update(br).digest("hex").slice(0, 32)}"`,
    // Copies, since a small result is a view of a larger buffer.
    br: Buffer.from(new Uint8Array(br).buffer),
    gzip: Buffer.from(new Uint8Array(gzipped).buffer),
  };
}

/** Answers with the page of the request's address, which is the same for everyone. */
export async function sendPage(site: Site, reply: FastifyReply): Promise<FastifyReply> {
  const { request } = reply;
  const { address, gameId } = subjectOf(request.url);
  const origin = originOf(site.settings, request);
  const building = cached(site.context.db, {
    gameId,
    name: `page ${origin}${address} ${Math.floor(site.context.now().getTime() / KEPT_MS)}`,
    load: () => buildPage(site, origin, address),
    bytesOf: (page) => page.br.length + page.gzip.length,
  }).catch((error: unknown) => {
    if (!(error instanceof DrawerBusy)) request.log.error({ err: error }, "A page was not drawn");
    return undefined;
  });
  const page = await Promise.race([building, sleep(PATIENCE_MS, undefined, { ref: false })]);

  reply.type("text/html; charset=utf-8");
  // The app starts from this too. The status tells a crawler to come back.
  if (!page) return reply.status(503).header("retry-after", "60").send(site.shell);
  reply.status(page.status).headers({ etag: page.etag, vary: "accept-encoding" });
  const { "if-none-match": held, "accept-encoding": accepted = "" } = request.headers;
  if (page.status === 200 && held?.includes(page.etag)) return reply.status(304).send();
  const encoding = (["br", "gzip"] as const).find((name) => accepted.includes(name));
  if (!encoding) return reply.send(await promisify(gunzip)(page.gzip));
  return reply.header("content-encoding", encoding).send(page[encoding]);
}
