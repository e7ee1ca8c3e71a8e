import type { ChecklistDetail, ChecklistLocation } from "@ggr/domain/api/checklists";
import type { Checklist, GameMap } from "@ggr/domain/content/map";
import { ownerOf } from "@ggr/domain/ids";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

type MarkerRow = ContentTables["markers"];

/** Well under the number of parameters that either database takes in one query. */
const IDS_PER_QUERY = 5000;

export async function listChecklists(db: Db, gameId: string): Promise<Checklist[]> {
  await getGuide(db, gameId);
  const rows = await db
    .selectFrom("checklists")
    .select("record")
    .where("gameId", "=", gameId)
    .orderBy("position")
    .execute();
  return rows.map(({ record }) => fromJson(record));
}

export async function getChecklist(db: Db, id: string): Promise<ChecklistDetail> {
  const row = await db
    .selectFrom("checklists")
    .innerJoin("games", "games.id", "checklists.gameId")
    .select("checklists.record")
    .where("checklists.id", "=", id)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("checklist");
  const checklist = fromJson(row.record);
  const maps = await mapsOf(db, checklist.guideId);
  const markers = await markersById(db, checklist.locationIds);

  const locations = checklist.locations.flatMap((location) => {
    const marker = markers.get(location.markerId);
    const map = maps.get(ownerOf(location.markerId));
    return marker && map ? [describe(location, marker, map)] : [];
  });
  return { ...checklist, locations };
}

function describe(
  { markerId, text, screenshotUrl }: Checklist["locations"][number],
  marker: MarkerRow,
  map: GameMap,
): ChecklistLocation {
  const category = map.categories.find(({ id }) => id === marker.categoryId);
  const floor = map.floors.find(({ id }) => id === marker.floorId);
  // Everyone gets this answer, so it holds nothing of a marker that has to be paid for.
  const free = map.isExtra || category?.isExtra ? null : marker;
  return {
    markerId,
    title: free?.title || (category?.name ?? map.name),
    text: text || (free?.description ?? ""),
    screenshotUrl: screenshotUrl ?? free?.imageUrl ?? null,
    mapName: map.name,
    floorName: free && floor && map.floors.length > 1 ? floor.name : null,
  };
}

async function mapsOf(db: Db, gameId: string): Promise<Map<string, GameMap>> {
  const rows = await db
    .selectFrom("maps")
    .select(["id", "record"])
    .where("gameId", "=", gameId)
    .execute();
  return new Map(rows.map(({ id, record }) => [id, fromJson(record)]));
}

async function markersById(db: Db, ids: string[]): Promise<Map<string, MarkerRow>> {
  const markers = new Map<string, MarkerRow>();
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    const rows = await db
      .selectFrom("markers")
      .selectAll()
      .where("id", "in", ids.slice(start, start + IDS_PER_QUERY))
      .execute();
    for (const row of rows) markers.set(row.id, row);
  }
  return markers;
}
