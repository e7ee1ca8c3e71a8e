import type { FastifyInstance } from "fastify";

/** Runs a chore for as long as the server does. Every process runs it, so it must be repeatable. */
export function repeat(app: FastifyInstance, everyMs: number, chore: () => Promise<void>): void {
  const run = (): void =>
    void chore().catch((err: unknown) => app.log.error({ err }, "Chore failed"));
  const timer = setInterval(run, everyMs).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
