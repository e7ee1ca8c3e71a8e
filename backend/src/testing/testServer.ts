import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import type { Problem } from "@ggr/domain/api/endpoint";
import { requestLine } from "@ggr/domain/api/requestLine";
import type { FastifyInstance, InjectOptions } from "fastify";
import { startSession } from "../accounts/sessions";
import { type Context, openContext } from "../context";
import { createServer } from "../server";
import type { Environment } from "../settings";
import { scratchDatabase } from "./scratchDatabase";

export interface Member {
  id: string;
  email: string;
  token: string;
}

export interface TestServer {
  app: FastifyInstance;
  context: Context;
  /** Moves the server's clock. */
  skip(milliseconds: number): void;
  call<Key extends RouteKey>(
    key: Key,
    input?: InputOf<Key>,
    as?: Pick<Member, "token">,
  ): Promise<{ status: number; body: ResponseOf<Key> & Problem }>;
  /** A new account with a session, without going through sign-in. */
  addMember(role?: "user" | "staff"): Promise<Member>;
  close(): Promise<void>;
}

/** The real backend on in-memory SQLite, or on PostgreSQL when `TEST_DATABASE_URL` is set. */
export async function startTestServer(
  options: { env?: Environment; demo?: boolean } = {},
): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), "guide-test-"));
  const scratch = await scratchDatabase(process.env.TEST_MIGRATED_DATABASE);
  let skipped = 0;
  const context = await openContext(
    { DATA_DIR: dataDir, DATABASE_URL: scratch.url, ...options.env },
    { inMemory: true, demo: options.demo, now: () => new Date(Date.now() + skipped) },
  );
  const app = await createServer(context);
  await app.ready();

  return {
    app,
    context,
    skip: (milliseconds) => void (skipped += milliseconds),
    async call(key, input, as) {
      const { method, url, body } = requestLine(key, input);
      const reply = await app.inject({
        method: method as InjectOptions["method"],
        url,
        payload: body as InjectOptions["payload"],
        headers: as ? { authorization: `Bearer ${as.token}` } : {},
      });
      const isJson = String(reply.headers["content-type"]).includes("json");
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : (reply.rawPayload as never),
      };
    },
    async addMember(role = "user") {
      const id = randomUUID();
      const email = `${id}@example.com`;
      await context.db
        .insertInto("users")
        .values({
          id,
          email,
          displayName: `Player ${id.slice(0, 4)}`,
          role,
          createdAt: context.now().toISOString(),
        })
        .execute();
      return { id, email, token: await startSession(context, id) };
    },
    async close() {
      await app.close();
      await context.db.destroy();
      await scratch.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
