import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { type LocalMail, startLocalMail } from "../../testing/localMail";
import { startTestServer, type TestServer } from "../../testing/testServer";

const EMAIL = "player@example.com";
let mail: LocalMail;
let server: TestServer;

beforeAll(async () => void (mail = await startLocalMail()));
afterAll(() => mail.close());
beforeEach(async () => void (server = await startTestServer({ env: mail.env })));
afterEach(() => {
  vi.restoreAllMocks();
  return server.close();
});

const ask = (email = EMAIL) => server.call("POST /api/auth/email/code", { body: { email } });
const verify = (code = mail.code(), email = EMAIL) =>
  server.call("POST /api/auth/email/verify", { body: { email, code } });

test("a mailed code opens one account, however the address is typed, and leaves no secret behind", async () => {
  const log = vi.spyOn(console, "log");
  await ask("  Player@Example.COM ");
  expect(mail.inbox.at(-1)?.to).toEqual([EMAIL]);
  const codes = await server.context.db.selectFrom("emailCodes").selectAll().execute();
  expect(Object.values(codes[0]!)).not.toContain(mail.code());
  const first = (await verify()).body;
  await ask();
  const second = (await verify()).body;

  expect(second.userId).toBe(first.userId);
  const account = (await server.call("GET /api/me", {}, first)).body;
  expect(account).toMatchObject({
    email: EMAIL,
    displayName: expect.stringMatching(/^Player \d+$/),
  });
  const sessions = await server.context.db.selectFrom("sessions").selectAll().execute();
  expect(JSON.stringify(sessions)).not.toContain(first.token);
  expect(log).not.toHaveBeenCalled();

  await server.call("DELETE /api/auth/session", {}, first);
  expect((await server.call("GET /api/me", {}, first)).status).toBe(401);
  expect((await server.call("GET /api/me", {}, second)).status).toBe(200);
});

test("a code works once, for its own address, for ten minutes", async () => {
  await ask();
  expect((await verify(mail.code(), "other@example.com")).status).toBe(400);
  const race = await Promise.all([verify(), verify()]);
  expect(race.map(({ status }) => status).sort()).toEqual([200, 400]);

  await ask();
  server.skip(10 * 60_000);
  expect((await verify()).body.code).toBe("code_ended");
});

test("five wrong tries end a code", async () => {
  await ask();
  const tries = await Promise.all(Array.from({ length: 7 }, () => verify("abcdef")));
  expect(tries.filter(({ body }) => body.code === "code_wrong")).toHaveLength(5);
  expect((await verify()).body.code).toBe("code_ended");
});

test("asking says nothing of who has an account, and is limited for each address", async () => {
  const member = await server.addMember();
  expect(await ask(member.email)).toEqual(await ask());
  await Promise.all(Array.from({ length: 9 }, () => ask()));
  expect((await ask()).status).toBe(429);
  expect((await ask(member.email)).status).toBe(204);
});

test.each(["nobody", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
  "%j is not an address",
  async (email) => expect((await ask(email)).status).toBe(400),
);

test("a refusal by the mail server reaches the player", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {});
  expect(await ask("bounce@example.com")).toMatchObject({
    status: 502,
    body: { code: "mail_failed" },
  });
});

test("a resend that fails leaves the delivered code working", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {});
  await ask();
  mail.refusing.add(EMAIL);
  expect((await ask()).status).toBe(502);
  mail.refusing.clear();
  expect((await verify()).status).toBe(200);
});

test("a session ends after 90 idle days, a change of address, or signing out everywhere", async () => {
  const signIn = (email = EMAIL) =>
    ask(email).then(async () => (await verify(mail.code(), email)).body);
  const works = async (...sessions) => {
    const replies = await Promise.all(sessions.map((as) => server.call("GET /api/me", {}, as)));
    return replies.map(({ status }) => status === 200);
  };
  const [used, idle] = [await signIn(), await signIn()];
  server.skip(60 * 86_400_000);
  await works(used);
  server.skip(31 * 86_400_000);
  expect(await works(used, idle)).toEqual([true, false]);

  const [other, email] = [await signIn(), "new@example.com"];
  await ask(email);
  await server.call("PUT /api/me/email", { body: { email, code: mail.code() } }, used);
  expect(await works(used, other)).toEqual([true, false]);

  const [later, stranger] = [await signIn(email), await server.addMember()];
  await server.call("DELETE /api/auth/sessions", {}, used);
  expect(await works(used, later, stranger)).toEqual([false, false, true]);
});

test("a name must show something, though one stored earlier still opens", async () => {
  const member = await server.addMember();
  const rename = async (displayName) =>
    (await server.call("PATCH /api/me", { body: { displayName } }, member)).status;
  for (const name of ["\u200b\u200d", "\u3164", "\u2800 \u2800", "\ufe0f", "deleted\u200b user"])
    expect(await rename(name)).toBe(400);
  for (const name of ["🎮", "아", "_"]) expect(await rename(name)).toBe(204);
  await server.context.db.updateTable("users").set({ displayName: "\u200b" }).execute();
  expect((await server.call("GET /api/me", {}, member)).status).toBe(200);
});

test("a member moves to a new address by its code, but not to another account's", async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const move = (email: string, code = mail.code()) =>
    server.call("PUT /api/me/email", { body: { email, code } }, member);
  await ask(other.email);
  expect((await move(other.email)).status).toBe(409);
  await ask();
  expect((await move(EMAIL, "abcdef")).status).toBe(400);
  await move(EMAIL);
  await ask();
  expect((await verify()).body.userId).toBe(member.id);
});

test("a server with nothing set up offers nothing", async () => {
  await server.close();
  server = await startTestServer();
  expect((await server.call("GET /api/auth/methods")).body).toEqual({
    email: false,
    providers: [],
  });
  expect((await ask()).status).toBe(404);
});
