import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import type { Router } from "../http/router";
import { uploadRoutes } from "../uploads/routes";
import { issueCode, redeemCode } from "./emailCodes";
import { codeSender } from "./mailer";
import { endSession } from "./sessions";
import { signIn, userWithEmail } from "./users";

export async function accountRoutes(router: Router, context: Context): Promise<void> {
  const sendCode = codeSender(context);

  router.handle("GET /api/auth/methods", async () => ({ email: sendCode !== null }));
  router.handle("POST /api/auth/email/code", async ({ body }) => {
    if (!sendCode) throw new Refusal(404, "not_offered", "This server sends no e-mail codes.");
    await issueCode(context, sendCode, body.email);
  });
  router.handle("POST /api/auth/email/verify", async ({ body }) => {
    await redeemCode(context, body);
    return signIn(context, await userWithEmail(context, body.email));
  });
  router.handle("DELETE /api/auth/session", ({ request }) =>
    endSession(context, request.headers.authorization?.split(" ")[1] ?? ""),
  );
  await uploadRoutes(router, context);
}
