import { FIRST_BUNDLE_BUDGET, firstBundleBytes } from "./firstBundle";
import { installBrowser } from "./installBrowser";
import { run } from "./run";

async function checkFirstBundle(): Promise<void> {
  const bytes = firstBundleBytes();
  console.log(`${bytes} of ${FIRST_BUNDLE_BUDGET} gzipped bytes`);
  if (bytes > FIRST_BUNDLE_BUDGET) throw new Error("The first bundle is over its budget.");
}

/** Catches imports that only the web accepts. Hermes's compiler is not published for Arm Linux. */
function exportPhoneBundles(): Promise<void> {
  const bytecode =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  const args = [
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--output-dir",
    "../dist/phones",
  ];
  return run("expo", [...args, ...bytecode], { cwd: "frontend" });
}

const ON_SQLITE = { env: { TEST_DATABASE_URL: "" } };

const CHECKS: Record<string, (() => Promise<void>) | undefined> = {
  Build: () => run("npm", ["run", "build"]),
  "ESLint and Prettier": () => run("npm", ["run", "lint"]),
  Types: () => run("npm", ["run", "typecheck"]),
  "First bundle": checkFirstBundle,
  "Domain and backend": () => run("vitest", ["run", "--coverage"], ON_SQLITE),
  "Backend on PostgreSQL": process.env.TEST_DATABASE_URL
    ? () => run("vitest", ["run", "backend"])
    : undefined,
  "App as iOS and Android": () => run("npm", ["run", "test:app"], ON_SQLITE),
  "Phone bundles": exportPhoneBundles,
  Browser: () => installBrowser().then(() => run("npm", ["run", "test:browser"])),
};

const outcomes: string[] = [];
for (const [name, check] of Object.entries(CHECKS)) {
  console.log(`\n== ${name}`);
  const start = Date.now();
  let outcome = check ? "ok" : "skipped";
  await check?.().catch((error: Error) => {
    console.error(error.message);
    outcome = "FAILED";
    process.exitCode = 1;
  });
  outcomes.push(`${outcome.padEnd(8)}${name} (${Math.round((Date.now() - start) / 1000)} s)`);
}
console.log(`\n${outcomes.join("\n")}`);
