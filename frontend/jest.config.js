require("./bundling/buildBridge")();
require("./bundling/stampBuild")();

const ES_MODULES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|tamagui|@tamagui|@shopify|@gorhom|uuid|open-dyslexic|earcut|kdbush|flatbush|flatqueue";

/** Every test runs once as an iPhone and once as an Android phone. */
function phone(platform) {
  const { watchPlugins: _watch, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ["<rootDir>/src"],
    testMatch: ["**/__tests__/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/src/testing/environment.cjs",
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/nativeModules.js"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/eachTest.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { ...preset.transform, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [phone("ios"), phone("android")],
  // A file's first test compiles most of the app when the cache is cold.
  testTimeout: 300_000,
  maxWorkers: "100%",
  // The app's caches keep timers of minutes running, as they do on a phone.
  forceExit: true,
};
