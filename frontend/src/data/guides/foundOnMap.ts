import type { MapRow } from "@ggr/domain/api/guides";
import { countFound } from "@ggr/domain/guides/mapRow";
import { useQuery } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import { useBenefit } from "../membership/entitlements";
import { foundWithin, useTicks } from "../progress/ticks";

/**
 * A map's markers without its locked extras, and how many of them the player has found. That is
 * undefined until it is known which exist, and on a map that is itself locked.
 */
export function useFoundOnMap(map: MapRow): { found: number | undefined; total: number } {
  const hasExtras = useBenefit("mapExtras", map.gameId);
  const enabled = useTicks(() => foundWithin(map.id).size > 0);
  const input = { params: { id: map.id } };
  const { data } = useQuery(
    publicQuery("GET /api/maps/:id/removed-markers", input, { keep: true, enabled }),
  );
  const uncounted = data && (hasExtras ? data.items : [...data.items, ...data.extraIds]);
  const found = useTicks(() =>
    enabled ? uncounted && countFound(foundWithin(map.id), uncounted) : 0,
  );
  if (hasExtras) return { found, total: map.markerCount };
  if (map.isExtra) return { found: undefined, total: map.markerCount };
  return { found, total: map.markerCount - map.extraMarkerCount };
}
