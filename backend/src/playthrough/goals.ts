import type { Goals } from "@ggr/domain/content/goals";
import type { GameMap, Marker } from "@ggr/domain/content/map";
import type { Step } from "@ggr/domain/content/playthrough";
import { placesOf, regionAt } from "@ggr/domain/mapView/places";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { tickOf } from "@ggr/domain/playthrough/steps";
import { foldLetters } from "@ggr/domain/text/fold";
import type { Db } from "../db/database";
import { inBatches, readInTurns } from "../db/inBatches";
import { fromJson } from "../db/json";
import { listMaps } from "../maps/service";
import { submittedMarkers } from "../maps/submittedMarkers";
import { GoalSheet } from "./goalSheet";
import { storedPlaythrough } from "./stored";

type Pin = Pick<Marker, "id" | "floorId" | "x" | "y" | "categoryId">;

/** What the pass over a game's markers learns for the rest. */
interface MarkerSurvey {
  /** Locked ones too. */
  collectible: Set<string>;
  locked: Set<string>;
  /** The unlocked markers of each category that an achievement names. */
  tracked: Goals["tracked"];
}

/** Refuses with 404 when the game is not published. */
export async function getGoals(db: Db, gameId: string, hasExtras: boolean): Promise<Goals> {
  const { tags, pages, sharedTicks, formerTicks } = await storedPlaythrough(db, gameId);
  const stepTags = tagsByTick(pages.flatMap((page) => page.steps));
  const achievements = db.selectFrom("achievements").selectAll().where("gameId", "=", gameId);
  const trackedIds = new Set(
    await readInTurns(achievements, ({ record }) => fromJson(record).tracks?.id),
  );

  const sheet = new GoalSheet();
  const stepKind = sheet.kind({ type: "steps" });
  const survey = await addMarkers(db, gameId, sheet, { hasExtras, stepTags, trackedIds });
  // A step that shares the tick of a marker that counts is on the sheet already.
  for (const [tickId, own] of stepTags) sheet.add(tickId, stepKind, own);

  const { tracked, locked, collectible } = survey;
  const checklists = db.selectFrom("checklists").selectAll().where("gameId", "=", gameId);
  for (const checklist of await readInTurns(checklists, ({ record }) => fromJson(record))) {
    const { id, name, locationIds, locations } = checklist;
    const kind = sheet.kind({ type: "checklist", id, name });
    for (const rowId of locationIds.filter((_, row) => !locations[row]?.markerId))
      sheet.add(rowId, kind);
    if (trackedIds.has(id)) tracked[id] = locationIds.filter((tickId) => !locked.has(tickId));
  }

  for (const type of ["items", "creatures"] as const) {
    const kind = sheet.kind({ type });
    const entries = db.selectFrom(type).selectAll().where("gameId", "=", gameId);
    await readInTurns(entries, ({ record }) => {
      const { id, markerIds } = fromJson<{ id: string; markerIds: string[] }>(record);
      // Otherwise it is counted by the markers that hold it.
      if (!markerIds.some((markerId) => collectible.has(markerId))) sheet.add(id, kind);
    });
  }
  return { tags, ...sheet.finish(), sharedTicks, formerTicks, tracked };
}

/** A tick that several steps share is left out only by the tags that all of them have. */
function tagsByTick(steps: Step[]): Map<string, string[]> {
  const byTick = new Map<string, string[]>();
  for (const step of steps) {
    const earlier = byTick.get(tickOf(step)) ?? step.tags;
    byTick.set(
      tickOf(step),
      earlier.filter((tag) => step.tags.includes(tag)),
    );
  }
  return byTick;
}

async function addMarkers(
  db: Db,
  gameId: string,
  sheet: GoalSheet,
  given: {
    hasExtras: boolean;
    stepTags: Map<string, string[]>;
    trackedIds: Set<string | undefined>;
  },
): Promise<MarkerSurvey> {
  const survey: MarkerSurvey = { collectible: new Set(), locked: new Set(), tracked: {} };
  const kindsByName = new Map<string, number>();
  for (const map of await listMaps(db, gameId)) {
    const categories = new Map(
      map.categories.map((category) => {
        const isLocked = !given.hasExtras && (map.isExtra || category.isExtra);
        const name = foldLetters(category.name);
        const counts = isCollectible(category);
        if (counts && !isLocked && !kindsByName.has(name)) {
          kindsByName.set(name, sheet.kind({ type: "category", category }));
        }
        if (given.trackedIds.has(category.id)) survey.tracked[category.id] ??= [];
        return [category.id, { isLocked, counts, kind: kindsByName.get(name) ?? 0 }];
      }),
    );
    const placeOf = placesOn(map, sheet);
    for await (const pins of pinsOf(db, map)) {
      for (const pin of pins) {
        const { isLocked, counts, kind = 0 } = categories.get(pin.categoryId) ?? {};
        if (counts) survey.collectible.add(pin.id);
        if (isLocked) survey.locked.add(pin.id);
        else if (counts) sheet.add(pin.id, kind, given.stepTags.get(pin.id), placeOf(pin));
        if (!isLocked && given.trackedIds.has(pin.categoryId)) {
          survey.tracked[pin.categoryId]?.push(pin.id);
        }
      }
    }
  }
  return survey;
}

/** Players' approved markers count, as they do on the map. */
async function* pinsOf(db: Db, map: GameMap): AsyncGenerator<Pin[]> {
  const columns = ["id", "position", "floorId", "x", "y", "categoryId"] as const;
  yield* inBatches(db.selectFrom("markers").select(columns).where("mapId", "=", map.id));
  yield await submittedMarkers(db, map);
}

/** A marker's region is the one that its sheet names. */
function placesOn(map: GameMap, sheet: GoalSheet): (pin: Pin) => number | undefined {
  const regions = placesOf(map, undefined);
  const numbers = new Map<string | null, number>();
  for (const regionName of new Set([...regions.map(({ title }) => title), null])) {
    numbers.set(regionName, sheet.place({ mapId: map.id, mapName: map.name, regionName }));
  }
  return ({ floorId, x, y }) => numbers.get(regionAt(regions, floorId, [x, y]));
}
