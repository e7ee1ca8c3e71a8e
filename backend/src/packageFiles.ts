import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** This file runs from `backend/src` or, bundled, from `dist/server`: both are two levels down. */
export const PACKAGE_ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const WEBSITE_DIR = join(PACKAGE_ROOT, "dist", "website");
export const SAMPLES_DIR = join(PACKAGE_ROOT, "samples");

export const { version: VERSION } = JSON.parse(
  readFileSync(join(PACKAGE_ROOT, "package.json"), "utf8"),
) as { version: string };
