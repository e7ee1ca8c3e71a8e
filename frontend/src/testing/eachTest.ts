import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import fc from "fast-check";
import React from "react";
import "../i18n/i18n";

fc.configureGlobal({ seed: 20270106 });
configure({ asyncUtilTimeout: 10_000 });
const react = Reflect.get(React, "__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE");
// React reads the clock for every component, and the preset's is a mock that remembers each call.
performance.now = Date.now;
// It also takes a stack trace for every element, until it has taken too many.
Object.defineProperty(react, "recentlyCreatedOwnerStacks", { get: () => Infinity, set() {} });
Error.stackTraceLimit = 12;
// It would load screens that the test never opens, in the middle of the test.
jest.mock("../navigation/useWarmUp", () => ({ useWarmUp() {} }));

// These tests drive the whole app against a server that answers when it likes, and wait for what
// the screen shows. So React is told to expect `act` only while one is running.
Object.defineProperty(globalThis, "IS_REACT_ACT_ENVIRONMENT", {
  get: () => react.actQueue !== null,
  set() {},
});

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
