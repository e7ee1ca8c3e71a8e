// Stands in for the native half of each library, which Jest does not have.
require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// FlashList draws nothing until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

jest.mock("expo-linking", () => ({
  createURL: (path) => `gameguidereader:/${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

jest.mock("react-native-webview", () => require("./webView"));

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    getRandomValues: randomFillSync,
    digest: async (algorithm, bytes) =>
      Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  };
});

// A phone's form data names files by their address. axios looks for the class as it loads.
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
