import type { GameMap, Marker } from "@ggr/domain/content/map";
import type { Viewer } from "../accounts/sessions";
import { submittedMarkers } from "../community/mapMarkers";
import type { Context } from "../context";

/**
 * The markers that players added to a map, in a fixed order: approved ones for everyone, and the
 * viewer's own pending ones. Their ids are `childId(mapId, …)`, like any marker's.
 */
export async function playerMarkers(
  { db }: Context,
  viewer: Viewer | null,
  map: GameMap,
): Promise<Marker[]> {
  const approved = await submittedMarkers(db, map);
  return viewer ? approved.concat(await submittedMarkers(db, map, viewer.id)) : approved;
}
