import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import { repeat } from "../http/repeat";
import type { Router } from "../http/router";
import { tokenOf } from "../http/viewer";
import { changeAccount, deleteAccount, getAccount } from "./account";
import { revokeTokens } from "./appleTokens";
import { browserReturnRoute } from "./browserReturn";
import { issueCode, redeemCode } from "./emailCodes";
import { verifyProof } from "./idTokens";
import { infoPage } from "./infoPages";
import { openMailer } from "./mailer";
import { linkIdentity, removeMethod, setEmail, userWithEmail, userWithIdentity } from "./methods";
import { openProviders } from "./providers";
import { endSession, endSessionsOf, forgetIdleSessions } from "./sessions";
import { signIn } from "./users";

const TIDY_EVERY_MS = 3_600_000;

async function forgetEnded({ db, now }: Context): Promise<void> {
  for (const table of ["emailCodes", "usedNonces"] as const) {
    await db.deleteFrom(table).where("endsAt", "<", now().getTime()).execute();
  }
}

export function accountRoutes(router: Router, context: Context): void {
  const { db } = context;
  const mail = openMailer(context.env);
  const providers = openProviders(context.env);
  const methods = {
    email: mail !== null || context.demo,
    providers: Object.values(providers).flatMap((provider) => provider?.offer ?? []),
  };
  const offered = [
    ...methods.providers.map(({ name }) => name),
    ...(methods.email ? ["email"] : []),
  ];

  router.handle("GET /api/auth/methods", async () => methods);
  router.handle("POST /api/auth/email/code", async ({ body }) => {
    if (!methods.email) throw new Refusal(404, "not_offered", "This server sends no e-mail codes.");
    await issueCode(context, mail, body.email);
  });
  router.handle("POST /api/auth/email/verify", async ({ body }) => {
    await redeemCode(context, body);
    return signIn(context, await userWithEmail(context, body.email, offered));
  });
  router.handle("POST /api/auth/provider", async ({ body }) => {
    const verified = await verifyProof(context, providers, body);
    return signIn(context, await userWithIdentity(context, verified, offered));
  });
  router.handle("DELETE /api/auth/session", ({ request }) => endSession(context, tokenOf(request)));
  router.handle("DELETE /api/auth/sessions", ({ viewer }) => endSessionsOf(db, viewer.id));

  router.handle("GET /api/me", ({ viewer }) => getAccount(db, viewer.id));
  router.handle("PATCH /api/me", ({ viewer, body }) => changeAccount(db, viewer.id, body));
  router.handle("DELETE /api/me", ({ viewer }) => deleteAccount(context, providers, viewer.id));
  router.handle("PUT /api/me/email", async ({ viewer, body, request }) => {
    await redeemCode(context, body);
    await setEmail(db, viewer.id, body.email, tokenOf(request));
  });
  router.handle("POST /api/me/methods", async ({ viewer, body }) => {
    const { identity } = await verifyProof(context, providers, body);
    await linkIdentity(db, viewer.id, identity);
  });
  router.handle("DELETE /api/me/methods/:name", async ({ viewer, params, request }) => {
    const removed = await removeMethod(db, viewer.id, params.name, offered, tokenOf(request));
    await revokeTokens(providers.apple, removed);
  });

  router.handle("GET /api/info/:name", ({ params }) => infoPage(context, params.name));
  browserReturnRoute(router);
  repeat(router.app, TIDY_EVERY_MS, () => forgetEnded(context));
  repeat(router.app, TIDY_EVERY_MS, () => forgetIdleSessions(context));
}
