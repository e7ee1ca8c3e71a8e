import type { Manifest } from "@ggr/domain/api/downloads";
import { bytesOf } from "@ggr/domain/downloads/parts";
import i18next from "i18next";
import { reportFault } from "../../platform/crashReports";
import { keepAppOffline } from "../../platform/offlineApp";
import { storedFiles } from "../../platform/storedFiles";
import { api } from "../api/client";
import { refresh } from "../api/queries";
import { bookOf } from "../progress/progress";
import { session$ } from "../session/session";
import { isFinal, isRefusal, noRoom, withRetries } from "./failures";
import { inTurn, prune, sweep } from "./folders";
import { fetched$ } from "./progress";
import { changeDownload, type Download, downloads, isPending, ownDownloads } from "./records";
import { transfer } from "./transfer";

/** How often a guide may be published again under one download before that gives up. */
const EDITIONS = 4;

async function bringEdition(download: Download, signal: AbortSignal): Promise<Manifest> {
  const params = { id: download.guide.id };
  for (let edition = 1; ; edition++) {
    const manifest = await withRetries(signal, () =>
      api("GET /api/guides/:id/download", { params }, { signal }),
    );
    try {
      await prune(download, manifest);
      await transfer(download.id, manifest, signal);
      return manifest;
    } catch (error) {
      // A part is refused when the guide or the membership has changed. The manifest says which.
      if (!isRefusal(error)) throw error;
      if (edition === EDITIONS) throw new Error("The guide keeps changing.");
    }
  }
}

/** Until the list names the new edition, the copy that was there is whole and is the one read. */
async function complete(download: Download, signal: AbortSignal): Promise<void> {
  const { id, userId } = download;
  await changeDownload(id, { status: "downloading" });
  const { guide, edition, files } = await bringEdition(download, signal);
  await withRetries(signal, () =>
    keepAppOffline().catch((error: unknown) => {
      throw storedFiles.isFull(error) ? noRoom(0) : error;
    }),
  );
  await refresh("GET /api/guides/:id/download/edition");
  if (signal.aborted) return;
  const copy = { edition, bytes: bytesOf(files) };
  await changeDownload(id, { guide, copy, status: "done", failure: null });
  await bookOf(userId).set("download", guide.id, true);
  await prune({ ...download, copy }).catch(reportFault);
}

/** Does a pending download. It stops when that is cancelled or deleted, or its owner signs out. */
export async function runDownload(id: string): Promise<void> {
  const wanted = (): Download | undefined =>
    ownDownloads().find((download) => download.id === id && isPending(download));

  await sweep().catch(reportFault);
  await inTurn(id, async () => {
    const download = wanted();
    if (!download) return;
    const controller = new AbortController();
    const check = (): void => {
      if (!wanted()) controller.abort();
    };
    const subscriptions = [downloads.onChange(check), session$.onChange(check)];
    try {
      await complete(download, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      const failure = isFinal(error) ? error.message : i18next.t("downloads:interrupted");
      await changeDownload(id, { status: "failed", failure });
      if (isRefusal(error) && error.status === 403) void refresh("GET /api/entitlements");
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
      if (fetched$.peek()?.id === id) fetched$.set(null);
    }
  });
}
