import type { Errand, PlayedPage, Playthrough } from "@ggr/domain/content/playthrough";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { categoryOf, markerErrand } from "@ggr/domain/playthrough/markerErrand";
import type { Db } from "../db/database";
import { listMaps } from "../maps/service";
import { storedPlaythrough } from "./stored";

/** Refuses with 404 when the game is not published. */
export async function getPlaythrough(db: Db, gameId: string): Promise<Playthrough> {
  const maps = new Map((await listMaps(db, gameId)).map((map) => [map.id, map]));
  const stored = await storedPlaythrough(db, gameId);
  const contents = await db
    .selectFrom("pages")
    .select("id")
    .where("gameId", "=", gameId)
    .orderBy("position")
    .execute();
  const mentions = await db
    .selectFrom("pageMentions")
    .innerJoin("pages", "pages.id", "pageMentions.pageId")
    .innerJoin("markers", "markers.id", "pageMentions.targetId")
    .select(["pageId", "markers.id", "markers.title", "mapId", "categoryId"])
    .where("pageMentions.gameId", "=", gameId)
    .orderBy("pages.position")
    .orderBy("mapId")
    .orderBy("markers.position")
    .execute();

  const pages = new Map<string, PlayedPage>();
  for (const { id } of contents) {
    pages.set(id, { id, isPointOfNoReturn: false, steps: [], markerIds: [] });
  }
  for (const page of stored.pages) pages.set(page.id, { ...page, markerIds: [] });

  const spokenFor = new Set(stored.pages.flatMap(({ steps }) => steps.map((one) => one.markerId)));
  const missables = new Map(stored.missables.map(({ tickId, tags }) => [tickId, tags]));
  const collectibles = new Set(
    [...maps.values()].flatMap((map) => map.categories.filter(isCollectible)),
  );
  const finds: Errand[] = [];
  for (const marker of mentions) {
    pages.get(marker.pageId)?.markerIds.push(marker.id);
    const map = maps.get(marker.mapId);
    const category = map && categoryOf(map, marker);
    if (!category || !collectibles.has(category) || spokenFor.has(marker.id)) continue;
    spokenFor.add(marker.id);
    finds.push({
      ...markerErrand(map, marker, marker.pageId),
      tags: missables.get(marker.id) ?? [],
    });
  }
  return {
    tags: stored.tags,
    pages: [...pages.values()].filter(
      (page) =>
        page.isPointOfNoReturn || page.isReference || page.steps.length + page.markerIds.length > 0,
    ),
    missables: stored.missables,
    finds,
  };
}
