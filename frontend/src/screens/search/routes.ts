import type { ScreenTable } from "../../navigation/screenTable";

export type SearchParams = {
  /** `id` is the game's. */
  Search: { id: string; q?: string };
};

export const searchScreens: ScreenTable<SearchParams> = {
  Search: { path: "guides/:id/search", load: () => import("./SearchScreen") },
};
