import { loadPainter } from "../../components/mapCanvas/loadPainter";
import type { ScreenTable } from "../../navigation/screenTable";

export type MapParams = {
  /** Opens centred on `marker`, or with `checklist` drawn. */
  Map: { id: string; marker?: string; checklist?: string };
};

export const mapScreens: ScreenTable<MapParams> = {
  Map: {
    path: "maps/:id",
    load() {
      // Skia comes alongside the screen. The canvas shows a failure itself, and tries again.
      loadPainter().catch(() => {});
      return import("./MapScreen");
    },
  },
};
