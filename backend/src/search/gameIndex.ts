import type { GameMap } from "@ggr/domain/content/map";
import { indexEntries } from "@ggr/domain/gameSearch/entryNames";
import { indexMarkers, type MarkerNames } from "@ggr/domain/gameSearch/markerNames";
import type { GameIndex } from "@ggr/domain/gameSearch/searchGame";
import { MarkerTable } from "@ggr/domain/map/markerTable";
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
import { getPlaythrough } from "../playthrough/service";

const BYTES = { perMarker: 150, perEntry: 300, perPlaceInStory: 100 };

function extraCategories({ categories }: GameMap): string[] {
  return categories.filter(({ isExtra }) => isExtra).map(({ id }) => id);
}

const outlineOf = perGame(
  async (db, gameId) => {
    const maps = await listMaps(db, gameId);
    const { pages } = await getPlaythrough(db, gameId);
    await giveWay();
    return {
      story: new Story(await listPages(db, gameId), pages),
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
  (entries) => Object.values(entries).flat().length * BYTES.perEntry,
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
    pages: await indexedPages(db, gameId),
    maps: await (hasExtras && sellsExtras ? allMarkers : freeMarkers)(db, gameId),
    entries: await entriesOf(db, gameId),
  };
}
