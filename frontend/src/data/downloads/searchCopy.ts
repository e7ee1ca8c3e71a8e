import type { GameSearchResults } from "@ggr/domain/api/search";
import { indexEntries } from "@ggr/domain/gameSearch/entryNames";
import { indexMarkers, type MarkerNames } from "@ggr/domain/gameSearch/markerNames";
import { type GameIndex, searchGame } from "@ggr/domain/gameSearch/searchGame";
import { MarkerTable } from "@ggr/domain/map/markerTable";
import { Story } from "@ggr/domain/spoilers/horizon";
import { workInSlices } from "../inSlices";
import { contentsOf, indexedPages, remembered, storedAnswer } from "./readCopy";
import type { Readable } from "./records";

/** A copy that release 0.1.0 made has only pages, and so only they are found. */
async function indexGame(download: Readable): Promise<GameIndex> {
  const { id } = download.guide;
  const playthrough = await storedAnswer(download, "GET /api/games/:id/playthrough", id);
  const story = new Story(await contentsOf(download), playthrough?.pages ?? []);
  const maps: MarkerNames[] = [];
  for (const map of (await storedAnswer(download, "GET /api/games/:id/maps", id))?.items ?? []) {
    const packed = await storedAnswer(download, "GET /api/maps/:id/marker-table", map.id);
    if (packed) maps.push(await workInSlices(indexMarkers(map, new MarkerTable(packed), story)));
  }
  const database = await storedAnswer(download, "GET /api/games/:id/database", id);
  const achievements = await storedAnswer(download, "GET /api/games/:id/achievements", id);
  const entries = await workInSlices(
    indexEntries(database ?? { items: [], creatures: [] }, achievements?.items ?? []),
  );
  return { story, maps, entries, pages: await indexedPages(download) };
}

export async function searchCopy(
  download: Readable,
  query: string,
  reached: number | undefined,
): Promise<GameSearchResults> {
  const { edition, game, extras } = download.copy;
  const name = `game index of ${edition} ${game} ${extras?.edition}`;
  const index = await remembered(download, name, () => indexGame(download));
  return workInSlices(searchGame(index, query, reached));
}
