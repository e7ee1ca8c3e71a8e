import type { Problem } from "@ggr/domain/api/endpoint";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** A request that the API turns down. Its message is shown to the player. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, "not_found", `There is no such ${thing}.`);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const send = (status: number, problem: Problem): void =>
    void reply.status(status).type("application/json").send(JSON.stringify(problem));

  if (error instanceof Refusal)
    return send(error.status, { code: error.code, message: error.message });
  const status = error.statusCode ?? 500;
  if (status < 500) {
    return send(status, { code: status === 413 ? "too_large" : "invalid", message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  send(500, { code: "server_error", message: "Something went wrong on the server. Try again." });
}
