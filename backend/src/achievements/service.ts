import { communityRating } from "@ggr/domain/achievements/ratings";
import type { AchievementDetail, WrittenGuides } from "@ggr/domain/api/achievements";
import type { Achievement } from "@ggr/domain/content/achievement";
import { findRecord, listRecords } from "../entries/records";
import type { Db } from "../db/database";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";
import { listPages } from "../pages/service";

export async function getAchievement(db: Db, id: string): Promise<Achievement> {
  const achievement = await findRecord(db, "achievements", id);
  if (!achievement) throw notFound("achievement");
  return achievement;
}

export async function describeAchievement(db: Db, id: string): Promise<AchievementDetail> {
  const achievement = await getAchievement(db, id);
  const rated = await db
    .selectFrom("achievementProgress")
    .select(({ fn }) => [
      fn.count<number>("myDifficulty").as("difficultyCount"),
      fn.avg<number | null>("myDifficulty").as("difficulty"),
      fn.count<number>("myHours").as("hoursCount"),
      fn.avg<number | null>("myHours").as("hours"),
    ])
    .where("achievementId", "=", id)
    .executeTakeFirstOrThrow();
  return {
    ...achievement,
    game: await getGuide(db, achievement.gameId),
    community: {
      difficulty: communityRating(rated.difficultyCount, rated.difficulty),
      hours: communityRating(rated.hoursCount, rated.hours),
    },
  };
}

export async function writtenGuides(db: Db, gameId: string): Promise<WrittenGuides> {
  const achievements = await listRecords(db, "achievements", gameId);
  const linked = new Set(achievements.map(({ guidePageId }) => guidePageId));
  const pages = await listPages(db, gameId);
  const { roadmapPageId } = await db
    .selectFrom("games")
    .select("roadmapPageId")
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow();
  return {
    roadmap: pages.find(({ id }) => id === roadmapPageId) ?? null,
    pages: pages.filter(({ id }) => id !== roadmapPageId && linked.has(id)),
  };
}
