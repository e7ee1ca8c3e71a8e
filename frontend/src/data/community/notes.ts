import type { Note } from "@ggr/domain/api/community";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import { useUserId } from "../session/session";

export function useNotes(id: string): Note[] | undefined {
  const options = { enabled: useUserId() !== null, keep: true };
  return usePersonalQuery("GET /api/maps/:id/notes", { params: { id } }, options).data?.items;
}

export async function saveNote({ id, mapId, ...body }: Omit<Note, "updatedAt">): Promise<void> {
  await api("PUT /api/maps/:id/notes/:noteId", { params: { id: mapId, noteId: id }, body });
  await refresh("GET /api/maps/:id/notes");
}

export async function deleteNote({ id, mapId }: Pick<Note, "id" | "mapId">): Promise<void> {
  await api("DELETE /api/maps/:id/notes/:noteId", { params: { id: mapId, noteId: id } });
  await refresh("GET /api/maps/:id/notes");
}
