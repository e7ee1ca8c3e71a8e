import type { ScreenTable } from "../../navigation/screenTable";

export type AchievementParams = {
  Achievements: undefined;
  GameAchievements: { id: string };
  Achievement: { id: string };
};

export const achievementScreens: ScreenTable<AchievementParams> = {};
