import type { Note } from "@ggr/domain/api/community";
import type { UseQueryResult } from "@tanstack/react-query";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import { useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";

export const notesShown = storedValue("notesShown", (stored) => stored !== false);

export function useNotes(id: string): UseQueryResult<{ items: Note[] }> {
  const options = { enabled: useUserId() !== null, keep: true };
  return usePersonalQuery("GET /api/maps/:id/notes", { params: { id } }, options);
}

export async function saveNote({ id, mapId, ...body }: Omit<Note, "updatedAt">): Promise<void> {
  await api("PUT /api/maps/:id/notes/:noteId", { params: { id: mapId, noteId: id }, body });
  void notesShown.set(true);
  await refresh("GET /api/maps/:id/notes");
}

export async function deleteNote({ id, mapId }: Pick<Note, "id" | "mapId">): Promise<void> {
  await api("DELETE /api/maps/:id/notes/:noteId", { params: { id: mapId, noteId: id } });
  await refresh("GET /api/maps/:id/notes");
}
