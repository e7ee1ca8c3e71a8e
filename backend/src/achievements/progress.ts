import { UNTOUCHED } from "@ggr/domain/achievements/ratings";
import type { AchievementProgress, ProgressChange } from "@ggr/domain/api/achievements";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { PlayerTables } from "../db/tables/players";
import { getGuide } from "../guides/service";
import { attachUpload, discardUpload } from "../uploads/service";
import { getAchievement } from "./service";

function toProgress(row: PlayerTables["achievementProgress"]): AchievementProgress {
  return { ...row, earned: row.earned === 1 };
}

export async function listProgress(
  db: Db,
  userId: string,
  gameId: string,
): Promise<AchievementProgress[]> {
  await getGuide(db, gameId);
  const rows = await db
    .selectFrom("achievementProgress")
    .selectAll()
    .where((row) => row.and({ userId, gameId }))
    .execute();
  return rows.map(toProgress);
}

export async function changeProgress(
  { db, now }: Context,
  userId: string,
  achievementId: string,
  { earned, waitedMs = 0, ...change }: ProgressChange,
): Promise<AchievementProgress> {
  const { gameId } = await getAchievement(db, achievementId);
  const key = { userId, gameId, achievementId };
  return asMember(db, userId, async (transaction) => {
    const stored = await transaction
      .selectFrom("achievementProgress")
      .selectAll()
      .where((row) => row.and(key))
      .executeTakeFirst();
    const before = stored ?? { ...key, ...UNTOUCHED, earned: 0, tickedAt: null };
    const tickedAt = Math.max(0, now().getTime() - waitedMs);
    const isLatest = earned !== undefined && tickedAt >= (before.tickedAt ?? 0);
    const after = { ...before, ...change, ...(isLatest && { earned: Number(earned), tickedAt }) };
    if (after.screenshotUrl !== before.screenshotUrl) {
      if (after.screenshotUrl !== null) {
        await attachUpload(transaction, userId, after.screenshotUrl, "owner");
      }
      if (before.screenshotUrl !== null) await discardUpload(transaction, before.screenshotUrl);
    }
    await transaction
      .insertInto("achievementProgress")
      .values(after)
      .onConflict((conflict) =>
        conflict.columns(["userId", "gameId", "achievementId"]).doUpdateSet(after),
      )
      .execute();
    return toProgress(after);
  });
}
