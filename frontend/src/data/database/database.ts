import type { DatabaseEntry, DatabaseIndex, EntryLocation } from "@ggr/domain/api/database";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery, usePersonalQuery } from "../api/queries";

export function useDatabase(gameId: string): UseQueryResult<DatabaseIndex> {
  const params = { id: gameId };
  return useQuery(publicQuery("GET /api/games/:id/database", { params }, { keep: true }));
}

/** An item or a creature. */
export function useEntry(id: string): UseQueryResult<DatabaseEntry> {
  return useQuery(publicQuery("GET /api/entries/:id", { params: { id } }, { keep: true }));
}

/** With an empty id it loads nothing. */
export function useLocations(id: string): UseQueryResult<{ items: EntryLocation[] }> {
  return usePersonalQuery(
    "GET /api/entries/:id/locations",
    { params: { id } },
    { keep: true, enabled: !!id },
  );
}
