import type { GameMap } from "@ggr/domain/content/map";
import { indexEntries } from "@ggr/domain/gameSearch/entryNames";
import { indexMarkers, type MarkerNames } from "@ggr/domain/gameSearch/markerNames";
import type { GameIndex } from "@ggr/domain/gameSearch/searchGame";
import { MarkerTable } from "@ggr/domain/map/markerTable";
import { concordanceOf } from "@ggr/domain/reader/concordance";
import { Story } from "@ggr/domain/spoilers/horizon";
import { perGame } from "../cache/contentCache";
import type { Db } from "../db/database";
import { listRecords } from "../entries/records";
import { getIndex } from "../entries/service";
import { giveWay, workInTurns } from "../giveWay";
import { packedMarkers } from "../maps/markers";
import { listMaps } from "../maps/service";
import { indexedPages } from "../pages/search";
import { listPages } from "../pages/service";
import { storedPlaythrough } from "../playthrough/stored";

const BYTES = { perMarker: 170, perEntry: 300, perPlaceInStory: 100, perWord: 40 };

function extraCategories({ categories }: GameMap): string[] {
  return categories.filter(({ isExtra }) => isExtra).map(({ id }) => id);
}

/** Reads much less than the game's whole playthrough would, and in several turns. */
async function storyOf(db: Db, gameId: string): Promise<Story> {
  const contents = await listPages(db, gameId);
  const pages = new Map(
    contents.map(({ id }) => [id, { id, isReference: false, markerIds: [] as string[] }]),
  );
  await giveWay();
  for (const { id, isReference } of (await storedPlaythrough(db, gameId)).pages) {
    const page = pages.get(id);
    if (page && isReference) page.isReference = true;
  }
  await giveWay();
  const mentions = db
    .selectFrom("pageMentions")
    .select(["pageId", "targetId"])
    .where("gameId", "=", gameId);
  for (const { pageId, targetId } of await mentions.execute()) {
    pages.get(pageId)?.markerIds.push(targetId);
  }
  await giveWay();
  return new Story(contents, [...pages.values()]);
}

const outlineOf = perGame(
  async (db, gameId) => {
    const maps = await listMaps(db, gameId);
    return {
      story: await storyOf(db, gameId),
      sellsExtras: maps.some((map) => map.isExtra || extraCategories(map).length > 0),
    };
  },
  ({ story }) => (story.pages.length + story.markerOrders.size) * BYTES.perPlaceInStory,
);

const entriesOf = perGame(
  async (db, gameId) => {
    const achievements = await listRecords(db, "achievements", gameId);
    return workInTurns(indexEntries(await getIndex(db, gameId), achievements));
  },
  (lists) => Object.values(lists).reduce((sum, { keys }) => sum + keys.length * BYTES.perEntry, 0),
);

/** One value, so that a publish cannot come between the pages and their concordance. */
const textOf = perGame(
  async (db, gameId) => {
    const pages = await indexedPages(db, gameId);
    const concordance = await workInTurns(concordanceOf(pages.map(({ body }) => body.key)));
    return { pages, concordance };
  },
  ({ concordance }) => concordance.places.length * BYTES.perWord,
);

/** A locked marker is in no index that its viewer's search reads, so no count can tell of it. */
function markersFor(hasExtras: boolean): (db: Db, gameId: string) => Promise<MarkerNames[]> {
  return perGame(
    async (db, gameId) => {
      const { story } = await outlineOf(db, gameId);
      const indexed: MarkerNames[] = [];
      for (const map of await listMaps(db, gameId)) {
        if (map.isExtra && !hasExtras) continue;
        const withheld = hasExtras ? [] : extraCategories(map);
        const table = new MarkerTable(await packedMarkers(db, { map, withheld }));
        indexed.push(await workInTurns(indexMarkers(map, table, story)));
      }
      return indexed;
    },
    (maps) => maps.reduce((sum, { table }) => sum + table.count * BYTES.perMarker, 0),
  );
}

const freeMarkers = markersFor(false);
const allMarkers = markersFor(true);

/** Refuses with 404 when the game is not published. */
export async function gameIndex(db: Db, gameId: string, hasExtras: boolean): Promise<GameIndex> {
  const { story, sellsExtras } = await outlineOf(db, gameId);
  return {
    story,
    ...(await textOf(db, gameId)),
    maps: await (hasExtras && sellsExtras ? allMarkers : freeMarkers)(db, gameId),
    entries: await entriesOf(db, gameId),
  };
}
