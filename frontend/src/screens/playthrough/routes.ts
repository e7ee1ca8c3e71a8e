import type { ScreenTable } from "../../navigation/screenTable";

/** Each `id` is the game's. */
export type PlaythroughParams = {
  Progress: { id: string };
  LeftBehind: { id: string };
  Missables: { id: string };
};

export const playthroughScreens: ScreenTable<PlaythroughParams> = {
  Progress: { path: "guides/:id/progress", load: () => import("./ProgressScreen") },
  LeftBehind: { path: "guides/:id/progress/left-behind", load: () => import("./LeftBehindScreen") },
  Missables: { path: "guides/:id/progress/missables", load: () => import("./MissablesScreen") },
};
