import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,backend}/src/**/__tests__/*.test.ts"],
    setupFiles: ["backend/src/testing/seedProperties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
