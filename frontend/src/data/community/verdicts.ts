import type { Marker } from "@ggr/domain/content/map";
import { useQuery } from "@tanstack/react-query";
import { api } from "../api/client";
import { personalQuery, refresh } from "../api/queries";
import { useUserId } from "../session/session";

const ASK_EVERY_MS = 60_000;

/** Verdicts on the member's markers that they have not been shown. */
export function useUnseenVerdicts(): Marker[] | undefined {
  const userId = useUserId();
  return useQuery({
    ...personalQuery(userId, "GET /api/me/verdicts", {}, { enabled: userId !== null }),
    refetchInterval: ({ state }) => (state.data?.moreToCome ? ASK_EVERY_MS : false),
  }).data?.items;
}

/** Reads again all that a verdict changes. */
export function refreshReviewed(): void {
  // Not imported above, as the first bundle holds no map code.
  import("../maps/maps").then(
    ({ refreshMaps }) => refreshMaps(),
    () => {},
  );
  void refresh(
    "GET /api/me/markers",
    "GET /api/maps/:id/pending-markers",
    "GET /api/maps/:id",
    "GET /api/games/:id/maps",
  );
}

export async function markSeen(verdicts: Marker[]): Promise<void> {
  refreshReviewed();
  await api("POST /api/me/verdicts/seen", { body: { ids: verdicts.map(({ id }) => id) } });
  await refresh("GET /api/me/verdicts");
}
