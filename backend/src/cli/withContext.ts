import { type Context, openContext } from "../context";

/** Opens the stores that the settings name for the length of one command. */
export async function withContext(job: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(process.env);
  try {
    await job(context);
  } finally {
    await context.db.destroy();
  }
}
