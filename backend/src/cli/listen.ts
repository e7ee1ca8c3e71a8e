import type { FastifyInstance } from "fastify";
import { OperatorError, type ServerSettings } from "../settings";

/** Serves until the process is told to end. Returns the address. */
export async function listen(
  app: FastifyInstance,
  { PORT: port, HOST: host }: ServerSettings,
): Promise<string> {
  try {
    const address = await app.listen({ port, host });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
    return address;
  } catch (error) {
    await app.close();
    const cause =
      (error as NodeJS.ErrnoException).code === "EADDRINUSE" ? "it is in use" : String(error);
    throw new OperatorError(
      `Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to another.`,
    );
  }
}
