import type { FastifyInstance } from "fastify";
import { Refusal } from "./refusal";

/** A JSON escape for NUL that is not itself escaped. */
const ESCAPED_NUL = /(?<!\\)(?:\\\\)*\\u0000/;

function holdsNul(): Refusal {
  return new Refusal(400, "invalid", "Text cannot contain the NUL character.");
}

/** PostgreSQL cannot store or compare NUL, so it is refused at the door on both databases. */
export function guardInput(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    done(request.url.includes("%00") ? holdsNul() : undefined);
  });
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      if (text === "") done(null, undefined);
      else if (ESCAPED_NUL.test(text)) done(holdsNul());
      else void parseJson(request, text, done);
    },
  );
}
