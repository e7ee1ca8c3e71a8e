import type { ScreenTable } from "../../navigation/screenTable";

export type ChecklistParams = {
  /** `id` is the game's. */
  Checklists: { id: string };
  Checklist: { id: string; marker?: string };
  ProgressFile: undefined;
};

export const checklistScreens: ScreenTable<ChecklistParams> = {
  Checklists: { path: "guides/:id/checklists", load: () => import("./ChecklistsScreen") },
  Checklist: { path: "checklists/:id", load: () => import("./ChecklistScreen") },
  ProgressFile: { path: "settings/progress", load: () => import("./ProgressFileScreen") },
};
