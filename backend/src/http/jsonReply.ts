import { createHash } from "node:crypto";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { createGunzip, createGzip, gzip } from "node:zlib";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import type { z } from "zod";
import { giveWay } from "../giveWay";

export type Encoded = { etag: string } & (
  { plain: Buffer; gzipped: Buffer | null } | { plain: null; gzipped: Buffer }
);

/** A reply whose lists may arrive in batches, so that a long one is never whole in memory. */
export type Batched<Value> = {
  [Field in keyof Value]:
    Value[Field] | (Value[Field] extends readonly unknown[] ? AsyncIterable<Value[Field]> : never);
};

/** Below this, compression saves less than a packet. */
const COMPRESS_FROM_BYTES = 1024;
const COMPRESSION = { level: 4 };
/** A longer list is written in pieces of this length, giving way in between. */
const LONG_LIST = 500;
/** Each takes a quarter of a megabyte from the moment it is asked for. */
const fewAtOnce = pLimit(4);
const compress = (bytes: Buffer): Promise<Buffer> => fewAtOnce(promisify(gzip), bytes, COMPRESSION);

type LongList = unknown[] | AsyncIterable<unknown[]>;

function isLong(value: unknown): value is LongList {
  if (Array.isArray(value)) return value.length > LONG_LIST;
  return typeof value === "object" && value !== null && Symbol.asyncIterator in value;
}

function longFields(reply: unknown): [name: string, list: LongList][] {
  if (typeof reply !== "object" || reply === null || Array.isArray(reply)) return [];
  return Object.entries(reply).filter(([, value]) => isLong(value));
}

async function* batchesOf(list: LongList): AsyncGenerator<unknown[]> {
  if (!Array.isArray(list)) return yield* list;
  for (let at = 0; at < list.length; at += LONG_LIST) yield list.slice(at, at + LONG_LIST);
}

/**
 * Parses a reply by its declaration, which drops undeclared fields, so a row's private columns
 * cannot slip out. A long list is parsed piece by piece, as it is written.
 */
export function declaredPart(schema: z.ZodType, reply: unknown): unknown {
  const lists = longFields(reply);
  if (lists.length === 0) return schema.parse(reply);
  const emptied = {
    ...(reply as object),
    ...Object.fromEntries(lists.map(([name]) => [name, []])),
  };
  const parsed = schema.parse(emptied) as Record<string, unknown>;
  async function* parseList(name: string, list: LongList): AsyncGenerator<unknown> {
    for await (const batch of batchesOf(list)) {
      yield (schema.parse({ ...emptied, [name]: batch }) as typeof parsed)[name];
    }
  }
  for (const [name, list] of lists) if (name in parsed) parsed[name] = parseList(name, list);
  return parsed;
}

/** What `JSON.stringify` would write, piece by piece. */
async function* piecesOf(reply: object): AsyncGenerator<string> {
  const fields = Object.entries(reply).filter(([, value]) => value !== undefined);
  for (const [place, [name, value]] of fields.entries()) {
    yield `${place === 0 ? "{" : ","}${JSON.stringify(name)}:`;
    if (!isLong(value)) {
      yield JSON.stringify(value);
      continue;
    }
    yield "[";
    let separator = "";
    for await (const batch of batchesOf(value)) {
      if (batch.length === 0) continue;
      await giveWay();
      yield separator + JSON.stringify(batch).slice(1, -1);
      separator = ",";
    }
    yield "]";
  }
  yield "}";
}

/** `JSON.stringify`, giving way within long lists. */
export async function jsonText(value: unknown): Promise<string> {
  if (longFields(value).length === 0) return JSON.stringify(value);
  let text = "";
  for await (const piece of piecesOf(value as object)) text += piece;
  return text;
}

/** A reply with a long list is kept compressed only, at about a tenth of its size. */
export async function encodeJson(value: unknown): Promise<Encoded> {
  const hash = createHash("sha256");
  const etag = (): string => `W/"${hash.digest("hex").slice(0, 32)}"`;
  if (longFields(value).length > 0) {
    const text = Readable.from(piecesOf(value as object), { highWaterMark: 1 }).map(
      (piece: string) => {
        hash.update(piece);
        return piece;
      },
    );
    const gzipped = await buffer(text.compose(createGzip(COMPRESSION)));
    return { etag: etag(), plain: null, gzipped };
  }
  const plain = Buffer.from(JSON.stringify(value));
  hash.update(plain);
  const gzipped = plain.length < COMPRESS_FROM_BYTES ? null : await compress(plain);
  return { etag: etag(), plain, gzipped };
}

/** A small buffer is a view of a larger one, all of which it keeps in memory. */
export function encodedBytes({ plain, gzipped }: Encoded): number {
  return (plain?.buffer.byteLength ?? 0) + (gzipped?.buffer.byteLength ?? 0);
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
  reply.type("application/json; charset=utf-8");
  if (body.gzipped && headers["accept-encoding"]?.includes("gzip")) {
    return void reply.header("content-encoding", "gzip").send(body.gzipped);
  }
  void reply.send(body.plain ?? createGunzip().end(body.gzipped));
}
