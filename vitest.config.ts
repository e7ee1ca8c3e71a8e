import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain/src,backend/src,scripts}/**/__tests__/*.test.ts"],
    globalSetup: "backend/src/testing/migrateOnce.ts",
    setupFiles: ["backend/src/testing/seedProperties.ts"],
    coverage: {
      include: ["{domain,backend}/src/**/*.ts"],
      // The command line runs in processes of its own, which e2e/ drives.
      exclude: ["**/testing/**", "backend/src/cli/**"],
      reporter: ["text-summary"],
      thresholds: { lines: 80 },
    },
    // Each test has a server of its own, so files can share the modules that are slow to load.
    isolate: false,
    restoreMocks: true,
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
