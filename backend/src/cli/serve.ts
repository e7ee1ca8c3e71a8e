import { existsSync } from "node:fs";
import { openContext } from "../context";
import { WEBSITE_DIR } from "../packageFiles";
import { createServer } from "../server";
import { OperatorError } from "../settings";

export async function serve({ demo = false }: { demo?: boolean }): Promise<void> {
  const context = await openContext(process.env, { demo });
  const app = await createServer(context, existsSync(WEBSITE_DIR) ? WEBSITE_DIR : undefined);
  app.addHook("onClose", () => context.db.destroy());
  const { PORT: port, HOST: host } = context.settings;
  try {
    const address = await app.listen({ port, host });
    console.log(`Game Guide Reader is at ${address}`);
  } catch (error) {
    await app.close();
    const cause =
      (error as NodeJS.ErrnoException).code === "EADDRINUSE" ? "it is in use" : String(error);
    throw new OperatorError(
      `Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to another.`,
    );
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
}
