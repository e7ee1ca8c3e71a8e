import { achievementEntry } from "@ggr/domain/achievements/achievementRow";
import type {
  AchievementDetail,
  AchievementRow,
  WrittenGuides,
} from "@ggr/domain/api/achievements";
import type { Achievement } from "@ggr/domain/content/achievement";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import type { RowSource } from "../listing/rowSource";

const KEPT = { keep: true };

export const ACHIEVEMENT_SOURCE: RowSource<AchievementRow> = {
  route: "GET /api/achievements",
  entryOf: (row) => achievementEntry(row),
  searchOnly: (row) => row.achievement !== null,
};

export function useAchievements(gameId: string): UseQueryResult<{ items: Achievement[] }> {
  return useQuery(publicQuery("GET /api/games/:id/achievements", { params: { id: gameId } }, KEPT));
}

export function useWrittenGuides(gameId: string): UseQueryResult<WrittenGuides> {
  const params = { id: gameId };
  return useQuery(publicQuery("GET /api/games/:id/achievement-guides", { params }, KEPT));
}

export function useAchievement(id: string): UseQueryResult<AchievementDetail> {
  return useQuery(publicQuery("GET /api/achievements/:id", { params: { id } }, KEPT));
}
