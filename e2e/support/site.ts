import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { type GuideFiles, writeGuideFolder } from "@ggr/backend/testing/guideFolder";

const COMMAND = fileURLToPath(new URL("../../bin/game-guide-reader.js", import.meta.url));

export interface SiteOptions {
  /** `--demo`, without the samples. */
  demo?: boolean;
  /** `--demo`, with them. */
  samples?: boolean;
  env?: Record<string, string>;
  /** An installed `game-guide-reader`, in place of the checkout's. */
  program?: string;
  /** Runs `preview` on this folder, in place of `serve`. */
  preview?: string;
}

/** The built server, run as an operator runs it, on a free port and scratch data. */
export interface Site {
  url: string;
  pid: number;
  dataDir: string;
  /** Runs `game-guide-reader` with these arguments against the same data, and gives its output. */
  command(...args: string[]): Promise<string>;
  /** Publishes these files as the guide `id`, in place of whatever it held. */
  publish(id: string, files: GuideFiles): Promise<string>;
  /** All that the server has printed. */
  output(): string;
  /** Ends the process and keeps the data. */
  kill(signal?: NodeJS.Signals): Promise<void>;
  stop(): Promise<void>;
}

export async function startSite({
  demo = false,
  samples = false,
  env: extra,
  program = COMMAND,
  preview,
}: SiteOptions = {}): Promise<Site> {
  const scratch = await mkdtemp(join(tmpdir(), "guide-site-"));
  const env = {
    ...process.env,
    PORT: "0",
    HOST: "127.0.0.1",
    DATA_DIR: join(scratch, "data"),
    DATABASE_URL: "",
    S3_BUCKET: "",
    // Tests act on the app from their first step. Those of the server's own pages turn this on.
    DRAW_PAGES: "0",
    ...extra,
  };
  const flags = demo || samples ? ["--demo", ...(samples ? [] : ["--no-samples"])] : [];
  const command = preview ? ["preview", preview] : ["serve", ...flags];
  const server = spawn(process.execPath, [program, ...command], { env });
  const exited = once(server, "exit");
  let output = "";

  const url = await new Promise<string>((resolve, reject) => {
    const listen = (chunk: Buffer): void => {
      output += chunk.toString();
      const address = /is at (http:\/\/[^\s/]+)[\s/]/.exec(output)?.[1];
      if (address) resolve(address);
    };
    server.stdout.on("data", listen);
    server.stderr.on("data", listen);
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  const site: Site = {
    url,
    pid: server.pid ?? 0,
    dataDir: env.DATA_DIR,
    output: () => output,
    async command(...args) {
      const { stdout } = await promisify(execFile)(process.execPath, [program, ...args], {
        env,
        maxBuffer: 2 ** 26,
      });
      return stdout;
    },
    async publish(id, files) {
      const folder = join(scratch, "guides", id);
      await rm(folder, { recursive: true, force: true });
      await writeGuideFolder(folder, files);
      return site.command("publish", folder);
    },
    async kill(signal = "SIGKILL") {
      server.kill(signal);
      await exited;
    },
    async stop() {
      await site.kill();
      await rm(scratch, { recursive: true, force: true });
    },
  };
  return site;
}
