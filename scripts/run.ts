import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";
import { delimiter, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  signal?: AbortSignal;
  /** False leaves the keyboard to another program in the same terminal. */
  keys?: boolean;
  /** Takes only the processor time that other programs leave, and gives its output to this. */
  behind?: (output: Buffer) => void;
}

/** Runs a program, or a command of an installed package, and throws when it fails. */
export async function run(
  command: string,
  args: string[],
  { cwd = ".", env, signal, keys = true, behind }: RunOptions = {},
): Promise<void> {
  const PATH = join(ROOT, "node_modules", ".bin") + delimiter + process.env.PATH;
  const child = spawn(command, args, {
    cwd: resolve(ROOT, cwd),
    stdio: behind
      ? ["ignore", "pipe", "pipe"]
      : [keys ? "inherit" : "ignore", "inherit", "inherit"],
    shell: process.platform === "win32",
    env: { ...process.env, PATH, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...env },
    signal,
  });
  if (behind && child.pid) {
    setPriority(child.pid, constants.priority.PRIORITY_LOW);
    for (const stream of [child.stdout, child.stderr]) stream?.on("data", behind);
  }
  const [status] = (await once(child, "close")) as [number | null];
  if (status !== 0) throw new Error(`Failed: ${[command, ...args].join(" ")}`);
}
