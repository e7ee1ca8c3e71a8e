require("./bundling/buildBridge")();
require("./bundling/stampBuild")();

const ES_MODULES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|tamagui|@tamagui|@shopify|@gorhom|uuid|open-dyslexic|earcut|flatbush|flatqueue";

function phone(platform, testMatch) {
  const { watchPlugins: _watch, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const compile = ["<rootDir>/src/testing/jest/transformer.cjs", { platform }];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ["<rootDir>/src"],
    testMatch,
    testEnvironment: "<rootDir>/src/testing/jest/environment.cjs",
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/nativeModules.js"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/eachTest.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { ...preset.transform, "\\.[jt]sx?$": compile, "\\.mjs$": compile },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
      "/src/testing/jest/",
    ],
  };
}

module.exports = {
  // A `.tsx` suite draws something, and runs as both phones. A `.ts` suite runs once.
  projects: [
    phone("ios", ["**/__tests__/*.test.ts?(x)"]),
    phone("android", ["**/__tests__/*.test.tsx"]),
  ],
  globalSetup: "<rootDir>/src/testing/jest/bundleBackend.cjs",
  // A file's first test compiles most of the app when the cache is cold.
  testTimeout: 120_000,
  maxWorkers: "100%",
  // What only a browser runs is left to the browser's tests.
  collectCoverageFrom: [
    "src/**/*.{ts,tsx}",
    "!**/*.{web,d}.*",
    "!**/__tests__/**",
    "!src/{bridge,site,testing}/**",
  ],
  coverageReporters: ["text-summary"],
  coverageThreshold: { global: { lines: 80 } },
};
