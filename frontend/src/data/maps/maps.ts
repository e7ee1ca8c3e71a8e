import type { MarkerDetail, PackedMarkers } from "@ggr/domain/api/maps";
import type { GameMap, MapShapes } from "@ggr/domain/content/map";
import { isSamePacking, MarkerTable } from "@ggr/domain/map/markerTable";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { ApiError } from "../api/client";
import { personalQuery, publicQuery, refresh, usePersonalQuery } from "../api/queries";
import { queryClient } from "../api/queryClient";
import { session$, useUserId } from "../session/session";

const KEPT = { keep: true };

function mapQuery(id: string): UseQueryOptions<GameMap> {
  return publicQuery("GET /api/maps/:id", { params: { id } }, KEPT);
}

function markersQuery(userId: string | null, id: string): UseQueryOptions<PackedMarkers> {
  return {
    ...personalQuery(userId, "GET /api/maps/:id/marker-table", { params: { id } }, KEPT),
    structuralSharing: (held, fresh) => (isSamePacking(held, fresh) ? held : fresh),
  };
}

function shapesQuery(userId: string | null, id: string): UseQueryOptions<MapShapes> {
  return personalQuery(userId, "GET /api/maps/:id/shapes", { params: { id } }, KEPT);
}

const tables = new WeakMap<PackedMarkers, MarkerTable>();

/** Every screen that reads a map shares one table. */
function tableOf(packed: PackedMarkers): MarkerTable {
  if (!tables.has(packed)) tables.set(packed, new MarkerTable(packed));
  return tables.get(packed)!;
}

export function useGameMap(id: string): UseQueryResult<GameMap> {
  return useQuery(mapQuery(id));
}

export function useGameMaps(gameId: string): UseQueryResult<{ items: GameMap[] }> {
  return useQuery(publicQuery("GET /api/games/:id/maps", { params: { id: gameId } }, KEPT));
}

export function useMarkerTable(mapId: string, enabled = true): UseQueryResult<MarkerTable> {
  return useQuery({ ...markersQuery(useUserId(), mapId), select: tableOf, enabled });
}

export function useMapShapes(mapId: string): UseQueryResult<MapShapes> {
  return useQuery(shapesQuery(useUserId(), mapId));
}

export function useMarkerDetail(id: string | null): UseQueryResult<MarkerDetail> {
  const input = { params: { id: id ?? "" } };
  return usePersonalQuery("GET /api/markers/:id", input, { enabled: id !== null });
}

/** The error of a map or marker that needs Map Explorer or a Map Pass. */
export function isLocked(error: unknown): boolean {
  return error instanceof ApiError && error.code === "locked";
}

/** Starts the map's reads side by side, ahead of its screen. */
export function prefetchMap(id: string): void {
  const userId = session$.peek()?.userId ?? null;
  void queryClient.prefetchQuery(mapQuery(id));
  void queryClient.prefetchQuery(markersQuery(userId, id));
  void queryClient.prefetchQuery(shapesQuery(userId, id));
}

/** For when what the player may see has changed: a purchase, or an approved marker. */
export function refreshMaps(): Promise<void> {
  return refresh(
    "GET /api/maps/:id/marker-table",
    "GET /api/maps/:id/shapes",
    "GET /api/markers/:id",
    "GET /api/games/:id/checklists",
    "GET /api/checklists/:id",
  );
}
