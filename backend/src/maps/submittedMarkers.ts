import type { Category, GameMap, Marker } from "@ggr/domain/content/map";
import { childId, gameOf, nameOf } from "@ggr/domain/ids";
import type { Viewer } from "../http/viewer";
import { raiseCatalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";

type Row = Tables["submissions"];

export function toMarker({ createdAt: _, isNews: __, ...row }: Row): Marker {
  return { ...row, id: childId(row.mapId, row.id), itemId: null, checklistId: null };
}

/** A marker whose floor or category a publish took away is kept, unseen, until that returns. */
export function categoryOn(
  map: GameMap,
  { floorId, categoryId }: Pick<Row, "floorId" | "categoryId">,
): Category | undefined {
  if (!map.floors.some(({ id }) => id === floorId)) return undefined;
  return map.categories.find(({ id }) => id === categoryId);
}

/** A map's approved markers or, given an author, that member's pending ones. */
export async function submittedMarkers(db: Db, map: GameMap, authorId?: string): Promise<Marker[]> {
  const wanted = authorId
    ? ({ status: "pending", authorId } as const)
    : ({ status: "approved" } as const);
  const rows = await db
    .selectFrom("submissions")
    .selectAll()
    .where((row) => row.and({ mapId: map.id, ...wanted }))
    .orderBy("id")
    .execute();
  return rows.filter((row) => categoryOn(map, row)).map(toMarker);
}

/** A pending marker is shown to its author, and to staff, who must see where it is. */
export async function findSubmitted(
  db: Db,
  viewer: Viewer | null,
  map: GameMap,
  id: string,
): Promise<Marker | null> {
  const row = await db
    .selectFrom("submissions")
    .selectAll()
    .where((row) => row.and({ id: nameOf(id), mapId: map.id }))
    .executeTakeFirst();
  if (!row || !categoryOn(map, row)) return null;
  const seesPending = row.authorId === viewer?.id || viewer?.role === "staff";
  return row.status === "approved" || (row.status === "pending" && seesPending)
    ? toMarker(row)
    : null;
}

/** Adds players' approved markers to the counts of these maps, in place. */
export async function countSubmitted(db: Db, maps: GameMap[]): Promise<GameMap[]> {
  const byId = new Map(maps.map((map) => [map.id, map]));
  const groups = await db
    .selectFrom("submissions")
    .select(({ fn }) => ["mapId", "floorId", "categoryId", fn.countAll<number>().as("count")])
    .where("status", "=", "approved")
    // The whole catalogue has more ids than one query can name.
    .$if(maps.length <= 100, (query) => query.where("mapId", "in", ["", ...byId.keys()]))
    .groupBy(["mapId", "floorId", "categoryId"])
    .execute();
  for (const group of groups) {
    const map = byId.get(group.mapId);
    const category = map && categoryOn(map, group);
    if (!category) continue;
    category.markerCount += group.count;
    map.markerCount += group.count;
  }
  return maps;
}

/** Approved markers outlive their author, without the photo, since others' ticks hang on them. */
export async function disownSubmissions(db: Db, authorId: string): Promise<void> {
  await db
    .deleteFrom("submissions")
    .where("authorId", "=", authorId)
    .where("status", "!=", "approved")
    .execute();
  const kept = await db
    .updateTable("submissions")
    .set({ authorId: null, imageUrl: null })
    .where("authorId", "=", authorId)
    .returning("mapId")
    .execute();
  if (kept.length > 0)
    await raiseCatalogueRevision(
      db,
      kept.map(({ mapId }) => gameOf(mapId)),
    );
}
