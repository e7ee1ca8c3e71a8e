import { spawnSync } from "node:child_process";
import { FIRST_BUNDLE_BUDGET, firstBundleBytes } from "./firstBundle";
import { installBrowser } from "./installBrowser";
import { checkPhoneBundles } from "./phoneBundles";
import { run, type RunOptions } from "./run";

type Check = (options: RunOptions) => Promise<void>;

// Compilers and tests make much short-lived garbage, and Node's nursery is a quarter of this.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

const outcomes: string[] = [];

async function attempt(name: string, check: Check, options: RunOptions = {}): Promise<void> {
  const start = Date.now();
  let outcome = "ok";
  await check(options).catch((error: Error) => {
    console.error(error.message);
    outcome = "FAILED";
    process.exitCode = 1;
  });
  outcomes.push(`${outcome.padEnd(8)}${name} (${Math.round((Date.now() - start) / 1000)} s)`);
}

/** Tests have deadlines, so one kind runs at a time, on every core. */
function inFront(name: string, check: Check): Promise<void> {
  console.log(`\n== ${name}`);
  return attempt(name, check);
}

/** The rest takes what the tests leave. Its output is held back, so that nothing interleaves. */
async function behind(name: string, check: Check): Promise<string> {
  let output = `\n== ${name}\n`;
  await attempt(name, check, { behind: (text) => (output += text.toString()) });
  return output;
}

async function checkFirstBundle(): Promise<void> {
  const bytes = firstBundleBytes();
  console.log(`${bytes} of ${FIRST_BUNDLE_BUDGET} gzipped bytes`);
  if (bytes > FIRST_BUNDLE_BUDGET) throw new Error("The first bundle is over its budget.");
}

function npm(script: string, ...args: string[]): Check {
  return (options) => run("npm", ["run", script, "--", ...args], options);
}

function onSqlite(check: Check): Check {
  return (options) => check({ ...options, env: { TEST_DATABASE_URL: "" } });
}

/** Where it has to be compiled, full optimisation takes longer than it saves the tests. */
const installSqlite: Check = async (options) => {
  const tried = spawnSync(process.execPath, ["-e", 'require("better-sqlite3")(":memory:")']);
  const env = { CFLAGS: "-Og", CXXFLAGS: "-O0" };
  if (tried.status !== 0) await run("npm", ["rebuild", "better-sqlite3"], { ...options, env });
};

/** These open no database, or only SQLite's file. */
const NOT_ON_POSTGRES = "**/{commands,stepIds,dialects,rules}.test.ts";

const build = behind("Build", npm("build"));
const others = [
  behind("Phone bundles", checkPhoneBundles),
  behind("ESLint, import circles and Prettier", npm("lint")),
  behind("Types", npm("typecheck")),
];

await inFront("SQLite", installSqlite);
await inFront("Domain, backend and tools", onSqlite(npm("test:server", "--coverage")));
if (process.env.TEST_DATABASE_URL)
  await inFront(
    "Backend on PostgreSQL",
    npm("test:server", "backend", "--exclude", NOT_ON_POSTGRES),
  );
else outcomes.push("skipped Backend on PostgreSQL");
await inFront("App as iOS and Android", onSqlite(npm("test:app", "--coverage")));
console.log(await build);
await inFront("First bundle", checkFirstBundle);
await inFront("Browser", async (options) => {
  await installBrowser();
  await run("playwright", ["test", "-c", "e2e"], options);
});

console.log([...(await Promise.all(others)), "", ...outcomes].join("\n"));
