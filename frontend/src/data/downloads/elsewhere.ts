import { progress } from "../progress/progress";
import { useProgressVersion } from "../progress/useProgress";
import { useOwnDownloads } from "./records";

/** Ids of the guides on the member's synced list that are not on this device. */
export function useDownloadedElsewhere(): string[] {
  useProgressVersion();
  const here = new Set(useOwnDownloads().map(({ guide }) => guide.id));
  return [...progress().within("download").keys()].filter((id) => !here.has(id)).sort();
}
