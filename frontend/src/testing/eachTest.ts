import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import fc from "fast-check";
import { serverAnswers$ } from "../data/api/connection";
import { queryClient } from "../data/api/queryClient";
import { showNotice } from "../data/notices";
import { setSession } from "../data/session/session";
import "../i18n/i18n";

fc.configureGlobal({ seed: 20270106 });
// The first screen of a file loads most of the app.
configure({ asyncUtilTimeout: 30_000 });

// Progress and preferences stay in memory from test to test within a file, so give each test a
// game of its own.
afterEach(async () => {
  cleanup();
  showNotice(null);
  await setSession(null);
  queryClient.clear();
  serverAnswers$.set(true);
  await AsyncStorage.clear();
});
