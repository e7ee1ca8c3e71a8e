import i18next from "i18next";
import { useEffect } from "react";
import { AppState } from "react-native";
import { reportFault } from "../../platform/crashReports";
import { storedFiles } from "../../platform/storedFiles";
import { useOnline } from "../api/connection";
import { useHoldings } from "../membership/entitlements";
import { useUserId } from "../session/session";
import { reviewExtras } from "./extras";
import { reviewLapse } from "./lapse";
import { changeDownload, downloads, isPending, ownDownloads, useOwnDownloads } from "./records";
import { listCopies } from "./syncedList";

const REVIEW_EVERY_MS = 3_600_000;

/** A phone restored from a backup has the list of downloads, and none of their files. */
async function queueLostCopies(): Promise<void> {
  const listed = downloads.get().filter(({ copy }) => copy);
  if (listed.length === 0) return;
  const folders = await storedFiles.folders();
  for (const { id } of listed.filter(({ id }) => !folders.includes(id)))
    await changeDownload(id, { status: "queued", failure: null, copy: null });
}

/** One at a time. A download that the app was closed on goes on from the files it has. */
function useQueue(): void {
  const own = useOwnDownloads();
  const online = useOnline();
  const next = own.find(({ status }) => status === "downloading") ?? own.find(isPending);
  const id = next?.id;
  useEffect(() => {
    if (!id || !online) return;
    import("./runDownload")
      .then(({ runDownload }) => runDownload(id))
      .catch(() =>
        changeDownload(id, { status: "failed", failure: i18next.t("downloads:interrupted") }),
      );
  }, [id, online]);
}

function useLapse(): void {
  const userId = useUserId();
  const hasAny = downloads.useValue().some((download) => download.userId === userId);
  const { data, dataUpdatedAt: at, refetch } = useHoldings();
  useEffect(() => {
    if (!userId || !hasAny) return;
    const review = (): void =>
      void reviewLapse(data ? { userId, held: data.items, at } : null).catch(reportFault);
    const askAgain = (): void => void refetch().then(({ isError }) => isError && review());
    review();
    const timer = setInterval(askAgain, REVIEW_EVERY_MS);
    const appState = AppState.addEventListener("change", (now) => now === "active" && askAgain());
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [userId, hasAny, data, at, refetch]);
}

/** Keeps the synced list, and what is shown of extras, in step with the copies and the membership. */
function useCopies(): void {
  const userId = useUserId();
  const all = downloads.useValue();
  const { data, dataUpdatedAt: at } = useHoldings();
  useEffect(() => void listCopies(ownDownloads()).catch(reportFault), [userId, all]);
  useEffect(() => {
    if (userId && data) reviewExtras({ userId, held: data.items, at }).catch(reportFault);
  }, [userId, all, data, at]);
}

/** Works through the queue of downloads, and follows the membership that they depend on. */
export function useDownloadWork(): void {
  useEffect(() => void queueLostCopies().catch(reportFault), []);
  useQueue();
  useLapse();
  useCopies();
}
