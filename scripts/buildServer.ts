import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "./run";

/** Every command loads it, and its hundreds of files take longer to find than to run. */
const BUNDLED = ["kysely"];

/** Bundles the backend and the domain. The root package's other dependencies stay outside. */
export async function buildServer(outdir: string): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8")) as {
    dependencies: object;
  };
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [join(ROOT, "backend/src/cli/main.ts")],
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  });
}
