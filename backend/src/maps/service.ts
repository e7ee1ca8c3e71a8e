import type { GameMap, MapShapes } from "@ggr/domain/content/map";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

export async function listMaps(db: Db, gameId: string): Promise<GameMap[]> {
  await getGuide(db, gameId);
  const rows = await db
    .selectFrom("maps")
    .select("record")
    .where("gameId", "=", gameId)
    .orderBy("position")
    .execute();
  return rows.map(({ record }) => fromJson(record));
}

/** Refuses with 404 when the map is unknown or its game is unpublished. */
export async function getMap(db: Db, id: string): Promise<GameMap> {
  const row = await db
    .selectFrom("maps")
    .innerJoin("games", "games.id", "maps.gameId")
    .select("maps.record")
    .where("maps.id", "=", id)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("map");
  return fromJson(row.record);
}

/** Routes pass over the markers of `withheld` categories, and say only which steps those are. */
export async function getShapes(db: Db, mapId: string, withheld: string[]): Promise<MapShapes> {
  const row = await db
    .selectFrom("maps")
    .select("shapes")
    .where("id", "=", mapId)
    .executeTakeFirst();
  if (!row) throw notFound("map");
  const shapes = fromJson(row.shapes);
  if (withheld.length === 0 || shapes.routes.length === 0) return shapes;

  const extras = await db
    .selectFrom("markers")
    .select("id")
    .where("mapId", "=", mapId)
    .where("categoryId", "in", withheld)
    .execute();
  const hidden = new Set(extras.map(({ id }) => id));
  const routes = shapes.routes.map((route) => ({
    ...route,
    steps: route.steps
      .filter(({ markerId }) => !hidden.has(markerId))
      .map((step, place, steps) => ({
        ...step,
        order: place + 1,
        arrowTo: steps[place + 1]?.markerId ?? null,
      })),
    lockedSteps: route.steps.flatMap(({ markerId }, place) =>
      hidden.has(markerId) ? place + 1 : [],
    ),
  }));
  return { ...shapes, routes: routes.filter(({ steps }) => steps.length > 0) };
}
