import type { MapRow } from "@ggr/domain/api/guides";
import type { Guide } from "@ggr/domain/content/guide";
import { guideEntry, type GuideSort } from "@ggr/domain/guides/guideOrder";
import { mapEntry } from "@ggr/domain/guides/mapRow";
import { isGone } from "../api/client";
import { restoreAnswer } from "../api/keptAnswers";
import { queryClient } from "../api/queryClient";
import { ownDownloads } from "../downloads/records";
import { prefs } from "../prefs/prefs";
import { pagesQuery, type RowSource } from "../listing/rowSource";
import type { SavedRows } from "../listing/savedRows";

/** Guides that the player has opened or downloaded are found offline, however far down the list they are. */
function openedGuides(): SavedRows<Guide>[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ["GET /api/guides/:id"] });
  const opened = queries.flatMap(({ state }) => {
    const guide = state.data as Guide | undefined;
    return guide && !isGone(state.error) ? [{ at: state.dataUpdatedAt, rows: [guide] }] : [];
  });
  return [{ at: 0, rows: ownDownloads().map(({ guide }) => guide) }, ...opened];
}

export function guideSource(sort: GuideSort): RowSource<Guide> {
  return {
    route: "GET /api/guides",
    sort,
    entryOf: (guide) => guideEntry(guide, sort),
    alsoSaved: { route: "GET /api/guides/:id", rows: openedGuides },
  };
}

export const MAP_SOURCE: RowSource<MapRow> = {
  route: "GET /api/maps",
  entryOf: (row) => mapEntry(row),
};

/** Restores the first screen's rows, and asks for new ones to travel while it is being built. */
export async function prefetchGuides(): Promise<void> {
  const list = pagesQuery(guideSource(prefs.get().guideSort));
  await restoreAnswer(list.queryKey);
  void queryClient.prefetchInfiniteQuery(list);
}
