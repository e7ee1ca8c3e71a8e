import { countFound } from "@ggr/domain/guides/mapRow";
import { useQuery } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import { useProgress } from "../progress/useProgress";

/** How many of a map's markers the player has found; undefined until it is known which exist. */
export function useFoundCount(mapId: string): number | undefined {
  const enabled = useProgress((book) => book.within("found", mapId).size > 0);
  const input = { params: { id: mapId } };
  const { data: removed } = useQuery(
    publicQuery("GET /api/maps/:id/removed-markers", input, { keep: true, enabled }),
  );
  return useProgress((book) =>
    enabled ? removed && countFound(book.within("found", mapId), removed.items) : 0,
  );
}
