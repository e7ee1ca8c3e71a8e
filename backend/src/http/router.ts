import {
  type Api,
  endpoints,
  type ParamsOf,
  type Parsed,
  type ResponseOf,
  type RouteKey,
} from "@ggr/domain/api/index";
import { type Access, type Endpoint, Problem } from "@ggr/domain/api/endpoint";
import { gameOf } from "@ggr/domain/ids";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";
import { cached } from "../cache/contentCache";
import type { Context } from "../context";
import { type RateLimit, spend } from "./rateLimit";
import { Refusal } from "./refusal";
import {
  type Batched,
  declaredPart,
  type Encoded,
  encodedBytes,
  encodeJson,
  sendJson,
} from "./jsonReply";
import { type FindViewer, tokenOf, type Viewer } from "./viewer";

export interface Call<Key extends RouteKey> {
  params: ParamsOf<Key>;
  query: Parsed<Key, "query">;
  body: Parsed<Key, "body">;
  viewer: Api[Key]["access"] extends "member" | "staff" ? Viewer : Viewer | null;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Router {
  /** Answers a declared endpoint. Validation, access, rate limit and caching come from it. */
  handle<Key extends RouteKey>(
    key: Key,
    handler: (call: Call<Key>) => Promise<ResponseOf<Key>>,
  ): void;
  /**
   * For a `viewer` route whose answer, once access is decided, is catalogue content: sends it
   * from the cache. `variant` must name everything about the viewer that shaped it.
   */
  shared<Value>(
    reply: FastifyReply,
    variant: string,
    compute: () => Promise<Batched<Value>>,
  ): Promise<Value>;
  /** For plugins and hooks. */
  app: FastifyInstance;
}

const DEFAULT_WRITE_LIMIT: RateLimit = { max: 600, perSeconds: 60 };

export function createRouter(
  app: FastifyInstance,
  context: Context,
  findViewer: FindViewer,
): Router {
  const viewers = new WeakMap<FastifyRequest, Viewer | null>();

  /** A route with an `:id` answers about that id's game alone, and outlasts changes to others. */
  function cachedReply(
    request: FastifyRequest,
    variant: string,
    compute: () => Promise<unknown>,
  ): Promise<Encoded> {
    const { id } = request.params as { id?: string };
    return cached(context.db, {
      gameId: id === undefined ? null : gameOf(id),
      name: `${request.url} ${variant}`,
      load: async () => encodeJson(await compute()),
      bytesOf: encodedBytes,
    });
  }

  return {
    app,
    async shared<Value>(
      reply: FastifyReply,
      variant: string,
      compute: () => Promise<Batched<Value>>,
    ) {
      sendJson(reply, await cachedReply(reply.request, variant, compute), "private");
      return reply as Value;
    },
    handle(key, handler) {
      const endpoint: Endpoint = endpoints[key];
      const [method = "", url = ""] = key.split(" ");
      const limit = endpoint.rateLimit ?? (method === "GET" ? null : DEFAULT_WRITE_LIMIT);

      async function admit(request: FastifyRequest): Promise<void> {
        const viewer = await identify(findViewer, endpoint.access, request);
        viewers.set(request, viewer);
        if (limit) await spend(context, `${key} ${viewer?.id ?? request.ip}`, limit);
      }

      app.route({
        method,
        url,
        schema: schemaOf(url, endpoint),
        bodyLimit: endpoint.bodyBytes,
        // Before the body is read, so that a refused caller costs little.
        onRequest: endpoint.access === "public" && !limit ? [] : [admit],
        async handler(request, reply) {
          const { params, query, body } = request;
          const viewer = viewers.get(request) ?? null;
          const answer = async (): Promise<unknown> => {
            const call = { params, query, body, viewer, request, reply } as Call<typeof key>;
            const result: unknown = await handler(call);
            return reply.sent || !endpoint.response
              ? null
              : declaredPart(endpoint.response, result);
          };
          if (endpoint.catalogue) {
            sendJson(reply, await cachedReply(request, "", answer), "public");
            return reply;
          }
          const result = await answer();
          if (reply.sent) return reply;
          if (!endpoint.response) return reply.status(204).send();
          sendJson(reply, await encodeJson(result), "private");
          return reply;
        },
      });
    },
  };
}

async function identify(
  findViewer: FindViewer,
  access: Access,
  request: FastifyRequest,
): Promise<Viewer | null> {
  const token = tokenOf(request);
  if (access === "public" || (access === "viewer" && !token)) return null;
  const viewer = token ? await findViewer(token) : null;
  if (!viewer) throw new Refusal(401, "sign_in_required", "Sign in to do this.");
  if (access === "staff" && viewer.role !== "staff") {
    throw new Refusal(403, "staff_only", "Only staff can do this.");
  }
  return viewer;
}

function schemaOf(url: string, endpoint: Endpoint): FastifySchema {
  const names = [...url.matchAll(/:(\w+)/g)].map((match) => [match[1], z.string()]);
  const guarded = endpoint.access === "member" || endpoint.access === "staff";
  return {
    summary: endpoint.summary,
    security: guarded
      ? [{ session: [] }]
      : endpoint.access === "viewer"
        ? [{}, { session: [] }]
        : [],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names)) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { ...(endpoint.response && { 200: endpoint.response }), "4xx": Problem },
  };
}
