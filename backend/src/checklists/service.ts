import type {
  ChecklistDetail,
  ChecklistLocation,
  ChecklistSummary,
} from "@ggr/domain/api/checklists";
import type { Checklist, GameMap } from "@ggr/domain/content/map";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

type MarkerRow = ContentTables["markers"];

/** Well under the number of parameters that either database takes in one query. */
const IDS_PER_QUERY = 5000;
const NOWHERE = { markerId: null, isLocked: false, mapName: null, floorName: null };

export async function listChecklists(
  db: Db,
  gameId: string,
  withExtras: boolean,
): Promise<ChecklistSummary[]> {
  await getGuide(db, gameId);
  const rows = await db
    .selectFrom("checklists")
    .select("record")
    .where("gameId", "=", gameId)
    .orderBy("position")
    .execute();
  const maps = await mapsOf(db, gameId);
  const summaries: ChecklistSummary[] = [];
  for (const { record } of rows) {
    const { locations: _, ...summary } = await detailOf(db, fromJson(record), maps, withExtras);
    summaries.push(summary);
  }
  return summaries;
}

export async function getChecklist(
  db: Db,
  id: string,
  withExtras: boolean,
): Promise<ChecklistDetail> {
  const row = await db
    .selectFrom("checklists")
    .innerJoin("games", "games.id", "checklists.gameId")
    .select("checklists.record")
    .where("checklists.id", "=", id)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("checklist");
  const checklist = fromJson(row.record);
  return detailOf(db, checklist, await mapsOf(db, checklist.guideId), withExtras);
}

async function detailOf(
  db: Db,
  checklist: Checklist,
  maps: Map<string, GameMap>,
  withExtras: boolean,
): Promise<ChecklistDetail> {
  const markers = await markersById(db, checklist.locationIds);
  const locations = checklist.locations.map((location, place): ChecklistLocation => {
    const id = checklist.locationIds[place]!;
    const marker = markers.get(id);
    const map = marker && maps.get(marker.mapId);
    if (map) return { id, ...describe(location, marker, map, withExtras) };
    return { ...location, id, title: location.text, text: "", ...NOWHERE };
  });
  const lockedIds = locations.filter(({ isLocked }) => isLocked).map(({ id }) => id);
  return { ...checklist, lockedIds, locations };
}

function describe(
  { markerId, text, screenshotUrl }: Checklist["locations"][number],
  marker: MarkerRow,
  map: GameMap,
  withExtras: boolean,
): Omit<ChecklistLocation, "id"> {
  const category = map.categories.find(({ id }) => id === marker.categoryId);
  const floor = map.floors.find(({ id }) => id === marker.floorId);
  const isLocked = !withExtras && (map.isExtra || !!category?.isExtra);
  const shown = isLocked ? null : marker;
  return {
    markerId,
    isLocked,
    title: shown?.title || (category?.name ?? map.name),
    text: text || (shown?.description ?? ""),
    screenshotUrl: screenshotUrl ?? shown?.imageUrl ?? null,
    mapName: map.name,
    floorName: shown && floor && map.floors.length > 1 ? floor.name : null,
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
