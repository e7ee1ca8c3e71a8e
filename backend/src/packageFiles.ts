import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** This file runs from `backend/src` or, bundled, from `dist/server`: both are two levels down. */
export const PACKAGE_ROOT = fileURLToPath(new URL("../..", import.meta.url));
const website = join(PACKAGE_ROOT, "dist", "website");
/** Undefined without a finished build, as `npm run dev` may be. */
export const WEBSITE_DIR = existsSync(join(website, "script-hashes.txt")) ? website : undefined;
export const SAMPLES_DIR = join(PACKAGE_ROOT, "samples");

export const { version: VERSION } = JSON.parse(
  readFileSync(join(PACKAGE_ROOT, "package.json"), "utf8"),
) as { version: string };
