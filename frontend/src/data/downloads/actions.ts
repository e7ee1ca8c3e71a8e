import { hasBenefit } from "@ggr/domain/billing/benefits";
import type { Guide } from "@ggr/domain/content/guide";
import { reportFault } from "../../platform/crashReports";
import { randomId } from "../randomId";
import { useBenefit, useHoldings } from "../membership/entitlements";
import { useUserId } from "../session/session";
import { dropDownloads, pruneIdle } from "./folders";
import { changeDownload, type Download, downloads, isPending } from "./records";

function enqueue(userId: string, guide: Guide, withoutLargePictures?: boolean): Promise<void> {
  const all = downloads.get();
  const known = all.find((one) => one.userId === userId && one.guide.id === guide.id);
  if (known && isPending(known)) return Promise.resolve();
  const fresh = {
    withoutLargePictures,
    status: "queued",
    failure: null,
    keepUntil: null,
    expired: false,
  } as const;
  if (known) return changeDownload(known.id, fresh);
  return downloads.set([...all, { id: randomId(), userId, guide, copy: null, ...fresh }]);
}

export interface Starter {
  /** Whether the player has Premium or Legend. */
  isAllowed(): Promise<boolean>;
  /** Queues a download, an update or another try. */
  start(guide: Guide, withoutLargePictures?: boolean): void;
}

export function useStarter(): Starter {
  const userId = useUserId();
  const allowed = useBenefit("downloads");
  const { refetch } = useHoldings();
  return {
    // The answer may not be in yet, or the member may have bought on another device.
    isAllowed: async () =>
      !!userId && (allowed || hasBenefit((await refetch()).data?.items ?? [], "downloads")),
    start(guide, withoutLargePictures) {
      if (userId) enqueue(userId, guide, withoutLargePictures).catch(reportFault);
    },
  };
}

export function deleteDownload({ id }: Download): void {
  dropDownloads((download) => download.id === id).catch(reportFault);
}

/** Stops a download. An update leaves the copy that was there. */
export function cancelDownload(download: Download): void {
  if (!download.copy) return deleteDownload(download);
  const { withoutLargePictures } = download.copy;
  changeDownload(download.id, { status: "done", failure: null, withoutLargePictures })
    .then(() => pruneIdle(download.id))
    .catch(reportFault);
}

export function deleteOthersDownloads(userId: string | null): void {
  dropDownloads((download) => download.userId !== userId).catch(reportFault);
}
