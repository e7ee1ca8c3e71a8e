import type { Manifest } from "@ggr/domain/api/downloads";
import { listingsOf } from "@ggr/domain/downloads/layers";
import i18next from "i18next";
import { reportFault } from "../../platform/crashReports";
import { keepAppOffline } from "../../platform/offlineApp";
import { storedFiles } from "../../platform/storedFiles";
import { savedProgress } from "../achievements/savedProgress";
import { refresh } from "../api/queries";
import { queryClient } from "../api/queryClient";
import { session$ } from "../session/session";
import { isFinal, isRefusal, noRoom, withRetries } from "./failures";
import { inTurn, prune, sweep } from "./folders";
import { fetchManifest, sizeOf } from "./offer";
import { fetched$ } from "./progress";
import {
  changeDownload,
  type Copy,
  type Download,
  downloads,
  isPending,
  ownDownloads,
} from "./records";
import { transfer } from "./transfer";

/** How often a guide may be published again under one download before that gives up. */
const EDITIONS = 4;

const editionsIn = (manifest: Manifest): string =>
  listingsOf(manifest)
    .map(({ edition }) => edition)
    .join();

async function bringEdition(download: Download, signal: AbortSignal): Promise<Manifest> {
  const ask = (): Promise<Manifest> => fetchManifest(download.guide.id, signal);
  let manifest = await withRetries(signal, ask);
  for (let edition = 1; ; edition++) {
    try {
      await prune(download, listingsOf(manifest));
      await transfer(download, manifest, signal);
      return manifest;
    } catch (error) {
      if (isFinal(error) || signal.aborted || edition === EDITIONS) throw error;
      // A file is refused when the guide or the membership has changed. The manifest says which.
      const before = editionsIn(manifest);
      manifest = await ask();
      if (editionsIn(manifest) === before) throw error;
    }
  }
}

/** Until the list names the new edition, the copy that was there is whole and is the one read. */
async function complete(download: Download, signal: AbortSignal): Promise<void> {
  const { id, userId, withoutLargePictures } = download;
  const at = Date.now();
  await changeDownload(id, { status: "downloading" });
  const manifest = await bringEdition(download, signal);
  const { guide, edition, game, extras } = manifest;
  await withRetries(signal, () =>
    keepAppOffline(guide.hasMaps).catch((error: unknown) => {
      throw storedFiles.isFull(error) ? noRoom(0) : error;
    }),
  );
  if (guide.achievementCount > 0) {
    const earned = { ...savedProgress(userId, guide.id), staleTime: 0 };
    await withRetries(signal, () => queryClient.fetchQuery(earned));
  }
  const bytes = await sizeOf(manifest, withoutLargePictures);
  const copy: Copy = { edition, bytes, game: game.edition, withoutLargePictures };
  if (extras) {
    const free = await sizeOf({ ...manifest, extras: null }, withoutLargePictures);
    copy.extras = { edition: extras.edition, bytes: bytes - free, at };
  }
  if (signal.aborted) return;
  await changeDownload(id, { guide, copy, status: "done", failure: null });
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
