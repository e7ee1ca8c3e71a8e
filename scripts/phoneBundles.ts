import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run, type RunOptions } from "./run";

const FOLDER = join(ROOT, "dist", "phones");
const HERMES_BUILDS: Partial<Record<string, string>> = {
  "linux x64": "linux64-bin",
  "darwin x64": "osx-bin",
  "darwin arm64": "osx-bin",
  "win32 x64": "win64-bin",
};

/** Catches imports that only the web accepts, and syntax that Hermes does not. */
export async function checkPhoneBundles(options: RunOptions): Promise<void> {
  const args = "--platform ios --platform android --no-minify --no-bytecode --max-workers 1";
  await run("expo", ["export", ...args.split(" "), "--output-dir", FOLDER], {
    ...options,
    cwd: "frontend",
    env: { BOTH_PHONES: "1" },
  });

  // Hermes's compiler is not published for Arm Linux.
  const build = HERMES_BUILDS[`${process.platform} ${process.arch}`];
  if (!build) return;
  const compiler = join(ROOT, "node_modules", "hermes-compiler", "hermesc", build, "hermesc");
  for (const platform of ["ios", "android"]) {
    const scripts = join(FOLDER, "_expo", "static", "js", platform);
    for (const bundle of readdirSync(scripts).map((name) => join(scripts, name))) {
      // Expo would have it optimise too, which takes most of its time and finds nothing more.
      await run(compiler, ["-O0", "-w", "-emit-binary", "-out", `${bundle}.hbc`, bundle], options);
    }
  }
}
