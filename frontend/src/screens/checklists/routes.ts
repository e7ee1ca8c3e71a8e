import type { ScreenTable } from "../../navigation/screenTable";

export type ChecklistParams = {
  /** `id` is the game's. */
  Checklists: { id: string };
  Checklist: { id: string; marker?: string };
  ProgressFile: undefined;
};

export const checklistScreens: ScreenTable<ChecklistParams> = {};
