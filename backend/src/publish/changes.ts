import type { Creature, Item } from "@ggr/domain/content/database";
import type { Change, Guide } from "@ggr/domain/content/guide";
import type { GameMap, MapShapes } from "@ggr/domain/content/map";
import { fromJson, type Json } from "../db/json";
import type { Tables } from "../db/tables";
import { append } from "./directory";
import { fieldKey, looseName, oneLine } from "./names";
import type { Previous } from "./store/load";

type Rows = Previous["rows"];

/** A thing as players meet it. Two with equal `substance` differ in nothing that they use. */
interface Thing {
  id: string;
  title: string;
  substance: string;
}

type Touched<Value> = Record<"added" | "changed" | "removed", Value[]>;

const ACTIONS = ["added", "changed", "removed"] as const;
/** More things than this, touched in one way, are counted on one line and not named. */
const MOST_NAMED = { page: 20, other: 5 };

/** What a publish changes for players. Empty when `contentUpdatedAt` must stay. */
export function changesBetween(before: Rows, after: Rows): Change[] {
  const named = (subject: Change["subject"], things: (rows: Rows) => Thing[]): Change[] =>
    linesFor(subject, compare(things(before), things(after)));
  return [
    ...named("page", ({ pages }) =>
      pages.map(({ id, title, revision }) => ({ id, title, substance: revision })),
    ),
    ...reordering(before.pages, after.pages),
    ...named("map", ({ maps }) => maps.map(mapThing)),
    ...onMaps("marker", before, after, markerThings),
    ...onMaps("route", before, after, ({ maps }) => maps.flatMap(routeThings)),
    ...named("checklist", ({ checklists }) => checklists.map((row) => recordThing(row))),
    ...named("item", ({ items }) => items.map((row) => recordThing(row, entrySubstance))),
    ...named("creature", ({ creatures }) =>
      creatures.map((row) => recordThing(row, entrySubstance)),
    ),
    ...achievementLines(before, after),
  ];
}

export function countBySubject(changes: Change[]): Guide["lastChange"] {
  const sums = new Map<Change["subject"], Guide["lastChange"][number]>();
  for (const { subject, action, count } of changes) {
    const sum = sums.get(subject) ?? { subject, action, count: 0 };
    sums.set(subject, {
      subject,
      count: sum.count + count,
      action: sum.action === action ? action : "changed",
    });
  }
  return [...sums.values()];
}

/** An achievement is stored once for each platform, and is one thing to players. */
function achievementLines(before: Rows, after: Rows): Change[] {
  const things = ({ achievements }: Rows): Thing[] =>
    achievements.map((row) => recordThing(row, ({ isSecret, ...words }) => words));
  const touched = compare(things(before), things(after));
  for (const action of ACTIONS) {
    const byName = new Map<string, Thing[]>();
    for (const thing of touched[action]) append(byName, looseName(thing.title), thing);
    touched[action] = [...byName.values()].map(([first]) => first!);
  }
  return linesFor("achievement", touched);
}

function compare<Value extends Thing>(before: Value[], after: Value[]): Touched<Value> {
  const old = new Map(before.map((thing) => [thing.id, thing]));
  const touched: Touched<Value> = { added: [], changed: [], removed: [] };
  for (const thing of after) {
    const was = old.get(thing.id);
    if (!was) touched.added.push(thing);
    else if (was.substance !== thing.substance) touched.changed.push(thing);
    old.delete(thing.id);
  }
  return { ...touched, removed: [...old.values()] };
}

function linesFor(subject: Change["subject"], touched: Touched<Thing>): Change[] {
  return ACTIONS.flatMap((action): Change[] => {
    const things = touched[action];
    if (things.length > MOST_NAMED[subject === "page" ? "page" : "other"]) {
      return [{ subject, action, targetId: null, title: "", count: things.length }];
    }
    return things.map(({ id, title }) => {
      return { subject, action, targetId: action === "removed" ? null : id, title, count: 1 };
    });
  });
}

