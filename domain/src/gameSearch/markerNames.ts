import type { HitOf } from "../api/search";
import { inChunks, type Work } from "../chunks";
import type { GameMap } from "../content/map";
import type { MarkerTable } from "../map/markerTable";
import { foldTitles } from "../mapView/nameSearch";
import type { Horizon, Story } from "../spoilers/horizon";
import type { Phrase } from "../text/phrase";
import { eachMatch, type KeyList, listKeys } from "../text/keyList";
import { Shortlist } from "./shortlist";
import { stemsOf, titleUpTo } from "./stems";

const MOST_IDS = 100;

/** Markers gathered by name. A name's place in `keys` is its place in `firsts` and `earliest`. */
interface Names extends KeyList {
  firsts: number[];
  /** The lowest of its markers' `orders`. */
  earliest: number[];
  /** By marker: the next that has its name, or 0. */
  nexts: Uint32Array;
}

/** One map's markers, ready to be searched. */
export interface MarkerNames {
  map: Pick<GameMap, "id" | "categories">;
  table: MarkerTable;
  /** By marker: its place in the story, and its stem. */
  orders: Uint32Array;
  stems: (string | undefined)[];
  byTitle: Names;
  byStem: Names;
}

type Match = [index: MarkerNames, names: Names, name: number];

export function* indexMarkers(
  map: MarkerNames["map"],
  table: MarkerTable,
  story: Story,
): Work<MarkerNames> {
  const orders = new Uint32Array(table.count);
  const named = [...story.markerOrders.keys()];
  yield* table.indexIds();
  yield* inChunks(named.length, (start, end) => {
    for (const id of named.slice(start, end)) {
      const marker = table.indexOf(id);
      if (marker >= 0) orders[marker] = story.markerOrders.get(id)!;
    }
  });
  const stems = yield* stemsOf(table);
  const byTitle = yield* gather(yield* foldTitles(table), orders);
  return { map, table, orders, stems, byTitle, byStem: yield* gather(stems, orders) };
}

function* gather(keys: readonly (string | undefined)[], orders: Uint32Array): Work<Names> {
  const distinct: string[] = [];
  const names: Omit<Names, keyof KeyList> = {
    firsts: [],
    earliest: [],
    nexts: new Uint32Array(keys.length),
  };
  const places = new Map<string, number>();
  const lasts: number[] = [];
  yield* inChunks(keys.length, (start, end) => {
    for (let marker = start; marker < end; marker++) {
      const key = keys[marker];
      if (!key) continue;
      const name = places.get(key) ?? distinct.length;
      if (name === distinct.length) {
        places.set(key, name);
        distinct.push(key);
        names.firsts.push(marker);
      } else names.nexts[lasts[name]!] = marker;
      lasts[name] = marker;
      names.earliest[name] = Math.min(orders[marker]!, names.earliest[name] ?? Infinity);
    }
  });
  return { ...names, ...(yield* listKeys(distinct)) };
}

/** A stem that matches stands for all of its titles. */
export function* findMarkers(
  maps: readonly MarkerNames[],
  phrase: Phrase,
  horizon: Horizon,
): Work<Shortlist<Match>> {
  const found = new Shortlist<Match>();
  for (const index of maps) {
    const matchedStems = new Set<string | undefined>();
    for (const names of [index.byStem, index.byTitle]) {
      const { keys, firsts, earliest } = names;
      yield* eachMatch(names, phrase, (name, closeness) => {
        if (matchedStems.size > 0 && matchedStems.has(index.stems[firsts[name]!])) return;
        if (names === index.byStem) matchedStems.add(keys[name]);
        found.add([index, names, name], closeness, horizon.isPast(earliest[name]));
      });
    }
  }
  return found;
}

export function markerHit(
  [{ map, table, orders }, { keys, firsts, nexts }, name]: Match,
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
    title: titleUpTo(table.title(shown), keys[name]!),
    snippet: map.categories.find(({ id }) => id === categoryId)?.name ?? "",
    mapId: map.id,
    categoryId,
    count,
    aheadCount,
    markerIds,
  };
}
