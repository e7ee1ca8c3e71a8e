import { RETURN_ADDRESS, RETURN_ROUTE } from "@ggr/domain/accounts/browserReturn";
import { Refusal } from "../http/refusal";
import type { Router } from "../http/router";

/** Providers post a form to an HTTPS address of ours; this hands it on to the waiting app. */
export function browserReturnRoute(router: Router): void {
  router.app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (request, text, done) => {
      // Some clients name this type on a request that has no body.
      if (text === "") done(null, undefined);
      else if (request.routeOptions.url !== RETURN_ROUTE)
        done(new Refusal(415, "invalid", "Send JSON."));
      else done(null, Object.fromEntries(new URLSearchParams(text)));
    },
  );
  router.handle("POST /api/auth/return", async ({ body, reply }) => {
    const address = RETURN_ADDRESS[body.state?.startsWith("phone.") ? "phone" : "web"];
    await reply.redirect(`${address}#${new URLSearchParams(body)}`, 303);
  });
}
