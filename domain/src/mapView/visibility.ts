import type { Category, Floor, GameMap } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import type { FoundMode, MapView } from "./view";

/** All that decides which markers a player sees. */
export interface MarkerFilter {
  floorId: string;
  hiddenCategories: ReadonlySet<string>;
  foundMode: FoundMode;
  /** Marker ids. They stand in for the choice of categories, so even a hidden one's are shown. */
  only?: ReadonlySet<string>;
  /** Marker ids that lie further on. One that is ticked, or asked for in `only`, is not veiled. */
  veiled?: ReadonlySet<string>;
}

/** Why a marker is not shown. Where several hold, the first here is given. */
export type Hindrance = "veiled" | "found" | "category" | "floor";

/** Null for a marker that is shown. */
export type VisibilityRule = (marker: number) => Hindrance | null;

/**
 * The one rule for which markers are visible. The canvas, the count, the list and the search all
 * go by it, so a new condition needs only a field in `MarkerFilter` and a line here.
 */
export function visibilityRule(
  table: MarkerTable,
  ticked: Uint8Array,
  filter: MarkerFilter,
): VisibilityRule {
  const { floorIds, categoryIds, floor, category } = table;
  const only = filter.only && placesIn(table, filter.only);
  const veiled = !only && filter.veiled?.size ? placesIn(table, filter.veiled) : undefined;
  const hidden = categoryIds.map((id) => filter.hiddenCategories.has(id));
  const hidesFound = filter.foundMode === "hide";
  const shownFloor = floorIds.indexOf(filter.floorId);
  return (marker) => {
    if (veiled?.has(marker) && ticked[marker] === 0) return "veiled";
    if (hidesFound && ticked[marker] === 1) return "found";
    if (only ? !only.has(marker) : hidden[category[marker]!]) return "category";
    return floor[marker] === shownFloor ? null : "floor";
  };
}

const placed = new WeakMap<ReadonlySet<string>, { table: MarkerTable; places: Set<number> }>();

/** The indexes of those of these markers that the table has. */
export function placesIn(table: MarkerTable, ids: ReadonlySet<string>): ReadonlySet<number> {
  const held = placed.get(ids);
  if (held?.table === table) return held.places;
  const places = new Set(Array.from(ids, (id) => table.indexOf(id)));
  places.delete(-1);
  if (ids.size > 0) placed.set(ids, { table, places });
  return places;
}

export function floorOf({ floors, openingFloorId }: GameMap, floorId: string | null): Floor {
  const named = (wanted?: string | null): Floor | undefined =>
    floors.find(({ id }) => id === wanted);
  return named(floorId) ?? named(openingFloorId) ?? floors[0]!;
}

/** The player's choices, and the editor's where the player has made none. */
export function filterOf(map: GameMap, view: MapView): MarkerFilter {
  const chosen = new Set(view.shownCategoryIds);
  const atFirst = map.categories.filter(
    ({ id, hiddenAtFirst }) => hiddenAtFirst && !chosen.has(id),
  );
  return {
    floorId: floorOf(map, view.floorId).id,
    hiddenCategories: new Set([...view.hiddenCategoryIds, ...atFirst.map(({ id }) => id)]),
    foundMode: view.foundMode,
  };
}

type CategoryChoices = Pick<MapView, "hiddenCategoryIds" | "shownCategoryIds">;

/** The choices after the player has switched these categories on or off. */
export function switched(
  view: CategoryChoices,
  categories: readonly Pick<Category, "id">[],
  shown: boolean,
): CategoryChoices {
  const ids = new Set(categories.map(({ id }) => id));
  const list = (before: string[], adds: boolean): string[] => [
    ...before.filter((id) => !ids.has(id)),
    ...(adds ? ids : []),
  ];
  return {
    hiddenCategoryIds: list(view.hiddenCategoryIds, !shown),
    shownCategoryIds: list(view.shownCategoryIds, shown),
  };
}
