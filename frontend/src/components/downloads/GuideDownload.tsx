import type { ReactElement } from "react";
import { useDownload } from "../../data/downloads/records";
import { DownloadRow } from "./DownloadRow";
import { LapseCard } from "./LapseCard";

/** On the overview: where this guide's download stands, if it has one. */
export function GuideDownload({ guideId }: { guideId: string }): ReactElement | null {
  const download = useDownload(guideId);
  if (!download) return null;
  return (
    <>
      <DownloadRow download={download} />
      {!!download.keepUntil && <LapseCard keepUntil={download.keepUntil} />}
    </>
  );
}
