import type { Category, GameMap, Marker } from "../content/map";
import type { Errand } from "../content/playthrough";

type Named = Pick<Marker, "id" | "title" | "categoryId">;

export function categoryOf(map: GameMap, marker: Pick<Named, "categoryId">): Category | undefined {
  return map.categories.find(({ id }) => id === marker.categoryId);
}

/** Everyone is sent this, so it holds nothing of a marker that has to be paid for. */
export function markerErrand(map: GameMap, marker: Named, pageId: string | null): Errand {
  const category = categoryOf(map, marker);
  const isExtra = map.isExtra || !!category?.isExtra;
  const text = isExtra ? (category?.name ?? map.name) : marker.title;
  return { tickId: marker.id, stepId: null, text, tags: [], pageId, isExtra };
}
