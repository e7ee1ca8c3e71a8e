import type { NewMarker, Submission } from "@ggr/domain/api/community";
import type { RejectionInput } from "@ggr/domain/community/inputs";
import type { Marker } from "@ggr/domain/content/map";
import { useState } from "react";
import { uploadPhoto } from "../forms/photos";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import { refreshMaps } from "../maps/maps";
import { useUserId } from "../session/session";
import { type Paged, usePaged } from "../api/pagedQuery";

/** A chosen photo is a temporary file, so it is remembered only while the app runs. */
const chosenPhotos = new Map<string, string | null>();

export function useChosenPhoto(mapId: string): [string | null, (uri: string | null) => void] {
  const key = `${useUserId()} ${mapId}`;
  const [photo, setPhoto] = useState(chosenPhotos.get(key) ?? null);
  const choose = (uri: string | null): void => {
    chosenPhotos.set(key, uri);
    setPhoto(uri);
  };
  return [photo, choose];
}

export function useOwnSubmissions(): Paged<Submission> {
  return usePaged(useUserId(), "GET /api/me/markers", {}, { keep: true });
}

export function useReviewQueue(): Paged<Submission> {
  return usePaged(useUserId(), "GET /api/review/markers", {});
}

export function usePendingMarkers(id: string): Marker[] | undefined {
  const options = { enabled: useUserId() !== null };
  return usePersonalQuery("GET /api/maps/:id/pending-markers", { params: { id } }, options).data
    ?.items;
}

function refreshSubmissions(): Promise<void> {
  return refresh(
    "GET /api/maps/:id/pending-markers",
    "GET /api/me/markers",
    "GET /api/review/markers",
  );
}

export async function submitMarker(
  mapId: string,
  marker: Omit<NewMarker, "imageUrl">,
  photo: string | null,
): Promise<void> {
  const imageUrl = photo && (await uploadPhoto(photo));
  await api("POST /api/maps/:id/markers", { params: { id: mapId }, body: { ...marker, imageUrl } });
  await refreshSubmissions();
}

export async function approveMarker(id: string): Promise<void> {
  await api("POST /api/review/markers/:id/approve", { params: { id } }).finally(refreshSubmissions);
  void refreshMaps();
  void refresh("GET /api/maps/:id", "GET /api/games/:id/maps");
}

export async function rejectMarker(id: string, body: RejectionInput): Promise<void> {
  await api("POST /api/review/markers/:id/reject", { params: { id }, body }).finally(
    refreshSubmissions,
  );
}
