import type { DatabaseEntry, EntryLocation } from "@ggr/domain/api/database";
import type { Creature, Item } from "@ggr/domain/content/database";
import type { GameMap, Marker } from "@ggr/domain/content/map";
import { evolutionChains } from "@ggr/domain/database/evolution";
import type { Db } from "../db/database";
import { notFound } from "../http/refusal";
import { listMaps } from "../maps/service";
import { findRecord, listRecords } from "./records";

/** Those without a number go last, and those that share one keep the editor's order. */
async function creaturesByNumber(db: Db, gameId: string): Promise<Creature[]> {
  const rank = ({ number }: Creature): number => number ?? Number.MAX_SAFE_INTEGER;
  return (await listRecords(db, "creatures", gameId)).sort((a, b) => rank(a) - rank(b));
}

export async function getIndex(
  db: Db,
  gameId: string,
): Promise<{ items: Item[]; creatures: Creature[] }> {
  return {
    items: await listRecords(db, "items", gameId),
    creatures: await creaturesByNumber(db, gameId),
  };
}

export async function getEntry(db: Db, id: string): Promise<DatabaseEntry> {
  const item = await findRecord(db, "items", id);
  if (item) return { ...item, kind: "item" };
  const creature = await findRecord(db, "creatures", id);
  if (!creature) throw notFound("item or creature");
  return creatureEntries(await creaturesByNumber(db, creature.gameId))(creature);
}

/** Gives the entry of any of a game's creatures, which come in number order. */
export function creatureEntries(creatures: Creature[]): (creature: Creature) => DatabaseEntry {
  const chainOf = evolutionChains(creatures);
  return (creature) => ({
    ...creature,
    kind: "creature",
    chain: chainOf(creature.id).map((link) => ({
      ...link.creature,
      stage: link.stage,
      from: link.from.map(({ name }) => name),
    })),
  });
}

export async function listLocations(
  db: Db,
  { id, gameId }: DatabaseEntry,
  withExtras: boolean,
): Promise<EntryLocation[]> {
  const maps = new Map((await listMaps(db, gameId)).map((map) => [map.id, map]));
  const markers = await db
    .selectFrom("markers")
    .innerJoin("maps", "maps.id", "markers.mapId")
    .select(["markers.id", "mapId", "floorId", "categoryId", "title"])
    .where("gameId", "=", gameId)
    .where("itemId", "=", id)
    .orderBy("maps.position")
    .orderBy("markers.position")
    .execute();
  return markers.flatMap((marker) => {
    const map = maps.get(marker.mapId);
    return map ? locationOf(marker, map, withExtras) : [];
  });
}

export function locationOf(
  marker: Pick<Marker, "id" | "floorId" | "categoryId" | "title">,
  map: GameMap,
  withExtras: boolean,
): EntryLocation {
  const category = map.categories.find(({ id }) => id === marker.categoryId);
  const floor = map.floors.find(({ id }) => id === marker.floorId);
  const locked = !withExtras && (map.isExtra || !!category?.isExtra);
  return {
    markerId: marker.id,
    title: (!locked && marker.title) || (category?.name ?? map.name),
    mapName: map.name,
    floorName: !locked && floor && map.floors.length > 1 ? floor.name : null,
    locked,
  };
}
