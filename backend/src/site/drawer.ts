import { Worker } from "node:worker_threads";
import type { DrawnAddress, FromDrawer, ToDrawer } from "@ggr/domain/site/drawing";
import type { FastifyInstance } from "fastify";

/** With more addresses than this waiting, as when a crawler comes, the next is not taken on. */
const MOST_WAITING = 32;
/** Left alone, V8 would let the garbage of drawings take more memory than the rest of the server. */
const HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 };

export class DrawerBusy extends Error {}

interface Job {
  resolve(drawn: DrawnAddress): void;
  reject(error: Error): void;
}

/**
 * Runs the app's own screens in a thread, so that drawing never holds up a request. The thread has
 * no database: it reads the API through `app`, with no token.
 */
export function startDrawer(
  app: FastifyInstance,
  script: string,
): (address: string) => Promise<DrawnAddress> {
  const jobs = new Map<number, Job>();
  let thread: Worker | undefined;
  let lastId = 0;

  function start(): Worker {
    const worker = new Worker(script, { execArgv: [], resourceLimits: HEAP });
    const send = (message: ToDrawer): void => worker.postMessage(message);
    worker.on("message", (message: FromDrawer) => {
      const { id } = message;
      if (message.type === "ask") {
        app.inject(message.url).then(
          ({ statusCode: status, body: json }) => send({ type: "answer", id, status, json }),
          () => send({ type: "answer", id, status: 503, json: "" }),
        );
        return;
      }
      if (message.type === "drawn") jobs.get(id)?.resolve(message.drawn);
      else jobs.get(id)?.reject(new Error(message.reason));
      jobs.delete(id);
    });
    worker.on("error", (error) => app.log.error({ err: error }, "The page drawer stopped"));
    worker.on("exit", () => {
      thread = undefined;
      for (const job of jobs.values()) job.reject(new Error("The page drawer stopped."));
      jobs.clear();
    });
    worker.unref();
    return worker;
  }

  thread = start();
  app.addHook("onClose", async () => void (await thread?.terminate()));
  return (address) =>
    new Promise((resolve, reject) => {
      if (jobs.size >= MOST_WAITING) throw new DrawerBusy();
      jobs.set(++lastId, { resolve, reject });
      (thread ??= start()).postMessage({ type: "draw", id: lastId, address } satisfies ToDrawer);
    });
}
