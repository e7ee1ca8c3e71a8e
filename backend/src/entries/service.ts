import type { DatabaseEntry, DatabaseIndex, EntryLocation } from "@ggr/domain/api/database";
import type { Creature } from "@ggr/domain/content/database";
import { evolutionChain } from "@ggr/domain/database/evolution";
import type { Db } from "../db/database";
import { notFound } from "../http/refusal";
import { listMaps } from "../maps/service";
import { findRecord, listRecords } from "./records";

/** Those without a number go last, and those that share one keep the editor's order. */
async function creaturesByNumber(db: Db, gameId: string): Promise<Creature[]> {
  const rank = ({ number }: Creature): number => number ?? Number.MAX_SAFE_INTEGER;
  return (await listRecords(db, "creatures", gameId)).sort((a, b) => rank(a) - rank(b));
}

export async function getIndex(db: Db, gameId: string): Promise<DatabaseIndex> {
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
  const chain = evolutionChain(await creaturesByNumber(db, creature.gameId), id).map((link) => ({
    ...link.creature,
    stage: link.stage,
    from: link.from.map(({ name }) => name),
  }));
  return { ...creature, kind: "creature", chain };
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
    if (!map) return [];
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
  });
}
