import debounce from "lodash.debounce";
import { useEffect } from "react";
import { AppState } from "react-native";
import { reportFault } from "../../platform/crashReports";
import { api, ApiError, isOffline, isServerFault } from "../api/client";
import { useOnline } from "../api/connection";
import { refresh } from "../api/queries";
import { useBenefit } from "../membership/entitlements";
import { showNotice } from "../notices";
import { bookForSync, onProgress, progress } from "../progress/progress";
import { useUserId } from "../session/session";
import { hasUnsaved$ } from "../storage/deviceStorage";
import { storedValue } from "../storage/storedValue";
import { syncBook, type SyncLink, waitingIn } from "./syncBook";

const AFTER_CHANGE_MS = 1000;
const POLL_MS = 60_000;

const cursors = storedValue("syncCursors", (stored) => ({
  ...(stored as Record<string, unknown>),
}));

function linkFor(userId: string): SyncLink {
  const stored = cursors.get()[userId];
  let cursor = Number.isSafeInteger(stored) ? Math.max(0, stored as number) : 0;
  return {
    send: (request) => api("POST /api/sync", { body: { userId, ...request } }),
    cursor: {
      get: () => cursor,
      async set(next) {
        cursor = next;
        // Records that could not be saved must be fetched again after a relaunch.
        if (!hasUnsaved$.peek()) await cursors.set({ ...cursors.get(), [userId]: next });
      },
    },
  };
}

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
  let stopped = false;
  let turn = cursors.loaded;
  function sync(): void {
    turn = turn
      .then(async () =>
        stopped ? undefined : syncBook(await bookForSync(userId), linkFor(userId)),
      )
      .catch(explain);
  }
  const syncChanges = debounce(() => waitingIn(progress()).length > 0 && sync(), AFTER_CHANGE_MS, {
    maxWait: 10 * AFTER_CHANGE_MS,
  });

  sync();
  const stopHearing = onProgress(syncChanges);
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
