import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a program, or a command of an installed package, and throws when it fails. */
export async function run(
  command: string,
  args: string[],
  { cwd = ".", env }: RunOptions = {},
): Promise<void> {
  const PATH = join(ROOT, "node_modules", ".bin") + delimiter + process.env.PATH;
  const child = spawn(command, args, {
    cwd: resolve(ROOT, cwd),
    stdio: "inherit",
    shell: process.platform === "win32",
    env: { ...process.env, PATH, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...env },
  });
  const [status] = (await once(child, "exit")) as [number | null];
  if (status !== 0) throw new Error(`Failed: ${[command, ...args].join(" ")}`);
}
