import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import fc from "fast-check";
import "../i18n/i18n";

fc.configureGlobal({ seed: 20270106 });
// The first screen of a file loads most of the app.
configure({ asyncUtilTimeout: 120_000 });
// It would load screens that the test never opens, in the middle of the test.
jest.mock("../navigation/useWarmUp", () => ({ useWarmUp() {} }));

// Progress and preferences stay in memory from test to test within a file, so give each test a
// game of its own.
afterEach(async () => {
  cleanup();
  // Loaded late, so that a test file can mock what these import.
  const { serverAnswers$ } = await import("../data/api/connection");
  const { queryClient } = await import("../data/api/queryClient");
  const { showNotice } = await import("../data/notices");
  const { setSession } = await import("../data/session/session");
  showNotice(null);
  await setSession(null);
  queryClient.clear();
  serverAnswers$.set(true);
  await AsyncStorage.clear();
});
