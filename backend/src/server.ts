import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { findViewer } from "./accounts/sessions";
import type { Context } from "./context";
import { FEATURES } from "./features";
import { guardInput } from "./http/inputGuards";
import { forgetEndedLimits } from "./http/rateLimit";
import { answerError } from "./http/refusal";
import { repeat } from "./http/repeat";
import { createRouter } from "./http/router";
import { VERSION } from "./packageFiles";
import { serveWebsite } from "./site/website";

const HOUR_MS = 3_600_000;

/** The API, and the website too when given its folder. Not yet listening. */
export async function createServer(
  context: Context,
  websiteDir?: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    // Requests are not logged: their addresses and headers can hold tokens.
    logger: { level: "warn" },
    trustProxy: (_address, hop) => hop < context.settings.TRUST_PROXY,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  guardInput(app);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Game Guide Reader API", version: VERSION },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
  });
  const router = createRouter(app, context, (token) => findViewer(context, token));
  for (const addRoutes of FEATURES) await addRoutes(router, context);
  await serveWebsite(app, context, websiteDir);
  repeat(app, HOUR_MS, () => forgetEndedLimits(context));
  return app;
}
