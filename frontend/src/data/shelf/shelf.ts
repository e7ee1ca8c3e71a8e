import type { ImportInput, ImportResult, Shelf, ShelfStatus } from "@ggr/domain/api/shelf";
import type { Guide } from "@ggr/domain/content/guide";
import { guideEntry } from "@ggr/domain/guides/guideOrder";
import type { UseQueryResult } from "@tanstack/react-query";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import type { RowSource } from "../listing/rowSource";
import { useUserId } from "../session/session";

export const GAME_SOURCE: RowSource<Guide> = {
  route: "GET /api/games",
  sort: "title",
  entryOf: (game) => guideEntry(game, "title"),
};

export function useShelf(): UseQueryResult<Shelf> {
  return usePersonalQuery("GET /api/shelf", {}, { keep: true, enabled: useUserId() !== null });
}

/** Puts a game on a shelf, or with null takes it off. Settles once the shelf shows it. */
export async function shelve(id: string, status: ShelfStatus | null): Promise<void> {
  const params = { id };
  if (status) await api("PUT /api/shelf/:id", { params, body: { status } });
  else await api("DELETE /api/shelf/:id", { params });
  await refresh("GET /api/shelf");
}

/** Unlike moving it back, this leaves no choice that later imports would keep to. */
export async function undoShelving(id: string): Promise<void> {
  await api("POST /api/shelf/:id/undo", { params: { id } });
  await refresh("GET /api/shelf");
}

export function previewImport(body: ImportInput): Promise<ImportResult> {
  return api("POST /api/shelf/preview-import", { body });
}

export async function importLibrary(steamId: string): Promise<ImportResult> {
  const result = await api("POST /api/shelf/import", { body: { profile: steamId } });
  await refresh("GET /api/shelf");
  return result;
}

export async function undoImport(): Promise<void> {
  await api("POST /api/shelf/undo-import");
  await refresh("GET /api/shelf");
}
