import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { catalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { contentHash } from "../media/mediaStore";

interface Encoded {
  etag: string;
  plain: Buffer;
  gzipped: Buffer | null;
}

const CACHE_BYTES = 32 * 1024 * 1024;
/** Below this, compression saves less than a packet. */
const COMPRESS_FROM_BYTES = 1024;
const compress = promisify(gzip);

export async function encodeJson(value: unknown): Promise<Encoded> {
  const plain = Buffer.from(JSON.stringify(value));
  const gzipped = plain.length < COMPRESS_FROM_BYTES ? null : await compress(plain, { level: 4 });
  return { etag: `W/"${contentHash(plain)}"`, plain, gzipped };
}

/** Answers 304 to a caller who has these bytes, and compresses for one who accepts it. */
export function sendJson(reply: FastifyReply, body: Encoded, audience: "public" | "private"): void {
  const { headers, method } = reply.request;
  reply.headers({
    etag: body.etag,
    "cache-control": `${audience}, no-cache`,
    vary: "accept-encoding",
  });
  if (method === "GET" && headers["if-none-match"]?.includes(body.etag)) {
    return void reply.status(304).send();
  }
  const gzipped = headers["accept-encoding"]?.includes("gzip") ? body.gzipped : null;
  if (gzipped) reply.header("content-encoding", "gzip");
  void reply.type("application/json; charset=utf-8").send(gzipped ?? body.plain);
}

/** Encoded replies, good until the next publish in any process. */
export class ReplyCache {
  private revision = -1;
  private readonly entries = new LRUCache<string, Encoded, () => Promise<unknown>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (body, key) =>
      key.length + body.plain.length + (body.gzipped?.length ?? 0) + 512,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: compute }) => encodeJson(await compute()),
  });

  constructor(private readonly db: Db) {}

  async get(name: string, compute: () => Promise<unknown>): Promise<Encoded> {
    const revision = await catalogueRevision(this.db);
    if (revision !== this.revision) {
      this.revision = revision;
      this.entries.clear();
    }
    const key = `${revision} ${name}`;
    return this.entries.get(key) ?? this.entries.forceFetch(key, { context: compute });
  }
}
