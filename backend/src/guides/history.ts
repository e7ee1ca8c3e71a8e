import type { Parsed, ResponseOf } from "@ggr/domain/api/index";
import type { Change } from "@ggr/domain/content/guide";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { notFound } from "../http/refusal";
import { pageOfStored } from "../listing/paging";
import { getGuide } from "./service";

type Route = "GET /api/guides/:id/changes";

const TABLE_OF_TARGET = {
  page: "pages",
  map: "maps",
  marker: "maps",
  route: "maps",
  checklist: "checklists",
  item: "items",
  creature: "creatures",
  achievement: "achievements",
} as const satisfies Record<Change["subject"], string>;

/** Tells whether what a change names is still published. */
async function targetTest(
  db: Db,
  gameId: string,
  changes: Change[],
): Promise<(change: Change) => boolean> {
  const linked = changes.filter(({ targetId }) => targetId !== null);
  const present = new Set<string>();
  for (const table of new Set(linked.map(({ subject }) => TABLE_OF_TARGET[subject]))) {
    const rows = await db.selectFrom(table).select("id").where("gameId", "=", gameId).execute();
    for (const { id } of rows) present.add(`${table} ${id}`);
  }
  return ({ subject, targetId }) => present.has(`${TABLE_OF_TARGET[subject]} ${targetId}`);
}

/** A line whose target a later update removed keeps its words and loses its link. */
export async function listUpdates(
  db: Db,
  gameId: string,
  paging: Parsed<Route, "query">,
): Promise<ResponseOf<Route>> {
  await getGuide(db, gameId);
  const { items, nextCursor } = await pageOfStored(paging, {
    order: "changes",
    rowsAfter: (at, count) =>
      db
        .selectFrom("contentUpdates")
        .select(["at", "changes"])
        .where("gameId", "=", gameId)
        .$if(at !== "", (query) => query.where("at", "<", at))
        .orderBy("at", "desc")
        .limit(count)
        .execute(),
    placeOf: ({ at }) => at,
  });
  const updates = items.map(({ at, changes }) => ({ at, changes: fromJson(changes) }));
  const changes = updates.flatMap((update) => update.changes);
  const isPresent = await targetTest(db, gameId, changes);
  for (const change of changes) if (!isPresent(change)) change.targetId = null;
  return { items: updates, nextCursor };
}

export async function listUncountedMarkers(
  db: Db,
  mapId: string,
): Promise<{ items: string[]; extraIds: string[] }> {
  const row = await db
    .selectFrom("maps")
    .innerJoin("games", "games.id", "maps.gameId")
    .select(["removedMarkerIds", "maps.record"])
    .where("maps.id", "=", mapId)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("map");
  const extras = fromJson(row.record).categories.filter(({ isExtra }) => isExtra);
  const markers = await db
    .selectFrom("markers")
    .select("id")
    .where("mapId", "=", mapId)
    .where("categoryId", "in", ["", ...extras.map(({ id }) => id)])
    .execute();
  return { items: fromJson(row.removedMarkerIds), extraIds: markers.map(({ id }) => id) };
}
