import { generateKeyPairSync } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import Fastify from "fastify";
import { jwtVerify } from "jose";

export interface PlayMock {
  env: Record<string, string>;
  /** Replies by path under `purchases/`. Any other path is unknown to it. */
  replies: Map<string, object>;
  /** Every path that was read, in order. */
  asked: string[];
  acknowledged: string[];
  down: boolean;
  close(): Promise<void>;
}

/** Google's token service and Play's purchases API, on the loopback address. */
export async function startPlayMock(folder: string): Promise<PlayMock> {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const app = Fastify();
  app.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, text, done) => done(null, text),
  );
  app.post<{ Body: string }>("/token", async ({ body }) => {
    const { payload } = await jwtVerify(
      new URLSearchParams(body).get("assertion") ?? "",
      publicKey,
      { audience: `${url}/token` },
    );
    return {
      access_token: String(payload.scope).endsWith("/androidpublisher") ? "granted" : "",
      expires_in: 3600,
    };
  });
  app.all<{ Params: { "*": string } }>(
    "/androidpublisher/v3/applications/app.test/purchases/*",
    async (request, reply) => {
      const path = request.params["*"];
      if (mock.down) return reply.status(503).send();
      if (request.headers.authorization !== "Bearer granted") return reply.status(401).send();
      if (request.method === "GET") {
        mock.asked.push(path);
        return mock.replies.get(path) ?? reply.status(400).send();
      }
      mock.acknowledged.push(path);
      return reply.status(204).send();
    },
  );
  const url: string = await app.listen({ host: "127.0.0.1", port: 0 });

  const keyFile = join(folder, "play-key.json");
  const private_key = privateKey.export({ type: "pkcs8", format: "pem" });
  writeFileSync(
    keyFile,
    JSON.stringify({ client_email: "server@example.com", private_key, token_uri: `${url}/token` }),
  );
  const mock: PlayMock = {
    env: {
      GOOGLE_PLAY_PACKAGE: "app.test",
      GOOGLE_PLAY_KEY_FILE: keyFile,
      GOOGLE_PLAY_API_URL: url,
    },
    replies: new Map(),
    asked: [],
    acknowledged: [],
    down: false,
    close: () => app.close(),
  };
  return mock;
}
