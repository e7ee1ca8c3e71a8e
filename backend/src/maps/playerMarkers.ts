import type { Marker } from "@ggr/domain/content/map";
import type { Viewer } from "../accounts/sessions";
import type { Context } from "../context";

/**
 * The markers that players added to a map, in a fixed order: approved ones for everyone, and the
 * viewer's own pending ones. Their ids are `childId(mapId, …)`, like any marker's.
 */
export async function playerMarkers(
  _context: Context,
  _viewer: Viewer | null,
  _mapId: string,
): Promise<Marker[]> {
  return [];
}
