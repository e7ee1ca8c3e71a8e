import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

/** `CHROMIUM_PATH`, or the `chromium` on PATH. Undefined means Playwright's own browser. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .map((folder) => join(folder, "chromium"));
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}

/** Debian's Chromium without a browser's own windows, which costs the tests a fifth less. */
export function findHeadlessShell(): string | undefined {
  const path = "/usr/lib/chromium/chromium-headless-shell";
  return !process.env.CHROMIUM_PATH && existsSync(path) ? path : undefined;
}

export function browserOptions(): LaunchOptions {
  return {
    executablePath: findChromium() ?? findHeadlessShell(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
    ],
  };
}
