import { generateKeyPairSync, randomUUID } from "node:crypto";
import type { ProviderName, ProviderProof } from "@ggr/domain/api/accounts";
import Fastify from "fastify";
import { type JWTPayload, jwtVerify, SignJWT } from "jose";
import { sha256 } from "../accounts/sessions";

export interface LocalIssuer {
  /** Settings that point a server's Apple and Google sign-in here. */
  env: Record<string, string>;
  /** A signed ID token; `claims` replace the good ones. */
  token(provider: ProviderName, claims: JWTPayload): Promise<string>;
  proof(provider: ProviderName, claims?: JWTPayload): Promise<ProviderProof>;
  /** The refresh tokens that were revoked. */
  revoked: string[];
  close(): Promise<void>;
}

/** Stands in for Apple and Google on the loopback address, as their documentation describes them. */
export async function startLocalIssuer(): Promise<LocalIssuer> {
  const signing = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const developer = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const revoked: string[] = [];
  const app = Fastify({ forceCloseConnections: true });
  let url = "";

  const token: LocalIssuer["token"] = (provider, claims) =>
    new SignJWT({
      iss: `${url}/${provider}`,
      aud: `${provider}-web`,
      sub: "player-1",
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256", kid: "key-1" })
      .sign(signing.privateKey);

  async function fromOurServer(body: unknown): Promise<URLSearchParams> {
    const form = new URLSearchParams(body as string);
    await jwtVerify(form.get("client_secret")!, developer.publicKey, {
      issuer: "TEAM",
      subject: form.get("client_id")!,
      audience: `${url}/apple`,
    });
    return form;
  }

  app.addContentTypeParser("*", { parseAs: "string" }, (_, text, done) => done(null, text));
  app.get("/:provider/auth/keys", () => ({
    keys: [{ ...signing.publicKey.export({ format: "jwk" }), kid: "key-1", alg: "RS256" }],
  }));
  app.post("/apple/auth/token", async ({ body }) => ({
    refresh_token: `refresh-${(await fromOurServer(body)).get("code")}`,
  }));
  app.post("/apple/auth/revoke", async ({ body }) => {
    revoked.push((await fromOurServer(body)).get("token")!);
    return "";
  });
  app.get<{ Querystring: Record<string, string> }>(
    "/google/o/oauth2/v2/auth",
    async ({ query }, reply) => {
      const { client_id: aud, nonce, state, redirect_uri: action } = query;
      const idToken = await token("google", { aud, nonce, given_name: "Browser" });
      return reply.type("text/html").send(
        `<form method="post" action="${action}"><input type="hidden" name="state" value="${state}">
      <button name="id_token" value="${idToken}">Allow</button></form>`,
      );
    },
  );
  url = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    env: {
      APPLE_SIGN_IN_APP_ID: "apple-app",
      APPLE_SIGN_IN_WEB_ID: "apple-web",
      APPLE_SIGN_IN_TEAM_ID: "TEAM",
      APPLE_SIGN_IN_KEY_ID: "KEY",
      APPLE_SIGN_IN_KEY: developer.privateKey.export({ format: "pem", type: "pkcs8" }).toString(),
      APPLE_SIGN_IN_ISSUER: `${url}/apple`,
      GOOGLE_SIGN_IN_WEB_ID: "google-web",
      GOOGLE_SIGN_IN_ISSUER: `${url}/google`,
      GOOGLE_SIGN_IN_KEYS_URL: `${url}/google/auth/keys`,
    },
    token,
    async proof(provider, claims) {
      const secret = randomUUID();
      return {
        provider,
        secret,
        idToken: await token(provider, { nonce: sha256(secret), ...claims }),
      };
    },
    revoked,
    close: () => app.close(),
  };
}
