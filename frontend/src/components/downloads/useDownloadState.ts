import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { cancelDownload } from "../../data/downloads/actions";
import { useOutdated } from "../../data/downloads/copySource";
import { useFetched } from "../../data/downloads/progress";
import { type Download, isPending } from "../../data/downloads/records";
import type { ColorName } from "../../theme/palettes";
import { sizeWords } from "./sizeWords";
import { useStartDownload } from "./useStartDownload";

export interface DownloadState {
  headline: string;
  detail: string;
  color: ColorName;
  /** From 0 to 1, while it is under way. */
  share?: number;
  action?: { label: string; run: () => void };
}

/** Where a download stands, in words, and the one thing to do about it. */
export function useDownloadState(download: Download): DownloadState {
  const { t } = useTranslation(["downloads", "common"]);
  const { id, guide, copy, status, failure } = download;
  const online = useOnline();
  const fetched = useFetched(id);
  const outdated = useOutdated(guide.id, copy);
  const start = useStartDownload();
  const run = (): void => start(guide);

  if (isPending(download)) {
    return {
      headline: t(copy ? "updating" : "downloading"),
      detail: fetched
        ? t("fetched", { bytes: sizeWords(fetched.bytes), total: sizeWords(fetched.total) })
        : t(online ? (status === "queued" ? "queued" : "starting") : "waitingForConnection"),
      color: "muted",
      share: fetched?.total ? fetched.bytes / fetched.total : 0,
      action: { label: t("common:cancel"), run: () => cancelDownload(download) },
    };
  }
  if (status === "failed") {
    return {
      headline: t(copy ? "updateFailed" : "failed"),
      detail: failure ?? "",
      color: "error",
      action: { label: t("common:retry"), run },
    };
  }
  const detail = sizeWords(copy?.bytes ?? 0);
  return outdated
    ? { headline: t("outdated"), detail, color: "limeText", action: { label: t("update"), run } }
    : { headline: t("done"), detail, color: "muted" };
}
