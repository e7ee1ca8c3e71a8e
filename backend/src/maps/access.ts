import type { GameMap } from "@ggr/domain/content/map";
import type { Viewer } from "../http/viewer";
import { viewerHas } from "../billing/entitlements";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";

/** Whether this viewer gets a game's extras: the maps and categories marked `isExtra`. */
export function getsExtras(
  context: Context,
  viewer: Viewer | null,
  gameId: string,
): Promise<boolean> {
  return viewerHas(context, viewer, "mapExtras", gameId);
}

export function locked(): Refusal {
  return new Refusal(403, "locked", "This needs Map Explorer or this game's Map Pass.");
}

/** Refuses a viewer who may not open the map. Otherwise gives the categories withheld from them. */
export async function withheldCategories(
  context: Context,
  viewer: Viewer | null,
  map: GameMap,
): Promise<string[]> {
  const extras = map.categories.filter(({ isExtra }) => isExtra).map(({ id }) => id);
  if (!map.isExtra && extras.length === 0) return [];
  if (await getsExtras(context, viewer, map.gameId)) return [];
  if (map.isExtra) throw locked();
  return extras;
}
