import type { ScreenTable } from "../../navigation/screenTable";

export type AchievementParams = {
  Achievements: undefined;
  GameAchievements: { id: string };
  Achievement: { id: string };
};

export const achievementScreens: ScreenTable<AchievementParams> = {
  Achievements: { path: "achievements", load: () => import("./AchievementsScreen") },
  GameAchievements: {
    path: "games/:id/achievements",
    load: () => import("./GameAchievementsScreen"),
  },
  Achievement: { path: "achievements/:id", load: () => import("./AchievementScreen") },
};
