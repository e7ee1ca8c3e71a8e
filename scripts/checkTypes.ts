// Checks with TypeScript 7's native compiler. Version 6 is installed for typescript-eslint.
import { run } from "./run";

/** The app is checked twice, so that each platform file meets its callers. */
for (const project of ["tsconfig.json", "frontend/tsconfig.json", "frontend/tsconfig.web.json"]) {
  await run("node", [
    "node_modules/typescript-native/bin/tsc",
    "-p",
    project,
    "--checkers",
    "1",
  ]).catch(() => (process.exitCode = 1));
}
