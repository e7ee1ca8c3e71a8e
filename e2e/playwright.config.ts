import { defineConfig } from "@playwright/test";
import { browserOptions } from "./support/browser";
import { PHONE } from "./support/devices";

export default defineConfig({
  testDir: "tests",
  outputDir: "../test-results",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 2 : 1,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: browserOptions(),
    // It starts at a moment of its own. The tests of offline use turn it on.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    actionTimeout: 20_000,
  },
});
