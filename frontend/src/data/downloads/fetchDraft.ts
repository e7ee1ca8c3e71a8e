import { storedFiles } from "../../platform/storedFiles";
import type { Draft } from "../../platform/storedFilesApi";
import { absoluteUrl } from "../api/client";
import { session$ } from "../session/session";

/** A slow connection may take as long as it needs, but not fall silent for this long. */
const STALL_MS = 10_000;

/** Fetches one of our server's addresses into a download's folder, as whoever is signed in. */
export async function fetchDraft(
  folder: string,
  url: string,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
): Promise<Draft> {
  const request = new AbortController();
  const stop = (): void => request.abort();
  let stall = setTimeout(stop, STALL_MS);
  signal.addEventListener("abort", stop);
  try {
    return await storedFiles.fetch(folder, {
      address: absoluteUrl(url),
      headers: url.startsWith("/api/") ? { Authorization: `Bearer ${session$.peek()?.token}` } : {},
      signal: request.signal,
      onBytes(bytes) {
        clearTimeout(stall);
        stall = setTimeout(stop, STALL_MS);
        onBytes(bytes);
      },
    });
  } finally {
    clearTimeout(stall);
    signal.removeEventListener("abort", stop);
  }
}
