import type { HitOf } from "../api/search";
import { inChunks, type Work } from "../chunks";
import type { GameMap } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import { foldTitles } from "../mapView/nameSearch";
import type { Horizon, Story } from "../spoilers/horizon";

const MOST_IDS = 100;

/** One map's markers, gathered by name. */
export interface MarkerNames {
  map: Pick<GameMap, "id" | "categories">;
  table: MarkerTable;
  /** Each name once, folded. A name's place here is its place in `firsts` and `earliest`. */
  keys: string[];
  firsts: number[];
  /** The lowest of its markers' `orders`. */
  earliest: number[];
  /** By marker: the next that has its name, or 0, and its place in the story. */
  nexts: Uint32Array;
  orders: Uint32Array;
}

export function* indexMarkers(
  map: MarkerNames["map"],
  table: MarkerTable,
  story: Story,
): Work<MarkerNames> {
  const titles = yield* foldTitles(table);
  const orders = new Uint32Array(table.count);
  const named = [...story.markerOrders.keys()];
  yield* table.indexIds();
  yield* inChunks(named.length, (start, end) => {
    for (const id of named.slice(start, end)) {
      const marker = table.indexOf(id);
      if (marker >= 0) orders[marker] = story.markerOrders.get(id)!;
    }
  });

  const nexts = new Uint32Array(table.count);
  const names: MarkerNames = { map, table, keys: [], firsts: [], earliest: [], nexts, orders };
  const places = new Map<string, number>();
  const lasts: number[] = [];
  yield* inChunks(table.count, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = titles[marker]!;
      const name = places.get(key) ?? names.keys.length;
      if (name === names.keys.length) {
        places.set(key, name);
        names.keys.push(key);
        names.firsts.push(marker);
      } else nexts[lasts[name]!] = marker;
      lasts[name] = marker;
      names.earliest[name] = Math.min(orders[marker]!, names.earliest[name] ?? Infinity);
    }
  });
  return names;
}

export function markerHit(
  { map, table, firsts, nexts, orders }: MarkerNames,
  name: number,
  horizon: Horizon,
): Omit<HitOf<"marker">, "isAhead"> {
  const markerIds: string[] = [];
  let [count, aheadCount] = [0, 0];
  let inSight: number | undefined;
  let marker = firsts[name]!;
  do {
    if (count++ < MOST_IDS) markerIds.push(table.id(marker));
    if (horizon.isPast(orders[marker])) aheadCount++;
    else inSight ??= marker;
  } while ((marker = nexts[marker]!) > 0);

  const shown = inSight ?? firsts[name]!;
  const categoryId = table.categoryId(shown);
  return {
    kind: "marker",
    id: table.id(shown),
    title: table.title(shown),
    snippet: map.categories.find(({ id }) => id === categoryId)?.name ?? "",
    mapId: map.id,
    categoryId,
    count,
    aheadCount,
    markerIds,
  };
}
