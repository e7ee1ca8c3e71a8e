import type { GameMap } from "../content/map";
import { ownerOf } from "../ids";

/** How many of these markers each map holds, in the order in which the maps first come up. */
export function countByMap(markerIds: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const mapId of markerIds.map(ownerOf)) counts.set(mapId, (counts.get(mapId) ?? 0) + 1);
  return counts;
}

/**
 * The map to open for these markers: that of the first one left to find, or else of the first.
 * Without any, it is the game's first. A locked map is chosen only where there is no other.
 */
export function mapToOpen(
  maps: readonly Pick<GameMap, "id" | "isExtra">[],
  markerIds: readonly string[],
  player: { hasExtras: boolean; isFound(id: string): boolean },
): string | undefined {
  const open = maps.filter(({ isExtra }) => player.hasExtras || !isExtra).map(({ id }) => id);
  const reachable = markerIds.filter((id) => open.includes(ownerOf(id)));
  const marker = reachable.find((id) => !player.isFound(id)) ?? reachable[0];
  return marker ? ownerOf(marker) : (open[0] ?? maps[0]?.id);
}
