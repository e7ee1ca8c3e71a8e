import { UNTOUCHED } from "@ggr/domain/achievements/ratings";
import type { AchievementProgress, ProgressChange } from "@ggr/domain/api/achievements";
import { gameOf } from "@ggr/domain/ids";
import type { UseQueryOptions } from "@tanstack/react-query";
import { reportFault } from "../../platform/crashReports";
import { storedFiles } from "../../platform/storedFiles";
import { api } from "../api/client";
import { personalQuery } from "../api/queries";
import { queryClient } from "../api/queryClient";
import type { QueryKey } from "../api/queryKey";
import { EARNED_FILE, inTurn } from "../downloads/folders";
import { findDownload, ownDownload } from "../downloads/records";

const ROUTE = "GET /api/games/:id/achievement-progress";
const FIELDS = Object.keys(UNTOUCHED) as (keyof typeof UNTOUCHED)[];

type Saved = { items: AchievementProgress[] };

/** A member's progress in a game, as far as the server has heard. */
export function savedProgress(userId: string | null, gameId: string): UseQueryOptions<Saved> {
  const options = { keep: true, enabled: userId !== null };
  return personalQuery(userId, ROUTE, { params: { id: gameId } }, options);
}

/** Sends a change, and takes the fields that it named from the server's answer. */
export async function saveProgress(
  userId: string,
  id: string,
  body: ProgressChange,
): Promise<void> {
  const input = { params: { id }, body };
  const result = await api("PATCH /api/achievements/:id/progress", input, { asUser: userId });
  const changed = FIELDS.filter((field) => field in body).map((field) => [field, result[field]]);
  const query = savedProgress(userId, gameOf(id));
  await queryClient.ensureQueryData(query);
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  queryClient.setQueryData<Saved>(query.queryKey, (old) => {
    const before = old?.items.find(({ achievementId }) => achievementId === id);
    const others = old?.items.filter((row) => row !== before);
    return (
      others && { items: [...others, { ...(before ?? result), ...Object.fromEntries(changed) }] }
    );
  });
}

// The cache may be evicted, so a downloaded game keeps the latest answer among its files.
queryClient.getQueryCache().subscribe((change) => {
  if (change.type !== "updated" || change.action.type !== "success") return;
  const [route, { input, userId }] = change.query.queryKey as QueryKey;
  if (route !== ROUTE) return;
  const download = ownDownload((input as { params: { id: string } }).params.id);
  if (download?.userId !== userId) return;
  const json = JSON.stringify(change.query.state.data);
  inTurn(download.id, async () => {
    if (findDownload(download.id)) await storedFiles.write(download.id, [[EARNED_FILE, json]]);
  }).catch(reportFault);
});
