import type { Guide } from "@ggr/domain/content/guide";
import { session$, useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";

const STATUSES = ["queued", "downloading", "done", "failed"] as const;

/** One account's download of one guide. Files are in storedFiles; this list says which count. */
export interface Download {
  /** Also the name of its folder. */
  id: string;
  userId: string;
  /** As it was when downloaded, for the overview offline. */
  guide: Guide;
  /** Of the latest attempt. An update that is under way or has failed still has its `copy`. */
  status: (typeof STATUSES)[number];
  /** Why it failed, in words for the player. */
  failure: string | null;
  /** The whole edition that can be read. */
  copy: { edition: string; bytes: number } | null;
  /** After a lapse, when reading ends, in milliseconds since 1970. */
  keepUntil: number | null;
  /** Past `keepUntil`: out of sight, until the server confirms the lapse or reports a renewal. */
  expired: boolean;
}

function isDownload(value: unknown): value is Download {
  const { id, userId, guide, status, copy } = Object(value) as Download;
  return (
    [id, userId, guide?.id, guide?.title].every((text) => typeof text === "string") &&
    STATUSES.includes(status) &&
    (copy === null || (typeof copy?.edition === "string" && typeof copy.bytes === "number"))
  );
}

/** Of every account that has used this device. */
export const downloads = storedValue("downloads", (stored) =>
  Array.isArray(stored) ? stored.filter(isDownload) : [],
);

export function findDownload(id: string): Download | undefined {
  return downloads.get().find((download) => download.id === id);
}

export function changeDownload(id: string, change: Partial<Download>): Promise<void> {
  return downloads.set(downloads.get().map((one) => (one.id === id ? { ...one, ...change } : one)));
}

export function isPending({ status }: Download): boolean {
  return status === "queued" || status === "downloading";
}

/** The downloads of whoever is signed in. A guest has none. */
export function ownDownloads(): Download[] {
  const userId = session$.peek()?.userId;
  return downloads.get().filter((download) => download.userId === userId && !download.expired);
}

export function useOwnDownloads(): Download[] {
  useUserId();
  downloads.useValue();
  return ownDownloads();
}

export function ownDownload(guideId: string): Download | undefined {
  return ownDownloads().find(({ guide }) => guide.id === guideId);
}

export function useDownload(guideId: string): Download | undefined {
  useOwnDownloads();
  return ownDownload(guideId);
}

export function copyBytes(list: readonly Download[]): number {
  return list.reduce((sum, { copy }) => sum + (copy?.bytes ?? 0), 0);
}
