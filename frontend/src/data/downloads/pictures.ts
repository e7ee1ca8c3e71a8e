import { pictureFile } from "@ggr/domain/downloads/parts";
import { gameOf } from "@ggr/domain/ids";
import { useEffect, useState } from "react";
import { storedFiles } from "../../platform/storedFiles";
import { absoluteUrl, http } from "../api/client";
import { isReadable, noteDamage, ownDownload, ownDownloads, useOwnDownloads } from "./records";

// An address is always the same picture, so even an outdated copy is asked before the server.

async function firstStored<Found>(
  url: string,
  read: (folder: string, name: string) => Promise<Found | null>,
): Promise<Found | null> {
  const name = pictureFile(url);
  if (!name) return null;
  for (const { id } of ownDownloads().filter(isReadable)) {
    const found = await read(id, name).catch(() => null);
    if (found) return found;
  }
  return null;
}

/** A page's picture as the frame takes it. */
export async function pagePicture(guideId: string, url: string): Promise<string | Blob> {
  const download = ownDownload(guideId);
  const stored = await firstStored(url, storedFiles.picture);
  if (!stored && isReadable(download) && !download.copy.outdated) noteDamage(download);
  return stored ?? absoluteUrl(url);
}

/** A tile or an icon for the map to draw. */
export async function pictureBytes(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const stored = await firstStored(url, storedFiles.bytes);
  if (stored) return stored.slice().buffer;
  return (await http.get<ArrayBuffer>(url, { responseType: "arraybuffer", signal })).data;
}

/** Whether a floor's game was downloaded without its finer tiles. */
export function lacksLargePictures(tileUrlTemplate: string): boolean {
  const mapId = decodeURIComponent(tileUrlTemplate.split("/")[3] ?? "");
  return !!ownDownload(gameOf(mapId))?.copy?.withoutLargePictures;
}

/** The address to show a picture from. Undefined for the moment that downloads are looked through. */
export function usePictureAddress(url: string): string | undefined {
  const copies = useOwnDownloads().filter(isReadable);
  const mayBeStored = copies.length > 0 && !!pictureFile(url);
  const held = copies.map(({ id, copy }) => `${id} ${copy.game}`).join();
  const [found, setFound] = useState<{ url: string; address: string }>();

  useEffect(() => {
    if (!mayBeStored) return;
    let wanted = true;
    void firstStored(url, storedFiles.picture).then((stored) => {
      if (!wanted) return;
      const address = stored ?? absoluteUrl(url);
      setFound({
        url,
        address: typeof address === "string" ? address : URL.createObjectURL(address),
      });
    });
    return () => void (wanted = false);
  }, [url, mayBeStored, held]);
  useEffect(() => {
    if (found?.address.startsWith("blob:")) return () => URL.revokeObjectURL(found.address);
  }, [found]);

  if (!mayBeStored) return absoluteUrl(url);
  return found?.url === url ? found.address : undefined;
}
