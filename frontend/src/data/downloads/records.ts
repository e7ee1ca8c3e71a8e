import type { Guide } from "@ggr/domain/content/guide";
import i18next from "i18next";
import { session$, useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";

const STATUSES = ["queued", "downloading", "done", "failed"] as const;

/** A whole edition that can be read. Each edition that it names has a manifest in its folder. */
export interface Copy {
  /** Of its pages. */
  edition: string;
  bytes: number;
  /** The edition of all else. A copy that release 0.1.0 made has pages only. */
  game?: string;
  /** `bytes` is their part of the whole, and `at` when the server granted them. */
  extras?: { edition: string; bytes: number; at: number };
  withoutLargePictures?: boolean;
  /** The server has been heard to offer another edition. */
  outdated?: boolean;
}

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
  /** What the player chose for the latest attempt. */
  withoutLargePictures?: boolean;
  copy: Copy | null;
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

/** A download that can be read. */
export type Readable = Download & { copy: Copy };

export function isReadable(download: Download | undefined): download is Readable {
  return !!download?.copy;
}

export function findDownload(id: string): Download | undefined {
  return downloads.get().find((download) => download.id === id);
}

export function changeDownload(id: string, change: Partial<Download>): Promise<void> {
  return downloads.set(downloads.get().map((one) => (one.id === id ? { ...one, ...change } : one)));
}

export function changeCopy({ id, copy }: Readable, change: Partial<Copy>): Promise<void> {
  return changeDownload(id, { copy: { ...copy, ...change } });
}

/** Offers "Try again", which fetches just what is missing. */
export function noteDamage({ id, copy }: Readable): void {
  const now = findDownload(id);
  if (now?.status !== "done" || now.copy !== copy) return;
  void changeDownload(id, { status: "failed", failure: i18next.t("downloads:damaged") });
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
