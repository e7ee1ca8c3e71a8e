import { countFound } from "@ggr/domain/guides/mapRow";
import { useQuery } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import { foundWithin, useTicks } from "../progress/ticks";

/** How many of a map's markers the player has found; undefined until it is known which exist. */
export function useFoundOnMap(mapId: string): number | undefined {
  const enabled = useTicks(() => foundWithin(mapId).size > 0);
  const input = { params: { id: mapId } };
  const { data: removed } = useQuery(
    publicQuery("GET /api/maps/:id/removed-markers", input, { keep: true, enabled }),
  );
  return useTicks(() => (enabled ? removed && countFound(foundWithin(mapId), removed.items) : 0));
}
