import type { ProviderProof } from "@ggr/domain/api/accounts";
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { type LocalIssuer, startLocalIssuer } from "../../testing/localIssuer";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { openProviders } from "../providers";

let issuer: LocalIssuer;
let server: TestServer;

beforeAll(async () => void (issuer = await startLocalIssuer()));
afterAll(() => issuer.close());
beforeEach(async () => void (server = await startTestServer({ env: issuer.env, demo: true })));
afterEach(() => server.close());

const signIn = (body: ProviderProof) => server.call("POST /api/auth/provider", { body });
const accountOf = async (as: { token: string }) => (await server.call("GET /api/me", {}, as)).body;

test("an identity is its provider and subject, and Apple's one-time name is kept", async () => {
  const first = await signIn({
    ...(await issuer.proof("apple", { aud: "apple-app" })),
    name: "Ash",
  });
  const again = await signIn(await issuer.proof("apple"));
  const google = await signIn(await issuer.proof("google"));
  expect(await accountOf(again.body)).toMatchObject({ id: first.body.userId, displayName: "Ash" });
  expect(google.body.userId).not.toBe(first.body.userId);
});

test.each([
  { iss: "https://example.com" },
  { aud: "another-app" },
  { aud: "apple-web" },
  { exp: 1_000_000 },
  { exp: undefined },
  { nonce: "another" },
  { nonce: undefined },
])("a token with %o is refused", async (claims) => {
  expect((await signIn(await issuer.proof("google", claims))).body.code).toBe("bad_token");
});

test("a token that is altered, unsigned or used twice is refused", async () => {
  const proof = await issuer.proof("google");
  const [header, claims] = proof.idToken.split(".");
  const otherSignature = (await issuer.token("google", {})).split(".")[2];
  const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");
  for (const idToken of [`${header}.${claims}.${otherSignature}`, `${unsigned}.${claims}.`, "x"]) {
    expect((await signIn({ ...proof, idToken })).body.code).toBe("bad_token");
  }
  expect((await signIn(proof)).status).toBe(200);
  expect((await signIn(proof)).body.code).toBe("bad_token");
});

test("an address joins an existing account only when Google vouches for it", async () => {
  const { id, email } = await server.addMember();
  const google = async (sub: string, claims: object) =>
    (await signIn(await issuer.proof("google", { sub, email, ...claims }))).body;

  const unverified = await google("a", { email_verified: "false", hd: "example.com" });
  expect(await accountOf(unverified)).toMatchObject({ email: null, providers: [{ email: null }] });
  expect((await google("b", { email_verified: true })).code).toBe("code_needed");
  expect((await google("c", { email_verified: "true", hd: "example.com" })).userId).toBe(id);
  const apple = await signIn(await issuer.proof("apple", { email, email_verified: "true" }));
  expect(apple.body.code).toBe("code_needed");

  // Whoever holds an unvouched address today must not be signed in to this account by a code.
  const fresh = await google("d", { email: "new@example.com", email_verified: true });
  expect((await accountOf(fresh)).email).toBeNull();
});

test("Google or a code, after Apple with the same address, is pointed to that account", async () => {
  const email = "player@gmail.com";
  const proof = (provider) => issuer.proof(provider, { email, email_verified: true });
  const apple = (await signIn(await proof("apple"))).body;
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  await server.call("POST /api/auth/email/code", { body: { email } });
  const code = log.mock.lastCall![0].slice(-6);
  log.mockRestore();

  const pointed = { status: 409, body: { message: expect.stringContaining("Sign in with Apple") } };
  expect(await server.call("POST /api/auth/email/verify", { body: { email, code } })).toMatchObject(
    pointed,
  );
  expect(await signIn(await proof("google"))).toMatchObject(pointed);
  await server.call("POST /api/me/methods", { body: await proof("google") }, apple);
  expect((await signIn(await proof("google"))).body.userId).toBe(apple.userId);
});

test("methods are linked to one account each, and the last cannot be removed", async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const link = async (as = member, sub = "player-1") =>
    (await server.call("POST /api/me/methods", { body: await issuer.proof("google", { sub }) }, as))
      .status;
  const remove = async (name: string) =>
    (await server.call("DELETE /api/me/methods/:name", { params: { name } }, member)).status;

  expect([await remove("email"), await remove("google")]).toEqual([409, 404]);
  expect([await link(), await link(other), await link(member, "second")]).toEqual([204, 409, 409]);
  expect((await signIn(await issuer.proof("google"))).body.userId).toBe(member.id);
  expect((await Promise.all([remove("email"), remove("google")])).sort()).toEqual([204, 409]);
});

test("deleting an account revokes its Apple token", async () => {
  const session = await signIn({ ...(await issuer.proof("apple")), authorizationCode: "abc" });
  await server.call("DELETE /api/me", { body: { confirm: "DELETE" } }, session.body);
  expect(issuer.revoked).toEqual(["refresh-abc"]);
  expect((await signIn(await issuer.proof("apple"))).body.userId).not.toBe(session.body.userId);
});

test("keys that cannot be fetched are the provider's fault, not the player's", async () => {
  await server.close();
  const GOOGLE_SIGN_IN_KEYS_URL = `${issuer.env.GOOGLE_SIGN_IN_ISSUER}/gone`;
  server = await startTestServer({ env: { ...issuer.env, GOOGLE_SIGN_IN_KEYS_URL } });
  expect((await signIn(await issuer.proof("google"))).body.code).toBe("provider_away");
});

test("a provider's form is handed on to our own app only, and no other route takes a form", async () => {
  const post = (url: string, payload: string) =>
    server.app.inject({
      method: "POST",
      url,
      payload,
      headers: { "content-type": "application/x-www-form-urlencoded" },
    });
  const location = async (form: string) => (await post("/api/auth/return", form)).headers.location;
  expect(await location("state=phone.1&id_token=t")).toBe(
    "gameguidereader://signed-in#state=phone.1&id_token=t",
  );
  expect(await location("state=//example.com")).toBe("/signed-in#state=%2F%2Fexample.com");
  expect((await post("/api/auth/email/code", "email=a@example.com")).statusCode).toBe(415);
});

test("half of Apple's key settings stops the server with the names of the rest", () => {
  expect(() => openProviders({ ...issuer.env, APPLE_SIGN_IN_KEY_ID: "" })).toThrow(
    "APPLE_SIGN_IN_KEY_ID",
  );
  expect(() => openProviders({ ...issuer.env, APPLE_SIGN_IN_KEY: "key.p8" })).toThrow(
    ".p8 key file",
  );
});
