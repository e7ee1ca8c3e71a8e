import { defineConfig } from "@playwright/test";
import { browserOptions, findHeadlessShell } from "./support/browser";
import { PHONE } from "./support/devices";

const browser = browserOptions();
/** A test's page is gone before optimising its code would pay. */
const SHORT_LIVED = "--no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=32";

export default defineConfig({
  testDir: "tests",
  outputDir: "../test-results",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: {
      executablePath: findHeadlessShell() ?? browser.executablePath,
      args: [...(browser.args ?? []), `--js-flags=${SHORT_LIVED}`],
    },
    // It starts at a moment of its own. The tests of offline use turn it on.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    actionTimeout: 20_000,
  },
});
