import { focusManager, QueryClient } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { AppState } from "react-native";
import { session$ } from "../session/session";
import { online$ } from "./connection";
import { belongsToAnother, ownerOf } from "./queryKey";

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call fails at once instead of pausing or retrying, and runs again when the server is back.
    queries: { networkMode: "always", retry: false, staleTime: 15_000 },
    mutations: { networkMode: "always" },
  },
});

const REREAD_GAP_MS = 2000;

// One route that keeps timing out beside others that answer flips the connection at every read.
const readAllAgain = debounce(() => void queryClient.invalidateQueries(), REREAD_GAP_MS, {
  leading: true,
  maxWait: REREAD_GAP_MS,
});

online$.onChange(({ value: online }) => {
  if (online) readAllAgain();
});

// One account's answers are not kept for the next person to hold the device.
session$.onChange(({ value: session }) => {
  queryClient.removeQueries({
    predicate: (query) => belongsToAnother(ownerOf(query), session?.userId),
  });
});

// What has grown old is read again on returning to the app. Phones have no window to tell of that.
focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => listener?.remove();
});
