import type { ListedFile } from "@ggr/domain/downloads/parts";
import JSZip from "jszip";
import { api } from "../api/client";

/** A slow connection may take as long as it needs, but not fall silent for this long. */
const STALL_MS = 10_000;

/** Gives those of the files that arrived whole: the zip's checksums hold, and the sizes match. */
export async function fetchPart(
  guideId: string,
  files: readonly ListedFile[],
  signal: AbortSignal,
  onShare: (share: number) => void,
): Promise<[name: string, contents: Uint8Array][]> {
  const request = new AbortController();
  const stop = (): void => request.abort();
  let stall = setTimeout(stop, STALL_MS);
  signal.addEventListener("abort", stop);
  const reply: unknown = await api(
    "POST /api/guides/:id/download/part",
    { params: { id: guideId }, body: { names: files.map(({ name }) => name) } },
    {
      responseType: "arraybuffer",
      timeout: 0,
      signal: request.signal,
      onDownloadProgress({ progress = 0 }) {
        clearTimeout(stall);
        stall = setTimeout(stop, STALL_MS);
        onShare(progress);
      },
    },
  ).finally(() => {
    clearTimeout(stall);
    signal.removeEventListener("abort", stop);
  });

  const zip = await JSZip.loadAsync(reply as ArrayBuffer, { checkCRC32: true });
  const whole: [string, Uint8Array][] = [];
  for (const { name, bytes } of files) {
    const contents = await zip.file(name)?.async("uint8array");
    if (contents?.length === bytes) whole.push([name, contents]);
  }
  return whole;
}
