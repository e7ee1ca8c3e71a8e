import type { NewMarker, Submission } from "@ggr/domain/api/community";
import type { RejectionInput } from "@ggr/domain/community/inputs";
import type { Marker } from "@ggr/domain/content/map";
import i18next from "i18next";
import { useRef, useState } from "react";
import { draftPhotos } from "../forms/drafts";
import { uploadPhoto } from "../forms/photos";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import { useUserId } from "../session/session";
import { refreshReviewed } from "./verdicts";
import { type Paged, usePaged } from "../api/pagedQuery";

interface ChosenPhoto {
  /** For `PhotoField`. */
  field: {
    value: string | null;
    onChange(uri: string | null): void;
    onChoosing(chosen: Promise<boolean>): void;
  };
  /** The photo, once any that is being chosen is ready. Rejects when that one cannot be read. */
  ready(): Promise<string | null>;
}

export function useChosenPhoto(mapId: string): ChosenPhoto {
  const photos = draftPhotos(useUserId() ?? "");
  const [value, setValue] = useState(photos.get(mapId) ?? null);
  const choosing = useRef<Promise<boolean> | null>(null);
  return {
    field: {
      value,
      onChange(uri) {
        choosing.current = null;
        photos.set(mapId, uri);
        setValue(uri);
      },
      onChoosing(chosen) {
        choosing.current = chosen;
        void chosen.then(() => {
          if (choosing.current === chosen) choosing.current = null;
        });
      },
    },
    async ready() {
      if ((await choosing.current) === false)
        throw new Error(i18next.t("community:marker.noPhoto"));
      return photos.get(mapId) ?? null;
    },
  };
}

export function useOwnSubmissions(): Paged<Submission> {
  return usePaged(useUserId(), "GET /api/me/markers", {}, { keep: true });
}

export function useReviewQueue(status: "pending" | "approved"): Paged<Submission> {
  return usePaged(useUserId(), "GET /api/review/markers", { query: { status } });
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
    "GET /api/me/verdicts",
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

export async function withdrawMarker(id: string): Promise<void> {
  await api("DELETE /api/me/markers/:id", { params: { id } });
  await refreshSubmissions();
}

export async function approveMarker(id: string): Promise<void> {
  await api("POST /api/review/markers/:id/approve", { params: { id } }).finally(refreshSubmissions);
  refreshReviewed();
}

/** Rejects a pending marker, or takes an approved one off its map. */
export async function turnDownMarker({ id, status }: Marker, body: RejectionInput): Promise<void> {
  const step = status === "approved" ? "remove" : "reject";
  await api(`POST /api/review/markers/:id/${step}`, { params: { id }, body }).finally(
    refreshSubmissions,
  );
  refreshReviewed();
}
