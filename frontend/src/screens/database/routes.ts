import type { ScreenTable } from "../../navigation/screenTable";

export type DatabaseParams = {
  /** `id` is the game's. */
  Database: { id: string };
  Item: { id: string };
  Creature: { id: string };
};

export const databaseScreens: ScreenTable<DatabaseParams> = {
  Database: { path: "games/:id/database", load: () => import("./DatabaseScreen") },
  Item: { path: "items/:id", load: () => import("./EntryScreen") },
  Creature: { path: "creatures/:id", load: () => import("./EntryScreen") },
};
