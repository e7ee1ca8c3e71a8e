import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { cancelDownload } from "../../data/downloads/actions";
import { useFetched } from "../../data/downloads/progress";
import { type Download, isPending } from "../../data/downloads/records";
import { useEditionCheck } from "../../data/downloads/source";
import type { ColorName } from "../../theme/palettes";
import { sizeWords } from "./sizeWords";
import type { DownloadStart } from "./useStartDownload";

export interface DownloadState {
  headline: string;
  detail: string;
  color: ColorName;
  /** From 0 to 1, while it is under way. */
  share?: number;
  action?: { label: string; run: () => void };
}

/** Where a download stands, in words, and the one thing to do about it. */
export function useDownloadState(download: Download, start: DownloadStart): DownloadState {
  const { t } = useTranslation(["downloads", "common"]);
  const { id, guide, copy, status, failure } = download;
  const online = useOnline();
  const fetched = useFetched(id);
  useEditionCheck(download);
  const run = (): void => start.again(download);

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
  const size = sizeWords(copy?.bytes ?? 0);
  const choose = (): void => start.choose(guide);
  if (!copy?.game) {
    const action = { label: t("getTheRest"), run: choose };
    return { headline: t("pagesOnly"), detail: size, color: "limeText", action };
  }
  const detail = copy.withoutLargePictures ? t("sizeWithoutLarge", { size }) : size;
  if (copy.outdated) {
    const action = { label: t("update"), run };
    return { headline: t("outdated"), detail, color: "limeText", action };
  }
  const action = copy.withoutLargePictures ? { label: t("getTheRest"), run: choose } : undefined;
  return { headline: t("done"), detail, color: "muted", action };
}
