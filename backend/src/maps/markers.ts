import type { MarkerDetail, PackedMarkers } from "@ggr/domain/api/maps";
import type { GameMap, Marker } from "@ggr/domain/content/map";
import { ownerOf } from "@ggr/domain/ids";
import { packMarkers } from "@ggr/domain/map/markerTable";
import type { Viewer } from "../http/viewer";
import { findSubmitted, submittedMarkers } from "./submittedMarkers";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { inBatches } from "../db/inBatches";
import { fromJson } from "../db/json";
import type { ContentTables } from "../db/tables/content";
import { notFound } from "../http/refusal";
import { contentHash } from "../media/mediaStore";
import { locked, withheldCategories } from "./access";
import { getMap } from "./service";

const DRAWN = ["id", "floorId", "x", "y", "categoryId", "title"] as const;
const WHOLE = [...DRAWN, "mapId", "description", "imageUrl", "itemId", "checklistId"] as const;
const TEXT_COLUMNS = ["names", "titles"] as const;
const NUMBER_COLUMNS = ["nameLengths", "titleLengths", "x", "y", "floor", "category"] as const;
const BY_EDITORS = { status: "approved", authorId: null, rejectReason: null } as const;

/** What decides which of a map's markers one viewer sees. */
export interface Sight {
  map: GameMap;
  withheld: string[];
}

export async function sightOf(
  context: Context,
  viewer: Viewer | null,
  mapId: string,
): Promise<Sight> {
  const map = await getMap(context.db, mapId);
  const withheld = await withheldCategories(context, viewer, map);
  return { map, withheld };
}

/**
 * Equal for viewers who get the same answer, so that they share its cached bytes. Players'
 * approved markers need no part in it, as a change to them raises the catalogue's revision.
 */
export function variantOf({ withheld }: Sight, pending: Marker[] = []): string {
  return contentHash(JSON.stringify([withheld, pending]));
}

function visible<Row extends Pick<Marker, "categoryId">>(rows: Row[], { withheld }: Sight): Row[] {
  const hidden = new Set(withheld);
  return rows.filter(({ categoryId }) => !hidden.has(categoryId));
}

/** What a viewer sees of a map, in batches: the editor's markers, and then players'. */
async function* visibleBatches<Row extends Pick<Marker, "categoryId">>(
  db: Db,
  sight: Sight,
  published: AsyncIterable<Row[]>,
): AsyncGenerator<(Row | Marker)[]> {
  for await (const rows of published) yield visible(rows, sight);
  yield visible(await submittedMarkers(db, sight.map), sight);
}

function markersOf(db: Db, mapId: string) {
  return db.selectFrom("markers").select("position").where("mapId", "=", mapId);
}

export async function* listMarkers(
  db: Db,
  sight: Sight,
  pending: Marker[],
): AsyncGenerator<Marker[]> {
  async function* published(): AsyncGenerator<Marker[]> {
    for await (const rows of inBatches(markersOf(db, sight.map.id).select(WHOLE))) {
      yield rows.map(({ position: _, ...row }) => Object.assign(row, BY_EDITORS));
    }
  }
  yield* visibleBatches(db, sight, published());
  yield visible(pending, sight);
}

export async function packedMarkers(db: Db, sight: Sight): Promise<PackedMarkers> {
  const published = inBatches(markersOf(db, sight.map.id).select(DRAWN));
  const table = packMarkers(sight.map, [], sight.withheld.length === 0);
  for await (const markers of visibleBatches(db, sight, published)) {
    const batch = packMarkers(sight.map, markers, table.includesExtras);
    for (const column of TEXT_COLUMNS) table[column] += batch[column];
    for (const column of NUMBER_COLUMNS)
      for (const value of batch[column]) table[column].push(value);
  }
  return table;
}

export async function getMarker(
  context: Context,
  viewer: Viewer | null,
  id: string,
): Promise<MarkerDetail> {
  const { db } = context;
  const { map, withheld } = await sightOf(context, viewer, ownerOf(id));
  const row = await db
    .selectFrom("markers")
    .select([...WHOLE, "details"])
    .where("id", "=", id)
    .executeTakeFirst();
  const marker = row ? { ...row, ...BY_EDITORS } : await findSubmitted(db, viewer, map, id);
  if (!marker) throw notFound("marker");
  if (withheld.includes(marker.categoryId)) throw locked();
  const [detail] = await withDetails(db, map, [marker]);
  return detail!;
}

/** What `getMarker` gives for each approved marker of a map, extras included, in batches. */
export async function* markerDetails(db: Db, map: GameMap): AsyncGenerator<MarkerDetail[]> {
  for await (const rows of inBatches(markersOf(db, map.id).select([...WHOLE, "details"]))) {
    const markers = rows.map((row) => ({ ...row, ...BY_EDITORS }));
    yield withDetails(db, map, markers);
  }
  for (const marker of await submittedMarkers(db, map)) yield withDetails(db, map, [marker]);
}

async function withDetails(
  db: Db,
  { gameId }: GameMap,
  markers: (Marker & Partial<Pick<ContentTables["markers"], "details">>)[],
): Promise<MarkerDetail[]> {
  const pages = new Map<string, MarkerDetail["pages"]>(markers.map(({ id }) => [id, []]));
  const mentions = await db
    .selectFrom("pageMentions")
    .innerJoin("pages", "pages.id", "pageMentions.pageId")
    .select(["targetId", "pages.id", "position as order", "title"])
    .where("pageMentions.gameId", "=", gameId)
    .where("targetId", "in", [...pages.keys()])
    .orderBy("position")
    .execute();
  for (const { targetId, ...page } of mentions) pages.get(targetId)?.push(page);
  return markers.map((marker) => ({
    ...marker,
    details: marker.details ? fromJson(marker.details) : [],
    pages: pages.get(marker.id) ?? [],
  }));
}