/** One line for each map and action. A map that came or went has a line of its own already. */
function onMaps(
  subject: Change["subject"],
  before: Rows,
  after: Rows,
  things: (rows: Rows) => (Thing & { mapId: string })[],
): Change[] {
  const touched = compare(things(before), things(after));
  const kept = after.maps.filter(({ id }) => before.maps.some((map) => map.id === id));
  return ACTIONS.flatMap((action) => {
    const byMap = new Map<string, Thing[]>();
    for (const thing of touched[action]) append(byMap, thing.mapId, thing);
    return kept.flatMap(({ id, record }) => {
      const count = byMap.get(id)?.length;
      return count ? [{ subject, action, targetId: id, title: fromJson(record).name, count }] : [];
    });
  });
}

/** Counts the fewest pages that must have moved, so that one page moved far counts as one. */
function reordering(before: Tables["pages"][], after: Tables["pages"][]): Change[] {
  const old = new Map(before.map((page) => [page.id, page]));
  const kept = after.filter(({ id }) => old.has(id));
  const positions = kept
    .filter(({ id, depth }) => old.get(id)?.depth === depth)
    .map(({ id }) => old.get(id)?.position ?? 0);
  const count = kept.length - longestRisingRun(positions);
  return count ? [{ subject: "page", action: "reordered", targetId: null, title: "", count }] : [];
}

function longestRisingRun(values: number[]): number {
  const lowestEnds: number[] = [];
  for (const value of values) {
    lowestEnds[lowestEnds.findLastIndex((end) => end < value) + 1] = value;
  }
  return lowestEnds.length;
}

/** Re-wrapped text is the same text. */
function substanceOf(value: unknown): string {
  return JSON.stringify(value, (_, part: unknown) =>
    typeof part === "string" ? oneLine(part) : part,
  );
}

function inAnyOrder(values: unknown[]): string[] {
  return values.map(substanceOf).sort();
}

function recordThing<Value extends { name: string }>(
  { id, record }: { id: string; record: Json<Value> },
  essence: (value: Value) => unknown = (value) => value,
): Thing {
  const value = fromJson(record);
  return { id, title: value.name, substance: substanceOf(essence(value)) };
}

/** Where an entry is found counts as a change to its markers. */
function entrySubstance({ markerIds, stats, ...entry }: Item | Creature): unknown {
  return [entry, inAnyOrder(stats.map(({ key, value }) => [fieldKey(key), value]))];
}

function mapThing(row: Tables["maps"]): Thing {
  const { zones, lines, labels }: MapShapes = fromJson(row.shapes);
  // Categories show in their markers' lines; their look and price are not content.
  return recordThing(row, ({ floors, regions }: GameMap) => [
    floors.map(({ bounds, ...floor }) => floor),
    inAnyOrder([...regions, ...zones, ...lines, ...labels].map(({ id, ...shape }) => shape)),
  ]);
}

function markerThings({ maps, markers }: Rows): (Thing & { mapId: string })[] {
  const categoryNames = new Map(
    maps.map(({ id, record }) => [
      id,
      new Map(fromJson(record).categories.map((each) => [each.id, looseName(each.name)])),
    ]),
  );
  return markers.map((marker) => {
    const { id, mapId, floorId, x, y, title, description, imageUrl, itemId } = marker;
    const category = categoryNames.get(mapId)?.get(marker.categoryId);
    const parts = [floorId, x, y, category, title, oneLine(description), imageUrl, itemId];
    const details = marker.details ? inAnyOrder(fromJson(marker.details)) : [];
    return { id, mapId, title, substance: [...parts, ...details].join("\n") };
  });
}

function routeThings({ id: mapId, shapes }: Tables["maps"]): (Thing & { mapId: string })[] {
  return fromJson(shapes).routes.map((route) => {
    return { id: route.id, mapId, title: route.name, substance: substanceOf(route) };
  });
}
