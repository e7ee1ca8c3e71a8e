import { hasBenefit } from "@ggr/domain/billing/benefits";
import type { Guide } from "@ggr/domain/content/guide";
import { reportFault } from "../../platform/crashReports";
import { randomId } from "../randomId";
import { useBenefit, useHoldings } from "../membership/entitlements";
import { bookOf } from "../progress/progress";
import { useUserId } from "../session/session";
import { dropDownloads, pruneIdle } from "./folders";
import { changeDownload, type Download, downloads, isPending } from "./records";

function enqueue(userId: string, guide: Guide): Promise<void> {
  const all = downloads.get();
  const known = all.find((one) => one.userId === userId && one.guide.id === guide.id);
  if (known && isPending(known)) return Promise.resolve();
  const fresh = { status: "queued", failure: null, keepUntil: null, expired: false } as const;
  if (known) return changeDownload(known.id, fresh);
  return downloads.set([...all, { id: randomId(), userId, guide, copy: null, ...fresh }]);
}

/** Queues a download, an update or another try. Gives false for a player who may not download. */
export function useEnqueue(): (guide: Guide) => Promise<boolean> {
  const userId = useUserId();
  const allowed = useBenefit("downloads");
  const { refetch } = useHoldings();
  return async (guide) => {
    if (!userId) return false;
    // The answer may not be in yet, or the member may have bought on another device.
    if (!allowed && !hasBenefit((await refetch()).data?.items ?? [], "downloads")) return false;
    await enqueue(userId, guide);
    return true;
  };
}

/** Takes a guide off the synced list. Copies on other devices stay. */
export async function unlist(userId: string, guideId: string): Promise<void> {
  await bookOf(userId).set("download", guideId, null);
}

export function deleteDownload({ id, userId, guide, copy }: Download): void {
  if (copy) unlist(userId, guide.id).catch(reportFault);
  dropDownloads((download) => download.id === id).catch(reportFault);
}

/** Stops a download. An update leaves the copy that was there. */
export function cancelDownload(download: Download): void {
  if (!download.copy) return deleteDownload(download);
  changeDownload(download.id, { status: "done", failure: null })
    .then(() => pruneIdle(download.id))
    .catch(reportFault);
}

export function deleteOthersDownloads(userId: string | null): void {
  dropDownloads((download) => download.userId !== userId).catch(reportFault);
}
