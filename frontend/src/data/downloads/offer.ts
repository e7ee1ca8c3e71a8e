import type { Manifest } from "@ggr/domain/api/downloads";
import { filesOf, listingsOf } from "@ggr/domain/downloads/layers";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "../api/client";
import { queryKeyOf } from "../api/queryKey";
import { inSlices } from "../inSlices";
import { useUserId } from "../session/session";
import { PACKING } from "./source";

export function fetchManifest(id: string, signal: AbortSignal): Promise<Manifest> {
  return api("GET /api/guides/:id/download", { params: { id } }, { ...PACKING, signal });
}

export async function sizeOf(manifest: Manifest, withoutLargePictures = false): Promise<number> {
  let total = 0;
  const files = filesOf(listingsOf(manifest), withoutLargePictures);
  await inSlices(files, ({ bytes }) => (total += bytes));
  return total;
}

export interface Offer {
  bytes: number;
  /** Those of `bytes` that can be left out. */
  largePictureBytes: number;
  hasExtras: boolean;
}

/** What a download of this game would hold now. */
export function useOffer(id: string): UseQueryResult<Offer> {
  return useQuery({
    queryKey: queryKeyOf("download offer", { id }, useUserId()),
    async queryFn({ signal }) {
      const manifest = await fetchManifest(id, signal);
      const bytes = await sizeOf(manifest);
      const largePictureBytes = bytes - (await sizeOf(manifest, true));
      return { bytes, largePictureBytes, hasExtras: !!manifest.extras };
    },
    gcTime: 0,
  });
}
