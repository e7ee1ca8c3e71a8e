import type { ScreenTable } from "../../navigation/screenTable";

export type MapParams = {
  /** Opens centred on `marker`, or with `checklist` drawn. */
  Map: { id: string; marker?: string; checklist?: string };
};

export const mapScreens: ScreenTable<MapParams> = {
  Map: { path: "maps/:id", load: () => import("./MapScreen") },
};
