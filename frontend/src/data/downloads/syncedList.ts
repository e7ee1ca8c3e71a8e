import { bookOf, progress } from "../progress/progress";
import { useProgressVersion } from "../progress/useProgress";
import { type Download, isReadable, useOwnDownloads } from "./records";

// Each copy has a record of its own, so that one device's deletion leaves another's listed.
// Release 0.1.0 had one for all copies, under the guide's bare id.

const keyOf = ({ id, guide }: Download): string => `${guide.id}@${id}`;
const guideOf = (key: string): string => key.split("@")[0]!;

/** Lists the copies that never have been. One that the player took off the list stays off. */
export async function listCopies(own: readonly Download[]): Promise<void> {
  for (const download of own.filter(isReadable)) {
    const book = bookOf(download.userId);
    await book.store.loaded;
    if (!book.record("download", keyOf(download)))
      await book.set("download", keyOf(download), true);
  }
}

export async function unlistCopy(download: Download): Promise<void> {
  const book = bookOf(download.userId);
  await book.store.loaded;
  const keys = [keyOf(download), download.guide.id].filter((key) => book.get("download", key));
  if (keys.length > 0) await book.set("download", keys, null);
}

/** Takes a guide off the list, as for a device that is gone. No copy is deleted. */
export function unlist(userId: string, guideId: string): Promise<void> {
  const book = bookOf(userId);
  const keys = [...book.within("download").keys()].filter((key) => guideOf(key) === guideId);
  return book.set("download", keys, null);
}

/** Ids of the guides on the member's synced list that are not on this device. */
export function useDownloadedElsewhere(): string[] {
  useProgressVersion();
  const here = new Set(useOwnDownloads().map(({ guide }) => guide.id));
  const listed = new Set([...progress().within("download").keys()].map(guideOf));
  return [...listed].filter((id) => !here.has(id)).sort();
}
