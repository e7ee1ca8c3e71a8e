import type { ScreenTable } from "../../navigation/screenTable";

export type UpdateParams = {
  Updates: undefined;
  GameUpdates: { id: string; kind?: "news" | "review" | "preview" | "video" };
  Article: { id: string };
};

export const updateScreens: ScreenTable<UpdateParams> = {
  Updates: { path: "updates", load: () => import("./UpdatesScreen") },
  GameUpdates: { path: "games/:id/updates", load: () => import("./GameUpdatesScreen") },
  Article: { path: "updates/:id", load: () => import("./ArticleScreen") },
};
