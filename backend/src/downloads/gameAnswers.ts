import type { EntryLocation } from "@ggr/domain/api/database";
import type { ResponseOf } from "@ggr/domain/api/index";
import type { GameMap } from "@ggr/domain/content/map";
import type { StoredRoute } from "@ggr/domain/downloads/storedRoutes";
import { writtenGuides } from "../achievements/service";
import { getChecklist, listChecklists } from "../checklists/service";
import type { Db } from "../db/database";
import { listRecords } from "../entries/records";
import { creatureEntries, getIndex, locationOf } from "../entries/service";
import { listUncountedMarkers } from "../guides/history";
import { getGuide } from "../guides/service";
import { markerDetails, packedMarkers } from "../maps/markers";
import { getShapes } from "../maps/service";
import { getGoals } from "../playthrough/goals";
import { getPlaythrough } from "../playthrough/service";

/** What one route says of one id. */
export interface Answer {
  route: StoredRoute;
  id: string;
  /** To a member without the game's extras. Null is `locked`, and undefined is nothing at all. */
  free: unknown;
  /** To a member with them, where that may differ. */
  extra?: unknown;
}

type Locations = Map<string, Record<"free" | "extra", EntryLocation[]>>;

function answer<Route extends StoredRoute>(
  route: Route,
  id: string,
  free: ResponseOf<Route> | null | undefined,
  extra?: ResponseOf<Route>,
): Answer {
  return { route, id, free, extra };
}

async function bothWays<Route extends StoredRoute>(
  route: Route,
  id: string,
  ask: (withExtras: boolean) => Promise<ResponseOf<Route> | null>,
): Promise<Answer> {
  return { route, id, free: await ask(false), extra: await ask(true) };
}

/** Notes on the way where each item and creature is. */
async function* mapAnswers(db: Db, map: GameMap, locations: Locations): AsyncGenerator<Answer> {
  const extraIds = map.categories.filter(({ isExtra }) => isExtra).map(({ id }) => id);
  async function seen<Route extends StoredRoute>(
    route: Route,
    ask: (withheld: string[]) => Promise<ResponseOf<Route>>,
  ): Promise<Answer> {
    if (map.isExtra) return answer(route, map.id, null, await ask([]));
    const extra = extraIds.length > 0 ? await ask([]) : undefined;
    return answer(route, map.id, await ask(extraIds), extra);
  }

  yield answer("GET /api/maps/:id", map.id, map);
  yield answer("GET /api/maps/:id/removed-markers", map.id, await listUncountedMarkers(db, map.id));
  yield seen("GET /api/maps/:id/marker-table", (withheld) => packedMarkers(db, { map, withheld }));
  yield seen("GET /api/maps/:id/shapes", (withheld) => getShapes(db, map.id, withheld));

  for await (const markers of markerDetails(db, map)) {
    for (const marker of markers) {
      const { id, itemId, categoryId } = marker;
      // Not even the ids of an extra map's markers are free.
      if (map.isExtra) yield answer("GET /api/markers/:id", id, undefined, marker);
      else if (extraIds.includes(categoryId))
        yield answer("GET /api/markers/:id", id, null, marker);
      else yield answer("GET /api/markers/:id", id, marker);

      if (itemId === null) continue;
      const found = locations.get(itemId) ?? { free: [], extra: [] };
      found.free.push(locationOf(marker, map, false));
      found.extra.push(locationOf(marker, map, true));
      locations.set(itemId, found);
    }
  }
}

async function* checklistAnswers(db: Db, gameId: string): AsyncGenerator<Answer> {
  const free = await listChecklists(db, gameId, false);
  const extra = await listChecklists(db, gameId, true);
  yield answer("GET /api/games/:id/checklists", gameId, { items: free }, { items: extra });
  for (const { id } of free) {
    yield bothWays("GET /api/checklists/:id", id, (withExtras) => getChecklist(db, id, withExtras));
  }
}

async function* entryAnswers(db: Db, gameId: string, locations: Locations): AsyncGenerator<Answer> {
  const { items, creatures } = await getIndex(db, gameId);
  const entryOf = creatureEntries(creatures);
  yield answer("GET /api/games/:id/database", gameId, { items, creatures });
  for (const item of items)
    yield answer("GET /api/entries/:id", item.id, { ...item, kind: "item" });
  for (const one of creatures) yield answer("GET /api/entries/:id", one.id, entryOf(one));
  for (const { id } of [...items, ...creatures]) {
    const { free = [], extra = [] } = locations.get(id) ?? {};
    yield answer("GET /api/entries/:id/locations", id, { items: free }, { items: extra });
  }
}

/** Without members' ratings, each of which would make a new edition. */
async function* achievementAnswers(db: Db, gameId: string): AsyncGenerator<Answer> {
  const game = await getGuide(db, gameId);
  const items = await listRecords(db, "achievements", gameId);
  yield answer("GET /api/games/:id/achievements", gameId, { items });
  yield answer("GET /api/games/:id/achievement-guides", gameId, await writtenGuides(db, gameId));
  for (const one of items) yield answer("GET /api/achievements/:id", one.id, { ...one, game });
}

/** All that the stored routes say of a game, from the services that answer them online. */
export async function* gameAnswers(db: Db, id: string, maps: GameMap[]): AsyncGenerator<Answer> {
  const locations: Locations = new Map();
  yield answer("GET /api/games/:id/playthrough", id, await getPlaythrough(db, id));
  yield bothWays("GET /api/games/:id/goals", id, (withExtras) => getGoals(db, id, withExtras));
  yield answer("GET /api/games/:id/maps", id, { items: maps });
  for (const map of maps) yield* mapAnswers(db, map, locations);
  yield* checklistAnswers(db, id);
  yield* entryAnswers(db, id, locations);
  yield* achievementAnswers(db, id);
}
