import type { Context } from "../context";
import { checkpoint } from "../db/checkpoint";
import { isNoRoom } from "../noRoom";
import { pruneMedia } from "./media/prune";

/** When `work` runs out of room, gives back what it took, as players' saves need the disk too. */
export async function givingBackRoom<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const puts = new Map<string, Promise<void>>();
  let failure: Error | undefined;
  const put = (key: string, bytes: Buffer): Promise<void> => {
    // Jobs that ran beside the one that failed are still going.
    if (failure) return Promise.reject(failure);
    const writing = context.media.put(key, bytes);
    puts.set(key, writing);
    return writing;
  };
  try {
    return await work({ ...context, media: { ...context.media, put } });
  } catch (error) {
    if (!isNoRoom(error)) throw error;
    failure = error;
    await Promise.allSettled(puts.values());
    const steps = [
      () => checkpoint(context.db, "restart"),
      async () => puts.size > 0 && pruneMedia(context, { only: new Set(puts.keys()) }),
      () => checkpoint(context.db, "truncate"),
    ];
    // Each may fail for the same cause, which is the one to report.
    for (const step of steps) await step().catch(() => {});
    throw error;
  }
}
