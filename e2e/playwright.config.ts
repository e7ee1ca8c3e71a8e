import { defineConfig } from "@playwright/test";
import { browserOptions, findHeadlessShell } from "./support/browser";
import { PHONE } from "./support/devices";

const browser = browserOptions();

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
    launchOptions: { ...browser, executablePath: findHeadlessShell() ?? browser.executablePath },
    // It starts at a moment of its own. The tests of offline use turn it on.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    actionTimeout: 20_000,
  },
});
