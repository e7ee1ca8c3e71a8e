import debounce from "lodash.debounce";
import { useEffect } from "react";
import { AppState } from "react-native";
import { reportFault } from "../../platform/crashReports";
import { api, ApiError, isOffline, isServerFault } from "../api/client";
import { useOnline } from "../api/connection";
import { refresh } from "../api/queries";
import { useBenefit } from "../membership/entitlements";
import { showNotice } from "../notices";
import { bookOf } from "../progress/progress";
import { useUserId } from "../session/session";
import { hasWaiting, syncBook } from "./syncBook";

const AFTER_CHANGE_MS = 1000;
const POLL_MS = 60_000;

function explain(error: unknown): void {
  if (!(error instanceof ApiError)) reportFault(error);
  else if (error.code === "premium_required") void refresh("GET /api/entitlements");
  else if (
    !isOffline(error) &&
    !isServerFault(error) &&
    error.status !== 401 &&
    error.code !== "other_account"
  )
    showNotice({ message: error.message });
}

/** Syncs now, soon after each change, on leaving or returning to the app, and once a minute. */
function keepInSync(userId: string): () => void {
  const book = bookOf(userId);
  let stopped = false;
  let turn = Promise.resolve();
  function sync(): void {
    turn = turn
      .then(async () => {
        if (!stopped)
          await syncBook(book, (request) =>
            api("POST /api/sync", { body: { userId, ...request } }),
          );
      })
      .catch(explain);
  }
  const syncChanges = debounce(
    async () => {
      if (await hasWaiting(book)) sync();
    },
    AFTER_CHANGE_MS,
    { maxWait: 10 * AFTER_CHANGE_MS },
  );

  sync();
  const stopHearing = book.store.onChange(() => void syncChanges());
  const appState = AppState.addEventListener("change", sync);
  const timer = setInterval(sync, POLL_MS);
  return () => {
    stopped = true;
    syncChanges.cancel();
    stopHearing();
    appState.remove();
    clearInterval(timer);
  };
}

/** With Premium or Legend, keeps this device's progress and the account's the same. */
export function useSync(): void {
  const userId = useUserId();
  const online = useOnline();
  const allowed = useBenefit("sync");
  useEffect(
    () => (userId && online && allowed ? keepInSync(userId) : undefined),
    [userId, online, allowed],
  );
}
