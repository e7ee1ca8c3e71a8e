import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run";

const WEBSITE = join(ROOT, "dist", "website");
export const FIRST_BUNDLE_BUDGET = 400_000;

/** Gzipped bytes of the scripts that the page loads before its first screen. */
export function firstBundleBytes(): number {
  const scripts = readFileSync(join(WEBSITE, "index.html"), "utf8").matchAll(
    /<script[^>]* src="([^"]+)"/g,
  );
  return [...scripts].reduce((sum, [, url]) => sum + statSync(join(WEBSITE, `${url}.gz`)).size, 0);
}
